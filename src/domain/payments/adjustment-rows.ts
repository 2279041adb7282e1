import { type CalendarDate, getDayOfMonth } from "@/domain/calendar-date";
import { sumUnpaidThrough } from "@/domain/ledger/list-dues";
import { getPayoffDate } from "@/domain/ledger/payoff-date";
import { getDueSchedule } from "@/domain/ledger/terms";
import type { LedgerFigures } from "@/domain/ledger/types";
import { LIMITS } from "@/domain/limits";
import type { Obligation } from "@/domain/schemas/obligation";
import type { Payment } from "@/domain/schemas/payment";

import {
  type RowChanges,
  type RowContext,
  buildCorrectionVoids,
  buildRow,
  projectLedger,
} from "./row-context";
import { getPeriodRowId } from "./row-ids";
import { reconcileStatements } from "./statements";

export type AdjustmentKind = "charge" | "waiver";

export interface AdjustmentInput extends Pick<Payment, "id" | "amount" | "paidOn" | "note"> {
  kind: AdjustmentKind;
  /** The due date of a paid `one_time` that this charge reopens; absent for none. */
  newDueDate?: CalendarDate;
  /** The row that this one replaces. */
  correctedRow?: Payment;
}

/** Returns whether a row of `kind` must come with a new due date. */
export function needsNewDueDate(
  { type }: Obligation,
  { remainingAmount }: LedgerFigures,
  kind: AdjustmentKind,
): boolean {
  return kind === "charge" && type === "one_time" && remainingAmount === 0;
}

/** Builds a charge or a waiver that the user entered. */
export function buildAdjustment(
  context: RowContext,
  { newDueDate, correctedRow, ...fields }: AdjustmentInput,
): RowChanges {
  const { obligation } = context;
  const newRows = [...buildCorrectionVoids(context, correctedRow), buildRow(context, fields)];
  const rows = reconcileStatements(context, newRows);
  const isReopened =
    needsNewDueDate(obligation, projectLedger(context), fields.kind) &&
    projectLedger(context, { rows }).remainingAmount > 0;
  if (!isReopened) return { rows };
  const dueDay = newDueDate ? getDayOfMonth(newDueDate) : undefined;
  return { rows, obligation: { ...obligation, dueDate: newDueDate, dueDay, statement: undefined } };
}

/** Waives the unpaid part of a bill's next due. Returns no rows unless that due is on `dueDate`. */
export function buildSkip(context: RowContext, dueDate: CalendarDate): RowChanges {
  const { nextDue } = projectLedger(context);
  if (nextDue?.date !== dueDate) return { rows: [] };
  const waiver = buildRow(context, {
    id: getPeriodRowId("skip", context.obligation.id, dueDate, context.payments),
    kind: "waiver",
    reason: "skip",
    amount: nextDue.amount,
    paidOn: context.today,
    targetDueDate: dueDate,
  });
  return { rows: [waiver] };
}

/** Returns today, or the date of the bill's first or last prepaid due when that is later. */
function getBillEndDate(context: RowContext): CalendarDate {
  const { obligation, today } = context;
  const coveredRun = projectLedger(context).dueRuns.findLast(
    (run) => run.unpaidAmount < run.amount,
  );
  const dueIndex = coveredRun ? coveredRun.firstIndex + coveredRun.count - 1 : 0;
  const dueDate = getDueSchedule(obligation)?.getDate(dueIndex) ?? today;
  const endDate = dueDate > today ? dueDate : today;
  return obligation.endDate && obligation.endDate < endDate ? obligation.endDate : endDate;
}

/** Waives everything that is left, and ends a bill so that it does not roll forward. */
export function buildClosure(context: RowContext): RowChanges {
  const endDate = context.obligation.type === "recurring" ? getBillEndDate(context) : undefined;
  const obligation = endDate ? { ...context.obligation, endDate } : undefined;
  const { dueRuns, payoffAmount, nextDue } = projectLedger(context, { rows: [], obligation });
  let unwaivedAmount = obligation
    ? sumUnpaidThrough(obligation, dueRuns, obligation.endDate)
    : payoffAmount;

  const paidOn = getPayoffDate(context.obligation, context.payments, context.today);
  // Interest and arrears can take a balance past the limit of one row.
  const rows: Payment[] = [];
  while (unwaivedAmount > 0) {
    const amount = Math.min(unwaivedAmount, LIMITS.amountCentavos);
    const storedRows = context.payments.concat(rows);
    const id = getPeriodRowId("close", context.obligation.id, nextDue?.date, storedRows);
    rows.push(buildRow(context, { id, kind: "waiver", reason: "close", amount, paidOn }));
    unwaivedAmount -= amount;
  }
  return { rows, obligation };
}
