import { groupBy } from "@/domain/group-by";
import type { ObligationItem } from "@/domain/ledger/summary";
import type { BudgetEntry } from "@/domain/schemas/budget-entry";
import { revisionShape } from "@/domain/schemas/fields";
import { type Obligation, obligationServerShape } from "@/domain/schemas/obligation";
import type { Payment } from "@/domain/schemas/payment";
import type { Reminder } from "@/domain/schemas/reminder";
import type { Share } from "@/domain/schemas/share";
import { FREE_ACCENTS, type Preferences, type UserProfile } from "@/domain/schemas/user-profile";

import { BackupError } from "./backup-error";
import type { AccountSnapshot, BackupRecords } from "./backup-format";
import { type ReceiptCopy, planReceiptRestore } from "./plan-receipt-restore";
import { planRowRestore } from "./plan-row-restore";

/** Fields that a backup does not determine. */
const IGNORED_FIELDS = new Set([
  "restoredAt",
  ...Object.keys({ ...revisionShape, ...obligationServerShape }),
]);

/** The records to write; every list is empty when the account already matches the backup. */
export interface RestorePlan {
  users: UserProfile[];
  obligations: Obligation[];
  reminders: Reminder[];
  budgetEntries: BudgetEntry[];
  payments: Payment[];
  receiptCopies: ReceiptCopy[];
}

function hasSameContent(left: Record<string, unknown>, right: Record<string, unknown>): boolean {
  return Object.keys({ ...left, ...right }).every(
    (field) =>
      left[field] === right[field] ||
      IGNORED_FIELDS.has(field) ||
      JSON.stringify(left[field]) === JSON.stringify(right[field]),
  );
}

/** Returns the backup's records that differ from the stored ones, and deletions of the rest. */
function planReplacement<Value extends { id: string; deleted: boolean }>(
  backupRecords: readonly Value[],
  storedRecords: readonly Value[],
): Value[] {
  const unmatchedRecords = new Map(storedRecords.map((record) => [record.id, record]));
  const writes = backupRecords.filter((record) => {
    const storedRecord = unmatchedRecords.get(record.id);
    unmatchedRecords.delete(record.id);
    return !storedRecord || !hasSameContent(record, storedRecord);
  });
  unmatchedRecords.forEach((record) => {
    if (!record.deleted) writes.push({ ...record, deleted: true });
  });
  return writes;
}

/** Without Premium, the security rules would refuse a change to a Premium accent or outfit. */
function planProfile(preferences: Preferences, profile: UserProfile): UserProfile[] {
  const restoredProfile = { ...profile, quietHours: undefined, ...preferences };
  if (!profile.isPremium) {
    if (!FREE_ACCENTS.some((accent) => accent === preferences.accent))
      restoredProfile.accent = profile.accent;
    if (preferences.birdOutfit !== "none") restoredProfile.birdOutfit = profile.birdOutfit;
  }
  return hasSameContent(restoredProfile, profile) ? [] : [restoredProfile];
}

/** Returns the writes that make the user's own records in `account` equal to `backup`. */
export function planRestore(
  backup: BackupRecords,
  account: AccountSnapshot,
  currentTime: number,
): RestorePlan {
  const obligationsByOwnership = groupBy(account.obligations, ({ ownerId }) =>
    ownerId === account.profile.id ? "own" : "shared",
  );
  const sharedIds = new Set(obligationsByOwnership.get("shared")?.map(({ id }) => id));
  if (backup.obligations.some(({ id }) => sharedIds.has(id))) throw new BackupError("other_user");

  // An obligation that was shared with the user after the backup stays, so its reminders do too.
  const remindedIds = new Set(
    backup.sharedObligationIds
      .filter((id) => sharedIds.has(id))
      .concat(backup.obligations.map(({ id }) => id)),
  );
  const isReplaced = ({ obligationId }: Reminder): boolean => remindedIds.has(obligationId);

  const rowsByObligationId = groupBy(backup.payments, (row) => row.obligationId);
  const receiptsByObligationId = groupBy(backup.receipts, (receipt) => receipt.obligationId);
  const historyPlans = backup.obligations.map((obligation) => {
    const { id } = obligation;
    const stored = account.getHistory(id);
    const { payments, restoredRows } = planRowRestore(
      obligation,
      rowsByObligationId.get(id) ?? [],
      stored.payments,
      currentTime,
    );
    const receipts = receiptsByObligationId.get(id);
    return {
      payments,
      receiptCopies: receipts ? planReceiptRestore(receipts, stored.receipts, restoredRows) : [],
    };
  });

  return {
    users: planProfile(backup.preferences, account.profile),
    obligations: planReplacement(backup.obligations, obligationsByOwnership.get("own") ?? []),
    reminders: planReplacement(
      backup.reminders.filter(isReplaced),
      account.reminders.filter(isReplaced),
    ),
    budgetEntries: planReplacement(backup.budgetEntries, account.budgetEntries),
    payments: historyPlans.flatMap((plan) => plan.payments),
    receiptCopies: historyPlans.flatMap((plan) => plan.receiptCopies),
  };
}

interface RestoreRemovals {
  obligations: Obligation[];
  /** The memberships and pending invites of `obligations`, which the server revokes. */
  shares: Share[];
}

/** Returns what restoring `backup` removes from the account. */
export function listRestoreRemovals(
  backup: BackupRecords,
  {
    userId,
    items,
    shares,
  }: { userId: string; items: readonly ObligationItem[]; shares: readonly Share[] },
): RestoreRemovals {
  const restoredIds = new Set(backup.obligations.map(({ id }) => id));
  const obligations = items
    .map(({ obligation }) => obligation)
    .filter(({ id, ownerId }) => ownerId === userId && !restoredIds.has(id));
  const removedIds = new Set(obligations.map(({ id }) => id));
  return {
    obligations,
    shares: shares.filter(
      ({ obligationId, status }) =>
        removedIds.has(obligationId) && (status === "accepted" || status === "pending"),
    ),
  };
}
