import { BackupError } from "@/domain/backup/backup-error";
import type { Backup, SerializedBackup } from "@/domain/backup/backup-format";
import {
  BACKUP_COLLECTION,
  type CloudBackup,
  buildPendingBackup,
  completeBackupContract,
} from "@/domain/backup/cloud-backup";
import { parseManifest, readBackup } from "@/domain/backup/read-backup";
import { withTimeout } from "@/lib/async/with-timeout";
import { PermissionDeniedError } from "@/services/remote-database";
import type { Services } from "@/services/services";

const DOCUMENT_TIMEOUT_MS = 15_000;

/** Stores `backup` as a manual cloud backup. It is listed only once the server has verified it. */
export async function uploadCloudBackup(
  services: Pick<Services, "callFunction" | "chunkStore" | "createId" | "database">,
  { manifest, recordBytes }: SerializedBackup,
  onProgress?: (fraction: number) => void,
): Promise<void> {
  const key = { collection: BACKUP_COLLECTION, id: services.createId() };
  const write = { ...key, fields: buildPendingBackup(key.id, "manual", manifest) };
  try {
    await withTimeout(
      services.database.runTransaction([], () => [write]),
      DOCUMENT_TIMEOUT_MS,
    );
    await services.chunkStore.uploadChunks(key, recordBytes, onProgress);
    await services.callFunction(completeBackupContract, { backupId: key.id });
  } catch (cause) {
    throw new BackupError("offline", { cause });
  }
}

export async function downloadCloudBackup(
  services: Pick<Services, "chunkStore" | "computeChecksum">,
  userId: string,
  cloudBackup: CloudBackup,
  onProgress?: (fraction: number) => void,
): Promise<Backup> {
  const manifest = parseManifest(cloudBackup, userId);
  const key = { collection: BACKUP_COLLECTION, id: cloudBackup.id };
  const recordBytes = await services.chunkStore
    .downloadChunks(key, cloudBackup.chunkCount, onProgress)
    .catch((cause) => {
      if (cause instanceof PermissionDeniedError) return null;
      throw new BackupError("offline", { cause });
    });
  if (!recordBytes) throw new BackupError("expired");
  return readBackup({ manifest, recordBytes }, services.computeChecksum);
}
