import * as fc from "fast-check";
import { expect, it } from "vitest";

import {
  rowsArbitrary,
  termsArbitrary,
  todayArbitrary,
} from "../../../tests/support/ledger-arbitraries";
import { computeLedger } from "./compute-ledger";
import { listInterestRows } from "./interest-rows";

it("listInterestRows equals the ledger's replay of every row", async () => {
  await fc.assert(
    fc.property(termsArbitrary, rowsArbitrary, todayArbitrary, (terms, generatedRows, today) => {
      // Each date has up to three rows, and one row is voided.
      const rows = [
        ...generatedRows.map((row, index) => ({
          ...row,
          paidOn: generatedRows[index - (index % 3)].paidOn,
        })),
        { id: "void", kind: "void", voidedPaymentId: "row-1", amount: 1, paidOn: today },
      ].map(Object.freeze);
      expect(listInterestRows(terms, rows, today)).toEqual(
        computeLedger(terms, rows, today).interestRows,
      );
    }),
    { numRuns: 1_000 },
  );
});
