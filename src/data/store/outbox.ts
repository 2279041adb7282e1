import { userProfileSchema } from "@/domain/schemas/user-profile";

import { copyFields, listChangedFields } from "./revisions";
import {
  type OutboxEntry,
  type WritableCollection,
  type WritableRecord,
  getRecordPath,
} from "./tables";
import type { WriteBatch } from "./write-batch";

/** Adds `record`, an edit of `previous`, to the outbox in place of an earlier unsynced revision. */
export function enqueueUpload(
  batch: WriteBatch,
  collection: WritableCollection,
  record: WritableRecord,
  { origin, previous }: Pick<OutboxEntry, "origin"> & { previous?: WritableRecord } = {},
): void {
  const subject = "obligationId" in record ? batch.getObligation(record.obligationId) : record;
  const subjectName = subject && "name" in subject ? subject.name : undefined;
  const id = getRecordPath(collection, record.id);
  const replacedEntry = batch.database.getTable("outbox").get(id);
  const pulledRecord = replacedEntry?.pulledRecord;
  const entry: OutboxEntry = { id, collection, record, subjectName, pulledRecord, origin };
  if (collection === "users") {
    const base = previous ?? userProfileSchema.parse({ id: record.id });
    const fields = listChangedFields(collection, base, record);
    entry.editedFields = [...new Set(fields.concat(replacedEntry?.editedFields ?? []))];
  }
  batch.putRecord("outbox", entry);
}

/** Returns the record that the server holds once `entry` has been written over `remote`. */
export function rebaseEntry(
  { record, editedFields }: OutboxEntry,
  remote: WritableRecord | undefined,
): WritableRecord {
  return remote && editedFields
    ? copyFields([...editedFields, "updatedAt", "revisionId"], remote, record)
    : record;
}
