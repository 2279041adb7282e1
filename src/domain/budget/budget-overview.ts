import type { AccountView } from "@/domain/analytics/account-view";
import { getMonth } from "@/domain/calendar-date";
import { compareStrings } from "@/domain/compare-strings";
import { groupBy } from "@/domain/group-by";
import type { BudgetEntry } from "@/domain/schemas/budget-entry";
import { computeTotals } from "@/domain/totals";

import {
  type MonthlyBudget,
  computeMonthlyBudget,
  getLastMonth,
  getMonthlyAmount,
  isCountedInMonth,
} from "./monthly-budget";
import { type Shortfall, findShortfall } from "./paydays";

export interface BudgetOverview {
  budget: MonthlyBudget;
  shortfall: Shortfall | null;
  /** The entries of this month, largest first, and then those that start later. */
  openEntries: Record<BudgetEntry["kind"], BudgetEntry[]>;
  /** The entries that ended before this month, latest first. */
  pastEntries: BudgetEntry[];
}

export function buildBudgetOverview({
  items,
  budgetEntries,
  userId,
  today,
}: AccountView): BudgetOverview {
  const month = getMonth(today);
  const groups = groupBy(budgetEntries, (entry) =>
    (getLastMonth(entry) ?? month) < month ? "past" : entry.kind,
  );
  const listOpenEntries = (kind: BudgetEntry["kind"]): BudgetEntry[] =>
    (groups.get(kind) ?? []).sort(
      (left, right) =>
        Number(isCountedInMonth(right, month)) - Number(isCountedInMonth(left, month)) ||
        getMonthlyAmount(right) - getMonthlyAmount(left) ||
        compareStrings(left.name, right.name),
    );
  return {
    budget: computeMonthlyBudget(budgetEntries, computeTotals(items, userId), today),
    shortfall: findShortfall(items, budgetEntries, userId, today),
    openEntries: { income: listOpenEntries("income"), expense: listOpenEntries("expense") },
    pastEntries: (groups.get("past") ?? []).sort((left, right) =>
      compareStrings(getLastMonth(right)!, getLastMonth(left)!),
    ),
  };
}
