import { z } from "zod";

import { budgetEntrySchema } from "@/domain/schemas/budget-entry";
import { compileForBatch } from "@/domain/schemas/compile-schema";
import { idSchema } from "@/domain/schemas/fields";
import { obligationSchema } from "@/domain/schemas/obligation";
import { paymentSchema } from "@/domain/schemas/payment";
import { receiptSchema } from "@/domain/schemas/receipt";
import { reminderSchema } from "@/domain/schemas/reminder";
import { preferencesSchema } from "@/domain/schemas/user-profile";

import { BackupError, assertWithinLimit } from "./backup-error";
import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  type Backup,
  type BackupManifest,
  type BackupRecords,
  type ComputeChecksum,
  type SerializedBackup,
  backupManifestSchema,
} from "./backup-format";
import { assertReadableSize } from "./records-size";

/** The fields that every version of the manifest has. */
const headerSchema = z.object({ format: z.literal(BACKUP_FORMAT), version: z.number() });

/** Unlike `z.array`, this lets the reader check the counts first and stop at the first invalid element. */
const listSchema = z.custom<unknown[]>(Array.isArray);

const recordListsSchema = z.object({
  preferences: preferencesSchema,
  obligations: listSchema,
  payments: listSchema,
  receipts: listSchema,
  reminders: listSchema,
  budgetEntries: listSchema,
  sharedObligationIds: listSchema,
});

export function parseJsonBytes(bytes: Uint8Array): unknown {
  try {
    return JSON.parse(new TextDecoder().decode(bytes));
  } catch (cause) {
    throw new BackupError("corrupt", { cause });
  }
}

function parseValue<Value>(value: unknown, schema: z.ZodType<Value>): Value {
  const result = schema.safeParse(value);
  if (!result.success) throw new BackupError("corrupt", { cause: result.error });
  return result.data;
}

/** Validates a manifest of any version, and refuses one that `userId` cannot restore. */
export function parseManifest(value: unknown, userId: string): BackupManifest {
  const header = headerSchema.safeParse(value).data;
  if (!header) throw new BackupError("not_a_backup");
  if (header.version > BACKUP_VERSION) throw new BackupError("newer_format");
  const manifest = parseValue(value, backupManifestSchema);
  if (manifest.userId !== userId) throw new BackupError("other_user");
  assertReadableSize(manifest.sizeBytes);
  return manifest;
}

function parseList<Value>(values: readonly unknown[], schema: z.ZodType<Value>): Value[] {
  const batchSchema = compileForBatch(schema, values.length);
  return values.map((value) => parseValue(value, batchSchema));
}

function parseRecords(value: unknown): BackupRecords {
  const lists = parseValue(value, recordListsSchema);
  assertWithinLimit("obligationCount", lists.obligations.length);
  assertWithinLimit("ledgerRowCount", lists.payments.length);
  return {
    preferences: lists.preferences,
    obligations: parseList(lists.obligations, obligationSchema),
    payments: parseList(lists.payments, paymentSchema),
    receipts: parseList(lists.receipts, receiptSchema),
    reminders: parseList(lists.reminders, reminderSchema),
    budgetEntries: parseList(lists.budgetEntries, budgetEntrySchema),
    sharedObligationIds: parseList(lists.sharedObligationIds, idSchema),
  };
}

/** Returns the ids of `records`, which must be unique and all satisfy `isConsistent`. */
function collectIds<Value extends { id: string }>(
  records: readonly Value[],
  isConsistent: (record: Value) => boolean,
): ReadonlySet<string> {
  const ids = new Set(records.map(({ id }) => id));
  if (ids.size < records.length || !records.every(isConsistent)) throw new BackupError("corrupt");
  return ids;
}

function assertIntegrity(records: BackupRecords, userId: string): void {
  const sharedIds = new Set(records.sharedObligationIds);
  const ownIds = collectIds(records.obligations, ({ ownerId }) => ownerId === userId);
  const rowIds = collectIds(
    records.payments,
    (row) =>
      row.kind !== "void" && row.obligationOwnerId === userId && ownIds.has(row.obligationId),
  );
  collectIds(
    records.receipts,
    ({ obligationOwnerId, obligationId, paymentId }) =>
      obligationOwnerId === userId && ownIds.has(obligationId) && rowIds.has(paymentId),
  );
  collectIds(
    records.reminders,
    (reminder) =>
      reminder.userId === userId &&
      (ownIds.has(reminder.obligationId) || sharedIds.has(reminder.obligationId)),
  );
  collectIds(records.budgetEntries, ({ ownerId }) => ownerId === userId);
}

export async function matchesManifest(
  recordBytes: Uint8Array,
  manifest: Pick<BackupManifest, "sizeBytes" | "checksum">,
  computeChecksum: ComputeChecksum,
): Promise<boolean> {
  return (
    recordBytes.length === manifest.sizeBytes &&
    (await computeChecksum(recordBytes)) === manifest.checksum
  );
}

/** Verifies the checksum, every record and the references between them, or throws `BackupError`. */
export async function readBackup(
  { manifest, recordBytes }: SerializedBackup,
  computeChecksum: ComputeChecksum,
): Promise<Backup> {
  if (!(await matchesManifest(recordBytes, manifest, computeChecksum)))
    throw new BackupError("corrupt");
  const records = parseRecords(parseJsonBytes(recordBytes));
  assertIntegrity(records, manifest.userId);
  return { manifest, records };
}
