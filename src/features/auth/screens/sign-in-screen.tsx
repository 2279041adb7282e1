import type { ReactElement } from "react";

import { router } from "expo-router";

import { useTranslation } from "react-i18next";
import { z } from "zod";

import { SubmitButton } from "@/components/form/form-screen";
import { EmailField, PasswordField } from "@/components/form/text-fields";
import { useAppForm } from "@/components/form/use-app-form";
import { Screen } from "@/components/layout/screen";
import { EmptyState } from "@/components/layout/screen-states";
import { Button } from "@/components/ui/button";
import { Column } from "@/components/ui/stack";
import { useSession } from "@/data/hooks/use-account";
import { currentPasswordField, describeAuthError } from "@/features/auth/lib/auth-fields";
import { emailField } from "@/lib/form-fields";

const schema = z.object({ email: emailField, password: currentPasswordField });

export function SignInScreen(): ReactElement {
  const { t } = useTranslation("auth");
  const session = useSession();
  const form = useAppForm({
    schema,
    defaultValues: { email: "", password: "" },
    save: ({ email, password }) => session.signIn(email, password),
    describeError: describeAuthError,
    shouldConfirmDiscard: false,
  });
  const openPasswordReset = (): void =>
    router.navigate({ pathname: "/reset-password", params: { email: form.getValues("email") } });

  return (
    <Screen kind="tab" title={t("signIn.title")}>
      <EmptyState pose="welcome" title={t("signIn.heading")} message={t("signIn.message")} />
      <EmailField
        control={form.control}
        name="email"
        label={t("fields.email")}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus("password")}
      />
      <PasswordField
        control={form.control}
        name="password"
        label={t("fields.password")}
        onSubmitEditing={form.submit}
      />
      <Column>
        <SubmitButton form={form} submitLabel={t("signIn.submit")} />
        <Button
          variant="secondary"
          label={t("signIn.createAccount")}
          onPress={() => router.navigate("/sign-up")}
        />
        <Button variant="link" label={t("signIn.forgotPassword")} onPress={openPasswordReset} />
      </Column>
    </Screen>
  );
}
