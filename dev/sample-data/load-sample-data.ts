import { toCalendarDate } from "@/domain/calendar-date";
import { userProfileSchema } from "@/domain/schemas/user-profile";

import { createDependencies } from "../../functions/src/dependencies";
import { fakeReceiptVerifier } from "../functions/fake-receipt-verifier";
import { TEST_LOGINS } from "../test-logins";
import { buildSampleEarnings } from "./build-sample-earnings";
import { buildSampleHousehold } from "./build-sample-household";
import { writeRecords } from "./write-records";

/** Creates the test logins and their household in the emulators, unless earlier data has them. */
export async function loadSampleData(): Promise<void> {
  const { auth, firestore } = createDependencies(fakeReceiptVerifier);
  const { owner, partner, administrator } = TEST_LOGINS;
  if ((await auth.getUsers([{ uid: administrator.userId }])).users.length > 0) return;

  const logins = Object.values(TEST_LOGINS);
  const users = logins.map(({ userId, displayName }) =>
    userProfileSchema.parse({ id: userId, displayName }),
  );
  const today = toCalendarDate(Date.now());
  await writeRecords(firestore, {
    users,
    ...buildSampleHousehold(owner, partner, today),
    ...buildSampleEarnings(owner.userId, today),
  });
  for (const { userId, email, password } of logins)
    await auth.createUser({ uid: userId, email, password, emailVerified: true });
  await auth.setCustomUserClaims(administrator.userId, { admin: true });
}
