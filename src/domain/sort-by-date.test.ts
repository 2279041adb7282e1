import * as fc from "fast-check";
import { expect, it } from "vitest";

import { compareStrings } from "./compare-strings";
import { compareRows, sortRows } from "./ledger/rows";
import { sortByDate } from "./sort-by-date";

const rowsArbitrary = fc.array(
  fc.record({
    id: fc.uuid(),
    amount: fc.constant(100),
    kind: fc.constantFrom("payment", "charge", "waiver"),
    paidOn: fc.constantFrom("2026-12-31", "2027-01-01", "2027-01-10"),
    createdAt: fc.nat(2),
  }),
  { maxLength: 40, size: "max" },
);

it.each([
  ["ascending", 1],
  ["descending", -1],
] as const)("sortByDate equals a stable sort with %s dates", async (dateOrder, sign) => {
  const compareCreation = (left, right) => left.createdAt - right.createdAt;
  await fc.assert(
    fc.property(rowsArbitrary, (rows) => {
      const expected = rows.toSorted(
        (left, right) =>
          sign * compareStrings(left.paidOn, right.paidOn) || compareCreation(left, right),
      );
      expect(
        sortByDate(Object.freeze(rows), (row) => row.paidOn, compareCreation, dateOrder),
      ).toEqual(expected);
    }),
  );
});

it("sortRows gives ledger order, and does not copy rows that have it", async () => {
  await fc.assert(
    fc.property(rowsArbitrary, (rows) => {
      const expected = rows.toSorted(compareRows);
      expect(sortRows(Object.freeze(rows))).toEqual(expected);
      expect(sortRows(expected)).toBe(expected);
    }),
  );
});
