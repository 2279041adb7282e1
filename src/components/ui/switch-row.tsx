import type { ReactElement } from "react";

import { Pressable, Switch, View } from "react-native";

import { StyleSheet, useUnistyles } from "react-native-unistyles";

import { triggerHaptic } from "@/components/feedback/haptics";

import { ListRow, type ListRowProps } from "./list-row";

export interface SwitchRowProps extends Pick<ListRowProps, "icon" | "title" | "subtitle"> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** A switch whose whole row toggles it. Screen readers focus the switch itself. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  const { colors } = useUnistyles().theme;
  const toggleValue = (): void => {
    triggerHaptic("selection");
    onChange(!value);
  };
  // react-native-web colours the thumb of a switch that is on with `activeThumbColor`.
  const colorProps = {
    trackColor: { false: colors.control, true: colors.accent },
    thumbColor: colors.onHero,
    activeThumbColor: colors.onHero,
  };
  return (
    <View>
      <Pressable accessible={false} tabIndex={-1} onPress={toggleValue}>
        <ListRow {...rowProps} accessory={<View style={styles.spacer} />} />
      </Pressable>
      <View style={styles.control} pointerEvents="box-none">
        <Switch
          // React Native's Switch and ActivityIndicator do not translate `aria-label`.
          accessibilityLabel={rowProps.title}
          value={value}
          onValueChange={toggleValue}
          {...colorProps}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  spacer: { width: 56 },
  control: { position: "absolute", top: 0, right: 0, bottom: 0, justifyContent: "center" },
});
