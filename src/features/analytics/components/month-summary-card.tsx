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
  const terms = [
    { label: t("summary.moneyIn"), amount: analytics.incomeAmount },
    { label: t("summary.moneyOut"), amount: analytics.expenseAmount + analytics.paidAmount },
    ...(isPast ? [] : [{ label: t("summary.stillDue"), amount: analytics.dueAmount }]),
  ];
  return (
    <Card variant="hero" testID="month-summary">
      <HeroFigure
        label={t(isPast ? "summary.leftOver" : "terms.freeToSpend")}
        amount={analytics.leftAmount}
        testID="analytics-left-amount"
      />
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
