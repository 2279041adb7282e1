import type { ArchiveReader, ArchiveWriter } from "@/domain/backup/backup-archive";
import type { FirebaseClient } from "@/services/firebase/firebase-client";

import { type PortableBackupServices, createPortableBackupServices } from "./portable-services";
import { zipArchives } from "./zip-archives";

/** Zip files. One archive is open at a time. */
export interface ArchiveGateway {
  /** `shareArchive` zips the entries added so far and opens the share sheet. */
  createArchive(): ArchiveWriter & { shareArchive(fileName: string): Promise<void> };
  /** Opens the document picker, and resolves to null when the user cancels. */
  pickArchive(): Promise<ArchiveReader | null>;
  /** Deletes the temporary files of the open archive. */
  closeArchive(): void;
}

export interface BackupServices extends PortableBackupServices {
  archives: ArchiveGateway;
}

export function createBackupServices(firebase: FirebaseClient): BackupServices {
  return { ...createPortableBackupServices(firebase), archives: zipArchives };
}
