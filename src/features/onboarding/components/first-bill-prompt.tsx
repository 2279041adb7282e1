import type { ReactElement } from "react";

import { router } from "expo-router";

import { useTranslation } from "react-i18next";

import { BirdHeader } from "@/components/bird/bird-header";
import { TEMPLATE_ICONS } from "@/components/obligations/obligation-appearance";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Pill, PillRow } from "@/components/ui/pills";
import { Section } from "@/components/ui/section";
import { useAccountState } from "@/data/hooks/use-account";
import type { TemplateId } from "@/domain/schemas/obligation";
import { openAddForm } from "@/lib/navigation";

const COMMON_TEMPLATE_IDS: readonly TemplateId[] = [
  "electricity",
  "water",
  "rent",
  "internet",
  "credit_card",
  "hulugan",
  "utang",
  "pautang",
];

/** Home's content for an account without obligations. */
export function FirstBillPrompt(): ReactElement {
  const { t } = useTranslation(["onboarding", "obligationForm", "common"]);
  const name = useAccountState((state) => state.profile.displayName);
  return (
    <>
      <Card variant="hero">
        <BirdHeader pose="welcome">
          <AppText variant="footnoteStrong" color="onHeroMuted">
            {name ? t("firstBill.greeting", { name }) : t("firstBill.unnamedGreeting")}
          </AppText>
          <AppText variant="figure" color="onHero">
            {t("firstBill.title")}
          </AppText>
        </BirdHeader>
        <AppText variant="footnote" color="onHero">
          {t("firstBill.message")}
        </AppText>
        <Button variant="mango" label={t("common:actions.add")} onPress={openAddForm} />
      </Card>
      <Section title={t("firstBill.templates")} gap="xs" testID="common-templates">
        <PillRow>
          {COMMON_TEMPLATE_IDS.map((templateId) => (
            <Pill
              key={templateId}
              icon={TEMPLATE_ICONS[templateId]}
              label={t(`obligationForm:templates.${templateId}.name`)}
              onPress={() => router.navigate({ pathname: "/debt-form", params: { templateId } })}
            />
          ))}
        </PillRow>
      </Section>
    </>
  );
}
