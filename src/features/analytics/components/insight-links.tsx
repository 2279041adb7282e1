import type { ReactElement } from "react";

import { router } from "expo-router";

import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native-unistyles";

import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { Section } from "@/components/ui/section";
import { Row } from "@/components/ui/stack";
import { Touchable } from "@/components/ui/touchable";

const LINKS = [
  { name: "paydays", href: "/paydays", icon: "cash-outline" },
  { name: "calendar", href: "/calendar", icon: "calendar-outline" },
  { name: "progress", href: "/progress", icon: "trophy-outline" },
  { name: "analytics", href: "/analytics", icon: "bar-chart-outline" },
  { name: "history", href: "/payment-history", icon: "time-outline" },
  { name: "payoff", href: "/payoff-plan", icon: "flag-outline" },
] as const;
/** Above this font scale a label no longer fits a third of the width. */
const THREE_COLUMN_FONT_SCALE = 1.2;

export function InsightLinks(): ReactElement {
  const { t } = useTranslation("analytics");
  return (
    <Section title={t("linksTitle")} gap="xs" testID="insight-links">
      <Row isWrapping align="stretch">
        {LINKS.map(({ name, href, icon }) => (
          <Touchable key={name} onPress={() => router.navigate(href)} style={styles.link}>
            <Icon name={icon} color="accent" size={22} />
            <AppText variant="captionStrong" align="center">
              {t(`titles.${name}`)}
            </AppText>
          </Touchable>
        ))}
      </Row>
    </Section>
  );
}

const styles = StyleSheet.create((theme, runtime) => ({
  link: {
    flexGrow: 1,
    flexBasis: runtime.fontScale > THREE_COLUMN_FONT_SCALE ? "45%" : "30%",
    alignItems: "center",
    gap: theme.spacing.xs,
    paddingVertical: theme.spacing.md,
    paddingHorizontal: theme.spacing.xs,
    borderRadius: theme.radius.card,
    borderWidth: 1,
    borderColor: theme.colors.border,
    backgroundColor: theme.colors.card,
  },
}));
