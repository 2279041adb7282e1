import { describe, expect, it } from "vitest";

import { addFailure, getRemainingLockoutMs, isBackgroundTimeoutReached } from "./pin-policy";

describe("addFailure", () => {
  it("locks out for 30 s at the fifth failure and doubles with each further one", () => {
    let record = {
      pinHash: "hash",
      pinSalt: "salt",
      failedTries: 0,
      isBiometricUnlockEnabled: false,
    };
    const lockoutSeconds = Array.from({ length: 8 }, () => {
      record = addFailure(record, 1_000);
      return getRemainingLockoutMs(record, 1_000) / 1000;
    });
    expect(lockoutSeconds).toEqual([0, 0, 0, 0, 30, 60, 120, 240]);
  });
});

describe("isBackgroundTimeoutReached", () => {
  it.each([
    ["just under the timeout", 59_999, 59_999, false],
    ["at the timeout", 60_000, 60_000, true],
    ["the monotonic clock stopped during sleep", 3_600_000, 4_000, true],
    ["the wall clock was set back to just after the start", 5_000, 600_000, true],
    ["the wall clock was set back before the start", -3_600_000, 10_000, true],
    ["the wall clock was set back after a sleep", 1_000, 20_000, true],
    ["time synchronisation moved the wall clock back by a second", 9_000, 10_000, false],
  ])("%s", (_title, wallElapsedMs, monotonicElapsedMs, expected) => {
    const start = { wallTime: 1_800_000_000_000, monotonicTime: 500 };
    const end = {
      wallTime: start.wallTime + wallElapsedMs,
      monotonicTime: start.monotonicTime + monotonicElapsedMs,
    };
    expect(isBackgroundTimeoutReached(start, end)).toBe(expected);
  });
});
