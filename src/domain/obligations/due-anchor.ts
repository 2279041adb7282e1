import {
  type CalendarDate,
  addDays,
  countDaysBetween,
  getDateInMonth,
  getDayOfMonth,
  getMonthIndex,
} from "@/domain/calendar-date";
import { createSchedule } from "@/domain/schedule";
import type { Obligation } from "@/domain/schemas/obligation";

import type { DueInput } from "./obligation-input";

/** The stored fields from which every due date is computed. */
export type DueAnchor = Pick<Obligation, "dueDate" | "dueDay">;

/** Returns the first date on or after `fromDate` that is `dueDay`, clamped to its month. */
export function findNextOccurrence(dueDay: number, fromDate: CalendarDate): CalendarDate {
  const monthIndex = getMonthIndex(fromDate);
  const date = getDateInMonth(monthIndex, dueDay);
  return date >= fromDate ? date : getDateInMonth(monthIndex + 1, dueDay);
}

/** Returns the anchor of a new schedule. A day of the month starts on or after `fromDate`. */
export function createAnchor({ dueDay, dueDate }: DueInput, fromDate: CalendarDate): DueAnchor {
  if (dueDay !== undefined) return { dueDate: findNextOccurrence(dueDay, fromDate), dueDay };
  return { dueDate, dueDay: dueDate ? getDayOfMonth(dueDate) : undefined };
}

/**
 * Returns the anchor that puts due `dueIndex` on `targetDate`. No semi-monthly anchor puts an odd
 * index on the 31st, so that due falls on the 30th.
 */
export function shiftAnchor(
  { frequency, dueDay: previousDay }: Pick<Obligation, "frequency" | "dueDay">,
  dueIndex: number,
  targetDate: CalendarDate,
): DueAnchor {
  if (frequency === "daily" || frequency === "weekly") {
    const offsetDate = createSchedule(targetDate, frequency).getDate(dueIndex);
    const dueDate = addDays(targetDate, countDaysBetween(offsetDate, targetDate));
    return { dueDate, dueDay: getDayOfMonth(dueDate) };
  }

  const targetMonth = getMonthIndex(targetDate);
  let dueDay = getDayOfMonth(targetDate);
  if (frequency === "semi_monthly" && dueIndex % 2 === 1)
    dueDay = dueDay <= 15 ? dueDay + 15 : Math.min(dueDay - 15, 15);
  // A month-end schedule stays one when it moves to the last day of a shorter month.
  else if (previousDay && getDateInMonth(targetMonth, previousDay) === targetDate)
    dueDay = previousDay;
  const offsetDate = createSchedule(targetDate, frequency, dueDay).getDate(dueIndex);
  const monthCount = getMonthIndex(offsetDate) - targetMonth;
  return { dueDate: getDateInMonth(targetMonth - monthCount, dueDay), dueDay };
}
