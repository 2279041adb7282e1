import type { FirebaseClient } from "@/services/firebase/firebase-client";
import type { NotificationServices } from "@/services/notifications/notification-services";
import { createFirestorePushQueue } from "@/services/notifications/push-queue";

import { createBrowserScheduler } from "./notifications/browser-scheduler";

export function createBrowserNotificationServices(firebase: FirebaseClient): NotificationServices {
  return {
    notificationScheduler: createBrowserScheduler(),
    pushQueue: createFirestorePushQueue(firebase.firestore),
    defineBackgroundTask: (runBackgroundTask) => Object.assign(window, { runBackgroundTask }),
  };
}
