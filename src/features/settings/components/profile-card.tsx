import type { ReactElement } from "react";

import { router } from "expo-router";

import { useTranslation } from "react-i18next";
import { useUnistyles } from "react-native-unistyles";

import { Bird } from "@/components/bird/bird";
import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Column, Row } from "@/components/ui/stack";
import { useAccount, useAccountState } from "@/data/hooks/use-account";
import { isTextOversized } from "@/styles/text-scale";

export function ProfileCard(): ReactElement {
  const { t } = useTranslation("settings");
  const { email } = useAccount();
  const displayName = useAccountState((state) => state.profile.displayName);
  const isPremium = useAccountState((state) => state.profile.isPremium);
  const { screen, fontScale } = useUnistyles().rt;
  return (
    <Card variant="hero" onPress={() => router.navigate("/edit-name")} testID="profile-card">
      <Row gap="md">
        {!isTextOversized(screen.width, fontScale) && <Bird pose="calm" size={56} />}
        <Column gap="none" isFlexible>
          {isPremium && (
            <AppText variant="label" color="onHeroMuted">
              {t("profile.premiumBadge")}
            </AppText>
          )}
          <AppText variant="heading" color="onHero">
            {displayName || t("profile.addName")}
          </AppText>
          <AppText variant="footnote" color="onHeroMuted">
            {email}
          </AppText>
        </Column>
        <Icon name="create-outline" color="onHeroMuted" />
      </Row>
    </Card>
  );
}
