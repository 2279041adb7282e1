import { describe, expect, it } from "vitest";

import { getCorrectionId } from "@/domain/payments/row-ids";

import { buildVoid, openDeviceWithDebt } from "../../../tests/support/backup";
import { buildPayment } from "../../../tests/support/records";
import { openTestStore } from "../../../tests/support/test-store";
import { createBackup } from "./create-backup";
import { restoreBackup } from "./restore-backup";

const JPEG = Uint8Array.of(0xff, 0xd8, 1, 0xff, 0xd9);
const OTHER_JPEG = Uint8Array.of(0xff, 0xd8, 2, 2, 0xff, 0xd9);

describe("restoreBackup with receipts", () => {
  it("appends a voided row again with its receipt, and voids a newer row", async () => {
    const account = await openDeviceWithDebt();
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
    const account = await openDeviceWithDebt();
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
    const account = await openDeviceWithDebt();
    const receipt = await account.attachReceipt(account.payment, JPEG);
    const zip = await account.exportZip();
    account.fileContents.clear();

    await account.restoreZip(zip);
    expect(await account.readReceipt(receipt)).toEqual(JPEG);
    expect(account.store.getState().receiptUploads).toEqual([receipt]);
  });

  it("restores a payment whose receipt exists nowhere, and counts that receipt", async () => {
    const account = await openDeviceWithDebt();
    await account.attachReceipt(account.payment, JPEG);
    account.fileContents.clear();
    const zip = await account.exportZip();
    await account.appendRows(buildVoid(account.payment));

    expect(await account.restoreZip(zip)).toEqual({ hasChanges: true, missingReceiptCount: 1 });
    expect(account.getRemainingAmount()).toBe(900_000);
    expect(account.getHistory().receipts).toHaveLength(1);
  });

  it("changes nothing, and keeps the previous safety copy, when any step fails", async () => {
    const account = await openDeviceWithDebt();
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
    const account = await openDeviceWithDebt();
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
});
