import { type EntryTiming, getEntrySchedule } from "@/domain/budget/entry-dates";
import { type CalendarDate, getDayOfMonth, getWeekday } from "@/domain/calendar-date";
import { findIndexOnOrAfter } from "@/domain/schedule";
import { formatDate, formatDayOfMonth, getDateNames } from "@/lib/format-date";
import { i18n } from "@/lib/i18n";

/** Returns when an entry occurs, such as "Every 15th and 30th" or "Once, on Jan 20". */
export function describeTiming(timing: EntryTiming, today: CalendarDate): string {
  const { startDate, frequency } = timing;
  if (frequency === "once")
    return i18n.t("budget:timing.once", { date: formatDate(startDate, today) });
  const days =
    frequency === "weekly"
      ? getDateNames("weekdays")[getWeekday(startDate)]!
      : describeDays(timing);
  return i18n.t("budget:timing.every", { days });
}

/** Returns the days of a monthly or semi-monthly `timing`, such as "15th and 30th". */
export function describeDays(timing: EntryTiming): string {
  const schedule = getEntrySchedule(timing)!;
  // January has 31 days, so none of its dates is clamped.
  const index = findIndexOnOrAfter(schedule, `${Number(timing.startDate.slice(0, 4)) + 1}-01-01`);
  const [firstDay, secondDay] = [index, index + 1].map((dateIndex) => {
    const day = getDayOfMonth(schedule.getDate(dateIndex));
    return day === 31 ? i18n.t("budget:timing.monthEnd") : formatDayOfMonth(day);
  }) as [string, string];
  return timing.frequency === "monthly"
    ? firstDay
    : i18n.t("budget:timing.dayPair", { firstDay, secondDay });
}
