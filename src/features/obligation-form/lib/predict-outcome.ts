import type { CalendarDate } from "@/domain/calendar-date";
import type { ObligationItem } from "@/domain/ledger/summary";
import type { LedgerRow, LedgerTerms } from "@/domain/ledger/types";
import { createAnchor } from "@/domain/obligations/due-anchor";
import type { EditBaseline } from "@/domain/obligations/edit-baseline";
import type { ObligationInput } from "@/domain/obligations/obligation-input";
import { type EditPlan, planEdit } from "@/domain/obligations/plan-edit";

import type { Submission } from "./form-schema";

/** The obligation under edit. Only `baseline` is fixed; the rest follows the store. */
export interface EditTarget extends ObligationItem {
  rows: readonly LedgerRow[];
  baseline: EditBaseline;
}

export interface Outcome {
  /** The terms that saving would store; after a split, the successor's. */
  terms: LedgerTerms & ObligationInput;
  rows: readonly LedgerRow[];
  plan?: EditPlan;
}

export function predictOutcome(
  { input, scope }: Submission,
  target: EditTarget | undefined,
  today: CalendarDate,
): Outcome {
  if (!target) return { terms: { ...input, ...createAnchor(input, today) }, rows: [] };

  const { obligation, rows, baseline } = target;
  const plan = planEdit(obligation, rows, { baseline, input, scope }, today);
  if (plan.kind === "update") return { terms: plan.obligation, rows, plan };
  const successorRows = plan.transfer ? [{ ...plan.transfer.successorRow, id: "transfer" }] : [];
  return { terms: plan.successor, rows: successorRows, plan };
}
