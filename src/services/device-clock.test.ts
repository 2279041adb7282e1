import { afterEach, expect, it, vi } from "vitest";

import { createDeviceClock } from "./device-clock";

/** `kCacheSize` and `kDSTDeltaMs` of Hermes' `LocalTimeOffsetCache`. */
const CACHE_SIZE = 32;
const MERGE_DISTANCE_MS = 19 * 86_400_000;
const START_TIME = Date.UTC(2027, 0, 7);

afterEach(() => {
  vi.useRealTimers();
  vi.restoreAllMocks();
});

function listProbedInstants(getCurrentTime, currentTime) {
  vi.setSystemTime(currentTime);
  const spy = vi.spyOn(Date.prototype, "getTimezoneOffset").mockClear();
  expect(getCurrentTime()).toBe(currentTime);
  return spy.mock.contexts.map((date) => date.getTime());
}

it("queries more separate time ranges than Hermes caches", () => {
  const instants = listProbedInstants(createDeviceClock(), START_TIME);
  const gaps = instants.slice(1).map((instant, index) => instants[index] - instant);
  expect(instants.length).toBeGreaterThan(CACHE_SIZE);
  expect(Math.min(...gaps)).toBeGreaterThan(2 * MERGE_DISTANCE_MS);
});

it("probes at most once a second, and again when the clock is set back", () => {
  const getCurrentTime = createDeviceClock();
  const hasProbed = [0, 999, 1_000, -60_000].map(
    (offset) => listProbedInstants(getCurrentTime, START_TIME + offset).length > 0,
  );
  expect(hasProbed).toEqual([true, false, true, true]);
});
