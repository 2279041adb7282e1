import type { AccountState } from "@/data/store/account-state";
import { RetryTimer } from "@/lib/async/retry-timer";
import { logError } from "@/lib/log-error";

import type { Account, AccountWorker } from "./account";

interface PendingRequest {
  /** Names the request in the log. */
  description: string;
  isPending(state: AccountState): boolean;
  /** Sends the request and records its outcome, which ends `isPending`. A rejection is retried. */
  sendRequest(): Promise<void>;
}

/** Sends a request that the local store marks as pending, until the server has answered it. */
export function startPendingRequestWorker(
  { store, services }: Account,
  { description, isPending, sendRequest }: PendingRequest,
): AccountWorker {
  const retryTimer = new RetryTimer(attemptRequest);
  let isSending = false;
  let isStopped = false;

  async function attemptRequest(): Promise<void> {
    if (isSending || !isPending(store.getState())) return;
    isSending = true;
    try {
      await sendRequest();
      retryTimer.resetBackoff();
    } catch (error) {
      logError(description, error);
      if (!isStopped) retryTimer.scheduleRetry();
    }
    isSending = false;
  }

  const unsubscribers = [
    store.state.subscribe((_, previousState) => !isPending(previousState) && attemptRequest()),
    services.deviceEvents.subscribeToConnectivity((isConnected) => isConnected && attemptRequest()),
  ];
  void attemptRequest();
  return {
    stop() {
      isStopped = true;
      retryTimer.cancelRetry();
      unsubscribers.forEach((unsubscribe) => unsubscribe());
    },
  };
}
