import type { ReactElement, ReactNode } from "react";

import { StyleSheet } from "react-native-unistyles";

import { Row } from "@/components/ui/stack";

/** A labelled group of pills that are not a single choice. */
export function PillRow({ label, children }: { label: string; children: ReactNode }): ReactElement {
  return (
    <Row role="group" aria-label={label} gap="none" isWrapping style={styles.row}>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create((theme) => ({ row: { columnGap: theme.spacing.sm } }));
