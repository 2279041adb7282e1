import type { FirebaseClient } from "@/services/firebase/firebase-client";

export type SecurityServices = object;

export function createSecurityServices(_firebase: FirebaseClient): SecurityServices {
  return {};
}
