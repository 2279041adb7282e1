import type { ReactElement } from "react";

import { useTranslation } from "react-i18next";

import { Screen } from "@/components/layout/screen";
import { Banner } from "@/components/ui/banner";
import { PROGRAM_TERMS } from "@/domain/earnings/program";
import { LIMITS } from "@/domain/limits";
import { formatAmount, formatCount } from "@/domain/money";
import { TextSection } from "@/features/help/components/text-section";

const SECTION_KEYS = [
  "figures",
  "reminders",
  "account",
  "sharing",
  "premium",
  "referrals",
  "leaving",
] as const;

const TERM_VALUES = {
  debtLimit: formatCount(LIMITS.obligationCount),
  rowLimit: formatCount(LIMITS.ledgerRowCount),
  releaseDelayDays: PROGRAM_TERMS.releaseDelayDays,
  minimumPayout: formatAmount(PROGRAM_TERMS.minimumPayoutAmount),
};

export function TermsScreen(): ReactElement {
  const { t } = useTranslation("help", { keyPrefix: "terms" });
  return (
    <Screen title={t("title")}>
      <Banner icon="document-text-outline" message={t("summary")} />
      {SECTION_KEYS.map((key) => (
        <TextSection key={key} title={t(`${key}.title`)} body={t(`${key}.body`, TERM_VALUES)} />
      ))}
    </Screen>
  );
}
