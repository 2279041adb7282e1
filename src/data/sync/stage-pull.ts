import { copyServerFields, isNewerRevision } from "@/data/store/revisions";
import {
  type Collection,
  HISTORY_COLLECTIONS,
  type MutableCollection,
  type MutableRecord,
  type TableRecords,
  getCursorId,
  getRecordPath,
  isHistoryCollection,
} from "@/data/store/tables";
import type { WriteBatch } from "@/data/store/write-batch";

export interface PulledRecord {
  collection: Collection;
  record: TableRecords[Collection];
}

/** What the listeners delivered since the previous commit. */
export interface PullResult {
  records: PulledRecord[];
  cursors: TableRecords["cursors"][];
  /** Every obligation shared with the user, when the server has just confirmed that list. */
  sharedObligationIds?: ReadonlySet<string>;
  /** The damaged shards that `records` refills, because the pull used no cursor. */
  recoveredShards: readonly string[];
}

function mergeRevisions(
  batch: WriteBatch,
  collection: MutableCollection,
  remote: MutableRecord,
): MutableRecord {
  const entry = batch.database.getTable("outbox").get(getRecordPath(collection, remote.id));
  if (entry) {
    // An unsynced edit stays until its upload decides the conflict and leaves any notice.
    const unsynced = entry.record as MutableRecord;
    if (remote.revisionId !== unsynced.revisionId)
      batch.putRecord("outbox", { ...entry, pulledRecord: remote });
    return copyServerFields(collection, unsynced, remote);
  }
  const stored = batch.database.findStoredRecord(collection, remote);
  return stored && isNewerRevision(stored, remote)
    ? copyServerFields(collection, stored, remote)
    : remote;
}

/** Stages `record` unless the same content is stored, so that an echo invalidates no cache. */
export function stageIfChanged(batch: WriteBatch, { collection, record }: PulledRecord): void {
  const stored = batch.database.findStoredRecord(collection, record);
  if (!stored || JSON.stringify(stored) !== JSON.stringify(record))
    batch.putRecord(collection, record);
}

/** Loads the histories that the payments and receipts among `records` belong to. */
export async function loadParentHistories(
  batch: WriteBatch,
  records: readonly PulledRecord[],
): Promise<void> {
  await batch.database.loadHistories(
    records.flatMap(({ collection, record }) =>
      isHistoryCollection(collection) && "obligationId" in record ? [record.obligationId] : [],
    ),
  );
}

/** Removes each obligation of another owner that is not in `sharedObligationIds`, with its rows. */
async function stageRevocations(
  batch: WriteBatch,
  sharedObligationIds: ReadonlySet<string>,
): Promise<void> {
  const { database } = batch;
  const candidateIds = new Set([
    ...database.getTable("obligations").keys(),
    ...batch.affectedObligationIds,
  ]);
  for (const id of candidateIds) {
    const obligation = batch.getObligation(id);
    if (sharedObligationIds.has(id) || obligation?.ownerId === database.userId) continue;
    await database.loadHistories([id]);
    const history = batch.buildHistory(id);
    // The user's own rows can arrive before their obligation does.
    if (
      !obligation &&
      (history.payments[0] ?? history.receipts[0])?.obligationOwnerId === database.userId
    )
      continue;
    batch.removeRecord("obligations", { id });
    for (const collection of HISTORY_COLLECTIONS) {
      history[collection].forEach((record) => batch.removeRecord(collection, record));
      batch.removeRecord("cursors", { id: getCursorId(collection, "obligationId", id) });
    }
  }
}

/** Puts back the unsynced records that a damaged shard lost, and marks every summary as affected. */
async function stageRecovery(batch: WriteBatch): Promise<void> {
  const { database } = batch;
  await database.loadHistories();
  database.getTable("outbox").forEach(({ collection, record }) => {
    if (!database.findStoredRecord(collection, record)) batch.putRecord(collection, record);
  });
  for (const id of [...database.getTable("obligations").keys(), ...database.histories.keys()])
    batch.affectedObligationIds.add(id);
}

/** Stages a pull's records together with its cursors. */
export async function stagePull(batch: WriteBatch, result: PullResult): Promise<void> {
  batch.recoveredShards = result.recoveredShards;
  if (result.recoveredShards.length > 0) await stageRecovery(batch);
  await loadParentHistories(batch, result.records);
  for (const { collection, record } of result.records) {
    const mergedRecord =
      "revisionId" in record
        ? mergeRevisions(batch, collection as MutableCollection, record)
        : record;
    stageIfChanged(batch, { collection, record: mergedRecord });
  }
  result.cursors.forEach((cursor) => batch.putRecord("cursors", cursor));
  if (result.sharedObligationIds) await stageRevocations(batch, result.sharedObligationIds);
}
