import type { ReactElement } from "react";

import { View, type ViewProps, type ViewStyle } from "react-native";

import { StyleSheet } from "react-native-unistyles";

import type { Spacing } from "@/styles/themes";

interface StackProps extends ViewProps {
  gap?: Spacing | "none";
  align?: ViewStyle["alignItems"];
  justify?: ViewStyle["justifyContent"];
  /** Takes the space that its siblings leave. */
  isFlexible?: boolean;
}

export function Column({
  gap = "sm",
  align = "stretch",
  justify,
  isFlexible,
  style,
  ...props
}: StackProps): ReactElement {
  return (
    <View
      {...props}
      style={[styles.stack(gap, align, justify), isFlexible && styles.flexible, style]}
    />
  );
}

export function Row({
  gap = "sm",
  align = "center",
  justify,
  isFlexible,
  isWrapping,
  style,
  ...props
}: StackProps & { isWrapping?: boolean }): ReactElement {
  return (
    <View
      {...props}
      style={[
        styles.stack(gap, align, justify),
        styles.row,
        isFlexible && styles.flexible,
        isWrapping && styles.wrapping,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  stack: (
    gap: Spacing | "none",
    alignItems: StackProps["align"],
    justifyContent: StackProps["justify"],
  ) => ({ gap: gap === "none" ? 0 : theme.spacing[gap], alignItems, justifyContent }),
  row: { flexDirection: "row" },
  flexible: { flex: 1, minWidth: 0 },
  wrapping: { flexWrap: "wrap" },
}));
