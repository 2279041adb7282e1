import type { ShardMutation } from "@/data/persistence/storage-format";
import { isUnreadLossNotice } from "@/domain/reminders/inbox";
import { logError } from "@/lib/log-error";

import type { LocalDatabase } from "./local-database";
import { stageLocalRepair } from "./recovery";
import type { OutboxEntry } from "./tables";
import { WriteBatch } from "./write-batch";

const RETAINED_TABLES = ["outbox", "receiptUploads", "inbox"] as const;

async function listRetainedMutations(
  database: LocalDatabase,
  currentTime: number,
): Promise<ShardMutation[]> {
  const batch = new WriteBatch(database);
  for (const table of RETAINED_TABLES) {
    for (const record of database.getTable(table).values())
      if (!("isRead" in record) || isUnreadLossNotice(record)) batch.putRecord(table, record);
  }
  // The repair at launch fails on a full disk.
  await stageLocalRepair(batch, currentTime);
  batch.tableChanges.get("outbox")?.forEach((entry) => {
    const { collection, record } = entry as OutboxEntry;
    batch.putRecord(collection, record);
  });
  return batch.listMutations();
}

/**
 * Reduces storage to what sign-out keeps: the outbox with its records, the receipts that await
 * upload, and the unread notices of dropped changes. `database` is unusable afterwards.
 */
export async function discardSyncedData(
  database: LocalDatabase,
  currentTime: number,
): Promise<void> {
  const { shards } = database;
  const mutations = await listRetainedMutations(database, currentTime);
  const replaceContents = async (): Promise<void> => {
    await shards.writeCheckpoint(mutations, { isReplacement: true });
    if (mutations.length === 0) await shards.removeAllValues();
  };
  try {
    await replaceContents();
  } catch {
    // Removals succeed on a full disk. Without an outbox, any shard may hold unsynced records.
    if (!shards.damagedShards.has("outbox")) await shards.removeShardsExcept(RETAINED_TABLES);
    await replaceContents().catch((error) => logError("Discarding synced data", error));
  }
}
