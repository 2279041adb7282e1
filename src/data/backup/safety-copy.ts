import { z } from "zod";

import { type LocalValueDefinition, readLocalValue } from "@/data/local-values";
import type { AccountStore } from "@/data/store/account-store";
import { BackupError } from "@/domain/backup/backup-error";
import { type Backup, backupManifestSchema } from "@/domain/backup/backup-format";
import { readBackup } from "@/domain/backup/read-backup";
import type { Services } from "@/services/services";

import { createBackup } from "./create-backup";

export type RestoreServices = Pick<Services, "computeChecksum" | "files">;

const safetyCopySchema = z.object({
  fileName: z.string(),
  manifest: backupManifestSchema,
  /** True when the restore that made this copy was itself an undo. */
  isBeforeUndo: z.boolean(),
});

export type SafetyCopy = z.infer<typeof safetyCopySchema>;

/** The account as it was before the latest restore. It is committed together with that restore. */
export const SAFETY_COPY: LocalValueDefinition<SafetyCopy | null> = {
  id: "safetyCopy",
  schema: safetyCopySchema,
  defaultValue: null,
};

function getSafetyDirectory({ database }: AccountStore): string {
  return `accounts/${database.userId}/safety-copies`;
}

/** Writes the account to a new file, so that the previous copy survives a failed restore. */
export async function writeSafetyCopy(
  store: AccountStore,
  { computeChecksum, files }: RestoreServices,
  isBeforeUndo: boolean,
): Promise<SafetyCopy> {
  const { manifest, recordBytes } = await createBackup(store, computeChecksum);
  const fileName = `${store.services.createId()}.json`;
  await files.writeFile(`${getSafetyDirectory(store)}/${fileName}`, recordBytes);
  return { fileName, manifest, isBeforeUndo };
}

export async function readSafetyCopy(
  store: AccountStore,
  { computeChecksum, files }: RestoreServices,
  { fileName, manifest }: SafetyCopy,
): Promise<Backup> {
  const recordBytes = await files.readFile(`${getSafetyDirectory(store)}/${fileName}`);
  if (!recordBytes) throw new BackupError("corrupt");
  return readBackup({ manifest, recordBytes }, computeChecksum);
}

/** Deletes all copies, or all but the current one. Runs in the write queue, after any restore. */
export function deleteSafetyCopies(
  store: AccountStore,
  files: Services["files"],
  scope: "all" | "superseded",
): Promise<void> {
  return store.commitBatch(async () => {
    const directory = getSafetyDirectory(store);
    const retainedCopy = scope === "all" ? null : readLocalValue(store.getState(), SAFETY_COPY);
    for (const fileName of await files.listFiles(directory))
      if (fileName !== retainedCopy?.fileName) await files.deleteFile(`${directory}/${fileName}`);
  });
}
