import type { ReactElement } from "react";

import { View, type ViewProps } from "react-native";

import { PlainStyleSheet, PlainView } from "@/components/ui/plain-view";
import { TOKENS } from "@/styles/themes";

/** Applies the gutters, and centres the content on a wide screen. */
export function ContentColumn({ style, ...props }: ViewProps): ReactElement {
  const Container = style ? View : PlainView;
  return <Container {...props} style={[plainStyles.column, style]} />;
}

const plainStyles = PlainStyleSheet.create({
  column: {
    alignSelf: "center",
    width: "100%",
    maxWidth: TOKENS.size.column,
    paddingHorizontal: TOKENS.spacing.gutter,
  },
});
