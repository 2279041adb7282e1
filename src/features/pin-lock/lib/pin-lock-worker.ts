import { closeDialog, closeSheet, closeToast, showToast } from "@/components/feedback/overlays";
import type { Account, AccountWorker } from "@/data/session/account";
import { i18n } from "@/lib/i18n";
import { logError } from "@/lib/log-error";

import { getPinLock } from "./pin-lock";

/**
 * Locks at launch and after the background timeout. The PIN is removed by the next sign-in rather
 * than by sign-out: otherwise killing the app during "Forgot PIN" would reopen the account unlocked.
 */
export function startPinLockWorker(account: Account): AccountWorker {
  const lock = getPinLock(account);
  if (account.openedBy === "launch") void lock.loadRecord();
  else
    lock.resetAfterSignIn().then(
      (hadPin) => hadPin && showToast(i18n.t("pinLock:clearedBySignIn")),
      (error) => logError("Removing the PIN after sign-in", error),
    );
  const unsubscribe = account.services.deviceEvents.subscribeToActivity((activity) =>
    lock.handleActivity(activity),
  );
  return {
    stop() {
      unsubscribe();
      // An overlay that the lock concealed would otherwise appear on the sign-in screen.
      closeDialog();
      closeSheet();
      closeToast();
    },
  };
}
