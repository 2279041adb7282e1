import { create } from "zustand";

import { showSaveError, showToast } from "@/components/feedback/overlays";
import { snoozeAlert } from "@/data/commands/snooze-alert";
import type { Account } from "@/data/session/account";
import { toLocalDateTime } from "@/domain/calendar-date";
import { hasUnpaidDue } from "@/domain/reminders/unpaid-dues";
import { formatTime } from "@/lib/format-date";
import { i18n } from "@/lib/i18n";
import type { NotificationResponse } from "@/services/notifications/notification-scheduler";

/** The response that waits for `NotificationNavigator` to open its screen. */
export const usePendingResponse = create<{ response: NotificationResponse | null }>(() => ({
  response: null,
}));

/** Applies a snooze at once, even while the app is locked, and queues other responses for the UI. */
export function subscribeToNotificationResponses({ store, services }: Account): () => void {
  const unsubscribe = services.notificationScheduler.subscribeToResponses((response) => {
    const { obligationId = "", dueDate } = response.subject;
    const item = store.getState().itemsById.get(obligationId);
    if (response.action !== "snooze" || !item || !hasUnpaidDue(item, dueDate))
      return usePendingResponse.setState({ response });
    snoozeAlert(store, obligationId, dueDate).then((fireAt) => {
      const time = formatTime(toLocalDateTime(fireAt).slice(11));
      showToast(i18n.t("reminders:alert.snoozed", { time }));
    }, showSaveError);
  });
  return () => {
    unsubscribe();
    usePendingResponse.setState({ response: null });
  };
}
