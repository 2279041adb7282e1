import type {
  NotificationLabels,
  NotificationPermissions,
  NotificationRequest,
  NotificationResponse,
} from "@/services/notifications/notification-scheduler";

export const SYSTEM_STATE_KEY = "siloy-dev/notifications";

/** What a phone's operating system would hold. It is in localStorage, so it survives a reload. */
export interface SystemState extends NotificationPermissions {
  /** The status that a permission request results in. */
  promptResult: "granted" | "denied";
  labels?: NotificationLabels & { dismiss: string };
  pending: NotificationRequest[];
  /** The notifications in the tray, oldest first. */
  delivered: NotificationRequest[];
  unhandledResponse?: NotificationResponse;
}

const INITIAL_STATE: SystemState = {
  status: "granted",
  allowsExactAlarms: true,
  promptResult: "granted",
  pending: [],
  delivered: [],
};

export function readSystemState(): SystemState {
  return { ...INITIAL_STATE, ...JSON.parse(localStorage.getItem(SYSTEM_STATE_KEY) ?? "{}") };
}

export function updateSystemState(changes: Partial<SystemState>): void {
  localStorage.setItem(SYSTEM_STATE_KEY, JSON.stringify({ ...readSystemState(), ...changes }));
}

/** Simulates changing the system settings and then returning to the app. */
export function setBrowserPermissions(permissions: Partial<NotificationPermissions>): void {
  updateSystemState(permissions);
  document.dispatchEvent(new Event("visibilitychange"));
}
