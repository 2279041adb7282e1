import type { ReactElement } from "react";

import { StyleSheet } from "react-native-unistyles";

import { getReservedWidth } from "@/styles/text-scale";
import type { ColorName } from "@/styles/themes";

import { AppText } from "./app-text";
import { Row } from "./stack";

interface ValueLineProps {
  label: string;
  value: string;
  valueColor?: ColorName;
  /** Emphasises the label, for the result of a sum. */
  isTotal?: boolean;
  testID?: string;
}

/** A label and its value on one line of a card. */
export function ValueLine({
  label,
  value,
  valueColor,
  isTotal,
  testID,
}: ValueLineProps): ReactElement {
  return (
    <Row gap="none" isWrapping style={styles.line}>
      <AppText
        variant={isTotal ? "bodyStrong" : "body"}
        color={isTotal ? "text" : "muted"}
        style={styles.label(getReservedWidth(label))}
      >
        {label}
      </AppText>
      <AppText
        variant="bodyStrong"
        color={valueColor}
        testID={testID}
        align="right"
        style={styles.value}
      >
        {value}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create((theme, runtime) => ({
  line: { columnGap: theme.spacing.md },
  label: (reservedWidth: number) => ({ flexGrow: 1, flexBasis: reservedWidth * runtime.fontScale }),
  value: { marginLeft: "auto" },
}));
