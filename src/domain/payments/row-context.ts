import type { CalendarDate } from "@/domain/calendar-date";
import { computeLedger } from "@/domain/ledger/compute-ledger";
import { listEffectiveRows } from "@/domain/ledger/rows";
import type { Ledger } from "@/domain/ledger/types";
import type { Obligation } from "@/domain/schemas/obligation";
import type { Payment } from "@/domain/schemas/payment";

import { getDifferenceId, getVoidId } from "./row-ids";

/** The input of every row builder. */
export interface RowContext {
  obligation: Obligation;
  /** All stored rows of `obligation`, voids included. */
  payments: readonly Payment[];
  userId: string;
  today: CalendarDate;
  /** The `createdAt` of new rows. */
  currentTime: number;
}

/** The rows to append and, when the action also edits it, the obligation. */
export interface RowChanges {
  rows: readonly Payment[];
  obligation?: Obligation;
}

type RowFields = Omit<Payment, "obligationId" | "obligationOwnerId" | "recordedBy" | "createdAt">;

export function buildRow(
  { obligation, userId, currentTime }: RowContext,
  fields: RowFields,
): Payment {
  return {
    ...fields,
    obligationId: obligation.id,
    obligationOwnerId: obligation.ownerId,
    recordedBy: userId,
    createdAt: currentTime,
  };
}

export function findEffectiveRow({ payments }: RowContext, rowId: string): Payment | undefined {
  return listEffectiveRows(payments).find((row) => row.id === rowId);
}

/** Voids row `rowId` and the difference recorded with it, as far as they are still in effect. */
export function buildVoids(context: RowContext, rowId: string): Payment[] {
  const rowIds = [rowId, getDifferenceId(rowId)];
  return listEffectiveRows(context.payments)
    .filter((row) => rowIds.includes(row.id))
    .map(({ id, amount, paidOn }) =>
      buildRow(context, { id: getVoidId(id), kind: "void", voidedPaymentId: id, amount, paidOn }),
    );
}

/** Returns the voids that a correction of `correctedRow` starts with; none for a new row. */
export function buildCorrectionVoids(context: RowContext, correctedRow?: Payment): Payment[] {
  return correctedRow ? buildVoids(context, correctedRow.id) : [];
}

/** Computes the ledger as it will be once `changes` are committed. */
export function projectLedger(context: RowContext, changes: RowChanges = { rows: [] }): Ledger {
  return computeLedger(
    changes.obligation ?? context.obligation,
    context.payments.concat(changes.rows),
    context.today,
  );
}

/** Computes the ledger without `correctedRow`, which is what its replacement applies to. */
export function projectLedgerWithout(context: RowContext, correctedRow?: Payment): Ledger {
  return projectLedger(context, { rows: buildCorrectionVoids(context, correctedRow) });
}
