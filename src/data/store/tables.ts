import type { z } from "zod";

import type { ObligationSummary } from "@/domain/ledger/summary";
import { budgetEntrySchema } from "@/domain/schemas/budget-entry";
import type { InboxEntry } from "@/domain/schemas/notice";
import { obligationSchema, obligationServerShape } from "@/domain/schemas/obligation";
import { paymentSchema } from "@/domain/schemas/payment";
import { type Receipt, receiptSchema } from "@/domain/schemas/receipt";
import { reminderSchema } from "@/domain/schemas/reminder";
import { shareSchema } from "@/domain/schemas/share";
import { userProfileSchema, userServerShape } from "@/domain/schemas/user-profile";

/** The Firestore collections that the device mirrors, each in a table of the same name. */
export const COLLECTION_SCHEMAS = {
  users: userProfileSchema,
  obligations: obligationSchema,
  payments: paymentSchema,
  receipts: receiptSchema,
  reminders: reminderSchema,
  budgetEntries: budgetEntrySchema,
  shares: shareSchema,
};

export const MUTABLE_COLLECTIONS = ["users", "obligations", "reminders", "budgetEntries"] as const;
/** Append-only collections, which are partitioned by obligation and loaded on demand. */
export const HISTORY_COLLECTIONS = ["payments", "receipts"] as const;
/** The collections that the app writes, in upload order: parents first. */
export const WRITABLE_COLLECTIONS = [...MUTABLE_COLLECTIONS, ...HISTORY_COLLECTIONS] as const;
/** Tables that features write and that never leave the device. */
export const DEVICE_TABLES = ["inbox", "localValues", "receiptUploads"] as const;
/** Tables that occupy one shard each and load at launch. */
export const EAGER_TABLES = [
  ...MUTABLE_COLLECTIONS,
  ...DEVICE_TABLES,
  "shares",
  "summaries",
  "outbox",
  "cursors",
] as const;

export type Collection = keyof typeof COLLECTION_SCHEMAS;
export type MutableCollection = (typeof MUTABLE_COLLECTIONS)[number];
export type HistoryCollection = (typeof HISTORY_COLLECTIONS)[number];
export type WritableCollection = (typeof WRITABLE_COLLECTIONS)[number];
export type DeviceTable = (typeof DEVICE_TABLES)[number];
export type EagerTable = (typeof EAGER_TABLES)[number];

type CollectionRecords = { [Name in Collection]: z.infer<(typeof COLLECTION_SCHEMAS)[Name]> };
export type MutableRecord = CollectionRecords[MutableCollection];
export type HistoryRecord = CollectionRecords[HistoryCollection];
export type WritableRecord = CollectionRecords[WritableCollection];

/** The latest unsynced state of one record. It holds a copy, so it outlives a damaged shard. */
export interface OutboxEntry {
  id: string;
  collection: WritableCollection;
  record: WritableRecord;
  /** The name that a notice gives, kept because access to the obligation may end first. */
  subjectName?: string;
  /** The latest other revision that was pulled meanwhile; no listener delivers it a second time. */
  pulledRecord?: MutableRecord;
  /** For the profile: the preferences that were changed. The server keeps its values of the others. */
  editedFields?: string[];
  /**
   * Set when the entry may not be an edit of the user's. `derived`: a new record that yields to any
   * remote version. `rebuilt`: enqueued after damage, and possibly synced long ago.
   */
  origin?: "derived" | "rebuilt";
}

export interface TableRecords extends CollectionRecords {
  inbox: InboxEntry;
  localValues: { id: string; value: unknown };
  /** Receipts whose bytes have not been uploaded. Like the outbox, they survive sign-out. */
  receiptUploads: Receipt;
  summaries: { id: string; cacheKey: string; summary: ObligationSummary };
  outbox: OutboxEntry;
  /** The `syncedAt` after which a query's next pull starts. */
  cursors: { id: string; syncedAfter: number };
}

export type Table = keyof TableRecords;

export const SERVER_FIELDS: Partial<Record<Collection, readonly string[]>> = {
  users: Object.keys(userServerShape),
  obligations: Object.keys(obligationServerShape),
};

/** Part of the storage format: changing it moves rows between shards. */
const PARTITION_COUNT = 64;
export const ALL_PARTITIONS = Array.from({ length: PARTITION_COUNT }, (_, partition) => partition);

export function isHistoryCollection(table: Table): table is HistoryCollection {
  return table === "payments" || table === "receipts";
}

/** Hashes `obligationId` to the partition that holds its payments and receipts. */
export function getPartition(obligationId: string): number {
  let hash = 0;
  for (let index = 0; index < obligationId.length; index++)
    hash = (hash * 31 + obligationId.charCodeAt(index)) % 65_521;
  return hash % PARTITION_COUNT;
}

export function getHistoryShard(collection: HistoryCollection, partition: number): string {
  return `${collection}-${partition}`;
}

export function getRecordPath(collection: Collection, recordId: string): string {
  return `${collection}/${recordId}`;
}

export function getCursorId(collection: string, field: string, value: string): string {
  return `${collection}/${field}/${value}`;
}
