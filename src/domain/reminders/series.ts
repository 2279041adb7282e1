import type { CalendarDate } from "@/domain/calendar-date";
import { listDues } from "@/domain/ledger/list-dues";
import type { ObligationItem } from "@/domain/ledger/summary";
import { getDeadline } from "@/domain/ledger/terms";
import { createSchedule, findIndexOnOrAfter } from "@/domain/schedule";
import type { Reminder } from "@/domain/schemas/reminder";

import { getAlertFigures, hasUnpaidDue } from "./unpaid-dues";
import {
  MINUTES_PER_DAY,
  type WallMinute,
  getDayStartMinute,
  getWallDate,
  parseWallMinute,
} from "./wall-clock";

/** The fields of a reminder that determine its alerts. */
export type ReminderRule = Pick<
  Reminder,
  "firstAt" | "anchorDueDate" | "repeat" | "everyHours" | "leadDays" | "untilPaid" | "active"
>;

/** The alerts of one reminder for one due. */
interface Series {
  dueDate?: CalendarDate;
  startMinute: WallMinute;
  /** Exclusive. The alert at `startMinute` fires regardless. */
  endMinute: WallMinute;
  /** One more alert besides the repeats, if it is after `startMinute`. */
  leadMinute: WallMinute;
}

/** Exceeds what any caller consumes: every series has an alert, and at most 8 have begun. */
const MAXIMUM_SERIES_COUNT = 48;

/** Returns the repeat in effect: `none` means daily while `untilPaid` is on. */
export function getEffectiveRepeat({
  repeat,
  untilPaid,
}: Pick<ReminderRule, "repeat" | "untilPaid">): Reminder["repeat"] {
  return repeat === "none" && untilPaid ? "daily" : repeat;
}

/** Returns whether `anchorDueDate` is still a due; an edit of the obligation may have moved it. */
export function isAnchorScheduled({ anchorDueDate }: ReminderRule, item: ObligationItem): boolean {
  if (!anchorDueDate) return false;
  const filter = { fromDate: anchorDueDate, throughDate: anchorDueDate };
  return listDues(item.obligation, getAlertFigures(item).dueRuns, filter).length > 0;
}

/** Returns the series that can have an alert at or after `fromMinute`, oldest due first. */
function listSeries(rule: ReminderRule, item: ObligationItem, fromMinute: WallMinute): Series[] {
  const { nextDue, dueRuns } = getAlertFigures(item);
  const { anchorDueDate, leadDays, untilPaid } = rule;
  const firstMinute = parseWallMinute(rule.firstAt);
  if (!nextDue) return [{ startMinute: firstMinute, endMinute: Infinity, leadMinute: 0 }];

  const buildSeries = ({ date: dueDate }: { date: CalendarDate }): Series => {
    const deadlineMinute = getDayStartMinute(getDeadline(item.obligation, dueDate));
    const leadMinute =
      deadlineMinute - leadDays * MINUTES_PER_DAY + (firstMinute % MINUTES_PER_DAY);
    return {
      dueDate,
      startMinute: dueDate === anchorDueDate ? firstMinute : leadMinute,
      endMinute: untilPaid ? Infinity : getDayStartMinute(dueDate) + MINUTES_PER_DAY,
      leadMinute,
    };
  };
  // This series never ends, so it overlaps every later one.
  if (untilPaid) return [buildSeries(nextDue)];

  const listUnpaidSeries = (fromDate: CalendarDate, throughDate?: CalendarDate): Series[] =>
    listDues(item.obligation, dueRuns, {
      fromDate,
      throughDate,
      isUnpaidOnly: true,
      limit: MAXIMUM_SERIES_COUNT,
    }).map(buildSeries);
  const fromDate = getWallDate(fromMinute);
  const pastAnchorSeries =
    anchorDueDate && anchorDueDate < fromDate ? listUnpaidSeries(anchorDueDate, anchorDueDate) : [];
  return pastAnchorSeries.concat(listUnpaidSeries(fromDate));
}

/**
 * Returns the series of the unpaid dues before `anchorDueDate`. They became unpaid after the rule
 * was saved, through a void, a charge or an edit, so `firstAt` does not delay them.
 */
function listReopenedSeries(
  rule: ReminderRule,
  item: ObligationItem,
  fromMinute: WallMinute,
): Series[] {
  const { anchorDueDate } = rule;
  const { nextDue } = getAlertFigures(item);
  if (!anchorDueDate || !nextDue || nextDue.date >= anchorDueDate) return [];
  return listSeries(rule, item, fromMinute).filter(({ dueDate }) => dueDate! < anchorDueDate);
}

/** Returns the first repeat at or after `fromMinute`, which is after `startMinute`. */
function findRepeat(
  rule: ReminderRule,
  startMinute: WallMinute,
  fromMinute: WallMinute,
): WallMinute {
  const repeat = getEffectiveRepeat(rule);
  if (repeat === "none") return Infinity;
  const stepMinutes =
    repeat === "hourly_n"
      ? (rule.everyHours ?? 1) * 60
      : (repeat === "weekly" ? 7 : 1) * MINUTES_PER_DAY;
  const minute = startMinute + Math.ceil((fromMinute - startMinute) / stepMinutes) * stepMinutes;
  if (repeat !== "monthly") return minute;
  const schedule = createSchedule(getWallDate(startMinute));
  const date = schedule.getDate(findIndexOnOrAfter(schedule, getWallDate(minute)));
  return getDayStartMinute(date) + (startMinute % MINUTES_PER_DAY);
}

function findAlert(rule: ReminderRule, series: Series, fromMinute: WallMinute): WallMinute | null {
  const { startMinute, endMinute, leadMinute } = series;
  if (fromMinute <= startMinute) return startMinute;
  const repeatMinute = findRepeat(rule, startMinute, fromMinute);
  const minute = leadMinute >= fromMinute && leadMinute < repeatMinute ? leadMinute : repeatMinute;
  return minute < endMinute ? minute : null;
}

/** Calls `visit` with each alert from `fromMinute` on, in order, for as long as it returns true. */
export function visitOccurrences(
  rule: ReminderRule,
  item: ObligationItem,
  fromMinute: WallMinute,
  visit: (minute: WallMinute, dueDate: CalendarDate | undefined) => boolean,
): void {
  if (!rule.active || !hasUnpaidDue(item)) return;
  const firstMinute = parseWallMinute(rule.firstAt);
  const earliestMinute =
    firstMinute > fromMinute && isAnchorScheduled(rule, item) ? firstMinute : fromMinute;
  const reopenedSeries = listReopenedSeries(rule, item, fromMinute);
  // Series share the cursor, so a later due's alerts begin after the last one of an older due.
  let cursor = fromMinute;
  for (const series of reopenedSeries.concat(listSeries(rule, item, earliestMinute))) {
    if (cursor < earliestMinute && !reopenedSeries.includes(series)) cursor = earliestMinute;
    let minute: WallMinute | null;
    while ((minute = findAlert(rule, series, cursor)) !== null) {
      if (!visit(minute, series.dueDate)) return;
      cursor = minute + 1;
    }
  }
}
