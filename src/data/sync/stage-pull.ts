import { COMMIT_LOG } from "@/data/persistence/shard-store";
import { rebaseEntry } from "@/data/store/outbox";
import { stageLocalRepair, stageOutboxRebuild } from "@/data/store/recovery";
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
    const unsynced = rebaseEntry(entry, remote) as MutableRecord;
    if (remote.revisionId !== unsynced.revisionId)
      batch.putRecord("outbox", { ...entry, pulledRecord: remote });
    return copyServerFields(collection, unsynced, remote);
  }
  const stored = batch.database.findStoredRecord(collection, remote);
  return stored && isNewerRevision(stored, remote)
    ? copyServerFields(collection, stored, remote)
    : remote;
}

/** Returns whether the stored version of `record` is identical to it. */
export function isStored(batch: WriteBatch, { collection, record }: PulledRecord): boolean {
  const stored = batch.database.findStoredRecord(collection, record);
  return stored !== undefined && JSON.stringify(stored) === JSON.stringify(record);
}

/** Stages a record unless it is stored already, so that an echo invalidates no cache. */
export function stageIfChanged(batch: WriteBatch, pulled: PulledRecord): void {
  if (!isStored(batch, pulled)) batch.putRecord(pulled.collection, pulled.record);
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

/** Enqueues the stored records that a complete pull lacks, or has in an older revision. */
function stageUnsyncedRecords(batch: WriteBatch, records: readonly PulledRecord[]): Promise<void> {
  const remoteRecords = new Map(
    records.map(({ collection, record }) => [getRecordPath(collection, record.id), record]),
  );
  return stageOutboxRebuild(batch, ({ collection, record }) => {
    const remote = remoteRecords.get(getRecordPath(collection, record.id));
    if (!remote) return false;
    return !("revisionId" in record) || !isNewerRevision(record, remote as MutableRecord);
  });
}

/** Completes the outbox after damage, and marks the shards that the pull refills as recovered. */
async function stageRecovery(
  batch: WriteBatch,
  { records, recoveredShards }: PullResult,
  currentTime: number,
): Promise<void> {
  // The repair at launch fails on a full disk.
  await stageLocalRepair(batch, currentTime);
  batch.recoveredShards = recoveredShards;
  // The pull sets the cursors of the queries that it ran; any other query must also start over.
  batch.database.getTable("cursors").forEach((cursor) => batch.removeRecord("cursors", cursor));
  if (recoveredShards.includes(COMMIT_LOG)) await stageUnsyncedRecords(batch, records);
}

/** Puts back the unsynced records that damage or the end of a share removed from their tables. */
async function stageOutboxRecords(batch: WriteBatch): Promise<void> {
  const entries = [...batch.database.getTable("outbox").values()];
  await loadParentHistories(batch, entries);
  for (const { collection, record } of entries)
    if (!batch.database.findStoredRecord(collection, record)) batch.putRecord(collection, record);
}

/** Stages a pull's records together with its cursors. */
export async function stagePull(
  batch: WriteBatch,
  result: PullResult,
  currentTime: number,
): Promise<void> {
  const { database } = batch;
  const isRecovery = result.recoveredShards.length > 0;
  if (isRecovery || database.getTable("cursors").size === 0) {
    // After damage or a sign-out, rows can be stored without their obligation.
    await database.loadHistories();
    for (const id of [...database.getTable("obligations").keys(), ...database.histories.keys()])
      batch.affectedObligationIds.add(id);
  }
  if (isRecovery) await stageRecovery(batch, result, currentTime);
  if (result.sharedObligationIds) await stageOutboxRecords(batch);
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
