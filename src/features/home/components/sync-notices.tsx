import type { ReactElement } from "react";

import { router } from "expo-router";

import { useTranslation } from "react-i18next";

import { AppText } from "@/components/ui/app-text";
import { Banner } from "@/components/ui/banner";
import { Icon } from "@/components/ui/icon";
import { Row } from "@/components/ui/stack";
import { useAccountState, useSyncStatus } from "@/data/hooks/use-account";

/** The sync conditions that the user should know about or act on. */
export function SyncBanners(): ReactElement {
  const { t } = useTranslation("home");
  const status = useSyncStatus();
  const count = useAccountState((state) => state.pendingChangeCount);
  const isRecovering = useAccountState((state) => state.isRecovering);
  const hasUnreadRefusal = useAccountState((state) =>
    state.inbox.some(({ kind, isRead }) => kind === "change_refused" && !isRead),
  );
  return (
    <>
      {status === "offline" && (
        <Banner
          icon="cloud-offline-outline"
          message={count > 0 ? t("sync.pending", { count }) : t("sync.offline")}
          testID="offline-banner"
        />
      )}
      {status === "unauthenticated" && (
        <Banner
          tone="warning"
          message={t("sync.unauthenticated")}
          actions={[{ label: t("sync.signIn"), onPress: () => router.navigate("/resume-sync") }]}
        />
      )}
      {isRecovering && <Banner tone="warning" message={t("sync.recovering")} />}
      {hasUnreadRefusal && (
        <Banner
          tone="danger"
          message={t("sync.refused")}
          actions={[{ label: t("sync.seeDetails"), onPress: () => router.navigate("/inbox") }]}
        />
      )}
    </>
  );
}

/** The quiet status shown while sync needs no attention. */
export function SyncCaption(): ReactElement | null {
  const { t } = useTranslation("home");
  const status = useSyncStatus();
  if (status !== "synced" && status !== "syncing") return null;
  return (
    <Row gap="xs">
      <Icon
        name={status === "synced" ? "cloud-done-outline" : "sync-outline"}
        color="muted"
        size={14}
      />
      <AppText variant="caption" color="muted">
        {t(`sync.${status}`)}
      </AppText>
    </Row>
  );
}
