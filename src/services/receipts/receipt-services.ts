import { File, Paths } from "expo-file-system";

import type { FirebaseClient } from "@/services/firebase/firebase-client";

import { createExpoReceiptPicker } from "./expo-receipt-picker";
import type { ReceiptPicker } from "./receipt-picker";

export interface ReceiptServices {
  receiptPicker: ReceiptPicker;
}

export function createReceiptServices(_firebase: FirebaseClient): ReceiptServices {
  return {
    receiptPicker: createExpoReceiptPicker({
      readBytes: (uri) => new File(uri).bytes(),
      deleteFile(uri) {
        const file = new File(uri);
        // A URI outside the cache directory would be the user's own photo and not a copy.
        if (file.exists && file.uri.startsWith(Paths.cache.uri)) file.delete();
      },
    }),
  };
}
