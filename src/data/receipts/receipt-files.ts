import type { Account } from "@/data/session/account";
import type { Receipt } from "@/domain/schemas/receipt";

export function getReceiptDirectory(userId: string): string {
  return `accounts/${userId}/receipts`;
}

export function getReceiptPath(userId: string, receiptId: string): string {
  return `${getReceiptDirectory(userId)}/${receiptId}.jpg`;
}

/** Resolves to the receipt's JPEG, or to null when it is not available. */
export function loadReceiptBytes(
  { services, userId }: Account,
  receipt: Receipt,
): Promise<Uint8Array | null> {
  return services.files.readFile(getReceiptPath(userId, receipt.id));
}
