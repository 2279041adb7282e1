import type { FirebaseClient } from "@/services/firebase/firebase-client";
import type { ReceiptServices } from "@/services/receipts/receipt-services";

export function createBrowserReceiptServices(_firebase: FirebaseClient): ReceiptServices {
  return {};
}
