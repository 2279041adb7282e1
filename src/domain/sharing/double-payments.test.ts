import * as fc from "fast-check";
import { describe, expect, it } from "vitest";

import { computeLedger } from "@/domain/ledger/compute-ledger";
import { summarizeObligation } from "@/domain/ledger/summary";
import { getDifferenceId } from "@/domain/payments/row-ids";

import { LAST_ROW_DATE, termsArbitrary } from "../../../tests/support/ledger-arbitraries";
import { buildObligation, buildPayment } from "../../../tests/support/records";

const TODAY = LAST_ROW_DATE;
const DUE_DATE = "2027-01-12";
const bill = buildObligation("owner", {
  type: "recurring",
  startBalance: 300_000,
  dueDate: DUE_DATE,
});

/** Returns rows with the ids `0`, `1`, … in recording order. A number is a payment for `DUE_DATE`. */
function buildRows(...rows) {
  return rows.map((row, index) =>
    buildPayment(bill, {
      id: String(index),
      createdAt: index,
      paidOn: TODAY,
      ...(typeof row === "number" ? { amount: row, targetDueDate: DUE_DATE } : row),
    }),
  );
}

const summarizeRows = (terms, rows) => summarizeObligation(terms, rows, TODAY, "owner");
const listFlaggedIds = (terms, rows) =>
  summarizeRows(terms, rows).possibleDoubles?.flatMap(({ paymentIds }) => paymentIds) ?? [];

describe("possible doubles", () => {
  it("count both payments, and keep the next due for alerts", () => {
    expect(summarizeRows(bill, buildRows(300_000, 300_000))).toMatchObject({
      totalPaidAmount: 600_000,
      nextDue: { date: "2027-03-12" },
      possibleDoubles: [{ dueDate: DUE_DATE, paymentIds: ["0", "1"] }],
      alertFigures: { nextDue: { date: "2027-02-12", amount: 300_000 } },
    });
  });

  it("keep the last installment for alerts when the double pays off the plan", () => {
    const plan = { ...bill, type: "installment", installmentCount: 2, startBalance: 600_000 };
    expect(summarizeRows(plan, buildRows(300_000, 300_000))).toMatchObject({
      status: "paid",
      alertFigures: { status: "active", nextDue: { date: "2027-02-12" } },
    });
  });

  const nextPayment = { amount: 300_000, targetDueDate: "2027-02-12" };
  const difference = {
    kind: "charge",
    reason: "bill_difference",
    amount: 20_000,
    paidOn: DUE_DATE,
  };
  it.each([
    ["two halves", [150_000, 150_000], []],
    ["two halves and the next due's payment", [150_000, 150_000, nextPayment], []],
    ["small parts and then the full amount", [10_000, 10_000, 300_000], []],
    ["a late fee paid separately", [300_000, { kind: "charge", amount: 300_000 }, 300_000], []],
    ["an undone payment", [300_000, 300_000, { kind: "void", voidedPaymentId: "0" }], []],
    ["the rest of a part payment, twice", [100_000, 200_000, 200_000], ["1", "2"]],
    ["three full payments", [300_000, 300_000, 310_000], ["0", "1", "2"]],
    ["a lowered bill, twice", [{ kind: "waiver", amount: 50_000 }, 250_000, 250_000], ["1", "2"]],
    [
      "a higher bill that both recorded",
      [
        320_000,
        { ...difference, id: getDifferenceId("0") },
        320_000,
        { ...difference, id: getDifferenceId("2") },
      ],
      ["0", "2"],
    ],
  ])("are decided for %s", (_name, rows, expectedIds) => {
    expect(listFlaggedIds(bill, buildRows(...rows))).toEqual(expectedIds);
  });

  it("exclude early card payments, which cover no minimum", () => {
    const statement = { issuedOn: "2027-01-01", dueDate: DUE_DATE, minimumDue: 50_000 };
    const card = { ...bill, type: "one_time", startBalance: 5_000_000, statement };
    expect(listFlaggedIds(card, buildRows(50_000, nextPayment, nextPayment))).toEqual([]);
  });

  it.each(["2027-01-10", "2027-01-20"])("stay flagged when the due moves to %s", (dueDate) => {
    expect(listFlaggedIds({ ...bill, dueDate }, buildRows(300_000, 300_000))).toEqual(["0", "1"]);
  });

  it("end once kept, and return with a further payment", () => {
    const keptBill = { ...bill, keptPaymentIds: ["0", "1"] };
    expect(summarizeRows(keptBill, buildRows(300_000, 300_000))).not.toHaveProperty("alertFigures");
    expect(summarizeRows(keptBill, buildRows(300_000, 300_000, 300_000))).toMatchObject({
      possibleDoubles: [{ paymentIds: ["0", "1", "2"] }],
      alertFigures: { nextDue: { date: "2027-03-12" } },
    });
  });

  /** Returns the payments of a recorder who sees every earlier one. */
  function recordInSequence(terms, amounts) {
    return amounts.reduce((rows, amount) => {
      const targetDueDate = computeLedger(terms, rows, TODAY).nextDue?.date;
      return buildRows(...rows, { amount, targetDueDate });
    }, []);
  }
  const amountsArbitrary = fc.array(fc.integer({ min: 1, max: 1_000_000 }), { maxLength: 8 });

  it("never arise from payments recorded in sequence", async () => {
    await fc.assert(
      fc.property(termsArbitrary, amountsArbitrary, (terms, amounts) => {
        expect(listFlaggedIds(terms, recordInSequence(terms, amounts))).toEqual([]);
      }),
      { numRuns: 500 },
    );
  });

  it("always arise when two people pay the same next due, in any row order", async () => {
    await fc.assert(
      fc.property(termsArbitrary, amountsArbitrary, (terms, amounts) => {
        const earlierRows = recordInSequence(terms, amounts);
        const { nextDue } = computeLedger(terms, earlierRows, TODAY);
        fc.pre(nextDue !== null);
        const payment = { amount: nextDue.amount, targetDueDate: nextDue.date };
        const rows = buildRows(...earlierRows, payment, payment);
        const expectedDue = computeLedger(terms, rows.slice(0, -1), TODAY).nextDue;
        fc.pre(expectedDue?.date !== nextDue.date);
        expect(summarizeRows(terms, rows.toReversed())).toMatchObject({
          possibleDoubles: [{ paymentIds: rows.slice(-2).map(({ id }) => id) }],
          alertFigures: { nextDue: expectedDue },
        });
      }),
      { numRuns: 500 },
    );
  });
});
