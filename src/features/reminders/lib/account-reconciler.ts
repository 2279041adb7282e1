import { AlertReconciler } from "@/data/reminders/alert-reconciler";
import type { Account } from "@/data/session/account";

const reconcilers = new WeakMap<Account, AlertReconciler>();

/** Returns the one reconciler of an open account, which its workers and screens share. */
export function getAlertReconciler(account: Account): AlertReconciler {
  let reconciler = reconcilers.get(account);
  if (!reconciler) {
    reconciler = new AlertReconciler(account.store, account.services.notificationScheduler);
    reconcilers.set(account, reconciler);
  }
  return reconciler;
}
