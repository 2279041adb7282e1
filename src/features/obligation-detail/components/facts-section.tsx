import type { ReactElement } from "react";

import { useTranslation } from "react-i18next";

import { AppText } from "@/components/ui/app-text";
import { Card, Divider } from "@/components/ui/card";
import { Section } from "@/components/ui/section";
import { ValueLine } from "@/components/ui/value-line";
import type { ObligationItem } from "@/domain/ledger/summary";
import { formatAmount } from "@/domain/money";
import { getBalanceType } from "@/features/payments/lib/describe-balance";
import { formatDate } from "@/lib/format-date";

/** The payee, the totals so far and the notes. */
export function FactsSection({
  item: { obligation, summary },
}: {
  item: ObligationItem;
}): ReactElement {
  const { t } = useTranslation(["obligationDetail", "common"]);
  const { type, category, payee, startBalance, statement, endDate, notes } = obligation;
  const balanceType = getBalanceType(obligation);
  const isBill = type === "recurring";
  return (
    <Section title={t("facts.title")} gap="sm">
      <Card testID="facts">
        {!!payee && <ValueLine label={t(`${balanceType}.payee`)} value={payee} />}
        <ValueLine label={t("facts.category")} value={t(`common:categories.${category}`)} />
        {!isBill && (
          <ValueLine label={t("facts.startBalance")} value={formatAmount(startBalance)} />
        )}
        {type === "monthly_interest" && (
          <ValueLine
            label={t("facts.interest")}
            value={formatAmount(summary.totalInterestAmount)}
          />
        )}
        <ValueLine
          label={t(`${balanceType}.totalPaid`)}
          value={formatAmount(summary.totalPaidAmount)}
          testID="total-paid"
        />
        {statement && (
          <ValueLine label={t("facts.statement")} value={formatDate(statement.issuedOn)} />
        )}
        {!!endDate && (
          <ValueLine
            label={t(isBill ? "facts.endDate" : "facts.maturity")}
            value={formatDate(endDate)}
          />
        )}
        {!!notes && (
          <>
            <Divider />
            <AppText selectable>{notes}</AppText>
          </>
        )}
      </Card>
    </Section>
  );
}
