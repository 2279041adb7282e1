import { type CalendarDate, addMonths } from "@/domain/calendar-date";
import { compareStrings } from "@/domain/compare-strings";
import {
  type Schedule,
  countDatesThrough,
  createSchedule,
  findIndexOnOrAfter,
} from "@/domain/schedule";
import type { BudgetEntry } from "@/domain/schemas/budget-entry";

export interface EntryOccurrence {
  entry: BudgetEntry;
  date: CalendarDate;
}

export type EntryTiming = Pick<BudgetEntry, "startDate" | "frequency" | "dueDay">;

/** Returns the dates of a repeating entry, ignoring `endDate`, or null when it occurs once. */
export function getEntrySchedule({ startDate, frequency, dueDay }: EntryTiming): Schedule | null {
  return frequency === "once" ? null : createSchedule(startDate, frequency, dueDay);
}

/** Returns the latest date on or before `today` of a schedule that falls on `dueDay`. */
export function findLatestPayday(
  frequency: "semi_monthly" | "monthly",
  dueDay: number,
  today: CalendarDate,
): CalendarDate {
  const schedule = createSchedule(addMonths(today, -1), frequency, dueDay);
  return schedule.getDate(countDatesThrough(schedule, today) - 1);
}

/** Lists the real dates of `entries` from `fromDate` through `throughDate`, oldest first. */
export function listOccurrences(
  entries: readonly BudgetEntry[],
  fromDate: CalendarDate,
  throughDate: CalendarDate,
): EntryOccurrence[] {
  const occurrences: EntryOccurrence[] = [];
  entries.forEach((entry) => {
    const schedule = getEntrySchedule(entry);
    if (!schedule) {
      const date = entry.startDate;
      if (date >= fromDate && date <= throughDate) occurrences.push({ entry, date });
      return;
    }
    const lastDate = entry.endDate && entry.endDate < throughDate ? entry.endDate : throughDate;
    let index = findIndexOnOrAfter(schedule, fromDate);
    for (let date; (date = schedule.getDate(index)) <= lastDate; index++)
      occurrences.push({ entry, date });
  });
  return occurrences.sort((left, right) => compareStrings(left.date, right.date));
}
