import type { AccountStore } from "@/data/store/account-store";
import { indexPayees, resolvePayee } from "@/domain/counterparties/payee-suggestions";
import type { ImportRow } from "@/domain/csv/parse-sheet";
import { type ImportPlan, planImport } from "@/domain/csv/plan-import";
import { buildDefaultReminder } from "@/domain/reminders/default-reminder";
import type { Payment } from "@/domain/schemas/payment";

export interface ImportResult {
  addedCount: number;
  reminderCount: number;
}

/** Returns what importing `rows` would do to the account as it is now. */
export function previewImport(store: AccountStore, rows: readonly ImportRow[]): ImportPlan {
  const { userId, items } = store.getState();
  const storedObligations = store.database.getTable("obligations");
  return planImport(rows, { userId, items, storedObligations });
}

/** Adds the rows that the account lacks, with their histories and reminders, in one commit. */
export async function importObligations(
  store: AccountStore,
  rows: readonly ImportRow[],
): Promise<ImportResult> {
  let result: ImportResult = { addedCount: 0, reminderCount: 0 };
  await store.commitChanges(({ userId, items, profile }) => {
    const { additions, limitError } = previewImport(store, rows);
    if (limitError) throw limitError;
    const currentTime = store.services.getCurrentTime();
    // The account's spelling of a payee wins, then the first in the file.
    const payeeIndex = indexPayees([
      ...items.map(({ obligation }) => obligation),
      ...additions.map(({ row }) => ({ payee: row.fields.payee, createdAt: -row.line })),
    ]);

    const obligations = additions.map(({ id, row: { fields } }) => ({
      ...fields,
      payee: fields.payee && resolvePayee(payeeIndex, fields.payee),
      id,
      ownerId: userId,
      createdAt: currentTime,
      deleted: false,
    }));
    const payments = additions.flatMap(({ id, row: { history } }) =>
      history.map((entry, index): Payment => ({
        ...entry,
        id: `${id}-${index}`,
        obligationId: id,
        obligationOwnerId: userId,
        recordedBy: userId,
        origin: "import",
        // The ledger orders the rows of one day by `createdAt`.
        createdAt: currentTime - history.length + index,
      })),
    );
    const reminders = additions
      .filter(({ row }) => row.nextDue && !row.fields.archived)
      .map(({ id, row }) =>
        buildDefaultReminder({
          id: `${id}-reminder`,
          obligationId: id,
          userId,
          nextDueDate: row.nextDue?.date,
          terms: row.fields,
          preferences: profile,
          currentTime,
        }),
      );
    result = { addedCount: obligations.length, reminderCount: reminders.length };
    return { obligations, payments, reminders, hasDerivedIds: true };
  });
  return result;
}
