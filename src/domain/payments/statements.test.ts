import * as fc from "fast-check";
import { describe, expect, it } from "vitest";

import { listEffectiveRows } from "@/domain/ledger/rows";

import { rowArbitrary, rowsArbitrary } from "../../../tests/support/ledger-arbitraries";
import { TODAY, applyChanges, createRowContext } from "../../../tests/support/row-context";
import { buildAdjustment } from "./adjustment-rows";
import { buildPayment, buildUndo } from "./payment-rows";
import { projectLedger } from "./row-context";
import { buildStatement, suggestStatementDates } from "./statements";

const DECEMBER = {
  issuedOn: "2026-12-05",
  dueDate: "2026-12-25",
  minimumDue: 50_000,
  balance: 1_100_000,
};
const JANUARY = {
  issuedOn: "2027-01-05",
  dueDate: "2027-01-25",
  minimumDue: 85_000,
  balance: 1_250_000,
};

const enterStatement = (context, input) => applyChanges(context, buildStatement(context, input));
const listAdjustments = ({ payments }) =>
  listEffectiveRows(payments)
    .filter((row) => row.reason === "statement")
    .map(({ paidOn, kind, amount }) => [paidOn, kind, amount])
    .sort();

describe("buildStatement", () => {
  it("matches the bank's balance before the payments of the statement's day", () => {
    const rows = [
      { paidOn: "2027-01-04" },
      { kind: "charge", amount: 30_000, paidOn: "2027-01-05" },
      { amount: 20_000, paidOn: "2027-01-05" },
    ];
    const context = enterStatement(createRowContext({}, rows), JANUARY);
    expect(listAdjustments(context)).toEqual([["2027-01-05", "charge", 320_000]]);
    expect(projectLedger(context)).toMatchObject({
      remainingAmount: 1_230_000,
      nextDue: { date: "2027-01-25", amount: 65_000 },
    });
  });

  it("counts an overpaid balance as negative", () => {
    const context = createRowContext({}, [{ amount: 1_200_000, paidOn: "2026-12-20" }]);
    expect(projectLedger(enterStatement(context, JANUARY)).remainingAmount).toBe(JANUARY.balance);
  });

  it.each([
    [1_000_000, []],
    [0, [["2027-01-05", "waiver", 1_000_000]]],
    [1_250_000, [["2027-01-05", "charge", 250_000]]],
  ])("replaces the adjustment when the statement is entered again with %i", (balance, expected) => {
    const context = [JANUARY, { ...JANUARY, balance }].reduce(enterStatement, createRowContext());
    expect(listAdjustments(context)).toEqual(expected);
  });

  it("replaces a statement that was entered with a later date", () => {
    const context = [JANUARY, { ...JANUARY, issuedOn: "2027-01-03" }].reduce(
      enterStatement,
      createRowContext(),
    );
    expect(listAdjustments(context)).toEqual([["2027-01-03", "charge", 250_000]]);
  });

  it("counts once when two offline devices enter it", () => {
    const context = createRowContext();
    const merged = applyChanges(
      enterStatement(context, JANUARY),
      buildStatement({ ...context, today: "2027-01-09" }, JANUARY),
    );
    expect(projectLedger(merged).remainingAmount).toBe(JANUARY.balance);
  });
});

describe("reconcileStatements", () => {
  it("replaces only the adjustment of the first statement after the new row", () => {
    const context = [DECEMBER, JANUARY].reduce(enterStatement, createRowContext());
    const changes = buildPayment(context, { id: "late", amount: 40_000, paidOn: "2026-11-20" });
    expect(changes.rows.map((row) => row.kind)).toEqual(["payment", "void", "charge"]);
    expect(listAdjustments(applyChanges(context, changes))).toEqual([
      ["2026-12-05", "charge", 140_000],
      ["2027-01-05", "charge", 150_000],
    ]);
  });

  it("keeps the balance when any earlier row is added or undone", async () => {
    const earlierRow = rowArbitrary.filter(({ paidOn }) => paidOn < JANUARY.issuedOn);
    await fc.assert(
      fc.property(rowsArbitrary, earlierRow, (rows, row) => {
        let context = [DECEMBER, JANUARY].reduce(enterStatement, createRowContext({}, rows));
        const { remainingAmount, overpaidAmount, nextDue } = projectLedger(context);
        const buildChanges = row.kind === "payment" ? buildPayment : buildAdjustment;
        context = applyChanges(context, buildChanges(context, { ...row, id: "added" }));
        expect(projectLedger(context)).toMatchObject({ remainingAmount, overpaidAmount, nextDue });
        for (const { id } of rows.filter(({ paidOn }) => paidOn < JANUARY.issuedOn))
          context = applyChanges(context, buildUndo(context, id));
        expect(projectLedger(context)).toMatchObject({ remainingAmount, overpaidAmount, nextDue });
      }),
    );
  });

  it("builds no adjustment for a payer, whose charge the server would refuse", () => {
    const context = { ...enterStatement(createRowContext(), JANUARY), userId: "payer" };
    expect(
      buildPayment(context, { id: "late", amount: 1, paidOn: "2027-01-01" }).rows,
    ).toHaveLength(1);
  });
});

describe("suggestStatementDates", () => {
  it.each([
    [{ statement: DECEMBER }, { issuedOn: "2027-01-05", dueDate: "2027-01-25" }],
    [{ statement: JANUARY }, { issuedOn: "2027-01-05", dueDate: "2027-01-25" }],
    [{ dueDate: "2027-01-15" }, { issuedOn: TODAY, dueDate: "2027-01-15" }],
    [{ dueDate: "2026-12-15" }, { issuedOn: TODAY }],
  ])("proposes the current cycle (%#)", (obligation, expected) => {
    expect(suggestStatementDates(obligation, TODAY)).toEqual(expected);
  });
});
