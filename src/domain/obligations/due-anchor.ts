import {
  type CalendarDate,
  addDays,
  countDaysBetween,
  getDateInMonth,
  getDayOfMonth,
  getMonthIndex,
} from "@/domain/calendar-date";
import { createSchedule, getSemiMonthlyDays } from "@/domain/schedule";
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

/** Returns the semi-monthly anchor in `monthIndex` on the earlier day of the pair that has `dayOfMonth`. */
export function createFirstHalfAnchor(monthIndex: number, dayOfMonth: number): DueAnchor {
  const { earlyDay, lateDay } = getSemiMonthlyDays(dayOfMonth);
  return {
    dueDate: getDateInMonth(monthIndex, earlyDay),
    dueDay: lateDay === 31 ? lateDay : earlyDay,
  };
}

function shiftSemiMonthlyAnchor(
  dueIndex: number,
  targetDate: CalendarDate,
  previousDay: number = getDayOfMonth(targetDate),
): DueAnchor {
  const targetMonth = getMonthIndex(targetDate);
  const targetDay = getDayOfMonth(targetDate);
  const isPreviousPair = Object.values(getSemiMonthlyDays(previousDay)).some(
    (day) => getDateInMonth(targetMonth, day) === targetDate,
  );
  const { lateDay } = getSemiMonthlyDays(isPreviousPair ? previousDay : targetDay);
  const halfMonthIndex = targetMonth * 2 + Number(targetDay > 15) - dueIndex;
  const monthIndex = Math.floor(halfMonthIndex / 2);
  return halfMonthIndex % 2 === 0
    ? createFirstHalfAnchor(monthIndex, lateDay)
    : { dueDate: getDateInMonth(monthIndex, lateDay), dueDay: lateDay };
}

/** Returns the anchor that puts due `dueIndex` on `targetDate`. */
export function shiftAnchor(
  { frequency, dueDay: previousDay }: Pick<Obligation, "frequency" | "dueDay">,
  dueIndex: number,
  targetDate: CalendarDate,
): DueAnchor {
  if (frequency === "semi_monthly")
    return shiftSemiMonthlyAnchor(dueIndex, targetDate, previousDay);
  if (frequency === "daily" || frequency === "weekly") {
    const offsetDate = createSchedule(targetDate, frequency).getDate(dueIndex);
    const dueDate = addDays(targetDate, countDaysBetween(offsetDate, targetDate));
    return { dueDate, dueDay: getDayOfMonth(dueDate) };
  }

  const targetMonth = getMonthIndex(targetDate);
  // A month-end schedule stays one when it moves to the last day of a shorter month.
  const dueDay =
    previousDay && getDateInMonth(targetMonth, previousDay) === targetDate
      ? previousDay
      : getDayOfMonth(targetDate);
  const offsetDate = createSchedule(targetDate, frequency, dueDay).getDate(dueIndex);
  const monthCount = getMonthIndex(offsetDate) - targetMonth;
  return { dueDate: getDateInMonth(targetMonth - monthCount, dueDay), dueDay };
}
