import * as fc from "fast-check";
import { describe, expect, it } from "vitest";

import { rowsArbitrary, termsArbitrary } from "../../../tests/support/ledger-arbitraries";
import {
  BILL_TERMS,
  TODAY,
  applyChanges,
  createRowContext,
} from "../../../tests/support/row-context";
import { findPaymentDifference } from "./payment-amounts";
import { buildPayment, buildUndo } from "./payment-rows";
import { findEffectiveRow, projectLedger } from "./row-context";
import { getCorrectionId } from "./row-ids";

function payWithDifference(context, fields) {
  const input = { id: "payment", paidOn: TODAY, ...fields };
  const difference = findPaymentDifference(context, input);
  return applyChanges(context, buildPayment(context, { ...input, difference }));
}

function correctPayment(context, fields) {
  const correctedRow = findEffectiveRow(context, "payment");
  return payWithDifference(context, { id: getCorrectionId("payment"), correctedRow, ...fields });
}

describe("buildPayment", () => {
  it.each([
    [53_000, { kind: "charge", amount: 5_000, paidOn: "2027-01-12" }],
    [45_000, { kind: "waiver", amount: 3_000, paidOn: TODAY }],
  ])("settles exactly one due of a bill that was %i", (amount, expectedRow) => {
    const context = payWithDifference(createRowContext(BILL_TERMS), { amount });
    expect(context.payments[0]).toMatchObject({ ...expectedRow, reason: "bill_difference" });
    expect(projectLedger(context)).toMatchObject({
      totalPaidAmount: amount,
      nextDue: { date: "2027-02-12", amount: 48_000 },
    });
  });

  it("records the excess as a fee, so that nothing is overpaid", () => {
    const context = payWithDifference(createRowContext(), { amount: 1_020_000 });
    expect(projectLedger(context)).toMatchObject({
      status: "paid",
      overpaidAmount: 0,
      totalPaidAmount: 1_020_000,
    });
  });

  it.each([53_000, 45_000])(
    "keeps the difference when only the date of %i is corrected",
    (amount) => {
      const context = payWithDifference(createRowContext(BILL_TERMS), { amount });
      expect(projectLedger(correctPayment(context, { amount, paidOn: "2027-01-03" }))).toEqual(
        projectLedger(context),
      );
    },
  );

  it("replaces the difference on its own due when an older payment's amount is corrected", () => {
    let context = createRowContext({ ...BILL_TERMS, dueDate: "2026-12-12" });
    context = payWithDifference(context, { amount: 53_000, targetDueDate: "2026-12-12" });
    context = payWithDifference(context, { id: "january", amount: 48_000 });
    context = correctPayment(context, { amount: 50_000 });
    expect(context.payments.at(-2)).toMatchObject({
      kind: "charge",
      amount: 2_000,
      paidOn: "2026-12-12",
    });
    expect(projectLedger(context)).toMatchObject({
      totalPaidAmount: 98_000,
      nextDue: { date: "2027-02-12", amount: 48_000 },
    });
  });

  it("counts a payment once when two offline devices correct it", () => {
    const context = payWithDifference(createRowContext(), { amount: 300_000 });
    const [first, second] = [30_000, 30_050].map((amount) => correctPayment(context, { amount }));
    expect(projectLedger(applyChanges(first, { rows: second.payments })).totalPaidAmount).toBe(
      30_000,
    );
  });
});

describe("buildUndo", () => {
  it("restores the ledger from before a payment and its difference, and then adds nothing", async () => {
    await fc.assert(
      fc.property(
        termsArbitrary,
        rowsArbitrary,
        fc.integer({ min: 1, max: 6_000_000 }),
        (terms, rows, amount) => {
          const initial = createRowContext(terms, rows);
          const paid = payWithDifference(initial, { amount });
          const undone = applyChanges(paid, buildUndo(paid, "payment"));
          expect(projectLedger(undone)).toEqual(projectLedger(initial));
          expect(buildUndo(undone, "payment").rows).toEqual([]);
        },
      ),
    );
  });
});
