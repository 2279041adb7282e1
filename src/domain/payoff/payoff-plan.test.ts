import * as fc from "fast-check";
import { describe, expect, it } from "vitest";

import { addDays } from "@/domain/calendar-date";
import { computeLedger } from "@/domain/ledger/compute-ledger";
import { summarizeObligation } from "@/domain/ledger/summary";

import {
  debtTermsArbitrary,
  rowsArbitrary,
  todayArbitrary,
} from "../../../tests/support/ledger-arbitraries";
import { buildObligation } from "../../../tests/support/records";
import { comparePayoffPlans, listOpenDebts } from "./payoff-plan";

function buildPlans(entries, extraAmount, today = "2027-01-07") {
  const items = entries.map(([terms, rows = []], index) => {
    const obligation = buildObligation("maria", { id: String(index), ...terms });
    return { obligation, summary: summarizeObligation(obligation, rows, today, "maria") };
  });
  return comparePayoffPlans({
    debts: listOpenDebts(items, "maria"),
    getRows: (id) => entries[id][1] ?? [],
    today,
    extraAmount,
  });
}

const listNames = (plan) => plan.debts.map((debt) => debt.item.obligation.name);
const phone = {
  name: "Phone",
  type: "installment",
  startBalance: 400_000,
  installmentCount: 8,
  dueDate: "2027-01-15",
};
const flatLoan = {
  name: "Loan",
  type: "monthly_interest",
  startBalance: 500_000,
  interestRatePct: 10,
  dueDate: "2027-01-20",
};

describe("payoff plans", () => {
  it("charge diminishing interest on money borrowed just before a due", () => {
    const loan = { ...flatLoan, interestBasis: "diminishing", endDate: "2027-03-20" };
    const charge = { id: "charge", kind: "charge", amount: 100_000, paidOn: "2027-01-07" };
    const [{ payments }] = buildPlans([[loan, [charge]]], 0).unchanged.debts;
    expect(payments.map(({ amount }) => amount)).toEqual([50_000, 60_000, 660_000]);
  });

  it("do not cancel the interest that a payment dated tomorrow has posted", () => {
    const payment = { id: "payment", amount: 50_000, paidOn: "2027-01-20" };
    const plans = buildPlans([[flatLoan, [payment]]], 600_000, "2027-01-19");
    expect(plans.smallest_first.debts[0].payments).toEqual([
      { paidOn: "2027-01-20", amount: 500_000 },
    ]);
  });

  it("replay through the ledger to the same dates and interest, and are never late", async () => {
    const entriesArbitrary = fc.array(fc.tuple(debtTermsArbitrary, rowsArbitrary), {
      minLength: 1,
      maxLength: 4,
    });
    await fc.assert(
      fc.property(
        entriesArbitrary,
        fc.nat(600_000),
        todayArbitrary,
        (entries, extraAmount, today) => {
          const debts = Object.values(buildPlans(entries, extraAmount, today)).flatMap(
            (plan) => plan.debts,
          );
          for (const { item, payments, clearedOn, interestAmount } of debts) {
            const plannedRows = payments.map((payment, index) => ({
              ...payment,
              id: `plan-${index}`,
              createdAt: 1,
            }));
            const replayPayments = (paymentCount, date) =>
              computeLedger(
                item.obligation,
                [...entries[item.obligation.id][1], ...plannedRows.slice(0, paymentCount)],
                date,
              );
            const lastDate = payments.at(-1)?.paidOn ?? today;
            const finalLedger = replayPayments(payments.length, addDays(lastDate, 1));
            expect(finalLedger).toMatchObject({
              status: clearedOn ? "paid" : "active",
              overpaidAmount: 0,
            });
            if (!clearedOn) continue;
            expect(clearedOn).toBe(lastDate);
            expect(replayPayments(payments.length - 1, clearedOn).payoffAmount).toBe(
              payments.at(-1).amount,
            );
            expect(finalLedger.totalInterestAmount - item.summary.totalInterestAmount).toBe(
              interestAmount,
            );
          }
        },
      ),
      { numRuns: 300 },
    );
  });

  it("saves time but no interest on a fixed installment plan", () => {
    const plans = buildPlans([[phone]], 50_000);
    expect(plans.unchanged).toMatchObject({ debtFreeOn: "2027-08-15", interestAmount: 0 });
    expect(plans.smallest_first).toMatchObject({ debtFreeOn: "2027-04-15", interestAmount: 0 });
  });

  it("charges flat interest in full until the balance is zero", () => {
    // ₱1,000 extra with each of the five dues from January to May, each of which costs ₱500.
    expect(buildPlans([[flatLoan]], 100_000).costliest_first).toMatchObject({
      debtFreeOn: "2027-05-20",
      interestAmount: 250_000,
    });
  });

  it("reports the debts that never end at today's payments", () => {
    const { unchanged } = buildPlans([[flatLoan], [phone], [{ name: "Undated" }]], 100_000);
    expect(unchanged).toMatchObject({ debtFreeOn: null, interestAmount: null });
    expect(unchanged.debts.map((debt) => debt.clearedOn)).toEqual(["2027-08-15", null, null]);
  });

  it("orders by balance or by cost", () => {
    const plans = buildPlans([[phone], [flatLoan]], 200_000);
    expect(listNames(plans.smallest_first)).toEqual(["Phone", "Loan"]);
    expect(listNames(plans.costliest_first)).toEqual(["Loan", "Phone"]);
    expect([plans.smallest_first.interestAmount, plans.costliest_first.interestAmount]).toEqual([
      200_000, 150_000,
    ]);
  });
});
