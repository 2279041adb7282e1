import { type Collection, type MutableRecord, SERVER_FIELDS } from "./tables";

type Revision = Pick<MutableRecord, "updatedAt" | "revisionId"> & {
  deleted?: boolean;
  restoredAt?: number;
};

/** Orders revisions by `updatedAt`, then by `revisionId`, identically on every device. */
export function isNewerRevision(candidate: Revision, reference: Revision): boolean {
  return candidate.updatedAt === reference.updatedAt
    ? candidate.revisionId > reference.revisionId
    : candidate.updatedAt > reference.updatedAt;
}

/** Returns whether `local` may replace `remote`. Only a later restore revives a deleted record. */
export function canOverwrite(local: Revision, remote: Revision): boolean {
  const isStaleRevival =
    remote.deleted === true && !local.deleted && (local.restoredAt ?? 0) <= remote.updatedAt;
  return !isStaleRevival && isNewerRevision(local, remote);
}

/** Returns `record` with the server-written fields of `source` in place of its own. */
export function copyServerFields<Value extends object>(
  collection: Collection,
  record: Value,
  source: object | undefined,
): Value {
  const serverFields = SERVER_FIELDS[collection];
  if (!serverFields) return record;
  const result = { ...record } as Record<string, unknown>;
  for (const field of serverFields) {
    const value = (source as Record<string, unknown> | undefined)?.[field];
    if (value === undefined) delete result[field];
    else result[field] = value;
  }
  return result as Value;
}
