import { compareStrings } from "@/domain/compare-strings";
import { groupBy } from "@/domain/group-by";
import { compareByNextDue } from "@/domain/ledger/compare-items";
import type { ObligationItem } from "@/domain/ledger/summary";
import type { Category, Obligation } from "@/domain/schemas/obligation";
import { createTextMatcher, normalizeText } from "@/domain/search-text";

export const LIST_TABS = ["active", "paid", "shared", "archived"] as const;
export const SORT_ORDERS = ["due_date", "largest", "smallest", "name", "newest"] as const;

export type ListTab = (typeof LIST_TABS)[number];
export type SortOrder = (typeof SORT_ORDERS)[number];
export type CategoryFilter = Category | "all";

const searchTextCache = new WeakMap<Obligation, string>();

/** The text starts with the name, so it is also the sort key for names. */
function getSearchText(obligation: Obligation): string {
  let text = searchTextCache.get(obligation);
  if (text === undefined)
    searchTextCache.set(
      obligation,
      (text = [obligation.name, obligation.payee ?? "", obligation.notes ?? ""]
        .map(normalizeText)
        .join("\n")),
    );
  return text;
}

const COMPARATORS: Record<SortOrder, (left: ObligationItem, right: ObligationItem) => number> = {
  due_date: compareByNextDue,
  largest: (left, right) => right.summary.remainingAmount - left.summary.remainingAmount,
  smallest: (left, right) => left.summary.remainingAmount - right.summary.remainingAmount,
  name: (left, right) =>
    compareStrings(getSearchText(left.obligation), getSearchText(right.obligation)),
  newest: (left, right) => right.obligation.createdAt - left.obligation.createdAt,
};

function getTab({ obligation, summary: { status } }: ObligationItem, userId: string): ListTab {
  if (status === "archived") return "archived";
  if (obligation.ownerId !== userId) return "shared";
  return status === "paid" ? "paid" : "active";
}

export function groupByTab(
  items: readonly ObligationItem[],
  userId: string,
): Map<ListTab, ObligationItem[]> {
  return groupBy(items, (item) => getTab(item, userId));
}

export function sortItems(
  items: readonly ObligationItem[],
  sortOrder: SortOrder,
): ObligationItem[] {
  return items
    .slice()
    .sort((left, right) => COMPARATORS[sortOrder](left, right) || compareByNextDue(left, right));
}

export function filterItems(
  items: readonly ObligationItem[],
  category: CategoryFilter,
  query: string,
): ObligationItem[] {
  const matchesQuery = createTextMatcher(query);
  return items.filter(
    ({ obligation }) =>
      (category === "all" || obligation.category === category) &&
      (query === "" || matchesQuery(getSearchText(obligation))),
  );
}
