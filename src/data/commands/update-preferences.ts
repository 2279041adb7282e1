import type { AccountStore } from "@/data/store/account-store";
import type { Preferences } from "@/domain/schemas/user-profile";

export function updatePreferences(
  store: AccountStore,
  preferences: Partial<Preferences>,
): Promise<void> {
  return store.commitChanges(({ profile }) => ({ users: [{ ...profile, ...preferences }] }));
}
