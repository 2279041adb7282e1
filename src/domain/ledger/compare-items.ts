import { compareStrings } from "@/domain/compare-strings";

import type { ObligationItem } from "./summary";

/** Sorts after every calendar date. */
const NO_DUE_DATE = "~";

/** Orders by next due date, undated last. Ties break the same way on every device. */
export function compareByNextDue(left: ObligationItem, right: ObligationItem): number {
  return (
    compareStrings(
      left.summary.nextDue?.date ?? NO_DUE_DATE,
      right.summary.nextDue?.date ?? NO_DUE_DATE,
    ) ||
    compareStrings(left.obligation.name, right.obligation.name) ||
    compareStrings(left.obligation.id, right.obligation.id)
  );
}
