/** A document's unvalidated fields, with `id` set to the document's id. */
export type RemoteDocument = Record<string, unknown> & { id: string };

export interface DocumentKey {
  collection: string;
  id: string;
}

/** Replaces `fields` of a document and stamps `syncedAt`. An undefined value deletes its field. */
export interface RemoteWrite extends DocumentKey {
  fields: Record<string, unknown>;
}

export interface RemoteQuery {
  collection: string;
  /** The field `id` selects a single document. */
  field: string;
  operator: "==" | "array-contains";
  value: string;
  /** Restricts the query to documents with a later `syncedAt`, in ms. */
  syncedAfter?: number;
}

export interface RemoteSnapshot {
  /** The documents added or modified since the previous snapshot. */
  changedDocuments: RemoteDocument[];
  /** Returns the ids of all documents that match the query. */
  listIds(): string[];
}

export interface RemoteObserver {
  /** Receives only snapshots that the server confirmed, never cached ones. */
  onSnapshot(snapshot: RemoteSnapshot): void;
  /** The connection is down. The subscription resumes by itself with a further snapshot. */
  onDisconnect(): void;
  /** The subscription has ended. */
  onError(error: unknown): void;
}

/** The security rules denied a request. A write based on a stale read is denied too. */
export class PermissionDeniedError extends Error {}

/** The shared database as sync uses it. Requests may hang; callers apply their own timeout. */
export interface RemoteDatabase {
  /** Reads `keys` and commits the writes that `planWrites` returns, atomically and in one attempt. */
  runTransaction(
    keys: readonly DocumentKey[],
    planWrites: (documents: (RemoteDocument | null)[]) => RemoteWrite[],
  ): Promise<void>;
  subscribe(query: RemoteQuery, observer: RemoteObserver): () => void;
  /** Reopens the listeners' connection without waiting for the SDK's backoff. */
  resetConnection(): Promise<void>;
}

/** A file kept as the documents `chunks/{index}`, each with one `data` field, under `parent`. */
export interface ChunkStore {
  /** Idempotent. `parent` must exist, since its rules govern the chunks. */
  uploadChunks(
    parent: DocumentKey,
    bytes: Uint8Array,
    onProgress?: (fraction: number) => void,
  ): Promise<void>;
  /** Resolves to null when a chunk has not been uploaded. */
  downloadChunks(
    parent: DocumentKey,
    chunkCount: number,
    onProgress?: (fraction: number) => void,
  ): Promise<Uint8Array | null>;
}
