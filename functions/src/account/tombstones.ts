import type { CollectionReference, Firestore } from "firebase-admin/firestore";

/**
 * `deletedAccounts/{uid}` holds `{ deletedAt, isSweepPending }` and is never removed. While it exists,
 * the security rules and the callables refuse that user's writes.
 */
export function getTombstones(firestore: Firestore): CollectionReference {
  return firestore.collection("deletedAccounts");
}

export async function isAccountDeleted(firestore: Firestore, userId: string): Promise<boolean> {
  return (await getTombstones(firestore).doc(userId).get()).exists;
}
