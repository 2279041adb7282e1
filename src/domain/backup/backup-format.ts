import { z } from "zod";

import { LIMITS } from "@/domain/limits";
import type { BudgetEntry } from "@/domain/schemas/budget-entry";
import { idSchema, timestampSchema } from "@/domain/schemas/fields";
import type { Obligation } from "@/domain/schemas/obligation";
import type { Payment } from "@/domain/schemas/payment";
import type { Receipt } from "@/domain/schemas/receipt";
import type { Reminder } from "@/domain/schemas/reminder";
import type { Preferences, UserProfile } from "@/domain/schemas/user-profile";

export const BACKUP_FORMAT = "siloy-backup";
/** Increment when a record gains a field or value that an older reader would drop or refuse. */
export const BACKUP_VERSION = 1;

const checksumSchema = z.hash("sha256");

export const backupManifestSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: z.literal(BACKUP_VERSION),
  userId: idSchema,
  createdAt: timestampSchema.max(Date.parse(LIMITS.lastDate)),
  /** The size and checksum of the records as UTF-8 JSON. */
  sizeBytes: z.int().min(1),
  checksum: checksumSchema,
  obligationCount: z.int().min(0),
  /** In an archive: the checksum of each receipt file, by receipt id. */
  receiptChecksums: z.record(idSchema, checksumSchema).optional(),
});

export type BackupManifest = z.infer<typeof backupManifestSchema>;

export interface BackupRecords {
  preferences: Preferences;
  obligations: readonly Obligation[];
  /** The rows in effect on `obligations`, whoever recorded them. */
  payments: readonly Payment[];
  /** The current receipt of each of `payments` that has one. */
  receipts: readonly Receipt[];
  /** The user's reminders on `obligations` and on `sharedObligationIds`. */
  reminders: readonly Reminder[];
  budgetEntries: readonly BudgetEntry[];
  /** The obligations of other owners that the user could read. */
  sharedObligationIds: readonly string[];
}

export interface SerializedBackup {
  manifest: BackupManifest;
  recordBytes: Uint8Array;
}

export interface Backup {
  manifest: BackupManifest;
  records: BackupRecords;
}

/** Everything that a user can read, soft-deleted records included. */
export interface AccountSnapshot {
  profile: UserProfile;
  obligations: readonly Obligation[];
  reminders: readonly Reminder[];
  budgetEntries: readonly BudgetEntry[];
  getHistory(obligationId: string): Pick<BackupRecords, "payments" | "receipts">;
}

/** Resolves to the SHA-256 of `bytes` in lowercase hexadecimal. */
export type ComputeChecksum = (bytes: Uint8Array) => Promise<string>;
