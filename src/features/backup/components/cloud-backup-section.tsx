import type { ReactElement } from "react";

import { router } from "expo-router";

import { useTranslation } from "react-i18next";

import { LoadingState } from "@/components/layout/screen-states";
import { AppText } from "@/components/ui/app-text";
import { Banner } from "@/components/ui/banner";
import { ListRow } from "@/components/ui/list-row";
import { Section } from "@/components/ui/section";
import { Column } from "@/components/ui/stack";
import { useAccount, useAccountState, useToday } from "@/data/hooks/use-account";
import { type CloudBackup, RETAINED_BACKUP_COUNTS } from "@/domain/backup/cloud-backup";
import type { CloudBackupList } from "@/features/backup/hooks/use-cloud-backups";
import { formatBackupTime, formatSize } from "@/features/backup/lib/describe-backup";
import { restoreFromCloud } from "@/features/backup/lib/restore-actions";

function CloudBackupRow({ backup }: { backup: CloudBackup }): ReactElement {
  const { t } = useTranslation("backup");
  const account = useAccount();
  const today = useToday();
  return (
    <ListRow
      icon={backup.kind === "manual" ? "cloud-done-outline" : "time-outline"}
      title={formatBackupTime(backup, today)}
      subtitle={`${t(`cloud.${backup.kind}`)} · ${t("cloud.debtCount", { count: backup.obligationCount })}`}
      value={t("cloud.restore")}
      valueColor="accent"
      detail={formatSize(backup.sizeBytes)}
      onPress={() => restoreFromCloud(account, backup)}
      testID="cloud-backup"
    />
  );
}

export function CloudBackupSection({ backups, isLoading, refetch }: CloudBackupList): ReactElement {
  const { t } = useTranslation(["backup", "common"]);
  const isPremium = useAccountState((state) => state.profile.isPremium);
  return (
    <Section title={t("cloud.title")} gap={backups?.length ? "none" : "xs"}>
      <Column gap="gutter">
        {isLoading && <LoadingState />}
        {!isLoading && !backups && (
          <Banner
            tone="warning"
            icon="cloud-offline-outline"
            message={t("cloud.offline")}
            actions={[{ label: t("common:actions.retry"), onPress: () => refetch() }]}
          />
        )}
        {backups && (
          <Column gap="none">
            {backups.length === 0 && <AppText color="muted">{t("cloud.empty")}</AppText>}
            {backups.map((backup) => (
              <CloudBackupRow key={backup.id} backup={backup} />
            ))}
          </Column>
        )}
        <Banner
          icon="sparkles-outline"
          message={t(
            isPremium ? "cloud.premiumRetention" : "cloud.freeRetention",
            RETAINED_BACKUP_COUNTS,
          )}
          actions={
            isPremium
              ? undefined
              : [{ label: t("cloud.seePremium"), onPress: () => router.navigate("/premium") }]
          }
        />
      </Column>
    </Section>
  );
}
