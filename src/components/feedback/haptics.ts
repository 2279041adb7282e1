import { logError } from "@/lib/log-error";
import type { HapticKind } from "@/services/ui/haptics";

type HapticPlayer = (kind: HapticKind) => Promise<void>;

let hapticPlayer: HapticPlayer | null = null;

/** Sets what `triggerHaptic` calls; null turns haptics off. */
export function setHapticPlayer(player: HapticPlayer | null): void {
  hapticPlayer = player;
}

export function triggerHaptic(kind: HapticKind): void {
  hapticPlayer?.(kind).catch((error) => logError("Playing a haptic", error));
}
