import type { CalendarDate } from "./calendar-date";
import { groupBy } from "./group-by";

type SortArguments<Value> = [
  values: readonly Value[],
  getDate: (value: Value) => CalendarDate,
  compareWithinDate: (left: Value, right: Value) => number,
  dateOrder?: "ascending" | "descending",
];

/** Returns a function that lists the first `count` values of `sortByDate`, sorting only their dates. */
export function createLazyDateSort<Value>(
  ...[values, getDate, compareWithinDate, dateOrder]: SortArguments<Value>
): (count: number) => Value[] {
  const valuesByDate = groupBy(values, getDate);
  const dates = [...valuesByDate.keys()].sort();
  if (dateOrder === "descending") dates.reverse();
  const sortedValues = values.slice();
  let sortedCount = 0;
  let dateIndex = 0;
  return (count) => {
    while (sortedCount < count && dateIndex < dates.length) {
      const group = valuesByDate.get(dates[dateIndex++]!)!.sort(compareWithinDate);
      for (let index = 0; index < group.length; index++)
        sortedValues[sortedCount++] = group[index]!;
    }
    return sortedValues.slice(0, count);
  };
}

/**
 * Returns `values` ordered by date, and by `compareWithinDate` on each date. The sort is stable.
 * Sorting each date separately calls the comparator far less often than sorting all values does.
 */
export function sortByDate<Value>(...sortArguments: SortArguments<Value>): Value[] {
  return createLazyDateSort(...sortArguments)(Infinity);
}
