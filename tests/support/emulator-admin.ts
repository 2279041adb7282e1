import { randomUUID } from "node:crypto";

import { userProfileSchema } from "@/domain/schemas/user-profile";

import { fakeReceiptVerifier } from "../../dev/functions/fake-receipt-verifier";
import { createDependencies } from "../../functions/src/dependencies";
import { stampSyncedAt } from "../../functions/src/stamp-synced-at";

/** The dev functions' dependencies. Spread and override them to call a handler in-process. */
export const serverDependencies = createDependencies(fakeReceiptVerifier);
export const { firestore: adminFirestore, auth: adminAuth } = serverDependencies;

/** Writes `{ collection: records }` past the rules, stamped so that devices pull it. */
export async function seedRecords(recordsByCollection) {
  const batch = adminFirestore.batch();
  for (const [collection, records] of Object.entries(recordsByCollection)) {
    for (const record of records)
      batch.set(adminFirestore.doc(`${collection}/${record.id}`), stampSyncedAt(record), {
        merge: true,
      });
  }
  await batch.commit();
}

export function generateCredentials() {
  return { email: `user-${randomUUID().slice(0, 13)}@example.com`, password: "test-password" };
}

/** Creates a unique account, so that tests share the emulators without sharing data. */
export async function createUser({ emailVerified = true, ...profile } = {}) {
  const credentials = generateCredentials();
  const { uid: userId } = await adminAuth.createUser({ ...credentials, emailVerified });
  await seedRecords({
    users: [
      userProfileSchema.parse({ id: userId, displayName: "Maria", updatedAt: 1, ...profile }),
    ],
  });
  return { ...credentials, userId };
}

export async function listDocuments(collection, field, value) {
  return (await adminFirestore.collection(collection).where(field, "==", value).get()).docs.map(
    (snapshot) => snapshot.data(),
  );
}
