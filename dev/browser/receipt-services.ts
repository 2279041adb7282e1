import type { FirebaseClient } from "@/services/firebase/firebase-client";
import { createExpoReceiptPicker } from "@/services/receipts/expo-receipt-picker";
import { CameraPermissionError } from "@/services/receipts/receipt-picker";
import type { ReceiptServices } from "@/services/receipts/receipt-services";

/** The phone's picker on blob URLs. The site's camera permission stands in for the app's. */
export function createBrowserReceiptServices(_firebase: FirebaseClient): ReceiptServices {
  const picker = createExpoReceiptPicker({
    readBytes: async (uri) => (await fetch(uri)).bytes(),
    deleteFile: (uri) => URL.revokeObjectURL(uri),
  });
  return {
    receiptPicker: {
      ...picker,
      async pickImage(source) {
        const { state } = await navigator.permissions.query({ name: "camera" });
        if (source === "camera" && state === "denied") throw new CameraPermissionError();
        return picker.pickImage(source);
      },
    },
  };
}
