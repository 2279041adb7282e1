import * as fc from "fast-check";
import { expect, it } from "vitest";

import { listEffectiveRows } from "@/domain/ledger/rows";
import { getCorrectionId } from "@/domain/payments/row-ids";

import { buildVoid, openBackupDevice } from "../../../tests/support/backup";
import { rowArbitrary, termsArbitrary } from "../../../tests/support/ledger-arbitraries";
import { MemoryStorage } from "../../../tests/support/memory-storage";
import {
  buildBudgetEntry,
  buildObligation,
  buildPayment,
  buildReminder,
} from "../../../tests/support/records";

const editsArbitrary = fc.array(
  fc.record({
    kind: fc.constantFrom(
      "add",
      "append",
      "append",
      "append",
      "void",
      "correct",
      "edit",
      "delete",
      "remind",
      "budget",
    ),
    index: fc.nat(),
    terms: termsArbitrary,
    rowFields: rowArbitrary,
  }),
  { maxLength: 25, size: "max" },
);

function buildChanges(store, { kind, index, terms, rowFields }) {
  const { items, userId } = store.getState();
  const obligation = items[index % items.length]?.obligation;
  if (!obligation || kind === "add") return { obligations: [buildObligation(userId, terms)] };
  if (kind === "edit")
    return { obligations: [buildObligation(userId, { ...terms, id: obligation.id })] };
  if (kind === "delete") return { obligations: [{ ...obligation, deleted: true }] };
  if (kind === "remind") return { reminders: [buildReminder(obligation)] };
  if (kind === "budget") return { budgetEntries: [buildBudgetEntry(userId)] };
  const rows = listEffectiveRows(store.database.getHistory(obligation.id).payments);
  const row = rows[index % rows.length];
  if (!row || kind === "append")
    return {
      payments: [
        buildPayment(obligation, { ...rowFields, createdAt: store.getState().historyVersion }),
      ],
    };
  const correction = { ...row, ...rowFields, id: getCorrectionId(row.id) };
  return { payments: kind === "void" ? [buildVoid(row)] : [buildVoid(row), correction] };
}

async function applyEdits({ store }, edits) {
  for (const edit of edits) await store.commitChanges(buildChanges(store, edit));
}

/** Returns every balance and due, and the ids of the other visible records. */
function getVisibleState({ store }) {
  const { items, itemsById, reminders, budgetEntries } = store.getState();
  const visibleReminders = reminders.filter(({ obligationId }) => itemsById.has(obligationId));
  return {
    summaries: new Map(
      items.map(({ obligation, summary: { rowCount, ...figures } }) => [obligation.id, figures]),
    ),
    recordIds: new Set([...visibleReminders, ...budgetEntries].map(({ id }) => id)),
  };
}

it("restores a random account to the balances of any earlier backup, and undoes that", async () => {
  const stepArbitrary = fc.record({ edits: editsArbitrary, backupIndex: fc.nat() });
  await fc.assert(
    fc.asyncProperty(
      editsArbitrary,
      fc.array(stepArbitrary, { minLength: 1, maxLength: 4 }),
      async (initialEdits, steps) => {
        const device = await openBackupDevice();
        await applyEdits(device, initialEdits);
        const backups = [{ zip: await device.exportZip(), state: getVisibleState(device) }];
        for (const { edits, backupIndex } of steps) {
          const backup = backups[backupIndex % backups.length];
          await applyEdits(device, edits);
          backups.push({ zip: await device.exportZip(), state: getVisibleState(device) });

          const { hasChanges } = await device.restoreZip(backup.zip);
          expect(getVisibleState(device)).toEqual(backup.state);
          expect((await device.restoreZip(backup.zip)).hasChanges).toBe(false);
          if (!hasChanges || backupIndex % 3 > 0) continue;
          await device.undoRestore();
          expect(getVisibleState(device)).toEqual(backups.at(-1).state);
        }

        const emptyDevice = await openBackupDevice();
        await emptyDevice.restoreZip(backups.at(-1).zip);
        expect(getVisibleState(emptyDevice)).toEqual(backups.at(-1).state);
      },
    ),
  );
});

it("appends identical rows on two offline devices, so that sync merges them", async () => {
  await fc.assert(
    fc.asyncProperty(editsArbitrary, editsArbitrary, async (initialEdits, laterEdits) => {
      const firstDevice = await openBackupDevice();
      await applyEdits(firstDevice, initialEdits);
      const zip = await firstDevice.exportZip();
      await applyEdits(firstDevice, laterEdits);
      const storage = Object.assign(new MemoryStorage(), {
        values: new Map(firstDevice.storage.values),
      });
      const secondDevice = await openBackupDevice({ storage });

      await firstDevice.restoreZip(zip);
      await secondDevice.restoreZip(zip);
      const [firstRows, secondRows] = [firstDevice, secondDevice].map(({ store }) =>
        Object.fromEntries(
          [...store.database.histories.values()].flatMap(({ payments }) =>
            payments.map((row) => [row.id, row]),
          ),
        ),
      );
      expect(secondRows).toEqual(firstRows);
    }),
    { numRuns: 40 },
  );
});
