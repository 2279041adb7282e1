import { evictInboxOverflow, recordElapsedReminders } from "@/data/commands/update-inbox";
import type { Account, AccountWorker } from "@/data/session/account";
import { MILLISECONDS_PER_MINUTE } from "@/domain/reminders/wall-clock";
import { i18n } from "@/lib/i18n";
import { logError } from "@/lib/log-error";

import { getAlertReconciler } from "./account-reconciler";
import { subscribeToNotificationResponses } from "./notification-responses";

/** Polling this long after each minute lets the system deliver that minute's alerts first. */
const POLL_OFFSET_MS = 2_000;

const PLAN_INPUTS = [
  "items",
  "reminders",
  "profile",
  "localValues",
  "hasCompletedPull",
  "isRecovering",
] as const;

/** Reconciles alerts whenever their inputs change, and enters elapsed ones in the inbox. */
export function startReminderWorker(account: Account): AccountWorker {
  const { store, services } = account;
  const reconciler = getAlertReconciler(account);
  const reconcileAlerts = (): void => void reconciler.reconcileAlerts();
  const logInboxError = (error: unknown): void => logError("Updating the inbox", error);
  let pollTimer: ReturnType<typeof setTimeout>;
  /** The earliest alert planned since the inbox was last updated. */
  let earliestFireAt = Infinity;

  const updateInbox = (): Promise<void> => {
    earliestFireAt = Infinity;
    return recordElapsedReminders(store).catch(logInboxError);
  };
  const refreshAll = async (): Promise<void> => {
    await Promise.all([updateInbox(), reconciler.refreshAlerts()]);
  };
  // No event reports a change of the clock or the time zone. The poll also retries a failed run.
  const schedulePoll = (): void => {
    const elapsedMs = (services.getCurrentTime() - POLL_OFFSET_MS) % MILLISECONDS_PER_MINUTE;
    pollTimer = setTimeout(() => {
      if (services.getCurrentTime() >= earliestFireAt) void refreshAll();
      else reconcileAlerts();
      schedulePoll();
    }, MILLISECONDS_PER_MINUTE - elapsedMs);
  };

  i18n.on("languageChanged", reconcileAlerts);
  const unsubscribers = [
    () => i18n.off("languageChanged", reconcileAlerts),
    reconciler.state.subscribe(({ plannedRequests }) =>
      plannedRequests?.forEach(({ fireAt }) => (earliestFireAt = Math.min(earliestFireAt, fireAt))),
    ),
    store.state.subscribe((state, previousState) => {
      if (PLAN_INPUTS.some((field) => state[field] !== previousState[field])) reconcileAlerts();
      if (state.inbox.length > previousState.inbox.length)
        evictInboxOverflow(store).catch(logInboxError);
    }),
    services.deviceEvents.subscribeToActivity((activity) => activity === "active" && refreshAll()),
    subscribeToNotificationResponses(account),
  ];
  void refreshAll();
  schedulePoll();

  return {
    stop() {
      reconciler.stop();
      clearTimeout(pollTimer);
      unsubscribers.forEach((unsubscribe) => unsubscribe());
    },
    cleanUpForSignOut: () => reconciler.clearAlerts(),
    runInBackground: refreshAll,
  };
}
