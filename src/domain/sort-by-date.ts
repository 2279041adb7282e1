import type { CalendarDate } from "./calendar-date";
import { groupBy } from "./group-by";

interface SortOptions {
  dateOrder?: "ascending" | "descending";
  /** Makes it a partial sort: values from this index on may be ordered by date alone. */
  sortedCount?: number;
}

/**
 * Returns `values` ordered by date, and by `compareWithinDate` on each date. The sort is stable.
 * Sorting each date separately calls the comparator far less often than sorting all values does.
 */
export function sortByDate<Value>(
  values: readonly Value[],
  getDate: (value: Value) => CalendarDate,
  compareWithinDate: (left: Value, right: Value) => number,
  { dateOrder = "ascending", sortedCount = Infinity }: SortOptions = {},
): Value[] {
  const valuesByDate = groupBy(values, getDate);
  const dates = [...valuesByDate.keys()].sort();
  if (dateOrder === "descending") dates.reverse();
  const sortedValues = values.slice();
  let offset = 0;
  for (const date of dates) {
    const group = valuesByDate.get(date)!;
    if (offset < sortedCount) group.sort(compareWithinDate);
    for (let index = 0; index < group.length; index++) sortedValues[offset++] = group[index]!;
  }
  return sortedValues;
}
