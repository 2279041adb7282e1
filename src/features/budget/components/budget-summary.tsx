import type { ReactElement } from "react";

import { useTranslation } from "react-i18next";

import { AppText } from "@/components/ui/app-text";
import { Card, Divider } from "@/components/ui/card";
import { Column } from "@/components/ui/stack";
import type { MonthlyBudget } from "@/domain/budget/monthly-budget";
import { ResultLine, TermLine } from "@/features/analytics/components/amount-lines";
import { HeroFigure } from "@/features/analytics/components/hero-figure";
import { describeFreeToSpend } from "@/features/budget/lib/describe-budget";

/** This month's result and the arithmetic that leads to it. */
export function BudgetSummary({ budget }: { budget: MonthlyBudget }): ReactElement {
  const { t } = useTranslation(["budget", "analytics"]);
  return (
    <Column gap="md">
      <Card variant="hero">
        <HeroFigure
          label={t("summary.leftAfterDues")}
          amount={budget.leftAfterDuesAmount}
          testID="left-after-dues"
        />
        <Divider isOnHero />
        <AppText variant="footnote" color="onHero">
          {describeFreeToSpend(budget)}
        </AppText>
      </Card>
      <Card testID="budget-arithmetic">
        <TermLine label={t("analytics:terms.income")} amount={budget.incomeAmount} />
        <TermLine label={t("analytics:terms.expenses")} amount={-budget.expenseAmount} />
        <TermLine label={t("summary.dues")} amount={-budget.dueAmount} />
        <ResultLine label={t("summary.leftAfterDues")} amount={budget.leftAfterDuesAmount} />
        <TermLine label={t("summary.paid")} amount={-budget.paidAmount} />
        <ResultLine
          label={t("analytics:terms.freeToSpend")}
          amount={budget.freeToSpendAmount}
          testID="free-to-spend"
        />
      </Card>
    </Column>
  );
}
