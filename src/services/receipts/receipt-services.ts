import type { FirebaseClient } from "@/services/firebase/firebase-client";

export type ReceiptServices = object;

export function createReceiptServices(_firebase: FirebaseClient): ReceiptServices {
  return {};
}
