import type { ReactElement } from "react";

import { useTranslation } from "react-i18next";
import { z } from "zod";

import { showToast } from "@/components/feedback/overlays";
import { FormScreen } from "@/components/form/form-screen";
import { PasswordField } from "@/components/form/text-fields";
import { useAppForm } from "@/components/form/use-app-form";
import { useAccount } from "@/data/hooks/use-account";
import {
  MINIMUM_PASSWORD_LENGTH,
  currentPasswordField,
  describeAuthError,
  newPasswordField,
} from "@/features/auth/lib/auth-fields";
import { ForgotPasswordButton } from "@/features/settings/components/forgot-password-button";
import { verifyPassword } from "@/features/settings/lib/verify-password";
import { i18n } from "@/lib/i18n";
import { closeScreen } from "@/lib/navigation";

const schema = z
  .object({ password: currentPasswordField, newPassword: newPasswordField })
  .refine(({ password, newPassword }) => password !== newPassword, {
    path: ["newPassword"],
    error: () => i18n.t("settings:password.unchanged"),
  });

export function ChangePasswordScreen(): ReactElement {
  const { t } = useTranslation(["settings", "auth"]);
  const account = useAccount();
  const form = useAppForm({
    schema,
    defaultValues: { password: "", newPassword: "" },
    async save({ password, newPassword }): Promise<(() => void) | void> {
      if (!(await verifyPassword(account, password, form))) return;
      await account.services.auth.changePassword(newPassword);
      showToast(t("password.changed"));
      return closeScreen;
    },
    describeError: describeAuthError,
  });

  return (
    <FormScreen title={t("password.title")} form={form} preview={t("password.note")}>
      <PasswordField
        control={form.control}
        name="password"
        label={t("password.current")}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus("newPassword")}
      />
      <PasswordField
        control={form.control}
        name="newPassword"
        label={t("password.new")}
        hint={t("auth:fields.passwordHint", { minimum: MINIMUM_PASSWORD_LENGTH })}
        autoComplete="new-password"
        onSubmitEditing={form.submit}
      />
      <ForgotPasswordButton />
    </FormScreen>
  );
}
