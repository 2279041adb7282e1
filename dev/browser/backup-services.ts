import type { BackupServices } from "@/services/backup/backup-services";
import type { FirebaseClient } from "@/services/firebase/firebase-client";

export function createBrowserBackupServices(_firebase: FirebaseClient): BackupServices {
  return {};
}
