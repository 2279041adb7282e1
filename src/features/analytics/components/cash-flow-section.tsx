import { type ReactElement, useState } from "react";

import { useTranslation } from "react-i18next";

import { BarChart } from "@/components/charts/bar-chart";
import { LegendLine } from "@/components/charts/legend-line";
import { AppText } from "@/components/ui/app-text";
import { Card, Divider } from "@/components/ui/card";
import { Section } from "@/components/ui/section";
import type { CashFlow } from "@/domain/analytics/monthly-analytics";
import { formatAmount } from "@/domain/money";
import { formatMonth, formatShortMonth } from "@/lib/format-date";

const SERIES = [
  { field: "incomeAmount", labelKey: "terms.income", color: "success" },
  { field: "expenseAmount", labelKey: "terms.expenses", color: "mango" },
  { field: "paidAmount", labelKey: "terms.payments", color: "info" },
] as const;

export function CashFlowSection({ cashFlows }: { cashFlows: readonly CashFlow[] }): ReactElement {
  const { t } = useTranslation("analytics");
  const [selectedIndex, setSelectedIndex] = useState(cashFlows.length - 1);
  const selectedFlow = cashFlows[selectedIndex]!;
  const title = t("charts.cashFlow");

  const describeFlow = (flow: CashFlow): string => {
    const values = SERIES.map(
      ({ field, labelKey }) => `${t(labelKey)} ${formatAmount(flow[field])}`,
    );
    return `${formatMonth(flow.month)}: ${values.join(", ")}`;
  };

  return (
    <Section title={title} gap="xs">
      <Card testID="cash-flow-chart">
        <BarChart
          description={[title, ...cashFlows.map(describeFlow)].join(". ")}
          labels={cashFlows.map(({ month }) => formatShortMonth(month))}
          series={SERIES.map(({ field, color }) => ({
            color,
            amounts: cashFlows.map((flow) => flow[field]),
          }))}
          selectedIndex={selectedIndex}
          onSelect={setSelectedIndex}
        />
        <Divider />
        <AppText variant="footnoteStrong">{formatMonth(selectedFlow.month)}</AppText>
        {SERIES.map(({ field, labelKey, color }) => (
          <LegendLine
            key={field}
            color={color}
            label={t(labelKey)}
            value={formatAmount(selectedFlow[field])}
          />
        ))}
      </Card>
    </Section>
  );
}
