import type { ReactElement } from "react";

import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native";

import { StyleSheet } from "react-native-unistyles";

import { triggerHaptic } from "@/components/feedback/haptics";
import type { HapticKind } from "@/services/ui/haptics";

export interface TouchableProps extends Omit<PressableProps, "style" | "onPress" | "onLongPress"> {
  onPress: () => void;
  onLongPress?: () => void;
  haptic?: HapticKind;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: it dims while pressed and plays a haptic. */
export function Touchable({
  onPress,
  onLongPress,
  haptic = "press",
  style,
  ...props
}: TouchableProps): ReactElement {
  const addHaptic = (handler: () => void) => (): void => {
    triggerHaptic(haptic);
    handler();
  };
  return (
    <Pressable
      role="button"
      {...props}
      onPress={addHaptic(onPress)}
      onLongPress={onLongPress && addHaptic(onLongPress)}
      style={({ pressed }) => [style, pressed && styles.pressed, props.disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7, transform: [{ scale: 0.985 }] },
  disabled: { opacity: 0.5 },
});
