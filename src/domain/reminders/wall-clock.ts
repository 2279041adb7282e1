import {
  type CalendarDate,
  type LocalDateTime,
  type TimeOfDay,
  fromEpochDay,
  toEpochDay,
} from "@/domain/calendar-date";
import type { Preferences } from "@/domain/schemas/user-profile";

/** Minutes from 1970-01-01T00:00 on the device's wall clock, independent of the time zone. */
export type WallMinute = number;

export const MINUTES_PER_DAY = 1_440;
export const MILLISECONDS_PER_MINUTE = 60_000;
export const MILLISECONDS_PER_HOUR = 3_600_000;

export function toMinuteOfDay(time: TimeOfDay): number {
  return +time.slice(0, 2) * 60 + +time.slice(3, 5);
}

export function getDayStartMinute(date: CalendarDate): WallMinute {
  return toEpochDay(date) * MINUTES_PER_DAY;
}

export function parseWallMinute(dateTime: LocalDateTime): WallMinute {
  return getDayStartMinute(dateTime.slice(0, 10)) + toMinuteOfDay(dateTime.slice(11));
}

export function getEpochDay(minute: WallMinute): number {
  return Math.floor(minute / MINUTES_PER_DAY);
}

export function getWallDate(minute: WallMinute): CalendarDate {
  return fromEpochDay(getEpochDay(minute));
}

export function toWallMinute(instant: number): WallMinute {
  return Math.floor(instant / MILLISECONDS_PER_MINUTE) - new Date(instant).getTimezoneOffset();
}

/**
 * Returns the instant of `minute` in the device's time zone. A time that daylight saving skips
 * moves forward by the gap, and a time that occurs twice resolves to its first occurrence.
 */
export function resolveWallMinute(minute: WallMinute): number {
  return new Date(1970, 0, 1 + getEpochDay(minute), 0, minute % MINUTES_PER_DAY).getTime();
}

/** Returns a non-decreasing function that moves a minute within `quietHours` to their end. */
export function createQuietHoursDeferral(
  quietHours: Preferences["quietHours"],
): (minute: WallMinute) => WallMinute {
  if (!quietHours) return (minute) => minute;
  const startMinute = toMinuteOfDay(quietHours.start);
  const countMinutesFromStart = (minute: number): number =>
    (minute - startMinute + MINUTES_PER_DAY) % MINUTES_PER_DAY;
  const duration = countMinutesFromStart(toMinuteOfDay(quietHours.end));
  return (minute) => minute + Math.max(0, duration - countMinutesFromStart(minute));
}
