import type { CalendarDate } from "@/domain/calendar-date";

import { computeLedger } from "./compute-ledger";
import { listEffectiveRows } from "./rows";
import type { InterestRow, LedgerRow, LedgerTerms } from "./types";

/** Returns at most one charge and one credit per date, with the sums of `effectiveRows`. */
function sumRowsByDate(effectiveRows: readonly LedgerRow[]): LedgerRow[] {
  const charges = new Map<CalendarDate, LedgerRow>();
  const credits = new Map<CalendarDate, LedgerRow>();
  effectiveRows.forEach(({ id, kind, paidOn, amount }) => {
    const sums = kind === "charge" ? charges : credits;
    const sum = sums.get(paidOn);
    if (sum) sum.amount += amount;
    else sums.set(paidOn, { id, kind, paidOn, amount });
  });
  return [...charges.values(), ...credits.values()];
}

/**
 * Returns the ledger's `interestRows`. Interest depends only on each day's closing balance, so the
 * ledger replays daily sums instead of every row.
 */
export function listInterestRows(
  terms: LedgerTerms,
  rows: readonly LedgerRow[],
  today: CalendarDate,
): InterestRow[] {
  if (terms.type !== "monthly_interest") return [];
  return computeLedger(terms, sumRowsByDate(listEffectiveRows(rows)), today).interestRows;
}
