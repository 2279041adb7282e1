import type { Account } from "@/data/session/account";
import type { Receipt } from "@/domain/schemas/receipt";

/** Running downloads by file path, so that concurrent readers share one. */
const downloadsByPath = new Map<string, Promise<Uint8Array | null>>();

export function getReceiptDirectory(userId: string): string {
  return `accounts/${userId}/receipts`;
}

export function getReceiptPath(userId: string, receiptId: string): string {
  return `${getReceiptDirectory(userId)}/${receiptId}.jpg`;
}

async function downloadReceipt(
  { services, store, userId }: Account,
  { id, obligationId, chunkCount }: Receipt,
): Promise<Uint8Array | null> {
  const bytes = await services.chunkStore.downloadChunks(
    { collection: "receipts", id },
    chunkCount,
  );
  // The share or the session may have ended during the download.
  const hasAccess =
    store.getState().itemsById.has(obligationId) &&
    services.auth.getCurrentUser()?.userId === userId;
  if (bytes && hasAccess) await services.files.writeFile(getReceiptPath(userId, id), bytes);
  return bytes;
}

/**
 * Resolves to the receipt's JPEG, which is downloaded and cached if necessary, or to null when its
 * uploader has not sent it yet. Rejects when the download fails.
 */
export async function loadReceiptBytes(
  account: Account,
  receipt: Receipt,
): Promise<Uint8Array | null> {
  const path = getReceiptPath(account.userId, receipt.id);
  const cachedBytes = await account.services.files.readFile(path);
  if (cachedBytes) return cachedBytes;
  let download = downloadsByPath.get(path);
  if (!download) {
    download = downloadReceipt(account, receipt).finally(() => downloadsByPath.delete(path));
    downloadsByPath.set(path, download);
  }
  return download;
}

/** Like `loadReceiptBytes`, but resolves to a URI for an image view. */
export async function loadReceiptUri(account: Account, receipt: Receipt): Promise<string | null> {
  const { files } = account.services;
  const path = getReceiptPath(account.userId, receipt.id);
  const cachedUri = await files.getFileUri(path);
  if (cachedUri) return cachedUri;
  await loadReceiptBytes(account, receipt);
  return files.getFileUri(path);
}
