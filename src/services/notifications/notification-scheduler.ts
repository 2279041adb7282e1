export interface NotificationPermissions {
  /** `undetermined`: the system will show its prompt when asked. */
  status: "undetermined" | "granted" | "denied";
  /** False when Android may deliver alerts late. */
  allowsExactAlarms: boolean;
}

/** What a notification is about. Only the kind `due` has action buttons; `notice` has no sound. */
interface NotificationSubject {
  kind: "due" | "summary" | "notice" | "test";
  obligationId?: string;
  /** The latest due that the notification's amount includes. */
  dueDate?: string;
}

export interface NotificationText {
  title: string;
  body: string;
}

export interface NotificationRequest extends NotificationText {
  id: string;
  /** In ms since the Unix epoch. */
  fireAt: number;
  subject: NotificationSubject;
}

export const NOTIFICATION_ACTIONS = ["recordPayment", "snooze"] as const;
type NotificationAction = (typeof NOTIFICATION_ACTIONS)[number];

export interface NotificationResponse {
  action: NotificationAction | "open";
  subject: NotificationSubject;
}

/** The text of the action buttons and the names of Android's channels. */
export type NotificationLabels = Record<
  NotificationAction | "reminderChannel" | "noticeChannel",
  string
>;

/** The device's local notifications. */
export interface NotificationScheduler {
  /** The maximum number of pending requests. */
  capacity: number;
  /** Whether `listPending` can include requests whose alarms the system has dropped. */
  requiresRearming: boolean;
  getPermissions(): Promise<NotificationPermissions>;
  requestPermission(): Promise<unknown>;
  /** Opens Android's setting and resolves when the user returns. */
  requestExactAlarms(): Promise<unknown>;
  /** Must have resolved once before `scheduleNotification` is called. */
  applyLabels(labels: NotificationLabels): Promise<void>;
  listPending(): Promise<NotificationRequest[]>;
  /** Replaces a pending request with the same id. A `fireAt` that has passed fires immediately. */
  scheduleNotification(request: NotificationRequest): Promise<unknown>;
  cancelNotification(id: string): Promise<void>;
  /** Returns the delivered notifications that are still in the tray. */
  listDelivered(): Promise<NotificationRequest[]>;
  /** Removes a delivered notification from the tray. An unknown `id` is ignored. */
  dismissNotification(id: string): Promise<void>;
  /** Removes pending requests, delivered notifications and an unhandled response. */
  clearNotifications(): Promise<void>;
  /** Delivers each response once, starting with the one that launched the app. */
  subscribeToResponses(listener: (response: NotificationResponse) => void): () => void;
}
