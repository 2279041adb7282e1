import type { FirebaseClient } from "@/services/firebase/firebase-client";
import type { SecurityServices } from "@/services/security/security-services";

export function createBrowserSecurityServices(_firebase: FirebaseClient): SecurityServices {
  return {};
}
