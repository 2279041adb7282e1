import type { PushQueue } from "@/services/notifications/push-queue";
import type { RemoteDatabase } from "@/services/remote-database";

const ignoreEvent = (): void => undefined;

/**
 * Covers a message that the emulator drops because it commits while the queue's listener attaches. A
 * second query attaches at another instant, and the SDK shows its documents to both listeners.
 */
export function addRedundantListener(pushQueue: PushQueue, database: RemoteDatabase): PushQueue {
  return {
    ...pushQueue,
    subscribeToMessages(device, onMessages, onError) {
      const unsubscribers = [
        pushQueue.subscribeToMessages(device, onMessages, onError),
        database.subscribe(
          { collection: "pushMessages", field: "userId", operator: "==", value: device.userId },
          { onSnapshot: ignoreEvent, onDisconnect: ignoreEvent, onError: ignoreEvent },
        ),
      ];
      return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
    },
  };
}
