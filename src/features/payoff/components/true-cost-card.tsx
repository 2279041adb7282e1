import { type ReactNode, useMemo } from "react";

import { useTranslation } from "react-i18next";

import { AppText } from "@/components/ui/app-text";
import { Card, Divider } from "@/components/ui/card";
import { Column } from "@/components/ui/stack";
import { ValueLine } from "@/components/ui/value-line";
import { formatAmount, formatCount } from "@/domain/money";
import { computeTrueCost } from "@/domain/payoff/true-cost";

const MAXIMUM_DISPLAYED_PERCENT = 100_000;

/** What a loan costs beyond the cash received. Renders nothing when that cannot be known. */
export function TrueCostCard({
  terms,
}: {
  terms: Parameters<typeof computeTrueCost>[0];
}): ReactNode {
  const { t } = useTranslation("payoff", { keyPrefix: "trueCost" });
  const trueCost = useMemo(() => computeTrueCost(terms), [terms]);
  if (!trueCost) return null;

  const { totalAmount, extraAmount, monthlyRate } = trueCost;
  const formatRate = (rate: number): string =>
    rate * 100 > MAXIMUM_DISPLAYED_PERCENT
      ? t("rateAbove", { rate: `${formatCount(MAXIMUM_DISPLAYED_PERCENT)}%` })
      : `${Number((rate * 100).toFixed(2))}%`;
  return (
    <Card testID="true-cost">
      <AppText variant="label" color="muted">
        {t("title")}
      </AppText>
      {monthlyRate !== null && (
        <>
          <Column gap="none">
            <AppText variant="figure">
              {t("monthlyRate", { rate: formatRate(monthlyRate) })}
            </AppText>
            <AppText variant="caption" color="muted">
              {t("yearlyRate", {
                simpleRate: formatRate(monthlyRate * 12),
                compoundRate: formatRate((1 + monthlyRate) ** 12 - 1),
              })}
            </AppText>
          </Column>
          <Divider />
        </>
      )}
      <ValueLine label={t("total")} value={formatAmount(totalAmount)} />
      <ValueLine label={t("received")} value={formatAmount(totalAmount - extraAmount)} />
      <ValueLine label={t("extra")} value={formatAmount(extraAmount)} isTotal />
    </Card>
  );
}
