import { COLLECTION_SCHEMAS } from "@/data/store/tables";
import {
  type DocumentKey,
  PermissionDeniedError,
  type RemoteQuery,
  type RemoteWrite,
} from "@/services/remote-database";

import { canGet, canList, canWrite } from "./access-rules";

/** A document changed between a transaction's read and its commit. */
class ContentionError extends Error {}

/** Firestore with its security rules. A write replaces the document object, so identity is its version. */
export class MemoryServer {
  readonly changeListeners = new Set<(collection: string) => void>();
  private readonly collections = new Map(
    Object.keys(COLLECTION_SCHEMAS).map((collection) => [collection, new Map()]),
  );
  /** The Cloud Functions trigger of a client's write. */
  onClientWrite = (_collection: string, _previous, _next) => {};

  /** `getCommitTime` supplies `syncedAt`. */
  constructor(private readonly getCommitTime: () => number) {}

  getDocument = (collection: string, id: string) => this.collections.get(collection).get(id);

  listDocuments(collection: string) {
    return [...this.collections.get(collection).values()];
  }

  listReadableDocuments(userId: string, collection: string) {
    const context = { userId, getDocument: this.getDocument };
    return this.listDocuments(collection).filter((document) =>
      canList(context, collection, document),
    );
  }

  /** Merges `fields` into a document past the rules, as the Admin SDK does. */
  writeDocument(collection: string, fields) {
    this.storeDocument(collection, this.mergeFields({ collection, id: fields.id, fields }));
  }

  readDocuments(userId: string | undefined, keys: readonly DocumentKey[]) {
    return keys.map(({ collection, id }) => {
      const document = this.getDocument(collection, id);
      if (!canGet({ userId, getDocument: this.getDocument }, collection, document))
        throw new PermissionDeniedError(`get ${collection}/${id}`);
      return document ?? null;
    });
  }

  runQuery(userId: string | undefined, query: RemoteQuery) {
    const { collection, field, operator, value, syncedAfter = -Infinity } = query;
    const constraint = { [field]: operator === "==" ? value : [value] };
    if (!canList({ userId, getDocument: this.getDocument }, collection, constraint))
      throw new PermissionDeniedError(`list ${collection} where ${field} ${operator} ${value}`);
    return this.listDocuments(collection).filter(
      (document) =>
        document.syncedAt > syncedAfter &&
        (operator === "==" ? document[field] === value : document[field]?.includes(value)),
    );
  }

  /** Evaluates the rules first, and then whether `keys` still hold `readDocuments`. */
  commitWrites(
    userId: string | undefined,
    keys: readonly DocumentKey[],
    readDocuments: readonly unknown[],
    writes: readonly RemoteWrite[],
  ) {
    const changes = writes.map((write) => ({
      collection: write.collection,
      previous: this.getDocument(write.collection, write.id),
      next: this.mergeFields(write),
    }));
    const getDocument = (collection, id) =>
      changes.find((change) => change.collection === collection && change.next.id === id)?.next ??
      this.getDocument(collection, id);
    for (const { collection, previous, next } of changes) {
      if (!canWrite({ userId, getDocument }, collection, previous, next))
        throw new PermissionDeniedError(`write ${collection}/${next.id}`);
    }
    keys.forEach(({ collection, id }, index) => {
      if ((this.getDocument(collection, id) ?? null) !== readDocuments[index])
        throw new ContentionError(`${collection}/${id} changed after it was read`);
    });
    changes.forEach(({ collection, next }) => this.storeDocument(collection, next));
    changes.forEach(({ collection, previous, next }) =>
      this.onClientWrite(collection, previous, next),
    );
  }

  private mergeFields({ collection, id, fields }: RemoteWrite) {
    const merged = { ...this.getDocument(collection, id), ...fields };
    const entries = Object.entries(merged).filter(([, value]) => value !== undefined);
    return { ...Object.fromEntries(entries), id, syncedAt: this.getCommitTime() };
  }

  private storeDocument(collection: string, document) {
    this.collections.get(collection).set(document.id, Object.freeze(document));
    this.changeListeners.forEach((listener) => listener(collection));
  }
}
