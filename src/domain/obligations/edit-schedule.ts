import {
  type CalendarDate,
  getDateInMonth,
  getDayOfMonth,
  getMonthIndex,
} from "@/domain/calendar-date";
import type { LedgerRow } from "@/domain/ledger/types";
import type { Obligation } from "@/domain/schemas/obligation";

import {
  type DueAnchor,
  createAnchor,
  createFirstHalfAnchor,
  findNextOccurrence,
  shiftAnchor,
} from "./due-anchor";
import { type ObligationEdit, findNextDueIndex, isDueEdited } from "./edit-baseline";

/** Returns the first `dueDay` from the month of `replacedDate` on that is not newly in the past. */
export function findReplacementDate(
  dueDay: number,
  replacedDate: CalendarDate,
  today: CalendarDate,
): CalendarDate {
  const date = getDateInMonth(getMonthIndex(replacedDate), dueDay);
  const earliestDate = replacedDate < today ? replacedDate : today;
  return date >= earliestDate ? date : findNextOccurrence(dueDay, earliestDate);
}

/** Keeps the first due in its month, unless nothing has happened and it is its day's next occurrence. */
function changeDueDay(
  { dueDate, frequency }: Obligation,
  previousDay: number | undefined,
  dueDay: number,
  hasRows: boolean,
  today: CalendarDate,
): DueAnchor {
  // Moving the second day of the pair to or from the 31st must not drop the first due, on the 15th.
  const isMonthEndChange = dueDay > 15 && (dueDay === 31 || previousDay === 31);
  if (frequency === "semi_monthly" && dueDate && getDayOfMonth(dueDate) === 15 && isMonthEndChange)
    return createFirstHalfAnchor(getMonthIndex(dueDate), dueDay);
  if (!dueDate || !previousDay || (!hasRows && dueDate === findNextOccurrence(previousDay, today)))
    return createAnchor({ dueDay }, today);
  return { dueDate: getDateInMonth(getMonthIndex(dueDate), dueDay), dueDay };
}

/** Returns the anchor of `edited`, which is `current` with every edited field but the due. */
export function resolveEditedAnchor(
  current: Obligation,
  edited: Obligation,
  effectiveRows: readonly LedgerRow[],
  edit: ObligationEdit,
  today: CalendarDate,
): DueAnchor {
  const { baseline, input } = edit;
  const isSameType = edited.type === current.type;
  const isSameFrequency = input.frequency === baseline.input.frequency;
  if (isSameType && isSameFrequency && !isDueEdited(edit))
    return { dueDate: current.dueDate, dueDay: current.dueDay };

  let targetDate = input.dueDate;
  if (input.dueDay !== undefined) {
    const hasSamePeriod = isSameType
      ? isSameFrequency
      : current.type !== "one_time" &&
        edited.type !== "one_time" &&
        (current.frequency ?? "monthly") === (edited.frequency ?? "monthly");
    const hasRows = effectiveRows.length > 0;
    if (hasSamePeriod)
      return changeDueDay(current, baseline.input.dueDay, input.dueDay, hasRows, today);
    targetDate = findReplacementDate(input.dueDay, baseline.input.dueDate ?? today, today);
  }
  if (!targetDate) return { dueDate: undefined, dueDay: undefined };

  const terms = { ...edited, dueDate: targetDate, dueDay: input.dueDay ?? current.dueDay };
  if (isSameType) return shiftAnchor(terms, baseline.dueIndex, targetDate);
  // Dues before `targetDate` would post interest for months in which the debt had none.
  const dueIndex =
    terms.type === "monthly_interest" ? 0 : findNextDueIndex(terms, effectiveRows, today);
  return shiftAnchor(terms, dueIndex, targetDate);
}
