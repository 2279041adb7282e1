import { describe, expect, it } from "vitest";

import { USER_ID, buildAccountView } from "../../../../tests/support/account-view";
import { buildObligation, buildPayment } from "../../../../tests/support/records";
import { composeFollowUp, composeStatement } from "./compose-messages";

const TODAY = "2027-01-07";
const INTEREST_TERMS = { type: "monthly_interest", interestRatePct: 2.5, dueDate: "2026-12-07" };
const INSTALLMENT_TERMS = { type: "installment", installmentCount: 3 };

const buildLoan = (fields) =>
  buildObligation(USER_ID, {
    name: "Pautang",
    balanceType: "receivable",
    startBalance: 200_000,
    ...fields,
  });
const buildItems = (fieldSets) => buildAccountView({ obligations: fieldSets.map(buildLoan) }).items;

describe("composeFollowUp", () => {
  it.each([
    [[{}], "₱2,000 balance."],
    [[{ dueDate: TODAY }], "₱2,000 balance. It's due on Jan 7."],
    [[{ dueDate: "2026-12-30" }], "₱2,000 balance. It was due on Dec 30, 2026."],
    [[{ dueDate: "2027-01-05" }, {}], "₱4,000 balance. ₱2,000 has come due since Jan 5."],
    [[{ dueDate: "2027-01-15" }, { dueDate: "2027-01-15" }], "₱4,000 balance. It's due on Jan 15."],
    [
      [{ ...INSTALLMENT_TERMS, dueDate: "2027-01-15" }],
      "₱2,000 balance. The next payment is ₱666.66, due on Jan 15.",
    ],
    [[INTEREST_TERMS], "₱2,100 balance. ₱50 has come due since Dec 7, 2026."],
    [
      [{}, { archived: true, dueDate: "2027-01-01" }, { balanceType: "payable" }],
      "₱2,000 balance.",
    ],
  ])("states the figures of %j", (fieldSets, expectedText) => {
    expect(composeFollowUp(buildItems(fieldSets), "Ben", TODAY, "en")).toContain(
      `about the ${expectedText} Please`,
    );
  });

  it("writes Filipino, dates included, while the app is in English", () => {
    expect(composeFollowUp(buildItems([{ dueDate: "2027-01-05" }]), undefined, TODAY, "fil")).toBe(
      "Hi! Kumusta po? Paalala lang po sana sa natitirang ₱2,000. Noong Ene 5 po ang due nito. Pasabi na lang po kung kailan ninyo kaya. Maraming salamat!",
    );
  });

  it("keeps a payee that resembles a template as text", () => {
    const payee = "<b>$& {{amount}} $t(title)";
    expect(composeFollowUp(buildItems([{}]), payee, TODAY, "en")).toContain(`Hi ${payee}!`);
  });
});

describe("composeStatement", () => {
  it("lists interest and the rows in effect, without notes", () => {
    const loan = buildLoan({ ...INTEREST_TERMS, payee: "Ben", notes: "Private" });
    const voidedRow = buildPayment(loan);
    const rows = [
      buildPayment(loan, { kind: "charge", amount: 30_000, paidOn: "2026-12-20" }),
      buildPayment(loan, { amount: 2_025, paidOn: "2026-12-07", note: "Private" }),
      voidedRow,
      buildPayment(loan, { kind: "void", voidedPaymentId: voidedRow.id }),
    ];
    expect(composeStatement(loan, rows, TODAY, "en").split("\n")).toEqual([
      "Pautang",
      "Borrower: Ben",
      "Statement as of Jan 7, 2027",
      "",
      "Starting balance: ₱2,000",
      "Dec 7, 2026 · Interest: +₱50",
      "Dec 7, 2026 · Payment: −₱20.25",
      "Dec 20, 2026 · Added: +₱300",
      "",
      "Payments recorded: ₱20.25",
      "Balance: ₱2,329.75",
      "With today's interest: ₱2,379.75",
      "Unpaid since Dec 7, 2026: ₱29.75",
      "Due on Jan 7, 2027: ₱50",
    ]);
  });

  it("lists a bill's periods with their charges", () => {
    const bill = buildObligation(USER_ID, {
      name: "Tubig",
      type: "recurring",
      startBalance: 48_000,
      dueDate: "2026-12-20",
    });
    const rows = [
      buildPayment(bill, { kind: "charge", amount: 1_550, paidOn: "2026-12-20" }),
      buildPayment(bill, { amount: 49_550, paidOn: "2026-12-20" }),
    ];
    expect(composeStatement(bill, rows, TODAY, "fil").split("\n")).toEqual([
      "Tubig",
      "Statement hanggang Ene 7, 2027",
      "",
      "Dis 20, 2026 · Bill: +₱495.50",
      "Dis 20, 2026 · Bayad: −₱495.50",
      "Ene 20, 2027 · Bill: +₱480",
      "",
      "Naitalang bayad: ₱495.50",
      "Balanse: ₱480",
      "Due sa Ene 20, 2027: ₱480",
    ]);
  });
});
