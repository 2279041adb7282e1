import type { FirebaseClient } from "@/services/firebase/firebase-client";

export type BackupServices = object;

export function createBackupServices(_firebase: FirebaseClient): BackupServices {
  return {};
}
