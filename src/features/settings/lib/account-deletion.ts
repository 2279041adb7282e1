import { showToast } from "@/components/feedback/overlays";
import type { Account } from "@/data/session/account";
import { deleteAccountContract } from "@/domain/account/deletion-contracts";
import { getPinLock } from "@/features/pin-lock/lib/pin-lock";
import { i18n } from "@/lib/i18n";
import { logError } from "@/lib/log-error";

const DELETION_TIMEOUT_MS = 60_000;

const requestsByAccount = new WeakMap<Account, Promise<unknown>>();

/** Asks the server to delete the account. The user must have re-entered the password just before. */
export async function requestAccountDeletion(account: Account): Promise<void> {
  const request = account.services.callFunction(
    deleteAccountContract,
    {},
    { timeoutMs: DELETION_TIMEOUT_MS },
  );
  requestsByAccount.set(account, request);
  await request;
}

/** Removes a deleted account's data, files, alerts and PIN from this device. Idempotent; never rejects. */
export async function eraseAccountFromDevice(account: Account): Promise<void> {
  // The tombstone arrives before this device's own request ends, when the email is still registered.
  await Promise.allSettled([requestsByAccount.get(account)]);
  try {
    await account.signOut("none");
    // The PIN is removed last, so that an interruption cannot leave the data unlocked.
    await getPinLock(account).removePin();
    showToast(i18n.t("settings:deletion.deleted"));
  } catch (error) {
    logError(`Erasing user ${account.userId} from the device`, error);
  }
}
