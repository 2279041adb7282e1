import { z } from "zod";

import { LIMITS } from "@/domain/limits";

function isSupportedDate(date: string): boolean {
  return date >= LIMITS.firstDate && date <= LIMITS.lastDate;
}

// The length is a separate check, because a counted quantifier makes the pattern three times slower.
export const idSchema = z
  .string()
  .max(LIMITS.idLength, { abort: true })
  .regex(/^[\w-]+$/);
export const amountSchema = z.int().min(1).max(LIMITS.amountCentavos);
export const nameSchema = z.string().min(1).max(LIMITS.nameLength);
export const notesSchema = z.string().max(LIMITS.notesLength);
/** Milliseconds since the Unix epoch. */
export const timestampSchema = z.int().min(0);
export const calendarDateSchema = z.iso.date().refine(isSupportedDate);
export const timeOfDaySchema = z.iso.time({ precision: -1 });
export const localDateTimeSchema = z.iso
  .datetime({ local: true, precision: -1 })
  .length(16)
  .refine((dateTime) => isSupportedDate(dateTime.slice(0, 10)));

/** Fields that the account store stamps on each edit of a mutable record. */
export const revisionShape = {
  updatedAt: timestampSchema,
  /** Random per commit. Breaks `updatedAt` ties and identifies a write whose acknowledgement was lost. */
  revisionId: idSchema,
};

/** Fields common to the records that can be edited, soft-deleted and restored. */
export const deletableRecordShape = {
  id: idSchema,
  createdAt: timestampSchema,
  deleted: z.boolean(),
  /** `updatedAt` of the latest revision that a restore wrote. Only such a revision clears `deleted`. */
  restoredAt: timestampSchema.optional(),
  ...revisionShape,
};

/** A mutable record as commands pass it to `commit`, which stamps the revision fields. */
export type Draft<Value> = Omit<Value, keyof typeof revisionShape>;

/** Normalises case and surrounding spaces, so that equal addresses compare equal. */
export const emailSchema = z.string().trim().toLowerCase().pipe(z.email().max(254));
