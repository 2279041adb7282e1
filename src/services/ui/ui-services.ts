import type { ComponentType } from "react";

import { Share } from "react-native";

import { setStringAsync } from "expo-clipboard";
import { openSettings } from "expo-linking";

import { type DateTimeInputProps, NativeDateTimeInput } from "./date-time-input";
import { type HapticKind, playHaptic } from "./haptics";

export interface UiServices {
  DateTimeInput: ComponentType<DateTimeInputProps>;
  playHaptic(kind: HapticKind): Promise<void>;
  copyText(text: string): Promise<unknown>;
  /** Opens the share sheet with `text`. */
  shareText(text: string): Promise<unknown>;
  openSystemSettings(): Promise<void>;
}

export function createUiServices(): UiServices {
  return {
    DateTimeInput: NativeDateTimeInput,
    playHaptic,
    copyText: (text) => setStringAsync(text),
    shareText: (message) => Share.share({ message }),
    openSystemSettings: openSettings,
  };
}
