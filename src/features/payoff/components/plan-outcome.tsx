import type { ReactElement } from "react";

import { useTranslation } from "react-i18next";

import { BirdHeader } from "@/components/bird/bird-header";
import { AppText } from "@/components/ui/app-text";
import { Banner } from "@/components/ui/banner";
import { Card } from "@/components/ui/card";
import { formatAmount } from "@/domain/money";
import { PLAN_HORIZON_YEARS, type PayoffPlan } from "@/domain/payoff/payoff-plan";
import { describeInterest } from "@/features/payoff/lib/plan-rows";
import { formatMonth } from "@/lib/format-date";

const MAXIMUM_NAME_COUNT = 3;

export function PlanOutcomeCard({
  plan,
  baseline,
}: {
  plan: PayoffPlan;
  baseline: PayoffPlan;
}): ReactElement {
  const { t } = useTranslation("payoff");
  const savedAmount =
    plan.interestAmount === null || baseline.interestAmount === null
      ? 0
      : baseline.interestAmount - plan.interestAmount;
  return (
    <Card variant="hero" testID="plan-outcome">
      <BirdHeader pose={plan.debtFreeOn ? "calm" : "overdue"}>
        <AppText variant="label" color="onHeroMuted">
          {t("debtFree")}
        </AppText>
        <AppText variant="title" color="onHero">
          {plan.debtFreeOn ? formatMonth(plan.debtFreeOn) : t("never")}
        </AppText>
        <AppText variant="footnote" color="onHeroMuted">
          {describeInterest(plan)}
        </AppText>
        {savedAmount > 0 && (
          <AppText variant="footnote" color="onHero">
            {t("saving", { amount: formatAmount(savedAmount) })}
          </AppText>
        )}
      </BirdHeader>
    </Card>
  );
}

export function EndlessDebtsBanner({ plan }: { plan: PayoffPlan }): ReactElement | null {
  const { t } = useTranslation("payoff");
  const endlessNames = plan.debts
    .filter((debt) => !debt.clearedOn)
    .map((debt) => debt.item.obligation.name);
  if (endlessNames.length === 0) return null;
  const firstNames = endlessNames.slice(0, MAXIMUM_NAME_COUNT).join(", ");
  const remainingCount = endlessNames.length - MAXIMUM_NAME_COUNT;
  const names =
    remainingCount > 0 ? t("moreNames", { names: firstNames, remainingCount }) : firstNames;
  return (
    <Banner
      tone="warning"
      message={t("neverEndsNotice", { names, years: PLAN_HORIZON_YEARS })}
      testID="endless-debts"
    />
  );
}
