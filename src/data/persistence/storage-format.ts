import { z } from "zod";

export const STORAGE_FORMAT_VERSION = 1;

/** At most 1.2 MB as UTF-8, below Android's limit of about 2 MB per value. */
export const MAXIMUM_VALUE_LENGTH = 400_000;

/** iOS deletes a value's file before rewriting it when the value shrinks to 1,024 characters. */
const MINIMUM_MANIFEST_LENGTH = 1_025;

export interface StoredRecord {
  id: string;
}

/**
 * Checks only the structure. Each record passed its own schema when it was committed or pulled, and
 * repeating that at launch would cost several times the rest of the launch.
 */
export const recordListSchema = z.custom<readonly StoredRecord[]>(
  (value) => Array.isArray(value) && value.every((record) => typeof record?.id === "string"),
);

const mutationSchema = z.object({
  shard: z.string(),
  upserts: recordListSchema.optional(),
  removedIds: z.array(z.string()).readonly().optional(),
});

export const journalEntrySchema = z.array(mutationSchema);

/** Accepts the same JSON as `z.record(z.string(), z.number())`, without a parse per shard at launch. */
const generationsSchema = z.custom<Record<string, number>>(
  (value) =>
    typeof value === "object" &&
    value !== null &&
    !Array.isArray(value) &&
    Object.values(value).every(Number.isFinite),
);

export const manifestSchema = z.object({
  /** Journal entries up to this sequence number are contained in the shards. */
  journalSequence: z.int(),
  /** The generation in force of each shard. */
  generations: generationsSchema,
  /** Shards whose content was lost and has not been recovered yet. */
  damagedShards: z.array(z.string()),
  /** Keys of unreadable values, which garbage collection keeps. */
  quarantinedKeys: z.array(z.string()),
});

/** Upserts are applied before removals. */
export type ShardMutation = z.infer<typeof mutationSchema>;
export type Manifest = z.infer<typeof manifestSchema>;

/** Returns undefined when `text` is missing, is not JSON or does not match `schema`. */
export function parseStoredValue<Value>(
  text: string | null,
  schema: z.ZodType<Value>,
): Value | undefined {
  try {
    return text === null ? undefined : schema.safeParse(JSON.parse(text)).data;
  } catch {
    return undefined;
  }
}

export function serializeManifest(manifest: Manifest): string {
  return JSON.stringify(manifest).padEnd(MINIMUM_MANIFEST_LENGTH);
}

/** Splits `text` into storable values without separating a surrogate pair. */
export function splitIntoParts(text: string): string[] {
  const parts: string[] = [];
  for (let start = 0; start < text.length;) {
    const isPairAtBoundary = (text.codePointAt(start + MAXIMUM_VALUE_LENGTH - 1) ?? 0) > 0xffff;
    const end = start + MAXIMUM_VALUE_LENGTH - Number(isPairAtBoundary);
    parts.push(text.slice(start, end));
    start = end;
  }
  return parts;
}
