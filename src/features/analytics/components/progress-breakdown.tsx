import type { ReactElement } from "react";

import { useTranslation } from "react-i18next";

import { Card } from "@/components/ui/card";
import { Section } from "@/components/ui/section";
import { Column } from "@/components/ui/stack";
import { ValueLine } from "@/components/ui/value-line";
import type { ProgressFigures } from "@/domain/analytics/progress";

import { ResultLine, TermLine } from "./amount-lines";
import { DueRow } from "./due-row";

/** The arithmetic, cleared debts and deadlines of the whole account or of one category. */
export function ProgressBreakdown({ figures }: { figures: ProgressFigures }): ReactElement {
  const { t } = useTranslation("analytics");
  const { interestAmount, waivedAmount, clearedCount, debtCount, deadlines } = figures;
  return (
    <Column gap="gutter">
      <Card testID="progress-breakdown">
        <TermLine label={t("progress.total")} amount={figures.totalAmount} />
        {interestAmount > 0 && <TermLine label={t("progress.interest")} amount={interestAmount} />}
        <TermLine label={t("progress.paid")} amount={-figures.paidAmount} />
        {waivedAmount > 0 && <TermLine label={t("progress.waived")} amount={-waivedAmount} />}
        <ResultLine label={t("progress.remaining")} amount={figures.remainingAmount} />
        {debtCount > 0 && (
          <ValueLine
            label={t("progress.cleared")}
            value={t("progress.clearedCount", { clearedCount, debtCount })}
          />
        )}
      </Card>
      {deadlines.length > 0 && (
        <Section title={t("progress.deadlines")}>
          {deadlines.map((due) => (
            <DueRow key={due.item.obligation.id} due={due} />
          ))}
        </Section>
      )}
    </Column>
  );
}
