import type { ReactElement } from "react";

import { router } from "expo-router";

import { useTranslation } from "react-i18next";

import { Screen } from "@/components/layout/screen";
import { AppText } from "@/components/ui/app-text";
import { LegalLinks } from "@/components/ui/legal-links";
import { ListRow } from "@/components/ui/list-row";
import { Section } from "@/components/ui/section";
import { Column } from "@/components/ui/stack";
import { PremiumHero } from "@/features/premium/components/premium-hero";
import { PurchasePanel } from "@/features/premium/components/purchase-panel";
import { usePurchase } from "@/features/premium/hooks/use-purchase";

const BENEFITS = [
  { key: "backups", icon: "cloud-done-outline", route: "/backup" },
  { key: "accents", icon: "color-palette-outline", route: "/appearance" },
  { key: "outfits", icon: "glasses-outline", route: "/appearance" },
] as const;

export function PremiumScreen(): ReactElement {
  const { t } = useTranslation("premium");
  const flow = usePurchase();
  const { isPremium } = flow;
  return (
    <Screen title={t("title")}>
      <PremiumHero isPremium={isPremium} />
      <Section title={t("benefits.title")}>
        {BENEFITS.map(({ key, icon, route }) => (
          <ListRow
            key={key}
            icon={icon}
            title={t(`benefits.${key}.title`)}
            subtitle={t(`benefits.${key}.description`)}
            hasChevron={isPremium}
            onPress={isPremium ? () => router.navigate(route) : undefined}
          />
        ))}
      </Section>
      <Column gap="none">
        {isPremium ? (
          <Section title={t("subscribed.manageTitle")} gap="xs">
            <AppText variant="footnote" color="muted">
              {t("subscribed.renewal")} {t("cancellation")} {t("subscribed.lapse")}
            </AppText>
          </Section>
        ) : (
          <PurchasePanel flow={flow} />
        )}
        <LegalLinks />
      </Column>
    </Screen>
  );
}
