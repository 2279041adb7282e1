import type { Centavos } from "@/domain/money";
import { findIndexOnOrAfter } from "@/domain/schedule";

import { accrueInterest } from "./interest-accrual";
import { sortRows } from "./rows";
import { getDueSchedule } from "./terms";
import type { DueRun, LedgerRow, LedgerTerms } from "./types";

/** Replays the credits over the dues, oldest first. */
function allocateWaivers(dueRuns: readonly DueRun[], sortedRows: readonly LedgerRow[]): Centavos[] {
  const waivedAmounts: Centavos[] = [];
  let runIndex = 0;
  let dueIndex = 0;
  let coveredAmount = 0;
  for (const { kind, amount } of sortedRows) {
    let availableAmount = kind === "charge" ? 0 : amount;
    for (let run; availableAmount > 0 && (run = dueRuns[runIndex]);) {
      const appliedAmount = Math.min(availableAmount, run.amount - coveredAmount);
      if (kind === "waiver")
        waivedAmounts[dueIndex] = (waivedAmounts[dueIndex] ?? 0) + appliedAmount;
      availableAmount -= appliedAmount;
      coveredAmount += appliedAmount;
      if (coveredAmount < run.amount) break;
      coveredAmount = 0;
      if (++dueIndex === run.firstIndex + run.count) runIndex++;
    }
  }
  return waivedAmounts;
}

/** Returns, by due index, the part of each due that waivers covered. `dueRuns` is the ledger's. */
export function computeWaivedAmounts(
  terms: LedgerTerms,
  dueRuns: readonly DueRun[],
  effectiveRows: readonly LedgerRow[],
): (Centavos | undefined)[] {
  // Only payments cover a statement's minimums.
  if (terms.type === "one_time" && terms.statement) return [];
  const schedule = effectiveRows.some((row) => row.kind === "waiver") && getDueSchedule(terms);
  if (!schedule) return [];
  const sortedRows = sortRows(effectiveRows);
  if (terms.type !== "monthly_interest") return allocateWaivers(dueRuns, sortedRows);
  const periodCount = findIndexOnOrAfter(schedule, sortedRows.at(-1)!.paidOn) + 1;
  return accrueInterest(terms, schedule, sortedRows, periodCount, periodCount).map(
    (period) => period.waivedAmount,
  );
}
