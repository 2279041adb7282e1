import type { CalendarDate } from "@/domain/calendar-date";
import { compareStrings } from "@/domain/compare-strings";
import { type DueFilter, listDues } from "@/domain/ledger/list-dues";
import type { ObligationItem } from "@/domain/ledger/summary";
import type { Centavos } from "@/domain/money";
import { isOwnPayable } from "@/domain/totals";

/** One due, or consecutive unpaid dues of one obligation. */
export interface DueEntry {
  item: ObligationItem;
  /** The date of the first due. */
  date: CalendarDate;
  lastDate: CalendarDate;
  dueCount: number;
  /** `waived`: covered without any payment. */
  status: "unpaid" | "paid" | "waived";
  /** The part of the dues that has that `status`. */
  amount: Centavos;
}

export function listOwnPayables(
  items: readonly ObligationItem[],
  userId: string,
): ObligationItem[] {
  return items.filter(({ obligation }) => isOwnPayable(obligation, userId));
}

export function compareDueEntries(left: DueEntry, right: DueEntry): number {
  return left.date === right.date
    ? compareStrings(left.item.obligation.name, right.item.obligation.name)
    : compareStrings(left.date, right.date);
}

export function sumDueEntries(entries: readonly DueEntry[]): Centavos {
  return entries.reduce((sum, entry) => sum + entry.amount, 0);
}

/** Returns one entry per obligation for its unpaid dues that match `filter`, soonest first. */
export function groupUnpaidDues(
  items: readonly ObligationItem[],
  filter: Omit<DueFilter, "isUnpaidOnly">,
): DueEntry[] {
  const unpaidFilter = { ...filter, isUnpaidOnly: true };
  const entries: DueEntry[] = [];
  items.forEach((item) => {
    const { nextDue, dueRuns } = item.summary;
    if (!nextDue || (filter.throughDate && nextDue.date > filter.throughDate)) return;
    const dues = listDues(item.obligation, dueRuns, unpaidFilter);
    if (dues.length === 0) return;
    entries.push({
      item,
      date: dues[0]!.date,
      lastDate: dues[dues.length - 1]!.date,
      dueCount: dues.length,
      amount: dues.reduce((sum, due) => sum + due.unpaidAmount, 0),
      status: "unpaid",
    });
  });
  return entries.sort(compareDueEntries);
}
