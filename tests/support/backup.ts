import { randomUUID } from "node:crypto";

import { zipSync } from "fflate";

import { createBackup } from "@/data/backup/create-backup";
import { restoreBackup } from "@/data/backup/restore-backup";
import { SAFETY_COPY, readSafetyCopy } from "@/data/backup/safety-copy";
import { readLocalValue } from "@/data/local-values";
import { getReceiptPath } from "@/data/receipts/receipt-files";
import { readArchive, writeArchive } from "@/domain/backup/backup-archive";
import { listEffectiveRows } from "@/domain/ledger/rows";
import { createReceiptLookup } from "@/domain/payments/receipt-lookup";

import { openMemoryArchive } from "../../dev/browser/memory-archive";
import { computeChecksum } from "../../functions/src/backup/compute-checksum";
import { createMemoryFiles } from "./memory-files";
import { buildObligation, buildPayment } from "./records";
import { TEST_USER_ID, openTestStore } from "./test-store";

export function buildReceipt(payment, bytes, fields = {}) {
  const {
    id: paymentId,
    obligationId,
    obligationOwnerId,
    recordedBy: uploadedBy,
    createdAt,
  } = payment;
  return {
    id: randomUUID(),
    paymentId,
    obligationId,
    obligationOwnerId,
    uploadedBy,
    sizeBytes: bytes.length,
    chunkCount: 1,
    width: 1,
    height: 1,
    createdAt,
    ...fields,
  };
}

export function buildVoid(row, recordedBy = row.recordedBy) {
  const obligation = { id: row.obligationId, ownerId: row.obligationOwnerId };
  return buildPayment(obligation, {
    kind: "void",
    voidedPaymentId: row.id,
    amount: row.amount,
    recordedBy,
  });
}

/** Opens a test store with in-memory files, and the backup commands bound to it. */
export async function openBackupDevice(options?) {
  const device = await openTestStore(options);
  const { store, userId } = device;
  const { files, fileContents } = createMemoryFiles();
  const services = { computeChecksum, files };
  const readReceipt = ({ id }) => files.readFile(getReceiptPath(userId, id));

  return {
    ...device,
    services,
    fileContents,
    readReceipt,
    async attachReceipt(payment, bytes, fields?) {
      const receipt = buildReceipt(payment, bytes, fields);
      await files.writeFile(getReceiptPath(userId, receipt.id), bytes);
      await store.commitChanges({ receipts: [receipt] });
      return receipt;
    },
    async exportZip() {
      const entries = {};
      const archive = { addEntry: async (path, bytes) => void (entries[path] = bytes) };
      await writeArchive(
        archive,
        { ...(await createBackup(store, computeChecksum)), readReceipt },
        services,
      );
      return zipSync(entries);
    },
    restoreZip: async (zipBytes) =>
      restoreBackup(
        store,
        services,
        await readArchive(openMemoryArchive(zipBytes), userId, services),
      ),
    async undoRestore() {
      const backup = await readSafetyCopy(
        store,
        services,
        readLocalValue(store.getState(), SAFETY_COPY),
      );
      return restoreBackup(store, services, { ...backup, readReceipt }, { isUndo: true });
    },
  };
}

/** Opens a device that holds a debt of ₱10,000 with one payment of ₱1,000. */
export async function openDeviceWithDebt(obligationFields = {}, paymentFields = {}) {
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
