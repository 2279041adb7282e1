import { Platform } from "react-native";

import * as Notifications from "expo-notifications";

import {
  NOTIFICATION_ACTIONS,
  type NotificationPermissions,
  type NotificationRequest,
  type NotificationScheduler,
} from "./notification-scheduler";

/** iOS keeps 64 pending requests, and Android throws past 500 alarms. */
const IOS_CAPACITY = 60;
const ANDROID_CAPACITY = 400;
const REMINDER_CHANNEL_ID = "reminders";
const NOTICE_CHANNEL_ID = "notices";
const DUE_CATEGORY_ID = "due";
/** iOS truncates a trigger's date to seconds and rejects one that is not in the future. */
const MINIMUM_TRIGGER_DELAY_MS = 2_000;

type RequestData = Pick<NotificationRequest, "fireAt" | "subject">;

function toExpoRequest(request: NotificationRequest): Notifications.NotificationRequestInput {
  const { id, title, body, fireAt, subject } = request;
  const isNotice = subject.kind === "notice";
  const channelId = isNotice ? NOTICE_CHANNEL_ID : REMINDER_CHANNEL_ID;
  return {
    identifier: id,
    content: {
      title,
      body,
      // iOS lists a date trigger as an interval without its origin, so `data` repeats `fireAt`.
      data: { fireAt, subject } satisfies RequestData,
      sound: !isNotice,
      ...(subject.kind === "due" && { categoryIdentifier: DUE_CATEGORY_ID }),
    },
    trigger:
      fireAt - Date.now() < MINIMUM_TRIGGER_DELAY_MS
        ? { channelId }
        : { type: Notifications.SchedulableTriggerInputTypes.DATE, date: fireAt, channelId },
  };
}

function fromExpoRequest({
  identifier,
  content,
}: Notifications.NotificationRequest): NotificationRequest {
  const { fireAt = 0, subject = { kind: "summary" } }: Partial<RequestData> = content.data ?? {};
  return { id: identifier, title: content.title ?? "", body: content.body ?? "", fireAt, subject };
}

async function getPermissionStatus(): Promise<NotificationPermissions["status"]> {
  const { status, granted, canAskAgain } = await Notifications.getPermissionsAsync();
  // Android 13 and later report `denied` before the first prompt; only `canAskAgain` differs.
  if (status !== "granted") return canAskAgain && !granted ? "undetermined" : "denied";
  if (Platform.OS !== "android") return "granted";
  const channel = await Notifications.getNotificationChannelAsync(REMINDER_CHANNEL_ID);
  return channel?.importance === Notifications.AndroidImportance.NONE ? "denied" : "granted";
}

export function createExpoNotificationScheduler(): NotificationScheduler {
  const isAndroid = Platform.OS === "android";
  return {
    capacity: isAndroid ? ANDROID_CAPACITY : IOS_CAPACITY,
    requiresRearming: isAndroid,
    getPermissions: async () => ({
      status: await getPermissionStatus(),
      allowsExactAlarms: (await Notifications.getExactAlarmPermissionsAsync()).granted,
    }),
    requestPermission: () =>
      Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } }),
    requestExactAlarms: () => Notifications.requestExactAlarmPermissionsAsync(),
    async applyLabels(labels) {
      if (isAndroid) {
        await Notifications.setNotificationChannelAsync(REMINDER_CHANNEL_ID, {
          name: labels.reminderChannel,
          importance: Notifications.AndroidImportance.HIGH,
          enableVibrate: true,
        });
        await Notifications.setNotificationChannelAsync(NOTICE_CHANNEL_ID, {
          name: labels.noticeChannel,
          importance: Notifications.AndroidImportance.DEFAULT,
          sound: null,
        });
      }
      await Notifications.setNotificationCategoryAsync(
        DUE_CATEGORY_ID,
        NOTIFICATION_ACTIONS.map((identifier) => ({
          identifier,
          buttonTitle: labels[identifier],
          // A terminated app receives no response to an action that does not open it.
          options: { opensAppToForeground: true },
        })),
      );
    },
    listPending: async () =>
      (await Notifications.getAllScheduledNotificationsAsync()).map(fromExpoRequest),
    scheduleNotification: (request) =>
      Notifications.scheduleNotificationAsync(toExpoRequest(request)),
    cancelNotification: (id) => Notifications.cancelScheduledNotificationAsync(id),
    listDelivered: async () =>
      (await Notifications.getPresentedNotificationsAsync()).map(({ request }) =>
        fromExpoRequest(request),
      ),
    dismissNotification: (id) => Notifications.dismissNotificationAsync(id),
    async clearNotifications() {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
      Notifications.clearLastNotificationResponse();
    },
    subscribeToResponses(listener) {
      const handleResponse = (response: Notifications.NotificationResponse): void => {
        const { id, subject } = fromExpoRequest(response.notification.request);
        const action = NOTIFICATION_ACTIONS.find((name) => name === response.actionIdentifier);
        Notifications.clearLastNotificationResponse();
        // Android leaves a notification in the tray after a press on one of its actions.
        if (action) void Notifications.dismissNotificationAsync(id);
        listener({ action: action ?? "open", subject });
      };
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) handleResponse(launchResponse);
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },
  };
}
