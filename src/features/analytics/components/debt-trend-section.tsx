import { type ReactElement, useState } from "react";

import { useTranslation } from "react-i18next";

import { LineChart } from "@/components/charts/line-chart";
import { AmountFigure } from "@/components/ui/amount-figure";
import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import { Section } from "@/components/ui/section";
import { Column } from "@/components/ui/stack";
import { useToday } from "@/data/hooks/use-account";
import type { DebtPoint } from "@/domain/analytics/debt-series";
import { getMonth } from "@/domain/calendar-date";
import { formatAmount } from "@/domain/money";
import { formatMonth, formatShortMonth } from "@/lib/format-date";

/** `points` must not be empty. */
export function DebtTrendSection({ points }: { points: readonly DebtPoint[] }): ReactElement {
  const { t } = useTranslation(["analytics", "common"]);
  const today = useToday();
  const [tappedIndex, setTappedIndex] = useState(Infinity);
  const selectedIndex = Math.min(tappedIndex, points.length - 1);
  const selectedPoint = points[selectedIndex]!;
  const previousPoint = points[selectedIndex - 1];
  const changeAmount = selectedPoint.amount - (previousPoint ?? selectedPoint).amount;
  const title = t("charts.debt");

  const describeDate = ({ month }: DebtPoint): string =>
    month === getMonth(today)
      ? t("common:dates.today")
      : t("charts.monthEnd", { month: formatMonth(month) });

  const describeChange = (): string => {
    if (!previousPoint) return t("charts.firstPoint");
    const month = formatMonth(previousPoint.month, today);
    if (changeAmount === 0) return t("charts.unchanged", { month });
    const amount = formatAmount(Math.abs(changeAmount));
    return t(changeAmount < 0 ? "charts.decrease" : "charts.increase", { amount, month });
  };

  return (
    <Section title={title} gap="xs">
      <Card testID="debt-chart">
        <Column gap="none">
          <AppText variant="footnote" color="muted">
            {describeDate(selectedPoint)}
          </AppText>
          <AmountFigure amount={selectedPoint.amount} variant="figure" testID="debt-point" />
          <AppText variant="footnote" color={changeAmount < 0 ? "success" : "muted"}>
            {describeChange()}
          </AppText>
        </Column>
        <LineChart
          description={[
            title,
            ...points.map((point) => `${describeDate(point)}: ${formatAmount(point.amount)}`),
          ].join(". ")}
          labels={points.map(({ month }) => formatShortMonth(month))}
          amounts={points.map(({ amount }) => amount)}
          selectedIndex={selectedIndex}
          onSelect={setTappedIndex}
        />
        <AppText variant="caption" color="muted">
          {t("charts.debtNote")}
        </AppText>
      </Card>
    </Section>
  );
}
