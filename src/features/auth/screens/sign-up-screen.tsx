import type { ReactElement } from "react";

import { router } from "expo-router";

import { useTranslation } from "react-i18next";
import { z } from "zod";

import { FormScreen } from "@/components/form/form-screen";
import { EmailField, PasswordField, TextField } from "@/components/form/text-fields";
import { useAppForm } from "@/components/form/use-app-form";
import { Button } from "@/components/ui/button";
import { useSession } from "@/data/hooks/use-account";
import {
  MINIMUM_PASSWORD_LENGTH,
  describeAuthError,
  newPasswordField,
} from "@/features/auth/lib/auth-fields";
import { createOptionalField, emailField, nameField } from "@/lib/form-fields";

const schema = z.object({
  displayName: createOptionalField(nameField),
  email: emailField,
  password: newPasswordField,
});

export function SignUpScreen(): ReactElement {
  const { t } = useTranslation("auth");
  const session = useSession();
  const form = useAppForm({
    schema,
    defaultValues: { displayName: "", email: "", password: "" },
    save: ({ displayName = "", email, password }) =>
      session.signUp(email, password, ({ profile }) => ({ users: [{ ...profile, displayName }] })),
    describeError: describeAuthError,
    shouldConfirmDiscard: false,
  });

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
      <Button
        variant="link"
        label={t("signUp.signIn")}
        onPress={() => router.dismissTo("/sign-in")}
      />
    </FormScreen>
  );
}
