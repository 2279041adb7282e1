import { describe, expect, it } from "vitest";

import { BILL_TERMS, createRowContext } from "../../../tests/support/row-context";
import { canCorrectRow, canUndoRow, listObligationActions } from "./permissions";
import { projectLedger } from "./row-context";

const MEMBERS = { memberIds: ["payer", "viewer"], payerIds: ["payer"] };

describe("listObligationActions", () => {
  it.each([
    ["viewer", BILL_TERMS, ""],
    ["payer", { category: "credit_card" }, "recordPayment markPaid"],
    ["payer", BILL_TERMS, "recordPayment markPaid addCharge waive skip"],
    ["payer", { archived: true }, ""],
    ["owner", { archived: true }, "edit share unarchive delete"],
    [
      "owner",
      { category: "credit_card" },
      "recordPayment markPaid edit share enterStatement addCharge waive close archive delete",
    ],
    ["owner", { startBalance: 100 }, "edit share addCharge archive delete"],
  ])("offers the %s of %j: %s", (userId, fields, expected) => {
    const context = createRowContext({ ...MEMBERS, ...fields }, [{ amount: 100 }]);
    const item = { obligation: context.obligation, summary: projectLedger(context) };
    expect(listObligationActions(item, userId).join(" ")).toBe(expected);
  });
});

describe("row permissions", () => {
  const statement = { issuedOn: "2027-01-01", dueDate: "2027-01-21", minimumDue: 0 };

  it.each([
    ["owner", { paidOn: "2026-12-31" }, true, true],
    ["owner", { recordedBy: "payer" }, true, false],
    ["owner", { kind: "charge", reason: "statement" }, true, false],
    ["payer", { recordedBy: "payer" }, true, true],
    ["payer", { recordedBy: "payer", paidOn: "2026-12-31" }, false, false],
    ["payer", {}, false, false],
    ["viewer", { recordedBy: "viewer" }, false, false],
  ])("for the %s on %j: undo %s, correct %s", (userId, fields, canUndo, canCorrect) => {
    const context = { ...createRowContext({ ...MEMBERS, statement }, [fields]), userId };
    const [row] = context.payments;
    expect([canUndoRow(context, row), canCorrectRow(context, row)]).toEqual([canUndo, canCorrect]);
  });
});
