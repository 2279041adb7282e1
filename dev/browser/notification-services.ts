import type { FirebaseClient } from "@/services/firebase/firebase-client";
import type { NotificationServices } from "@/services/notifications/notification-services";

export function createBrowserNotificationServices(_firebase: FirebaseClient): NotificationServices {
  return {
    defineBackgroundTask: (runBackgroundTask) => Object.assign(window, { runBackgroundTask }),
  };
}
