import type { ReactElement } from "react";

import { useTranslation } from "react-i18next";

import { Bird } from "@/components/bird/bird";
import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import { Column, Row } from "@/components/ui/stack";
import { useAccountState } from "@/data/hooks/use-account";
import { toCalendarDate } from "@/domain/calendar-date";
import { formatDate } from "@/lib/format-date";

export function PremiumHero({ isPremium }: { isPremium: boolean }): ReactElement {
  const { t } = useTranslation("premium");
  const premiumSince = useAccountState((state) => state.profile.premiumSince);
  const subscribedMessage =
    premiumSince === undefined
      ? t("outcomes.subscribed")
      : t("subscribed.since", { date: formatDate(toCalendarDate(premiumSince)) });
  return (
    <Card variant="hero">
      <Row justify="center" align="flex-end">
        <Bird pose="calm" size={60} outfit="sampaguita" />
        <Bird pose={isPremium ? "payoff" : "welcome"} size={96} outfit="salakot" />
        <Bird pose="calm" size={60} outfit="sunglasses" />
      </Row>
      <Column gap="xs" aria-live="polite">
        <AppText variant="figure" color="onHero" align="center">
          {t(isPremium ? "subscribed.heading" : "pitch.heading")}
        </AppText>
        <AppText variant="footnote" color="onHeroMuted" align="center">
          {isPremium ? subscribedMessage : t("pitch.message")}
        </AppText>
      </Column>
    </Card>
  );
}
