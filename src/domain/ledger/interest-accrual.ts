import { type CalendarDate, toEpochDay } from "@/domain/calendar-date";
import type { Centavos } from "@/domain/money";
import type { Schedule } from "@/domain/schedule";

import { computeInterest, getInterestRatePct, getScheduledPayment } from "./terms";
import type { LedgerRow, LedgerTerms } from "./types";

/** The diminishing base is taken at the end of this many days before the due. */
export const BASE_LEAD_DAYS = 15;
/** A credit that has covered part of a due covers none dated more than this many days after it. */
const COVERAGE_WINDOW_DAYS = 14;

export interface InterestPeriod {
  date: CalendarDate;
  baseAmount: Centavos;
  interestAmount: Centavos;
  /** Infinity from maturity on, where the due is whatever the balance is. */
  dueAmount: Centavos;
  coveredAmount: Centavos;
  /** The part of `coveredAmount` that came from waivers. */
  waivedAmount: Centavos;
}

/** Returns the interest and the due amount of due `dueIndex`, given a positive balance. */
export function priceDue(
  terms: LedgerTerms,
  dueIndex: number,
  isMature: boolean,
  baseAmount: Centavos,
): Pick<InterestPeriod, "interestAmount" | "dueAmount"> {
  const interestAmount = computeInterest(
    terms.interestBasis === "diminishing" ? baseAmount : terms.startBalance,
    getInterestRatePct(terms, dueIndex),
  );
  return {
    interestAmount,
    dueAmount: isMature ? Infinity : (getScheduledPayment(terms, dueIndex) ?? interestAmount),
  };
}

/**
 * Replays `sortedRows` over the first `periodCount` dues, of which the first `postedCount` add their
 * interest to the balance. Each credit must be dated on or before the last of those dues.
 */
export function accrueInterest(
  terms: LedgerTerms,
  schedule: Schedule,
  sortedRows: readonly LedgerRow[],
  postedCount: number,
  periodCount: number,
): InterestPeriod[] {
  const periods: InterestPeriod[] = [];
  const closingRows = new Set<LedgerRow>();
  let balance = terms.startBalance;
  let baseLimit = terms.startBalance;
  let rowIndex = 0;

  const applyRow = (row: LedgerRow): void => {
    rowIndex++;
    if (row.kind === "charge") {
      balance += row.amount;
      baseLimit += row.amount;
    } else {
      balance -= row.amount;
      if (balance <= 0) closingRows.add(row);
    }
  };

  for (let dueIndex = 0; dueIndex < periodCount; dueIndex++) {
    const date = schedule.getDate(dueIndex);
    let row: LedgerRow | undefined;
    if (terms.interestBasis === "diminishing") {
      const baseDay = toEpochDay(date) - BASE_LEAD_DAYS;
      while ((row = sortedRows[rowIndex]) && toEpochDay(row.paidOn) <= baseDay) applyRow(row);
      baseLimit = Math.max(0, Math.min(balance, baseLimit));
    }
    const baseAmount = baseLimit;
    while ((row = sortedRows[rowIndex]) && row.paidOn < date) applyRow(row);

    const isMature = terms.endDate !== undefined && date >= terms.endDate;
    const { interestAmount, dueAmount } =
      balance > 0
        ? priceDue(terms, dueIndex, isMature, baseAmount)
        : { interestAmount: 0, dueAmount: 0 };
    periods.push({
      date,
      baseAmount,
      interestAmount,
      dueAmount,
      coveredAmount: 0,
      waivedAmount: 0,
    });
    if (dueIndex < postedCount) balance += interestAmount;
  }
  coverPeriods(periods, sortedRows, closingRows);
  return periods;
}

/** Sets `coveredAmount`; a row in `closingRows` also lowers each due up to it to what was covered. */
function coverPeriods(
  periods: InterestPeriod[],
  sortedRows: readonly LedgerRow[],
  closingRows: ReadonlySet<LedgerRow>,
): void {
  let firstOpenIndex = 0;
  sortedRows.forEach((row) => {
    if (row.kind === "charge") return;
    let availableAmount = row.amount;
    for (let index = firstOpenIndex; index < periods.length; index++) {
      const period = periods[index]!;
      if (index > 0 && periods[index - 1]!.date >= row.paidOn) break;
      const isLater = period.date > row.paidOn;
      if (
        isLater &&
        availableAmount < row.amount &&
        toEpochDay(period.date) - toEpochDay(row.paidOn) > COVERAGE_WINDOW_DAYS
      )
        break;

      const appliedAmount = Math.min(availableAmount, period.dueAmount - period.coveredAmount);
      period.coveredAmount += appliedAmount;
      if (row.kind === "waiver") period.waivedAmount += appliedAmount;
      availableAmount -= appliedAmount;
      if (!isLater && closingRows.has(row)) period.dueAmount = period.coveredAmount;
      if (index === firstOpenIndex && period.coveredAmount === period.dueAmount) firstOpenIndex++;
    }
  });
}
