import type { Receipt } from "@/domain/schemas/receipt";

import { BackupError, assertWithinLimit } from "./backup-error";
import type { Backup, ComputeChecksum, SerializedBackup } from "./backup-format";
import { parseJsonBytes, parseManifest, readBackup } from "./read-backup";
import { assertReadableSize } from "./records-size";

const MANIFEST_PATH = "manifest.json";
const RECORDS_PATH = "records.json";
const RECEIPT_DIRECTORY = "receipts/";

export interface ArchiveEntry {
  path: string;
  /** The uncompressed size that the archive declares. */
  sizeBytes: number;
}

export interface ArchiveReader {
  /** Reads only the archive's index. */
  listEntries(): Promise<ArchiveEntry[]>;
  /** Decompresses the file at `path` or, when `path` ends with a slash, that directory. */
  extractPath(path: string): Promise<void>;
  /** Reads an extracted file. */
  readEntry(entry: ArchiveEntry): Promise<Uint8Array>;
}

export interface ArchiveWriter {
  addEntry(path: string, bytes: Uint8Array): Promise<void>;
}

/** Resolves to the JPEG of `receipt`, or to null when its source does not have it. */
export type ReadReceipt = (receipt: Receipt) => Promise<Uint8Array | null>;

/** A verified backup with access to its receipts. */
export interface RestoreSource extends Backup {
  readReceipt: ReadReceipt;
}

interface ArchiveOptions {
  computeChecksum: ComputeChecksum;
  onProgress?: (fraction: number) => void;
}

function getReceiptEntryPath({ id }: Receipt): string {
  return `${RECEIPT_DIRECTORY}${id}.jpg`;
}

function sumSizes(files: readonly { sizeBytes: number }[]): number {
  return files.reduce((total, { sizeBytes }) => total + sizeBytes, 0);
}

function throwUnreadable(cause: unknown): never {
  throw new BackupError("unreadable_archive", { cause });
}

/** Writes `backup` with the receipts that `readReceipt` has, and returns how many it lacked. */
export async function writeArchive(
  archive: ArchiveWriter,
  { manifest, records, recordBytes, readReceipt }: RestoreSource & SerializedBackup,
  { computeChecksum, onProgress }: ArchiveOptions,
): Promise<number> {
  const contentBytes = recordBytes.length + sumSizes(records.receipts);
  assertWithinLimit("backupUnpackedBytes", contentBytes);
  const checksums = new Map<string, string>();
  for (const [index, receipt] of records.receipts.entries()) {
    onProgress?.(index / records.receipts.length);
    const bytes = await readReceipt(receipt);
    if (bytes?.length !== receipt.sizeBytes) continue;
    checksums.set(receipt.id, await computeChecksum(bytes));
    await archive.addEntry(getReceiptEntryPath(receipt), bytes);
  }
  const manifestBytes = new TextEncoder().encode(
    JSON.stringify({ ...manifest, receiptChecksums: Object.fromEntries(checksums) }, null, 2),
  );
  assertWithinLimit("backupUnpackedBytes", contentBytes + manifestBytes.length);
  await archive.addEntry(MANIFEST_PATH, manifestBytes);
  await archive.addEntry(RECORDS_PATH, recordBytes);
  return records.receipts.length - checksums.size;
}

/** Returns the outermost directory that holds a manifest; zipping an unzipped backup nests it. */
function findRootDirectory(entries: readonly ArchiveEntry[]): string {
  const [rootDirectory] = entries
    .filter(({ path }) => `/${path}`.endsWith(`/${MANIFEST_PATH}`))
    .map(({ path }) => path.slice(0, -MANIFEST_PATH.length))
    .sort((left, right) => left.length - right.length);
  if (rootDirectory === undefined) throw new BackupError("not_a_backup");
  return rootDirectory;
}

/** Checks the declared sizes before it extracts anything, then verifies the records and receipts. */
export async function readArchive(
  archive: ArchiveReader,
  userId: string,
  { computeChecksum, onProgress }: ArchiveOptions,
): Promise<RestoreSource> {
  const entries = await archive.listEntries().catch(throwUnreadable);
  assertWithinLimit("backupUnpackedBytes", sumSizes(entries));
  const rootDirectory = findRootDirectory(entries);
  const entriesByPath = new Map(entries.map((entry) => [entry.path, entry]));

  const getEntry = (path: string): ArchiveEntry => {
    const entry = entriesByPath.get(rootDirectory + path);
    if (!entry) throw new BackupError("corrupt");
    return entry;
  };
  const extractJson = async (path: string): Promise<Uint8Array> => {
    const entry = getEntry(path);
    assertReadableSize(entry.sizeBytes);
    await archive.extractPath(entry.path).catch(throwUnreadable);
    return archive.readEntry(entry).catch(throwUnreadable);
  };

  const manifest = parseManifest(parseJsonBytes(await extractJson(MANIFEST_PATH)), userId);
  const recordBytes = await extractJson(RECORDS_PATH);
  const { records } = await readBackup({ manifest, recordBytes }, computeChecksum);

  const checksums = new Map(Object.entries(manifest.receiptChecksums ?? {}));
  const readReceipt: ReadReceipt = async (receipt) => {
    if (!checksums.has(receipt.id)) return null;
    const entry = getEntry(getReceiptEntryPath(receipt));
    if (entry.sizeBytes !== receipt.sizeBytes) throw new BackupError("corrupt");
    return archive.readEntry(entry).catch(throwUnreadable);
  };
  if (entries.some(({ path }) => path.startsWith(rootDirectory + RECEIPT_DIRECTORY)))
    await archive.extractPath(rootDirectory + RECEIPT_DIRECTORY).catch(throwUnreadable);
  for (const [index, receipt] of records.receipts.entries()) {
    onProgress?.(index / records.receipts.length);
    const bytes = await readReceipt(receipt);
    if (bytes && (await computeChecksum(bytes)) !== checksums.get(receipt.id))
      throw new BackupError("corrupt");
  }
  return { manifest, records, readReceipt };
}
