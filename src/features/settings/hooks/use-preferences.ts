import { showSaveError } from "@/components/feedback/overlays";
import { updatePreferences } from "@/data/commands/update-preferences";
import { useAccount, useAccountState } from "@/data/hooks/use-account";
import type { Preferences, UserProfile } from "@/domain/schemas/user-profile";

/** Returns the profile, and a function that saves a change and reports its failure in a toast. */
export function usePreferences(): [UserProfile, (changes: Partial<Preferences>) => void] {
  const { store } = useAccount();
  const profile = useAccountState((state) => state.profile);
  return [profile, (changes) => void updatePreferences(store, changes).catch(showSaveError)];
}
