import { triggerHaptic } from "@/components/feedback/haptics";
import type { Account } from "@/data/session/account";
import { i18n } from "@/lib/i18n";
import { AuthError } from "@/services/auth-gateway";

interface PasswordForm {
  setError(name: "password", error: { message: string }, options: { shouldFocus: boolean }): void;
}

async function renewCredentials(
  { userId, email, sync, services: { auth } }: Account,
  password: string,
): Promise<void> {
  if (sync.state.getState().status !== "unauthenticated") return auth.reauthenticate(password);
  // Firebase notifies its subscribers only when the uid changes, so a revoked user is removed first.
  await auth.signOut();
  if ((await auth.signIn(email, password)).userId === userId) return;
  // `email` now belongs to another account, which must not act on this one's data.
  await auth.signOut();
  throw new AuthError("invalid_credentials");
}

/**
 * Renews the open account's credentials, whether current or revoked. When `password` is wrong, it
 * shows the error at that field of `form` and resolves to false; any other failure is rethrown.
 */
export async function verifyPassword(
  account: Account,
  password: string,
  form: PasswordForm,
): Promise<boolean> {
  try {
    await renewCredentials(account, password);
    return true;
  } catch (error) {
    if (!(error instanceof AuthError) || error.code !== "invalid_credentials") throw error;
    triggerHaptic("error");
    form.setError(
      "password",
      { message: i18n.t("settings:password.incorrect") },
      { shouldFocus: true },
    );
    return false;
  }
}
