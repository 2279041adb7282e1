import { type ReactElement, useMemo } from "react";

import { View } from "react-native";

import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native-unistyles";
import { z } from "zod";

import { showSaveError } from "@/components/feedback/overlays";
import { ListScreen } from "@/components/layout/list-screen";
import { Screen } from "@/components/layout/screen";
import { EmptyState, LoadingState } from "@/components/layout/screen-states";
import { ListRow } from "@/components/ui/list-row";
import { Section } from "@/components/ui/section";
import { useAccount, useAccountState, useToday } from "@/data/hooks/use-account";
import { useAllHistories } from "@/data/hooks/use-history";
import { useLocalValue } from "@/data/hooks/use-local-value";
import { type LocalValueDefinition, writeLocalValue } from "@/data/local-values";
import {
  PAYOFF_STRATEGIES,
  type PayoffStrategy,
  comparePayoffPlans,
  listOpenDebts,
} from "@/domain/payoff/payoff-plan";
import { ExtraAmountField } from "@/features/payoff/components/extra-amount-field";
import { EndlessDebtsBanner, PlanOutcomeCard } from "@/features/payoff/components/plan-outcome";
import { StrategyChoices } from "@/features/payoff/components/strategy-choices";
import { type PlanRow, listPlanRows } from "@/features/payoff/lib/plan-rows";
import { openAddForm } from "@/lib/navigation";
import { useValueAfterPaint } from "@/lib/use-value-after-paint";

const EXTRA_AMOUNT: LocalValueDefinition<number> = {
  id: "payoffExtraAmount",
  schema: z.int().min(0),
  defaultValue: 50_000,
};
const STRATEGY: LocalValueDefinition<PayoffStrategy> = {
  id: "payoffStrategy",
  schema: z.enum(PAYOFF_STRATEGIES),
  defaultValue: "smallest_first",
};

function renderRow(planRow: PlanRow): ReactElement {
  return "row" in planRow ? (
    <ListRow {...planRow.row} />
  ) : (
    <View style={styles.heading}>
      <Section title={planRow.heading} />
    </View>
  );
}

export function PayoffPlanScreen(): ReactElement {
  const { t } = useTranslation(["payoff", "common"]);
  const { store, userId } = useAccount();
  const today = useToday();
  const items = useAccountState((state) => state.items);
  const { value: getHistory, error } = useAllHistories();
  const strategy = useLocalValue(STRATEGY);
  const savedExtraAmount = useLocalValue(EXTRA_AMOUNT);
  const extraAmount = useValueAfterPaint(savedExtraAmount);

  const debts = useMemo(() => listOpenDebts(items, userId), [items, userId]);
  const plans = useMemo(
    () =>
      getHistory &&
      comparePayoffPlans({ debts, getRows: (id) => getHistory(id).payments, today, extraAmount }),
    [debts, getHistory, today, extraAmount],
  );
  const rows = useMemo(
    () => (plans ? listPlanRows(plans[strategy], today) : []),
    [plans, strategy, today],
  );

  if (!plans || debts.length === 0) {
    return (
      <Screen title={t("title")}>
        {plans ? (
          <EmptyState
            title={t("empty.title")}
            message={t("empty.message")}
            action={{ label: t("common:addDebt"), onPress: openAddForm }}
          />
        ) : (
          <LoadingState error={error} />
        )}
      </Screen>
    );
  }
  const header = (
    <>
      <PlanOutcomeCard plan={plans[strategy]} baseline={plans.unchanged} />
      <ExtraAmountField
        amount={savedExtraAmount}
        onChange={(amount) => writeLocalValue(store, EXTRA_AMOUNT, amount).catch(showSaveError)}
      />
      <StrategyChoices
        plans={plans}
        value={strategy}
        onChange={(value) => writeLocalValue(store, STRATEGY, value).catch(showSaveError)}
      />
      <EndlessDebtsBanner plan={plans[strategy]} />
    </>
  );
  return (
    <ListScreen
      title={t("title")}
      header={header}
      items={rows}
      getKey={(row) => row.key}
      getItemType={(row) => ("row" in row ? "row" : "heading")}
      renderRow={renderRow}
    />
  );
}

const styles = StyleSheet.create((theme) => ({ heading: { paddingTop: theme.spacing.gutter } }));
