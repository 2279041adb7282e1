import type { ReactElement } from "react";

import { View } from "react-native";

import { useTranslation } from "react-i18next";
import { StyleSheet, useUnistyles } from "react-native-unistyles";

import { Bird } from "@/components/bird/bird";
import { BirdHeader } from "@/components/bird/bird-header";
import { Screen } from "@/components/layout/screen";
import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import { PillGroup } from "@/components/ui/pills";
import { Section } from "@/components/ui/section";
import { ACCENTS, BIRD_OUTFITS, PREMIUM_ACCENTS } from "@/domain/schemas/user-profile";
import { PREVIEW_SIZE, PreviewPicker } from "@/features/settings/components/preview-picker";
import { usePreferences } from "@/features/settings/hooks/use-preferences";
import { ACCENT_PALETTES } from "@/styles/palettes";

const THEME_OPTIONS = [
  { value: "system", icon: "phone-portrait-outline" },
  { value: "light", icon: "sunny-outline" },
  { value: "dark", icon: "moon-outline" },
] as const;

export function AppearanceScreen(): ReactElement {
  const { t } = useTranslation("settings", { keyPrefix: "appearance" });
  const [profile, savePreferences] = usePreferences();
  const accentShade = useUnistyles().rt.themeName === "dark" ? "bright" : "deep";
  return (
    <Screen title={t("title")}>
      <Card variant="hero" testID="appearance-preview">
        <BirdHeader pose="welcome">
          <AppText variant="heading" color="onHero">
            {t("previewTitle")}
          </AppText>
          <AppText variant="footnote" color="onHeroMuted">
            {t("previewMessage")}
          </AppText>
        </BirdHeader>
      </Card>
      <Section title={t("theme")}>
        <PillGroup
          label={t("theme")}
          options={THEME_OPTIONS.map((option) => ({
            ...option,
            label: t(`themes.${option.value}`),
          }))}
          value={profile.theme}
          onChange={(theme) => savePreferences({ theme })}
        />
      </Section>
      <PreviewPicker
        title={t("accent")}
        options={ACCENTS.map((value) => ({
          value,
          label: t(`accents.${value}`),
          preview: <View style={styles.swatch(ACCENT_PALETTES[value][accentShade])} />,
          isLocked: !profile.isPremium && PREMIUM_ACCENTS.some((accent) => accent === value),
        }))}
        selectedValue={profile.accent}
        onChange={(accent) => savePreferences({ accent })}
      />
      <PreviewPicker
        title={t("outfit")}
        options={BIRD_OUTFITS.map((value) => ({
          value,
          label: t(`outfits.${value}`),
          preview: <Bird pose="calm" size={PREVIEW_SIZE} outfit={value} />,
          isLocked: !profile.isPremium && value !== "none",
        }))}
        selectedValue={profile.birdOutfit}
        onChange={(birdOutfit) => savePreferences({ birdOutfit })}
      />
      {!profile.isPremium && (
        <AppText variant="footnote" color="muted">
          {t("premiumHint")}
        </AppText>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create((theme) => ({
  swatch: (backgroundColor: string) => ({
    width: PREVIEW_SIZE,
    height: PREVIEW_SIZE,
    borderRadius: theme.radius.pill,
    backgroundColor,
  }),
}));
