import type { RemoteDatabase, RemoteObserver, RemoteQuery } from "@/services/remote-database";

import type { MemoryServer } from "./memory-server";

/** The path between one client and the server. */
export interface Transport {
  /** Returns the user of the client's token, or undefined when it has no valid one. */
  getUserId(): string | undefined;
  isOnline(): boolean;
  subscribeToConnectivity(listener: () => void): () => void;
  /** Runs `handleRequest` on the server and resolves to its result. */
  sendRequest<Result>(handleRequest: () => Result): Promise<Result>;
  /** Runs `callback` after the latency of one message of a listener. */
  delayMessage(callback: () => void): void;
}

/** Each subscription has its own latency, so two of them deliver out of step. */
function subscribeToQuery(
  server: MemoryServer,
  transport: Transport,
  query: RemoteQuery,
  observer: RemoteObserver,
) {
  let deliveredDocuments = new Set();
  let isCurrent = false;
  let isInFlight = false;
  let isOutdated = false;
  let isClosed = false;

  function deliverDocuments(documents) {
    const changedDocuments = documents.filter((document) => !deliveredDocuments.has(document));
    if (isCurrent && changedDocuments.length === 0 && documents.length === deliveredDocuments.size)
      return;
    isCurrent = true;
    deliveredDocuments = new Set(documents);
    observer.onSnapshot({ changedDocuments, listIds: () => documents.map(({ id }) => id) });
  }

  /** Returns the function that hands the query's present result to `observer`. */
  function evaluateQuery() {
    try {
      const documents = server.runQuery(transport.getUserId(), query);
      return () => deliverDocuments(documents);
    } catch (error) {
      return () => {
        unsubscribe();
        observer.onError(error);
      };
    }
  }

  function requestSnapshot() {
    isOutdated = true;
    if (isInFlight || isClosed || !transport.isOnline()) return;
    isInFlight = true;
    isOutdated = false;
    const deliverResult = evaluateQuery();
    transport.delayMessage(() => {
      isInFlight = false;
      if (!isClosed && transport.isOnline()) deliverResult();
      if (isOutdated) requestSnapshot();
    });
  }

  function handleChange(collection: string) {
    const mayChangeAccess = collection === "obligations" && query.field === "obligationId";
    // The microtask runs after the remaining writes of the same commit.
    if (collection === query.collection || mayChangeAccess) queueMicrotask(requestSnapshot);
  }

  const unsubscribeFromConnectivity = transport.subscribeToConnectivity(() => {
    isCurrent = false;
    if (transport.isOnline()) requestSnapshot();
    else observer.onDisconnect();
  });

  function unsubscribe() {
    isClosed = true;
    server.changeListeners.delete(handleChange);
    unsubscribeFromConnectivity();
  }

  server.changeListeners.add(handleChange);
  requestSnapshot();
  return unsubscribe;
}

export function createMemoryDatabase(server: MemoryServer, transport: Transport): RemoteDatabase {
  /** A request carries the token that the client had when it was sent. */
  function sendRequest<Result>(handleRequest: (userId: string | undefined) => Result) {
    const userId = transport.getUserId();
    return transport.sendRequest(() => handleRequest(userId));
  }
  return {
    async runTransaction(keys, planWrites) {
      const documents = await sendRequest((userId) => server.readDocuments(userId, keys));
      const writes = planWrites(documents);
      await sendRequest((userId) => server.commitWrites(userId, keys, documents, writes));
    },
    subscribe: (query, observer) => subscribeToQuery(server, transport, query, observer),
    resetConnection: async () => {},
  };
}
