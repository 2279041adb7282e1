import { describe, expect, it } from "vitest";

import { TODAY, createRowContext } from "../../../tests/support/row-context";
import { buildHistoryModel } from "./history";

function listEntries(obligationFields, rowFields, receipts = []) {
  const { obligation, payments } = createRowContext(obligationFields, rowFields);
  return buildHistoryModel(obligation, { payments, receipts }, TODAY).listEntries(Infinity);
}

describe("buildHistoryModel", () => {
  it("lists the newest first, and a day's interest as older than its payments", () => {
    const loan = { type: "monthly_interest", interestRatePct: 5, dueDate: "2026-11-28" };
    expect(listEntries(loan, [{ paidOn: "2026-11-28" }])).toMatchObject([
      { type: "interest", row: { paidOn: "2026-12-28", amount: 50_000 } },
      { type: "stored" },
      { type: "interest", row: { paidOn: "2026-11-28" } },
    ]);
  });

  it("lists a prefix of the whole history for each growing count", () => {
    const rows = [2, 3, 1].flatMap((createdAt) =>
      ["2026-12-02", "2026-12-03", "2026-12-01"].map((paidOn) => ({ paidOn, createdAt })),
    );
    const { obligation, payments } = createRowContext({}, rows);
    const history = { payments, receipts: [] };
    const expected = buildHistoryModel(obligation, history, TODAY).listEntries(Infinity);
    expect(expected.map(({ row }) => row.createdAt)).toEqual([3, 2, 1, 3, 2, 1, 3, 2, 1]);
    const model = buildHistoryModel(obligation, history, TODAY);
    expect(model.entryCount).toBe(9);
    for (let count = 1; count <= 10; count++)
      expect(model.listEntries(count)).toEqual(expected.slice(0, count));
  });

  it("ends with the installments that were paid before entry", () => {
    const terms = {
      type: "installment",
      startBalance: 1_279_200,
      installmentCount: 12,
      priorInstallmentCount: 4,
      dueDate: TODAY,
    };
    expect(listEntries(terms, [{}]).at(-1)).toMatchObject({
      type: "prior",
      row: { amount: 639_600, installmentCount: 4 },
    });
  });

  it("marks voided rows, hides a replaced adjustment and gives a correction the newest receipt", () => {
    const rows = [
      { id: "first", createdAt: 1 },
      { id: "first_c1", createdAt: 2 },
      { id: "first_c2", createdAt: 3 },
      { id: "second", createdAt: 4 },
      { id: "adjustment", kind: "charge", reason: "statement" },
      ...["first", "first_c1", "second", "adjustment"].map((voidedPaymentId) => ({
        kind: "void",
        voidedPaymentId,
      })),
    ];
    const receipts = [
      { id: "newer", paymentId: "first_c1", createdAt: 2 },
      { id: "older", paymentId: "first", createdAt: 1 },
    ];
    expect(
      listEntries({}, rows, receipts).map(({ row, state, receipt }) => [
        row.id,
        state,
        receipt?.id,
      ]),
    ).toEqual([
      ["second", "undone", undefined],
      ["first_c2", "effective", "newer"],
      ["first_c1", "corrected", undefined],
      ["first", "corrected", undefined],
    ]);
  });
});
