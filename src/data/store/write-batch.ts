import type { ShardMutation, StoredRecord } from "@/data/persistence/storage-format";
import type { Obligation } from "@/domain/schemas/obligation";

import type { History } from "./account-state";
import type { LocalDatabase } from "./local-database";
import {
  type EagerTable,
  HISTORY_COLLECTIONS,
  type HistoryCollection,
  type HistoryRecord,
  type Table,
  type TableRecords,
  isHistoryCollection,
} from "./tables";

/** The new value of each changed record by id; null marks a removal. */
type RecordChanges = Map<string, StoredRecord | null>;

function getOrCreateChanges<Key>(changesByKey: Map<Key, RecordChanges>, key: Key): RecordChanges {
  let changes = changesByKey.get(key);
  if (!changes) changesByKey.set(key, (changes = new Map()));
  return changes;
}

function listUpserts(changes: RecordChanges): StoredRecord[] {
  return [...changes.values()].filter((record) => record !== null);
}

function toMutation(shard: string, changes: RecordChanges): ShardMutation {
  const upserts = listUpserts(changes);
  if (upserts.length === changes.size) return { shard, upserts };
  return {
    shard,
    upserts,
    removedIds: [...changes.keys()].filter((id) => changes.get(id) === null),
  };
}

/** Collects the writes of one commit. `database` reflects none of them until the commit succeeds. */
export class WriteBatch {
  readonly tableChanges = new Map<EagerTable, RecordChanges>();
  /** The obligations whose summaries the commit recomputes. */
  readonly affectedObligationIds = new Set<string>();
  /** Damaged shards that this commit makes complete again. */
  recoveredShards: readonly string[] = [];
  private readonly historyChanges: Record<HistoryCollection, Map<string, RecordChanges>> = {
    payments: new Map(),
    receipts: new Map(),
  };

  constructor(readonly database: LocalDatabase) {}

  putRecord<Name extends Table>(table: Name, record: TableRecords[Name]): void {
    this.selectChanges(table, record).set(record.id, record);
  }

  removeRecord<Name extends Table>(
    table: Name,
    record: Name extends HistoryCollection ? HistoryRecord : StoredRecord,
  ): void {
    this.selectChanges(table, record).set(record.id, null);
  }

  /** Returns the obligation as it will be after the commit. */
  getObligation(obligationId: string): Obligation | undefined {
    const changes = this.tableChanges.get("obligations");
    if (!changes?.has(obligationId)) return this.database.getTable("obligations").get(obligationId);
    return (changes.get(obligationId) as Obligation | null) ?? undefined;
  }

  /** Returns the obligation's loaded history as it will be after the commit. */
  buildHistory(obligationId: string): History {
    let history = this.database.getHistory(obligationId);
    for (const collection of HISTORY_COLLECTIONS) {
      const changes = this.historyChanges[collection].get(obligationId);
      if (!changes) continue;
      const unchangedRecords: StoredRecord[] = history[collection].filter(
        ({ id }) => !changes.has(id),
      );
      history = { ...history, [collection]: unchangedRecords.concat(listUpserts(changes)) };
    }
    return history;
  }

  listMutations(): ShardMutation[] {
    const mutations = Array.from(this.tableChanges, ([table, changes]) =>
      toMutation(table, changes),
    );
    for (const collection of HISTORY_COLLECTIONS) {
      this.historyChanges[collection].forEach((changes, obligationId) => {
        mutations.push(toMutation(this.database.locateShard(collection, obligationId), changes));
      });
    }
    return mutations;
  }

  private selectChanges(table: Table, record: StoredRecord): RecordChanges {
    if (isHistoryCollection(table)) {
      const { obligationId } = record as HistoryRecord;
      this.affectedObligationIds.add(obligationId);
      return getOrCreateChanges(this.historyChanges[table], obligationId);
    }
    if (table === "obligations") this.affectedObligationIds.add(record.id);
    return getOrCreateChanges(this.tableChanges, table);
  }
}
