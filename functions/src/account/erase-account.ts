import type { Firestore } from "firebase-admin/firestore";

import type { FunctionDependencies } from "../dependencies";
import { anonymizeEarnings } from "../earnings/account-deletion";
import { endSharesOfUser } from "../sharing/end-shares";

const PAGE_SIZE = 400;
/** The chunks of a page's documents are deleted concurrently, one query per document. */
const CHUNKED_PAGE_SIZE = 25;

interface OwnedCollection {
  collection: string;
  ownerField: string;
  hasChunks?: boolean;
}

/**
 * Payments and receipts are selected by their obligation's owner, not by their author, so other
 * owners' balances do not change. Devices come first, so that no further push is queued. Obligations
 * follow their history, whose read rule would trust whoever created an obligation with a freed id.
 */
const OWNED_COLLECTIONS: readonly OwnedCollection[] = [
  { collection: "devices", ownerField: "userId" },
  { collection: "payments", ownerField: "obligationOwnerId" },
  { collection: "receipts", ownerField: "obligationOwnerId", hasChunks: true },
  { collection: "obligations", ownerField: "ownerId" },
  { collection: "reminders", ownerField: "userId" },
  { collection: "budgetEntries", ownerField: "ownerId" },
  { collection: "backups", ownerField: "userId", hasChunks: true },
  { collection: "pushMessages", ownerField: "userId" },
  { collection: "pushDeliveries", ownerField: "userId" },
];

async function deleteOwnedDocuments(
  firestore: Firestore,
  { collection, ownerField, hasChunks }: OwnedCollection,
  userId: string,
): Promise<void> {
  const query = firestore
    .collection(collection)
    .where(ownerField, "==", userId)
    .select()
    .limit(hasChunks ? CHUNKED_PAGE_SIZE : PAGE_SIZE);
  for (
    let page = await query.get();
    !page.empty;
    page = await query.startAfter(page.docs.at(-1)).get()
  ) {
    // Chunks are deleted before their parent, through which alone a retry can find them.
    if (hasChunks)
      await Promise.all(
        page.docs.map(({ ref }) => firestore.recursiveDelete(ref.collection("chunks"))),
      );
    const batch = firestore.batch();
    page.forEach(({ ref }) => batch.delete(ref));
    await batch.commit();
  }
}

/** Erases a tombstoned user's documents and, last, their Auth user. Every step is idempotent. */
export async function eraseAccount(
  dependencies: FunctionDependencies,
  userId: string,
): Promise<void> {
  const { firestore, auth } = dependencies;
  await endSharesOfUser(dependencies, userId);
  await anonymizeEarnings(dependencies, userId);
  for (const ownedCollection of OWNED_COLLECTIONS)
    await deleteOwnedDocuments(firestore, ownedCollection, userId);
  await firestore.doc(`users/${userId}`).delete();
  await auth.deleteUser(userId).catch((error: { code?: string }) => {
    if (error.code !== "auth/user-not-found") throw error;
  });
}
