import { type ReactElement, useMemo } from "react";

import { useTranslation } from "react-i18next";

import { BirdHeader } from "@/components/bird/bird-header";
import { ListScreen } from "@/components/layout/list-screen";
import { AppText } from "@/components/ui/app-text";
import { Card, Divider } from "@/components/ui/card";
import { useToday } from "@/data/hooks/use-account";
import { type PaydayPlan, buildPaydayPlans } from "@/domain/budget/payday-plans";
import { findFirstShortfall } from "@/domain/budget/paydays";
import { AccountEmptyState } from "@/features/analytics/components/account-empty-state";
import { DueRow } from "@/features/analytics/components/due-row";
import { HeroFigure } from "@/features/analytics/components/hero-figure";
import { useAccountView } from "@/features/analytics/hooks/use-account-view";
import { PaydayCard } from "@/features/budget/components/payday-card";
import { describeShortfall } from "@/features/budget/lib/describe-budget";
import { openEntryForm } from "@/features/budget/lib/entry-navigation";
import { formatDate } from "@/lib/format-date";

/** `plans` must not be empty. */
function OutlookCard({ plans }: { plans: readonly PaydayPlan[] }): ReactElement {
  const { t } = useTranslation("budget");
  const today = useToday();
  const { leftAmount, endDate } = plans[0]!;
  const shortfall = findFirstShortfall(plans);
  const message = shortfall
    ? `${describeShortfall(shortfall, today)} ${t(shortfall.isCoverable ? "paydays.setAside" : "paydays.askEarly")}`
    : t("paydays.covered", { date: formatDate(plans[plans.length - 1]!.endDate, today) });
  return (
    <Card variant="hero" testID="payday-outlook">
      <BirdHeader pose={shortfall ? "overdue" : "calm"}>
        <HeroFigure
          label={t(leftAmount < 0 ? "paydays.shortUntil" : "paydays.leftUntil", {
            date: formatDate(endDate, today),
          })}
          amount={Math.abs(leftAmount)}
          testID="current-payday-left-amount"
        />
      </BirdHeader>
      <Divider isOnHero />
      <AppText variant="footnote" color="onHero">
        {message}
      </AppText>
    </Card>
  );
}

export function PaydaysScreen(): ReactElement {
  const { t } = useTranslation(["budget", "analytics"]);
  const account = useAccountView();
  const plans = useMemo(() => buildPaydayPlans(account), [account]);
  const rows = useMemo(() => plans.flatMap((plan) => [plan, ...plan.dues]), [plans]);
  return (
    <ListScreen
      title={t("analytics:titles.paydays")}
      header={plans.length > 0 && <OutlookCard plans={plans} />}
      items={rows}
      getKey={(row) => ("payday" in row ? row.payday : `${row.date}/${row.item.obligation.id}`)}
      getItemType={(row) => ("payday" in row ? "period" : "due")}
      renderRow={(row) => ("payday" in row ? <PaydayCard period={row} /> : <DueRow due={row} />)}
      emptyState={
        <AccountEmptyState
          title={t("paydays.emptyTitle")}
          message={t("paydays.emptyMessage")}
          action={{ label: t("income.add"), onPress: () => openEntryForm({ kind: "income" }) }}
        />
      }
    />
  );
}
