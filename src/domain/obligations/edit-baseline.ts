import { type CalendarDate, getDayOfMonth } from "@/domain/calendar-date";
import { computeLedger } from "@/domain/ledger/compute-ledger";
import { findFirstUnpaidRun } from "@/domain/ledger/due-runs";
import { listEffectiveRows } from "@/domain/ledger/rows";
import { getDueSchedule } from "@/domain/ledger/terms";
import type { LedgerRow, LedgerTerms } from "@/domain/ledger/types";
import type { Obligation } from "@/domain/schemas/obligation";

import { INPUT_FIELDS, type ObligationInput, pickInputFields } from "./obligation-input";
import { VARIABLE_TERMS, findUpcomingDue } from "./term-changes";

/** Whether a new amount or rate starts at the upcoming due or corrects every due. */
export type ChangeScope = "upcoming" | "all";

/** An obligation as it was presented to the user when an edit began. */
export interface EditBaseline {
  /** Has both `dueDay` and `dueDate`, and the amounts and rate of the upcoming due. */
  input: ObligationInput;
  /** The index of the due that `input.dueDate` is the date of. */
  dueIndex: number;
  defaultScope: ChangeScope;
}

export interface ObligationEdit {
  baseline: EditBaseline;
  input: ObligationInput;
  scope: ChangeScope;
}

/** Returns the index of the oldest unpaid due; 0 for a one-time debt and when all are paid. */
export function findNextDueIndex(
  terms: LedgerTerms,
  rows: readonly LedgerRow[],
  today: CalendarDate,
): number {
  if (terms.type === "one_time") return 0;
  return findFirstUnpaidRun(computeLedger(terms, rows, today).dueRuns)?.firstIndex ?? 0;
}

export function createEditBaseline(
  obligation: Obligation,
  rows: readonly LedgerRow[],
  today: CalendarDate,
): EditBaseline {
  const { type, dueDate, dueDay } = obligation;
  const dueIndex = findNextDueIndex(obligation, rows, today);
  const input = pickInputFields(obligation, INPUT_FIELDS) as ObligationInput;
  input.dueDate = type === "one_time" ? dueDate : getDueSchedule(obligation)?.getDate(dueIndex);
  input.dueDay = dueDate ? (dueDay ?? getDayOfMonth(dueDate)) : undefined;
  input.balanceType ??= "payable";
  input.priorInstallmentCount ||= undefined;
  if (type === "recurring" || type === "installment") input.frequency ??= "monthly";
  else input.frequency = undefined;
  if (type === "monthly_interest") input.interestBasis ??= "flat";

  const upcomingIndex = findUpcomingDue(obligation, rows, today)?.index ?? Infinity;
  VARIABLE_TERMS[type].forEach(({ field, getValue }) =>
    Object.assign(input, { [field]: getValue(obligation, upcomingIndex) }),
  );
  const hasHistory = listEffectiveRows(rows).length > 0 || !!obligation.termChanges?.length;
  return { input, dueIndex, defaultScope: hasHistory ? "upcoming" : "all" };
}

export function isDueEdited({ baseline, input }: ObligationEdit): boolean {
  return input.dueDay === undefined
    ? input.dueDate !== baseline.input.dueDate
    : input.dueDay !== baseline.input.dueDay;
}
