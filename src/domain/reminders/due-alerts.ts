import type { CalendarDate } from "@/domain/calendar-date";
import type { ObligationItem } from "@/domain/ledger/summary";
import type { Preferences } from "@/domain/schemas/user-profile";

import { type ReminderRule, visitOccurrences } from "./series";
import {
  MINUTES_PER_DAY,
  type WallMinute,
  createQuietHoursDeferral,
  getEpochDay,
  resolveWallMinute,
  toWallMinute,
} from "./wall-clock";

const DAYLIGHT_SAVING_MINUTES = 60;

export interface DueAlert {
  item: ObligationItem;
  /** In ms since the Unix epoch. */
  fireAt: number;
  /** The local date of `fireAt`, in days since 1970-01-01. */
  epochDay: number;
  /** The due whose series the alert belongs to; undefined for an undated debt. */
  dueDate: CalendarDate | undefined;
}

/** Returns the first `minimumCount` alerts of `rule`, and any further ones up to `throughEpochDay`. */
type AlertLister = (
  rule: ReminderRule,
  item: ObligationItem,
  minimumCount: number,
  throughEpochDay?: number,
) => DueAlert[];

/** Creates a lister of the alerts after `afterTime`. It is valid while the time zone is unchanged. */
export function createAlertLister(
  afterTime: number,
  quietHours: Preferences["quietHours"],
): AlertLister {
  const deferMinute = createQuietHoursDeferral(quietHours);
  // Quiet hours and a skipped hour both move earlier wall-clock times past `afterTime`.
  const fromMinute =
    toWallMinute(afterTime) - DAYLIGHT_SAVING_MINUTES - (quietHours ? MINUTES_PER_DAY : 0);
  // Most reminders share a time of day, and each time zone lookup allocates a Date.
  const instants = new Map<WallMinute, number>();

  return (rule, item, minimumCount, throughEpochDay = 0) => {
    const alerts: DueAlert[] = [];
    let previousTime = afterTime;
    visitOccurrences(rule, item, fromMinute, (scheduledMinute, dueDate) => {
      const minute = deferMinute(scheduledMinute);
      const epochDay = getEpochDay(minute);
      if (alerts.length >= minimumCount && epochDay > throughEpochDay) return false;
      let fireAt = instants.get(minute);
      if (fireAt === undefined) instants.set(minute, (fireAt = resolveWallMinute(minute)));
      if (fireAt > previousTime) {
        alerts.push({ item, fireAt, epochDay, dueDate });
        previousTime = fireAt;
      }
      return true;
    });
    return alerts;
  };
}

export function compareFireTimes(left: { fireAt: number }, right: { fireAt: number }): number {
  return left.fireAt - right.fireAt;
}
