import * as Haptics from "expo-haptics";

const HAPTIC_EFFECTS = {
  press: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  selection: () => Haptics.selectionAsync(),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export type HapticKind = keyof typeof HAPTIC_EFFECTS;

export function playHaptic(kind: HapticKind): Promise<void> {
  return HAPTIC_EFFECTS[kind]();
}
