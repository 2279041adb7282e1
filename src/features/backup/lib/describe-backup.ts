import { BackupError } from "@/domain/backup/backup-error";
import { type CalendarDate, toLocalDateTime } from "@/domain/calendar-date";
import { LIMITS } from "@/domain/limits";
import { formatCount } from "@/domain/money";
import { describeStorageError } from "@/lib/describe-storage-error";
import { formatDateTime } from "@/lib/format-date";
import { i18n } from "@/lib/i18n";

/** `12 KB` or `1.4 MB` */
export function formatSize(sizeBytes: number): string {
  const kibibytes = Math.ceil(sizeBytes / 1024);
  return kibibytes < 1000 ? `${kibibytes} KB` : `${Number((kibibytes / 1024).toFixed(1))} MB`;
}

export function formatBackupTime(
  { createdAt }: { createdAt: number },
  today?: CalendarDate,
): string {
  return formatDateTime(toLocalDateTime(createdAt), today);
}

export function describeBackupError(error: unknown): string {
  if (!(error instanceof BackupError)) return describeStorageError(error);
  const { code } = error;
  if (code === "backupJsonBytes" || code === "backupUnpackedBytes")
    return i18n.t(`backup:causes.${code}`, { limit: formatSize(LIMITS[code]) });
  if (code === "obligationCount" || code === "ledgerRowCount")
    return i18n.t(`backup:causes.${code}`, { limit: formatCount(LIMITS[code]) });
  return i18n.t(`backup:causes.${code}`);
}
