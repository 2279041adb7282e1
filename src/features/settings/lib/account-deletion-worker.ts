import type { Account, AccountWorker } from "@/data/session/account";
import { getDeletionStatusContract } from "@/domain/account/deletion-contracts";
import { RetryTimer } from "@/lib/async/retry-timer";

import { eraseAccountFromDevice } from "./account-deletion";

/**
 * Erases the account from this device once the server confirms that it was deleted. A device with
 * credentials listens to the tombstone. One without them asks a public function, because Firebase
 * revokes credentials in the same way after a password change, which must erase nothing.
 */
export function startAccountDeletionWorker(account: Account): AccountWorker {
  const { userId, sync, services } = account;
  const retryTimer = new RetryTimer(() => void checkForDeletion());
  let unsubscribeFromTombstone: (() => void) | undefined;
  let erasure: Promise<void> | undefined;
  let isStopped = false;

  const eraseAccount = (): void => {
    if (!isStopped) erasure ??= eraseAccountFromDevice(account);
  };
  const scheduleRetry = (): void => {
    if (!isStopped) retryTimer.scheduleRetry();
  };

  const subscribeToTombstone = (): (() => void) =>
    services.database.subscribe(
      { collection: "deletedAccounts", field: "id", operator: "==", value: userId },
      {
        onSnapshot: (snapshot) => snapshot.listIds().length > 0 && eraseAccount(),
        onDisconnect: () => undefined,
        onError() {
          unsubscribeFromTombstone = undefined;
          scheduleRetry();
        },
      },
    );

  async function checkForDeletion(): Promise<void> {
    if (sync.state.getState().status === "unauthenticated") {
      await services.callFunction(getDeletionStatusContract, { userId }).then(({ isDeleted }) => {
        retryTimer.resetBackoff();
        if (isDeleted) eraseAccount();
      }, scheduleRetry);
    } else if (services.auth.getCurrentUser()?.userId === userId) {
      unsubscribeFromTombstone ??= subscribeToTombstone();
    }
    await erasure;
  }

  const unsubscribers = [
    services.auth.subscribeToUser((user) => user && checkForDeletion()),
    sync.state.subscribe(checkForDeletion),
    services.deviceEvents.subscribeToActivity(
      (activity) => activity === "active" && checkForDeletion(),
    ),
  ];
  return {
    stop() {
      isStopped = true;
      retryTimer.cancelRetry();
      unsubscribeFromTombstone?.();
      unsubscribers.forEach((unsubscribe) => unsubscribe());
    },
    runInBackground: checkForDeletion,
  };
}
