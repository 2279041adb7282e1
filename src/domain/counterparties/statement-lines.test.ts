import * as fc from "fast-check";
import { describe, expect, it } from "vitest";

import { computeLedger } from "@/domain/ledger/compute-ledger";

import {
  rowsArbitrary,
  termsArbitrary,
  todayArbitrary,
} from "../../../tests/support/ledger-arbitraries";
import { listStatementLines } from "./statement-lines";

describe("listStatementLines", () => {
  it("adds up to the ledger's balance", async () => {
    await fc.assert(
      fc.property(termsArbitrary, rowsArbitrary, todayArbitrary, (terms, rows, today) => {
        const ledger = computeLedger(terms, rows, today);
        const lines = listStatementLines(terms, rows, ledger, today);
        expect(lines.reduce((sum, line) => sum + line.amount, 0)).toBe(
          ledger.remainingAmount - ledger.overpaidAmount,
        );
      }),
      { numRuns: 500 },
    );
  });

  it("folds all but the latest 100 lines into a balance brought forward", () => {
    const terms = {
      type: "recurring",
      frequency: "daily",
      startBalance: 100,
      dueDate: "2026-01-01",
    };
    const today = "2026-12-31";
    const lines = listStatementLines(terms, [], computeLedger(terms, [], today), today);
    expect(lines).toHaveLength(101);
    expect(lines[0]).toEqual({ kind: "broughtForward", amount: 26_500 });
    expect(lines[100]).toEqual({ kind: "bill", date: today, amount: 100 });
  });
});
