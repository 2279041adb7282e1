import { DAY_MS } from "@/domain/calendar-date";

const PROBE_INTERVAL_MS = 1_000;
/** Hermes caches 32 time ranges, and merges instants up to 19 days apart into one range. */
const PROBE_COUNT = 64;
const PROBE_SPACING_MS = 45 * DAY_MS;

/**
 * Hermes caches UTC offsets, and React Native does not reset that cache when the time zone changes.
 * Hermes detects the change on a cache miss, so this queries more instants than the cache holds.
 */
function refreshTimeZone(currentTime: number): void {
  for (let index = 1; index <= PROBE_COUNT; index++)
    new Date(currentTime - index * PROBE_SPACING_MS).getTimezoneOffset();
}

/** Creates a function that returns the time in ms, after which `Date` uses the current time zone. */
export function createDeviceClock(): () => number {
  let probedAt = -Infinity;
  return () => {
    const currentTime = Date.now();
    if (Math.abs(currentTime - probedAt) >= PROBE_INTERVAL_MS) {
      probedAt = currentTime;
      refreshTimeZone(currentTime);
    }
    return currentTime;
  };
}
