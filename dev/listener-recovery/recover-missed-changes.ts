import type {
  RemoteDatabase,
  RemoteDocument,
  RemoteObserver,
  RemoteQuery,
  RemoteSnapshot,
} from "@/services/remote-database";

export const CHECK_DELAY_MS = 2_000;
/** A larger result is not read again, so that a first download stays one download. */
const MAXIMUM_CHECKED_COUNT = 200;

/** Reads a query from the server, bypassing the listeners' cache. */
export type ReadDocuments = (query: RemoteQuery) => Promise<RemoteDocument[]>;

function getVersion({ syncedAt = null }: RemoteDocument): string {
  return JSON.stringify(syncedAt);
}

function subscribeWithChecks(
  database: RemoteDatabase,
  readDocuments: ReadDocuments,
  query: RemoteQuery,
  observer: RemoteObserver,
): () => void {
  const deliveredVersions = new Map<string, string>();
  let deliveredCount = 0;
  let isAttached = false;
  let checkTimer: ReturnType<typeof setTimeout> | undefined;

  const cancelCheck = (): void => {
    clearTimeout(checkTimer);
    checkTimer = undefined;
  };
  const deliverSnapshot = (snapshot: RemoteSnapshot): void => {
    for (const document of snapshot.changedDocuments)
      deliveredVersions.set(document.id, getVersion(document));
    deliveredCount = snapshot.listIds().length;
    observer.onSnapshot(snapshot);
  };
  const scheduleCheck = (isRepeated: boolean): void => {
    const timer = (checkTimer = setTimeout(async () => {
      const documents = await readDocuments(query).catch(() => undefined);
      // The listener has reported since, possibly a later state than `documents`.
      if (timer !== checkTimer) return;
      if (isRepeated || !documents) scheduleCheck(isRepeated);
      if (!documents) return;
      const changedDocuments = documents.filter(
        (document) => deliveredVersions.get(document.id) !== getVersion(document),
      );
      if (changedDocuments.length > 0 || documents.length !== deliveredCount)
        deliverSnapshot({ changedDocuments, listIds: () => documents.map(({ id }) => id) });
    }, CHECK_DELAY_MS));
  };

  const unsubscribe = database.subscribe(query, {
    onSnapshot(snapshot) {
      cancelCheck();
      const documentCount = snapshot.listIds().length;
      const isAbsentDocument = query.field === "id" && documentCount === 0;
      if (isAbsentDocument || (!isAttached && documentCount <= MAXIMUM_CHECKED_COUNT))
        scheduleCheck(isAbsentDocument);
      isAttached = true;
      deliverSnapshot(snapshot);
    },
    onDisconnect() {
      cancelCheck();
      isAttached = false;
      observer.onDisconnect();
    },
    onError(error) {
      cancelCheck();
      observer.onError(error);
    },
  });
  return () => {
    cancelCheck();
    unsubscribe();
  };
}

/**
 * Restores Firestore's guarantee that a listener receives every change. The emulator breaks it in
 * two ways, so the listeners concerned are checked against `readDocuments`:
 * - It never sends a write that commits while the listener attaches.
 * - It can report a read time later than a write that it has yet to send. The SDK dates a document's
 *   absence to that time, and then discards the document's creation as outdated.
 */
export function recoverMissedChanges(
  database: RemoteDatabase,
  readDocuments: ReadDocuments,
): RemoteDatabase {
  return {
    ...database,
    subscribe: (query, observer) => subscribeWithChecks(database, readDocuments, query, observer),
  };
}
