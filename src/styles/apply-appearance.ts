import { Appearance, Platform } from "react-native";

import { UnistylesRuntime } from "react-native-unistyles";

import type { Preferences } from "@/domain/schemas/user-profile";

import { buildTheme } from "./themes";

export function applyAccent(accent: Preferences["accent"]): void {
  for (const scheme of ["light", "dark"] as const)
    UnistylesRuntime.updateTheme(scheme, () => buildTheme(scheme, accent));
}

export function applyColorScheme(theme: Preferences["theme"]): void {
  // Keyboards and pickers follow the native scheme, which a browser does not let a page set.
  if (Platform.OS !== "web") Appearance.setColorScheme(theme === "system" ? "auto" : theme);
  UnistylesRuntime.setAdaptiveThemes(theme === "system");
  if (theme !== "system") UnistylesRuntime.setTheme(theme);
}
