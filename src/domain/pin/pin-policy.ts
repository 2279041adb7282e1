import { z } from "zod";

export const PIN_LENGTH = 4;
/** The number of consecutive failures that starts the first lockout. */
const LOCKOUT_THRESHOLD = 5;
const INITIAL_LOCKOUT_MS = 30_000;
const BACKGROUND_TIMEOUT_MS = 60_000;
/** Network time synchronisation can move the wall clock back by about this much. */
const CLOCK_ADJUSTMENT_TOLERANCE_MS = 2_000;

export const pinRecordSchema = z.object({
  pinHash: z.string().min(1),
  pinSalt: z.string().min(1),
  failedTries: z.int().min(0),
  /** The end of the lockout, in ms since the Unix epoch. */
  lockedUntil: z.number().optional(),
  isBiometricUnlockEnabled: z.boolean(),
});

export type PinRecord = z.infer<typeof pinRecordSchema>;

function getLockoutMs(failedTries: number): number {
  return INITIAL_LOCKOUT_MS * 2 ** (failedTries - LOCKOUT_THRESHOLD);
}

/**
 * Counts a failure and, from the fifth on, starts a lockout. The doubling has no cap, so after about
 * 30 failures a lockout ends beyond any date to which a phone's clock can be set.
 */
export function addFailure(record: PinRecord, currentTime: number): PinRecord {
  const failedTries = record.failedTries + 1;
  if (failedTries < LOCKOUT_THRESHOLD) return { ...record, failedTries };
  return { ...record, failedTries, lockedUntil: currentTime + getLockoutMs(failedTries) };
}

/** Restarts a lockout that has more than its full duration left, because the clock was set back. */
export function clampLockout(record: PinRecord, currentTime: number): PinRecord {
  const lockedUntil = currentTime + getLockoutMs(record.failedTries);
  return (record.lockedUntil ?? 0) > lockedUntil ? { ...record, lockedUntil } : record;
}

export function clearFailures(record: PinRecord): PinRecord {
  return { ...record, failedTries: 0, lockedUntil: undefined };
}

export function getRemainingLockoutMs(record: PinRecord | null, currentTime: number): number {
  return Math.max(0, (record?.lockedUntil ?? 0) - currentTime);
}

export function countTriesBeforeLockout(record: PinRecord | null): number {
  return Math.max(0, LOCKOUT_THRESHOLD - (record?.failedTries ?? 0));
}

export interface ClockReading {
  /** The user can set it. */
  wallTime: number;
  /** The user cannot set it, but it may stop while the device sleeps. */
  monotonicTime: number;
}

/** True when either clock has counted 60 seconds, or when the wall clock was set back. */
export function isBackgroundTimeoutReached(start: ClockReading, end: ClockReading): boolean {
  const wallElapsedMs = end.wallTime - start.wallTime;
  const monotonicElapsedMs = end.monotonicTime - start.monotonicTime;
  return (
    Math.max(wallElapsedMs, monotonicElapsedMs) >= BACKGROUND_TIMEOUT_MS ||
    wallElapsedMs < monotonicElapsedMs - CLOCK_ADJUSTMENT_TOLERANCE_MS
  );
}
