import type { Account } from "@/data/session/account";
import type { Receipt } from "@/domain/schemas/receipt";

import { getReceiptDirectory, getReceiptPath } from "./receipt-files";

async function listReceiptPaths({ services, userId }: Account): Promise<string[]> {
  const directory = getReceiptDirectory(userId);
  return (await services.files.listFiles(directory)).map((name) => `${directory}/${name}`);
}

/** Deletes every receipt file of the account but those of `retainedReceipts`. */
export async function deleteReceiptFiles(
  account: Account,
  retainedReceipts: readonly Receipt[],
): Promise<void> {
  const retainedPaths = new Set(
    retainedReceipts.map(({ id }) => getReceiptPath(account.userId, id)),
  );
  const paths = (await listReceiptPaths(account)).filter((path) => !retainedPaths.has(path));
  await Promise.all(paths.map((path) => account.services.files.deleteFile(path)));
}

/** Deletes the files that are neither unsent nor of an obligation that the user can still open. */
export async function pruneReceiptFiles(account: Account): Promise<void> {
  const { store } = account;
  if ((await listReceiptPaths(account)).length === 0) return;
  const getHistory = await store.loadHistories();
  // A new file and its records are written in one task of the write queue, so this runs there too.
  await store.commitBatch(() => {
    const { items, receiptUploads } = store.getState();
    const visibleReceipts = items.flatMap(({ obligation }) => getHistory(obligation.id).receipts);
    return deleteReceiptFiles(account, visibleReceipts.concat(receiptUploads));
  });
}
