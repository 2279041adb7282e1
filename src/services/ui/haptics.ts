import { Platform } from "react-native";

import * as Haptics from "expo-haptics";

const HAPTIC_EFFECTS = {
  press: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  selection: () => Haptics.selectionAsync(),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
  // Android implements the effects above with the vibrator, which is too coarse for every tap.
  ...(Platform.OS === "android" && {
    press: () => Haptics.performAndroidHapticsAsync(Haptics.AndroidHaptics.Virtual_Key),
    selection: () => Haptics.performAndroidHapticsAsync(Haptics.AndroidHaptics.Clock_Tick),
  }),
};

export type HapticKind = keyof typeof HAPTIC_EFFECTS;

export function playHaptic(kind: HapticKind): Promise<void> {
  return HAPTIC_EFFECTS[kind]();
}
