import type { ReactElement } from "react";

import { Text, type TextProps } from "react-native";

import { StyleSheet } from "react-native-unistyles";

import type { ColorName, TextVariant } from "@/styles/themes";

/** Large variants are legible already, and would otherwise push amounts off a narrow screen. */
const MAXIMUM_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.1,
  title: 1.3,
  figure: 1.3,
  tab: 1.1,
};

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: "left" | "center" | "right";
}

export function AppText({
  variant = "body",
  color = "text",
  align = "left",
  style,
  ...props
}: AppTextProps): ReactElement {
  return (
    <Text
      maxFontSizeMultiplier={MAXIMUM_FONT_SCALES[variant] ?? 2}
      // React Native's Text does not translate `aria-live`.
      accessibilityLiveRegion={props["aria-live"] === "off" ? "none" : props["aria-live"]}
      {...props}
      style={[styles.text(variant, color, align), style]}
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  text: (variant: TextVariant, color: ColorName, textAlign: AppTextProps["align"]) => ({
    ...theme.typography[variant],
    color: theme.colors[color],
    fontVariant: ["tabular-nums"],
    flexShrink: 1,
    textAlign,
  }),
}));
