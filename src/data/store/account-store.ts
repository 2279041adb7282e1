import { type StoreApi, createStore } from "zustand/vanilla";

import { scopeStorage } from "@/data/persistence/account-storage";
import { ShardStore } from "@/data/persistence/shard-store";
import { toCalendarDate } from "@/domain/calendar-date";
import { createSerialQueue } from "@/lib/async/serial-queue";
import { logError } from "@/lib/log-error";
import type { CoreServices } from "@/services/core-services";

import type { AccountState, ChangeSet, History } from "./account-state";
import { deriveItems, deriveTableState } from "./derive-state";
import { LocalDatabase } from "./local-database";
import { stageLocalRepair } from "./recovery";
import { discardSyncedData } from "./retention";
import { stageChanges } from "./stage-changes";
import { refreshSummaries, stageSummaries } from "./summaries";
import { EAGER_TABLES } from "./tables";
import { WriteBatch } from "./write-batch";

/** The journal is folded into the shards once no write has occurred for this long. */
const CHECKPOINT_IDLE_MS = 3_000;
/** A journal of this length is folded without waiting for idleness. */
const MAXIMUM_JOURNAL_LENGTH = 200;

export type StoreServices = Pick<CoreServices, "storage" | "createId" | "getCurrentTime">;

/** Runs inside the write queue, so `state` cannot change before its result is committed. */
export type ChangeBuilder = (state: AccountState) => ChangeSet | Promise<ChangeSet>;

/** One account's local data. The UI, sync and the background task share one instance and one queue. */
export class AccountStore {
  readonly state: StoreApi<AccountState>;
  private readonly enqueue = createSerialQueue();
  private checkpointTimer: ReturnType<typeof setTimeout> | undefined;
  private isClosed = false;

  private constructor(
    readonly database: LocalDatabase,
    readonly services: StoreServices,
  ) {
    // `open` completes the state with `today` and the items before it returns the store.
    const initialState = {
      userId: database.userId,
      historyVersion: 0,
      ...deriveTableState(database, EAGER_TABLES),
    };
    this.state = createStore(() => initialState as AccountState);
    database.shards.onDamage = () => this.state.setState({ isRecovering: true });
  }

  static async open(userId: string, services: StoreServices): Promise<AccountStore> {
    const shards = await ShardStore.open(scopeStorage(services.storage, userId));
    await shards.loadShards(EAGER_TABLES);
    // Summaries are recomputed locally, so their loss needs no download.
    shards.damagedShards.delete("summaries");
    const store = new AccountStore(new LocalDatabase(shards, userId), services);
    await store.refreshToday();
    if (shards.damagedShards.size > 0)
      await store
        .commitBatch((batch) => stageLocalRepair(batch, services.getCurrentTime()))
        .catch((error) => logError("Repairing the local store", error));
    return store;
  }

  getState(): AccountState {
    return this.state.getState();
  }

  /** Validates and durably stores the user's changes. Resolves without waiting for the network. */
  commitChanges(changes: ChangeSet | ChangeBuilder): Promise<void> {
    return this.commitBatch(async (batch) => {
      const state = this.getState();
      await stageChanges(
        batch,
        state,
        typeof changes === "function" ? await changes(state) : changes,
        this.services,
      );
    });
  }

  /** Commits what `stage` writes to the batch, without validation or outbox entries. For sync. */
  commitBatch(stage: (batch: WriteBatch) => Promise<void>): Promise<void> {
    return this.enqueue(async () => {
      if (this.isClosed) throw new Error(`The store of user ${this.database.userId} is closed`);
      await this.applyCurrentDate();
      const batch = new WriteBatch(this.database);
      await stage(batch);
      const histories = await stageSummaries(batch, this.getState().today);
      const mutations = batch.listMutations();
      const { recoveredShards } = batch;
      if (recoveredShards.length > 0)
        await this.database.shards.writeCheckpoint(mutations, { recoveredShards });
      else if (mutations.length > 0) await this.database.shards.commitMutations(mutations);
      else return;

      histories.forEach((history, id) => this.database.histories.set(id, history));
      this.scheduleCheckpoint();
      this.state.setState(({ itemsById, historyVersion }) => ({
        ...deriveTableState(this.database, [...batch.tableChanges.keys()]),
        ...(histories.size > 0 && {
          ...deriveItems(this.database, [...histories.keys()], itemsById),
          historyVersion: historyVersion + 1,
        }),
      }));
    });
  }

  /**
   * Loads the histories of `obligationIds`, or of the whole account, and returns a lookup of their
   * current rows. Rejects with `RecoveryPendingError` rather than return an incomplete history.
   */
  async loadHistories(
    obligationIds?: readonly string[],
  ): Promise<(obligationId: string) => History> {
    if (await this.database.loadHistories(obligationIds)) {
      this.state.setState(({ historyVersion }) => ({ historyVersion: historyVersion + 1 }));
    }
    this.database.assertUndamaged(obligationIds);
    return (obligationId) => this.database.getHistory(obligationId);
  }

  async loadHistory(obligationId: string): Promise<History> {
    return (await this.loadHistories([obligationId]))(obligationId);
  }

  /** Moves `today` to the device's date and recomputes the summaries if it has changed. */
  refreshToday(): Promise<void> {
    return this.enqueue(() => this.applyCurrentDate());
  }

  /** Resolves once every write requested so far has finished. */
  waitForWrites(): Promise<void> {
    return this.enqueue(() => Promise.resolve());
  }

  /** Folds the journal into the shards. A failure loses nothing, since the journal stays. */
  compactJournal(): Promise<void> {
    clearTimeout(this.checkpointTimer);
    return this.enqueue(async () => {
      if (!this.isClosed && this.database.shards.isDirty)
        await this.database.shards.writeCheckpoint();
    }).catch((error) => logError("Compacting the journal", error));
  }

  /** Finishes queued writes and refuses later ones. `retention` selects what stays in storage. */
  close(retention: "all" | "unsynced" | "none" = "all"): Promise<void> {
    return this.enqueue(async () => {
      this.isClosed = true;
      clearTimeout(this.checkpointTimer);
      if (retention === "none") await this.database.shards.removeAllValues();
      if (retention === "unsynced")
        await discardSyncedData(this.database, this.services.getCurrentTime());
    });
  }

  private async applyCurrentDate(): Promise<void> {
    const today = toCalendarDate(this.services.getCurrentTime());
    if (this.isClosed || today === this.getState().today) return;
    if (await refreshSummaries(this.database, today)) this.scheduleCheckpoint();
    this.state.setState({
      today,
      ...deriveItems(this.database, [...this.database.getTable("obligations").keys()]),
    });
  }

  private scheduleCheckpoint(): void {
    clearTimeout(this.checkpointTimer);
    const delayMs =
      this.database.shards.journalLength >= MAXIMUM_JOURNAL_LENGTH ? 0 : CHECKPOINT_IDLE_MS;
    this.checkpointTimer = setTimeout(() => this.compactJournal(), delayMs);
  }
}
