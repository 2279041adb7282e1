import { type Unzipped, unzipSync } from "fflate";

import type { ArchiveEntry, ArchiveReader } from "@/domain/backup/backup-archive";

const CENTRAL_HEADER_BYTES = 46;

/** Reads a zip file that is held in memory. */
export function openMemoryArchive(zipBytes: Uint8Array): ArchiveReader {
  const extractedFiles: Unzipped = {};
  return {
    async listEntries() {
      const entries: ArchiveEntry[] = [];
      unzipSync(zipBytes, {
        filter({ name, originalSize }) {
          // fflate trusts the declared entry count, which can reach 2³² in a Zip64 file.
          if (entries.length * CENTRAL_HEADER_BYTES > zipBytes.length)
            throw new Error(`The entry count exceeds what ${zipBytes.length} bytes can hold`);
          entries.push({ path: name, sizeBytes: originalSize });
          return false;
        },
      });
      return entries;
    },
    async extractPath(path) {
      const isSelected = ({ name }: { name: string }): boolean =>
        path.endsWith("/") ? name.startsWith(path) : name === path;
      Object.assign(extractedFiles, unzipSync(zipBytes, { filter: isSelected }));
    },
    readEntry: async ({ path }) => extractedFiles[path]!,
  };
}
