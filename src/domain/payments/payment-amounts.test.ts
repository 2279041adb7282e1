import * as fc from "fast-check";
import { describe, expect, it } from "vitest";

import { debtTermsArbitrary, rowsArbitrary } from "../../../tests/support/ledger-arbitraries";
import { BILL_TERMS, TODAY, createRowContext } from "../../../tests/support/row-context";
import { findPaymentDifference, getInitialAmount, listAmountSuggestions } from "./payment-amounts";
import { projectLedger } from "./row-context";

/** ₱1,000 a month; November is paid, December and January are overdue. */
const installments = createRowContext(
  { type: "installment", installmentCount: 10, dueDate: "2026-11-05" },
  [{ amount: 100_000 }],
);
const loan = createRowContext({
  type: "monthly_interest",
  startBalance: 500_000,
  interestRatePct: 5,
  dueDate: TODAY,
});

const findDifference = (context, amount, { paidOn = TODAY, openedDueDate } = {}) =>
  findPaymentDifference(context, { id: "payment", amount, paidOn }, openedDueDate);

describe("getInitialAmount", () => {
  it.each([
    ["the payoff amount without a due", undefined, 900_000],
    ["the due that it was opened from", "2026-12-05", 100_000],
    ["the arrears too for a later due", "2027-02-05", 300_000],
    ["the next due for a covered one", "2026-11-05", 100_000],
  ])("returns %s", (_, dueDate, expected) => {
    expect(getInitialAmount(installments.obligation, projectLedger(installments), dueDate)).toBe(
      expected,
    );
  });

  it("includes the interest that falls due today", () => {
    expect(getInitialAmount(loan.obligation, projectLedger(loan))).toBe(525_000);
  });
});

describe("listAmountSuggestions", () => {
  it.each([
    [installments, { due: 100_000, arrears: 200_000, payoff: 900_000 }],
    [createRowContext(BILL_TERMS), { due: 48_000 }],
    [createRowContext(), { payoff: 1_000_000 }],
  ])("offers each distinct amount once (%#)", (context, expected) => {
    const suggestions = listAmountSuggestions(context.obligation, projectLedger(context), TODAY);
    expect(suggestions.map(({ kind, amount }) => [kind, amount])).toEqual(Object.entries(expected));
  });
});

describe("findPaymentDifference", () => {
  it("reports exactly the part of today's payment that exceeds a debt's payoff amount", async () => {
    await fc.assert(
      fc.property(
        debtTermsArbitrary,
        rowsArbitrary,
        fc.integer({ min: -2, max: 2 }),
        (terms, rows, offset) => {
          const context = createRowContext(terms, rows);
          const { payoffAmount } = projectLedger(context);
          const amount = Math.max(1, payoffAmount + offset);
          const expected =
            amount > payoffAmount ? { reason: "fee", amount: amount - payoffAmount } : undefined;
          expect(findDifference(context, amount)).toEqual(expected);
        },
      ),
    );
  });

  it("reports the interest that a payment dated before the due did not owe", () => {
    expect(findDifference(loan, 525_000, { paidOn: "2027-01-06" })).toEqual({
      reason: "fee",
      amount: 25_000,
    });
  });

  it.each([
    [48_000, undefined],
    [96_000, undefined],
    [10_000, { amount: -38_000, dueDate: "2026-11-12" }],
    [50_000, { amount: 2_000, dueDate: "2026-11-12" }],
    [100_000, { amount: 4_000, dueDate: "2026-12-12" }],
    [144_000, { amount: 48_000, dueDate: "2026-12-12" }],
  ])("compares %i with the nearest total of a bill's two overdue periods", (amount, expected) => {
    const context = createRowContext({ ...BILL_TERMS, dueDate: "2026-11-12" });
    expect(findDifference(context, amount)).toEqual(
      expected && { reason: "bill_difference", ...expected },
    );
  });

  it("accepts the total up to the future due that the form was opened from", () => {
    expect(
      findDifference(createRowContext(BILL_TERMS), 96_000, { openedDueDate: "2027-02-12" }),
    ).toBeUndefined();
  });
});
