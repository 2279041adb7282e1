import { getLocales } from "expo-localization";

import { setHapticPlayer } from "@/components/feedback/haptics";
import type { Account, AccountWorker } from "@/data/session/account";
import { type Preferences, userProfileSchema } from "@/domain/schemas/user-profile";
import { applyLanguage } from "@/lib/i18n";
import { applyAccent, applyColorScheme } from "@/styles/apply-appearance";

export function applyDeviceLanguage(preference: Preferences["language"] = "system"): void {
  applyLanguage(preference, getLocales()[0].languageCode);
}

/** Applies the account's language, theme and haptics, and the defaults again once it closes. */
export function startPreferencesWorker({ store, services, userId }: Account): AccountWorker {
  const defaults: Preferences = userProfileSchema.parse({ id: userId });
  let applied = defaults;
  const applyPreferences = (preferences: Preferences): void => {
    if (preferences.accent !== applied.accent) applyAccent(preferences.accent);
    if (preferences.theme !== applied.theme) applyColorScheme(preferences.theme);
    applyDeviceLanguage(preferences.language);
    setHapticPlayer(preferences.hapticsOn ? services.playHaptic : null);
    applied = preferences;
  };

  applyPreferences(store.getState().profile);
  const unsubscribers = [
    store.state.subscribe(({ profile }) => profile !== applied && applyPreferences(profile)),
    // Android changes the system language without restarting the app.
    services.deviceEvents.subscribeToActivity(() => applyDeviceLanguage(applied.language)),
  ];
  return {
    stop() {
      unsubscribers.forEach((unsubscribe) => unsubscribe());
      applyPreferences(defaults);
    },
  };
}
