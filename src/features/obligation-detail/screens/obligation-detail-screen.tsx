import { type ReactElement, type ReactNode, memo } from "react";

import { useTranslation } from "react-i18next";

import { showSheet } from "@/components/feedback/overlays";
import { Screen } from "@/components/layout/screen";
import { IconButton } from "@/components/ui/icon-button";
import { Column } from "@/components/ui/stack";
import { useAccount } from "@/data/hooks/use-account";
import type { ObligationItem } from "@/domain/ledger/summary";
import { FollowUpButton } from "@/features/counterparties/components/follow-up-button";
import { listCounterpartyActions } from "@/features/counterparties/lib/counterparty-actions";
import { BalanceCard } from "@/features/obligation-detail/components/balance-card";
import { DueCard } from "@/features/obligation-detail/components/due-card";
import { FactsSection } from "@/features/obligation-detail/components/facts-section";
import { HistorySection } from "@/features/obligation-detail/components/history-section";
import { ItemLoader } from "@/features/obligation-detail/components/item-loader";
import { PrimaryActions } from "@/features/obligation-detail/components/primary-actions";
import { ScheduleSection } from "@/features/obligation-detail/components/schedule-section";
import { listMenuActions } from "@/features/payments/lib/obligation-actions";
import { TrueCostCard } from "@/features/payoff/components/true-cost-card";
import { RemindersSection } from "@/features/reminders/components/reminders-section";
import { DoublePaymentBanner } from "@/features/sharing/components/double-payment-banner";
import { SharingSection } from "@/features/sharing/components/sharing-section";
import { useTransitionValue } from "@/lib/use-transition-value";

const DetailSections = memo(function DetailSections({
  item,
}: {
  item: ObligationItem;
}): ReactElement {
  return (
    <>
      <RemindersSection item={item} />
      <SharingSection item={item} />
      <HistorySection obligation={item.obligation} />
      <ScheduleSection item={item} />
      <TrueCostCard terms={item.obligation} />
      <FactsSection item={item} />
    </>
  );
});

/** The balance and its actions render first, so a screen transition need not wait for the rest. */
function DeferredSections({ item }: { item: ObligationItem }): ReactNode {
  const deferredItem = useTransitionValue<ObligationItem | null>(item, null);
  return deferredItem && <DetailSections item={deferredItem} />;
}

function ObligationDetail({ item }: { item: ObligationItem }): ReactElement {
  const { t } = useTranslation();
  const account = useAccount();
  const { obligation } = item;
  const actions = listMenuActions(
    account,
    item,
    listCounterpartyActions(obligation, account.userId),
  );
  const menuButton = (
    <IconButton
      icon="ellipsis-horizontal"
      label={t("actions.more")}
      onPress={() => showSheet({ title: obligation.name, actions })}
    />
  );
  return (
    <Screen
      title={obligation.name}
      headerActions={menuButton}
      onRefresh={() => account.sync.refreshFromServer()}
      testID="obligation-detail"
    >
      <Column gap="md">
        <BalanceCard item={item} />
        <DoublePaymentBanner item={item} />
        <DueCard item={item} />
        <PrimaryActions item={item} />
        <FollowUpButton items={[item]} payee={obligation.payee} />
      </Column>
      <DeferredSections item={item} />
    </Screen>
  );
}

export function ObligationDetailScreen({ obligationId }: { obligationId: string }): ReactElement {
  return (
    <ItemLoader obligationId={obligationId}>
      {(item) => <ObligationDetail item={item} />}
    </ItemLoader>
  );
}
