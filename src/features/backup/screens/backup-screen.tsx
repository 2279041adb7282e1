import type { ReactElement } from "react";

import { useTranslation } from "react-i18next";

import { Screen } from "@/components/layout/screen";
import { ListRow } from "@/components/ui/list-row";
import { Section } from "@/components/ui/section";
import { useAccount } from "@/data/hooks/use-account";
import { BackupHero } from "@/features/backup/components/backup-hero";
import { CloudBackupSection } from "@/features/backup/components/cloud-backup-section";
import { SafetyCopyBanner } from "@/features/backup/components/safety-copy-banner";
import { TaskProgress } from "@/features/backup/components/task-progress";
import { useCloudBackups } from "@/features/backup/hooks/use-cloud-backups";
import { exportBackupFile } from "@/features/backup/lib/backup-actions";
import { useBackupTask } from "@/features/backup/lib/backup-task";
import { restoreFromFile } from "@/features/backup/lib/restore-actions";

export function BackupScreen(): ReactElement {
  const { t } = useTranslation("backup");
  const account = useAccount();
  const cloudBackups = useCloudBackups();
  const hasProgress = useBackupTask((state) => state.step !== null);
  return (
    <Screen
      title={t("title")}
      onRefresh={cloudBackups.refetch}
      footer={hasProgress && <TaskProgress />}
    >
      <BackupHero {...cloudBackups} />
      <SafetyCopyBanner />
      <Section title={t("file.title")}>
        <ListRow
          icon="share-outline"
          title={t("file.export")}
          subtitle={t("file.exportHint")}
          hasChevron
          onPress={() => exportBackupFile(account)}
        />
        <ListRow
          icon="folder-open-outline"
          title={t("file.restore")}
          subtitle={t("file.restoreHint")}
          hasChevron
          onPress={() => restoreFromFile(account)}
        />
      </Section>
      <CloudBackupSection {...cloudBackups} />
    </Screen>
  );
}
