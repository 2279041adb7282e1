import type { ReactNode } from "react";

import { useTranslation } from "react-i18next";

import { Banner } from "@/components/ui/banner";
import { useAccount } from "@/data/hooks/use-account";
import { useReconcilerState } from "@/features/reminders/hooks/use-reconciler-state";
import { showSystemPrompt } from "@/features/reminders/lib/request-permission";

/** Says what keeps alerts from arriving on time, if anything, and leads to its system setting. */
export function MissingPermissionBanner(): ReactNode {
  const { t } = useTranslation("reminders", { keyPrefix: "permission" });
  const account = useAccount();
  const permissions = useReconcilerState((state) => state.permissions);
  if (!permissions) return null;

  if (permissions.status !== "granted") {
    const action =
      permissions.status === "denied"
        ? { label: t("openSettings"), onPress: () => account.services.openSystemSettings() }
        : { label: t("allow"), onPress: () => showSystemPrompt(account, "requestPermission") };
    return (
      <Banner
        tone="warning"
        icon="notifications-off-outline"
        title={t("deniedTitle")}
        message={t("deniedMessage")}
        actions={[action]}
      />
    );
  }
  if (permissions.allowsExactAlarms) return null;
  return (
    <Banner
      tone="warning"
      icon="alarm-outline"
      title={t("inexactTitle")}
      message={t("inexactMessage")}
      actions={[
        { label: t("allowExact"), onPress: () => showSystemPrompt(account, "requestExactAlarms") },
      ]}
    />
  );
}

/** `MissingPermissionBanner` for Home, where it appears only while a reminder has an upcoming alert. */
export function PermissionBanners(): ReactNode {
  const hasAlerts = useReconcilerState((state) => Boolean(state.plannedRequests?.length));
  return hasAlerts && <MissingPermissionBanner />;
}
