import { BackgroundTaskResult, registerTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";

import { logError } from "@/lib/log-error";
import type { FirebaseClient } from "@/services/firebase/firebase-client";

import { createExpoNotificationScheduler } from "./expo-notification-scheduler";
import type { NotificationScheduler } from "./notification-scheduler";
import { type PushQueue, createFirestorePushQueue } from "./push-queue";

const TASK_NAME = "siloy-sync";

export interface NotificationServices {
  notificationScheduler: NotificationScheduler;
  pushQueue: PushQueue;
  /** Has the system run `task` periodically. Call it at module scope, before any UI mounts. */
  defineBackgroundTask(task: () => Promise<void>): void;
}

export function createNotificationServices(firebase: FirebaseClient): NotificationServices {
  return {
    notificationScheduler: createExpoNotificationScheduler(),
    pushQueue: createFirestorePushQueue(firebase.firestore),
    defineBackgroundTask(task) {
      defineTask(TASK_NAME, () => task().then(() => BackgroundTaskResult.Success));
      registerTaskAsync(TASK_NAME, { minimumInterval: 15 }).catch((error) =>
        logError("Registering the background task", error),
      );
    },
  };
}
