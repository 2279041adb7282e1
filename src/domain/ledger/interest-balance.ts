import type { CalendarDate } from "@/domain/calendar-date";
import type { Centavos } from "@/domain/money";
import { type Schedule, countDatesThrough, findIndexOnOrAfter } from "@/domain/schedule";

import { appendDues, countDues } from "./due-runs";
import { accrueInterest, priceDue } from "./interest-accrual";
import { type RowTotals, sortRows } from "./rows";
import { countSupportedDues, getInterestRatePct } from "./terms";
import type { Balance, DueRun, InterestRow, LedgerRow, LedgerTerms } from "./types";

/** Appends the dues that follow `dueRuns`, assuming that each due is paid on its date. */
function appendProjectedDues(
  dueRuns: DueRun[],
  terms: LedgerTerms,
  schedule: Schedule,
  openingBalance: Centavos,
  openingBase: Centavos,
): void {
  const endIndex = countSupportedDues(schedule);
  const maturityIndex = terms.endDate ? findIndexOnOrAfter(schedule, terms.endDate) : endIndex;
  let balance = openingBalance;
  let baseAmount = openingBase;
  let dueIndex = countDues(dueRuns);
  while (balance > 0 && dueIndex < endIndex) {
    baseAmount = Math.min(balance, baseAmount);
    const { interestAmount, dueAmount } = priceDue(
      terms,
      dueIndex,
      dueIndex >= maturityIndex,
      baseAmount,
    );
    const amount = Math.min(dueAmount, balance + interestAmount);
    let count = 1;
    if (amount <= interestAmount) {
      // The base no longer falls, so this due repeats until the terms change.
      const nextChange = terms.termChanges?.find((change) => change.fromIndex > dueIndex);
      count = Math.min(nextChange?.fromIndex ?? endIndex, maturityIndex, endIndex) - dueIndex;
    }
    appendDues(dueRuns, count, amount, amount);
    balance += (interestAmount - amount) * count;
    dueIndex += count;
  }
}

/** Computes a `monthly_interest` loan. */
export function computeInterestBalance(
  terms: LedgerTerms,
  schedule: Schedule,
  rows: readonly LedgerRow[],
  totals: RowTotals,
  today: CalendarDate,
): Balance {
  const sortedRows = sortRows(rows);
  const lastCredit = sortedRows.findLast((row) => row.kind !== "charge");
  const postedCount = Math.max(
    findIndexOnOrAfter(schedule, today),
    lastCredit ? countDatesThrough(schedule, lastCredit.paidOn) : 0,
  );
  // Credits can cover the first unposted due, and a future charge can reopen the due that follows it.
  const lastRowIndex = findIndexOnOrAfter(schedule, sortedRows.at(-1)?.paidOn ?? today);
  const periods = accrueInterest(
    terms,
    schedule,
    sortedRows,
    postedCount,
    Math.max(postedCount, lastRowIndex) + 2,
  );

  const interestRows: InterestRow[] = [];
  const totalAmount = terms.startBalance + totals.chargeAmount;
  let balance = totalAmount - totals.creditAmount;
  for (let dueIndex = 0; dueIndex < postedCount; dueIndex++) {
    const { date: paidOn, interestAmount: amount } = periods[dueIndex]!;
    if (amount > 0)
      interestRows.push({
        kind: "charge",
        dueIndex,
        paidOn,
        amount,
        interestRatePct: getInterestRatePct(terms, dueIndex),
      });
    balance += amount;
  }
  const remainingAmount = Math.max(0, balance);

  const dueRuns: DueRun[] = [];
  let unassignedAmount = remainingAmount;
  let baseAmount = 0;
  for (let dueIndex = 0; dueIndex < periods.length; dueIndex++) {
    const period = periods[dueIndex]!;
    const isPosted = dueIndex < postedCount;
    if (!isPosted && remainingAmount > 0) unassignedAmount += period.interestAmount;
    const unpaidAmount = Math.min(period.dueAmount - period.coveredAmount, unassignedAmount);
    appendDues(dueRuns, 1, period.coveredAmount + unpaidAmount, unpaidAmount);
    unassignedAmount -= unpaidAmount;
    baseAmount = period.baseAmount;
    if (!isPosted && unpaidAmount > 0) break;
  }
  appendProjectedDues(dueRuns, terms, schedule, unassignedAmount, baseAmount);

  const firstUnposted = periods[postedCount]!;
  return {
    remainingAmount,
    overpaidAmount: Math.max(0, -balance),
    totalAmount,
    dueRuns,
    interestRows,
    interestBaseAmount: firstUnposted.baseAmount,
    interestDueTodayAmount: firstUnposted.date === today ? firstUnposted.interestAmount : 0,
  };
}
