import { describe, expect, it } from "vitest";

import { buildPaymentHistory } from "@/domain/analytics/payment-history";

import { USER_ID, buildAccountView } from "../../../../tests/support/account-view";
import { buildObligation, buildPayment } from "../../../../tests/support/records";
import { createPaymentSearch } from "./payment-search";

const loan = buildObligation(USER_ID, { name: "Utang", payee: "Tita Niña" });
const bill = buildObligation(USER_ID, { name: "Water", memberNames: { partner: "Jun" } });
const { items, getHistory } = buildAccountView({
  obligations: [loan, bill],
  payments: [
    buildPayment(loan, { id: "old", paidOn: "2026-12-24", amount: 159_950, note: "Ref (77), ok" }),
    buildPayment(loan, { id: "new", method: "payment_center" }),
    buildPayment(bill, { id: "shared", paidOn: "2027-01-02", recordedBy: "partner" }),
    buildPayment(bill, { id: "fee", kind: "charge" }),
    buildPayment(bill, { id: "mistake" }),
    buildPayment(bill, { kind: "void", voidedPaymentId: "mistake" }),
  ],
  receipts: [{ id: "photo", paymentId: "old", obligationId: loan.id, createdAt: 1 }],
});
const history = buildPaymentHistory(items, getHistory, USER_ID);
const searchEntries = (query) =>
  createPaymentSearch(history)(query).filter((row) => "payment" in row);

describe("payment history", () => {
  it("attaches each receipt to its payment", () => {
    expect(searchEntries("").map(({ receipt }) => receipt?.id)).toEqual([
      undefined,
      undefined,
      "photo",
    ]);
  });

  it.each([
    ["", ["new", "shared", "old"]],
    ["NINA", ["new", "old"]],
    ["utang december", ["old"]],
    ["₱1,599.5", ["old"]],
    ["(77),", ["old"]],
    ["center", ["new"]],
    ["jun", ["shared"]],
    [".*", []],
    ["ninadecember", []],
    ["50ref", []],
  ])("filters by %j", (query, expected) => {
    expect(searchEntries(query).map(({ payment }) => payment.id)).toEqual(expected);
  });
});
