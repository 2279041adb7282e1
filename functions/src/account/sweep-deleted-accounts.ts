import { error as logError } from "firebase-functions/logger";

import type { FunctionDependencies } from "../dependencies";
import { eraseAccount } from "./erase-account";
import { getTombstones } from "./tombstones";

/** Exceeds the longest timeout of a function that may have started before the tombstone was written. */
const SETTLING_DELAY_MS = 60 * 60_000;

/**
 * Erases each recently deleted account again, which completes a failed erasure and removes what a
 * concurrent function wrote. An account leaves the sweep after a success past `SETTLING_DELAY_MS`.
 */
export async function sweepDeletedAccounts(dependencies: FunctionDependencies): Promise<void> {
  const settledBefore = dependencies.getCurrentTime() - SETTLING_DELAY_MS;
  const tombstones = await getTombstones(dependencies.firestore)
    .where("isSweepPending", "==", true)
    .get();
  for (const tombstone of tombstones.docs) {
    try {
      await eraseAccount(dependencies, tombstone.id);
      if (tombstone.get("deletedAt") < settledBefore)
        await tombstone.ref.update({ isSweepPending: false });
    } catch (error) {
      logError(`Erasing user ${tombstone.id} failed; the next sweep retries`, error);
    }
  }
}
