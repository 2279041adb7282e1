import type { Firestore } from "firebase-admin/firestore";

import { stampSyncedAt } from "../../functions/src/stamp-synced-at";

/** Merges `{ collection: records }` into Firestore past the rules, stamped so that devices pull it. */
export async function writeRecords(
  firestore: Firestore,
  recordsByCollection: Record<string, readonly { id: string }[]>,
): Promise<void> {
  const batch = firestore.batch();
  for (const [collection, records] of Object.entries(recordsByCollection)) {
    for (const record of records)
      batch.set(firestore.doc(`${collection}/${record.id}`), stampSyncedAt(record), {
        merge: true,
      });
  }
  await batch.commit();
}
