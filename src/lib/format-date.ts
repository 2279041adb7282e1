import {
  type CalendarDate,
  type CalendarMonth,
  type LocalDateTime,
  type TimeOfDay,
  countDaysBetween,
  getDayOfMonth,
  getMonthIndex,
  getWeekday,
} from "@/domain/calendar-date";

import { i18n } from "./i18n";

type NameList = "months" | "shortMonths" | "weekdays" | "shortWeekdays";

// date-fns has no Filipino locale, and Intl formatters are slow on Hermes.
const nameListCache = new Map<string, string[]>();

/** Returns the month names from January, or the weekday names from Sunday. */
export function getDateNames(list: NameList, language = i18n.language): readonly string[] {
  const cacheKey = language + list;
  let names = nameListCache.get(cacheKey);
  if (!names)
    nameListCache.set(cacheKey, (names = i18n.t(`dates.${list}`, { lng: language }).split(",")));
  return names;
}

/** `Jan` */
export function formatShortMonth(date: CalendarDate | CalendarMonth, language?: string): string {
  return getDateNames("shortMonths", language)[getMonthIndex(date) % 12]!;
}

/** `January 2027`, or `January` when `today` is in the same year. */
export function formatMonth(date: CalendarDate | CalendarMonth, today?: CalendarDate): string {
  const monthName = getDateNames("months")[getMonthIndex(date) % 12]!;
  const year = date.slice(0, 4);
  return today?.startsWith(year) ? monthName : `${monthName} ${year}`;
}

/** `Jan 12, 2027`, or `Jan 12` when `today` is in the same year. */
export function formatDate(date: CalendarDate, today?: CalendarDate, language?: string): string {
  const monthAndDay = `${formatShortMonth(date, language)} ${getDayOfMonth(date)}`;
  const year = date.slice(0, 4);
  return today?.startsWith(year) ? monthAndDay : `${monthAndDay}, ${year}`;
}

/** `Tue, Jan 12`, with the year as in `formatDate`. */
export function formatWeekdayDate(
  date: CalendarDate,
  today?: CalendarDate,
  list: "shortWeekdays" | "weekdays" = "shortWeekdays",
): string {
  return `${getDateNames(list)[getWeekday(date)]}, ${formatDate(date, today)}`;
}

/** `2 days late`, `Today`, `Tomorrow` or `Tue, Jan 12`. */
export function formatRelativeDue(date: CalendarDate, today: CalendarDate): string {
  const dayCount = countDaysBetween(today, date);
  if (dayCount < 0) return i18n.t("dates.daysLate", { count: -dayCount });
  if (dayCount > 1) return formatWeekdayDate(date, today);
  return i18n.t(dayCount === 0 ? "dates.today" : "dates.tomorrow");
}

/** `8th` */
export function formatDayOfMonth(dayOfMonth: number): string {
  return i18n.t("dates.day", { count: dayOfMonth, ordinal: true });
}

/** `9:00 AM` */
export function formatTime(time: TimeOfDay): string {
  const hour = Number(time.slice(0, 2));
  return `${hour % 12 || 12}${time.slice(2)} ${hour < 12 ? "AM" : "PM"}`;
}

/** `Feb 6, 9:00 AM`, with the year as in `formatDate`. */
export function formatDateTime(dateTime: LocalDateTime, today?: CalendarDate): string {
  return `${formatDate(dateTime.slice(0, 10), today)}, ${formatTime(dateTime.slice(11))}`;
}
