import { getReceiptDirectory, getReceiptPath } from "@/data/receipts/receipt-files";
import type { ReadReceipt } from "@/domain/backup/backup-archive";
import type { ReceiptCopy } from "@/domain/backup/plan-receipt-restore";
import type { Receipt } from "@/domain/schemas/receipt";
import type { FileStore } from "@/services/files/file-services";

interface ReceiptWriter {
  listUnwritten(copies: readonly ReceiptCopy[]): Promise<ReceiptCopy[]>;
  /** Writes the missing files of `copies`, one at a time, and returns the receipts that have one. */
  writeFiles(
    copies: readonly ReceiptCopy[],
    onProgress?: (fraction: number) => void,
  ): Promise<Receipt[]>;
}

/** Each call lists the files anew: outside the write queue, unreferenced ones can be deleted. */
export function createReceiptWriter(
  files: FileStore,
  userId: string,
  readReceipt: ReadReceipt,
): ReceiptWriter {
  const directory = getReceiptDirectory(userId);
  const unavailableSources = new Set<Receipt>();

  async function listUnwritten(copies: readonly ReceiptCopy[]): Promise<ReceiptCopy[]> {
    if (copies.length === 0) return [];
    const paths = new Set((await files.listFiles(directory)).map((name) => `${directory}/${name}`));
    return copies.filter(({ receipt }) => !paths.has(getReceiptPath(userId, receipt.id)));
  }

  return {
    listUnwritten,
    async writeFiles(copies, onProgress) {
      const unwrittenCopies = await listUnwritten(copies);
      for (const [index, { source, receipt }] of unwrittenCopies.entries()) {
        onProgress?.(index / unwrittenCopies.length);
        const bytes = unavailableSources.has(source) ? null : await readReceipt(source);
        if (bytes?.length === source.sizeBytes)
          await files.writeFile(getReceiptPath(userId, receipt.id), bytes);
        else unavailableSources.add(source);
      }
      return copies.flatMap(({ source, receipt }) =>
        unavailableSources.has(source) ? [] : receipt,
      );
    },
  };
}
