import {
  type CalendarDate,
  getDateInMonth,
  getMonth,
  getMonthEnd,
  getMonthIndex,
} from "@/domain/calendar-date";
import type { Centavos } from "@/domain/money";
import type { Obligation } from "@/domain/schemas/obligation";
import type { Payment } from "@/domain/schemas/payment";
import {
  type DoublePaymentSummary,
  type DoublePaymentTerms,
  summarizeDoublePayments,
} from "@/domain/sharing/double-payments";

import { computeLedger } from "./compute-ledger";
import { sumUnpaidThrough } from "./list-dues";
import { listEffectiveRows } from "./rows";
import type { LedgerFigures } from "./types";

/** Increment when a change to the ledger or to `ObligationSummary` invalidates cached summaries. */
export const SUMMARY_VERSION = 2;

/** The ledger's results for one user on one day. The account store caches it as JSON. */
export interface ObligationSummary extends LedgerFigures, Partial<DoublePaymentSummary> {
  /** Unpaid parts of the dues up to the end of this month, arrears included; 0 when archived. */
  dueThisMonthAmount: Centavos;
  /** The user's own rows of kind `payment` with `paidOn` in this month; 0 when archived. */
  paidThisMonthAmount: Centavos;
  /** The user's own rows of kind `payment` from the first day of last month on; empty when archived. */
  recentPayments: Pick<Payment, "paidOn" | "amount">[];
  /** All stored rows, voids included. */
  rowCount: number;
}

export interface ObligationItem {
  obligation: Obligation;
  summary: ObligationSummary;
}

export function summarizeObligation(
  terms: DoublePaymentTerms,
  payments: readonly Payment[],
  today: CalendarDate,
  userId: string,
): ObligationSummary {
  const rows = listEffectiveRows(payments);
  const { interestRows, interestBaseAmount, ...figures } = computeLedger(terms, rows, today);
  const summary: ObligationSummary = Object.assign(figures, {
    dueThisMonthAmount: 0,
    paidThisMonthAmount: 0,
    recentPayments: [],
    rowCount: payments.length,
  });
  if (terms.archived) return summary;

  const month = getMonth(today);
  if (summary.nextDue && getMonth(summary.nextDue.date) <= month) {
    summary.dueThisMonthAmount = sumUnpaidThrough(terms, summary.dueRuns, getMonthEnd(today));
  }
  const recentStartDate = getDateInMonth(getMonthIndex(today) - 1, 1);
  rows.forEach(({ kind, recordedBy, paidOn, amount }) => {
    if (paidOn < recentStartDate || kind !== "payment" || recordedBy !== userId) return;
    summary.recentPayments.push({ paidOn, amount });
    if (paidOn.startsWith(month)) summary.paidThisMonthAmount += amount;
  });
  return Object.assign(summary, summarizeDoublePayments(terms, rows, today));
}
