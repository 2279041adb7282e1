import { useSyncExternalStore } from "react";

import { type PinRecord, getRemainingLockoutMs } from "@/domain/pin/pin-policy";
import { useServices } from "@/services/services-context";

const POLL_INTERVAL_MS = 250;

function subscribeToClock(listener: () => void): () => void {
  const timer = setInterval(listener, POLL_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** Returns the whole seconds until the lockout of `record` ends, or 0 when none is running. */
export function useLockoutSeconds(record: PinRecord | null): number {
  const { getCurrentTime } = useServices();
  return useSyncExternalStore(subscribeToClock, () =>
    Math.ceil(getRemainingLockoutMs(record, getCurrentTime()) / 1000),
  );
}
