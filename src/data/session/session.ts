import { z } from "zod";
import { createStore } from "zustand/vanilla";

import { STORAGE_KEY_PREFIX } from "@/data/persistence/account-storage";
import { parseStoredValue } from "@/data/persistence/storage-format";
import { AccountStore, type ChangeBuilder } from "@/data/store/account-store";
import { SyncEngine } from "@/data/sync/sync-engine";
import { createSerialQueue } from "@/lib/async/serial-queue";
import { withTimeout } from "@/lib/async/with-timeout";
import { logError } from "@/lib/log-error";
import type { CoreServices } from "@/services/core-services";
import type { Services } from "@/services/services";

import type { Account, AccountWorker, AccountWorkerFactory, SignOutRetention } from "./account";

const SESSION_KEY = `${STORAGE_KEY_PREFIX}session`;
/** Sign-out must finish offline, where a worker's remote clean-up hangs. */
const CLEAN_UP_TIMEOUT_MS = 4_000;
/** iOS allows a background task about 30 seconds. */
const BACKGROUND_SYNC_TIMEOUT_MS = 20_000;

const savedSessionSchema = z.object({ userId: z.string(), email: z.string() });
type SavedSession = z.infer<typeof savedSessionSchema>;

export interface SessionState<AvailableServices extends CoreServices = Services> {
  /** `failed`: local storage could not be read; `resume` tries again. */
  status: "loading" | "failed" | "ready";
  account: Account<AvailableServices> | null;
}

/** Opens and closes the device's one account. It starts from the saved uid, not from Firebase Auth. */
export class Session<AvailableServices extends CoreServices = Services> {
  readonly state = createStore<SessionState<AvailableServices>>(() => ({
    status: "loading",
    account: null,
  }));
  private readonly enqueue = createSerialQueue();
  private workers: AccountWorker[] = [];

  constructor(
    private readonly services: AvailableServices,
    private readonly workerFactories: readonly AccountWorkerFactory<AvailableServices>[],
  ) {}

  /** Opens the saved account, if there is one. Does nothing once the session is ready. */
  resume(): Promise<void> {
    return this.enqueue(async () => {
      if (this.state.getState().status === "ready") return;
      try {
        const savedSession = parseStoredValue(
          await this.services.storage.getItem(SESSION_KEY),
          savedSessionSchema,
        );
        if (savedSession) await this.openAccount(savedSession, "launch");
        else this.state.setState({ status: "ready" });
      } catch (error) {
        logError("Opening the saved account", error);
        this.state.setState({ status: "failed" });
      }
    });
  }

  async signIn(email: string, password: string): Promise<void> {
    const user = await this.services.auth.signIn(email, password);
    await this.enqueue(() => this.openAccount(user, "sign_in"));
  }

  /** Creates an account. `buildInitialChanges` is committed before any screen or worker sees it. */
  async signUp(email: string, password: string, buildInitialChanges: ChangeBuilder): Promise<void> {
    const user = await this.services.auth.signUp(email, password);
    this.services.auth
      .sendVerificationEmail()
      .catch((error) => logError("Sending the verification email", error));
    await this.enqueue(() => this.openAccount(user, "sign_up", buildInitialChanges));
  }

  /** Syncs and then lets each worker finish, with or without a mounted UI. */
  async runBackgroundTask(): Promise<void> {
    await this.resume();
    const { account } = this.state.getState();
    if (!account) return;
    await account.sync.refreshFromServer(BACKGROUND_SYNC_TIMEOUT_MS);
    for (const worker of this.workers)
      await worker
        .runInBackground?.()
        .catch((error) => logError("Running a worker in the background", error));
    await account.store.compactJournal();
  }

  private async openAccount(
    { userId, email }: SavedSession,
    openedBy: Account["openedBy"],
    buildInitialChanges?: ChangeBuilder,
  ): Promise<void> {
    if (this.state.getState().account) return;
    const { services } = this;
    // Completes a sign-out that could not write to a full disk.
    if (openedBy === "sign_in") await (await AccountStore.open(userId, services)).close("unsynced");
    const store = await AccountStore.open(userId, services);
    try {
      if (buildInitialChanges) await store.commitChanges(buildInitialChanges);
      if (openedBy !== "launch")
        await services.storage.setItem(SESSION_KEY, JSON.stringify({ userId, email }));
    } catch (error) {
      // A pending checkpoint of this store would overwrite the commits of the next attempt's.
      await store.close();
      throw error;
    }

    const sync = new SyncEngine(store, services);
    const signOut = (retention: SignOutRetention = "unsynced"): Promise<void> =>
      this.enqueue(() => this.closeAccount(account, retention));
    const account = { userId, email, openedBy, store, sync, services, signOut };
    this.workers = this.workerFactories.map((startWorker) => startWorker(account));
    this.state.setState({ status: "ready", account });
  }

  private async closeAccount(
    account: Account<AvailableServices>,
    retention: SignOutRetention,
  ): Promise<void> {
    if (this.state.getState().account !== account) return;
    account.sync.stop();
    const workers = this.workers.splice(0);
    workers.forEach((worker) => worker.stop());
    const cleanUps = workers.flatMap((worker) => worker.cleanUpForSignOut?.(retention) ?? []);
    await Promise.all(
      cleanUps.map((cleanUp) =>
        withTimeout(cleanUp, CLEAN_UP_TIMEOUT_MS).catch((error) =>
          logError("Cleaning up for sign-out", error),
        ),
      ),
    );
    try {
      await account.store.close(retention);
      await this.services.storage.multiRemove([SESSION_KEY]);
    } catch (error) {
      this.state.setState({ status: "failed", account: null });
      throw error;
    }
    // Firebase queues this behind its start-up request, which hangs while the backend does.
    this.services.auth.signOut().catch((error) => logError("Signing out of Firebase", error));
    this.state.setState({ account: null });
  }
}
