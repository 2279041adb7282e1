import type { ReactElement } from "react";

import { View } from "react-native";

import { StyleSheet } from "react-native-unistyles";

import type { Tone } from "@/styles/themes";

import { Icon, type IconName } from "./icon";

export function IconTile({ name, tone = "accent" }: { name: IconName; tone?: Tone }): ReactElement {
  return (
    <View style={styles.tile(tone)}>
      <Icon name={name} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  tile: (tone: Tone) => ({
    width: theme.size.tile,
    height: theme.size.tile,
    borderRadius: theme.radius.tile,
    backgroundColor: theme.colors[`${tone}Soft`],
    alignItems: "center",
    justifyContent: "center",
  }),
}));
