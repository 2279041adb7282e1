import { type ComponentProps, type ReactElement, memo } from "react";

import Ionicons from "@expo/vector-icons/Ionicons";
import { useUnistyles } from "react-native-unistyles";

import type { ColorName } from "@/styles/themes";

export type IconName = ComponentProps<typeof Ionicons>["name"];

interface IconProps {
  name: IconName;
  color?: ColorName;
  size?: number;
}

/** A decorative glyph, hidden from screen readers. */
export const Icon = memo(function Icon({
  name,
  color = "text",
  size = 20,
}: IconProps): ReactElement {
  const { theme } = useUnistyles();
  return <Ionicons name={name} size={size} color={theme.colors[color]} aria-hidden />;
});
