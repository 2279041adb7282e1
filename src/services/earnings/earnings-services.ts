import type { FirebaseClient } from "@/services/firebase/firebase-client";

export type EarningsServices = object;

export function createEarningsServices(_firebase: FirebaseClient): EarningsServices {
  return {};
}
