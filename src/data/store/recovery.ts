import type { ShardMutation } from "@/data/persistence/storage-format";

import type { LocalDatabase } from "./local-database";
import { enqueueUpload } from "./stage-changes";
import { MUTABLE_COLLECTIONS } from "./tables";
import { WriteBatch } from "./write-batch";

/** Replaces a damaged outbox with every record of the user's. Uploads skip those already synced. */
export async function stageOutboxRebuild(batch: WriteBatch): Promise<void> {
  const { database } = batch;
  const { userId } = database;
  await database.loadHistories();
  for (const collection of MUTABLE_COLLECTIONS) {
    for (const record of database.getTable(collection).values()) {
      if (!("ownerId" in record) || record.ownerId === userId)
        enqueueUpload(batch, collection, record);
    }
  }
  for (const { payments, receipts } of database.histories.values()) {
    for (const payment of payments)
      if (payment.recordedBy === userId) enqueueUpload(batch, "payments", payment);
    for (const receipt of receipts)
      if (receipt.uploadedBy === userId) enqueueUpload(batch, "receipts", receipt);
  }
  batch.recoveredShards = ["outbox"];
}

/** Returns what sign-out keeps: the outbox, its records, and the receipts that await upload. */
export function listRetainedMutations(database: LocalDatabase): ShardMutation[] {
  const batch = new WriteBatch(database);
  database
    .getTable("outbox")
    .forEach(({ collection, record }) => batch.putRecord(collection, record));
  for (const table of ["outbox", "receiptUploads"] as const) {
    for (const record of database.getTable(table).values()) batch.putRecord(table, record);
  }
  return batch.listMutations();
}
