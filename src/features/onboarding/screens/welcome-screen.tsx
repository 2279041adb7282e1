import type { ReactElement } from "react";

import { ScrollView, View, useWindowDimensions } from "react-native";

import { router } from "expo-router";

import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native-unistyles";

import { Bird } from "@/components/bird/bird";
import { ContentColumn } from "@/components/layout/content-column";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { IconTile } from "@/components/ui/icon-tile";
import { LegalLinks } from "@/components/ui/legal-links";
import { Column, Row } from "@/components/ui/stack";

const BENEFITS = [
  { key: "tracking", icon: "receipt-outline" },
  { key: "reminders", icon: "alarm-outline" },
  { key: "household", icon: "people-outline" },
] as const;

/** Below this window height, a smaller bird keeps "Get started" in view. */
const COMPACT_HEIGHT = 700;

export function WelcomeScreen(): ReactElement {
  const { t } = useTranslation(["onboarding", "auth"]);
  const isCompact = useWindowDimensions().height < COMPACT_HEIGHT;
  return (
    <View style={styles.screen} testID="welcome">
      <ScrollView contentContainerStyle={styles.growing}>
        <ContentColumn style={[styles.growing, styles.content]}>
          <Column gap={isCompact ? "lg" : "xl"} justify="center" style={styles.growing}>
            <Column align="center" gap={isCompact ? "sm" : "lg"}>
              <Bird pose="welcome" size={isCompact ? 96 : 176} />
              <Column gap="xs">
                <AppText variant="title" align="center" role="heading">
                  {t("welcome.title")}
                </AppText>
                <AppText color="muted" align="center">
                  {t("welcome.message")}
                </AppText>
              </Column>
            </Column>
            <Column gap={isCompact ? "sm" : "lg"}>
              {BENEFITS.map(({ key, icon }) => (
                <Row key={key} gap="md">
                  <IconTile name={icon} />
                  <AppText>{t(`welcome.benefits.${key}`)}</AppText>
                </Row>
              ))}
            </Column>
          </Column>
          <Column>
            <Button label={t("welcome.start")} onPress={() => router.navigate("/sign-up")} />
            <Button
              variant="secondary"
              label={t("auth:signUp.signIn")}
              onPress={() => router.navigate("/sign-in")}
            />
            <LegalLinks />
          </Column>
        </ContentColumn>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create((theme, runtime) => ({
  screen: {
    flex: 1,
    paddingTop: runtime.insets.top,
    paddingBottom: runtime.insets.bottom,
    backgroundColor: theme.colors.background,
  },
  growing: { flexGrow: 1 },
  content: {
    gap: theme.spacing.gutter,
    paddingTop: theme.spacing.gutter,
    paddingBottom: theme.spacing.sm,
  },
}));
