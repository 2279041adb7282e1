import { type SheetAction, requestConfirmation, showSheet } from "@/components/feedback/overlays";
import type { AccountStore } from "@/data/store/account-store";
import { formatAmount } from "@/domain/money";
import type { StoredEntry } from "@/domain/payments/history";
import { canAttachReceipt, canCorrectRow, canUndoRow } from "@/domain/payments/permissions";
import type { Payment } from "@/domain/schemas/payment";
import { EntryCard } from "@/features/obligation-detail/components/entry-card";
import { undoWithFeedback } from "@/features/payments/lib/celebrate-payment";
import { openCorrectionForm } from "@/features/payments/lib/payment-navigation";
import { openReceipt } from "@/features/receipts/lib/receipt-navigation";
import { formatDate } from "@/lib/format-date";
import { i18n } from "@/lib/i18n";

import { type EntryContext, describeEntry } from "./describe-entry";

async function confirmUndo(store: AccountStore, row: Payment): Promise<void> {
  const isConfirmed = await requestConfirmation({
    title: i18n.t("payments:undo.title", {
      amount: formatAmount(row.amount),
      date: formatDate(row.paidOn, store.getState().today),
    }),
    message: i18n.t("payments:undo.message"),
    confirmLabel: i18n.t("payments:undo.action"),
    isDestructive: true,
  });
  if (isConfirmed) await undoWithFeedback(store, row);
}

function listEntryActions(
  store: AccountStore,
  { row, state, receipt }: StoredEntry,
  context: EntryContext,
): SheetAction[] {
  const isEffective = state === "effective";
  const actions: SheetAction[] = [];
  if (receipt || (isEffective && canAttachReceipt(context, row)))
    actions.push({
      icon: "receipt-outline",
      label: i18n.t(receipt ? "receipts:view" : "receipts:attach"),
      onPress: () => openReceipt({ obligationId: row.obligationId, paymentId: row.id }),
    });
  if (isEffective && canCorrectRow(context, row))
    actions.push({
      icon: "create-outline",
      label: i18n.t("payments:correction.action"),
      onPress: () => openCorrectionForm(row),
    });
  if (isEffective && canUndoRow(context, row))
    actions.push({
      icon: "arrow-undo-outline",
      label: i18n.t("payments:undo.action"),
      isDestructive: true,
      onPress: () => confirmUndo(store, row),
    });
  return actions;
}

/** Shows a stored row in full, with the actions that the user may take on it. */
export function showEntrySheet(
  store: AccountStore,
  entry: StoredEntry,
  context: EntryContext,
): void {
  const rowProps = describeEntry(entry, context);
  showSheet({
    title: rowProps.title,
    content: <EntryCard row={entry.row} value={rowProps.value} subtitle={rowProps.subtitle} />,
    actions: listEntryActions(store, entry, context),
  });
}
