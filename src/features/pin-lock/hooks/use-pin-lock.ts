import { useStore } from "zustand";

import { useAccount } from "@/data/hooks/use-account";
import { type PinLock, type PinLockState, getPinLock } from "@/features/pin-lock/lib/pin-lock";

export function usePinLock(): PinLockState & { lock: PinLock } {
  const lock = getPinLock(useAccount());
  return { ...useStore(lock.state), lock };
}
