import {
  type Firestore,
  collection,
  collectionGroup,
  doc,
  getCountFromServer,
  query,
  runTransaction,
  where,
} from "firebase/firestore";

import { createFirestoreDatabase } from "@/services/firebase/firestore-database";

// Every request is a unary call: the SDK's listen stream can stall under Node.

/** Document fields by path. In a write, null deletes the document. */
export type Documents = Record<string, object | null>;

export interface RulesRequest {
  send(firestore: Firestore): Promise<unknown>;
  writtenPaths?: string[];
}

export function buildGetRequest(path: string): RulesRequest {
  const rollback = Symbol("rollback");
  return {
    // Throwing skips the commit, so only the read is evaluated.
    send: (firestore) =>
      runTransaction(firestore, async (transaction) => {
        await transaction.get(doc(firestore, path));
        throw rollback;
      }).catch((error) => error === rollback || Promise.reject(error)),
  };
}

/** Each filter is `[field, operator, value]`. The rules evaluate a count as `list`. */
export function buildListRequest(path: string, ...filters): RulesRequest {
  const constraints = filters.map(([field, operator, value]) => where(field, operator, value));
  return {
    send: (firestore) => getCountFromServer(query(collection(firestore, path), ...constraints)),
  };
}

export function buildGroupListRequest(collectionId: string): RulesRequest {
  return { send: (firestore) => getCountFromServer(collectionGroup(firestore, collectionId)) };
}

/** Replaces or deletes `documents` in one commit, without reading them. */
export function buildWriteRequest(documents: Documents): RulesRequest {
  return {
    writtenPaths: Object.keys(documents),
    send: (firestore) =>
      runTransaction(firestore, async (transaction) => {
        for (const [path, fields] of Object.entries(documents)) {
          if (fields) transaction.set(doc(firestore, path), fields);
          else transaction.delete(doc(firestore, path));
        }
      }),
  };
}

/** Reads and then merges `documents` through the app's adapter, as an upload of the outbox does. */
export function buildUploadRequest(documents: Documents): RulesRequest {
  const writes = Object.entries(documents).map(([path, fields]) => {
    const [collectionName, id] = path.split("/");
    return { collection: collectionName, id, fields };
  });
  return {
    writtenPaths: Object.keys(documents),
    send: (firestore) => createFirestoreDatabase(firestore).runTransaction(writes, () => writes),
  };
}
