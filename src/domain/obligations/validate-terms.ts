import { countOpenInstallments, getDueSchedule } from "@/domain/ledger/terms";
import type { LedgerTerms } from "@/domain/ledger/types";
import { LIMITS } from "@/domain/limits";

export type TermsErrorCode =
  | "total_too_large"
  | "total_too_small"
  | "schedule_out_of_range"
  | "end_before_first_due"
  | "too_many_term_changes";

/** Returns the first rule that `terms` breaks among those that span several fields. */
export function findTermsError(terms: LedgerTerms): TermsErrorCode | undefined {
  const { startBalance, dueDate, endDate, termChanges = [] } = terms;
  const dueCount = terms.type === "installment" ? countOpenInstallments(terms) : 1;
  if (startBalance > LIMITS.amountCentavos) return "total_too_large";
  if (startBalance < dueCount) return "total_too_small";
  if (termChanges.length > LIMITS.termChangeCount) return "too_many_term_changes";

  const schedule = getDueSchedule(terms);
  if (!dueDate || !schedule) return undefined;
  if (dueDate < LIMITS.firstDate || schedule.getDate(dueCount - 1) > LIMITS.lastDate)
    return "schedule_out_of_range";
  return endDate && endDate < dueDate ? "end_before_first_due" : undefined;
}
