import {
  type CalendarDate,
  addDays,
  getDateInMonth,
  getDayOfMonth,
  getMonth,
  getMonthIndex,
} from "@/domain/calendar-date";
import { type Centavos, scaleAmount } from "@/domain/money";
import { countDatesThrough } from "@/domain/schedule";
import type { BudgetEntry } from "@/domain/schemas/budget-entry";

import { type EntryOccurrence, getEntrySchedule, listOccurrences } from "./entry-dates";
import { sumEntries } from "./monthly-budget";

interface PeriodRange {
  payday: CalendarDate;
  /** The day before the following payday. */
  endDate: CalendarDate;
}

export interface PayPeriod extends PeriodRange {
  /** The repeating income of `payday` and the one-off income of the period. */
  incomes: EntryOccurrence[];
  incomeAmount: Centavos;
  /** Repeating living expenses prorated by day, plus the one-off expenses of the period. */
  expenseAmount: Centavos;
}

/**
 * The first range is the current one: that of the last payday on or before `today` or, when there
 * was none this month or last month, of the first payday after it.
 */
function listRanges(
  incomeEntries: readonly BudgetEntry[],
  today: CalendarDate,
  periodCount: number,
): PeriodRange[] {
  const earliestDate = getDateInMonth(getMonthIndex(today) - 1, 1);
  // A payday's successor in its own schedule bounds the last period of an ended income.
  const successors = new Map<CalendarDate, CalendarDate>();
  incomeEntries.forEach((entry) => {
    const schedule = getEntrySchedule(entry);
    if (!schedule) return;
    const paydayCount = entry.endDate ? countDatesThrough(schedule, entry.endDate) : Infinity;
    const pastCount = Math.min(paydayCount, countDatesThrough(schedule, today));
    const endIndex = Math.min(paydayCount, pastCount + periodCount + 1);
    for (let index = Math.max(0, pastCount - 1); index < endIndex; index++) {
      const payday = schedule.getDate(index);
      const successor = schedule.getDate(index + 1);
      if (successor > (successors.get(payday) ?? payday)) successors.set(payday, successor);
    }
  });
  const paydays = [...successors.keys()].filter((payday) => payday >= earliestDate).sort();
  return paydays
    .map((payday, index) => ({
      payday,
      endDate: addDays(paydays[index + 1] ?? successors.get(payday)!, -1),
    }))
    .filter(({ endDate }) => endDate >= today)
    .slice(0, periodCount);
}

/** Rounds cumulatively, so the shares of one month add up to exactly that month's expenses. */
function prorateExpenses(
  repeatingExpenses: readonly BudgetEntry[],
  { payday, endDate }: PeriodRange,
): Centavos {
  const firstMonthIndex = getMonthIndex(payday);
  const lastMonthIndex = getMonthIndex(endDate);
  let amount = 0;
  for (let monthIndex = firstMonthIndex; monthIndex <= lastMonthIndex; monthIndex++) {
    const monthEnd = getDateInMonth(monthIndex, 31);
    const dayCount = getDayOfMonth(monthEnd);
    const { expenseAmount } = sumEntries(repeatingExpenses, getMonth(monthEnd));
    const skippedDayCount = monthIndex === firstMonthIndex ? getDayOfMonth(payday) - 1 : 0;
    const lastDay = monthIndex === lastMonthIndex ? getDayOfMonth(endDate) : dayCount;
    amount +=
      scaleAmount(expenseAmount, lastDay, dayCount) -
      scaleAmount(expenseAmount, skippedDayCount, dayCount);
  }
  return amount;
}

function sumOccurrences(occurrences: readonly EntryOccurrence[]): Centavos {
  return occurrences.reduce((sum, { entry }) => sum + entry.amount, 0);
}

/** Lists up to `periodCount` pay periods from the current one; none without a repeating income. */
export function listPayPeriods(
  budgetEntries: readonly BudgetEntry[],
  today: CalendarDate,
  periodCount: number,
): PayPeriod[] {
  const incomeEntries = budgetEntries.filter((entry) => entry.kind === "income");
  const expenses = budgetEntries.filter((entry) => entry.kind === "expense");
  const oneOffExpenses = expenses.filter((entry) => entry.frequency === "once");
  const repeatingExpenses = expenses.filter((entry) => entry.frequency !== "once");

  return listRanges(incomeEntries, today, periodCount).map((range, index) => {
    const { payday, endDate } = range;
    const isFirstPayday =
      index === 0 &&
      (payday > today ||
        incomeEntries.every((entry) => entry.frequency === "once" || entry.startDate >= payday));
    // A one-off entry counts in its own month only, so the first period reaches no further back.
    const fromDate = isFirstPayday
      ? getDateInMonth(getMonthIndex(payday < today ? payday : today), 1)
      : payday;
    const incomes = listOccurrences(incomeEntries, fromDate, endDate).filter(
      ({ entry, date }) => entry.frequency === "once" || date === payday,
    );
    return {
      payday,
      endDate,
      incomes,
      incomeAmount: sumOccurrences(incomes),
      expenseAmount:
        prorateExpenses(repeatingExpenses, range) +
        sumOccurrences(listOccurrences(oneOffExpenses, fromDate, endDate)),
    };
  });
}
