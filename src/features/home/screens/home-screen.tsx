import { type ReactElement, memo, useMemo } from "react";

import { router } from "expo-router";

import { useTranslation } from "react-i18next";

import { Screen } from "@/components/layout/screen";
import { LoadingState } from "@/components/layout/screen-states";
import { AppText } from "@/components/ui/app-text";
import { ListRow } from "@/components/ui/list-row";
import { Section } from "@/components/ui/section";
import { useAccount, useAccountState, useIsDownloading } from "@/data/hooks/use-account";
import { formatAmount } from "@/domain/money";
import { DueRow } from "@/features/analytics/components/due-row";
import { InsightLinks } from "@/features/analytics/components/insight-links";
import { useAccountView } from "@/features/analytics/hooks/use-account-view";
import { BudgetHomeCard } from "@/features/budget/components/budget-home-card";
import { SyncBanners, SyncCaption } from "@/features/home/components/sync-notices";
import { TotalOwedCard } from "@/features/home/components/total-owed-card";
import { useDayPeriod } from "@/features/home/hooks/use-day-period";
import { buildHomeModel } from "@/features/home/lib/home-model";
import { InboxBell } from "@/features/inbox/components/inbox-bell";
import { FirstBillPrompt } from "@/features/onboarding/components/first-bill-prompt";
import { PermissionBanners } from "@/features/reminders/components/permission-banners";
import { formatWeekdayDate } from "@/lib/format-date";
import { openAddForm } from "@/lib/navigation";

function HomeOverview(): ReactElement {
  const { t } = useTranslation("home");
  const view = useAccountView();
  const model = useMemo(() => buildHomeModel(view), [view]);
  const { nextDues, totals } = model;
  return (
    <>
      <TotalOwedCard model={model} today={view.today} />
      <PermissionBanners />
      <BudgetHomeCard />
      <Section
        title={t("nextDues")}
        action={{ label: t("calendar"), onPress: () => router.navigate("/calendar") }}
        testID="next-dues"
      >
        {nextDues.map((due) => (
          <DueRow key={due.item.obligation.id} due={due} testID="next-due-row" />
        ))}
        {nextDues.length === 0 && <AppText color="muted">{t("noDues")}</AppText>}
      </Section>
      {totals.receivableAmount > 0 && (
        <ListRow
          icon="hand-left-outline"
          tone="success"
          title={t("owedToYou")}
          subtitle={t("owedToYouHint")}
          value={formatAmount(totals.receivableAmount)}
          onPress={() => router.navigate("/people")}
          testID="owed-to-you"
        />
      )}
      <InsightLinks />
      <SyncCaption />
    </>
  );
}

function HomeEmptyState(): ReactElement {
  const hasBudget = useAccountState((state) => state.budgetEntries.length > 0);
  if (useIsDownloading()) return <LoadingState />;
  return (
    <>
      <FirstBillPrompt />
      {hasBudget && <BudgetHomeCard />}
    </>
  );
}

export const HomeScreen = memo(function HomeScreen(): ReactElement {
  const { t } = useTranslation("home");
  const { sync } = useAccount();
  const today = useAccountState((state) => state.today);
  const hasItems = useAccountState((state) => state.items.length > 0);
  const dayPeriod = useDayPeriod();
  return (
    <Screen
      kind="tab"
      eyebrow={formatWeekdayDate(today, today, "weekdays")}
      title={t(`greeting.${dayPeriod}`)}
      headerActions={<InboxBell />}
      onAdd={openAddForm}
      onRefresh={() => sync.refreshFromServer()}
    >
      <SyncBanners />
      {hasItems ? <HomeOverview /> : <HomeEmptyState />}
    </Screen>
  );
});
