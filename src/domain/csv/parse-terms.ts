import type { CalendarDate } from "@/domain/calendar-date";
import type { LedgerTerms } from "@/domain/ledger/types";
import { LIMITS } from "@/domain/limits";
import { findTermsError } from "@/domain/obligations/validate-terms";
import { createSchedule, findIndexOnOrAfter } from "@/domain/schedule";
import { type Frequency, type Statement, obligationSchema } from "@/domain/schemas/obligation";

import { type HistoryEntry, parseTermChanges } from "./list-cells";
import { isMonthlyAmount } from "./parse-amount-cell";
import { type ScheduleTerms, hasOriginalTerms, readBalance } from "./read-balance";
import { type Due, buildAnchor, parseDuePhrase, readDue } from "./read-due";
import type { RowReader } from "./row-reader";
import { type AmountKind, getHeaderKeyword, hasDebtAmountHeader } from "./table-context";
import {
  BASIS_VOCABULARY,
  FREQUENCY_VOCABULARY,
  STATUS_VOCABULARY,
  TYPE_VOCABULARY,
} from "./vocabulary";

export interface ParsedTerms extends Pick<Due, "dateKey"> {
  terms: LedgerTerms;
  history: HistoryEntry[];
}

function parseRate(cell: string): number | undefined {
  if (!/^\d{0,3}[.,]?\d{1,6} ?%?$/.test(cell)) return undefined;
  const ratePct = parseFloat(cell.replace(",", "."));
  return ratePct && obligationSchema.shape.interestRatePct.safeParse(ratePct).data;
}

function readStatement(row: RowReader, nextDueDate?: CalendarDate): Statement | undefined {
  const minimumDue = row.readAmount("minimumDue") ?? 0;
  const dueDate = row.readDate("statementDueDate") ?? (minimumDue > 0 ? nextDueDate : undefined);
  if (!dueDate) return undefined;
  const { today } = row.format;
  const latestIssueDate = dueDate < today ? dueDate : today;
  const isDayOfMonth = parseDuePhrase(row.getCell("statementDate"), today) !== undefined;
  const issuedOn = isDayOfMonth ? undefined : row.readDate("statementDate", "previous");
  return { issuedOn: issuedOn ?? latestIssueDate, dueDate, minimumDue };
}

/** Returns whether the row's amount is owed in each period, rather than once in all. */
function isBill(
  row: RowReader,
  due: Due,
  cycle: Frequency | "once" | undefined,
  amountKind: AmountKind | undefined,
): boolean {
  if (cycle === "once" || row.getCell("minimumDue")) return false;
  if (row.findAmount("scheduledPayment") || hasMonthlyAmount(row)) return true;
  if (!row.getCell("amount")) return false;
  if (amountKind === "total")
    return !!cycle && !row.getCell("remaining") && !hasDebtAmountHeader(row.format);
  if (cycle) return true;
  if (amountKind === "periodic") return due.isRelative === true;
  return due.frequency !== undefined && !row.getCell("remaining");
}

/** Returns whether the row has both a payment per period and a balance that it pays off. */
function hasPaymentPlan(row: RowReader): boolean {
  const paymentAmount = row.readAmount("scheduledPayment");
  if (!paymentAmount) return false;
  return row.getCell("remaining") !== "" || (row.readAmount("amount") ?? 0) > paymentAmount;
}

function hasMonthlyAmount(row: RowReader): boolean {
  return row.findAmount("scheduledPayment")
    ? /month|buwan/.test(getHeaderKeyword(row.format, "scheduledPayment"))
    : isMonthlyAmount(row.getCell("amount"));
}

/** Reads the type, which the other cells imply unless it is stated, and the terms that it uses. */
function readTypeTerms(row: RowReader, due: Due, amountKind?: AmountKind): ScheduleTerms {
  const typeCell = row.getCell("type");
  const cycle =
    row.readValue("frequency", FREQUENCY_VOCABULARY.findValue, "unsupported_frequency") ??
    FREQUENCY_VOCABULARY.findValue(typeCell) ??
    (hasMonthlyAmount(row) ? "monthly" : undefined);
  // A monthly amount that is due on `15/30` could be paid in halves or in full each time.
  if (cycle && cycle !== "once" && due.frequency && cycle !== due.frequency)
    row.rejectCell("dueDate", "frequency_mismatch");
  const frequency = cycle === "once" ? undefined : (cycle ?? due.frequency);
  const installmentCount = row.readInteger("installmentCount", 0, LIMITS.installmentCount);
  const interestRatePct = row.readValue("interestRate", parseRate, "invalid_rate");
  const hasInstallments = !!installmentCount || hasPaymentPlan(row);

  let type = TYPE_VOCABULARY.findValue(typeCell);
  if (interestRatePct) type ??= "monthly_interest";
  if (hasInstallments) type ??= "installment";
  if (!type && isBill(row, due, cycle, amountKind)) type = "recurring";

  if (type === "installment" && hasInstallments) {
    if (!installmentCount) return { type, frequency };
    const priorCount = row.readInteger("priorInstallmentCount", 0, installmentCount);
    if (priorCount === installmentCount) row.rejectCell("name", "already_paid");
    return { type, frequency, installmentCount, priorInstallmentCount: priorCount };
  }
  // Without a count or a payment amount, an installment plan is just a balance.
  if (type !== "recurring" && type !== "monthly_interest")
    return { type: "one_time", statement: readStatement(row, due.dueDate) };

  const endDate = row.readDate("endDate", "next");
  const termChanges = row.readValue("termChanges", parseTermChanges);
  if (type === "recurring")
    return { type, frequency: frequency ?? "monthly", endDate, termChanges };
  return {
    type,
    endDate,
    termChanges,
    interestRatePct: interestRatePct || row.rejectCell("interestRate", "missing_value"),
    interestBasis: row.readValue("interestBasis", BASIS_VOCABULARY.findValue),
    scheduledPaymentAmount: row.readAmount("scheduledPayment") || undefined,
  };
}

/** Reads everything that determines a row's balances and dues. */
export function parseTerms(row: RowReader, amountKind: AmountKind | undefined): ParsedTerms {
  const due = readDue(row);
  const { dueDate, dueDay, dateKey } = due;
  const schedule = { ...readTypeTerms(row, due, amountKind), dueDate, dueDay };
  if (schedule.type !== "one_time" && !dueDate) row.rejectCell("dueDate", "missing_value");
  const { history, ...balance } = readBalance(row, schedule, amountKind);
  const archived = STATUS_VOCABULARY.findValue(row.getCell("status")) === "archived" || undefined;
  const terms = { ...schedule, ...balance, archived };

  const errorCode = findTermsError(terms);
  // Ending a bill before its first due is a valid edit, so an export can contain one.
  if (errorCode === "end_before_first_due") {
    if (!hasOriginalTerms(row)) row.rejectCell("endDate", errorCode);
  } else if (errorCode) row.rejectCell("installmentCount", errorCode);

  if (archived && dueDate && terms.type === "recurring" && !hasOriginalTerms(row)) {
    // The due date of a cancelled bill has not advanced since, and those periods are not owed.
    const dues = createSchedule(dueDate, terms.frequency, dueDay);
    const nextDate = dues.getDate(findIndexOnOrAfter(dues, row.format.today));
    Object.assign(terms, buildAnchor(nextDate, dueDay, terms.frequency));
  }
  return { terms, history, dateKey };
}
