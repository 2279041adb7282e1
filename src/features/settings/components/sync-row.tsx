import { type ReactElement, useState } from "react";

import { router } from "expo-router";

import { useTranslation } from "react-i18next";

import { showToast } from "@/components/feedback/overlays";
import { Button } from "@/components/ui/button";
import { ListRow, type ListRowProps } from "@/components/ui/list-row";
import { useAccount, useSyncStatus } from "@/data/hooks/use-account";
import type { SyncStatus } from "@/data/sync/sync-engine";
import { usePendingSummary } from "@/features/settings/hooks/use-pending-summary";

const STATUS_APPEARANCES: Record<SyncStatus, Pick<ListRowProps, "icon" | "tone">> = {
  synced: { icon: "cloud-done-outline", tone: "success" },
  syncing: { icon: "sync-outline", tone: "accent" },
  offline: { icon: "cloud-offline-outline", tone: "warning" },
  unauthenticated: { icon: "alert-circle-outline", tone: "danger" },
};

export function SyncRow(): ReactElement {
  const { t } = useTranslation("settings");
  const { sync } = useAccount();
  const recordStatus = useSyncStatus();
  const pendingSummary = usePendingSummary();
  // Receipt bytes are uploaded outside the sync engine, so its status does not cover them.
  const status = recordStatus === "synced" && pendingSummary ? "syncing" : recordStatus;
  const [isBusy, setIsBusy] = useState(false);

  const syncNow = async (): Promise<void> => {
    setIsBusy(true);
    const isSynced = await sync.refreshFromServer();
    setIsBusy(false);
    showToast(t(isSynced ? "sync.succeeded" : "sync.failed"), { isError: !isSynced });
  };
  const action =
    status === "unauthenticated"
      ? { label: t("resumeSync.title"), onPress: () => router.navigate("/resume-sync") }
      : { label: t("sync.syncNow"), onPress: syncNow, isBusy };

  return (
    <ListRow
      {...STATUS_APPEARANCES[status]}
      title={t(`sync.statuses.${status}`)}
      subtitle={pendingSummary || t(`sync.descriptions.${status}`)}
      accessory={<Button variant="link" {...action} />}
      testID="sync-row"
    />
  );
}
