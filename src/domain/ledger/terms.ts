import type { CalendarDate } from "@/domain/calendar-date";
import { LIMITS } from "@/domain/limits";
import { type Centavos, scaleAmount } from "@/domain/money";
import {
  PERIODS_PER_YEAR,
  type Schedule,
  countDatesThrough,
  createSchedule,
  findIndexOnOrAfter,
} from "@/domain/schedule";
import type { Frequency } from "@/domain/schemas/obligation";

import type { LedgerTerms } from "./types";

const RATE_SCALE = 1_000_000;

/** Returns the schedule that due indexes refer to, or null for an undated debt. */
export function getDueSchedule(terms: LedgerTerms): Schedule | null {
  if (terms.type === "one_time" && terms.statement) return createSchedule(terms.statement.dueDate);
  if (!terms.dueDate) return null;
  if (terms.type === "one_time") return createSchedule(terms.dueDate);
  return createSchedule(terms.dueDate, getFrequency(terms), terms.dueDay);
}

function getFrequency({ type, frequency = "monthly" }: LedgerTerms): Frequency {
  return type === "recurring" || type === "installment" ? frequency : "monthly";
}

export function countPeriodsPerYear(terms: LedgerTerms): number {
  return PERIODS_PER_YEAR[getFrequency(terms)];
}

/** Returns the length of an open-ended schedule: its dates within the supported range. */
export function countSupportedDues(schedule: Schedule): number {
  return countDatesThrough(schedule, LIMITS.lastDate);
}

/** Returns the date of the due that is a loan's whole balance: the first on or after its maturity. */
export function findMaturityDueDate(terms: LedgerTerms): CalendarDate | undefined {
  if (terms.type !== "monthly_interest" || !terms.endDate) return undefined;
  const schedule = getDueSchedule(terms);
  return schedule?.getDate(findIndexOnOrAfter(schedule, terms.endDate));
}

/** Returns the last day to pay the due on `dueDate`, which is earlier for a maturity between two dues. */
export function getDeadline(terms: LedgerTerms, dueDate: CalendarDate): CalendarDate {
  const { endDate } = terms;
  return endDate && endDate < dueDate && findMaturityDueDate(terms) === dueDate ? endDate : dueDate;
}

function findChangedTerm(
  terms: LedgerTerms,
  field: "amount" | "interestRatePct",
  dueIndex: number,
): number | undefined {
  let value: number | undefined;
  terms.termChanges?.forEach((change) => {
    if (change.fromIndex <= dueIndex) value = change[field] ?? value;
  });
  return value;
}

/** Returns a `recurring` bill's amount for due `dueIndex`, before charges. */
export function getBillAmount(terms: LedgerTerms, dueIndex: number): Centavos {
  return findChangedTerm(terms, "amount", dueIndex) ?? terms.startBalance;
}

/** Returns a `monthly_interest` loan's agreed payment for due `dueIndex`, if it has one. */
export function getScheduledPayment(terms: LedgerTerms, dueIndex: number): Centavos | undefined {
  return findChangedTerm(terms, "amount", dueIndex) ?? terms.scheduledPaymentAmount;
}

export function getInterestRatePct(terms: LedgerTerms, dueIndex: number): number {
  return findChangedTerm(terms, "interestRatePct", dueIndex) ?? terms.interestRatePct ?? 0;
}

/** Returns `ratePct` percent of `baseAmount`, exactly rounded half-up. */
export function computeInterest(baseAmount: Centavos, ratePct: number): Centavos {
  return scaleAmount(baseAmount, Math.round(ratePct * RATE_SCALE), 100 * RATE_SCALE);
}

/** Returns the number of installments that were still to pay on entry. */
export function countOpenInstallments(terms: LedgerTerms): number {
  return (terms.installmentCount ?? 1) - (terms.priorInstallmentCount ?? 0);
}

/** Returns the amount of every installment but the last, which takes the remainder. */
export function getRegularInstallment(terms: LedgerTerms): Centavos {
  return Math.floor(terms.startBalance / countOpenInstallments(terms));
}
