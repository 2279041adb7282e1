import { z } from "zod";

import { countChunks } from "@/domain/byte-chunks";
import { idSchema } from "@/domain/schemas/fields";

import { type BackupManifest, backupManifestSchema } from "./backup-format";

export const BACKUP_COLLECTION = "backups";

/** The number of complete cloud backups kept per user, by kind. */
export const RETAINED_BACKUP_COUNTS = { manual: 3, automatic: 30 } as const;

/** `backups/{id}`: a manifest of any version. The records are in its `chunks` subcollection. */
export const cloudBackupSchema = backupManifestSchema.extend({
  id: idSchema,
  version: z.int(),
  kind: z.enum(["manual", "automatic"]),
  /** Only Cloud Functions set `complete`. Listing and retention ignore every other backup. */
  status: z.enum(["uploading", "complete", "deleting"]),
  chunkCount: z.int().min(1),
});

export type CloudBackup = z.infer<typeof cloudBackupSchema>;

/** Verifies an uploaded manual backup, marks it complete and applies retention. Idempotent. */
export const completeBackupContract = {
  name: "completeBackup",
  request: z.object({ backupId: idSchema }),
  response: z.null(),
};

/** Returns the document that is written before the chunks. */
export function buildPendingBackup(
  id: string,
  kind: CloudBackup["kind"],
  manifest: BackupManifest,
): CloudBackup {
  return {
    ...manifest,
    id,
    kind,
    status: "uploading",
    chunkCount: countChunks(manifest.sizeBytes),
  };
}
