import {
  type DocumentSnapshot,
  type Firestore,
  collection,
  deleteField,
  disableNetwork,
  doc,
  enableNetwork,
  onSnapshot,
  query,
  runTransaction,
  serverTimestamp,
  where,
} from "firebase/firestore";

import {
  PermissionDeniedError,
  type RemoteDatabase,
  type RemoteDocument,
  type RemoteObserver,
  type RemoteQuery,
} from "@/services/remote-database";

const LISTEN_OPTIONS = { includeMetadataChanges: true };

export function toRemoteDocument(snapshot: Pick<DocumentSnapshot, "id" | "data">): RemoteDocument {
  return { ...snapshot.data(), id: snapshot.id };
}

/** Returns the arguments of each `where` clause of `target`. */
export function listFilters(target: RemoteQuery): Parameters<typeof where>[] {
  const filters: Parameters<typeof where>[] = [[target.field, target.operator, target.value]];
  if (target.syncedAfter !== undefined)
    filters.push(["syncedAt", ">", new Date(target.syncedAfter)]);
  return filters;
}

/** Maps Firestore's `permission-denied` to `PermissionDeniedError` and returns other errors as is. */
export function translateFirestoreError(error: unknown): unknown {
  const { code, message } = error as { code?: string; message?: string };
  return code === "permission-denied"
    ? new PermissionDeniedError(message, { cause: error })
    : error;
}

function subscribeToDocument(
  firestore: Firestore,
  target: RemoteQuery,
  observer: RemoteObserver,
): () => void {
  return onSnapshot(doc(firestore, target.collection, target.value), LISTEN_OPTIONS, {
    next(snapshot) {
      if (snapshot.metadata.fromCache) return observer.onDisconnect();
      const changedDocuments = snapshot.exists() ? [toRemoteDocument(snapshot)] : [];
      observer.onSnapshot({
        changedDocuments,
        listIds: () => changedDocuments.map(({ id }) => id),
      });
    },
    error: (error) => observer.onError(translateFirestoreError(error)),
  });
}

function subscribeToQuery(
  firestore: Firestore,
  target: RemoteQuery,
  observer: RemoteObserver,
): () => void {
  const constraints = listFilters(target).map((filter) => where(...filter));
  // The SDK reports a change once, possibly in a cached snapshot; hold it until the server confirms.
  const undeliveredChanges = new Map<string, DocumentSnapshot>();
  return onSnapshot(
    query(collection(firestore, target.collection), ...constraints),
    LISTEN_OPTIONS,
    {
      next(snapshot) {
        for (const change of snapshot.docChanges()) {
          if (change.type === "removed") undeliveredChanges.delete(change.doc.id);
          else undeliveredChanges.set(change.doc.id, change.doc);
        }
        if (snapshot.metadata.fromCache) return observer.onDisconnect();
        const changedDocuments = Array.from(undeliveredChanges.values(), toRemoteDocument);
        undeliveredChanges.clear();
        observer.onSnapshot({ changedDocuments, listIds: () => snapshot.docs.map(({ id }) => id) });
      },
      error: (error) => observer.onError(translateFirestoreError(error)),
    },
  );
}

export function createFirestoreDatabase(firestore: Firestore): RemoteDatabase {
  return {
    async runTransaction(keys, planWrites) {
      try {
        await runTransaction(
          firestore,
          async (transaction) => {
            const snapshots = await Promise.all(
              keys.map((key) => transaction.get(doc(firestore, key.collection, key.id))),
            );
            const documents = snapshots.map((snapshot) =>
              snapshot.exists() ? toRemoteDocument(snapshot) : null,
            );
            for (const write of planWrites(documents)) {
              const entries = Object.entries(write.fields).map(([name, value]) => [
                name,
                value ?? deleteField(),
              ]);
              const fields = { ...Object.fromEntries(entries), syncedAt: serverTimestamp() };
              // `merge: true` would keep the stored keys of a nested map.
              transaction.set(doc(firestore, write.collection, write.id), fields, {
                mergeFields: Object.keys(fields),
              });
            }
          },
          { maxAttempts: 1 },
        );
      } catch (error) {
        throw translateFirestoreError(error);
      }
    },
    subscribe: (target, observer) =>
      (target.field === "id" ? subscribeToDocument : subscribeToQuery)(firestore, target, observer),
    async resetConnection() {
      await disableNetwork(firestore);
      await enableNetwork(firestore);
    },
  };
}
