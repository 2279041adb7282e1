import { type OutboxEntry, WRITABLE_COLLECTIONS, getRecordPath } from "@/data/store/tables";

const MAXIMUM_BATCH_SIZE = 15;
/** Security rules may read 20 documents per transaction, and one is the user's tombstone. */
const MAXIMUM_LOOKUP_COUNT = 19;
const DERIVED_ID_PATTERN = /^restore-|_(v|x|c\d+)$/;

/** Returns the entries in commit order, except that each follows the records that its rules read. */
function sortEntries(outbox: ReadonlyMap<string, OutboxEntry>): Set<OutboxEntry> {
  const entries = new Set<OutboxEntry>();
  for (const collection of WRITABLE_COLLECTIONS) {
    outbox.forEach((entry) => {
      if (entry.collection !== collection) return;
      const voidedId = "paidOn" in entry.record && entry.record.voidedPaymentId;
      const voidedEntry = voidedId && outbox.get(getRecordPath(collection, voidedId));
      if (voidedEntry) entries.add(voidedEntry);
      entries.add(entry);
    });
  }
  return entries;
}

/** Returns an upper bound: each row's obligation, and twice the record that it refers to. */
function countRuleLookups(entries: readonly OutboxEntry[]): number {
  const obligationIds = new Set<string>();
  let referenceCount = 0;
  for (const { collection, record } of entries) {
    if (!("obligationOwnerId" in record)) continue;
    obligationIds.add(record.obligationId);
    if (collection === "receipts" || DERIVED_ID_PATTERN.test(record.id)) referenceCount++;
  }
  return obligationIds.size + 2 * referenceCount;
}

/** Divides `outbox` into transactions, in upload order. */
export function planUploadBatches(outbox: ReadonlyMap<string, OutboxEntry>): OutboxEntry[][] {
  const batches: OutboxEntry[][] = [];
  for (const entry of sortEntries(outbox)) {
    const batch = batches.at(-1);
    if (
      batch &&
      batch.length < MAXIMUM_BATCH_SIZE &&
      countRuleLookups([...batch, entry]) <= MAXIMUM_LOOKUP_COUNT
    )
      batch.push(entry);
    else batches.push([entry]);
  }
  return batches;
}
