import { SNOOZES } from "@/data/commands/snooze-alert";
import { readLocalValue } from "@/data/local-values";
import type { AccountState } from "@/data/store/account-state";
import { type AlertPlanner, createAlertPlanner } from "@/domain/reminders/alert-planner";
import { getEpochDay, toWallMinute } from "@/domain/reminders/wall-clock";
import { i18n } from "@/lib/i18n";
import type { NotificationRequest } from "@/services/notifications/notification-scheduler";

import { createRequestBuilder } from "./alert-requests";

type RequestPlanner = (
  state: AccountState,
  currentTime: number,
  capacity: number,
) => NotificationRequest[];

interface PlannerCache {
  key: string;
  createdAt: number;
  planAlerts: AlertPlanner;
  buildRequest: ReturnType<typeof createRequestBuilder>;
}

/** Returns the UTC offsets now, in January and in July, which tell time zones apart. */
function listZoneOffsets(currentTime: number): number[] {
  const now = new Date(currentTime);
  const year = now.getFullYear();
  return [now, new Date(year, 0), new Date(year, 6)].map((date) => date.getTimezoneOffset());
}

/**
 * Creates a function that returns the requests that should be pending. Its memoised work is
 * discarded when an alert's time passes, or the date, time zone, language or a setting changes.
 */
export function createRequestPlanner(): RequestPlanner {
  let cache: PlannerCache | undefined;

  return (state, currentTime, capacity) => {
    const { items, reminders, profile } = state;
    const { reminderTime, quietHours, hideAlertAmounts } = profile;
    const snoozes = readLocalValue(state, SNOOZES);
    const key = JSON.stringify([
      getEpochDay(toWallMinute(currentTime)),
      listZoneOffsets(currentTime),
      i18n.language,
      { reminderTime, quietHours, hideAlertAmounts, snoozes },
    ]);
    if (cache?.key === key && cache.createdAt <= currentTime) {
      const alerts = cache.planAlerts(items, reminders, capacity);
      if (alerts.every((alert) => alert.fireAt > currentTime))
        return alerts.map(cache.buildRequest);
    }
    cache = {
      key,
      createdAt: currentTime,
      planAlerts: createAlertPlanner({ preferences: profile, snoozes, currentTime }),
      buildRequest: createRequestBuilder(hideAlertAmounts),
    };
    return cache.planAlerts(items, reminders, capacity).map(cache.buildRequest);
  };
}
