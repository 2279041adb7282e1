import { afterEach, beforeEach, describe, expect, it, vi } from "vitest";
import { createStore } from "zustand/vanilla";

import { recordPayment } from "@/data/commands/record-payment";
import { setObligationFlags } from "@/data/commands/set-obligation-flags";
import { getReceiptPath, loadReceiptBytes } from "@/data/receipts/receipt-files";
import { PermissionDeniedError } from "@/services/remote-database";

import { openBackupDevice } from "../../../../tests/support/backup";
import { buildObligation } from "../../../../tests/support/records";
import { startReceiptWorker } from "./receipt-worker";

const IMAGE = { bytes: Uint8Array.of(1, 2, 3), width: 3, height: 4 };

const advanceTime = (durationMs = 0) => vi.advanceTimersByTimeAsync(durationMs);

/** Starts the worker on an account with one payment whose receipt is still in the outbox. */
async function startWithReceipt() {
  const {
    store,
    userId,
    services: { files },
    fileContents,
  } = await openBackupDevice();
  const uploadChunks = vi.fn(async () => undefined);
  const downloadChunks = vi.fn(async () => IMAGE.bytes);
  const auth = { getCurrentUser: vi.fn(() => ({ userId })), refreshToken: vi.fn() };
  const services = { ...store.services, files, auth, chunkStore: { uploadChunks, downloadChunks } };
  const account = {
    userId,
    store,
    services,
    sync: { state: createStore(() => ({ status: "syncing" })) },
  };
  const worker = startReceiptWorker(account);
  const obligation = buildObligation(userId);
  const addPayment = (id) =>
    recordPayment(account, obligation.id, { id, amount: 100, paidOn: "2027-01-07" }, IMAGE);
  await store.commitChanges({ obligations: [obligation] });
  await addPayment("first");
  return {
    account,
    worker,
    fileContents,
    uploadChunks,
    downloadChunks,
    addPayment,
    receipt: store.getState().receiptUploads[0],
    countUnsent: () => store.getState().receiptUploads.length,
    deleteObligation: () => setObligationFlags(store, obligation.id, { deleted: true }),
    async flushOutbox() {
      await store.commitBatch(async (batch) =>
        store.database.getTable("outbox").forEach((entry) => batch.removeRecord("outbox", entry)),
      );
      await advanceTime();
    },
  };
}

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

describe("receipt uploads", () => {
  it("start once the record has left the outbox", async () => {
    const { uploadChunks, flushOutbox, receipt, countUnsent } = await startWithReceipt();
    await advanceTime(60_000);
    expect(uploadChunks).not.toHaveBeenCalled();
    await flushOutbox();
    expect(uploadChunks.mock.calls).toEqual([
      [{ collection: "receipts", id: receipt.id }, IMAGE.bytes],
    ]);
    expect(countUnsent()).toBe(0);
  });

  it("retry with backoff, and one that keeps failing blocks no other", async () => {
    const { account, uploadChunks, flushOutbox, addPayment, receipt } = await startWithReceipt();
    uploadChunks.mockImplementation(async ({ id }) => {
      if (id === receipt.id) throw new Error("unavailable");
    });
    await addPayment("second");
    await flushOutbox();
    await advanceTime(60_000);
    expect(account.store.getState().receiptUploads).toEqual([receipt]);
    expect(uploadChunks.mock.calls.length).toBeLessThan(11);
  });

  it("do not hold up a commit while one hangs", async () => {
    const { uploadChunks, flushOutbox, addPayment, countUnsent } = await startWithReceipt();
    uploadChunks.mockReturnValue(new Promise(() => undefined));
    await flushOutbox();
    await addPayment("second");
    expect([uploadChunks.mock.calls.length, countUnsent()]).toEqual([1, 2]);
  });

  it("are dropped only by two denials of the signed-in user, around a token refresh", async () => {
    const { account, uploadChunks, flushOutbox, countUnsent } = await startWithReceipt();
    const { auth } = account.services;
    uploadChunks.mockRejectedValue(new PermissionDeniedError());
    auth.getCurrentUser.mockReturnValueOnce(null);
    await flushOutbox();
    expect(countUnsent()).toBe(1);
    await advanceTime(1_000);
    expect([
      countUnsent(),
      auth.refreshToken.mock.calls.length,
      uploadChunks.mock.calls.length,
    ]).toEqual([0, 1, 3]);
  });
});

describe("receipt files", () => {
  it("fail the whole save when they cannot be written", async () => {
    const { account, addPayment } = await startWithReceipt();
    vi.spyOn(account.services.files, "writeFile").mockRejectedValue(new Error("ENOSPC"));
    await expect(addPayment("second")).rejects.toThrow("ENOSPC");
    expect(account.store.getState().items[0].summary.rowCount).toBe(1);
  });

  it("of a deleted obligation stay until they are uploaded, for a later restore", async () => {
    const { fileContents, deleteObligation, flushOutbox } = await startWithReceipt();
    await deleteObligation();
    await advanceTime();
    expect(fileContents.size).toBe(1);
    await flushOutbox();
    expect(fileContents.size).toBe(0);
  });

  it("that no record names are deleted after the first sync", async () => {
    const { account, fileContents, flushOutbox, receipt } = await startWithReceipt();
    await flushOutbox();
    fileContents.set(getReceiptPath(account.userId, "orphan"), IMAGE.bytes);
    account.sync.state.setState({ status: "synced" });
    await advanceTime();
    expect([...fileContents.keys()]).toEqual([getReceiptPath(account.userId, receipt.id)]);
  });

  it.each([
    ["unsynced", 1],
    ["none", 0],
  ])(
    "are deleted at sign-out with retention %s, but for %i unsent",
    async (retention, expectedCount) => {
      const { account, worker, fileContents, flushOutbox, addPayment, receipt } =
        await startWithReceipt();
      await flushOutbox();
      await addPayment("unsent");
      worker.stop();
      await worker.cleanUpForSignOut(retention);
      expect(fileContents.size).toBe(expectedCount);
      expect(fileContents.has(getReceiptPath(account.userId, receipt.id))).toBe(false);
    },
  );

  it("are downloaded once for concurrent and later readers", async () => {
    const { account, fileContents, downloadChunks, receipt } = await startWithReceipt();
    fileContents.clear();
    await Promise.all([loadReceiptBytes(account, receipt), loadReceiptBytes(account, receipt)]);
    expect(await loadReceiptBytes(account, receipt)).toEqual(IMAGE.bytes);
    expect(downloadChunks).toHaveBeenCalledOnce();
  });

  it("are not cached when access ends during the download", async () => {
    const { account, fileContents, downloadChunks, deleteObligation, receipt } =
      await startWithReceipt();
    fileContents.clear();
    downloadChunks.mockImplementation(() => deleteObligation().then(() => IMAGE.bytes));
    await loadReceiptBytes(account, receipt);
    expect(fileContents.size).toBe(0);
  });
});
