import { initializeApp } from "firebase-admin/app";
import { getAuth } from "firebase-admin/auth";

import { TEST_LOGINS } from "../test-logins";

/** Creates the test logins in the emulators, unless an earlier run's data has them. */
export async function loadSampleData(): Promise<void> {
  const auth = getAuth(initializeApp());
  if ((await auth.getUsers([{ uid: TEST_LOGINS.owner.userId }])).users.length > 0) return;
  for (const { userId, email, password } of Object.values(TEST_LOGINS))
    await auth.createUser({ uid: userId, email, password, emailVerified: true });
}
