import type { StoreServices } from "@/data/store/account-store";
import { rebaseEntry } from "@/data/store/outbox";
import { copyServerFields, isNewerRevision } from "@/data/store/revisions";
import { type MutableRecord, type OutboxEntry, type WritableRecord } from "@/data/store/tables";
import type { WriteBatch } from "@/data/store/write-batch";
import type { InboxEntry } from "@/domain/schemas/notice";

import { isStored, loadParentHistories, stageIfChanged } from "./stage-pull";

export interface UploadResult {
  entry: OutboxEntry;
  /** `present`: the server keeps its version, and the user loses nothing by that. */
  outcome: "written" | "present" | "superseded" | "refused";
  /** The server's version before the upload, if it had one. */
  remote?: WritableRecord;
}

function describeRecord(
  record: WritableRecord,
): Pick<InboxEntry, "obligationId" | "amount" | "date"> {
  if ("paidOn" in record)
    return { obligationId: record.obligationId, amount: record.amount, date: record.paidOn };
  if ("startBalance" in record)
    return { obligationId: record.id, amount: record.startBalance, date: record.dueDate };
  if ("startDate" in record) return { amount: record.amount, date: record.startDate };
  return "obligationId" in record ? { obligationId: record.obligationId } : {};
}

/** Stages the newest revision that the server is known to hold, once `entry` has left the outbox. */
function stageServerRevision(
  batch: WriteBatch,
  entry: OutboxEntry,
  uploaded: MutableRecord | undefined,
): void {
  const { collection, record, pulledRecord } = entry;
  const latest =
    pulledRecord && (!uploaded || isNewerRevision(pulledRecord, uploaded))
      ? pulledRecord
      : uploaded;
  const stored = batch.database.findStoredRecord(collection, record);
  if (latest)
    stageIfChanged(batch, {
      collection,
      record: copyServerFields(collection, latest, stored ?? latest),
    });
  else batch.removeRecord(collection, record);
}

/** Removes settled entries from the outbox, reverts the dropped ones and leaves their notices. */
export async function stageUploadResults(
  batch: WriteBatch,
  results: readonly UploadResult[],
  services: StoreServices,
): Promise<void> {
  await loadParentHistories(
    batch,
    results.filter(({ outcome }) => outcome !== "written").map(({ entry }) => entry),
  );
  for (const { entry, outcome, remote } of results) {
    const { collection, record } = entry;
    const currentEntry = batch.database.getTable("outbox").get(entry.id);
    // The record was edited again during the upload; the newer revision gets its own outcome.
    if (currentEntry?.record !== record) continue;
    batch.removeRecord("outbox", entry);

    if ("revisionId" in record)
      stageServerRevision(
        batch,
        currentEntry,
        (outcome === "written" ? rebaseEntry(entry, remote) : remote) as MutableRecord | undefined,
      );
    // A pull may have replaced the refused row with another member's row of the same derived id.
    else if (outcome === "refused" && isStored(batch, entry))
      batch.removeRecord(collection, record);
    else if (remote && batch.getObligation(record.obligationId))
      stageIfChanged(batch, { collection, record: remote });

    if (outcome === "refused" || outcome === "superseded") {
      batch.putRecord("inbox", {
        id: services.createId(),
        kind: outcome === "refused" ? "change_refused" : "edit_superseded",
        collection,
        name: entry.subjectName,
        ...describeRecord(record),
        createdAt: services.getCurrentTime(),
        isRead: false,
      });
    }
  }
}
