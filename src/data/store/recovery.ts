import { COMMIT_LOG } from "@/data/persistence/shard-store";

import type { LocalDatabase } from "./local-database";
import { enqueueUpload } from "./outbox";
import { MUTABLE_COLLECTIONS, type OutboxEntry, getRecordPath } from "./tables";
import type { WriteBatch } from "./write-batch";

/** Damage to these can lose an unsynced change, or the notice that one was dropped. */
const UNRECOVERABLE_SHARDS = [COMMIT_LOG, "outbox", "inbox"];

type OwnRecord = Pick<OutboxEntry, "collection" | "record">;

/** Returns every stored record that the user may write. */
async function listOwnRecords(database: LocalDatabase): Promise<OwnRecord[]> {
  const { userId } = database;
  const records: OwnRecord[] = [];
  await database.loadHistories();
  for (const collection of MUTABLE_COLLECTIONS) {
    for (const record of database.getTable(collection).values())
      if (!("ownerId" in record) || record.ownerId === userId) records.push({ collection, record });
  }
  for (const { payments, receipts } of database.histories.values()) {
    for (const record of payments)
      if (record.recordedBy === userId) records.push({ collection: "payments", record });
    for (const record of receipts)
      if (record.uploadedBy === userId) records.push({ collection: "receipts", record });
  }
  return records;
}

/** Enqueues the user's records that the outbox lacks, except those that `isSynced` accepts. */
export async function stageOutboxRebuild(
  batch: WriteBatch,
  isSynced?: (ownRecord: OwnRecord) => boolean,
): Promise<void> {
  const outbox = batch.database.getTable("outbox");
  for (const ownRecord of await listOwnRecords(batch.database)) {
    const { collection, record } = ownRecord;
    if (!outbox.has(getRecordPath(collection, record.id)) && !isSynced?.(ownRecord))
      enqueueUpload(batch, collection, record, { origin: "rebuilt" });
  }
}

/** Rebuilds the damaged tables that the cloud has no copy of, and reports a possible loss. */
export async function stageLocalRepair(batch: WriteBatch, currentTime: number): Promise<void> {
  const { database } = batch;
  const { damagedShards } = database.shards;
  if (damagedShards.has("outbox")) await stageOutboxRebuild(batch);
  if (damagedShards.has("receiptUploads")) {
    // The upload skips a receipt without a local file, and repeating one is harmless.
    for (const { record } of await listOwnRecords(database))
      if ("uploadedBy" in record) batch.putRecord("receiptUploads", record);
  }
  batch.recoveredShards = ["outbox", "receiptUploads", "inbox", "localValues"].filter((shard) =>
    damagedShards.has(shard),
  );
  // Later summaries may include the rows of a lost commit.
  if (damagedShards.has(COMMIT_LOG))
    database.getTable("obligations").forEach(({ id }) => batch.affectedObligationIds.add(id));
  if (UNRECOVERABLE_SHARDS.some((shard) => damagedShards.has(shard))) {
    const id = "storage-damaged";
    batch.putRecord("inbox", {
      id,
      kind: "storage_damaged",
      createdAt: currentTime,
      isRead: false,
    });
  }
}
