import { useSyncExternalStore } from "react";

import { useServices } from "@/services/services-context";

/** Returns the part of the day, re-read on each render and whenever the app returns to the foreground. */
export function useDayPeriod(): "morning" | "afternoon" | "evening" {
  const { deviceEvents, getCurrentTime } = useServices();
  return useSyncExternalStore(deviceEvents.subscribeToActivity, () => {
    const hour = new Date(getCurrentTime()).getHours();
    return hour < 12 ? "morning" : hour < 18 ? "afternoon" : "evening";
  });
}
