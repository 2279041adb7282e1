import { type ReactElement, memo } from "react";

import { View } from "react-native";

import { StyleSheet } from "react-native-unistyles";

import { isTextOversized } from "@/styles/text-scale";
import type { Tone } from "@/styles/themes";

import { Icon, type IconName } from "./icon";

interface IconTileProps {
  name: IconName;
  tone?: Tone;
  /** Hides the tile when the text beside it needs the whole width. */
  isOptional?: boolean;
}

export const IconTile = memo(function IconTile({
  name,
  tone = "accent",
  isOptional = false,
}: IconTileProps): ReactElement {
  return (
    <View style={styles.tile(tone, isOptional)}>
      <Icon name={name} color={tone} />
    </View>
  );
});

const styles = StyleSheet.create((theme, runtime) => ({
  tile: (tone: Tone, isOptional: boolean) => ({
    display:
      isOptional && isTextOversized(runtime.screen.width, runtime.fontScale) ? "none" : "flex",
    width: theme.size.tile,
    height: theme.size.tile,
    borderRadius: theme.radius.tile,
    backgroundColor: theme.colors[`${tone}Soft`],
    alignItems: "center",
    justifyContent: "center",
  }),
}));
