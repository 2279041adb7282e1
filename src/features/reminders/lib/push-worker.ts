import { z } from "zod";

import { addInboxEntries } from "@/data/commands/update-inbox";
import { type LocalValueDefinition, readLocalValue, writeLocalValue } from "@/data/local-values";
import type { Account, AccountWorker } from "@/data/session/account";
import { sortNewestFirst } from "@/domain/reminders/inbox";
import { type InboxEntry, pushPayloadSchema } from "@/domain/schemas/notice";
import { RetryTimer } from "@/lib/async/retry-timer";
import { createSerialQueue } from "@/lib/async/serial-queue";
import { withTimeout } from "@/lib/async/with-timeout";
import { logError } from "@/lib/log-error";
import type { PushDevice, PushMessage } from "@/services/notifications/push-queue";

import { getAlertReconciler } from "./account-reconciler";
import { describeNotice } from "./describe-notice";

const REQUEST_TIMEOUT_MS = 6_000;
/** Of a backlog, only the newest entries also become notifications. */
const MAXIMUM_NOTIFICATION_COUNT = 5;

/** Sign-out clears it, so every sign-in registers a new token. */
const REGISTRATION: LocalValueDefinition<{ token?: string; renewedOn?: string }> = {
  id: "pushRegistration",
  schema: z.object({ token: z.string(), renewedOn: z.string().optional() }),
  defaultValue: {},
};

function toInboxEntries(messages: readonly PushMessage[], currentTime: number): InboxEntry[] {
  return messages.flatMap(({ id, payload, createdAt }) => {
    const { data, error } = pushPayloadSchema.safeParse(payload);
    if (error) logError(`Validating pushMessages/${id}`, error);
    if (!data || data.kind === "sync") return [];
    return { ...data, kind: data.kind, createdAt: Math.min(createdAt, currentTime), isRead: false };
  });
}

async function presentEntries(account: Account, entries: readonly InboxEntry[]): Promise<void> {
  const { today, profile } = account.store.getState();
  const newestEntries = sortNewestFirst(entries).slice(0, MAXIMUM_NOTIFICATION_COUNT);
  for (const entry of newestEntries.reverse()) {
    const { id, obligationId } = entry;
    await getAlertReconciler(account).presentNotification({
      id,
      ...describeNotice(entry, { today, hidesAmounts: profile.hideAlertAmounts }),
      subject: { kind: "notice", ...(obligationId && { obligationId }) },
    });
  }
}

/** Registers the device, and turns its queued pushes into syncs, inbox entries and notifications. */
export function startPushWorker(account: Account): AccountWorker {
  const { userId, store, sync, services } = account;
  const { pushQueue } = services;
  const enqueue = createSerialQueue();
  const retryTimer = new RetryTimer(() => connectQueue());
  let unsubscribeFromQueue: (() => void) | undefined;
  let isStopped = false;

  const deleteMessages = (messages: readonly PushMessage[]): Promise<unknown> =>
    // A message that fails to be deleted is delivered again, and the inbox ignores its id.
    Promise.allSettled(messages.map((message) => pushQueue.deleteMessage(message.id)));

  const consumeMessages = async (messages: readonly PushMessage[]): Promise<void> => {
    if (isStopped || messages.length === 0) return;
    void sync.syncNow();
    const entries = toInboxEntries(messages, services.getCurrentTime());
    await presentEntries(account, await addInboxEntries(store, entries));
    await deleteMessages(messages);
  };

  // The server expires a registration that is not renewed.
  const renewRegistration = async (): Promise<PushDevice> => {
    const { today } = store.getState();
    const registration = readLocalValue(store.getState(), REGISTRATION);
    const token = registration.token ?? services.createId();
    if (!registration.token) await writeLocalValue(store, REGISTRATION, { token });
    if (registration.renewedOn !== today && !isStopped) {
      await withTimeout(pushQueue.registerDevice({ userId, token }), REQUEST_TIMEOUT_MS);
      await writeLocalValue(store, REGISTRATION, { token, renewedOn: today });
    }
    return { userId, token };
  };

  const handleFailure = (error: unknown): void => {
    unsubscribeFromQueue?.();
    unsubscribeFromQueue = undefined;
    if (isStopped) return;
    logError("Reading the push queue", error);
    retryTimer.scheduleRetry();
  };

  const connectQueue = (): void =>
    void enqueue(async () => {
      if (isStopped || sync.state.getState().status !== "synced") return;
      const device = await renewRegistration();
      if (isStopped) return;
      unsubscribeFromQueue ??= pushQueue.subscribeToMessages(
        device,
        (messages) =>
          consumeMessages(messages).then(() => retryTimer.resetBackoff(), handleFailure),
        handleFailure,
      );
    }).catch(handleFailure);

  const unsubscribeFromSync = sync.state.subscribe(connectQueue);
  connectQueue();

  return {
    stop() {
      isStopped = true;
      retryTimer.cancelRetry();
      unsubscribeFromSync();
      unsubscribeFromQueue?.();
    },
    async cleanUpForSignOut(retention) {
      const { token } = readLocalValue(store.getState(), REGISTRATION);
      // Deleting the account has removed its devices and messages.
      if (!token || retention === "none") return;
      await pushQueue.unregisterDevice({ userId, token });
      await deleteMessages(await pushQueue.fetchMessages({ userId, token }));
    },
    async runInBackground() {
      const consumption = enqueue(renewRegistration)
        .then(pushQueue.fetchMessages)
        .then(consumeMessages);
      await withTimeout(consumption, REQUEST_TIMEOUT_MS);
    },
  };
}
