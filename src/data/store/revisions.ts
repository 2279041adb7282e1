import { type Collection, type MutableRecord, SERVER_FIELDS, type WritableRecord } from "./tables";

/** Fields that say when, how and by whom a record was written, rather than what it holds. */
const PROVENANCE_FIELDS = [
  "createdAt",
  "updatedAt",
  "revisionId",
  "restoredAt",
  "recordedBy",
  "origin",
  "targetDueDate",
];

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

/** Returns the fields of the user's content in which `left` and `right` differ. */
export function listChangedFields(
  collection: Collection,
  left: Record<string, unknown>,
  right: Record<string, unknown>,
): string[] {
  return Object.keys({ ...left, ...right }).filter(
    (field) =>
      !PROVENANCE_FIELDS.includes(field) &&
      !SERVER_FIELDS[collection]?.includes(field) &&
      JSON.stringify(left[field]) !== JSON.stringify(right[field]),
  );
}

/** Returns whether the user loses nothing when `remote` is kept in place of `local`. */
export function hasSameEffect(
  collection: Collection,
  local: WritableRecord,
  remote: WritableRecord,
): boolean {
  const fields = listChangedFields(collection, local, remote);
  if ("deleted" in local && local.deleted) return !fields.includes("deleted");
  if ("paidOn" in local) {
    if (local.kind === "void") return !fields.includes("voidedPaymentId");
    // An adjustment is computed again from the obligation's statement after each sync.
    if (local.reason === "statement") return true;
    // The id of a generated row names its period or payment; its date is the day of the action.
    if (local.reason) return !fields.includes("kind") && !fields.includes("amount");
  }
  return fields.length === 0;
}

/** Returns `record` with the values that `fields` have in `source` in place of its own. */
export function copyFields<Value extends object>(
  fields: readonly string[],
  record: Value,
  source: object | undefined,
): Value {
  const result = { ...record } as Record<string, unknown>;
  for (const field of fields) {
    const value = (source as Record<string, unknown> | undefined)?.[field];
    if (value === undefined) delete result[field];
    else result[field] = value;
  }
  return result as Value;
}

/** Returns `record` with the server-written fields of `source` in place of its own. */
export function copyServerFields<Value extends object>(
  collection: Collection,
  record: Value,
  source: object | undefined,
): Value {
  const serverFields = SERVER_FIELDS[collection];
  return serverFields ? copyFields(serverFields, record, source) : record;
}
