import type { AccountView } from "@/domain/analytics/account-view";
import { type DueEntry, groupUnpaidDues } from "@/domain/analytics/due-entries";
import { computeMonthlyBudget } from "@/domain/budget/monthly-budget";
import { findShortfall } from "@/domain/budget/paydays";
import { addDays } from "@/domain/calendar-date";
import { selectSoonestItems } from "@/domain/ledger/compare-items";
import { type AccountTotals, computeTotals } from "@/domain/totals";

import { type BirdLine, selectBirdLine } from "./bird-line";

const NEXT_DUE_COUNT = 5;

export interface HomeModel {
  totals: AccountTotals;
  /** The earliest unpaid dues, own and shared: per obligation, its arrears or else its next due. */
  nextDues: DueEntry[];
  birdLine: BirdLine;
}

export function buildHomeModel({ items, budgetEntries, userId, today }: AccountView): HomeModel {
  const totals = computeTotals(items, userId);
  const budget = computeMonthlyBudget(budgetEntries, totals, today);
  const dueItems = items.filter(
    ({ obligation, summary }) =>
      summary.nextDue && !obligation.archived && obligation.balanceType !== "receivable",
  );
  const nextDueItems = selectSoonestItems(dueItems, NEXT_DUE_COUNT);
  const birdLine = selectBirdLine({
    today,
    firstItem: nextDueItems[0],
    overdueItems: dueItems.filter(({ summary }) => summary.overdueAmount > 0),
    findShortfall: () => findShortfall(items, budgetEntries, userId, today),
    freeToSpendAmount: budget.incomeAmount > 0 ? budget.freeToSpendAmount : null,
    owedAmount: totals.owedAmount,
  });
  const nextDues = nextDueItems.flatMap((item) =>
    groupUnpaidDues(
      [item],
      item.summary.overdueAmount > 0 ? { throughDate: addDays(today, -1) } : { limit: 1 },
    ),
  );
  return { totals, nextDues, birdLine };
}
