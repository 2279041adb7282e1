import type { CalendarDate } from "@/domain/calendar-date";
import { listEffectiveRows } from "@/domain/ledger/rows";
import type { LedgerRow } from "@/domain/ledger/types";
import type { Obligation } from "@/domain/schemas/obligation";

import type { ObligationEdit } from "./edit-baseline";
import { resolveEditedAnchor } from "./edit-schedule";
import { INPUT_FIELDS, pickInputFields } from "./obligation-input";
import { type BillSplit, splitBill } from "./split-bill";
import { VARIABLE_TERMS, findUpcomingDue, setVariableTerm } from "./term-changes";

export type EditPlan =
  | ({ kind: "split" } & BillSplit)
  | {
      kind: "update";
      obligation: Obligation;
      /** The due from which the scope `upcoming` applies; absent when both scopes are equivalent. */
      upcomingDueDate?: CalendarDate;
    };

/**
 * Applies to `current` the fields in which `edit.input` differs from its baseline. Every other field
 * keeps its value in `current`, which may be a later revision than the baseline's.
 */
export function planEdit(
  current: Obligation,
  allRows: readonly LedgerRow[],
  edit: ObligationEdit,
  today: CalendarDate,
): EditPlan {
  const { baseline, input, scope } = edit;
  const rows = listEffectiveRows(allRows);
  const applyAnchor = (edited: Obligation): Obligation => ({
    ...edited,
    ...resolveEditedAnchor(current, edited, rows, edit, today),
  });

  // The fields' meanings depend on the type, so those of two types are never merged.
  if (input.type !== current.type) {
    const edited = { ...current, ...pickInputFields(input, INPUT_FIELDS), termChanges: undefined };
    return { kind: "update", obligation: applyAnchor(edited) };
  }

  const editedFields = INPUT_FIELDS.filter((field) => input[field] !== baseline.input[field]);
  const changes = pickInputFields(input, editedFields);
  if (current.type === "recurring" && changes.frequency && rows.length > 0) {
    const split = splitBill(current, changes, rows, edit, today);
    if (split) return { kind: "split", ...split };
  }

  const editedTerms = VARIABLE_TERMS[current.type].filter(({ field }) => field in changes);
  editedTerms.forEach(({ field }) => delete changes[field]);
  const rescheduled = applyAnchor({ ...current, ...changes });
  const upcomingDue = findUpcomingDue(rescheduled, rows, today);
  const fromIndex = scope === "upcoming" ? (upcomingDue?.index ?? 0) : 0;
  const hasNewValue = editedTerms.some(({ field }) => input[field] !== undefined);
  return {
    kind: "update",
    obligation: editedTerms.reduce(
      (obligation, term) => setVariableTerm(obligation, term, input[term.field], fromIndex),
      rescheduled,
    ),
    upcomingDueDate: hasNewValue && upcomingDue?.index ? upcomingDue.date : undefined,
  };
}
