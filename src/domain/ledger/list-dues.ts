import type { CalendarDate } from "@/domain/calendar-date";
import type { Centavos } from "@/domain/money";
import { countDatesThrough, findIndexOnOrAfter } from "@/domain/schedule";

import { countDues, sumUnpaidDues } from "./due-runs";
import { countSupportedDues, getDueSchedule } from "./terms";
import type { DueRun, LedgerTerms } from "./types";

export interface ScheduledDue {
  index: number;
  date: CalendarDate;
  amount: Centavos;
  unpaidAmount: Centavos;
}

export interface DueFilter {
  fromDate?: CalendarDate;
  throughDate?: CalendarDate;
  isUnpaidOnly?: boolean;
  limit?: number;
}

/** Expands `dueRuns` into non-zero dues, oldest first. Bound open-ended terms by date or `limit`. */
export function listDues(
  terms: LedgerTerms,
  dueRuns: readonly DueRun[],
  { fromDate, throughDate, isUnpaidOnly = false, limit = Infinity }: DueFilter,
): ScheduledDue[] {
  const schedule = getDueSchedule(terms);
  if (!schedule) return [];
  const startIndex = fromDate ? findIndexOnOrAfter(schedule, fromDate) : 0;
  const endIndex = throughDate ? countDatesThrough(schedule, throughDate) : Infinity;
  const dues: ScheduledDue[] = [];
  for (const { firstIndex, count, amount, unpaidAmount } of dueRuns) {
    if ((isUnpaidOnly ? unpaidAmount : amount) === 0) continue;
    const runEndIndex = Math.min(firstIndex + count, endIndex);
    for (let index = Math.max(firstIndex, startIndex); index < runEndIndex; index++) {
      if (dues.length >= limit) return dues;
      dues.push({ index, date: schedule.getDate(index), amount, unpaidAmount });
    }
  }
  return dues;
}

/** Sums the unpaid parts of the dues dated up to `throughDate`, arrears included. */
export function sumUnpaidThrough(
  terms: LedgerTerms,
  dueRuns: readonly DueRun[],
  throughDate: CalendarDate,
): Centavos {
  const schedule = getDueSchedule(terms);
  return schedule ? sumUnpaidDues(dueRuns, countDatesThrough(schedule, throughDate)) : 0;
}

/** Returns the date of the last unpaid due, or null when there is none or the dues never end. */
export function findFinalDueDate(
  terms: LedgerTerms,
  dueRuns: readonly DueRun[],
): CalendarDate | null {
  const schedule = getDueSchedule(terms);
  const lastRun = dueRuns.findLast((run) => run.unpaidAmount > 0);
  if (!schedule || !lastRun || countDues(dueRuns) >= countSupportedDues(schedule)) return null;
  return schedule.getDate(lastRun.firstIndex + lastRun.count - 1);
}
