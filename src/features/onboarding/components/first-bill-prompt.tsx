import type { ReactElement } from "react";

import { router } from "expo-router";

import { useTranslation } from "react-i18next";

import { Bird } from "@/components/bird/bird";
import { TEMPLATE_ICONS } from "@/components/obligations/obligation-appearance";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Pill } from "@/components/ui/pills";
import { Section } from "@/components/ui/section";
import { Column, Row } from "@/components/ui/stack";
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

/** A pill's touch target already spaces the lines. */
const PILL_ROW_STYLE = { rowGap: 0 };

/** Home's content for an account without obligations. */
export function FirstBillPrompt(): ReactElement {
  const { t } = useTranslation(["onboarding", "obligationForm", "common"]);
  const name = useAccountState((state) => state.profile.displayName);
  return (
    <>
      <Card variant="hero">
        <Row gap="md">
          <Column gap="xs" isFlexible>
            <AppText variant="footnoteStrong" color="onHeroMuted">
              {name ? t("firstBill.greeting", { name }) : t("firstBill.unnamedGreeting")}
            </AppText>
            <AppText variant="figure" color="onHero">
              {t("firstBill.title")}
            </AppText>
          </Column>
          <Bird pose="welcome" size={88} />
        </Row>
        <AppText variant="footnote" color="onHero">
          {t("firstBill.message")}
        </AppText>
        <Button variant="mango" label={t("common:actions.add")} onPress={openAddForm} />
      </Card>
      <Section title={t("firstBill.templates")} gap="xs" testID="common-templates">
        <Row isWrapping style={PILL_ROW_STYLE}>
          {COMMON_TEMPLATE_IDS.map((templateId) => (
            <Pill
              key={templateId}
              icon={TEMPLATE_ICONS[templateId]}
              label={t(`obligationForm:templates.${templateId}.name`)}
              onPress={() => router.navigate({ pathname: "/debt-form", params: { templateId } })}
            />
          ))}
        </Row>
      </Section>
    </>
  );
}
