import { type ReactElement, useMemo, useState } from "react";

import { router } from "expo-router";

import { useTranslation } from "react-i18next";

import { ListScreen } from "@/components/layout/list-screen";
import { Screen } from "@/components/layout/screen";
import { LoadingState } from "@/components/layout/screen-states";
import { Banner } from "@/components/ui/banner";
import { Section } from "@/components/ui/section";
import { useAllHistories } from "@/data/hooks/use-history";
import { type MonthlyAnalytics, buildMonthlyAnalytics } from "@/domain/analytics/monthly-analytics";
import { getMonth } from "@/domain/calendar-date";
import { AccountEmptyState } from "@/features/analytics/components/account-empty-state";
import { CashFlowSection } from "@/features/analytics/components/cash-flow-section";
import { DebtTrendSection } from "@/features/analytics/components/debt-trend-section";
import { DueRow } from "@/features/analytics/components/due-row";
import { CurrentMonthButton, MonthSelector } from "@/features/analytics/components/month-selector";
import { MonthSummaryCard } from "@/features/analytics/components/month-summary-card";
import { OutflowSection } from "@/features/analytics/components/outflow-section";
import { useAccountView } from "@/features/analytics/hooks/use-account-view";

function openIncomeForm(): void {
  router.navigate("/budget-entry");
}

function MonthSections({ analytics }: { analytics: MonthlyAnalytics }): ReactElement {
  const { t } = useTranslation("analytics");
  const { cashFlows, debtSeries, outflows, dues } = analytics;
  const hasCashFlow = cashFlows.some(
    (flow) => flow.incomeAmount + flow.expenseAmount + flow.paidAmount > 0,
  );
  return (
    <>
      <MonthSummaryCard analytics={analytics} />
      {analytics.incomeAmount === 0 && (
        <Banner
          message={t("summary.noIncome")}
          actions={[{ label: t("empty.action"), onPress: openIncomeForm }]}
        />
      )}
      {hasCashFlow && <CashFlowSection cashFlows={cashFlows} />}
      {debtSeries.length > 0 && <DebtTrendSection points={debtSeries} />}
      {outflows.length > 0 && <OutflowSection outflows={outflows} />}
      {dues.length > 0 && <Section title={t("upcomingBills")} />}
    </>
  );
}

export function AnalyticsScreen(): ReactElement {
  const { t } = useTranslation("analytics");
  const account = useAccountView();
  const { value: getHistory, error } = useAllHistories();
  const [month, setMonth] = useState(getMonth(account.today));
  const analytics = useMemo(
    () => getHistory && buildMonthlyAnalytics(account, getHistory, month),
    [account, getHistory, month],
  );
  const title = t("titles.analytics");

  if (account.items.length + account.budgetEntries.length === 0)
    return (
      <Screen title={title}>
        <AccountEmptyState
          title={t("empty.title")}
          message={t("empty.message")}
          action={{ label: t("empty.action"), onPress: openIncomeForm }}
        />
      </Screen>
    );
  if (!analytics)
    return (
      <Screen title={title}>
        <LoadingState error={error} />
      </Screen>
    );

  return (
    <ListScreen
      title={title}
      headerActions={<CurrentMonthButton month={month} onChange={setMonth} />}
      toolbar={<MonthSelector month={month} onChange={setMonth} />}
      header={<MonthSections key={month} analytics={analytics} />}
      items={analytics.dues}
      getKey={(due) => due.item.obligation.id}
      renderRow={(due) => <DueRow due={due} />}
    />
  );
}
