import { z } from "zod";

import { groupBy } from "@/domain/group-by";
import type { ObligationItem } from "@/domain/ledger/summary";
import { calendarDateSchema, idSchema, timestampSchema } from "@/domain/schemas/fields";
import type { Reminder } from "@/domain/schemas/reminder";
import type { Preferences } from "@/domain/schemas/user-profile";

import { type DueAlert, compareFireTimes, createAlertLister } from "./due-alerts";
import { type Forecast, SUMMARY_DAY_COUNT, getDayMask, selectAlerts } from "./select-alerts";
import { getAlertFigures, hasUnpaidDue } from "./unpaid-dues";
import {
  MINUTES_PER_DAY,
  createQuietHoursDeferral,
  getEpochDay,
  resolveWallMinute,
  toMinuteOfDay,
  toWallMinute,
} from "./wall-clock";

const OCCURRENCES_PER_REMINDER = 30;

/** Replaces an obligation's alerts up to `fireAt` with one at `fireAt`, while `dueDate` is unpaid. */
export const snoozeSchema = z.object({
  obligationId: idSchema,
  dueDate: calendarDateSchema.optional(),
  fireAt: timestampSchema,
});
export type Snooze = z.infer<typeof snoozeSchema>;

/** Stands in for the alerts of one day that are owed but not in the plan. */
export interface SummaryAlert {
  item: ObligationItem;
  fireAt: number;
  /** The obligations with an alert owed that day, `item` included. */
  obligationCount: number;
}

export type PlannedAlert = DueAlert | SummaryAlert;

interface PlannerSettings {
  preferences: Pick<Preferences, "reminderTime" | "quietHours">;
  snoozes: readonly Snooze[];
  currentTime: number;
}

/** Returns at most `capacity` alerts, summaries first and then in order of priority. */
export type AlertPlanner = (
  items: readonly ObligationItem[],
  reminders: readonly Reminder[],
  capacity: number,
) => PlannedAlert[];

function applySnooze(alerts: DueAlert[], item: ObligationItem, { fireAt }: Snooze): DueAlert[] {
  const dueDate = getAlertFigures(item).nextDue?.date;
  return [
    { item, fireAt, epochDay: getEpochDay(toWallMinute(fireAt)), dueDate },
    ...alerts.filter((alert) => alert.fireAt > fireAt),
  ];
}

function hasSameElements(left: readonly object[], right: readonly object[]): boolean {
  return left.length === right.length && left.every((element, index) => element === right[index]);
}

/**
 * Creates a pure planner of the device's alerts after `currentTime`. It memoises by the identity of
 * items and reminders, so an unchanged obligation yields the identical `DueAlert` objects.
 */
export function createAlertPlanner({
  preferences: { reminderTime, quietHours },
  snoozes,
  currentTime,
}: PlannerSettings): AlertPlanner {
  const todayEpochDay = getEpochDay(toWallMinute(currentTime));
  const listAlerts = createAlertLister(currentTime, quietHours);
  const summaryMinute =
    createQuietHoursDeferral(quietHours)(toMinuteOfDay(reminderTime)) % MINUTES_PER_DAY;

  const buildForecast = (item: ObligationItem, reminders: Reminder[]): Forecast | null => {
    const offeredAlerts: DueAlert[] = [];
    let overflowDays = 0;
    for (const reminder of reminders) {
      const lastEpochDay = todayEpochDay + SUMMARY_DAY_COUNT;
      const owedAlerts = listAlerts(reminder, item, OCCURRENCES_PER_REMINDER, lastEpochDay);
      overflowDays |= getDayMask(owedAlerts.splice(OCCURRENCES_PER_REMINDER), todayEpochDay);
      offeredAlerts.push(...owedAlerts);
    }
    let alerts = offeredAlerts
      .sort(compareFireTimes)
      .filter((alert, index) => index === 0 || alert.fireAt > offeredAlerts[index - 1]!.fireAt);
    const snooze = snoozes.find(({ obligationId }) => obligationId === item.obligation.id);
    if (snooze && snooze.fireAt > currentTime && hasUnpaidDue(item, snooze.dueDate))
      alerts = applySnooze(alerts, item, snooze);
    if (alerts.length === 0) return null;

    const laterDays = getDayMask(alerts.slice(1), todayEpochDay);
    const owedDays = getDayMask(alerts.slice(0, 1), todayEpochDay) | laterDays | overflowDays;
    return { alerts, laterDays, overflowDays, owedDays };
  };

  const cache = new WeakMap<ObligationItem, { group: Reminder[]; forecast: Forecast | null }>();
  let groupedReminders: readonly Reminder[] | undefined;
  let groups = new Map<string, Reminder[]>();

  return (items, reminders, capacity) => {
    if (reminders !== groupedReminders) {
      groupedReminders = reminders;
      const activeReminders = reminders.filter((reminder) => reminder.active);
      groups = groupBy(activeReminders, (reminder) => reminder.obligationId);
    }
    const forecasts: Forecast[] = [];
    items.forEach((item) => {
      const group = groups.get(item.obligation.id);
      if (!group) return;
      let entry = cache.get(item);
      if (!entry || (entry.group !== group && !hasSameElements(entry.group, group)))
        cache.set(item, (entry = { group, forecast: buildForecast(item, group) }));
      if (entry.forecast) forecasts.push(entry.forecast);
    });

    const { dueAlerts, summaryDays } = selectAlerts(forecasts, capacity, todayEpochDay);
    const summaries = summaryDays.map(({ epochDay, item, obligationCount }): PlannedAlert => {
      const fireAt = resolveWallMinute(epochDay * MINUTES_PER_DAY + summaryMinute);
      return { item, fireAt, obligationCount };
    });
    return summaries.concat(dueAlerts);
  };
}
