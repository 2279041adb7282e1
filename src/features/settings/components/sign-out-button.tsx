import { type ReactElement, useState } from "react";

import { useTranslation } from "react-i18next";

import { requestConfirmation, showSaveError } from "@/components/feedback/overlays";
import { Button } from "@/components/ui/button";
import { useAccount } from "@/data/hooks/use-account";
import { usePendingSummary } from "@/features/settings/hooks/use-pending-summary";

export function SignOutButton(): ReactElement {
  const { t } = useTranslation("settings");
  const account = useAccount();
  const pending = usePendingSummary();
  const [isBusy, setIsBusy] = useState(false);

  const confirmSignOut = async (): Promise<void> => {
    const isConfirmed = await requestConfirmation({
      title: t(pending ? "signOut.unsyncedTitle" : "signOut.title"),
      message: pending ? t("signOut.unsyncedMessage", { pending }) : t("signOut.message"),
      confirmLabel: t("signOut.label"),
      isDestructive: pending !== "",
    });
    if (!isConfirmed) return;
    setIsBusy(true);
    await account.signOut().catch(showSaveError);
  };

  return (
    <Button
      variant="secondary"
      icon="log-out-outline"
      label={t("signOut.label")}
      isBusy={isBusy}
      onPress={confirmSignOut}
    />
  );
}
