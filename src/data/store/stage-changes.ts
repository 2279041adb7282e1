import { AccountLimitError, RecordUnavailableError } from "@/domain/account-errors";
import { LIMITS } from "@/domain/limits";
import { compileForBatch } from "@/domain/schemas/compile-schema";
import type { Draft } from "@/domain/schemas/fields";
import type { CoreServices } from "@/services/core-services";

import type { AccountState, ChangeSet } from "./account-state";
import { enqueueUpload } from "./outbox";
import { copyServerFields } from "./revisions";
import {
  COLLECTION_SCHEMAS,
  DEVICE_TABLES,
  type HistoryCollection,
  MUTABLE_COLLECTIONS,
  type MutableCollection,
  type MutableRecord,
  type OutboxEntry,
} from "./tables";
import type { WriteBatch } from "./write-batch";

interface CommitStamp {
  currentTime: number;
  revisionId: string;
  isRestore: boolean;
  /** The outbox origin of the records that the commit creates. */
  origin: OutboxEntry["origin"];
}

function stageEdit(
  batch: WriteBatch,
  collection: MutableCollection,
  schema: (typeof COLLECTION_SCHEMAS)[MutableCollection],
  draft: Draft<MutableRecord> & { deleted?: boolean },
  stamp: CommitStamp,
): void {
  const previous: (MutableRecord & { deleted?: boolean; restoredAt?: number }) | undefined =
    batch.database.findStoredRecord(collection, draft);
  if (previous?.deleted && !draft.deleted && !stamp.isRestore)
    throw new RecordUnavailableError(collection, draft.id);
  const updatedAt = Math.max(stamp.currentTime, (previous?.updatedAt ?? 0) + 1);
  const restoredAt = stamp.isRestore ? updatedAt : previous?.restoredAt;
  const revision = { ...draft, updatedAt, restoredAt, revisionId: stamp.revisionId };
  const record = schema.parse(copyServerFields(collection, revision, previous));
  batch.putRecord(collection, record);
  enqueueUpload(batch, collection, record, previous ? { previous } : stamp);
}

/** Stages the records of `collection` that are not stored yet, and returns their count. */
async function stageAppends(
  batch: WriteBatch,
  collection: HistoryCollection,
  changes: ChangeSet,
): Promise<number> {
  const drafts = changes[collection];
  if (!drafts) return 0;
  const obligationIds = [...new Set(drafts.map((draft) => draft.obligationId))];
  for (const obligationId of obligationIds) {
    const obligation = batch.getObligation(obligationId);
    if (!obligation || (obligation.deleted && !changes.isRestore))
      throw new RecordUnavailableError("obligations", obligationId);
  }
  await batch.database.loadHistories(obligationIds);
  batch.database.assertUndamaged(obligationIds);

  const newDrafts = drafts.filter((draft) => !batch.database.findStoredRecord(collection, draft));
  const schema = compileForBatch(COLLECTION_SCHEMAS[collection], newDrafts.length);
  newDrafts.forEach((draft) => {
    const record = changes.isRestore ? draft : schema.parse(draft);
    batch.putRecord(collection, record);
    enqueueUpload(batch, collection, record);
  });
  return newDrafts.length;
}

/** Refuses growth past a limit. An account that is already past one can still edit and delete. */
function assertWithinLimits(
  { items, itemsById, userId }: AccountState,
  changes: ChangeSet,
  appendedRowCount: number,
): void {
  let obligationGrowth = 0;
  let rowGrowth = appendedRowCount;
  changes.obligations?.forEach(({ id, deleted }) => {
    const item = itemsById.get(id);
    obligationGrowth += Number(!deleted) - Number(item !== undefined);
    if (deleted && item) rowGrowth -= item.summary.rowCount;
  });
  if (
    obligationGrowth > 0 &&
    items.filter((item) => item.obligation.ownerId === userId).length + obligationGrowth >
      LIMITS.obligationCount
  ) {
    throw new AccountLimitError("obligationCount");
  }
  if (
    rowGrowth > 0 &&
    items.reduce((count, item) => count + item.summary.rowCount, rowGrowth) > LIMITS.ledgerRowCount
  ) {
    throw new AccountLimitError("ledgerRowCount");
  }
}

/** Validates and stamps the user's `changes`, and stages them with their outbox entries. */
export async function stageChanges(
  batch: WriteBatch,
  state: AccountState,
  changes: ChangeSet,
  services: Pick<CoreServices, "createId" | "getCurrentTime">,
): Promise<void> {
  const stamp: CommitStamp = {
    currentTime: services.getCurrentTime(),
    revisionId: services.createId(),
    isRestore: changes.isRestore === true,
    origin: changes.hasDerivedIds ? "derived" : undefined,
  };
  for (const collection of MUTABLE_COLLECTIONS) {
    const drafts = changes[collection] ?? [];
    const schema = compileForBatch(COLLECTION_SCHEMAS[collection], drafts.length);
    drafts.forEach((draft) => stageEdit(batch, collection, schema, draft, stamp));
  }
  assertWithinLimits(state, changes, await stageAppends(batch, "payments", changes));
  await stageAppends(batch, "receipts", changes);
  for (const table of DEVICE_TABLES) {
    changes[table]?.forEach((record) => batch.putRecord(table, record));
    changes.removedIds?.[table]?.forEach((id) => batch.removeRecord(table, { id }));
  }
}
