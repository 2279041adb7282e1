import type { ReactElement } from "react";

import { useTranslation } from "react-i18next";

import { showToast } from "@/components/feedback/overlays";
import { Banner } from "@/components/ui/banner";
import { useAccount } from "@/data/hooks/use-account";
import { useReconcilerState } from "@/features/reminders/hooks/use-reconciler-state";
import { getAlertReconciler } from "@/features/reminders/lib/account-reconciler";

import { MissingPermissionBanner } from "./permission-banners";

/** Shows whether notifications are permitted and, when they are, offers a test. */
export function PermissionStatus(): ReactElement {
  const { t } = useTranslation("reminders");
  const account = useAccount();
  const isGranted = useReconcilerState((state) => state.permissions?.status === "granted");
  const sendTest = async (): Promise<void> => {
    const isSent = await getAlertReconciler(account).presentNotification({
      id: account.services.createId(),
      title: t("alert.testTitle"),
      body: t("alert.testBody"),
      subject: { kind: "test" },
    });
    showToast(t(isSent ? "settings.testSent" : "settings.testFailed"), { isError: !isSent });
  };

  return (
    <>
      {isGranted && (
        <Banner
          tone="success"
          title={t("settings.enabledTitle")}
          message={t("settings.enabledMessage")}
          actions={[{ label: t("settings.sendTest"), onPress: sendTest }]}
        />
      )}
      <MissingPermissionBanner />
    </>
  );
}
