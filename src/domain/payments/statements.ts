import { type CalendarDate, addMonths } from "@/domain/calendar-date";
import { listEffectiveRows, sumRows } from "@/domain/ledger/rows";
import type { Centavos } from "@/domain/money";
import { countDatesThrough, createSchedule } from "@/domain/schedule";
import type { Obligation, Statement } from "@/domain/schemas/obligation";
import type { Payment } from "@/domain/schemas/payment";

import { type RowChanges, type RowContext, buildRow, buildVoids } from "./row-context";
import { getPeriodRowId } from "./row-ids";

export interface StatementInput extends Omit<Statement, "netAmount"> {
  /** The bank's balance on `issuedOn`. */
  balance: Centavos;
}

/** Returns charges − credits. */
function sumNetAmount(effectiveRows: readonly Payment[]): Centavos {
  const { chargeAmount, creditAmount } = sumRows(effectiveRows);
  return chargeAmount - creditAmount;
}

function sumEarlierRows(storedRows: readonly Payment[], issuedOn: CalendarDate): Centavos {
  return sumNetAmount(listEffectiveRows(storedRows).filter((row) => row.paidOn < issuedOn));
}

function listAdjustments({ payments }: RowContext): Payment[] {
  return listEffectiveRows(payments).filter((row) => row.reason === "statement");
}

/** Replaces `previousRows` with one adjustment of `netAmount`, unless they already equal it. */
function replaceAdjustment(
  context: RowContext,
  previousRows: readonly Payment[],
  issuedOn: CalendarDate,
  netAmount: Centavos,
): Payment[] {
  const isUnchanged =
    sumNetAmount(previousRows) === netAmount &&
    previousRows.every((row) => row.paidOn === issuedOn);
  if (isUnchanged) return [];
  const voids = previousRows.flatMap((row) => buildVoids(context, row.id));
  if (netAmount === 0) return voids;
  return voids.concat(
    buildRow(context, {
      id: getPeriodRowId("statement", context.obligation.id, issuedOn, context.payments),
      kind: netAmount > 0 ? "charge" : "waiver",
      reason: "statement",
      amount: Math.abs(netAmount),
      paidOn: issuedOn,
    }),
  );
}

/** Makes `input` the latest statement, in place of any that was issued on or after its date. */
export function buildStatement(
  context: RowContext,
  { balance, ...statement }: StatementInput,
): RowChanges {
  const { issuedOn } = statement;
  const replacedRows = listAdjustments(context).filter((row) => row.paidOn >= issuedOn);
  const precedingRows = listEffectiveRows(context.payments).filter(
    (row) =>
      !replacedRows.includes(row) &&
      (row.kind === "payment" ? row.paidOn < issuedOn : row.paidOn <= issuedOn),
  );
  const ledgerBalance = context.obligation.startBalance + sumNetAmount(precedingRows);
  const netAmount = sumEarlierRows(context.payments, issuedOn) + balance - ledgerBalance;
  return {
    rows: replaceAdjustment(context, replacedRows, issuedOn, balance - ledgerBalance),
    obligation: { ...context.obligation, statement: { ...statement, netAmount } },
  };
}

/** Returns the rows that restore the latest statement's balance after another device's rows arrive. */
export function buildStatementRepair(context: RowContext): Payment[] {
  const { issuedOn, netAmount } = context.obligation.statement ?? {};
  if (issuedOn === undefined || netAmount === undefined) return [];
  const previousRows = listAdjustments(context).filter((row) => row.paidOn === issuedOn);
  return replaceAdjustment(
    context,
    previousRows,
    issuedOn,
    netAmount - sumEarlierRows(context.payments, issuedOn),
  );
}

/**
 * Returns `newRows` and the replaced adjustments that keep each statement's balance: the bank has
 * already counted whatever is dated before its statement. Only the owner may write adjustments.
 */
export function reconcileStatements(context: RowContext, newRows: readonly Payment[]): Payment[] {
  const { obligation, payments, userId } = context;
  const rows = [...newRows];
  if (obligation.type !== "one_time" || obligation.ownerId !== userId) return rows;

  const adjustments = listAdjustments(context);
  const issueDates = new Set(adjustments.map((row) => row.paidOn));
  if (obligation.statement) issueDates.add(obligation.statement.issuedOn);
  for (const issuedOn of [...issueDates].sort()) {
    const changeAmount =
      sumEarlierRows(payments.concat(rows), issuedOn) - sumEarlierRows(payments, issuedOn);
    const previousRows = adjustments.filter((row) => row.paidOn === issuedOn);
    const netAmount = sumNetAmount(previousRows) - changeAmount;
    rows.push(...replaceAdjustment(context, previousRows, issuedOn, netAmount));
  }
  return rows;
}

/** Proposes the dates of the latest statement, assuming that the card keeps its monthly cycle. */
export function suggestStatementDates(
  { statement, dueDate }: Obligation,
  today: CalendarDate,
): Partial<Pick<Statement, "issuedOn" | "dueDate">> {
  if (!statement)
    return { issuedOn: today, dueDate: dueDate && dueDate >= today ? dueDate : undefined };
  const monthCount = Math.max(0, countDatesThrough(createSchedule(statement.issuedOn), today) - 1);
  return {
    issuedOn: addMonths(statement.issuedOn, monthCount),
    dueDate: addMonths(statement.dueDate, monthCount),
  };
}
