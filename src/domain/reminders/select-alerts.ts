import type { ObligationItem } from "@/domain/ledger/summary";

import { type DueAlert, compareFireTimes } from "./due-alerts";

export const SUMMARY_DAY_COUNT = 14;

/** A set of days after today: bit `n` is the day `n` days ahead, up to `SUMMARY_DAY_COUNT`. */
type DayMask = number;

/** What one obligation offers to the device's plan. */
export interface Forecast {
  /** Ascending, and never empty. */
  alerts: DueAlert[];
  /** The days of `alerts`, except the first alert's. */
  laterDays: DayMask;
  /** The days of the alerts that are owed but lie past those offered. */
  overflowDays: DayMask;
  /** The days on which any alert is owed. */
  owedDays: DayMask;
}

interface SummaryDay {
  epochDay: number;
  /** One of the obligations with an alert owed that day. */
  item: ObligationItem;
  obligationCount: number;
}

export function getDayMask(alerts: readonly DueAlert[], todayEpochDay: number): DayMask {
  let mask = 0;
  for (let index = 0; index < alerts.length; index++) {
    const dayOffset = alerts[index]!.epochDay - todayEpochDay;
    if (dayOffset >= 1 && dayOffset <= SUMMARY_DAY_COUNT) mask |= 1 << dayOffset;
  }
  return mask;
}

function listDayOffsets(mask: DayMask): number[] {
  const dayOffsets: number[] = [];
  for (let dayOffset = 1; dayOffset <= SUMMARY_DAY_COUNT; dayOffset++)
    if (mask & (1 << dayOffset)) dayOffsets.push(dayOffset);
  return dayOffsets;
}

/**
 * Fills `capacity` with each obligation's next alert and then the soonest of the rest, leaving one
 * slot for each day on which an owed alert is omitted.
 */
export function selectAlerts(
  forecasts: readonly Forecast[],
  capacity: number,
  todayEpochDay: number,
): { dueAlerts: DueAlert[]; summaryDays: SummaryDay[] } {
  const laterAlerts: DueAlert[] = [];
  let omittedDays = 0;
  const firstAlerts = forecasts.map(({ alerts, laterDays, overflowDays }) => {
    omittedDays |= overflowDays;
    if (forecasts.length < capacity) laterAlerts.push(...alerts.slice(1));
    else omittedDays |= laterDays;
    return alerts[0]!;
  });

  const dueAlerts = firstAlerts.sort(compareFireTimes).concat(laterAlerts.sort(compareFireTimes));
  const countFreeSlots = (): number => Math.max(0, capacity - listDayOffsets(omittedDays).length);
  // Omitting alerts can require further summaries, which displace further alerts.
  while (dueAlerts.length > countFreeSlots())
    omittedDays |= getDayMask(dueAlerts.splice(countFreeSlots()), todayEpochDay);

  const summaryDays = listDayOffsets(omittedDays)
    .slice(0, capacity)
    .map((dayOffset) => {
      const owingForecasts = forecasts.filter((forecast) => forecast.owedDays & (1 << dayOffset));
      return {
        epochDay: todayEpochDay + dayOffset,
        item: owingForecasts[0]!.alerts[0]!.item,
        obligationCount: owingForecasts.length,
      };
    });
  return { dueAlerts, summaryDays };
}
