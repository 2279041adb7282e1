import type { ReactElement } from "react";

import { router } from "expo-router";

import { useTranslation } from "react-i18next";

import { AmountFigure } from "@/components/ui/amount-figure";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Card, Divider } from "@/components/ui/card";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Column, Row } from "@/components/ui/stack";
import type { Balances } from "@/domain/earnings/balances";
import { PROGRAM_TERMS } from "@/domain/earnings/program";
import { type Centavos, formatAmount } from "@/domain/money";

interface BalanceFigureProps {
  name: "available" | "pending" | "paid";
  amount: Centavos;
}

function BalanceFigure({ name, amount }: BalanceFigureProps): ReactElement {
  const { t } = useTranslation("earn");
  const isPrimary = name === "available";
  return (
    <Column gap="none" isFlexible={!isPrimary}>
      <AppText variant="label" color="onHeroMuted">
        {t(`balances.${name}`)}
      </AppText>
      <AmountFigure
        amount={amount}
        variant={isPrimary ? "display" : "figure"}
        color="onHero"
        testID={`balance-${name}`}
      />
    </Column>
  );
}

export function BalanceCard({ balances }: { balances: Balances }): ReactElement {
  const { t } = useTranslation("earn");
  const { availableAmount, pendingAmount, openAmount, paidAmount } = balances;
  const { minimumPayoutAmount } = PROGRAM_TERMS;
  const hasOpenPayout = openAmount > 0;
  const isBelowMinimum = !hasOpenPayout && availableAmount < minimumPayoutAmount;
  const caption = hasOpenPayout
    ? t("balances.open", { amount: formatAmount(openAmount) })
    : isBelowMinimum
      ? t("balances.shortfall", { amount: formatAmount(minimumPayoutAmount - availableAmount) })
      : t("balances.ready");
  return (
    <Card variant="hero">
      <Column>
        <BalanceFigure name="available" amount={availableAmount} />
        {isBelowMinimum && (
          <ProgressBar progress={availableAmount / minimumPayoutAmount} label={caption} isOnHero />
        )}
        <AppText variant="footnote" color="onHeroMuted">
          {caption}
        </AppText>
      </Column>
      <Divider isOnHero />
      <Row align="flex-end">
        <BalanceFigure name="pending" amount={pendingAmount} />
        <BalanceFigure name="paid" amount={paidAmount} />
      </Row>
      <Button
        variant="mango"
        label={t(hasOpenPayout ? "balances.viewPayouts" : "payout.title")}
        onPress={() => router.navigate("/payout")}
      />
    </Card>
  );
}
