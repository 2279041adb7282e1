import type { ReactElement } from "react";

import { useTranslation } from "react-i18next";
import { z } from "zod";

import { requestConfirmation } from "@/components/feedback/overlays";
import { FormScreen } from "@/components/form/form-screen";
import { PasswordField } from "@/components/form/text-fields";
import { useAppForm } from "@/components/form/use-app-form";
import { Banner } from "@/components/ui/banner";
import { ListRow } from "@/components/ui/list-row";
import { Column } from "@/components/ui/stack";
import { useAccount } from "@/data/hooks/use-account";
import { CallableError } from "@/domain/callable-contract";
import { currentPasswordField, describeAuthError } from "@/features/auth/lib/auth-fields";
import { ForfeitedEarningsBanner } from "@/features/earn/components/forfeited-earnings-banner";
import { ForgotPasswordButton } from "@/features/settings/components/forgot-password-button";
import { LinkRow } from "@/features/settings/components/link-row";
import {
  eraseAccountFromDevice,
  requestAccountDeletion,
} from "@/features/settings/lib/account-deletion";
import { verifyPassword } from "@/features/settings/lib/verify-password";
import { i18n } from "@/lib/i18n";

const CONSEQUENCES = [
  { key: "data", icon: "trash-outline" },
  { key: "sharing", icon: "people-outline" },
  { key: "subscription", icon: "card-outline" },
] as const;

const schema = z.object({ password: currentPasswordField });

function describeDeletionError(error: unknown): string {
  if (!(error instanceof CallableError)) return describeAuthError(error);
  if (error.reason === "payout_open") return i18n.t("settings:deletion.payoutOpen");
  return i18n.t(error.reason === "offline" ? "auth:errors.offline" : "auth:errors.unknown");
}

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation(["settings", "auth"]);
  const account = useAccount();
  const form = useAppForm({
    schema,
    defaultValues: { password: "" },
    async save({ password }): Promise<void> {
      // The confirmation comes first, so the sign-in is recent however long the dialog stays open.
      const isConfirmed = await requestConfirmation({
        title: t("deletion.confirmTitle"),
        message: t("deletion.warning", { email: account.email }),
        confirmLabel: t("deletion.confirm"),
        isDestructive: true,
      });
      if (!isConfirmed || !(await verifyPassword(account, password, form))) return;
      await requestAccountDeletion(account);
      await eraseAccountFromDevice(account);
    },
    describeError: describeDeletionError,
    shouldConfirmDiscard: false,
  });

  return (
    <FormScreen
      title={t("deletion.title")}
      form={form}
      submitLabel={t("deletion.submit")}
      isDestructive
    >
      <Banner
        tone="danger"
        title={t("deletion.warningTitle")}
        message={t("deletion.warning", { email: account.email })}
      />
      <Column gap="none">
        {CONSEQUENCES.map(({ key, icon }) => (
          <ListRow
            key={key}
            icon={icon}
            tone="warning"
            title={t(`deletion.consequences.${key}.title`)}
            subtitle={t(`deletion.consequences.${key}.description`)}
          />
        ))}
        <LinkRow icon="download-outline" title={t("deletion.exportFirst")} href="/import-export" />
      </Column>
      <ForfeitedEarningsBanner />
      <PasswordField
        control={form.control}
        name="password"
        label={t("auth:fields.password")}
        hint={t("deletion.passwordHint")}
        onSubmitEditing={form.submit}
      />
      <ForgotPasswordButton />
    </FormScreen>
  );
}
