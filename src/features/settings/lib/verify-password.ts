import { triggerHaptic } from "@/components/feedback/haptics";
import { i18n } from "@/lib/i18n";
import { AuthError } from "@/services/auth-gateway";

interface PasswordForm {
  setError(name: "password", error: { message: string }, options: { shouldFocus: boolean }): void;
}

/**
 * Awaits `request`, which sends the form's `password`. Resolves to false and shows the error at that
 * field when the password is wrong; any other failure is rethrown.
 */
export async function verifyPassword(
  request: Promise<unknown>,
  form: PasswordForm,
): Promise<boolean> {
  try {
    await request;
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
