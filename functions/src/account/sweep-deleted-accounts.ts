import type { FunctionDependencies } from "../dependencies";
import { processMatches } from "../process-matches";
import { eraseAccount } from "./erase-account";
import { getTombstones } from "./tombstones";

/** Exceeds the longest timeout of a function that may have started before the tombstone was written. */
const SETTLING_DELAY_MS = 60 * 60_000;

/**
 * Erases each recently deleted account again, which completes a failed erasure and removes what a
 * concurrent function wrote. An account leaves the sweep after a success past `SETTLING_DELAY_MS`.
 */
export function sweepDeletedAccounts(dependencies: FunctionDependencies): Promise<void> {
  const settledBefore = dependencies.getCurrentTime() - SETTLING_DELAY_MS;
  const tombstones = getTombstones(dependencies.firestore).where("isSweepPending", "==", true);
  return processMatches(tombstones, async (tombstone) => {
    await eraseAccount(dependencies, tombstone.id);
    if (tombstone.get("deletedAt") < settledBefore)
      await tombstone.ref.update({ isSweepPending: false });
  });
}
