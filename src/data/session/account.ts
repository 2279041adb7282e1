import type { AccountStore } from "@/data/store/account-store";
import type { SyncEngine } from "@/data/sync/sync-engine";
import type { CoreServices } from "@/services/core-services";
import type { Services } from "@/services/services";

/** What sign-out leaves on the device: the unsynced changes and loss notices, or nothing for a deleted account. */
export type SignOutRetention = "unsynced" | "none";

/** The signed-in user's open account. */
export interface Account<AvailableServices extends CoreServices = Services> {
  userId: string;
  email: string;
  /** How the account was opened: with a password just now, or from the saved session at launch. */
  openedBy: "sign_up" | "sign_in" | "launch";
  store: AccountStore;
  sync: SyncEngine;
  services: AvailableServices;
  signOut(retention?: SignOutRetention): Promise<void>;
}

/** A process without UI that runs for as long as an account is open. */
export interface AccountWorker {
  /** Removes the worker's subscriptions and timers. */
  stop(): void;
  /** Runs after `stop`, while the store is open and Firebase is still signed in. */
  cleanUpForSignOut?(retention: SignOutRetention): Promise<void>;
  /** Finishes the worker's outstanding work. The background task calls it after syncing. */
  runInBackground?(): Promise<void>;
}

export type AccountWorkerFactory<AvailableServices extends CoreServices = Services> = (
  account: Account<AvailableServices>,
) => AccountWorker;
