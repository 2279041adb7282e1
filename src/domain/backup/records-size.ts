import { LIMITS } from "@/domain/limits";

import { BackupError, assertWithinLimit } from "./backup-error";

/** The largest `records.json` that is written or read. */
export const MAXIMUM_RECORDS_BYTES = LIMITS.backupJsonBytes + LIMITS.restoreMarkBytes;

/** Matches the JSON that a restore adds to a record. Quotes in a user's text are escaped. */
const RESTORE_MARK_PATTERN =
  /,"origin":"restore"|,"restoredAt":\d+|(?<="(?:id|paymentId)":")restore-\d+-/g;

export function assertReadableSize(sizeBytes: number): void {
  if (sizeBytes > MAXIMUM_RECORDS_BYTES) throw new BackupError("backupJsonBytes");
}

/**
 * Checks `json`, of `sizeBytes` in UTF-8, against the limit without counting its restore marks, so
 * that an account restored from a backup at the limit can be backed up and restored again.
 */
export function assertWritableSize(json: string, sizeBytes: number): void {
  if (sizeBytes <= LIMITS.backupJsonBytes) return;
  assertReadableSize(sizeBytes);
  const markBytes = json.match(RESTORE_MARK_PATTERN)?.join("").length ?? 0;
  assertWithinLimit("backupJsonBytes", sizeBytes - markBytes);
}
