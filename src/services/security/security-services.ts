import { Platform } from "react-native";

import { CryptoDigestAlgorithm, digestStringAsync } from "expo-crypto";
import { SecurityLevel, authenticateAsync, getEnrolledLevelAsync } from "expo-local-authentication";
import * as ScreenCapture from "expo-screen-capture";
import * as SecureStore from "expo-secure-store";

import type { FirebaseClient } from "@/services/firebase/firebase-client";

/** Encrypted values. A key consists of letters, digits, `.`, `-` and `_`. */
export interface SecureStorage {
  /** On Android it also resolves to null for a value that can no longer be decrypted. */
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface BiometricPrompt {
  promptMessage: string;
  cancelLabel: string;
}

export interface Biometrics {
  isEnrolled(): Promise<boolean>;
  /** Resolves to whether the user was recognised. */
  authenticateUser(prompt: BiometricPrompt): Promise<boolean>;
}

export interface SecurityServices {
  secureStorage: SecureStorage;
  biometrics: Biometrics;
  /** Resolves to the salted SHA-256 digest in hexadecimal. */
  hashPin(pin: string, salt: string): Promise<string>;
  /** Returns ms since an arbitrary origin, on a clock that the user cannot set. */
  getMonotonicTime(): number;
  /** Conceals the app's snapshot in the app switcher. On Android it also blocks screenshots. */
  setAppSwitcherProtection(isEnabled: boolean): Promise<void>;
}

// The background task reads the PIN record while the phone is locked.
const KEYCHAIN_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

const secureStorage: SecureStorage = {
  getItem: (key) => SecureStore.getItemAsync(key, KEYCHAIN_OPTIONS),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, KEYCHAIN_OPTIONS),
  removeItem: (key) => SecureStore.deleteItemAsync(key, KEYCHAIN_OPTIONS),
};

const biometrics: Biometrics = {
  isEnrolled: async () => (await getEnrolledLevelAsync()) === SecurityLevel.BIOMETRIC_STRONG,
  async authenticateUser(prompt) {
    // Others in a household often know the phone's passcode, so it must not replace the PIN.
    const result = await authenticateAsync({
      ...prompt,
      disableDeviceFallback: true,
      fallbackLabel: "",
      biometricsSecurityLevel: "strong",
    });
    return result.success;
  },
};

function setAppSwitcherProtection(isEnabled: boolean): Promise<void> {
  if (Platform.OS === "android")
    return isEnabled
      ? ScreenCapture.preventScreenCaptureAsync()
      : ScreenCapture.allowScreenCaptureAsync();
  return isEnabled
    ? ScreenCapture.enableAppSwitcherProtectionAsync(1)
    : ScreenCapture.disableAppSwitcherProtectionAsync();
}

export function createSecurityServices(_firebase: FirebaseClient): SecurityServices {
  return {
    secureStorage,
    biometrics,
    hashPin: (pin, salt) => digestStringAsync(CryptoDigestAlgorithm.SHA256, `${salt}:${pin}`),
    getMonotonicTime: () => performance.now(),
    setAppSwitcherProtection,
  };
}
