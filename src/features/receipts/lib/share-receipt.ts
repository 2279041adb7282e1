import { showToast } from "@/components/feedback/overlays";
import { loadReceiptBytes } from "@/data/receipts/receipt-files";
import type { Account } from "@/data/session/account";
import type { CalendarDate } from "@/domain/calendar-date";
import type { Receipt } from "@/domain/schemas/receipt";
import { i18n } from "@/lib/i18n";
import { logError } from "@/lib/log-error";

/** Opens the share sheet with the receipt, in a file named after the payment's date. */
export async function shareReceipt(
  account: Account,
  receipt: Receipt,
  paidOn: CalendarDate,
): Promise<void> {
  try {
    const bytes = await loadReceiptBytes(account, receipt);
    if (!bytes) return showToast(i18n.t("receipts:notUploaded.message"), { isError: true });
    await account.services.shareFile({
      name: `receipt-${paidOn}.jpg`,
      mimeType: "image/jpeg",
      bytes,
    });
  } catch (error) {
    logError("Sharing a receipt", error);
    showToast(i18n.t("receipts:errors.shareFailed"), { isError: true });
  }
}
