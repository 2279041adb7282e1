import type { ShardStore } from "@/data/persistence/shard-store";
import { RecoveryPendingError } from "@/domain/account-errors";
import { groupBy } from "@/domain/group-by";

import { EMPTY_HISTORY, type History } from "./account-state";
import {
  ALL_PARTITIONS,
  type EagerTable,
  HISTORY_COLLECTIONS,
  type HistoryCollection,
  type HistoryRecord,
  type Table,
  type TableRecords,
  getHistoryShard,
  getPartition,
  isHistoryCollection,
} from "./tables";

/** Typed read access to an account's tables, with payments and receipts indexed by obligation. */
export class LocalDatabase {
  readonly histories = new Map<string, History>();
  private readonly indexedPartitions = new Set<number>();
  private readonly partitionsById = new Map<string, number>();

  constructor(
    readonly shards: ShardStore,
    readonly userId: string,
  ) {}

  getTable<Name extends EagerTable>(table: Name): ReadonlyMap<string, TableRecords[Name]> {
    return this.shards.getShard(table);
  }

  /** Returns the stored version of `record`. For a payment or receipt, its history must be loaded. */
  findStoredRecord<Name extends Table>(
    table: Name,
    record: { id: string },
  ): TableRecords[Name] | undefined {
    const shard = isHistoryCollection(table)
      ? this.locateShard(table, (record as HistoryRecord).obligationId)
      : table;
    return this.shards.getShard<TableRecords[Name]>(shard).get(record.id);
  }

  locateShard(collection: HistoryCollection, obligationId: string): string {
    return getHistoryShard(collection, this.locatePartition(obligationId));
  }

  getHistory(obligationId: string): History {
    return this.histories.get(obligationId) ?? EMPTY_HISTORY;
  }

  /** Loads the histories of `obligationIds`, or all. Returns whether anything had to be read. */
  async loadHistories(obligationIds?: readonly string[]): Promise<boolean> {
    const partitions = this.listPartitions(obligationIds).filter(
      (partition) => !this.indexedPartitions.has(partition),
    );
    await this.shards.loadShards(listHistoryShards(partitions));
    partitions.forEach((partition) => this.indexPartition(partition));
    return partitions.length > 0;
  }

  /** Returns whether the histories of `obligationIds`, or all, are loaded and undamaged. */
  hasHistories(obligationIds?: readonly string[]): boolean {
    return (
      this.listPartitions(obligationIds).every((partition) =>
        this.indexedPartitions.has(partition),
      ) && !this.findDamagedShard(obligationIds)
    );
  }

  /** Returns a damaged shard among those of `obligationIds` or, without them, of the whole account. */
  findDamagedShard(
    obligationIds?: readonly string[],
    ignoredShards?: readonly string[],
  ): string | undefined {
    const { damagedShards } = this.shards;
    if (damagedShards.size === 0) return undefined;
    const candidates = obligationIds
      ? listHistoryShards(this.listPartitions(obligationIds))
      : [...damagedShards];
    return candidates.find((shard) => damagedShards.has(shard) && !ignoredShards?.includes(shard));
  }

  assertUndamaged(obligationIds?: readonly string[]): void {
    const damagedShard = this.findDamagedShard(obligationIds);
    if (damagedShard) throw new RecoveryPendingError(damagedShard);
  }

  private locatePartition(obligationId: string): number {
    let partition = this.partitionsById.get(obligationId);
    if (partition === undefined)
      this.partitionsById.set(obligationId, (partition = getPartition(obligationId)));
    return partition;
  }

  private listPartitions(obligationIds?: readonly string[]): number[] {
    return obligationIds
      ? [...new Set(obligationIds.map((id) => this.locatePartition(id)))]
      : ALL_PARTITIONS;
  }

  private indexPartition(partition: number): void {
    if (this.indexedPartitions.has(partition)) return;
    this.indexedPartitions.add(partition);
    for (const collection of HISTORY_COLLECTIONS) {
      const records = [
        ...this.shards.getShard<HistoryRecord>(getHistoryShard(collection, partition)).values(),
      ];
      groupBy(records, (record) => record.obligationId).forEach((group, obligationId) => {
        this.partitionsById.set(obligationId, partition);
        this.histories.set(obligationId, { ...this.getHistory(obligationId), [collection]: group });
      });
    }
  }
}

function listHistoryShards(partitions: readonly number[]): string[] {
  return HISTORY_COLLECTIONS.flatMap((collection) =>
    partitions.map((partition) => getHistoryShard(collection, partition)),
  );
}
