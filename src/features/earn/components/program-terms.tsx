import type { ReactElement } from "react";

import { useTranslation } from "react-i18next";

import { AppText } from "@/components/ui/app-text";
import { Banner } from "@/components/ui/banner";
import { Section } from "@/components/ui/section";
import { Row } from "@/components/ui/stack";
import { PROGRAM_TERMS } from "@/domain/earnings/program";
import { type Centavos, formatAmount } from "@/domain/money";

const TERM_KEYS = ["code", "commission", "release", "review", "payout", "deletion"] as const;

export function ProgramTerms({ commissionAmount }: { commissionAmount: Centavos }): ReactElement {
  const { t } = useTranslation("earn");
  const values = {
    amount: formatAmount(commissionAmount),
    dayCount: PROGRAM_TERMS.releaseDelayDays,
    limit: PROGRAM_TERMS.dailyConversionLimit,
    minimum: formatAmount(PROGRAM_TERMS.minimumPayoutAmount),
  };
  return (
    <Section title={t("terms.title")} gap="sm">
      <Banner title={t("terms.notGuaranteedTitle")} message={t("terms.notGuaranteed")} />
      {TERM_KEYS.map((key) => (
        <Row key={key} align="flex-start">
          <AppText variant="footnote" color="muted" aria-hidden>
            •
          </AppText>
          <Row isFlexible>
            <AppText variant="footnote" color="muted">
              {t(`terms.${key}`, values)}
            </AppText>
          </Row>
        </Row>
      ))}
    </Section>
  );
}
