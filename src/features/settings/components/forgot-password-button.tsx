import type { ReactElement } from "react";

import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { showToast } from "@/components/feedback/overlays";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { useAccount } from "@/data/hooks/use-account";
import { describeAuthError } from "@/features/auth/lib/auth-fields";

/** Emails a reset link to the signed-in user, who cannot reach the signed-out reset screen. */
export function ForgotPasswordButton(): ReactElement {
  const { t } = useTranslation(["settings", "auth"]);
  const { email, services } = useAccount();
  const { mutate, isPending, isSuccess } = useMutation({
    mutationFn: () => services.auth.sendPasswordReset(email),
    onError: (error) => showToast(describeAuthError(error), { isError: true }),
  });
  if (isSuccess) return <Banner tone="success" message={t("password.resetSent", { email })} />;
  return (
    <Button
      variant="link"
      label={t("auth:signIn.forgotPassword")}
      isBusy={isPending}
      onPress={mutate}
    />
  );
}
