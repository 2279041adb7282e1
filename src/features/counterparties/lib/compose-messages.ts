import type { CalendarDate } from "@/domain/calendar-date";
import { buildFollowUp } from "@/domain/counterparties/follow-up";
import { type StatementLine, listStatementLines } from "@/domain/counterparties/statement-lines";
import { computeLedger } from "@/domain/ledger/compute-ledger";
import { listDues } from "@/domain/ledger/list-dues";
import type { ObligationItem } from "@/domain/ledger/summary";
import type { LedgerRow } from "@/domain/ledger/types";
import { type Centavos, formatAmount } from "@/domain/money";
import type { Obligation } from "@/domain/schemas/obligation";
import { getBalanceType } from "@/features/payments/lib/describe-balance";
import { formatDate } from "@/lib/format-date";
import { i18n } from "@/lib/i18n";

export const MESSAGE_LANGUAGES = ["en", "fil"] as const;
export type MessageLanguage = (typeof MESSAGE_LANGUAGES)[number];

/** Composes a reminder to `payee` about the money lent among `items`. */
export function composeFollowUp(
  items: readonly ObligationItem[],
  payee: string | undefined,
  today: CalendarDate,
  language: MessageLanguage,
): string {
  const t = i18n.getFixedT(language, "counterparties", "followUp");
  const { balanceAmount, due } = buildFollowUp(items);
  const sentences = [
    payee ? t("greeting", { name: payee }) : t("unnamedGreeting"),
    t("balance", { amount: formatAmount(balanceAmount) }),
    due &&
      t(`${due.isOverdue ? "overdue" : "upcoming"}.${due.isFullBalance ? "full" : "partial"}`, {
        amount: formatAmount(due.amount),
        date: formatDate(due.date, today, language),
      }),
    t("closing"),
  ];
  return sentences.filter(Boolean).join(" ");
}

/** Composes the statement of `obligation`. It omits notes, which may be private. */
export function composeStatement(
  obligation: Obligation,
  rows: readonly LedgerRow[],
  today: CalendarDate,
  language: MessageLanguage,
): string {
  const t = i18n.getFixedT(language, "counterparties", "statement");
  const ledger = computeLedger(obligation, rows, today);
  const { remainingAmount, overpaidAmount, payoffAmount, overdueAmount, nextDue } = ledger;
  const futureFilter = { fromDate: today, isUnpaidOnly: true, limit: 1 };
  const [futureDue] = listDues(obligation, ledger.dueRuns, futureFilter);

  const formatFullDate = (date: CalendarDate): string => formatDate(date, undefined, language);
  const formatTotal = (label: string, amount: Centavos): string =>
    `${label}: ${formatAmount(amount)}`;
  const formatLine = ({ kind, date, amount }: StatementLine): string =>
    date
      ? `${formatFullDate(date)} · ${t(`lines.${kind}`)}: ${amount > 0 ? "+" : ""}${formatAmount(amount)}`
      : formatTotal(t(`lines.${kind}`), amount);

  const heading = [
    obligation.name,
    obligation.payee && t(`payee.${getBalanceType(obligation)}`, { name: obligation.payee }),
    t("asOf", { date: formatFullDate(today) }),
  ];
  const totals = [
    formatTotal(t("totalPaid"), ledger.totalPaidAmount),
    formatTotal(t("balance"), remainingAmount),
    overpaidAmount > 0 && formatTotal(t("overpaid"), overpaidAmount),
    payoffAmount > remainingAmount && formatTotal(t("payoff"), payoffAmount),
    nextDue &&
      overdueAmount > 0 &&
      formatTotal(t("overdue", { date: formatFullDate(nextDue.date) }), overdueAmount),
    futureDue &&
      formatTotal(t("nextDue", { date: formatFullDate(futureDue.date) }), futureDue.unpaidAmount),
  ];
  return [heading, listStatementLines(obligation, rows, ledger, today).map(formatLine), totals]
    .map((lines) => lines.filter(Boolean).join("\n"))
    .join("\n\n");
}
