import { lightFormat } from "date-fns/lightFormat";

/** A local calendar day as `YYYY-MM-DD`. String order is chronological order. */
export type CalendarDate = string;
/** A calendar month as `YYYY-MM`. */
export type CalendarMonth = string;
/** A wall-clock time as `HH:mm`. */
export type TimeOfDay = string;
/** A wall-clock date and time as `YYYY-MM-DDTHH:mm`, without a time zone. */
export type LocalDateTime = string;

// Calendar arithmetic runs once per due in the ledger, so it works on integers and allocates no
// local Date objects; it is therefore also independent of the time zone.
export const DAY_MS = 86_400_000;
const MONTH_LENGTHS = [31, 28, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31];
const DATE_SEGMENTS = Array.from(
  { length: 32 },
  (_, value) => `-${String(value).padStart(2, "0")}`,
);

/** Returns the device's local calendar day at `instant`. */
export function toCalendarDate(instant: Date | number): CalendarDate {
  return lightFormat(instant, "yyyy-MM-dd");
}

/** Returns the device's wall-clock date and time at `instant`. */
export function toLocalDateTime(instant: Date | number): LocalDateTime {
  return lightFormat(instant, "yyyy-MM-dd'T'HH:mm");
}

/** Returns the instant at which the device's clock shows `time` on `date`. */
export function toInstant(date: CalendarDate, time: TimeOfDay = "00:00"): Date {
  return new Date(
    +date.slice(0, 4),
    +date.slice(5, 7) - 1,
    getDayOfMonth(date),
    +time.slice(0, 2),
    +time.slice(3, 5),
  );
}

export function getDayOfMonth(date: CalendarDate): number {
  return +date.slice(8, 10);
}

export function getMonth(date: CalendarDate): CalendarMonth {
  return date.slice(0, 7);
}

/** Returns the number of months from January of year 0 to the month of `date`. */
export function getMonthIndex(date: CalendarDate | CalendarMonth): number {
  return +date.slice(0, 4) * 12 + +date.slice(5, 7) - 1;
}

/** Returns day `dayOfMonth` of month `monthIndex`, clamped to that month's last day. */
export function getDateInMonth(monthIndex: number, dayOfMonth: number): CalendarDate {
  const month = monthIndex % 12;
  const year = (monthIndex - month) / 12;
  const hasLeapDay = month === 1 && year % 4 === 0 && (year % 100 !== 0 || year % 400 === 0);
  const monthLength = hasLeapDay ? 29 : MONTH_LENGTHS[month]!;
  return (
    year +
    DATE_SEGMENTS[month + 1]! +
    DATE_SEGMENTS[dayOfMonth < monthLength ? dayOfMonth : monthLength]!
  );
}

export function getMonthEnd(date: CalendarDate | CalendarMonth): CalendarDate {
  return getDateInMonth(getMonthIndex(date), 31);
}

/** Adds `monthCount` months to `date`, clamping the day to the resulting month. */
export function addMonths(date: CalendarDate, monthCount: number): CalendarDate {
  return getDateInMonth(getMonthIndex(date) + monthCount, getDayOfMonth(date));
}

/** Returns the number of days from 1970-01-01 to `date`. */
export function toEpochDay(date: CalendarDate): number {
  return Date.parse(date) / DAY_MS;
}

export function fromEpochDay(epochDay: number): CalendarDate {
  return new Date(epochDay * DAY_MS).toISOString().slice(0, 10);
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return fromEpochDay(toEpochDay(date) + dayCount);
}

/** Returns `endDate` − `startDate` in days. */
export function countDaysBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  return toEpochDay(endDate) - toEpochDay(startDate);
}

/** Returns 0 for Sunday through 6 for Saturday. */
export function getWeekday(date: CalendarDate): number {
  return new Date(date).getUTCDay();
}
