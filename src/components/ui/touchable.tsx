import type { ReactElement } from "react";

import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native";

import { triggerHaptic } from "@/components/feedback/haptics";
import type { HapticKind } from "@/services/ui/haptics";

import { PlainPressable, PlainStyleSheet } from "./plain-view";

export interface TouchableProps extends Omit<PressableProps, "style" | "onPress" | "onLongPress"> {
  onPress: () => void;
  onLongPress?: () => void;
  haptic?: HapticKind;
  style?: StyleProp<ViewStyle>;
  /** A style from `PlainStyleSheet`. Without `style`, the control bypasses Unistyles. */
  plainStyle?: ViewStyle;
}

/** The base of every control: it dims while pressed and plays a haptic. */
export function Touchable({
  onPress,
  onLongPress,
  haptic = "press",
  style,
  plainStyle,
  ...props
}: TouchableProps): ReactElement {
  const addHaptic = (handler: () => void) => (): void => {
    triggerHaptic(haptic);
    handler();
  };
  const Container = style ? Pressable : PlainPressable;
  return (
    <Container
      role="button"
      {...props}
      onPress={addHaptic(onPress)}
      onLongPress={onLongPress && addHaptic(onLongPress)}
      style={({ pressed }) => [
        plainStyle,
        style,
        pressed && plainStyles.pressed,
        props.disabled && plainStyles.disabled,
      ]}
    />
  );
}

const plainStyles = PlainStyleSheet.create({
  pressed: { opacity: 0.7, transform: [{ scale: 0.985 }] },
  disabled: { opacity: 0.5 },
});
