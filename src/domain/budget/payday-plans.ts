import type { AccountView } from "@/domain/analytics/account-view";
import { type DueEntry, groupUnpaidDues, listOwnPayables } from "@/domain/analytics/due-entries";

import { type PaydayBalance, computePaydayBalances } from "./paydays";

const PERIOD_COUNT = 6;

export interface PaydayPlan extends PaydayBalance {
  /** The dues that make up `dueAmount`. */
  dues: DueEntry[];
}

export function buildPaydayPlans({
  items,
  budgetEntries,
  userId,
  today,
}: AccountView): PaydayPlan[] {
  const ownItems = listOwnPayables(items, userId);
  return computePaydayBalances(items, budgetEntries, userId, today, PERIOD_COUNT).map(
    (balance, index) => ({
      ...balance,
      dues: groupUnpaidDues(ownItems, {
        fromDate: index === 0 ? undefined : balance.payday,
        throughDate: balance.endDate,
      }),
    }),
  );
}
