import {
  type CalendarMonth,
  getDateInMonth,
  getMonth,
  getMonthIndex,
} from "@/domain/calendar-date";

export function shiftMonth(month: CalendarMonth, monthCount: number): CalendarMonth {
  return getMonth(getDateInMonth(getMonthIndex(month) + monthCount, 1));
}

/** Lists the `monthCount` months that end with `lastMonth`, oldest first. */
export function listMonthsThrough(lastMonth: CalendarMonth, monthCount: number): CalendarMonth[] {
  return Array.from({ length: monthCount }, (_, index) =>
    shiftMonth(lastMonth, index + 1 - monthCount),
  );
}
