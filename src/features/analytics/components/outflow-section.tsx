import type { ReactElement } from "react";

import { useTranslation } from "react-i18next";

import { CATEGORY_ICONS } from "@/components/obligations/obligation-appearance";
import { ListRow } from "@/components/ui/list-row";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Section } from "@/components/ui/section";
import type { Outflow } from "@/domain/analytics/monthly-analytics";
import { formatAmount } from "@/domain/money";
import { toPercent } from "@/lib/describe-obligation";

export function OutflowSection({ outflows }: { outflows: readonly Outflow[] }): ReactElement {
  const { t } = useTranslation(["analytics", "common"]);
  const totalAmount = outflows.reduce((sum, outflow) => sum + outflow.amount, 0);
  return (
    <Section title={t("outflows.title")} testID="outflows">
      {outflows.map(({ category, amount }) => {
        const isLivingExpenses = category === "living_expenses";
        const shareText = t("outflows.share", { percent: toPercent(amount / totalAmount) });
        return (
          <ListRow
            key={category}
            icon={isLivingExpenses ? "basket-outline" : CATEGORY_ICONS[category]}
            title={isLivingExpenses ? t("terms.expenses") : t(`common:categories.${category}`)}
            subtitle={shareText}
            value={formatAmount(amount)}
            footer={<ProgressBar progress={amount / totalAmount} label={shareText} />}
          />
        );
      })}
    </Section>
  );
}
