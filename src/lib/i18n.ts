import "intl-pluralrules";

import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";

import type { Preferences } from "@/domain/schemas/user-profile";
import * as en from "@/locales/en";
import * as fil from "@/locales/fil";

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { en: { ...en }, fil: { ...fil } },
  lng: "en",
  fallbackLng: "en",
  defaultNS: "common",
  initAsync: false,
  // React Native renders text, not markup.
  interpolation: { escapeValue: false },
});

/** Switches to `preference`, or for `system` to Filipino when that is the device's language. */
export function applyLanguage(
  preference: Preferences["language"],
  deviceLanguageCode: string | null,
): void {
  const deviceLanguage = deviceLanguageCode === "fil" || deviceLanguageCode === "tl" ? "fil" : "en";
  const language = preference === "system" ? deviceLanguage : preference;
  if (i18n.language !== language) void i18n.changeLanguage(language);
}
