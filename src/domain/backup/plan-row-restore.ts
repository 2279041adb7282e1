import { toCalendarDate } from "@/domain/calendar-date";
import { groupBy } from "@/domain/group-by";
import { listEffectiveRows } from "@/domain/ledger/rows";
import { getDifferenceId } from "@/domain/payments/row-ids";
import { reconcileStatements } from "@/domain/payments/statements";
import type { Obligation } from "@/domain/schemas/obligation";
import type { Payment } from "@/domain/schemas/payment";

import { createIdAllocator, deriveRestoreVoidId, getLineageKey } from "./restore-ids";

interface RowPlan {
  /** The copies and voids to append. */
  payments: Payment[];
  /** The row that will be in effect for each of the backup's, by the id in the backup. */
  restoredRows: ReadonlyMap<string, Payment>;
}

function buildVoid(row: Payment, createdAt: number): Payment {
  const { obligationId, obligationOwnerId, amount, paidOn } = row;
  return {
    id: deriveRestoreVoidId(row.id),
    obligationId,
    obligationOwnerId,
    recordedBy: obligationOwnerId,
    kind: "void",
    amount,
    paidOn,
    voidedPaymentId: row.id,
    origin: "restore",
    createdAt,
  };
}

/** Returns the backup's rows, with what other members have recorded and voided since applied. */
function applyMemberChanges(
  obligation: Obligation,
  backupRows: readonly Payment[],
  storedRows: readonly Payment[],
  currentTime: number,
): readonly Payment[] {
  const { ownerId } = obligation;
  const isMemberRow = (row: Payment): boolean => row.recordedBy !== ownerId;
  if (!storedRows.some(isMemberRow) && !backupRows.some(isMemberRow)) return backupRows;

  const indexMemberRows = (rows: readonly Payment[]): Map<string, Payment> =>
    new Map(rows.filter(isMemberRow).map((row) => [row.id, row]));
  // The stored version prevails: the server may have anonymised it, or chosen it for a derived id.
  const storedMemberRows = indexMemberRows(storedRows);
  const baseRows = backupRows.map((row) => storedMemberRows.get(row.id) ?? row);

  const newRows = indexMemberRows(listEffectiveRows(storedRows));
  const voidsByRowId = groupBy(storedRows, (row) => row.voidedPaymentId);
  for (const row of baseRows.filter(isMemberRow)) {
    // The owner's own void is reverted: the restore also voids any row entered in its place.
    const isVoidedByOwnerOnly = voidsByRowId.get(row.id)?.some(isMemberRow) === false;
    if (!newRows.delete(row.id) && !isVoidedByOwnerOnly)
      newRows.set(row.id, buildVoid(row, currentTime));
  }
  const context = {
    obligation,
    payments: baseRows,
    userId: ownerId,
    today: toCalendarDate(currentTime),
    // A constant, so that restoring again derives an identical adjustment.
    currentTime: obligation.updatedAt,
  };
  return listEffectiveRows(baseRows.concat(reconcileStatements(context, [...newRows.values()])));
}

/** Rows of one lineage can differ, because two devices can derive one id for different rows. */
function isEquivalentRow(left: Payment, right: Payment): boolean {
  return (
    left.amount === right.amount &&
    left.paidOn === right.paidOn &&
    left.kind === right.kind &&
    left.createdAt === right.createdAt &&
    left.method === right.method &&
    left.note === right.note
  );
}

/** Plans the rows to append, so that those in effect on `obligation` match `backupRows`. */
export function planRowRestore(
  obligation: Obligation,
  backupRows: readonly Payment[],
  storedRows: readonly Payment[],
  currentTime: number,
): RowPlan {
  const effectiveRows = listEffectiveRows(storedRows);
  const lineages = groupBy(effectiveRows, getLineageKey);
  const unmatchedRows = new Set(effectiveRows);
  const restoredRows = new Map<string, Payment>();
  const targetRows = applyMemberChanges(obligation, backupRows, storedRows, currentTime);
  const missingRows = targetRows.filter((row) => {
    const match = lineages
      .get(getLineageKey(row))
      ?.find((candidate) => isEquivalentRow(candidate, row) && unmatchedRows.delete(candidate));
    if (match) restoredRows.set(row.id, match);
    return !match;
  });

  const payments = Array.from(unmatchedRows, (row) => buildVoid(row, currentTime));
  if (missingRows.length === 0) return { payments, restoredRows };
  const allocateId = createIdAllocator(storedRows);
  const appendCopy = (row: Payment, preferredId = row.id): void => {
    const id = allocateId(preferredId);
    const copy: Payment = { ...row, id, recordedBy: obligation.ownerId, origin: "restore" };
    payments.push(copy);
    restoredRows.set(row.id, copy);
  };
  missingRows.forEach((row) => row.reason ?? appendCopy(row));

  // A fee or bill difference is linked to its payment by id, so it follows the payment's new id.
  let differenceIds: Map<string, string> | undefined;
  for (const row of missingRows.filter(({ reason }) => reason)) {
    differenceIds ??= new Map(
      Array.from(restoredRows, ([backupId, { id }]) => [
        getDifferenceId(backupId),
        getDifferenceId(id),
      ]),
    );
    appendCopy(row, differenceIds.get(row.id));
  }
  return { payments, restoredRows };
}
