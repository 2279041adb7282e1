import { type ReactElement, memo, useCallback, useMemo, useState } from "react";

import { useTranslation } from "react-i18next";

import { SearchBox } from "@/components/form/search-box";
import { ListScreen } from "@/components/layout/list-screen";
import { EmptyState, LoadingState } from "@/components/layout/screen-states";
import { ObligationRow } from "@/components/obligations/obligation-row";
import { Pill } from "@/components/ui/pills";
import { Column, Row } from "@/components/ui/stack";
import { useAccount, useAccountState, useIsDownloading, useToday } from "@/data/hooks/use-account";
import { useLocalValue } from "@/data/hooks/use-local-value";
import type { ObligationItem } from "@/domain/ledger/summary";
import { ListActions, ListTabs } from "@/features/obligations/components/list-controls";
import {
  type CategoryFilter,
  LIST_TABS,
  filterItems,
  groupByTab,
  sortItems,
} from "@/features/obligations/lib/list-model";
import { SORT_PREFERENCE } from "@/features/obligations/lib/sort-preference";
import { showObligationActions } from "@/features/payments/lib/obligation-actions";
import { SharedTabHeader } from "@/features/sharing/components/shared-tab-header";
import { openAddForm } from "@/lib/navigation";

export const ObligationListScreen = memo(function ObligationListScreen({
  requestedTab,
}: {
  requestedTab?: string;
}): ReactElement {
  const { t } = useTranslation(["obligations", "common"]);
  const account = useAccount();
  const { userId } = account;
  const today = useToday();
  const items = useAccountState((state) => state.items);
  const isDownloading = useIsDownloading();
  const sortOrder = useLocalValue(SORT_PREFERENCE);
  const [category, setCategory] = useState<CategoryFilter>("all");
  /** Null while the search box is closed. */
  const [query, setQuery] = useState<string | null>(null);
  const tab = LIST_TABS.find((candidate) => candidate === requestedTab) ?? "active";

  const itemsByTab = useMemo(() => groupByTab(items, userId), [items, userId]);
  const sortedItems = useMemo(
    () => sortItems(itemsByTab.get(tab) ?? [], sortOrder),
    [itemsByTab, tab, sortOrder],
  );
  const visibleItems = useMemo(
    () => filterItems(sortedItems, category, query ?? ""),
    [sortedItems, category, query],
  );

  const clearFilters = (): void => {
    setCategory("all");
    setQuery(null);
  };
  const showActions = useCallback(
    (item: ObligationItem) => showObligationActions(account, item),
    [account],
  );
  const renderRow = useCallback(
    (item: ObligationItem) => (
      <ObligationRow item={item} today={today} userId={userId} onLongPress={showActions} />
    ),
    [today, userId, showActions],
  );
  const emptyKind = sortedItems.length > 0 ? "filtered" : tab;
  const filterPills = (
    <Column>
      <ListTabs tab={tab} itemsByTab={itemsByTab} />
      {category !== "all" && (
        <Row>
          <Pill
            icon="close"
            label={t(`common:categories.${category}`)}
            onPress={() => setCategory("all")}
          />
        </Row>
      )}
    </Column>
  );

  return (
    <ListScreen
      kind="tab"
      title={t("title")}
      headerActions={
        <ListActions
          category={category}
          isSearching={query !== null}
          onCategoryChange={setCategory}
          onQueryChange={setQuery}
        />
      }
      toolbar={
        query === null ? (
          filterPills
        ) : (
          <SearchBox label={t("searchField")} onQueryChange={setQuery} autoFocus />
        )
      }
      // While searching, the pills scroll away to leave the results room above the keyboard.
      header={
        <>
          {query !== null && filterPills}
          {tab === "shared" && <SharedTabHeader />}
        </>
      }
      items={visibleItems}
      getKey={(item) => item.obligation.id}
      renderRow={renderRow}
      emptyState={
        isDownloading ? (
          <LoadingState />
        ) : (
          <EmptyState
            title={t(`empty.${emptyKind}.title`)}
            message={t(`empty.${emptyKind}.message`)}
            action={
              emptyKind === "filtered"
                ? { label: t("filter.clear"), onPress: clearFilters }
                : undefined
            }
          />
        )
      }
      onAdd={openAddForm}
      onRefresh={() => account.sync.refreshFromServer()}
    />
  );
});
