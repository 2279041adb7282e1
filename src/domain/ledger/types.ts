import type { CalendarDate } from "@/domain/calendar-date";
import type { Centavos } from "@/domain/money";
import type { Obligation } from "@/domain/schemas/obligation";
import type { Payment } from "@/domain/schemas/payment";

/** The fields of an obligation that determine its balances and dues. */
export type LedgerTerms = Pick<
  Obligation,
  | "type"
  | "startBalance"
  | "dueDate"
  | "dueDay"
  | "frequency"
  | "endDate"
  | "termChanges"
  | "installmentCount"
  | "priorInstallmentCount"
  | "interestRatePct"
  | "interestBasis"
  | "scheduledPaymentAmount"
  | "statement"
  | "archived"
>;

/** The fields of a row that the ledger reads. `kind` defaults to `payment`. */
export type LedgerRow = Pick<Payment, "id" | "amount" | "paidOn"> &
  Partial<Pick<Payment, "kind" | "voidedPaymentId" | "createdAt">>;

export type ObligationStatus = "active" | "overdue" | "paid" | "archived";

/** A due date with its unpaid amount. */
export interface Due {
  date: CalendarDate;
  amount: Centavos;
}

/** Consecutive dues with equal amounts. An open-ended bill is a few runs, whatever its length. */
export interface DueRun {
  firstIndex: number;
  count: number;
  /** The full amount of each due, charges included. */
  amount: Centavos;
  unpaidAmount: Centavos;
}

/** Posted interest, shown in the history as a charge and never stored. */
export interface InterestRow {
  kind: "charge";
  dueIndex: number;
  paidOn: CalendarDate;
  amount: Centavos;
  interestRatePct: number;
}

/** What each obligation type computes; `computeLedger` derives the remaining results from it. */
export interface Balance {
  remainingAmount: Centavos;
  overpaidAmount: Centavos;
  /** The denominator of progress. */
  totalAmount: Centavos;
  /** Every due, past and future, in ascending order. */
  dueRuns: DueRun[];
  interestRows?: InterestRow[];
  /** The interest of today's due while it is unposted. */
  interestDueTodayAmount?: Centavos;
  interestBaseAmount?: Centavos;
}

export interface LedgerFigures {
  status: ObligationStatus;
  remainingAmount: Centavos;
  overpaidAmount: Centavos;
  /** The denominator of `progress`. */
  totalAmount: Centavos;
  totalPaidAmount: Centavos;
  totalInterestAmount: Centavos;
  payoffAmount: Centavos;
  overdueAmount: Centavos;
  owedAmount: Centavos;
  installmentsPaid: number;
  nextDue: Due | null;
  /** From 0 to 1. */
  progress: number;
  /** Expand with `listDues`. */
  dueRuns: DueRun[];
}

export interface Ledger extends LedgerFigures {
  interestRows: InterestRow[];
  /** The diminishing base of the first unposted due; 0 for types without interest. */
  interestBaseAmount: Centavos;
}
