import { describe, expect, it } from "vitest";

import { AccountLimitError, RecordUnavailableError } from "@/domain/account-errors";
import { LIMITS } from "@/domain/limits";

import { buildObligation, buildPayment } from "../../../tests/support/records";
import { TEST_USER_ID, openTestStore } from "../../../tests/support/test-store";

const obligation = buildObligation(TEST_USER_ID, { dueDate: "2027-01-07" });
const getSummary = (store) => store.getState().itemsById.get(obligation.id).summary;

async function openStoreWithDebt() {
  const context = await openTestStore();
  await context.store.commitChanges({ obligations: [obligation] });
  return context;
}

describe("AccountStore", () => {
  it("commits a payment and its outbox entry with one storage write", async () => {
    const { store, storage } = await openStoreWithDebt();
    const writtenKeys = [];
    storage.beforeWrite = (key) => writtenKeys.push(key);
    await store.commitChanges({ payments: [buildPayment(obligation)] });
    expect(writtenKeys).toHaveLength(1);

    const reopened = (await openTestStore({ storage })).store;
    expect(getSummary(reopened).remainingAmount).toBe(900_000);
    expect(reopened.getState().pendingChangeCount).toBe(2);
  });

  it("stores a payment once when it is committed twice", async () => {
    const { store } = await openStoreWithDebt();
    const changes = { payments: [buildPayment(obligation)] };
    await Promise.all([store.commitChanges(changes), store.commitChanges(changes)]);
    expect(getSummary(store)).toMatchObject({ remainingAmount: 900_000, rowCount: 1 });
  });

  it("changes nothing when the write fails or a record is invalid", async () => {
    const { store, storage } = await openStoreWithDebt();
    const stateBefore = store.getState();
    await expect(
      store.commitChanges({
        payments: [buildPayment(obligation), buildPayment(obligation, { amount: 0.5 })],
      }),
    ).rejects.toThrow("amount");
    storage.beforeWrite = () => {
      throw new Error("disk full");
    };
    await expect(store.commitChanges({ payments: [buildPayment(obligation)] })).rejects.toThrow(
      "disk full",
    );
    expect(store.getState()).toBe(stateBefore);
    expect((await store.loadHistory(obligation.id)).payments).toEqual([]);
    await store.close();
  });

  it("opens from cached summaries without reading any history", async () => {
    const { store, storage } = await openStoreWithDebt();
    await store.commitChanges({ payments: [buildPayment(obligation)] });
    await store.compactJournal();
    const reopened = (await openTestStore({ storage })).store;
    expect(getSummary(reopened).remainingAmount).toBe(900_000);
    expect(reopened.database.hasHistories([obligation.id])).toBe(false);
  });

  it("updates a status after midnight, while running and on the next launch", async () => {
    const { store, storage, clock } = await openStoreWithDebt();
    expect(getSummary(store).status).toBe("active");
    clock.currentTime = new Date(2027, 0, 8, 0, 0, 1).getTime();
    expect(getSummary((await openTestStore({ storage, clock })).store).status).toBe("overdue");
    await store.refreshToday();
    expect(getSummary(store).status).toBe("overdue");
  });

  it("advances updatedAt when the clock has moved back", async () => {
    const { store, clock } = await openStoreWithDebt();
    const firstTime = clock.currentTime;
    clock.currentTime -= 3_600_000;
    await store.commitChanges({ obligations: [{ ...obligation, name: "Renamed" }] });
    expect(store.getState().items[0].obligation.updatedAt).toBe(firstTime + 1);
  });

  it("lets only a restore revive a deleted obligation", async () => {
    const { store } = await openStoreWithDebt();
    await store.commitChanges({ obligations: [{ ...obligation, deleted: true }] });
    await expect(store.commitChanges({ obligations: [obligation] })).rejects.toThrow(
      RecordUnavailableError,
    );
    await expect(store.commitChanges({ payments: [buildPayment(obligation)] })).rejects.toThrow(
      RecordUnavailableError,
    );
    await store.commitChanges({ obligations: [obligation], isRestore: true });
    expect(store.getState().items).toHaveLength(1);
  });

  it("keeps only unsynced changes at sign-out, out of other accounts' reach", async () => {
    const { store, storage } = await openStoreWithDebt();
    await store.commitBatch(async (batch) => {
      batch.putRecord("obligations", buildObligation(TEST_USER_ID, { name: "Already synced" }));
      batch.putRecord("cursors", { id: "cursor", syncedAfter: 1 });
    });
    await store.close("unsynced");
    expect([...storage.values.values()].join()).not.toContain("Already synced");
    expect((await openTestStore({ storage, userId: "other-user" })).store.getState().items).toEqual(
      [],
    );
    expect((await openTestStore({ storage })).store.getState()).toMatchObject({
      pendingChangeCount: 1,
      hasCompletedPull: false,
      items: [{ obligation: { id: obligation.id } }],
    });
  });

  it("leaves no key behind for a deleted account", async () => {
    const { store, storage } = await openStoreWithDebt();
    await store.close("none");
    expect(await storage.getAllKeys()).toEqual([]);
  });

  it("refuses growth past the account limits and still allows edits", async () => {
    const { store } = await openStoreWithDebt();
    await store.commitChanges({
      obligations: Array.from({ length: LIMITS.obligationCount - 1 }, () =>
        buildObligation(TEST_USER_ID),
      ),
      payments: Array.from({ length: LIMITS.ledgerRowCount }, () =>
        buildPayment(obligation, { amount: 1 }),
      ),
    });
    await expect(
      store.commitChanges({ obligations: [buildObligation(TEST_USER_ID)] }),
    ).rejects.toEqual(new AccountLimitError("obligationCount"));
    await expect(store.commitChanges({ payments: [buildPayment(obligation)] })).rejects.toEqual(
      new AccountLimitError("ledgerRowCount"),
    );
    await store.commitChanges({ obligations: [{ ...obligation, startBalance: 2_000_000 }] });
    expect(getSummary(store).remainingAmount).toBe(1_900_000);
    await store.close();
  });
});
