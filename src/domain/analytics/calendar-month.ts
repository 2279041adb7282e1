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
import { listDues } from "@/domain/ledger/list-dues";
import type { Centavos } from "@/domain/money";
import { isOwnPayable } from "@/domain/totals";

import type { AccountView } from "./account-view";
import { type DueEntry, compareDueEntries, groupUnpaidDues, sumDueEntries } from "./due-entries";

export type DayMarker = "overdue" | "due" | "paid" | "payday";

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
  if (dues.some((due) => !due.isCovered)) markers.push(date < today ? "overdue" : "due");
  if (dues.some((due) => due.isCovered)) markers.push("paid");
  if (incomes.length > 0) markers.push("payday");
  return markers;
}

/** Places the income and the dues of every unarchived obligation on the days of `month`. */
export function buildCalendarMonth(
  { items, budgetEntries, userId, today }: AccountView,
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
  activeItems.forEach((item) => {
    const dues = listDues(item.obligation, item.summary.dueRuns, { fromDate, throughDate });
    dues.forEach(({ date, amount, unpaidAmount }) => {
      if (isOwnPayable(item.obligation, userId)) dueAmount += unpaidAmount;
      const isCovered = unpaidAmount === 0;
      getDay(date).dues.push({
        item,
        date,
        lastDate: date,
        dueCount: 1,
        amount: isCovered ? amount : unpaidAmount,
        isCovered,
      });
    });
  });
  days.forEach((day) => day.dues.sort(compareDueEntries));

  const incomeEntries = budgetEntries.filter((entry) => entry.kind === "income");
  listOccurrences(incomeEntries, fromDate, throughDate).forEach((income) =>
    getDay(income.date).incomes.push(income),
  );
  return { days, arrears, dueAmount };
}
