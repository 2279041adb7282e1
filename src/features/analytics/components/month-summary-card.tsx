import type { ReactElement } from "react";

import { useTranslation } from "react-i18next";

import { AppText } from "@/components/ui/app-text";
import { Card, Divider } from "@/components/ui/card";
import { Column, Row } from "@/components/ui/stack";
import { useToday } from "@/data/hooks/use-account";
import type { MonthlyAnalytics } from "@/domain/analytics/monthly-analytics";
import { getMonth } from "@/domain/calendar-date";
import { formatAmount } from "@/domain/money";

import { HeroFigure } from "./hero-figure";

export function MonthSummaryCard({ analytics }: { analytics: MonthlyAnalytics }): ReactElement {
  const { t } = useTranslation("analytics");
  const isPast = analytics.month < getMonth(useToday());
  const hasIncome = analytics.incomeAmount > 0;
  const moneyIn = { label: t("summary.moneyIn"), amount: analytics.incomeAmount };
  const moneyOut = {
    label: t("summary.moneyOut"),
    amount: analytics.expenseAmount + analytics.paidAmount,
  };
  const balance = {
    label: t(isPast ? "summary.leftOver" : "terms.freeToSpend"),
    amount: analytics.leftAmount,
  };
  const stillDue = { label: t("summary.stillDue"), amount: analytics.dueAmount };
  const terms = [moneyIn, ...(hasIncome ? [moneyOut] : []), ...(isPast ? [] : [stillDue])];
  return (
    <Card variant="hero" testID="month-summary">
      {/* Without an income, a negative balance would report missing data as a deficit. */}
      <HeroFigure {...(hasIncome ? balance : moneyOut)} testID="analytics-headline" />
      <Divider isOnHero />
      <Row justify="space-between" gap="md" isWrapping>
        {terms.map(({ label, amount }) => (
          <Column key={label} gap="none">
            <AppText variant="caption" color="onHeroMuted">
              {label}
            </AppText>
            <AppText variant="bodyStrong" color="onHero">
              {formatAmount(amount)}
            </AppText>
          </Column>
        ))}
      </Row>
    </Card>
  );
}
