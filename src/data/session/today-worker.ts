import { addDays, toCalendarDate, toInstant } from "@/domain/calendar-date";
import { logError } from "@/lib/log-error";
import type { CoreServices } from "@/services/core-services";

import type { Account, AccountWorker } from "./account";

/** No event reports a change of the clock or the time zone, so the date is also polled. */
const POLL_INTERVAL_MS = 60_000;

/** Keeps the store's `today` equal to the device's date: at midnight and on foreground. */
export function startTodayWorker({ store, services }: Account<CoreServices>): AccountWorker {
  let timer: ReturnType<typeof setTimeout> | undefined;

  const refreshToday = (): void => {
    const currentTime = services.getCurrentTime();
    const midnight = toInstant(addDays(toCalendarDate(currentTime), 1)).getTime();
    clearTimeout(timer);
    timer = setTimeout(refreshToday, Math.min(midnight - currentTime, POLL_INTERVAL_MS));
    store.refreshToday().catch((error) => logError("Refreshing the date", error));
  };

  refreshToday();
  const unsubscribe = services.deviceEvents.subscribeToActivity(
    (activity) => activity === "active" && refreshToday(),
  );
  return {
    stop() {
      clearTimeout(timer);
      unsubscribe();
    },
    runInBackground: () => store.refreshToday(),
  };
}
