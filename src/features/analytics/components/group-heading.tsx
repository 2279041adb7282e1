import type { ReactElement } from "react";

import { StyleSheet } from "react-native-unistyles";

import { AppText } from "@/components/ui/app-text";
import { Row } from "@/components/ui/stack";

/** The heading of a group of rows in a virtualised list. */
export function GroupHeading({ title, detail }: { title: string; detail?: string }): ReactElement {
  return (
    <Row justify="space-between" gap="xs" isWrapping style={styles.heading} testID="group-heading">
      <AppText variant="label" color="muted" role="heading" aria-level={2}>
        {title}
      </AppText>
      {!!detail && <AppText variant="footnoteStrong">{detail}</AppText>}
    </Row>
  );
}

const styles = StyleSheet.create((theme) => ({
  heading: { paddingTop: theme.spacing.gutter, paddingBottom: theme.spacing.xs },
}));
