import { LIMITS } from "@/domain/limits";

type BackupLimitName =
  "backupJsonBytes" | "backupUnpackedBytes" | "obligationCount" | "ledgerRowCount";

export type BackupErrorCode =
  | BackupLimitName
  | "unreadable_archive"
  | "not_a_backup"
  | "corrupt"
  | "other_user"
  | "newer_format"
  /** Retention removed the cloud backup after it was listed. */
  | "expired"
  /** The device has not completed its first pull, so it does not know all of the account. */
  | "pull_incomplete"
  | "offline"
  | "receipts_offline";

/** A refusal to create or restore a backup. Nothing has changed when it is thrown. */
export class BackupError extends Error {
  constructor(
    readonly code: BackupErrorCode,
    options?: ErrorOptions,
  ) {
    super(`The backup operation was refused with code "${code}"`, options);
  }
}

export function assertWithinLimit(limitName: BackupLimitName, value: number): void {
  if (value > LIMITS[limitName]) throw new BackupError(limitName);
}
