import type { ReactElement } from "react";

import { useTranslation } from "react-i18next";

import { BirdHeader } from "@/components/bird/bird-header";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { useAccount, useAccountState, useToday } from "@/data/hooks/use-account";
import type { CloudBackupList } from "@/features/backup/hooks/use-cloud-backups";
import { backUpToCloud } from "@/features/backup/lib/backup-actions";
import { useBackupTask } from "@/features/backup/lib/backup-task";
import { formatBackupTime } from "@/features/backup/lib/describe-backup";

export function BackupHero({ backups, isLoading, refetch }: CloudBackupList): ReactElement {
  const { t } = useTranslation("backup");
  const account = useAccount();
  const today = useToday();
  const isPremium = useAccountState((state) => state.profile.isPremium);
  const task = useBackupTask((state) => state.task);
  const latestBackup = backups?.[0];
  const emptyStatus = backups ? "none" : isLoading ? "loading" : "offline";
  return (
    <Card variant="hero">
      <BirdHeader pose="calm">
        <AppText variant="label" color="onHeroMuted">
          {t("hero.label")}
        </AppText>
        <AppText variant="figure" color="onHero">
          {latestBackup ? formatBackupTime(latestBackup, today) : t(`hero.${emptyStatus}`)}
        </AppText>
        <AppText variant="footnote" color="onHeroMuted">
          {t(isPremium ? "hero.automatic" : "hero.manual")}
        </AppText>
      </BirdHeader>
      <Button
        variant="mango"
        icon="cloud-upload-outline"
        label={t("backUpNow")}
        isBusy={task?.kind === "backup"}
        disabled={task !== null}
        onPress={() => backUpToCloud(account, refetch)}
      />
    </Card>
  );
}
