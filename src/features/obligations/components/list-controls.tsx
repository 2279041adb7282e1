import { type ReactElement, memo } from "react";

import { router } from "expo-router";

import { useTranslation } from "react-i18next";

import { showSheet } from "@/components/feedback/overlays";
import { IconButton } from "@/components/ui/icon-button";
import { PillGroup } from "@/components/ui/pills";
import type { ObligationItem } from "@/domain/ledger/summary";
import {
  type CategoryFilter,
  LIST_TABS,
  type ListTab,
} from "@/features/obligations/lib/list-model";

import { ListOptions } from "./list-options";

interface ListActionsProps {
  category: CategoryFilter;
  isSearching: boolean;
  onCategoryChange: (category: CategoryFilter) => void;
  onQueryChange: (query: string | null) => void;
}

export const ListActions = memo(function ListActions({
  category,
  isSearching,
  onCategoryChange,
  onQueryChange,
}: ListActionsProps): ReactElement {
  const { t } = useTranslation("obligations");
  const openOptions = (): void =>
    showSheet({
      title: t("filter.title"),
      content: <ListOptions initialCategory={category} onCategoryChange={onCategoryChange} />,
    });
  return (
    <>
      <IconButton
        icon="people-outline"
        label={t("people")}
        onPress={() => router.navigate("/people")}
      />
      <IconButton icon="options-outline" label={t("filter.title")} onPress={openOptions} />
      <IconButton
        icon={isSearching ? "close" : "search-outline"}
        label={t(isSearching ? "closeSearch" : "search")}
        onPress={() => onQueryChange(isSearching ? null : "")}
      />
    </>
  );
});

interface ListTabsProps {
  tab: ListTab;
  itemsByTab: ReadonlyMap<ListTab, readonly ObligationItem[]>;
}

export const ListTabs = memo(function ListTabs({ tab, itemsByTab }: ListTabsProps): ReactElement {
  const { t } = useTranslation("obligations");
  const options = LIST_TABS.filter(
    (value) => value !== "archived" || value === tab || itemsByTab.has(value),
  ).map((value) => ({
    value,
    label: [t(`tabs.${value}`), value === "active" && itemsByTab.get(value)?.length]
      .filter(Boolean)
      .join(" "),
  }));
  return (
    <PillGroup
      role="tab"
      label={t("tabsLabel")}
      options={options}
      value={tab}
      onChange={(value) => router.setParams({ tab: value })}
    />
  );
});
