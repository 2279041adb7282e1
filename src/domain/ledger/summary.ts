import { type CalendarDate, getMonth, getMonthEnd } from "@/domain/calendar-date";
import type { Centavos } from "@/domain/money";
import type { Obligation } from "@/domain/schemas/obligation";
import type { Payment } from "@/domain/schemas/payment";

import { computeLedger } from "./compute-ledger";
import { sumUnpaidThrough } from "./list-dues";
import { listEffectiveRows } from "./rows";
import type { LedgerFigures, LedgerTerms } from "./types";

/** Increment when a change to the ledger or to `ObligationSummary` invalidates cached summaries. */
export const SUMMARY_VERSION = 1;

/** The ledger's results for one user on one day. The account store caches it as JSON. */
export interface ObligationSummary extends LedgerFigures {
  /** Unpaid parts of the dues up to the end of this month, arrears included; 0 when archived. */
  dueThisMonthAmount: Centavos;
  /** The user's own rows of kind `payment` with `paidOn` in this month; 0 when archived. */
  paidThisMonthAmount: Centavos;
  /** All stored rows, voids included. */
  rowCount: number;
}

export interface ObligationItem {
  obligation: Obligation;
  summary: ObligationSummary;
}

export function summarizeObligation(
  terms: LedgerTerms,
  payments: readonly Payment[],
  today: CalendarDate,
  userId: string,
): ObligationSummary {
  const rows = listEffectiveRows(payments);
  const { interestRows, ...figures } = computeLedger(terms, rows, today);
  const summary = Object.assign(figures, {
    dueThisMonthAmount: 0,
    paidThisMonthAmount: 0,
    rowCount: payments.length,
  });
  if (terms.archived) return summary;

  const month = getMonth(today);
  if (summary.nextDue && getMonth(summary.nextDue.date) <= month) {
    summary.dueThisMonthAmount = sumUnpaidThrough(terms, summary.dueRuns, getMonthEnd(today));
  }
  rows.forEach((row) => {
    if (row.paidOn.startsWith(month) && row.kind === "payment" && row.recordedBy === userId)
      summary.paidThisMonthAmount += row.amount;
  });
  return summary;
}
