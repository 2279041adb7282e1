import { type CalendarDate, getDayOfMonth, getWeekday } from "@/domain/calendar-date";
import { findFirstUnpaidRun } from "@/domain/ledger/due-runs";
import { findFinalDueDate, listDues } from "@/domain/ledger/list-dues";
import { getBillAmount, getRegularInstallment, getScheduledPayment } from "@/domain/ledger/terms";
import type { Due, LedgerFigures, LedgerTerms } from "@/domain/ledger/types";
import { formatAmount, formatCount } from "@/domain/money";
import { getSemiMonthlyDays } from "@/domain/schedule";
import {
  formatDate,
  formatDayOfMonth,
  formatMonth,
  formatWeekdayDate,
  getDateNames,
} from "@/lib/format-date";
import { i18n } from "@/lib/i18n";

import type { Outcome } from "./predict-outcome";

const t = i18n.getFixedT(null, "obligationForm", "preview");

function describeCadence({ type, frequency, dueDate = "", dueDay }: LedgerTerms): string {
  const cadence = type === "monthly_interest" ? "monthly" : (frequency ?? "monthly");
  const day = dueDay ?? getDayOfMonth(dueDate);
  const { earlyDay, lateDay } = getSemiMonthlyDays(day);
  return t(`cadence.${cadence}`, {
    weekday: getDateNames("weekdays")[getWeekday(dueDate)]!,
    day: formatDayOfMonth(day),
    earlyDay: formatDayOfMonth(earlyDay),
    lateDay: formatDayOfMonth(lateDay),
  });
}

function describeRepeatingDues(
  terms: LedgerTerms,
  { dueRuns, installmentsPaid }: LedgerFigures,
  nextDue: Due,
  today: CalendarDate,
): string {
  const [upcomingDue] = listDues(terms, dueRuns, { fromDate: today, isUnpaidOnly: true, limit: 1 });
  const dueIndex = upcomingDue?.index ?? findFirstUnpaidRun(dueRuns)?.firstIndex ?? 0;
  const finalDate = findFinalDueDate(terms, dueRuns);
  const cadence = describeCadence(terms);
  const month = formatMonth(finalDate ?? nextDue.date, today);

  if (terms.type === "installment")
    return t("installments", {
      amount: formatAmount(getRegularInstallment(terms)),
      cadence,
      openCount: formatCount((terms.installmentCount ?? 1) - installmentsPaid),
      month,
    });
  if (terms.type === "recurring") {
    const amount = formatAmount(getBillAmount(terms, dueIndex));
    return finalDate ? t("finite", { amount, cadence, month }) : t("bill", { amount, cadence });
  }

  const scheduledAmount = getScheduledPayment(terms, dueIndex);
  const regularAmount = scheduledAmount ?? (upcomingDue ?? nextDue).amount;
  const amount = formatAmount(regularAmount);
  if (!finalDate) return t(scheduledAmount ? "nonAmortizing" : "interestOnly", { amount, cadence });
  const finalAmount = dueRuns.findLast((run) => run.unpaidAmount > 0)?.unpaidAmount ?? 0;
  if (finalAmount <= regularAmount) return t("finite", { amount, cadence, month });
  return t("balloon", {
    amount,
    cadence,
    finalAmount: formatAmount(finalAmount),
    date: formatDate(finalDate, today),
  });
}

function describeDues(terms: LedgerTerms, ledger: LedgerFigures, today: CalendarDate): string {
  const { nextDue, remainingAmount, overpaidAmount, overdueAmount } = ledger;
  if (overpaidAmount > 0) return t("overpaid", { amount: formatAmount(overpaidAmount) });
  if (remainingAmount === 0) return t("paid");
  if (!nextDue) return t("undated", { amount: formatAmount(remainingAmount) });

  const date = formatWeekdayDate(nextDue.date, today);
  const overdueText =
    overdueAmount > 0 ? t("overdue", { amount: formatAmount(overdueAmount), date }) : undefined;
  const isMature = !!terms.endDate && (terms.endDate <= nextDue.date || terms.endDate < today);
  if (terms.type === "one_time" || (terms.type === "monthly_interest" && isMature))
    return overdueText ?? t("single", { amount: formatAmount(nextDue.amount), date });
  const scheduleText = describeRepeatingDues(terms, ledger, nextDue, today);
  return `${scheduleText}\n${overdueText ?? t("next", { date })}`;
}

/** Returns the live sentence. `previousLedger` is that of the obligation under edit. */
export function describeOutcome(
  terms: Outcome["terms"],
  ledger: LedgerFigures,
  previousLedger: LedgerFigures | undefined,
  today: CalendarDate,
): string {
  const duesText = describeDues(terms, ledger, today);
  if (ledger.remainingAmount === 0) return duesText;

  const text = terms.balanceType === "receivable" ? `${t("receivable")} ${duesText}` : duesText;
  if (!previousLedger) return text;

  const isUnchanged = previousLedger.remainingAmount === ledger.remainingAmount;
  const balanceText = t(isUnchanged ? "sameBalance" : "newBalance", {
    amount: formatAmount(ledger.remainingAmount),
    previousAmount: formatAmount(previousLedger.remainingAmount),
  });
  return `${text}\n${balanceText}`;
}
