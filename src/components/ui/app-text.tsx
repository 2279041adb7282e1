import { type ReactElement, memo } from "react";

import { Text, type TextProps } from "react-native";

import { StyleSheet } from "react-native-unistyles";

import { getMaximumFontScale } from "@/styles/text-scale";
import type { ColorName, TextVariant } from "@/styles/themes";

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: "left" | "center" | "right";
}

export const AppText = memo(function AppText({
  variant = "body",
  color = "text",
  align = "left",
  style,
  ...props
}: AppTextProps): ReactElement {
  return (
    <Text
      maxFontSizeMultiplier={getMaximumFontScale(variant)}
      // React Native's Text does not translate `aria-live`.
      accessibilityLiveRegion={props["aria-live"] === "off" ? "none" : props["aria-live"]}
      {...props}
      style={[styles.text(variant, color, align), style]}
    />
  );
});

const styles = StyleSheet.create((theme) => ({
  text: (variant: TextVariant, color: ColorName, textAlign: AppTextProps["align"]) => ({
    ...theme.typography[variant],
    color: theme.colors[color],
    fontVariant: ["tabular-nums"],
    flexShrink: 1,
    textAlign,
  }),
}));
