import type { AccountStore } from "@/data/store/account-store";
import { RecordUnavailableError } from "@/domain/account-errors";
import { type EntryTerms, normalizeTiming, reviseEntry } from "@/domain/budget/revise-entry";
import { type CalendarMonth, getMonthEnd } from "@/domain/calendar-date";
import type { BudgetEntry } from "@/domain/schemas/budget-entry";
import type { Draft } from "@/domain/schemas/fields";

/** Commits what `buildRecords` makes of the entry's current revision. */
function changeEntry(
  store: AccountStore,
  entryId: string,
  buildRecords: (entry: BudgetEntry) => Draft<BudgetEntry>[],
): Promise<void> {
  return store.commitChanges(({ budgetEntries }) => {
    const entry = budgetEntries.find(({ id }) => id === entryId);
    if (!entry) throw new RecordUnavailableError("budgetEntries", entryId);
    return { budgetEntries: buildRecords(entry) };
  });
}

export function createBudgetEntry(
  store: AccountStore,
  entryId: string,
  terms: EntryTerms,
): Promise<void> {
  const createdAt = store.services.getCurrentTime();
  return store.commitChanges(({ userId }) => ({
    budgetEntries: [
      { ...normalizeTiming(terms), id: entryId, ownerId: userId, createdAt, deleted: false },
    ],
  }));
}

/** Without `fromMonth`, a new amount replaces the old one in every month. */
export function updateBudgetEntry(
  store: AccountStore,
  entryId: string,
  terms: EntryTerms,
  fromMonth?: CalendarMonth,
): Promise<void> {
  return changeEntry(store, entryId, (entry) => reviseEntry(entry, terms, fromMonth));
}

export function endBudgetEntry(
  store: AccountStore,
  entryId: string,
  lastMonth: CalendarMonth,
): Promise<void> {
  return changeEntry(store, entryId, (entry) => [{ ...entry, endDate: getMonthEnd(lastMonth) }]);
}

export function deleteBudgetEntry(store: AccountStore, entryId: string): Promise<void> {
  return changeEntry(store, entryId, (entry) => [{ ...entry, deleted: true }]);
}
