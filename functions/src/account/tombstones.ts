import type { CollectionReference, Firestore, Transaction } from "firebase-admin/firestore";

/**
 * `deletedAccounts/{uid}` holds `{ deletedAt, isSweepPending }` and is never removed. While it exists,
 * the security rules and the callables refuse that user's writes.
 */
export function getTombstones(firestore: Firestore): CollectionReference {
  return firestore.collection("deletedAccounts");
}

/** With `transaction`, the read conflicts with a deletion that starts before that transaction commits. */
export async function isAccountDeleted(
  firestore: Firestore,
  userId: string,
  transaction?: Transaction,
): Promise<boolean> {
  const tombstone = getTombstones(firestore).doc(userId);
  return (await (transaction ? transaction.get(tombstone) : tombstone.get())).exists;
}
