import { afterEach, expect, it } from "vitest";

import { LIMITS } from "@/domain/limits";

import { buildVoid, openBackupDevice, openDeviceWithDebt } from "../../../tests/support/backup";
import { createBackup } from "./create-backup";

const { backupJsonBytes } = LIMITS;
afterEach(() => Object.assign(LIMITS, { backupJsonBytes }));

async function measureBackup({ store, services }): Promise<number> {
  return (await createBackup(store, services.computeChecksum)).manifest.sizeBytes;
}

/** Opens a device with a payment and its receipt, and lowers the limit to the size of its backup. */
async function openFullDevice() {
  const device = await openDeviceWithDebt({}, { note: '{"id":"restore-1-","origin":"restore"}' });
  await device.attachReceipt(device.payment, Uint8Array.of(1));
  Object.assign(LIMITS, { backupJsonBytes: await measureBackup(device) });
  return { ...device, zipBytes: await device.exportZip() };
}

it("backs up and restores an account that was restored from a backup at the size limit", async () => {
  const { zipBytes, obligation } = await openFullDevice();
  const [secondDevice, thirdDevice] = [await openBackupDevice(), await openBackupDevice()];
  await secondDevice.restoreZip(zipBytes);
  expect(await measureBackup(secondDevice)).toBeGreaterThan(LIMITS.backupJsonBytes);

  await thirdDevice.restoreZip(await secondDevice.exportZip());
  const { summary } = thirdDevice.store.getState().itemsById.get(obligation.id);
  expect(summary.remainingAmount).toBe(900_000);
  await secondDevice.undoRestore();
  expect(secondDevice.store.getState().items).toEqual([]);
});

it("exempts the ids of restored copies from the size limit, and not one byte more", async () => {
  const device = await openFullDevice();
  const { obligation, payment } = device;
  await device.appendRows(buildVoid(payment));
  await device.restoreZip(device.zipBytes);
  expect(device.listRows()).toMatchObject([{ id: `restore-1-${payment.id}` }]);
  expect(await measureBackup(device)).toBeGreaterThan(LIMITS.backupJsonBytes);

  await device.store.commitChanges({
    obligations: [{ ...obligation, name: `${obligation.name}!` }],
  });
  await expect(measureBackup(device)).rejects.toMatchObject({ code: "backupJsonBytes" });
});
