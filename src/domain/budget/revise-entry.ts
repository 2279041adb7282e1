import { type CalendarMonth, addDays, getDayOfMonth, getMonth } from "@/domain/calendar-date";
import { LIMITS } from "@/domain/limits";
import { findIndexOnOrAfter } from "@/domain/schedule";
import type { BudgetEntry } from "@/domain/schemas/budget-entry";
import type { Draft } from "@/domain/schemas/fields";

import { type EntryTiming, getEntrySchedule } from "./entry-dates";

const SUCCESSOR_SEPARATOR = "_after_";

/** The fields of an entry that the user edits. */
export type EntryTerms = EntryTiming & Pick<BudgetEntry, "kind" | "name" | "amount" | "endDate">;

/** Drops a `dueDay` that `startDate` already implies or no longer falls on. */
export function normalizeTiming<Timing extends EntryTiming>(timing: Timing): Timing {
  const { startDate, frequency, dueDay } = timing;
  const isDueDayNeeded =
    frequency !== "weekly" &&
    dueDay !== getDayOfMonth(startDate) &&
    getEntrySchedule(timing)?.getDate(0) === startDate;
  return { ...timing, dueDay: isDueDayNeeded ? dueDay : undefined };
}

/** Returns whether `terms` change what a repeating entry adds to each of its months. */
export function isAmountChange(
  entry: BudgetEntry,
  { amount, frequency }: Pick<EntryTerms, "amount" | "frequency">,
): boolean {
  return (
    entry.frequency !== "once" &&
    frequency !== "once" &&
    (amount !== entry.amount || frequency !== entry.frequency)
  );
}

/**
 * Returns the month nearest to `fromMonth` in which the new amount of `terms` can begin, or
 * undefined when no earlier month would keep the amount of `entry`.
 */
export function findChangeMonth(
  entry: BudgetEntry,
  terms: EntryTerms,
  fromMonth: CalendarMonth | undefined,
): CalendarMonth | undefined {
  if (!fromMonth || !isAmountChange(entry, terms)) return undefined;
  const firstMonth = getMonth(terms.startDate);
  const lastMonth = getMonth(terms.endDate ?? LIMITS.lastDate);
  const month = fromMonth < firstMonth ? firstMonth : fromMonth > lastMonth ? lastMonth : fromMonth;
  return month > firstMonth || month > getMonth(entry.startDate) ? month : undefined;
}

/** Two devices that change the same revision write one successor, so it never counts twice. */
function deriveSuccessorId({ id, startDate, revisionId }: BudgetEntry): string {
  return `${id.split(SUCCESSOR_SEPARATOR)[0]}${SUCCESSOR_SEPARATOR}${startDate}_${revisionId}`;
}

/**
 * Returns the records that apply `editedTerms` to `entry`. Given `fromMonth`, a new amount ends the
 * entry before that month and continues in a successor, so that earlier months keep their figures.
 */
export function reviseEntry(
  entry: BudgetEntry,
  editedTerms: EntryTerms,
  fromMonth?: CalendarMonth,
): Draft<BudgetEntry>[] {
  const revision = { ...entry, endDate: undefined, ...normalizeTiming(editedTerms) };
  const changeMonth = findChangeMonth(entry, revision, fromMonth);
  if (!changeMonth) return [revision];

  const changeDate = `${changeMonth}-01`;
  const startDate = revision.startDate < entry.startDate ? revision.startDate : entry.startDate;
  const schedule = getEntrySchedule(revision)!;
  const successorDate = schedule.getDate(findIndexOnOrAfter(schedule, changeDate));
  const { endDate } = revision;
  return [
    { ...entry, name: revision.name, startDate, endDate: addDays(changeDate, -1) },
    {
      ...revision,
      id: deriveSuccessorId(entry),
      startDate: successorDate,
      endDate: endDate && endDate < successorDate ? successorDate : endDate,
      dueDay: revision.dueDay ?? getDayOfMonth(revision.startDate),
    },
  ].map(normalizeTiming);
}
