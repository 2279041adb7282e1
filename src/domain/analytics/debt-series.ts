import {
  type CalendarDate,
  type CalendarMonth,
  getMonth,
  getMonthEnd,
  toCalendarDate,
} from "@/domain/calendar-date";
import { computeLedger } from "@/domain/ledger/compute-ledger";
import { listEffectiveRows } from "@/domain/ledger/rows";
import type { LedgerRow } from "@/domain/ledger/types";
import type { Centavos } from "@/domain/money";
import type { Obligation } from "@/domain/schemas/obligation";

import type { AccountView, HistoryLookup } from "./account-view";
import { listOwnPayables } from "./due-entries";

export interface DebtPoint {
  month: CalendarMonth;
  /** The total owed at the end of `month` or, for the current month, today. */
  amount: Centavos;
}

/** Returns a debt's balance at the end of each of the ascending `dates`, in one pass over its rows. */
function listDebtBalances(
  obligation: Obligation,
  rows: readonly LedgerRow[],
  dates: readonly CalendarDate[],
  today: CalendarDate,
): Centavos[] {
  const changes = dates.map(() => 0);
  const applyRow = ({ kind, amount, paidOn }: Omit<LedgerRow, "id">): void => {
    let index = 0;
    while (index < dates.length && dates[index]! < paidOn) index++;
    if (index < dates.length) changes[index]! += kind === "charge" ? amount : -amount;
  };
  rows.forEach(applyRow);
  if (obligation.type === "monthly_interest")
    computeLedger(obligation, rows, today).interestRows.forEach(applyRow);
  let balance = obligation.startBalance;
  return changes.map((change) => Math.max(0, (balance += change)));
}

/** A bill's balance is not a running sum of its rows, so the ledger is evaluated on each date. */
function listBillBalances(
  obligation: Obligation,
  rows: readonly LedgerRow[],
  dates: readonly CalendarDate[],
): Centavos[] {
  return dates.map((date) => {
    const earlierRows = rows.filter((row) => row.paidOn <= date);
    return computeLedger(obligation, earlierRows, date).owedAmount;
  });
}

/**
 * Returns the total owed for each of the ascending `months`, none of which may follow the current
 * one. An obligation counts from its creation or its first row, whichever is earlier; the months
 * before anything was owed are omitted.
 */
export function buildDebtSeries(
  { items, userId, today }: AccountView,
  getHistory: HistoryLookup,
  months: readonly CalendarMonth[],
): DebtPoint[] {
  const currentMonthEnd = getMonthEnd(today);
  const monthEnds = months.map(getMonthEnd);
  const amountsByDate = new Map<CalendarDate, Centavos>();
  const addAmount = (date: CalendarDate, amount: Centavos): void => {
    amountsByDate.set(date, (amountsByDate.get(date) ?? 0) + amount);
  };

  listOwnPayables(items, userId).forEach(({ obligation, summary }) => {
    addAmount(currentMonthEnd, summary.owedAmount);
    const rows = listEffectiveRows(getHistory(obligation.id).payments);
    const entryDate = rows.reduce(
      (date, row) => (row.paidOn < date ? row.paidOn : date),
      toCalendarDate(obligation.createdAt),
    );
    const dates = monthEnds.filter((date) => date >= entryDate && date < currentMonthEnd);
    const listBalances = obligation.type === "recurring" ? listBillBalances : listDebtBalances;
    listBalances(obligation, rows, dates, today).forEach((amount, index) =>
      addAmount(dates[index]!, amount),
    );
  });
  const points = monthEnds
    .filter((date) => amountsByDate.has(date))
    .map((date) => ({ month: getMonth(date), amount: amountsByDate.get(date)! }));
  // When nothing was ever owed, the index −1 keeps only the last point.
  return points.slice(points.findIndex(({ amount }) => amount > 0));
}
