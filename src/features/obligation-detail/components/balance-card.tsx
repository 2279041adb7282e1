import type { ReactElement } from "react";

import { useTranslation } from "react-i18next";

import { StatusChip } from "@/components/obligations/status-chip";
import { AmountFigure } from "@/components/ui/amount-figure";
import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Column, Row } from "@/components/ui/stack";
import { useToday } from "@/data/hooks/use-account";
import { findFinalDueDate } from "@/domain/ledger/list-dues";
import type { ObligationItem } from "@/domain/ledger/summary";
import { formatAmount } from "@/domain/money";
import { getBalanceType } from "@/features/payments/lib/describe-balance";
import { describeTerms, getDisplayStatus, toPercent } from "@/lib/describe-obligation";
import { formatMonth } from "@/lib/format-date";

export function BalanceCard({ item }: { item: ObligationItem }): ReactElement {
  const { t } = useTranslation(["obligationDetail", "common"]);
  const today = useToday();
  const { obligation, summary } = item;
  const percent = toPercent(summary.progress);
  const isInstallment = obligation.type === "installment";
  // A card's dues omit its future interest, so their last date is no payoff date.
  const finalDueDate =
    obligation.type === "one_time" || obligation.archived
      ? null
      : findFinalDueDate(obligation, summary.dueRuns);
  const outlookParts = [
    !isInstallment && describeTerms(item),
    finalDueDate &&
      finalDueDate >= today &&
      t("doneIn", { month: formatMonth(finalDueDate, today) }),
  ];
  return (
    <Card variant="hero" testID="balance-card">
      <Column gap="xs">
        <Row justify="space-between" isWrapping>
          <AppText variant="label" color="onHeroMuted">
            {t(`${getBalanceType(obligation)}.remaining`)}
          </AppText>
          <StatusChip status={getDisplayStatus(summary, today)} color="onHero" />
        </Row>
        <AmountFigure amount={summary.remainingAmount} color="onHero" testID="remaining-amount" />
        {summary.overpaidAmount > 0 && (
          <AppText variant="footnoteStrong" color="onHero">
            {t("overpaid", { amount: formatAmount(summary.overpaidAmount) })}
          </AppText>
        )}
        {summary.payoffAmount > summary.remainingAmount && (
          <AppText variant="footnote" color="onHeroMuted">
            {t("payoffToday", { amount: formatAmount(summary.payoffAmount) })}
          </AppText>
        )}
      </Column>
      <Column>
        <ProgressBar progress={summary.progress} isOnHero />
        <Row justify="space-between" gap="xs" isWrapping>
          <AppText variant="caption" color="onHeroMuted">
            {isInstallment
              ? `${describeTerms(item)} · ${percent}%`
              : t("common:percentPaid", { percent })}
          </AppText>
          <AppText variant="caption" color="onHeroMuted">
            {outlookParts.filter(Boolean).join(" · ")}
          </AppText>
        </Row>
      </Column>
    </Card>
  );
}
