import type { AccountStore } from "@/data/store/account-store";
import {
  COLLECTION_SCHEMAS,
  type Collection,
  HISTORY_COLLECTIONS,
  getCursorId,
  getRecordPath,
} from "@/data/store/tables";
import { compileForBatch } from "@/domain/schemas/compile-schema";
import { logError } from "@/lib/log-error";
import type { RemoteDatabase, RemoteQuery, RemoteSnapshot } from "@/services/remote-database";

import { type PulledRecord, stagePull } from "./stage-pull";

/** Concurrent writes become visible out of `syncedAt` order, so each pull re-reads this margin. */
const CURSOR_OVERLAP_MS = 5 * 60_000;

/** Each collection that is pulled by cursor, with the field that must equal the user's id. */
const OWN_QUERIES: [Collection, string][] = [
  ["obligations", "ownerId"],
  ["payments", "obligationOwnerId"],
  ["receipts", "obligationOwnerId"],
  ["reminders", "userId"],
  ["budgetEntries", "ownerId"],
  ["shares", "ownerId"],
  ["shares", "memberId"],
];

export interface PullObserver {
  /** Returns whether to pull the receipts of a shared obligation. */
  needsReceipts(obligationId: string): boolean;
  /** Every listener is current and what they delivered is committed. */
  onCurrent(): void;
  /** A listener is waiting for the server. */
  onWaiting(): void;
  /** The session has stopped. */
  onFailure(error: unknown): void;
}

/**
 * One generation of listeners on everything that the user can read. Deliveries are committed only
 * while no listener is waiting for the server, so an obligation never appears without its rows.
 */
export class PullSession {
  private readonly unsubscribers = new Map<string, () => void>();
  private readonly waitingQueryIds = new Set<string>();
  /** Queries whose cursor advances with the next commit. */
  private readonly uncommittedQueryIds = new Set<string>();
  private readonly bufferedRecords = new Map<string, PulledRecord>();
  private sharedObligationIds: ReadonlySet<string> | undefined;
  /** Obligations that an earlier list lacked, whose rows and cursors may be queued for removal. */
  private readonly newlySharedIds = new Set<string>();
  private hasNewSharedList = false;
  private unrecoveredShards: readonly string[];
  private lastCommit = Promise.resolve();
  private isStopped = false;
  /** The shards that were damaged when the session began, and that it therefore refills. */
  readonly recoveringShards: readonly string[];

  /** `serverTime` is a reading of the server's clock taken before the session began. */
  constructor(
    private readonly store: AccountStore,
    private readonly database: RemoteDatabase,
    private readonly serverTime: number,
    private readonly observer: PullObserver,
  ) {
    const { userId, shards } = store.database;
    this.recoveringShards = this.unrecoveredShards = [...shards.damagedShards];
    this.subscribe({ collection: "users", field: "id", operator: "==", value: userId });
    // No cursor: an obligation's absence from this query means that its share has ended.
    this.subscribe(
      { collection: "obligations", field: "memberIds", operator: "array-contains", value: userId },
      (snapshot) => this.followSharedObligations(new Set(snapshot.listIds())),
    );
    for (const [collection, field] of OWN_QUERIES)
      this.subscribeFromCursor(collection, field, userId);
  }

  stop(): void {
    this.isStopped = true;
    this.unsubscribers.forEach((unsubscribe) => unsubscribe());
    this.unsubscribers.clear();
  }

  /** Opens the listeners that shared obligations lack: on payments, and on receipts where requested. */
  subscribeToSharedRows(): void {
    for (const id of this.sharedObligationIds ?? []) {
      for (const collection of HISTORY_COLLECTIONS) {
        const isNeeded = collection === "payments" || this.observer.needsReceipts(id);
        if (isNeeded && !this.unsubscribers.has(getCursorId(collection, "obligationId", id)))
          this.subscribeFromCursor(collection, "obligationId", id, !this.newlySharedIds.has(id));
      }
    }
  }

  private subscribeFromCursor(
    collection: Collection,
    field: string,
    value: string,
    isCursorUsable = true,
  ): void {
    const queryId = getCursorId(collection, field, value);
    const cursor =
      isCursorUsable && this.recoveringShards.length === 0
        ? this.store.database.getTable("cursors").get(queryId)
        : undefined;
    this.uncommittedQueryIds.add(queryId);
    this.subscribe({ collection, field, operator: "==", value, syncedAfter: cursor?.syncedAfter });
  }

  private subscribe(
    query: RemoteQuery & { collection: Collection },
    inspectSnapshot?: (snapshot: RemoteSnapshot) => void,
  ): void {
    const queryId = getCursorId(query.collection, query.field, query.value);
    const markWaiting = (): void => {
      this.waitingQueryIds.add(queryId);
      this.observer.onWaiting();
    };
    markWaiting();
    const unsubscribe = this.database.subscribe(query, {
      onSnapshot: (snapshot) => {
        this.bufferDocuments(queryId, query.collection, snapshot);
        inspectSnapshot?.(snapshot);
        this.waitingQueryIds.delete(queryId);
        if (this.waitingQueryIds.size === 0) this.commitBuffer().catch((error) => this.fail(error));
      },
      onDisconnect: markWaiting,
      onError: (error) => this.fail(error),
    });
    this.unsubscribers.set(queryId, unsubscribe);
  }

  private bufferDocuments(queryId: string, collection: Collection, snapshot: RemoteSnapshot): void {
    const schema = compileForBatch(
      COLLECTION_SCHEMAS[collection],
      snapshot.changedDocuments.length,
    );
    for (const document of snapshot.changedDocuments) {
      const { data: record, error } = schema.safeParse(document);
      if (record) {
        this.bufferedRecords.set(getRecordPath(collection, record.id), { collection, record });
        continue;
      }
      // The cursor stays before the document, so a version of the app that can read it pulls it.
      this.uncommittedQueryIds.delete(queryId);
      logError(`Validating ${collection}/${document.id}`, error);
    }
  }

  private followSharedObligations(obligationIds: ReadonlySet<string>): void {
    const previousIds = this.sharedObligationIds ?? obligationIds;
    for (const id of obligationIds) if (!previousIds.has(id)) this.newlySharedIds.add(id);
    for (const id of previousIds) {
      if (obligationIds.has(id)) continue;
      for (const collection of HISTORY_COLLECTIONS) {
        const queryId = getCursorId(collection, "obligationId", id);
        this.unsubscribers.get(queryId)?.();
        for (const queryIds of [this.unsubscribers, this.waitingQueryIds, this.uncommittedQueryIds])
          queryIds.delete(queryId);
      }
    }
    this.sharedObligationIds = obligationIds;
    this.hasNewSharedList = true;
    this.subscribeToSharedRows();
  }

  private async commitBuffer(): Promise<void> {
    const result = {
      records: [...this.bufferedRecords.values()],
      cursors: Array.from(this.uncommittedQueryIds, (id) => ({
        id,
        syncedAfter: this.serverTime - CURSOR_OVERLAP_MS,
      })),
      sharedObligationIds: this.hasNewSharedList ? this.sharedObligationIds : undefined,
      recoveredShards: this.unrecoveredShards,
    };
    this.bufferedRecords.clear();
    this.uncommittedQueryIds.clear();
    this.hasNewSharedList = false;
    this.unrecoveredShards = [];
    // Each commit builds on the previous one, so none may follow a failure.
    const commit = (this.lastCommit = this.lastCommit.then(() =>
      this.store.commitBatch(async (batch) =>
        this.isStopped ? undefined : stagePull(batch, result, this.store.services.getCurrentTime()),
      ),
    ));
    await commit;
    if (!this.isStopped && commit === this.lastCommit && this.waitingQueryIds.size === 0)
      this.observer.onCurrent();
  }

  private fail(error: unknown): void {
    if (this.isStopped) return;
    this.stop();
    this.observer.onFailure(error);
  }
}
