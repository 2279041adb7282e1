import { router } from "expo-router";

import { triggerHaptic } from "@/components/feedback/haptics";
import {
  requestChoice,
  requestConfirmation,
  showSaveError,
  showToast,
} from "@/components/feedback/overlays";
import { closeWithoutPaying, skipPeriod } from "@/data/commands/adjust-balance";
import { setObligationFlags } from "@/data/commands/set-obligation-flags";
import type { Account } from "@/data/session/account";
import { getPayoffDate } from "@/domain/ledger/payoff-date";
import type { ObligationItem } from "@/domain/ledger/summary";
import { LIMITS } from "@/domain/limits";
import { formatAmount } from "@/domain/money";
import { formatDate } from "@/lib/format-date";
import { i18n } from "@/lib/i18n";
import { openPaymentForm } from "@/lib/navigation";

import { recordAndCelebrate } from "./celebrate-payment";
import { getBalanceType } from "./describe-balance";

/** Asks first, because a paid bill rolls forward and a second tap would pay its next period. */
export async function confirmMarkPaid(
  account: Account,
  { obligation, summary }: ObligationItem,
): Promise<void> {
  const { store, services } = account;
  const { payoffAmount, nextDue } = summary;
  if (payoffAmount > LIMITS.amountCentavos) return openPaymentForm(obligation.id);
  const smallerAmounts = nextDue && nextDue.amount < payoffAmount ? [nextDue.amount] : [];
  const amount = await requestChoice({
    title: i18n.t("payments:markPaid.title", { name: obligation.name }),
    message: i18n.t("payments:markPaid.message", { amount: formatAmount(payoffAmount) }),
    choices: [
      { label: i18n.t("payments:actions.markPaid"), value: payoffAmount },
      ...smallerAmounts.map((value) => ({
        label: i18n.t("payments:markPaid.onlyDue", { amount: formatAmount(value) }),
        value,
        variant: "secondary" as const,
      })),
    ],
  });
  if (!amount) return;

  const { payments } = await store.loadHistory(obligation.id);
  const { itemsById, today } = store.getState();
  const currentSummary = itemsById.get(obligation.id)?.summary;
  if (
    currentSummary?.payoffAmount !== payoffAmount ||
    currentSummary.nextDue?.date !== nextDue?.date
  )
    return showToast(i18n.t("payments:markPaid.outdated"), { isError: true });
  const celebrationHref = await recordAndCelebrate(account, obligation.id, {
    id: services.createId(),
    amount,
    paidOn: getPayoffDate(obligation, payments, today),
    targetDueDate: nextDue?.date,
  });
  triggerHaptic("success");
  if (celebrationHref) router.push(celebrationHref);
}

export async function confirmSkip(
  { store }: Account,
  { obligation, summary: { nextDue } }: ObligationItem,
): Promise<void> {
  if (!nextDue) return;
  const date = formatDate(nextDue.date, store.getState().today);
  const isConfirmed = await requestConfirmation({
    title: i18n.t("payments:skip.title", { date }),
    message: i18n.t("payments:skip.message", { amount: formatAmount(nextDue.amount) }),
    confirmLabel: i18n.t("payments:skip.confirm"),
  });
  if (!isConfirmed) return;
  await skipPeriod(store, obligation.id, nextDue.date);
  showToast(i18n.t("payments:skip.done", { date }));
}

export async function confirmClosure(
  { store }: Account,
  { obligation, summary }: ObligationItem,
): Promise<void> {
  const { id, name, type } = obligation;
  const isConfirmed = await requestConfirmation({
    title: i18n.t("payments:close.title", { name }),
    message:
      type === "recurring"
        ? i18n.t("payments:close.billMessage")
        : i18n.t("payments:close.message", { amount: formatAmount(summary.payoffAmount) }),
    confirmLabel: i18n.t(`payments:${getBalanceType(obligation)}.close`),
    isDestructive: true,
  });
  if (!isConfirmed) return;
  await closeWithoutPaying(store, id);
  showToast(i18n.t("payments:close.done", { name }));
}

export async function toggleArchived(
  { store }: Account,
  { obligation: { id, name, archived = false } }: ObligationItem,
): Promise<void> {
  await setObligationFlags(store, id, { archived: !archived });
  showToast(i18n.t(archived ? "payments:unarchived" : "payments:archived", { name }), {
    action: {
      label: i18n.t("payments:undo.action"),
      onPress: () => setObligationFlags(store, id, { archived }).catch(showSaveError),
    },
  });
}

/** `onConfirmed` runs before the commit, so that a screen can close while it still has its item. */
export async function confirmDeletion(
  { store }: Account,
  { obligation: { id, name, memberIds } }: ObligationItem,
  onConfirmed?: () => void,
): Promise<void> {
  const isConfirmed = await requestConfirmation({
    title: i18n.t("payments:delete.title", { name }),
    message: i18n.t(
      memberIds?.length ? "payments:delete.sharedMessage" : "payments:delete.message",
    ),
    confirmLabel: i18n.t("actions.delete"),
    isDestructive: true,
  });
  if (!isConfirmed) return;
  onConfirmed?.();
  await setObligationFlags(store, id, { deleted: true });
  showToast(i18n.t("payments:delete.done", { name }));
}
