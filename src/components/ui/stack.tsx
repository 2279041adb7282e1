import type { ReactElement } from "react";

import { View, type ViewProps, type ViewStyle } from "react-native";

import { type Spacing, TOKENS } from "@/styles/themes";

import { PlainStyleSheet, PlainView } from "./plain-view";

interface StackProps extends ViewProps {
  gap?: Spacing | "none";
  align?: ViewStyle["alignItems"];
  justify?: ViewStyle["justifyContent"];
  /** Takes the space that its siblings leave. */
  isFlexible?: boolean;
}

function renderStack(
  { gap = "sm", align, justify, isFlexible, style, ...props }: StackProps,
  directionStyle?: ViewStyle,
): ReactElement {
  // Only a caller's `style` can depend on the theme.
  const Container = style ? View : PlainView;
  const spacingStyle = {
    gap: gap === "none" ? undefined : TOKENS.spacing[gap],
    alignItems: align,
    justifyContent: justify,
  };
  return (
    <Container
      {...props}
      style={[spacingStyle, directionStyle, isFlexible && plainStyles.flexible, style]}
    />
  );
}

export function Column(props: StackProps): ReactElement {
  return renderStack(props);
}

export function Row({
  align = "center",
  isWrapping,
  ...props
}: StackProps & { isWrapping?: boolean }): ReactElement {
  return renderStack({ ...props, align }, isWrapping ? plainStyles.wrappingRow : plainStyles.row);
}

const plainStyles = PlainStyleSheet.create({
  row: { flexDirection: "row" },
  wrappingRow: { flexDirection: "row", flexWrap: "wrap" },
  flexible: { flex: 1, minWidth: 0 },
});
