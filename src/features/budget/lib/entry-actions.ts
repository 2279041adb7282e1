import {
  type SheetAction,
  requestChoice,
  requestConfirmation,
  showSaveError,
  showSheet,
  showToast,
} from "@/components/feedback/overlays";
import { deleteBudgetEntry, endBudgetEntry } from "@/data/commands/budget-entries";
import type { AccountStore } from "@/data/store/account-store";
import { shiftMonth } from "@/domain/analytics/months";
import { isCountedInMonth } from "@/domain/budget/monthly-budget";
import { type CalendarMonth, getMonth } from "@/domain/calendar-date";
import type { BudgetEntry } from "@/domain/schemas/budget-entry";
import { formatMonth } from "@/lib/format-date";
import { i18n } from "@/lib/i18n";

import { openEntryForm } from "./entry-navigation";

async function confirmEnd(
  store: AccountStore,
  { id, name }: BudgetEntry,
  lastMonths: readonly CalendarMonth[],
): Promise<void> {
  const lastMonth = await requestChoice({
    title: i18n.t("budget:end.title", { name }),
    message: i18n.t("budget:end.message"),
    choices: lastMonths.map((month) => ({
      label: formatMonth(month),
      value: month,
      variant: "secondary",
    })),
  });
  if (!lastMonth) return;
  await endBudgetEntry(store, id, lastMonth);
  showToast(i18n.t("budget:end.done", { month: formatMonth(lastMonth) }));
}

async function confirmDeletion(store: AccountStore, { id, name }: BudgetEntry): Promise<void> {
  const isConfirmed = await requestConfirmation({
    title: i18n.t("budget:delete.title", { name }),
    message: i18n.t("budget:delete.message"),
    confirmLabel: i18n.t("actions.delete"),
    isDestructive: true,
  });
  if (!isConfirmed) return;
  await deleteBudgetEntry(store, id);
  showToast(i18n.t("budget:delete.done"));
}

/** Shows the sheet from which `entry` is edited, ended or deleted. */
export function showEntryActions(store: AccountStore, entry: BudgetEntry): void {
  const currentMonth = getMonth(store.getState().today);
  const lastMonths = [currentMonth, shiftMonth(currentMonth, -1)].filter(
    (month) => isCountedInMonth(entry, month) && isCountedInMonth(entry, shiftMonth(month, 1)),
  );
  const endAction: SheetAction = {
    icon: "stop-circle-outline",
    label: i18n.t("budget:end.action"),
    description: i18n.t("budget:end.description"),
    onPress: () => confirmEnd(store, entry, lastMonths).catch(showSaveError),
  };
  showSheet({
    title: entry.name,
    actions: [
      {
        icon: "create-outline",
        label: i18n.t("actions.edit"),
        onPress: () => openEntryForm({ entryId: entry.id }),
      },
      ...(lastMonths.length > 0 ? [endAction] : []),
      {
        icon: "trash-outline",
        label: i18n.t("actions.delete"),
        isDestructive: true,
        onPress: () => confirmDeletion(store, entry).catch(showSaveError),
      },
    ],
  });
}
