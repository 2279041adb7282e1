import type { FirebaseClient } from "@/services/firebase/firebase-client";
import {
  type SecurityServices,
  createSecurityServices,
} from "@/services/security/security-services";

const SECURE_KEY_PREFIX = "secure-store/";

/** localStorage replaces the keychain, and the browser's confirm dialog the fingerprint sensor. */
export function createBrowserSecurityServices(firebase: FirebaseClient): SecurityServices {
  return {
    ...createSecurityServices(firebase),
    secureStorage: {
      getItem: async (key) => localStorage.getItem(SECURE_KEY_PREFIX + key),
      setItem: async (key, value) => localStorage.setItem(SECURE_KEY_PREFIX + key, value),
      removeItem: async (key) => localStorage.removeItem(SECURE_KEY_PREFIX + key),
    },
    biometrics: {
      isEnrolled: async () => true,
      authenticateUser: async ({ promptMessage }) =>
        window.confirm(
          `${promptMessage}\n\nOn a phone, this reads a fingerprint or face. OK is a match.`,
        ),
    },
    // A browser takes no snapshot. The attribute exposes the requested state to tests.
    async setAppSwitcherProtection(isEnabled) {
      document.documentElement.toggleAttribute("data-app-switcher-protection", isEnabled);
    },
  };
}
