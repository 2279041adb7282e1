import * as fc from "fast-check";
import { describe, expect, it } from "vitest";

import { LIMITS } from "@/domain/limits";

import { rowsArbitrary, termsArbitrary } from "../../../tests/support/ledger-arbitraries";
import {
  BILL_TERMS,
  TODAY,
  applyChanges,
  createRowContext,
} from "../../../tests/support/row-context";
import { buildAdjustment, buildClosure, buildSkip } from "./adjustment-rows";
import { buildUndo } from "./payment-rows";
import { projectLedger } from "./row-context";

describe("buildAdjustment", () => {
  const card = {
    dueDate: "2026-11-30",
    dueDay: 31,
    statement: { issuedOn: "2026-11-05", dueDate: "2026-11-25", minimumDue: 10_000 },
  };
  const charge = {
    id: "charge",
    kind: "charge",
    amount: 50_000,
    paidOn: TODAY,
    newDueDate: "2027-02-15",
  };

  it("reopens a paid one-time debt on its new due date, without the old statement", () => {
    const context = createRowContext(card, [{ amount: 1_000_000 }]);
    const changes = buildAdjustment(context, charge);
    expect(changes.obligation).toMatchObject({ dueDay: 15, statement: undefined });
    expect(projectLedger(context, changes)).toMatchObject({
      status: "active",
      nextDue: { date: "2027-02-15", amount: 50_000 },
    });
  });

  it.each([
    ["is still open", 900_000],
    ["stays paid through an overpayment", 1_060_000],
  ])("leaves the terms of a debt that %s", (_, amount) => {
    const changes = buildAdjustment(createRowContext(card, [{ amount }]), charge);
    expect(changes).toEqual({
      rows: [expect.objectContaining({ kind: "charge", amount: 50_000 })],
    });
  });
});

describe("buildSkip", () => {
  const initial = createRowContext(BILL_TERMS, [{ amount: 8_000 }]);
  const skipped = applyChanges(initial, buildSkip(initial, "2027-01-12"));

  it("waives the unpaid part of the next due", () => {
    expect(projectLedger(skipped)).toMatchObject({
      totalPaidAmount: 8_000,
      nextDue: { date: "2027-02-12", amount: 48_000 },
    });
  });

  it("skips one period when it is repeated on this or on an offline device", () => {
    expect(buildSkip(skipped, "2027-01-12").rows).toEqual([]);
    const otherChanges = buildSkip(
      { ...initial, userId: "payer", today: "2027-01-09" },
      "2027-01-12",
    );
    expect(applyChanges(skipped, otherChanges).payments).toEqual(skipped.payments);
  });

  it("can skip the same due again after an undo", () => {
    const undone = applyChanges(skipped, buildUndo(skipped, skipped.payments[1].id));
    expect(projectLedger(applyChanges(undone, buildSkip(undone, "2027-01-12")))).toEqual(
      projectLedger(skipped),
    );
  });
});

describe("buildClosure", () => {
  it("leaves any open obligation paid for good, without a payment or an excess", async () => {
    await fc.assert(
      fc.property(termsArbitrary, rowsArbitrary, (terms, rows) => {
        const context = createRowContext(terms, rows);
        const { remainingAmount, totalPaidAmount } = projectLedger(context);
        fc.pre(remainingAmount > 0);
        const closed = applyChanges(context, buildClosure(context));
        expect(projectLedger({ ...closed, today: "2030-01-01" })).toMatchObject({
          status: "paid",
          overpaidAmount: 0,
          totalPaidAmount,
        });
      }),
    );
  });

  it("leaves no excess after a member abroad has paid on tomorrow's due date", () => {
    const loan = { type: "monthly_interest", interestRatePct: 5, dueDate: "2027-01-08" };
    const context = createRowContext(loan, [{ paidOn: "2027-01-08" }]);
    expect(projectLedger(context, buildClosure(context))).toMatchObject({
      status: "paid",
      overpaidAmount: 0,
      totalInterestAmount: 50_000,
    });
  });

  it("counts once when two offline devices close a debt", () => {
    const context = createRowContext();
    const merged = [context, { ...context, today: "2027-01-09" }]
      .map(buildClosure)
      .reduce(applyChanges, context);
    expect(projectLedger(merged)).toMatchObject({ status: "paid", overpaidAmount: 0 });
  });

  it("splits a balance that exceeds the limit of one row", () => {
    const context = createRowContext({ startBalance: LIMITS.amountCentavos }, [{ kind: "charge" }]);
    expect(projectLedger(applyChanges(context, buildClosure(context))).status).toBe("paid");
  });
});
