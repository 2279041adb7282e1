import { shallow } from "zustand/vanilla/shallow";

import { i18n } from "@/lib/i18n";
import type {
  NotificationRequest,
  NotificationResponse,
  NotificationScheduler,
} from "@/services/notifications/notification-scheduler";

import { deferDuringPress } from "./defer-during-press";
import { renderTray } from "./notification-tray";
import { readSystemState, updateSystemState } from "./system-state";

const POLL_INTERVAL_MS = 1_000;
const TRAY_CAPACITY = 50;

function omitRequest(requests: NotificationRequest[], id: string): NotificationRequest[] {
  return requests.filter((request) => request.id !== id);
}

/** Ends the current task, as a call to a native module does. A hidden tab would throttle a timer. */
function waitForNextTask(): Promise<unknown> {
  const { port1, port2 } = new MessageChannel();
  port2.postMessage(null);
  return new Promise((resolve) => (port1.onmessage = resolve)).finally(() => port1.close());
}

/** Local notifications in a page, with iOS's capacity. Those due while it was closed fire on load. */
export function createBrowserScheduler(): NotificationScheduler {
  let responseListener: ((response: NotificationResponse) => void) | undefined;

  // The tray shifts the app down, which would move a pressed control from under the pointer.
  const refreshTray = deferDuringPress(() =>
    renderTray(readSystemState(), ({ id, subject }, action) => {
      removeFromTray(id);
      if (!action) return;
      if (responseListener) responseListener({ action, subject });
      else updateSystemState({ unhandledResponse: { action, subject } });
    }),
  );

  const removeFromTray = (id: string): void => {
    updateSystemState({ delivered: omitRequest(readSystemState().delivered, id) });
    refreshTray();
  };

  const deliverDueRequests = (): void => {
    const { pending, delivered, status } = readSystemState();
    const dueRequests = pending.filter((request) => request.fireAt <= Date.now());
    if (dueRequests.length === 0) return;
    updateSystemState({ pending: pending.filter((request) => !dueRequests.includes(request)) });
    if (status !== "granted") return;
    updateSystemState({ delivered: [...delivered, ...dueRequests].slice(-TRAY_CAPACITY) });
    refreshTray();
  };

  refreshTray();
  deliverDueRequests();
  setInterval(deliverDueRequests, POLL_INTERVAL_MS);

  return {
    capacity: 60,
    requiresRearming: false,
    async getPermissions() {
      const { status, allowsExactAlarms } = readSystemState();
      return { status, allowsExactAlarms };
    },
    requestPermission: async () => updateSystemState({ status: readSystemState().promptResult }),
    requestExactAlarms: async () => updateSystemState({ allowsExactAlarms: true }),
    async applyLabels(appLabels) {
      const labels = { ...appLabels, dismiss: i18n.t("actions.close") };
      // Replacing the tray would drop a press in progress.
      if (shallow(labels, readSystemState().labels)) return;
      updateSystemState({ labels });
      refreshTray();
    },
    listPending: async () => readSystemState().pending,
    async scheduleNotification(request) {
      await waitForNextTask();
      const pending = [...omitRequest(readSystemState().pending, request.id), request];
      updateSystemState({ pending: pending.sort((left, right) => left.fireAt - right.fireAt) });
      deliverDueRequests();
    },
    async cancelNotification(id) {
      await waitForNextTask();
      // A throttled tab polls late, whereas a phone would have delivered these already.
      deliverDueRequests();
      updateSystemState({ pending: omitRequest(readSystemState().pending, id) });
    },
    listDelivered: async () => readSystemState().delivered,
    dismissNotification: async (id) => removeFromTray(id),
    async clearNotifications() {
      updateSystemState({ pending: [], delivered: [], unhandledResponse: undefined });
      refreshTray();
    },
    subscribeToResponses(listener) {
      const { unhandledResponse } = readSystemState();
      responseListener = listener;
      if (unhandledResponse) {
        updateSystemState({ unhandledResponse: undefined });
        listener(unhandledResponse);
      }
      return () => (responseListener = undefined);
    },
  };
}
