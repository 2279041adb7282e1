import { type CalendarDate, addDays, getMonth } from "@/domain/calendar-date";
import { computeLedger } from "@/domain/ledger/compute-ledger";
import { listDues } from "@/domain/ledger/list-dues";
import { listEffectiveRows } from "@/domain/ledger/rows";
import type { ObligationItem } from "@/domain/ledger/summary";
import type { Payment } from "@/domain/schemas/payment";
import { computeTotals, isOwnPayable } from "@/domain/totals";

type Milestone = "firstPayment" | "halfway" | "monthOnTime";

/** An account's items immediately before and after a payment on `obligationId`. */
interface PaymentEffect {
  obligationId: string;
  previousItems: readonly ObligationItem[];
  items: readonly ObligationItem[];
  userId: string;
  today: CalendarDate;
}

/** Returns whether the item is a debt of the user's own, which unlike a bill can be cleared. */
export function isOwnDebt({ obligation }: ObligationItem, userId: string): boolean {
  return obligation.type !== "recurring" && isOwnPayable(obligation, userId);
}

export function countDebts(
  items: readonly ObligationItem[],
  userId: string,
): { clearedCount: number; totalCount: number } {
  const debts = items.filter((item) => isOwnDebt(item, userId));
  const clearedDebts = debts.filter(({ summary }) => summary.remainingAmount === 0);
  return { clearedCount: clearedDebts.length, totalCount: debts.length };
}

/** Returns whether the item was overdue on the day after any of this month's past dues. */
async function hasLateDue(
  { obligation, summary }: ObligationItem,
  today: CalendarDate,
  loadPayments: (obligationId: string) => Promise<readonly Payment[]>,
): Promise<boolean> {
  const pastDues = listDues(obligation, summary.dueRuns, {
    fromDate: `${getMonth(today)}-01`,
    throughDate: addDays(today, -1),
  });
  if (pastDues.length === 0) return false;
  const rows = listEffectiveRows(await loadPayments(obligation.id));
  return pastDues.some(({ date }) => {
    const earlierRows = rows.filter((row) => row.paidOn <= date);
    return computeLedger(obligation, earlierRows, addDays(date, 1)).overdueAmount > 0;
  });
}

/** Returns the milestone that a payment reached. Histories load only once the month is fully paid. */
export async function findMilestone(
  { obligationId, previousItems, items, userId, today }: PaymentEffect,
  loadPayments: (obligationId: string) => Promise<readonly Payment[]>,
): Promise<Milestone | undefined> {
  const [previousItem, item] = [previousItems, items].map((candidates) =>
    candidates.find(({ obligation }) => obligation.id === obligationId),
  );
  if (!previousItem || !item) return undefined;
  if (previousItems.every(({ summary }) => summary.totalPaidAmount === 0)) return "firstPayment";
  const hasCrossedHalf = previousItem.summary.progress < 0.5 && item.summary.progress >= 0.5;
  if (hasCrossedHalf && item.obligation.type !== "recurring") return "halfway";

  const hasSettledMonth =
    computeTotals(previousItems, userId).dueThisMonthAmount > 0 &&
    computeTotals(items, userId).dueThisMonthAmount === 0;
  if (!hasSettledMonth || previousItem.summary.overdueAmount > 0) return undefined;
  const lateFlags = await Promise.all(
    items
      .filter(({ obligation }) => isOwnPayable(obligation, userId))
      .map((ownItem) => hasLateDue(ownItem, today, loadPayments)),
  );
  return lateFlags.includes(true) ? undefined : "monthOnTime";
}
