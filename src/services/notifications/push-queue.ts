import {
  type Firestore,
  type Query,
  type QueryDocumentSnapshot,
  collection,
  deleteDoc,
  doc,
  getDocsFromServer,
  onSnapshot,
  query,
  setDoc,
  where,
} from "firebase/firestore";

export interface PushDevice {
  userId: string;
  token: string;
}

export interface PushMessage {
  id: string;
  payload: unknown;
  createdAt: number;
}

/** The receiving end of the server's `PushGateway`. Writes stay pending while offline. */
export interface PushQueue {
  registerDevice(device: PushDevice): Promise<void>;
  unregisterDevice(device: PushDevice): Promise<void>;
  fetchMessages(device: PushDevice): Promise<PushMessage[]>;
  /** Delivers the queued messages and then each new one. `onError` ends the subscription. */
  subscribeToMessages(
    device: PushDevice,
    onMessages: (messages: PushMessage[]) => void,
    onError: (error: unknown) => void,
  ): () => void;
  deleteMessage(messageId: string): Promise<void>;
}

function toPushMessage(snapshot: QueryDocumentSnapshot): PushMessage {
  return {
    id: snapshot.id,
    payload: snapshot.get("payload"),
    createdAt: snapshot.get("createdAt"),
  };
}

export function createFirestorePushQueue(firestore: Firestore): PushQueue {
  const buildQuery = ({ userId, token }: PushDevice): Query =>
    query(
      collection(firestore, "pushMessages"),
      where("userId", "==", userId),
      where("deviceId", "==", token),
    );
  return {
    registerDevice: ({ userId, token }) =>
      setDoc(doc(firestore, "devices", token), { userId, updatedAt: Date.now() }),
    unregisterDevice: ({ token }) => deleteDoc(doc(firestore, "devices", token)),
    fetchMessages: async (device) =>
      (await getDocsFromServer(buildQuery(device))).docs.map(toPushMessage),
    subscribeToMessages(device, onMessages, onError) {
      // A deletion that is repeated after a lost acknowledgement is denied, and the SDK then reports
      // its cached copy of the message as added again.
      const deliveredIds = new Set<string>();
      return onSnapshot(
        buildQuery(device),
        (snapshot) => {
          const additions = snapshot.docs.filter(({ id }) => !deliveredIds.has(id));
          additions.forEach(({ id }) => deliveredIds.add(id));
          if (additions.length > 0) onMessages(additions.map(toPushMessage));
        },
        onError,
      );
    },
    deleteMessage: (messageId) => deleteDoc(doc(firestore, "pushMessages", messageId)),
  };
}
