import { type ReactElement, useState } from "react";

import { useTranslation } from "react-i18next";
import { z } from "zod";

import { FormScreen } from "@/components/form/form-screen";
import { EmailField } from "@/components/form/text-fields";
import { useAppForm } from "@/components/form/use-app-form";
import { AppText } from "@/components/ui/app-text";
import { Banner } from "@/components/ui/banner";
import { describeAuthError } from "@/features/auth/lib/auth-fields";
import { emailField } from "@/lib/form-fields";
import { useServices } from "@/services/services-context";

const schema = z.object({ email: emailField });

export function ResetPasswordScreen({
  initialEmail = "",
}: {
  initialEmail?: string;
}): ReactElement {
  const { t } = useTranslation("auth");
  const { auth } = useServices();
  const [recipient, setRecipient] = useState<string>();
  const form = useAppForm({
    schema,
    defaultValues: { email: initialEmail },
    async save({ email }) {
      setRecipient(undefined);
      await auth.sendPasswordReset(email);
      setRecipient(email);
    },
    describeError: describeAuthError,
    shouldConfirmDiscard: false,
  });

  return (
    <FormScreen kind="detail" title={t("reset.title")} form={form} submitLabel={t("reset.submit")}>
      <AppText color="muted">{t("reset.message")}</AppText>
      <EmailField
        control={form.control}
        name="email"
        label={t("fields.email")}
        onSubmitEditing={form.submit}
      />
      {recipient !== undefined && (
        <Banner tone="success" message={t("reset.sent", { email: recipient })} />
      )}
    </FormScreen>
  );
}
