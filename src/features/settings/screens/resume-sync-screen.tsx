import type { ReactElement } from "react";

import { useTranslation } from "react-i18next";
import { z } from "zod";

import { FormScreen } from "@/components/form/form-screen";
import { PasswordField } from "@/components/form/text-fields";
import { useAppForm } from "@/components/form/use-app-form";
import { AppText } from "@/components/ui/app-text";
import { useAccount } from "@/data/hooks/use-account";
import { currentPasswordField, describeAuthError } from "@/features/auth/lib/auth-fields";
import { ForgotPasswordButton } from "@/features/settings/components/forgot-password-button";
import { verifyPassword } from "@/features/settings/lib/verify-password";
import { closeScreen } from "@/lib/navigation";

const schema = z.object({ password: currentPasswordField });

/** Renews revoked credentials without closing the account, so its data, alerts and PIN stay. */
export function ResumeSyncScreen(): ReactElement {
  const { t } = useTranslation(["settings", "auth"]);
  const account = useAccount();
  const form = useAppForm({
    schema,
    defaultValues: { password: "" },
    async save({ password }): Promise<(() => void) | void> {
      if (await verifyPassword(account, password, form)) return closeScreen;
    },
    describeError: describeAuthError,
    shouldConfirmDiscard: false,
  });

  return (
    <FormScreen title={t("resumeSync.title")} form={form} submitLabel={t("auth:signIn.submit")}>
      <AppText color="muted">{t("resumeSync.message", { email: account.email })}</AppText>
      <PasswordField
        control={form.control}
        name="password"
        label={t("auth:fields.password")}
        onSubmitEditing={form.submit}
      />
      <ForgotPasswordButton />
    </FormScreen>
  );
}
