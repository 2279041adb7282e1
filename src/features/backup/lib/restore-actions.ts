import { triggerHaptic } from "@/components/feedback/haptics";
import { showToast } from "@/components/feedback/overlays";
import { downloadCloudBackup } from "@/data/backup/cloud-backups";
import { type RestoreResult, restoreBackup } from "@/data/backup/restore-backup";
import { type SafetyCopy, readSafetyCopy } from "@/data/backup/safety-copy";
import type { Account } from "@/data/session/account";
import { type ReadReceipt, readArchive } from "@/domain/backup/backup-archive";
import type { Backup } from "@/domain/backup/backup-format";
import type { CloudBackup } from "@/domain/backup/cloud-backup";
import { requestRestoreReview } from "@/features/backup/components/restore-review";
import { i18n } from "@/lib/i18n";

import { readAccountReceipt, syncAccount } from "./account-access";
import { type ReportProgress, runBackupTask } from "./backup-task";

function describeResult(
  { hasChanges, missingReceiptCount }: RestoreResult,
  isUndo: boolean,
): string {
  if (!hasChanges) return i18n.t("backup:results.unchanged");
  if (missingReceiptCount > 0)
    return i18n.t("backup:results.withoutReceipts", { count: missingReceiptCount });
  return i18n.t(isUndo ? "backup:results.undone" : "backup:results.restored");
}

async function reviewAndRestore(
  account: Account,
  backup: Backup & { readReceipt?: ReadReceipt },
  reportProgress: ReportProgress,
  isUndo = false,
): Promise<void> {
  await syncAccount(account, reportProgress);
  reportProgress(null);
  if (!(await requestRestoreReview(backup, isUndo))) return;

  reportProgress("restoring");
  const readReceipt: ReadReceipt = async (receipt) =>
    (await backup.readReceipt?.(receipt)) ?? readAccountReceipt(account, receipt);
  const result = await restoreBackup(
    account.store,
    account.services,
    { ...backup, readReceipt },
    { isUndo, onProgress: (fraction) => reportProgress("restoring", fraction) },
  );
  reportProgress(null);
  triggerHaptic("success");
  showToast(describeResult(result, isUndo));
}

export function restoreFromCloud(account: Account, cloudBackup: CloudBackup): Promise<void> {
  return runBackupTask("restore", async (reportProgress) => {
    reportProgress("downloading", 0);
    const backup = await downloadCloudBackup(
      account.services,
      account.userId,
      cloudBackup,
      (fraction) => reportProgress("downloading", fraction),
    );
    await reviewAndRestore(account, backup, reportProgress);
  });
}

export function restoreFromFile(account: Account): Promise<void> {
  const { archives, computeChecksum } = account.services;
  return runBackupTask("restore", async (reportProgress) => {
    try {
      const archive = await archives.pickArchive();
      if (!archive) return;
      reportProgress("checking");
      const source = await readArchive(archive, account.userId, {
        computeChecksum,
        onProgress: (fraction) => reportProgress("checking", fraction),
      });
      await reviewAndRestore(account, source, reportProgress);
    } finally {
      archives.closeArchive();
    }
  });
}

export function restoreSafetyCopy(account: Account, safetyCopy: SafetyCopy): Promise<void> {
  return runBackupTask("restore", async (reportProgress) => {
    reportProgress("checking");
    const backup = await readSafetyCopy(account.store, account.services, safetyCopy);
    await reviewAndRestore(account, backup, reportProgress, !safetyCopy.isBeforeUndo);
  });
}
