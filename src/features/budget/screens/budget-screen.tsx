import { type ReactElement, memo, useMemo, useState } from "react";

import { router } from "expo-router";

import { useTranslation } from "react-i18next";

import { ListScreen } from "@/components/layout/list-screen";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { IconButton } from "@/components/ui/icon-button";
import { buildBudgetOverview } from "@/domain/budget/budget-overview";
import { AccountEmptyState } from "@/features/analytics/components/account-empty-state";
import { InsightLinks } from "@/features/analytics/components/insight-links";
import { useAccountView } from "@/features/analytics/hooks/use-account-view";
import { BudgetSummary } from "@/features/budget/components/budget-summary";
import { EntryRow } from "@/features/budget/components/entry-row";
import { EntrySection } from "@/features/budget/components/entry-section";
import { describeShortfall } from "@/features/budget/lib/describe-budget";
import { openEntryForm } from "@/features/budget/lib/entry-navigation";
import { formatMonth } from "@/lib/format-date";

export const BudgetScreen = memo(function BudgetScreen(): ReactElement {
  const { t } = useTranslation(["budget", "common"]);
  const account = useAccountView();
  const { budget, shortfall, openEntries, pastEntries } = useMemo(
    () => buildBudgetOverview(account),
    [account],
  );
  const [isPastVisible, setIsPastVisible] = useState(false);
  const hasEntries = account.budgetEntries.length > 0;

  const header = (
    <>
      {hasEntries ? (
        <BudgetSummary budget={budget} />
      ) : (
        <AccountEmptyState pose="welcome" title={t("empty.title")} message={t("empty.message")} />
      )}
      {shortfall && (
        <Banner
          tone="warning"
          message={describeShortfall(shortfall, account.today)}
          actions={[{ label: t("paydays.open"), onPress: () => router.navigate("/paydays") }]}
        />
      )}
      {hasEntries && <InsightLinks />}
      <EntrySection kind="income" entries={openEntries.income} />
      <EntrySection kind="expense" entries={openEntries.expense} />
      {!hasEntries && <InsightLinks />}
      {pastEntries.length > 0 && (
        <Button
          variant="link"
          label={isPastVisible ? t("hidePast") : t("showPast", { entryCount: pastEntries.length })}
          onPress={() => setIsPastVisible(!isPastVisible)}
        />
      )}
    </>
  );

  return (
    <ListScreen
      kind="tab"
      title={t("common:tabs.budget")}
      eyebrow={formatMonth(account.today)}
      headerActions={
        <IconButton
          icon="add"
          label={t("addEntry")}
          onPress={() => openEntryForm({ kind: budget.incomeAmount > 0 ? "expense" : "income" })}
        />
      }
      header={header}
      items={isPastVisible ? pastEntries : []}
      getKey={(entry) => entry.id}
      renderRow={(entry) => <EntryRow entry={entry} />}
    />
  );
});
