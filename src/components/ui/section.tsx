import type { ReactElement, ReactNode } from "react";

import { View } from "react-native";

import { StyleSheet } from "react-native-unistyles";

import type { Spacing } from "@/styles/themes";

import { AppText } from "./app-text";
import { type Action, Button } from "./button";
import { Column, Row } from "./stack";

interface SectionProps {
  title: string;
  action?: Action & { "aria-label"?: string };
  /** The gap between the children. Rows need none. */
  gap?: Spacing | "none";
  testID?: string;
  children?: ReactNode;
}

export function Section({
  title,
  action,
  gap = "none",
  testID,
  children,
}: SectionProps): ReactElement {
  return (
    <Column gap={gap} testID={testID}>
      <Row justify="space-between" style={styles.header}>
        <AppText variant="label" color="muted" role="heading" aria-level={2}>
          {title}
        </AppText>
        {action && (
          <View style={styles.action}>
            <Button variant="link" align="right" {...action} />
          </View>
        )}
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 24, zIndex: 1 },
  // The touch target extends past the header without making it taller.
  action: { marginVertical: -10, maxWidth: "60%" },
});
