import { deleteSafetyCopies } from "@/data/backup/safety-copy";
import type { Account, AccountWorker } from "@/data/session/account";

import { cancelBackupTask } from "./backup-task";

/** Ends the running task with the account, and removes the copies of its data at sign-out. */
export function startBackupWorker({ store, services }: Account): AccountWorker {
  return {
    stop: cancelBackupTask,
    async cleanUpForSignOut() {
      await deleteSafetyCopies(store, services.files, "all");
      services.archives.closeArchive();
      services.deleteSharedFile();
    },
  };
}
