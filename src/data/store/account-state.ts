import type { CalendarDate } from "@/domain/calendar-date";
import type { ObligationItem } from "@/domain/ledger/summary";
import type { Draft } from "@/domain/schemas/fields";
import type { Payment } from "@/domain/schemas/payment";
import type { Receipt } from "@/domain/schemas/receipt";
import type { UserProfile } from "@/domain/schemas/user-profile";

import type { DeviceTable, HistoryCollection, MutableCollection, TableRecords } from "./tables";

/** All stored rows of one obligation, in no particular order. */
export interface History {
  payments: readonly Payment[];
  receipts: readonly Receipt[];
}

export const EMPTY_HISTORY: History = { payments: [], receipts: [] };

export const LISTED_TABLES = [
  "reminders",
  "budgetEntries",
  "shares",
  "inbox",
  "receiptUploads",
] as const;

/** Each table's records without the soft-deleted ones. A reminder may outlive its obligation. */
type ListedTables = { [Name in (typeof LISTED_TABLES)[number]]: readonly TableRecords[Name][] };

/** An immutable snapshot. A value keeps its identity until it changes, so it can key a cache. */
export interface AccountState extends ListedTables {
  userId: string;
  today: CalendarDate;
  profile: UserProfile;
  /** Own and shared obligations that are not deleted, summarised for `today`. */
  items: readonly ObligationItem[];
  itemsById: ReadonlyMap<string, ObligationItem>;
  localValues: ReadonlyMap<string, TableRecords["localValues"]>;
  /** Increases whenever payments or receipts are loaded or changed. */
  historyVersion: number;
  /** The number of records in the outbox. */
  pendingChangeCount: number;
  /** False from sign-in until the account has been downloaded once. */
  hasCompletedPull: boolean;
  /** True while unreadable local data waits to be downloaded again. */
  isRecovering: boolean;
}

/** Records to write in one atomic commit. A payment or receipt whose id exists is skipped. */
export type ChangeSet = { [Name in MutableCollection]?: readonly Draft<TableRecords[Name]>[] } & {
  [Name in HistoryCollection | DeviceTable]?: readonly TableRecords[Name][];
} & {
  removedIds?: { [Name in DeviceTable]?: readonly string[] };
  /**
   * Stamps `restoredAt`, which alone lets a record leave the deleted state. The caller has already
   * validated the payments and receipts, so the commit does not.
   */
  isRestore?: boolean;
  /** Another device may create the same ids. Its version of a new mutable record then stays. */
  hasDerivedIds?: boolean;
};
