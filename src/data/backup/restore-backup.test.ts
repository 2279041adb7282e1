import { describe, expect, it } from "vitest";

import { listRestoreRemovals } from "@/domain/backup/plan-restore";
import { listEffectiveRows } from "@/domain/ledger/rows";
import { createReceiptLookup } from "@/domain/payments/receipt-lookup";
import { getCorrectionId, getDifferenceId } from "@/domain/payments/row-ids";
import { paymentSchema } from "@/domain/schemas/payment";

import { buildVoid, openBackupDevice } from "../../../tests/support/backup";
import {
  buildBudgetEntry,
  buildObligation,
  buildPayment,
  buildReminder,
} from "../../../tests/support/records";
import { TEST_USER_ID, openTestStore } from "../../../tests/support/test-store";
import { createBackup } from "./create-backup";
import { restoreBackup } from "./restore-backup";
import { deleteSafetyCopies } from "./safety-copy";

const JPEG = Uint8Array.of(0xff, 0xd8, 1, 0xff, 0xd9);
const OTHER_JPEG = Uint8Array.of(0xff, 0xd8, 2, 2, 0xff, 0xd9);

/** A debt of ₱10,000 with one payment of ₱1,000. */
async function openAccount(obligationFields = {}, paymentFields = {}) {
  const device = await openBackupDevice();
  const { store } = device;
  const obligation = buildObligation(TEST_USER_ID, obligationFields);
  const payment = buildPayment(obligation, paymentFields);
  await store.commitChanges({ obligations: [obligation], payments: [payment] });
  const getHistory = () => store.database.getHistory(obligation.id);
  return {
    ...device,
    obligation,
    payment,
    getHistory,
    appendRows: (...payments) => store.commitChanges({ payments }),
    listRows: () => listEffectiveRows(getHistory().payments),
    readRowReceipt: ({ id }) => device.readReceipt(createReceiptLookup(getHistory().receipts)(id)),
    getRemainingAmount: () =>
      store.getState().itemsById.get(obligation.id)?.summary.remainingAmount,
  };
}

describe("restoreBackup", () => {
  it("revives a deleted obligation with a newer revision, and writes nothing else", async () => {
    const account = await openAccount();
    const { store, obligation } = account;
    await store.commitChanges({
      reminders: [buildReminder(obligation)],
      budgetEntries: [buildBudgetEntry(TEST_USER_ID)],
    });
    const zip = await account.exportZip();
    await store.commitChanges({ obligations: [{ ...obligation, deleted: true }] });
    const previousEntries = new Set(store.database.getTable("outbox").values());
    const deletedAt = store.database.getTable("obligations").get(obligation.id).updatedAt;

    await account.restoreZip(zip);
    const newEntries = new Set(store.database.getTable("outbox").values()).difference(
      previousEntries,
    );
    expect([...newEntries].map(({ record }) => record)).toMatchObject([
      { id: obligation.id, deleted: false, updatedAt: deletedAt + 1, restoredAt: deletedAt + 1 },
    ]);
    expect(account.getRemainingAmount()).toBe(900_000);
  });

  it("appends a voided row again with its receipt, and voids a newer row", async () => {
    const account = await openAccount();
    await account.attachReceipt(account.payment, JPEG);
    const zip = await account.exportZip();
    await account.appendRows(
      buildVoid(account.payment),
      buildPayment(account.obligation, { amount: 5 }),
    );
    account.fileContents.clear();

    await account.restoreZip(zip);
    expect(account.listRows()).toEqual([
      { ...account.payment, id: `restore-1-${account.payment.id}`, origin: "restore" },
    ]);
    expect(
      account
        .getHistory()
        .payments.slice(3)
        .map((row) => row.origin),
    ).toEqual(["restore", "restore"]);
    expect(await account.readRowReceipt(account.listRows()[0])).toEqual(JPEG);
    expect(account.store.getState().receiptUploads).toMatchObject([
      { paymentId: account.listRows()[0].id },
    ]);
  });

  it("keeps the receipt of a corrected payment, and reverts a replaced receipt", async () => {
    const account = await openAccount();
    const { payment } = account;
    await account.attachReceipt(payment, JPEG);
    const correction = { ...payment, id: getCorrectionId(payment.id), amount: 7 };
    await account.appendRows(buildVoid(payment), correction);
    const zip = await account.exportZip();
    await account.attachReceipt(correction, OTHER_JPEG, { createdAt: account.clock.currentTime });

    await account.restoreZip(zip);
    expect(await account.readRowReceipt(correction)).toEqual(JPEG);
    await account.undoRestore();
    expect(await account.readRowReceipt(correction)).toEqual(OTHER_JPEG);
  });

  it("uploads an archived receipt again when only its record survived", async () => {
    const account = await openAccount();
    const receipt = await account.attachReceipt(account.payment, JPEG);
    const zip = await account.exportZip();
    account.fileContents.clear();

    await account.restoreZip(zip);
    expect(await account.readReceipt(receipt)).toEqual(JPEG);
    expect(account.store.getState().receiptUploads).toEqual([receipt]);
  });

  it("restores a payment whose receipt exists nowhere, and counts that receipt", async () => {
    const account = await openAccount();
    await account.attachReceipt(account.payment, JPEG);
    account.fileContents.clear();
    const zip = await account.exportZip();
    await account.appendRows(buildVoid(account.payment));

    expect(await account.restoreZip(zip)).toEqual({ hasChanges: true, missingReceiptCount: 1 });
    expect(account.getRemainingAmount()).toBe(900_000);
    expect(account.getHistory().receipts).toHaveLength(1);
  });

  it("derives valid ids from the longest ids, however often it runs", async () => {
    const account = await openAccount({}, { id: "a".repeat(200) });
    await account.appendRows({ ...account.payment, id: `${"a".repeat(199)}b` });
    for (let restoreCount = 0; restoreCount < 30; restoreCount++) {
      const zip = await account.exportZip();
      await account.appendRows(...account.listRows().map((row) => buildVoid(row)));
      await account.restoreZip(zip);
      await account.undoRestore();
      await account.restoreZip(zip);
      expect(account.getRemainingAmount()).toBe(800_000);
    }
    expect(
      account.getHistory().payments.filter((row) => !paymentSchema.safeParse(row).success),
    ).toEqual([]);
  });

  it("keeps a restored payment correctable and linked to its fee", async () => {
    const account = await openAccount();
    const { obligation, payment } = account;
    const fee = buildPayment(obligation, {
      id: getDifferenceId(payment.id),
      kind: "charge",
      reason: "fee",
    });
    const correction = { ...payment, id: getCorrectionId(payment.id), amount: 7 };
    await account.appendRows(fee);
    const originalZip = await account.exportZip();
    await account.appendRows(buildVoid(payment), buildVoid(fee), correction);
    const correctedZip = await account.exportZip();
    await account.appendRows(buildVoid(correction));

    await account.restoreZip(correctedZip);
    await account.restoreZip(originalZip);
    const [restoredPayment, restoredFee] = account.listRows();
    expect(restoredFee.id).toBe(getDifferenceId(restoredPayment.id));
    expect(account.getHistory().payments.map(({ id }) => id)).not.toContain(
      getCorrectionId(restoredPayment.id),
    );
  });

  it("leaves what members recorded and voided, and reverts the owner's void of their row", async () => {
    const account = await openAccount();
    const [selfVoidedRow, ownerVoidedRow, laterRow] = [1, 20, 300].map((amount) =>
      buildPayment(account.obligation, { amount, recordedBy: "member" }),
    );
    await account.appendRows(selfVoidedRow, ownerVoidedRow);
    const zip = await account.exportZip();
    await account.appendRows(
      buildVoid(selfVoidedRow),
      buildVoid(ownerVoidedRow, TEST_USER_ID),
      laterRow,
    );

    await account.restoreZip(zip);
    expect(account.getRemainingAmount()).toBe(900_000 - 320);
    expect(account.getHistory().payments.filter((row) => row.origin)).toMatchObject([
      { amount: 20, recordedBy: TEST_USER_ID },
    ]);
  });

  it("keeps a statement's balance when a member has since added an earlier payment", async () => {
    const statement = { issuedOn: "2027-01-06", dueDate: "2027-01-25", minimumDue: 50_000 };
    const account = await openAccount({ statement });
    const { obligation } = account;
    await account.appendRows(
      buildPayment(obligation, {
        kind: "charge",
        reason: "statement",
        amount: 40_000,
        paidOn: "2027-01-06",
      }),
    );
    const zip = await account.exportZip();
    await account.appendRows(
      buildPayment(obligation, { recordedBy: "member", paidOn: "2027-01-02" }),
    );

    await account.restoreZip(zip);
    expect(account.getRemainingAmount()).toBe(940_000);
    account.clock.currentTime += 1_000;
    expect((await account.restoreZip(zip)).hasChanges).toBe(false);
  });

  it("does not touch another owner's obligation, or the user's rows and reminder on it", async () => {
    const account = await openAccount();
    const zip = await account.exportZip();
    const shared = buildObligation("partner");
    await account.store.commitChanges({
      obligations: [shared],
      payments: [buildPayment(shared, { recordedBy: TEST_USER_ID })],
      reminders: [buildReminder(shared, { userId: TEST_USER_ID })],
    });

    expect((await account.restoreZip(zip)).hasChanges).toBe(false);
    const { records } = await createBackup(account.store, account.services.computeChecksum);
    expect(records).toMatchObject({
      obligations: [{ id: account.obligation.id }],
      payments: [account.payment],
    });
  });

  it("restores preferences, but neither Premium nor access", async () => {
    const account = await openAccount();
    const { store, obligation } = account;
    const pullRecords = (profileFields, memberIds) =>
      store.commitBatch(async (batch) => {
        batch.putRecord("users", { ...store.getState().profile, ...profileFields });
        batch.putRecord("obligations", {
          ...obligation,
          name: `Shared with ${memberIds.length}`,
          memberIds,
        });
      });
    await pullRecords({ isPremium: true, theme: "dark", accent: "rose", birdOutfit: "salakot" }, [
      "member",
    ]);
    const zip = await account.exportZip();
    await pullRecords({ isPremium: false, theme: "light", accent: "teal", birdOutfit: "none" }, []);

    await account.restoreZip(zip);
    expect(store.getState().profile).toMatchObject({
      isPremium: false,
      theme: "dark",
      accent: "teal",
      birdOutfit: "none",
    });
    expect(store.getState().items[0].obligation).toMatchObject({
      name: "Shared with 1",
      memberIds: [],
    });
  });

  it("lists the open shares of the obligations that it removes", async () => {
    const { store, services, obligation } = await openAccount();
    const { records } = await createBackup(store, services.computeChecksum);
    const newObligation = buildObligation(TEST_USER_ID);
    await store.commitChanges({ obligations: [newObligation, buildObligation("partner")] });
    const shares = [newObligation, obligation].flatMap(({ id }) =>
      ["accepted", "pending", "revoked"].map((status) => ({ obligationId: id, status })),
    );

    expect(listRestoreRemovals(records, { ...store.getState(), shares })).toMatchObject({
      obligations: [{ id: newObligation.id }],
      shares: shares.slice(0, 2),
    });
  });

  it("changes nothing, and keeps the previous safety copy, when any step fails", async () => {
    const account = await openAccount();
    const { store, storage, services } = account;
    await account.attachReceipt(account.payment, JPEG);
    const source = {
      ...(await createBackup(store, services.computeChecksum)),
      readReceipt: account.readReceipt,
    };
    await account.appendRows(buildVoid(account.payment));
    const unpaidZip = await account.exportZip();
    await account.appendRows(buildPayment(account.obligation, { amount: 5 }));
    await account.restoreZip(unpaidZip);

    const injectFailure = () => {
      throw new Error("Injected failure");
    };
    const failingServices = { ...services, files: { ...services.files, writeFile: injectFailure } };
    await expect(
      restoreBackup(store, services, { ...source, readReceipt: injectFailure }),
    ).rejects.toThrow("Injected");
    storage.beforeWrite = injectFailure;
    await expect(restoreBackup(store, services, source)).rejects.toThrow("Injected");
    storage.beforeWrite = () => {};
    await expect(restoreBackup(store, failingServices, source)).rejects.toThrow("Injected");

    expect((await openTestStore({ storage })).store.getState().items).toEqual(
      store.getState().items,
    );
    expect(account.getRemainingAmount()).toBe(1_000_000);
    await account.undoRestore();
    expect(account.getRemainingAmount()).toBe(999_995);
  });

  it("puts a payment saved during a receipt download into the safety copy", async () => {
    const account = await openAccount();
    const { store, services } = account;
    await account.attachReceipt(account.payment, JPEG);
    const backup = await createBackup(store, services.computeChecksum);
    await account.appendRows(buildVoid(account.payment));
    const readReceipt = () =>
      account.appendRows(buildPayment(account.obligation, { amount: 5 })).then(() => JPEG);

    await restoreBackup(store, services, { ...backup, readReceipt });
    expect(account.getRemainingAmount()).toBe(900_000);
    await account.undoRestore();
    expect(account.getRemainingAmount()).toBe(999_995);
  });

  it("keeps one safety copy, which sign-out deletes", async () => {
    const account = await openAccount();
    const zip = await account.exportZip();
    await account.appendRows(buildVoid(account.payment));
    await account.restoreZip(zip);
    await account.undoRestore();
    expect(account.fileContents.size).toBe(1);
    await deleteSafetyCopies(account.store, account.services.files, "all");
    expect(account.fileContents.size).toBe(0);
  });
});
