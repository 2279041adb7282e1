import { listEffectiveRows } from "@/domain/ledger/rows";
import { createReceiptLookup } from "@/domain/payments/receipt-lookup";
import { obligationServerShape } from "@/domain/schemas/obligation";
import type { Payment } from "@/domain/schemas/payment";
import type { Receipt } from "@/domain/schemas/receipt";
import { preferencesSchema } from "@/domain/schemas/user-profile";

import { assertWithinLimit } from "./backup-error";
import {
  type AccountSnapshot,
  BACKUP_FORMAT,
  BACKUP_VERSION,
  type Backup,
  type BackupRecords,
  type ComputeChecksum,
  type SerializedBackup,
} from "./backup-format";
import { assertWritableSize } from "./records-size";

const ABSENT_SERVER_FIELDS = Object.fromEntries(
  Object.keys(obligationServerShape).map((field) => [field, undefined]),
);

function selectRecords(account: AccountSnapshot): BackupRecords {
  const userId = account.profile.id;
  const visibleObligations = account.obligations.filter(({ deleted }) => !deleted);
  const visibleIds = new Set(visibleObligations.map(({ id }) => id));
  const obligations = visibleObligations
    .filter(({ ownerId }) => ownerId === userId)
    .map((obligation) => ({ ...obligation, ...ABSENT_SERVER_FIELDS }));

  const payments: Payment[] = [];
  const receiptsById = new Map<string, Receipt>();
  for (const obligation of obligations) {
    const history = account.getHistory(obligation.id);
    const rows = listEffectiveRows(history.payments);
    rows.forEach((row) => payments.push(row));
    if (history.receipts.length === 0) continue;
    const findReceipt = createReceiptLookup(history.receipts);
    for (const { id: paymentId } of rows) {
      const receipt = findReceipt(paymentId);
      if (receipt) receiptsById.set(receipt.id, { ...receipt, paymentId });
    }
  }

  return {
    preferences: preferencesSchema.parse(account.profile),
    obligations,
    payments,
    receipts: [...receiptsById.values()],
    reminders: account.reminders.filter(
      ({ deleted, obligationId }) => !deleted && visibleIds.has(obligationId),
    ),
    budgetEntries: account.budgetEntries.filter(({ deleted }) => !deleted),
    sharedObligationIds: visibleObligations.flatMap(({ id, ownerId }) =>
      ownerId === userId ? [] : [id],
    ),
  };
}

/** Builds a backup of `account`. Throws `BackupError` instead of returning one past the limits. */
export async function buildBackup(
  account: AccountSnapshot,
  createdAt: number,
  computeChecksum: ComputeChecksum,
): Promise<Backup & SerializedBackup> {
  const records = selectRecords(account);
  assertWithinLimit("obligationCount", records.obligations.length);
  assertWithinLimit("ledgerRowCount", records.payments.length);
  const json = JSON.stringify(records);
  const recordBytes = new TextEncoder().encode(json);
  assertWritableSize(json, recordBytes.length);
  return {
    manifest: {
      format: BACKUP_FORMAT,
      version: BACKUP_VERSION,
      userId: account.profile.id,
      createdAt,
      sizeBytes: recordBytes.length,
      checksum: await computeChecksum(recordBytes),
      obligationCount: records.obligations.length,
    },
    records,
    recordBytes,
  };
}
