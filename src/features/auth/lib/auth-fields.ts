import { z } from "zod";

import { describeStorageError } from "@/lib/describe-storage-error";
import { i18n } from "@/lib/i18n";
import { AuthError } from "@/services/auth-gateway";

/** Firebase itself accepts 6 characters. */
export const MINIMUM_PASSWORD_LENGTH = 8;

export const currentPasswordField = z.string().min(1, { error: () => i18n.t("fields.required") });

export const newPasswordField = z.string().min(MINIMUM_PASSWORD_LENGTH, {
  error: () => i18n.t("auth:errors.passwordTooShort", { minimum: MINIMUM_PASSWORD_LENGTH }),
});

export function describeAuthError(error: unknown): string {
  return error instanceof AuthError
    ? i18n.t(`auth:errors.${error.code}`)
    : describeStorageError(error, "read");
}
