import type { CalendarDate } from "@/domain/calendar-date";
import type { LedgerFigures } from "@/domain/ledger/types";
import { formatAmount } from "@/domain/money";
import { type RowChanges, type RowContext, projectLedger } from "@/domain/payments/row-context";
import type { Obligation } from "@/domain/schemas/obligation";
import { formatDate } from "@/lib/format-date";
import { i18n } from "@/lib/i18n";

/** Returns the key of the messages whose wording differs for money lent. */
export function getBalanceType({ balanceType = "payable" }: Obligation): "payable" | "receivable" {
  return balanceType;
}

/** Returns what is left and what is due next, the more important sentence first. */
export function listBalanceSentences(
  { type }: Obligation,
  { remainingAmount, overpaidAmount, overdueAmount, nextDue }: LedgerFigures,
  today: CalendarDate,
): string[] {
  if (overpaidAmount > 0)
    return [i18n.t("payments:balance.overpaid", { amount: formatAmount(overpaidAmount) })];
  if (remainingAmount === 0) return [i18n.t("payments:balance.paid")];
  const remainingText = i18n.t("payments:balance.remaining", {
    amount: formatAmount(remainingAmount),
  });
  if (!nextDue) return [remainingText];

  const dueText = i18n.t(
    overdueAmount > 0 ? "payments:balance.overdue" : "payments:balance.nextDue",
    {
      amount: formatAmount(overdueAmount || nextDue.amount),
      date: formatDate(nextDue.date, today),
    },
  );
  if (type === "recurring") return [dueText];
  return nextDue.amount === remainingAmount ? [remainingText] : [remainingText, dueText];
}

/** Describes the present balance or, given `changes`, the one that they lead to. */
export function describeBalance(context: RowContext, changes?: RowChanges): string {
  return listBalanceSentences(
    context.obligation,
    projectLedger(context, changes),
    context.today,
  ).join(" ");
}

/** Returns a form's live sentence about the balance once `changes` are saved. */
export function describeOutcome(context: RowContext, changes: RowChanges): string {
  return i18n.t("payments:balance.afterSaving", { balance: describeBalance(context, changes) });
}
