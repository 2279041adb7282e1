import type { ReactElement } from "react";

import { useTranslation } from "react-i18next";

import { EmptyState } from "@/components/layout/screen-states";
import { Button } from "@/components/ui/button";
import { Column } from "@/components/ui/stack";
import { useAccount } from "@/data/hooks/use-account";
import { useSharingRequest } from "@/features/sharing/hooks/use-sharing-request";

interface VerificationPromptProps {
  isChecking: boolean;
  onCheck: () => void;
}

export function VerificationPrompt({ isChecking, onCheck }: VerificationPromptProps): ReactElement {
  const { t } = useTranslation("sharing");
  const { email } = useAccount();
  const { sendRequest, isPending } = useSharingRequest();
  const resendEmail = (): void =>
    sendRequest(async ({ auth }) => {
      await auth.sendVerificationEmail();
      return t("verification.resent", { email });
    });
  return (
    <Column>
      <EmptyState
        pose="welcome"
        title={t("verification.title")}
        message={t("verification.message", { email })}
      />
      <Button label={t("verification.check")} isBusy={isChecking} onPress={onCheck} />
      <Button
        variant="secondary"
        label={t("verification.resend")}
        isBusy={isPending}
        onPress={resendEmail}
      />
    </Column>
  );
}
