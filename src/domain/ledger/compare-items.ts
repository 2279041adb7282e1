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

/** Returns the first `count` of `items` by `compareByNextDue`, without sorting them all. */
export function selectSoonestItems(
  items: readonly ObligationItem[],
  count: number,
): ObligationItem[] {
  const soonestItems: ObligationItem[] = [];
  items.forEach((item) => {
    let index = soonestItems.length;
    while (index > 0 && compareByNextDue(item, soonestItems[index - 1]!) < 0) index--;
    if (index === count) return;
    soonestItems.splice(index, 0, item);
    if (soonestItems.length > count) soonestItems.pop();
  });
  return soonestItems;
}
