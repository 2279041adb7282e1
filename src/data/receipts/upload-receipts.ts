import type { Account } from "@/data/session/account";
import { getRecordPath } from "@/data/store/tables";
import type { Receipt } from "@/domain/schemas/receipt";
import { AuthError } from "@/services/auth-gateway";
import { PermissionDeniedError } from "@/services/remote-database";

import { getReceiptPath } from "./receipt-files";

/** Returns the unsent receipts whose record has left the outbox; the rules of the chunks read it. */
export function listUploadableReceipts({ store }: Account): Receipt[] {
  const outbox = store.database.getTable("outbox");
  return store
    .getState()
    .receiptUploads.filter(({ id }) => !outbox.has(getRecordPath("receipts", id)));
}

async function attemptUpload(
  { services, userId }: Account,
  receiptId: string,
  bytes: Uint8Array,
): Promise<"written" | "denied"> {
  try {
    await services.chunkStore.uploadChunks({ collection: "receipts", id: receiptId }, bytes);
    return "written";
  } catch (error) {
    if (!(error instanceof PermissionDeniedError)) throw error;
    if (services.auth.getCurrentUser()?.userId !== userId) throw new AuthError("session_expired");
    return "denied";
  }
}

/**
 * Uploads the receipt's bytes and removes it from `receiptUploads`. An expired token is denied too,
 * so only a second denial after a token refresh drops it. Rejects when the caller should retry.
 */
export async function uploadReceipt(account: Account, { id }: Receipt): Promise<void> {
  const { services, store, userId } = account;
  const bytes = await services.files.readFile(getReceiptPath(userId, id));
  if (bytes && (await attemptUpload(account, id, bytes)) === "denied") {
    await services.auth.refreshToken();
    await attemptUpload(account, id, bytes);
  }
  await store.commitChanges({ removedIds: { receiptUploads: [id] } });
}
