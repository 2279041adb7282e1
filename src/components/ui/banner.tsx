import type { ReactElement } from "react";

import { View } from "react-native";

import { StyleSheet } from "react-native-unistyles";

import { useAnnouncement } from "@/components/feedback/announcements";
import type { Tone } from "@/styles/themes";

import { AppText } from "./app-text";
import { type Action, Button } from "./button";
import { Icon, type IconName } from "./icon";
import { Column, Row } from "./stack";

const TONE_ICONS: Record<Tone, IconName> = {
  accent: "information-circle-outline",
  danger: "alert-circle-outline",
  warning: "warning-outline",
  success: "checkmark-circle-outline",
};

interface BannerProps {
  tone?: Tone;
  icon?: IconName;
  title?: string;
  message: string;
  actions?: readonly Action[];
  testID?: string;
}

/** An inline notice. One with the tone `danger` is announced to screen readers. */
export function Banner({
  tone = "accent",
  icon = TONE_ICONS[tone],
  title,
  message,
  actions,
  testID,
}: BannerProps): ReactElement {
  useAnnouncement(tone === "danger" ? message : undefined);
  return (
    <View
      role={tone === "danger" ? "alert" : undefined}
      style={styles.banner(tone)}
      testID={testID}
    >
      <Icon name={icon} color={tone} size={18} />
      <Column gap="none" isFlexible>
        {!!title && <AppText variant="footnoteStrong">{title}</AppText>}
        <AppText variant="footnote">{message}</AppText>
        {actions && (
          <Row gap="none" isWrapping style={styles.actions}>
            {actions.map((action) => (
              <Button key={action.label} variant="link" align="left" {...action} />
            ))}
          </Row>
        )}
      </Column>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  banner: (tone: Tone) => ({
    flexDirection: "row",
    gap: theme.spacing.sm,
    padding: theme.spacing.md,
    borderRadius: theme.radius.tile,
    backgroundColor: theme.colors[`${tone}Soft`],
  }),
  actions: { columnGap: theme.spacing.gutter, marginBottom: -10 },
}));
