import { type Zippable, zipSync } from "fflate";

import { assertWithinLimit } from "@/domain/backup/backup-error";
import type { ArchiveGateway, BackupServices } from "@/services/backup/backup-services";
import { createPortableBackupServices } from "@/services/backup/portable-services";
import type { FirebaseClient } from "@/services/firebase/firebase-client";

import { downloadFile, pickBrowserFile } from "./file-services";
import { openMemoryArchive } from "./memory-archive";

const archives: ArchiveGateway = {
  createArchive() {
    const entries: Zippable = {};
    return {
      async addEntry(path, bytes) {
        entries[path] = bytes;
      },
      shareArchive: (name) =>
        downloadFile({ name, mimeType: "application/zip", bytes: zipSync(entries) }),
    };
  },
  async pickArchive() {
    const file = await pickBrowserFile();
    if (!file) return null;
    assertWithinLimit("backupUnpackedBytes", file.size);
    return openMemoryArchive(new Uint8Array(await file.arrayBuffer()));
  },
  // An archive in memory has no temporary files.
  closeArchive: () => undefined,
};

export function createBrowserBackupServices(firebase: FirebaseClient): BackupServices {
  return { ...createPortableBackupServices(firebase), archives };
}
