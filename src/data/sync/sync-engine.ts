import { createStore } from "zustand/vanilla";

import type { AccountStore } from "@/data/store/account-store";
import { RetryTimer } from "@/lib/async/retry-timer";
import { withTimeout } from "@/lib/async/with-timeout";
import { logError } from "@/lib/log-error";
import { AuthError } from "@/services/auth-gateway";
import type { CoreServices } from "@/services/core-services";
import { PermissionDeniedError } from "@/services/remote-database";

import { PullSession } from "./pull-session";
import { uploadOutbox } from "./upload-outbox";

/** The status becomes `offline` once the pull has waited this long for the server. */
const OFFLINE_DELAY_MS = 8_000;
/** A pull that has waited this long is restarted. It doubles each time, so a slow download finishes. */
const INITIAL_STALL_TIMEOUT_MS = 20_000;
const MAXIMUM_STALL_TIMEOUT_MS = 10 * 60_000;

/** `unauthenticated`: Firebase no longer holds this user's credentials, so syncing needs a sign-in. */
export type SyncStatus = "syncing" | "synced" | "offline" | "unauthenticated";

type SyncServices = Pick<CoreServices, "auth" | "database" | "deviceEvents">;

/** Keeps an account's listeners open and its outbox uploading, and retries both with backoff. */
export class SyncEngine {
  readonly state = createStore<{ status: SyncStatus }>(() => ({ status: "syncing" }));
  private readonly pullRetry = new RetryTimer(() => this.restartPull());
  private readonly uploadRetry = new RetryTimer(() => this.startUpload());
  private readonly unsubscribers: (() => void)[];
  private readonly receiptObligationIds = new Set<string>();
  private credentials: "unresolved" | "valid" | "missing" = "unresolved";
  private session: PullSession | undefined;
  /** Identifies the latest `restartPull`, so that a superseded one opens no session. */
  private pullAttempt = 0;
  private waitTimers: ReturnType<typeof setTimeout>[] = [];
  private isPullCurrent = false;
  /** Whether the latest attempt has failed or has waited longer than `OFFLINE_DELAY_MS`. */
  private isPullStalled = false;
  private isUnreachable = false;
  private isUploading = false;
  private isStopped = false;

  constructor(
    private readonly store: AccountStore,
    private readonly services: SyncServices,
  ) {
    let wasConnected = true;
    this.markPullWaiting();
    this.unsubscribers = [
      services.auth.subscribeToUser((user) => {
        this.credentials = user?.userId === store.database.userId ? "valid" : "missing";
        void this.restartPull();
        void this.startUpload();
      }),
      services.deviceEvents.subscribeToConnectivity((isConnected) => {
        const isRegained = isConnected && !wasConnected;
        wasConnected = isConnected;
        // A stream that spans a disconnection can appear current and never deliver again.
        if (isRegained) void this.restartPull(true);
        if (isConnected) return this.retryNow();
        this.isUnreachable = true;
        this.markPullWaiting();
      }),
      services.deviceEvents.subscribeToActivity(
        (activity) => activity === "active" && this.retryNow(),
      ),
      store.state.subscribe((state, previousState) => {
        const { session } = this;
        if (
          session &&
          [...store.database.shards.damagedShards].some(
            (shard) => !session.recoveringShards.includes(shard),
          )
        )
          void this.restartPull();
        if (state.pendingChangeCount > previousState.pendingChangeCount) void this.startUpload();
        this.publishStatus();
      }),
    ];
  }

  /** Retries at once, and resolves to whether everything was uploaded and pulled within `timeoutMs`. */
  async syncNow(timeoutMs = 15_000): Promise<boolean> {
    this.retryNow();
    let unsubscribe: (() => void) | undefined;
    const settled = new Promise<boolean>((resolve) => {
      const checkStatus = ({ status }: { status: SyncStatus }): void => {
        if (status === "synced" || status === "unauthenticated") resolve(status === "synced");
      };
      unsubscribe = this.state.subscribe(checkStatus);
      checkStatus(this.state.getState());
    });
    return withTimeout(settled, timeoutMs)
      .catch(() => false)
      .finally(unsubscribe);
  }

  /** Like `syncNow`, but opens new listeners, since those of a suspended app only appear current. */
  refreshFromServer(timeoutMs?: number): Promise<boolean> {
    void this.restartPull(true);
    return this.syncNow(timeoutMs);
  }

  /** Starts pulling the receipts of the shared obligations among `obligationIds`, which launch skips. */
  followReceipts(obligationIds: Iterable<string> = this.store.getState().itemsById.keys()): void {
    for (const id of obligationIds) this.receiptObligationIds.add(id);
    this.session?.subscribeToSharedRows();
  }

  stop(): void {
    this.isStopped = true;
    this.unsubscribers.forEach((unsubscribe) => unsubscribe());
    this.stopPull();
    this.uploadRetry.cancelRetry();
  }

  private retryNow(): void {
    // Restarting an attempt that is under way would let frequent requests starve the pull.
    if (this.isPullStalled) void this.restartPull();
    void this.startUpload();
  }

  private async startUpload(): Promise<void> {
    if (this.isStopped || this.isUploading || this.credentials !== "valid") return;
    this.isUploading = true;
    try {
      while (this.store.getState().pendingChangeCount > 0)
        await uploadOutbox(this.store, this.services);
      this.uploadRetry.resetBackoff();
    } catch {
      if (!this.isStopped) this.uploadRetry.scheduleRetry();
    }
    this.isUploading = false;
    this.publishStatus();
  }

  private stopPull(): void {
    this.pullAttempt++;
    this.session?.stop();
    this.session = undefined;
    this.isPullCurrent = false;
    this.pullRetry.cancelRetry();
    this.clearWaitTimers();
  }

  private async restartPull(needsNewConnection = this.isUnreachable): Promise<void> {
    if (this.isStopped) return;
    this.stopPull();
    this.isPullStalled = false;
    this.markPullWaiting();
    if (this.credentials !== "valid") return;
    const attempt = this.pullAttempt;
    try {
      const serverTime = await this.services.auth.refreshToken();
      if (needsNewConnection && attempt === this.pullAttempt)
        await this.services.database.resetConnection();
      await this.store.waitForWrites();
      if (attempt !== this.pullAttempt) return;
      this.session = new PullSession(this.store, this.services.database, serverTime, {
        needsReceipts: (obligationId) => this.receiptObligationIds.has(obligationId),
        onCurrent: () => this.markPullCurrent(),
        onWaiting: () => this.markPullWaiting(),
        onFailure: (error) => this.handlePullFailure(error),
      });
    } catch (error) {
      if (attempt === this.pullAttempt) this.handlePullFailure(error);
    }
  }

  private handlePullFailure(error?: unknown): void {
    this.stopPull();
    this.isPullStalled = true;
    // A listener on a shared obligation is denied when the share ends; the next pull removes it.
    const isDenied = error instanceof PermissionDeniedError;
    if (!isDenied) this.isUnreachable = true;
    if (error instanceof AuthError) {
      if (error.code === "session_expired" || error.code === "invalid_credentials")
        this.credentials = "missing";
    } else if (error && !isDenied) {
      logError("Pulling remote changes", error);
    }
    if (this.credentials === "valid") this.pullRetry.scheduleRetry();
    this.publishStatus();
  }

  private markPullWaiting(): void {
    this.isPullCurrent = false;
    if (this.waitTimers.length === 0) {
      const stallTimeoutMs = Math.min(
        INITIAL_STALL_TIMEOUT_MS * 2 ** this.pullRetry.failureCount,
        MAXIMUM_STALL_TIMEOUT_MS,
      );
      const markUnreachable = (): void => {
        this.isUnreachable = this.isPullStalled = true;
        this.publishStatus();
      };
      this.waitTimers = [
        setTimeout(markUnreachable, OFFLINE_DELAY_MS),
        setTimeout(() => this.handlePullFailure(), stallTimeoutMs),
      ];
    }
    this.publishStatus();
  }

  private markPullCurrent(): void {
    const wasUnreachable = this.isUnreachable;
    this.isPullCurrent = true;
    this.isUnreachable = this.isPullStalled = false;
    this.clearWaitTimers();
    this.pullRetry.resetBackoff();
    if (wasUnreachable) void this.startUpload();
    this.publishStatus();
  }

  private clearWaitTimers(): void {
    this.waitTimers.forEach((timer) => clearTimeout(timer));
    this.waitTimers = [];
  }

  private getStatus(): SyncStatus {
    if (this.credentials === "missing") return "unauthenticated";
    if (this.isUnreachable || this.uploadRetry.failureCount > 1) return "offline";
    return this.isPullCurrent && this.store.getState().pendingChangeCount === 0
      ? "synced"
      : "syncing";
  }

  private publishStatus(): void {
    const status = this.getStatus();
    if (status !== this.state.getState().status) this.state.setState({ status });
  }
}
