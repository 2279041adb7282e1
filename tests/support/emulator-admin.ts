import { randomUUID } from "node:crypto";

import { userProfileSchema } from "@/domain/schemas/user-profile";

import { fakeReceiptVerifier } from "../../dev/functions/fake-receipt-verifier";
import { writeRecords } from "../../dev/sample-data/write-records";
import { createDependencies } from "../../functions/src/dependencies";

// Without these variables firebase-admin would use the machine's credentials on a real project.
if (!process.env.FIRESTORE_EMULATOR_HOST || !process.env.FIREBASE_AUTH_EMULATOR_HOST)
  throw new Error(
    "FIRESTORE_EMULATOR_HOST or FIREBASE_AUTH_EMULATOR_HOST is unset. Run the suite through its npm script.",
  );

/** The dev functions' dependencies. Spread and override them to call a handler in-process. */
export const serverDependencies = createDependencies(fakeReceiptVerifier);
export const { firestore: adminFirestore, auth: adminAuth } = serverDependencies;

export const seedRecords = (recordsByCollection) =>
  writeRecords(adminFirestore, recordsByCollection);

export function generateCredentials() {
  return { email: `user-${randomUUID().slice(0, 13)}@example.com`, password: "test-password" };
}

/** Creates a unique account, so that tests share the emulators without sharing data. */
export async function createUser({ emailVerified = true, displayName = "Maria", ...profile } = {}) {
  const credentials = generateCredentials();
  const { uid: userId } = await adminAuth.createUser({ ...credentials, emailVerified });
  await seedRecords({
    users: [userProfileSchema.parse({ id: userId, displayName, updatedAt: 1, ...profile })],
  });
  return { ...credentials, userId, displayName };
}

export async function listDocuments(collection, field, value) {
  return (await adminFirestore.collection(collection).where(field, "==", value).get()).docs.map(
    (snapshot) => snapshot.data(),
  );
}
