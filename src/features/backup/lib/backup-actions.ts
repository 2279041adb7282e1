import { triggerHaptic } from "@/components/feedback/haptics";
import { requestConfirmation, showToast } from "@/components/feedback/overlays";
import { uploadCloudBackup } from "@/data/backup/cloud-backups";
import { createBackup } from "@/data/backup/create-backup";
import { getReceiptPath } from "@/data/receipts/receipt-files";
import type { Account } from "@/data/session/account";
import { type ReadReceipt, writeArchive } from "@/domain/backup/backup-archive";
import { toCalendarDate } from "@/domain/calendar-date";
import { i18n } from "@/lib/i18n";

import { readAccountReceipt, syncAccount } from "./account-access";
import { runBackupTask } from "./backup-task";

export function backUpToCloud(
  account: Account,
  refreshList: () => Promise<unknown>,
): Promise<void> {
  const { store, services } = account;
  return runBackupTask("backup", async (reportProgress) => {
    await syncAccount(account, reportProgress);
    reportProgress("uploading", 0);
    const backup = await createBackup(store, services.computeChecksum);
    await uploadCloudBackup(services, backup, (fraction) => reportProgress("uploading", fraction));
    await refreshList();
    reportProgress(null);
    triggerHaptic("success");
    showToast(i18n.t("backup:backedUp"));
  });
}

/** Returns a reader that stops downloading after one failure, so that an export works offline. */
function createExportReader(account: Account): ReadReceipt {
  let isOffline = false;
  return (receipt) =>
    isOffline
      ? account.services.files.readFile(getReceiptPath(account.userId, receipt.id))
      : readAccountReceipt(account, receipt).catch(() => {
          isOffline = true;
          return null;
        });
}

export function exportBackupFile(account: Account): Promise<void> {
  const { archives, computeChecksum } = account.services;
  return runBackupTask("export", async (reportProgress) => {
    await syncAccount(account, reportProgress);
    reportProgress("packing");
    const backup = await createBackup(account.store, computeChecksum);
    try {
      const archive = archives.createArchive();
      const missingCount = await writeArchive(
        archive,
        { ...backup, readReceipt: createExportReader(account) },
        { computeChecksum, onProgress: (fraction) => reportProgress("packing", fraction) },
      );
      if (missingCount > 0) {
        reportProgress(null);
        const isConfirmed = await requestConfirmation({
          title: i18n.t("backup:partialExport.title", { count: missingCount }),
          message: i18n.t("backup:partialExport.message"),
          confirmLabel: i18n.t("backup:partialExport.confirm"),
        });
        if (!isConfirmed) return;
      }
      reportProgress("packing");
      await archive.shareArchive(`siloy-backup-${toCalendarDate(backup.manifest.createdAt)}.zip`);
    } finally {
      archives.closeArchive();
    }
  });
}
