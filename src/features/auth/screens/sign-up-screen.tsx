import { type ReactElement, useEffect } from "react";

import { router } from "expo-router";

import { useTranslation } from "react-i18next";
import { z } from "zod";

import { FormScreen } from "@/components/form/form-screen";
import { EmailField, PasswordField, TextField } from "@/components/form/text-fields";
import { useAppForm } from "@/components/form/use-app-form";
import { Button } from "@/components/ui/button";
import { LegalLinks } from "@/components/ui/legal-links";
import { useSession } from "@/data/hooks/use-account";
import {
  MINIMUM_PASSWORD_LENGTH,
  describeAuthError,
  newPasswordField,
} from "@/features/auth/lib/auth-fields";
import { queueReferralCode, referralCodeField } from "@/features/earn/lib/pending-referral";
import { createOptionalField, emailField, nameField } from "@/lib/form-fields";

const schema = z.object({
  displayName: createOptionalField(nameField),
  email: emailField,
  password: newPasswordField,
  referralCode: createOptionalField(referralCodeField),
});

export function SignUpScreen({
  linkedReferralCode = "",
}: {
  linkedReferralCode?: string;
}): ReactElement {
  const { t } = useTranslation("auth");
  const session = useSession();
  const form = useAppForm({
    schema,
    defaultValues: { displayName: "", email: "", password: "", referralCode: linkedReferralCode },
    save: ({ displayName = "", email, password, referralCode }) =>
      session.signUp(email, password, ({ profile }) => ({
        users: [{ ...profile, displayName }],
        ...queueReferralCode(referralCode),
      })),
    describeError: describeAuthError,
    shouldConfirmDiscard: false,
  });
  const { setValue } = form;
  // A link may arrive while the form is open.
  useEffect(() => {
    if (linkedReferralCode) setValue("referralCode", linkedReferralCode);
  }, [linkedReferralCode, setValue]);

  return (
    <FormScreen
      kind="detail"
      title={t("signUp.title")}
      form={form}
      submitLabel={t("signUp.submit")}
    >
      <TextField
        control={form.control}
        name="displayName"
        label={t("fields.name")}
        autoComplete="given-name"
        autoCapitalize="words"
      />
      <EmailField control={form.control} name="email" label={t("fields.email")} />
      <PasswordField
        control={form.control}
        name="password"
        label={t("fields.password")}
        hint={t("fields.passwordHint", { minimum: MINIMUM_PASSWORD_LENGTH })}
        autoComplete="new-password"
      />
      <TextField
        control={form.control}
        name="referralCode"
        label={t("fields.referralCode")}
        hint={t("fields.referralCodeHint")}
        autoComplete="off"
        autoCapitalize="characters"
        autoCorrect={false}
        onSubmitEditing={form.submit}
      />
      <Button
        variant="link"
        label={t("signUp.signIn")}
        onPress={() => router.dismissTo("/sign-in")}
      />
      <LegalLinks />
    </FormScreen>
  );
}
