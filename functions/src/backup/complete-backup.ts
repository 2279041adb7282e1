import {
  BACKUP_COLLECTION,
  cloudBackupSchema,
  type completeBackupContract,
} from "@/domain/backup/cloud-backup";
import { matchesManifest } from "@/domain/backup/read-backup";
import { joinChunks } from "@/domain/byte-chunks";
import { CallableError } from "@/domain/callable-contract";

import type { CallableHandler } from "../create-callable";
import { computeChecksum } from "./compute-checksum";
import { publishBackup } from "./retention";

export const completeBackup: CallableHandler<typeof completeBackupContract> = async (
  dependencies,
  caller,
  { backupId },
) => {
  const { firestore } = dependencies;
  const reference = firestore.collection(BACKUP_COLLECTION).doc(backupId);
  const backup = cloudBackupSchema.safeParse((await reference.get()).data()).data;
  if (backup?.userId !== caller.uid || backup.kind !== "manual")
    throw new CallableError("forbidden");
  if (backup.status !== "uploading") return null;

  const chunks = await firestore.getAll(
    ...Array.from({ length: backup.chunkCount }, (_, index) =>
      reference.collection("chunks").doc(String(index)),
    ),
  );
  const recordBytes = joinChunks(
    chunks.map((chunk) => Buffer.from(chunk.get("data") ?? "", "base64")),
  );
  if (!(await matchesManifest(recordBytes, backup, computeChecksum)))
    throw new CallableError("incomplete_upload");
  await publishBackup(dependencies, backup);
  return null;
};
