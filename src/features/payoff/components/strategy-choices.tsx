import type { ReactElement } from "react";

import { useTranslation } from "react-i18next";

import { Icon } from "@/components/ui/icon";
import { ListRow } from "@/components/ui/list-row";
import { Section } from "@/components/ui/section";
import { Column } from "@/components/ui/stack";
import { Touchable } from "@/components/ui/touchable";
import {
  PAYOFF_STRATEGIES,
  type PayoffPlan,
  type PayoffStrategy,
} from "@/domain/payoff/payoff-plan";
import { describeInterest } from "@/features/payoff/lib/plan-rows";
import { formatDate } from "@/lib/format-date";

interface StrategyChoicesProps {
  plans: Record<PayoffStrategy, PayoffPlan>;
  value: PayoffStrategy;
  onChange: (strategy: PayoffStrategy) => void;
}

export function StrategyChoices({ plans, value, onChange }: StrategyChoicesProps): ReactElement {
  const { t } = useTranslation("payoff");
  return (
    <Section title={t("compare")}>
      <Column gap="none" role="radiogroup" aria-label={t("compare")}>
        {PAYOFF_STRATEGIES.map((strategy) => {
          const plan = plans[strategy];
          const isSelected = strategy === value;
          return (
            <Touchable
              key={strategy}
              role="radio"
              aria-checked={isSelected}
              haptic="selection"
              onPress={() => onChange(strategy)}
            >
              <ListRow
                title={t(`strategies.${strategy}`)}
                subtitle={describeInterest(plan)}
                detail={plan.debtFreeOn ? formatDate(plan.debtFreeOn) : t("never")}
                detailColor={plan.debtFreeOn ? "text" : "warning"}
                accessory={
                  <Icon
                    name={isSelected ? "radio-button-on" : "radio-button-off"}
                    color={isSelected ? "accent" : "muted"}
                    size={24}
                  />
                }
              />
            </Touchable>
          );
        })}
      </Column>
    </Section>
  );
}
