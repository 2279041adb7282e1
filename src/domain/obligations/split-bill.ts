import type { CalendarDate } from "@/domain/calendar-date";
import { computeLedger } from "@/domain/ledger/compute-ledger";
import { countDues, sumUnpaidDues } from "@/domain/ledger/due-runs";
import { getDueSchedule } from "@/domain/ledger/terms";
import type { LedgerRow } from "@/domain/ledger/types";
import type { Obligation } from "@/domain/schemas/obligation";
import type { Payment } from "@/domain/schemas/payment";

import { createAnchor } from "./due-anchor";
import { type ObligationEdit, createEditBaseline, isDueEdited } from "./edit-baseline";
import { findReplacementDate } from "./edit-schedule";
import type { ObligationInput } from "./obligation-input";
import { findUpcomingDue } from "./term-changes";

export type TransferRow = Pick<Payment, "kind" | "amount" | "paidOn">;

export interface BillSplit {
  /** Keeps its rows and its arrears. */
  endedBill: Obligation & { endDate: CalendarDate };
  successor: ObligationInput & Pick<Obligation, "archived"> & { dueDate: CalendarDate };
  /** Opposite rows that move the net of the advance payments and charges on the dropped dues. */
  transfer?: { endedBillRow: TransferRow; successorRow: TransferRow };
}

/**
 * Ends the bill `current` before its upcoming due and starts a successor with `changes`. Returns
 * undefined when no due precedes that one, since there is then no history to keep.
 */
export function splitBill(
  current: Obligation,
  changes: Partial<ObligationInput>,
  rows: readonly LedgerRow[],
  edit: ObligationEdit,
  today: CalendarDate,
): BillSplit | undefined {
  const schedule = getDueSchedule(current);
  const ledger = computeLedger(current, rows, today);
  const splitIndex = findUpcomingDue(current, rows, today)?.index ?? countDues(ledger.dueRuns);
  if (!schedule || splitIndex === 0) return undefined;

  const { dueDay, dueDate } = edit.input;
  let startDate = schedule.getDate(splitIndex);
  if (dueDay !== undefined) startDate = findReplacementDate(dueDay, startDate, today);
  else if (dueDate && isDueEdited(edit)) startDate = dueDate;

  const endedBill = { ...current, endDate: schedule.getDate(splitIndex - 1) };
  const successor = {
    ...createEditBaseline(current, rows, today).input,
    ...changes,
    ...createAnchor({ dueDay, dueDate: startDate }, startDate),
    dueDate: startDate,
    archived: current.archived,
  };

  const endedLedger = computeLedger(endedBill, rows, today);
  const netDebit =
    sumUnpaidDues(endedLedger.dueRuns, splitIndex) -
    endedLedger.overpaidAmount -
    sumUnpaidDues(ledger.dueRuns, splitIndex);
  if (netDebit === 0) return { endedBill, successor };

  const row = { amount: Math.abs(netDebit), paidOn: startDate < today ? startDate : today };
  return {
    endedBill,
    successor,
    transfer: {
      endedBillRow: { ...row, kind: netDebit > 0 ? "waiver" : "charge" },
      successorRow: { ...row, kind: netDebit > 0 ? "charge" : "waiver" },
    },
  };
}
