import type { ReactElement } from "react";

import { View, type ViewProps } from "react-native";

import { StyleSheet } from "react-native-unistyles";

/** Applies the gutters, and centres the content on a wide screen. */
export function ContentColumn({ style, ...props }: ViewProps): ReactElement {
  return <View {...props} style={[styles.column, style]} />;
}

const styles = StyleSheet.create((theme) => ({
  column: {
    alignSelf: "center",
    width: "100%",
    maxWidth: theme.size.column,
    paddingHorizontal: theme.spacing.gutter,
  },
}));
