import type { CalendarDate } from "@/domain/calendar-date";
import type { LedgerTerms } from "@/domain/ledger/types";
import { LIMITS } from "@/domain/limits";
import { type Centavos, scaleAmount } from "@/domain/money";
import { createAnchor } from "@/domain/obligations/due-anchor";
import { findTermsError } from "@/domain/obligations/validate-terms";
import { createSchedule } from "@/domain/schedule";
import { type Statement, obligationSchema } from "@/domain/schemas/obligation";

import { type HistoryEntry, parseHistory, parseTermChanges } from "./list-cells";
import { parseDayOfMonth } from "./parse-date";
import type { RowReader } from "./row-reader";
import {
  BASIS_VOCABULARY,
  BOOLEAN_VOCABULARY,
  FREQUENCY_VOCABULARY,
  STATUS_VOCABULARY,
  TYPE_VOCABULARY,
} from "./vocabulary";

export interface ParsedTerms {
  terms: LedgerTerms;
  history: HistoryEntry[];
  /** True when the row gives only a day of the month, so that `dueDate` depends on today. */
  isDueDateRelative: boolean;
}

type BalanceTerms = Pick<LedgerTerms, "startBalance" | "priorInstallmentCount">;
type ScheduleTerms = Omit<LedgerTerms, "startBalance">;

/** A row of Siloy's export has the original terms and their history; any other, today's state. */
function hasOriginalTerms(row: RowReader): boolean {
  return row.hasColumn("history") && row.getCell("amount") !== "";
}

function parseRate(cell: string): number | undefined {
  if (!/^\d{0,3}[.,]?\d{1,6} ?%?$/.test(cell)) return undefined;
  const ratePct = parseFloat(cell.replace(",", "."));
  return ratePct && obligationSchema.shape.interestRatePct.safeParse(ratePct).data;
}

function readStatement(row: RowReader): Statement | undefined {
  const issuedOn = row.readDate("statementDate");
  if (!issuedOn) return undefined;
  return {
    issuedOn,
    dueDate:
      row.readDate("statementDueDate") ?? row.rejectCell("statementDueDate", "missing_value"),
    minimumDue: row.readAmount("minimumDue") ?? 0,
  };
}

/** Reads the type, which the other cells imply unless it is stated, and the terms that it uses. */
function readTypeTerms(row: RowReader, isMonthly: boolean): ScheduleTerms {
  const typeCell = row.getCell("type");
  const cycle =
    row.readValue("frequency", FREQUENCY_VOCABULARY.findValue, "unsupported_frequency") ??
    FREQUENCY_VOCABULARY.findValue(typeCell);
  const frequency = cycle === "once" ? undefined : cycle;
  const installmentCount = row.readInteger("installmentCount", 0, LIMITS.installmentCount);
  const interestRatePct = row.readValue("interestRate", parseRate, "invalid_rate");

  let type = TYPE_VOCABULARY.findValue(typeCell);
  if (interestRatePct) type ??= "monthly_interest";
  if (installmentCount) type ??= "installment";
  if (frequency || (isMonthly && !cycle)) type ??= "recurring";

  if (type === "installment" && installmentCount) {
    const priorCount = row.readInteger("priorInstallmentCount", 0, installmentCount);
    if (priorCount === installmentCount) row.rejectCell("name", "already_paid");
    return { type, frequency, installmentCount, priorInstallmentCount: priorCount };
  }
  // Without a count, an instalment plan is just a balance.
  if (type !== "recurring" && type !== "monthly_interest")
    return { type: "one_time", statement: readStatement(row) };

  const endDate = row.readDate("endDate");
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

function readSchedule(
  row: RowReader,
  today: CalendarDate,
): { schedule: ScheduleTerms; isDueDateRelative: boolean } {
  const prefersFirstDate = hasOriginalTerms(row)
    ? row.getCell("firstDueDate") || row.getCell("statementDate")
    : !row.getCell("dueDate");
  const dateField = prefersFirstDate ? "firstDueDate" : "dueDate";
  const dayInDateCell = parseDayOfMonth(row.getCell(dateField));
  const dueDate = dayInDateCell ? undefined : row.readDate(dateField);
  const day = dayInDateCell ?? row.readValue("dueDay", parseDayOfMonth, "invalid_date");
  const typeTerms = readTypeTerms(row, day?.isMonthly ?? false);
  const frequency = typeTerms.frequency === "semi_monthly" ? "semi_monthly" : "monthly";
  // A due day that `dueDate` contradicts is stale: the user has edited the date.
  const dueDay =
    day && (!dueDate || createSchedule(dueDate, frequency, day.dueDay).getDate(0) === dueDate)
      ? day.dueDay
      : undefined;

  const anchor = dueDate && dueDay ? { dueDate, dueDay } : createAnchor({ dueDate, dueDay }, today);
  const schedule = { ...typeTerms, ...anchor };
  if (schedule.type !== "one_time" && !schedule.dueDate) row.rejectCell("dueDate", "missing_value");
  return { schedule, isDueDateRelative: !dueDate && day !== undefined };
}

/** Returns what is still to pay of `amount`, from the status, the balance or the amount paid. */
function readUnpaidAmount(row: RowReader, amount: Centavos): Centavos {
  const paidCell = row.getCell("paid");
  const paidFlag = /^[✓✔✅☑]/.test(paidCell) ? "yes" : BOOLEAN_VOCABULARY.findValue(paidCell);
  if (paidFlag === "yes" || STATUS_VOCABULARY.findValue(row.getCell("status")) === "paid") return 0;
  const remainingAmount = row.readAmount("remaining");
  if (remainingAmount !== undefined) return remainingAmount;
  return paidFlag ? amount : Math.max(0, amount - (row.readAmount("paid") ?? 0));
}

function readBalance(
  row: RowReader,
  { type, dueDate, installmentCount, priorInstallmentCount }: ScheduleTerms,
  today: CalendarDate,
): BalanceTerms & { history: HistoryEntry[] } {
  const amount =
    row.readAmount("amount") ??
    row.readAmount("remaining") ??
    row.rejectCell("amount", "missing_value");
  if (amount === 0 && row.getCell("amount")) row.rejectCell("amount", "amount_not_positive");
  if (hasOriginalTerms(row)) {
    const history = row
      .listCells("history")
      .flatMap((cell) => parseHistory(cell) ?? row.rejectCell("history", "invalid_value"));
    return { startBalance: amount, history };
  }

  const unpaidAmount = readUnpaidAmount(row, amount);
  if (installmentCount && unpaidAmount > 0 && row.getCell("amount")) {
    // `amount` is the whole plan, so the amount paid and the count paid each imply the other.
    const paidAmount = Math.max(0, amount - unpaidAmount);
    const paidCount = priorInstallmentCount ?? Math.floor((paidAmount * installmentCount) / amount);
    const isBalanceStated = paidAmount > 0 || row.getCell("remaining") !== "";
    const startBalance = isBalanceStated
      ? unpaidAmount
      : scaleAmount(amount, installmentCount - paidCount, installmentCount);
    return { startBalance, priorInstallmentCount: paidCount, history: [] };
  }
  if (type !== "recurring" || !dueDate || unpaidAmount === amount)
    return { startBalance: unpaidAmount || row.rejectCell("name", "already_paid"), history: [] };
  // A bill keeps its amount for later periods, so the difference applies to its first due.
  const difference: HistoryEntry =
    unpaidAmount < amount
      ? {
          kind: "payment",
          amount: amount - unpaidAmount,
          paidOn: dueDate < today ? dueDate : today,
        }
      : { kind: "charge", amount: unpaidAmount - amount, paidOn: dueDate };
  return { startBalance: amount, history: [difference] };
}

/** Reads everything that determines a row's balances and dues. */
export function parseTerms(row: RowReader, today: CalendarDate): ParsedTerms {
  const { schedule, isDueDateRelative } = readSchedule(row, today);
  const { history, ...balance } = readBalance(row, schedule, today);
  const archived = STATUS_VOCABULARY.findValue(row.getCell("status")) === "archived" || undefined;
  const terms = { ...schedule, ...balance, archived };

  const errorCode = findTermsError(terms);
  // Ending a bill before its first due is a valid edit, so an export can contain one.
  if (errorCode === "end_before_first_due") {
    if (!hasOriginalTerms(row)) row.rejectCell("endDate", errorCode);
  } else if (errorCode) row.rejectCell("installmentCount", errorCode);
  return { terms, history, isDueDateRelative };
}
