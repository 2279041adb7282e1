import { readFileSync } from "node:fs";

import { describe, expect, it } from "vitest";

import { generateDataset } from "../../../bench/support/datasets";
import { MemoryStorage } from "../../../tests/support/memory-storage";
import { buildPayment } from "../../../tests/support/records";
import { openTestStore } from "../../../tests/support/test-store";

/** A row must fit Android's `CursorWindow` of 2 MiB to be read back. */
const MAXIMUM_VALUE_BYTES = 2_000_000;
const [, CONFIGURED_SIZE_MB] = /ASYNC_STORAGE_SIZE_MB = (\d+)/.exec(
  readFileSync("app.config.js", "utf8"),
);
/** A tenth is left for SQLite's page headers and its index. */
const MAXIMUM_TOTAL_BYTES = Number(CONFIGURED_SIZE_MB) * 2 ** 20 * 0.9;
/** As long as a Firebase uid, which every record repeats. */
const USER_ID = "u".repeat(28);

function createAndroidStorage(maximumTotalBytes: number) {
  const storage = new MemoryStorage();
  const byteCounts = new Map();
  storage.beforeWrite = (key, value) => {
    if (value === null) return void byteCounts.delete(key);
    const byteCount = Buffer.byteLength(key + value);
    if (byteCount > MAXIMUM_VALUE_BYTES) throw new Error("Row too big to fit into CursorWindow");
    if (byteCounts.values().reduce((total, count) => total + count, byteCount) > maximumTotalBytes)
      throw new Error("database or disk is full");
    byteCounts.set(key, byteCount);
  };
  return storage;
}

describe("the large account, with every record in the outbox,", () => {
  const dataset = generateDataset("large", USER_ID);

  it("fits Android's value size and the configured total, also while every shard is rewritten", async () => {
    const options = { userId: USER_ID, storage: createAndroidStorage(MAXIMUM_TOTAL_BYTES) };
    const { store } = await openTestStore(options);
    await store.commitChanges(dataset);
    const payments = dataset.obligations.map((obligation) => buildPayment(obligation));
    await store.commitChanges({ ...dataset, payments });
    await store.close();

    const { store: reopened } = await openTestStore(options);
    const getHistory = await reopened.loadHistories();
    expect(reopened.getState().pendingChangeCount).toBe(
      Object.values(dataset).flat().length + payments.length,
    );
    expect(dataset.obligations.flatMap(({ id }) => getHistory(id).payments)).toHaveLength(
      dataset.payments.length + payments.length,
    );
  });

  it("is refused whole by Android's default total of 6 MB, and leaves that space free", async () => {
    const { store, storage } = await openTestStore({
      userId: USER_ID,
      storage: createAndroidStorage(6 * 2 ** 20),
    });
    await expect(store.commitChanges(dataset)).rejects.toThrow("disk is full");
    expect(store.getState()).toMatchObject({ items: [], pendingChangeCount: 0 });
    expect(await storage.getAllKeys()).toEqual([expect.stringMatching(/manifest$/)]);
  });
});
