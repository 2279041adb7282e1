import type { CalendarDate } from "@/domain/calendar-date";
import type { Centavos } from "@/domain/money";
import type { Payment } from "@/domain/schemas/payment";

import {
  type RowChanges,
  type RowContext,
  buildCorrectionVoids,
  buildRow,
  buildVoids,
  findEffectiveRow,
} from "./row-context";
import { getDifferenceId } from "./row-ids";
import { reconcileStatements } from "./statements";

/** The part of a payment's amount that changed what was owed. */
export interface PaymentDifference {
  reason: "fee" | "bill_difference";
  /** Positive for a charge, negative for a waiver. */
  amount: Centavos;
  /** The due that a bill's difference belongs to. */
  dueDate?: CalendarDate;
}

export interface PaymentInput extends Pick<
  Payment,
  "id" | "amount" | "paidOn" | "method" | "note" | "targetDueDate"
> {
  difference?: PaymentDifference;
  /** The payment that this one replaces. */
  correctedRow?: Payment;
}

/** Returns the difference of `correctedRow` when the correction leaves the amount as it is. */
function findRetainedDifference(
  context: RowContext,
  { correctedRow, amount }: PaymentInput,
): PaymentDifference | undefined {
  const row =
    correctedRow?.amount === amount && findEffectiveRow(context, getDifferenceId(correctedRow.id));
  if (!row) return undefined;
  if (row.reason === "fee") return { reason: "fee", amount: row.amount };
  const sign = row.kind === "charge" ? 1 : -1;
  return { reason: "bill_difference", amount: sign * row.amount, dueDate: row.paidOn };
}

export function buildPayment(context: RowContext, input: PaymentInput): RowChanges {
  const { correctedRow, difference = findRetainedDifference(context, input), ...fields } = input;
  const rows = buildCorrectionVoids(context, correctedRow);
  if (difference) {
    const isCharge = difference.amount > 0;
    rows.push(
      buildRow(context, {
        id: getDifferenceId(fields.id),
        kind: isCharge ? "charge" : "waiver",
        reason: difference.reason,
        amount: Math.abs(difference.amount),
        paidOn: (isCharge && difference.dueDate) || fields.paidOn,
      }),
    );
  }
  rows.push(buildRow(context, { ...fields, kind: "payment" }));
  return { rows: reconcileStatements(context, rows) };
}

/** Voids row `rowId` with its difference. Returns no rows when it is voided already. */
export function buildUndo(context: RowContext, rowId: string): RowChanges {
  return { rows: reconcileStatements(context, buildVoids(context, rowId)) };
}
