import type { ReactElement } from "react";

import { View } from "react-native";

import { StyleSheet } from "react-native-unistyles";

import { Column, Row } from "@/components/ui/stack";
import { ValueLine } from "@/components/ui/value-line";
import type { ColorName } from "@/styles/themes";

interface LegendLineProps {
  color: ColorName;
  label: string;
  value: string;
}

/** A series' colour and name, with its value in the selected column. */
export function LegendLine({ color, label, value }: LegendLineProps): ReactElement {
  return (
    <Row>
      <View style={styles.swatch(color)} />
      <Column isFlexible>
        <ValueLine label={label} value={value} />
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create((theme) => ({
  swatch: (color: ColorName) => ({
    width: 10,
    height: 10,
    borderRadius: 3,
    backgroundColor: theme.colors[color],
  }),
}));
