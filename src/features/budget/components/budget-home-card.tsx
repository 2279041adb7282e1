import { type ReactElement, useMemo } from "react";

import { router } from "expo-router";

import { useTranslation } from "react-i18next";

import { AmountFigure } from "@/components/ui/amount-figure";
import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Column, Row } from "@/components/ui/stack";
import { computeMonthlyBudget } from "@/domain/budget/monthly-budget";
import { computeTotals } from "@/domain/totals";
import { useAccountView } from "@/features/analytics/hooks/use-account-view";
import { describeFreeToSpend } from "@/features/budget/lib/describe-budget";
import { openEntryForm } from "@/features/budget/lib/entry-navigation";

/** Left after dues with free to spend or, in a month without income, an invitation to add one. */
export function BudgetHomeCard(): ReactElement {
  const { t } = useTranslation("budget");
  const { items, budgetEntries, userId, today } = useAccountView();
  const budget = useMemo(
    () => computeMonthlyBudget(budgetEntries, computeTotals(items, userId), today),
    [budgetEntries, items, userId, today],
  );
  const hasIncome = budget.incomeAmount > 0;
  return (
    <Card
      testID="budget-home-card"
      onPress={() => (hasIncome ? router.navigate("/budget") : openEntryForm({ kind: "income" }))}
    >
      <Row>
        <Column gap={hasIncome ? "none" : "xs"} isFlexible>
          <AppText variant="label" color="muted">
            {t("summary.leftAfterDues")}
          </AppText>
          {hasIncome ? (
            <AmountFigure
              amount={budget.leftAfterDuesAmount}
              variant="figure"
              color={budget.leftAfterDuesAmount < 0 ? "danger" : "text"}
              testID="home-left-after-dues"
            />
          ) : (
            <AppText variant="heading">{t("invitation.title")}</AppText>
          )}
          <AppText
            variant="caption"
            color={hasIncome && budget.freeToSpendAmount < 0 ? "danger" : "muted"}
          >
            {hasIncome ? describeFreeToSpend(budget) : t("invitation.message")}
          </AppText>
        </Column>
        <Icon name="chevron-forward" size={18} />
      </Row>
    </Card>
  );
}
