import { type EntryOccurrence, listOccurrences } from "@/domain/budget/entry-dates";
import {
  type CalendarDate,
  type CalendarMonth,
  addDays,
  getDateInMonth,
  getDayOfMonth,
  getMonth,
  getMonthIndex,
} from "@/domain/calendar-date";
import { type DueFilter, listDues } from "@/domain/ledger/list-dues";
import { listEffectiveRows } from "@/domain/ledger/rows";
import type { ObligationItem } from "@/domain/ledger/summary";
import { computeWaivedAmounts } from "@/domain/ledger/waived-amounts";
import type { Centavos } from "@/domain/money";
import { getTransferId } from "@/domain/payments/row-ids";
import { isOwnPayable } from "@/domain/totals";

import type { AccountView, HistoryLookup } from "./account-view";
import { type DueEntry, compareDueEntries, groupUnpaidDues, sumDueEntries } from "./due-entries";

export type DayMarker = "overdue" | "due" | "paid" | "waived" | "payday";

export interface CalendarDay {
  date: CalendarDate;
  dues: DueEntry[];
  incomes: EntryOccurrence[];
}

export interface CalendarMonthModel {
  days: CalendarDay[];
  /** Unpaid dues of earlier months. Only the current month has them. */
  arrears: DueEntry[];
  /** The unpaid part of `days` and `arrears`, over the user's own payable obligations. */
  dueAmount: Centavos;
}

export function listDayMarkers(
  { date, dues, incomes }: CalendarDay,
  today: CalendarDate,
): DayMarker[] {
  const markers: DayMarker[] = [];
  if (dues.some((due) => due.status === "unpaid")) markers.push(date < today ? "overdue" : "due");
  if (dues.some((due) => due.status === "paid")) markers.push("paid");
  // A day's cell has room for three markers.
  else if (dues.some((due) => due.status === "waived")) markers.push("waived");
  if (incomes.length > 0) markers.push("payday");
  return markers;
}

/** Returns, by due index, the part of each due of `item` that was covered without being paid. */
function listWaivedAmounts(
  { obligation, summary }: ObligationItem,
  getHistory: HistoryLookup,
): (Centavos | undefined)[] {
  const { payments } = getHistory(obligation.id);
  if (!payments.some((row) => row.kind === "waiver")) return [];
  // The waiver that a successor starts with is money that was paid in advance on the ended bill.
  const advanceId = getTransferId(obligation.id, "waiver");
  const rows = listEffectiveRows(payments).map((row) =>
    row.id === advanceId ? { ...row, kind: "payment" as const } : row,
  );
  return computeWaivedAmounts(obligation, summary.dueRuns, rows);
}

function listDueEntries(
  item: ObligationItem,
  getHistory: HistoryLookup,
  filter: DueFilter,
): DueEntry[] {
  const dues = listDues(item.obligation, item.summary.dueRuns, filter);
  const hasCoveredDue = dues.some((due) => due.unpaidAmount === 0);
  const waivedAmounts = hasCoveredDue ? listWaivedAmounts(item, getHistory) : [];
  return dues.map(({ index, date, amount, unpaidAmount }) => {
    const paidAmount = amount - (waivedAmounts[index] ?? 0);
    const status = unpaidAmount > 0 ? "unpaid" : paidAmount > 0 ? "paid" : "waived";
    return {
      item,
      date,
      lastDate: date,
      dueCount: 1,
      status,
      amount: unpaidAmount || paidAmount || amount,
    };
  });
}

/** Places the income and the dues of every unarchived obligation on the days of `month`. */
export function buildCalendarMonth(
  { items, budgetEntries, userId, today }: AccountView,
  getHistory: HistoryLookup,
  month: CalendarMonth,
): CalendarMonthModel {
  const monthIndex = getMonthIndex(month);
  const fromDate = getDateInMonth(monthIndex, 1);
  const throughDate = getDateInMonth(monthIndex, 31);
  const days = Array.from({ length: getDayOfMonth(throughDate) }, (_, index): CalendarDay => ({
    date: getDateInMonth(monthIndex, index + 1),
    dues: [],
    incomes: [],
  }));
  const getDay = (date: CalendarDate): CalendarDay => days[getDayOfMonth(date) - 1]!;

  const activeItems = items.filter(({ obligation }) => !obligation.archived);
  const arrears =
    month === getMonth(today)
      ? groupUnpaidDues(activeItems, { throughDate: addDays(fromDate, -1) })
      : [];
  let dueAmount = sumDueEntries(
    arrears.filter(({ item }) => isOwnPayable(item.obligation, userId)),
  );
  activeItems.forEach((item) =>
    listDueEntries(item, getHistory, { fromDate, throughDate }).forEach((due) => {
      if (due.status === "unpaid" && isOwnPayable(item.obligation, userId)) dueAmount += due.amount;
      getDay(due.date).dues.push(due);
    }),
  );
  days.forEach((day) => day.dues.sort(compareDueEntries));

  const incomeEntries = budgetEntries.filter((entry) => entry.kind === "income");
  listOccurrences(incomeEntries, fromDate, throughDate).forEach((income) =>
    getDay(income.date).incomes.push(income),
  );
  return { days, arrears, dueAmount };
}
