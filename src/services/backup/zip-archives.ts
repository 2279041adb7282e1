import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import { listContents, unzip, zip } from "react-native-zip-archive";

import type { ArchiveReader } from "@/domain/backup/backup-archive";
import { pickDocument, resetShareDirectory } from "@/services/files/file-services";

import type { ArchiveGateway } from "./backup-services";

const getWorkDirectory = (): Directory => new Directory(Paths.cache, "backup");
const getContentDirectory = (): Directory => new Directory(getWorkDirectory(), "content");

/** react-native-zip-archive strips `file://` but does not percent-decode. */
function toNativePath({ uri }: File | Directory): string {
  return decodeURIComponent(uri).replace(/\/$/, "");
}

function closeArchive(): void {
  const directory = getWorkDirectory();
  if (directory.exists) directory.delete();
}

function resetWorkDirectory(): void {
  closeArchive();
  getContentDirectory().create({ intermediates: true });
}

function openArchive(archivePath: string): ArchiveReader {
  return {
    listEntries: async () =>
      (await listContents(archivePath)).map(({ path, size }) => ({ path, sizeBytes: size })),
    async extractPath(path) {
      await unzip(archivePath, toNativePath(getContentDirectory()), { entries: [path] });
    },
    async readEntry({ path, sizeBytes }) {
      const file = new File(getContentDirectory(), path);
      if (file.size !== sizeBytes)
        throw new Error(`Entry "${path}" has ${file.size} bytes but declares ${sizeBytes}`);
      return file.bytes();
    },
  };
}

/** Entries pass through the cache directory, so memory holds one of them at a time. */
export const zipArchives: ArchiveGateway = {
  createArchive() {
    resetWorkDirectory();
    return {
      async addEntry(path, bytes) {
        const file = new File(getContentDirectory(), path);
        file.create({ intermediates: true });
        await file.write(bytes);
      },
      async shareArchive(fileName) {
        const file = new File(resetShareDirectory(), fileName);
        await zip(toNativePath(getContentDirectory()), toNativePath(file));
        await shareAsync(file.uri, { mimeType: "application/zip", UTI: "public.zip-archive" });
      },
    };
  },
  async pickArchive() {
    const asset = await pickDocument();
    if (!asset) return null;
    resetWorkDirectory();
    const file = new File(getWorkDirectory(), "archive.zip");
    await new File(asset.uri).move(file);
    return openArchive(toNativePath(file));
  },
  closeArchive,
};
