import type { AccountStore } from "@/data/store/account-store";
import type {
  AccountSnapshot,
  Backup,
  ComputeChecksum,
  SerializedBackup,
} from "@/domain/backup/backup-format";
import { buildBackup } from "@/domain/backup/build-backup";

/** Returns the store's current records. All histories must be loaded. */
export function getAccountSnapshot(store: AccountStore): AccountSnapshot {
  const { database } = store;
  return {
    profile: store.getState().profile,
    obligations: [...database.getTable("obligations").values()],
    reminders: [...database.getTable("reminders").values()],
    budgetEntries: [...database.getTable("budgetEntries").values()],
    getHistory: (obligationId) => database.getHistory(obligationId),
  };
}

/** Snapshots the account, unsynced changes included. It may be called inside the write queue. */
export async function createBackup(
  store: AccountStore,
  computeChecksum: ComputeChecksum,
): Promise<Backup & SerializedBackup> {
  await store.loadHistories();
  return buildBackup(getAccountSnapshot(store), store.services.getCurrentTime(), computeChecksum);
}
