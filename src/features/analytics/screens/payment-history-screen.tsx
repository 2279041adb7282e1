import { type ReactElement, useMemo, useState } from "react";

import { router } from "expo-router";

import { useTranslation } from "react-i18next";

import { SearchBox } from "@/components/form/search-box";
import { ListScreen } from "@/components/layout/list-screen";
import { EmptyState, LoadingState } from "@/components/layout/screen-states";
import { useAccount, useAccountState } from "@/data/hooks/use-account";
import { useAllHistories } from "@/data/hooks/use-history";
import { buildPaymentHistory } from "@/domain/analytics/payment-history";
import { formatAmount } from "@/domain/money";
import { AccountEmptyState } from "@/features/analytics/components/account-empty-state";
import { GroupHeading } from "@/features/analytics/components/group-heading";
import { PaymentEntryRow } from "@/features/analytics/components/payment-entry-row";
import { createPaymentSearch } from "@/features/analytics/lib/payment-search";
import { formatMonth } from "@/lib/format-date";

function HistoryEmptyState({ isFiltered }: { isFiltered: boolean }): ReactElement {
  const { t } = useTranslation("analytics");
  if (isFiltered)
    return <EmptyState title={t("history.noMatchTitle")} message={t("history.noMatchMessage")} />;
  return (
    <AccountEmptyState
      title={t("history.emptyTitle")}
      message={t("history.emptyMessage")}
      action={{ label: t("history.emptyAction"), onPress: () => router.dismissTo("/debts") }}
    />
  );
}

export function PaymentHistoryScreen(): ReactElement {
  const { t } = useTranslation("analytics");
  const { userId } = useAccount();
  const items = useAccountState((state) => state.items);
  const { value: getHistory, error } = useAllHistories();
  const [query, setQuery] = useState("");
  const history = useMemo(
    () => getHistory && buildPaymentHistory(items, getHistory, userId),
    [items, getHistory, userId],
  );
  const searchPayments = useMemo(() => history && createPaymentSearch(history), [history]);
  const rows = useMemo(() => searchPayments?.(query) ?? [], [searchPayments, query]);
  const hasPayments = history !== undefined && history.entries.length > 0;

  return (
    <ListScreen
      title={t("titles.history")}
      toolbar={hasPayments && <SearchBox label={t("history.search")} onQueryChange={setQuery} />}
      items={rows}
      getKey={(row) => ("month" in row ? row.month : row.payment.id)}
      getItemType={(row) => ("month" in row ? "heading" : "payment")}
      renderRow={(row) =>
        "month" in row ? (
          <GroupHeading
            title={formatMonth(row.month)}
            detail={
              row.paidAmount > 0
                ? t("history.youPaid", { amount: formatAmount(row.paidAmount) })
                : undefined
            }
          />
        ) : (
          <PaymentEntryRow entry={row} />
        )
      }
      emptyState={
        getHistory ? <HistoryEmptyState isFiltered={hasPayments} /> : <LoadingState error={error} />
      }
    />
  );
}
