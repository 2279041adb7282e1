import { deepStrictEqual, ok } from "node:assert";

import { COLLECTION_SCHEMAS, isHistoryCollection } from "@/data/store/tables";
import { listEffectiveRows } from "@/domain/ledger/rows";
import { summarizeObligation } from "@/domain/ledger/summary";
import { buildStatementRepair } from "@/domain/payments/statements";

import type { SimulatedDevice } from "./simulated-device";
import type { World } from "./world";

/** Compares two lists as JSON, in any order. */
function assertSameRecords(actualRecords, expectedRecords, description: string) {
  const indexRecords = (records) =>
    JSON.parse(JSON.stringify(Object.groupBy(records, ({ id }) => id)));
  try {
    deepStrictEqual(indexRecords(actualRecords), indexRecords(expectedRecords));
  } catch (error) {
    throw new Error(`${description} differ from the server's. ${error.message}`);
  }
}

/** Asserts that the open account holds exactly what its user may read. Histories must be loaded. */
export function assertDeviceEqualsServer({ server }: World, { account, name }: SimulatedDevice) {
  const { userId, store } = account;
  const { database } = store;
  const expected = {};
  for (const [collection, schema] of Object.entries(COLLECTION_SCHEMAS)) {
    expected[collection] = server
      .listReadableDocuments(userId, collection)
      .map((document) => schema.parse(document));
    const records = isHistoryCollection(collection)
      ? [...database.histories.values()].flatMap((history) => history[collection])
      : [...database.getTable(collection).values()];
    assertSameRecords(records, expected[collection], `The ${collection} of ${userId} on ${name}`);
  }

  const { items, today } = store.getState();
  const expectedItems = expected.obligations
    .filter(({ deleted }) => !deleted)
    .map((obligation) => {
      const rows = expected.payments.filter(({ obligationId }) => obligationId === obligation.id);
      return { obligation, summary: summarizeObligation(obligation, rows, today, userId) };
    });
  const normalizeItem = ({ obligation, summary }) => ({
    ...obligation,
    summary: {
      ...summary,
      recentPayments: summary.recentPayments.toSorted((left, right) => left.amount - right.amount),
    },
  });
  assertSameRecords(
    items.map(normalizeItem),
    expectedItems.map(normalizeItem),
    `The summaries of ${userId} on ${name}`,
  );
}

/** Asserts that no payment counts twice, and that a confirmed one is stored or has its notice. */
export function assertPaymentsAccounted({ server, payments }: World) {
  const effectiveRows = listEffectiveRows(server.listDocuments("payments"));
  for (const { id, amount, userId, device, isConfirmed, isExposedToDamage } of payments) {
    const description = `Payment ${id} with amount = ${amount} by ${userId} on ${device.name}`;
    const copies = effectiveRows.filter((row) => row.kind === "payment" && row.amount === amount);
    ok(copies.length <= 1, `${description} is duplicated: ${copies.map((row) => row.id)}`);
    const hasNotice = device.readNotices.some(
      (notice) =>
        notice.userId === userId &&
        (notice.kind === "storage_damaged"
          ? isExposedToDamage
          : notice.collection === "payments" && notice.amount === amount),
    );
    const isStored = server.getDocument("payments", id)?.amount === amount;
    ok(!isConfirmed || isStored || hasNotice, `${description} is lost without a notice`);
  }
}

/** Asserts that each notice has a cause: only a member's access ends, and only damage is reported. */
export function assertNoticesJustified({ server, devices, restrictedObligationIds }: World) {
  for (const { name, readNotices, hasUnrecoverableDamage } of devices) {
    // A damaged journal entry can take an obligation with it, whose rows are then refused.
    if (hasUnrecoverableDamage) continue;
    for (const notice of readNotices) {
      const { kind, obligationId, userId } = notice;
      const isJustified =
        kind === "change_refused"
          ? restrictedObligationIds.has(obligationId) &&
            server.getDocument("obligations", obligationId).ownerId !== userId
          : kind !== "storage_damaged";
      ok(isJustified, `A notice on ${name} has no cause: ${JSON.stringify(notice)}`);
    }
  }
}

/** Asserts that each card's rows add up to its latest statement, whichever device wrote them. */
export function assertStatementsBalanced({ account, name }: SimulatedDevice) {
  const { userId, store } = account;
  for (const { obligation } of store.getState().items) {
    if (obligation.ownerId !== userId || obligation.archived) continue;
    const { payments } = store.database.getHistory(obligation.id);
    const repairRows = buildStatementRepair({ obligation, payments, userId });
    ok(repairRows.length === 0, `The statement of ${obligation.id} on ${name} is unbalanced`);
  }
}

/** No action edits `displayName`, so a change means that a preference overwrote it. */
export function assertNamesUnchanged({ server }: World) {
  for (const { id, displayName } of server.listDocuments("users"))
    ok(displayName === id, `The displayName of ${id} changed to "${displayName}"`);
}
