import { CallableError } from "@/domain/callable-contract";

import type { Caller } from "../create-callable";
import type { FunctionDependencies } from "../dependencies";
import { assertNoOpenPayout } from "../earnings/account-deletion";
import { eraseAccount } from "./erase-account";
import { getTombstones } from "./tombstones";

const MAXIMUM_SIGN_IN_AGE_MS = 5 * 60_000;

/** Commits the deletion by writing the tombstone, then erases the account. A retry resumes the erasure. */
export async function deleteAccount(
  dependencies: FunctionDependencies,
  { uid: userId, auth_time: signInTimeSeconds }: Caller,
): Promise<Record<string, never>> {
  const { firestore, getCurrentTime } = dependencies;
  const tombstone = getTombstones(firestore).doc(userId);
  await firestore.runTransaction(async (transaction) => {
    if ((await transaction.get(tombstone)).exists) return;
    if (getCurrentTime() - signInTimeSeconds * 1000 > MAXIMUM_SIGN_IN_AGE_MS)
      throw new CallableError("recent_sign_in_required");
    await assertNoOpenPayout(dependencies, transaction, userId);
    transaction.create(tombstone, { deletedAt: getCurrentTime(), isSweepPending: true });
  });
  await eraseAccount(dependencies, userId);
  return {};
}
