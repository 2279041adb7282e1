import { describe, expect, it } from "vitest";

import { USER_ID, buildAccountView } from "../../../tests/support/account-view";
import { buildBudgetEntry, buildObligation, buildPayment } from "../../../tests/support/records";
import { buildBudgetOverview } from "./budget-overview";
import { getMonthlyAmount, sumEntries } from "./monthly-budget";

const buildEntry = (fields) => buildBudgetEntry(USER_ID, fields);

describe("monthly budget", () => {
  it.each([
    ["once", 100_000],
    ["weekly", 433_333],
    ["semi_monthly", 200_000],
    ["monthly", 100_000],
  ] as const)("counts ₱1,000 %s as %i centavos", (frequency, expected) => {
    expect(getMonthlyAmount({ amount: 100_000, frequency })).toBe(expected);
  });

  it("rounds weekly amounts per entry", () => {
    const entries = [1, 2, 3].map(() => buildEntry({ amount: 2, frequency: "weekly" }));
    expect(sumEntries(entries, "2027-01").incomeAmount).toBe(27);
  });

  it("counts an entry from the month of startDate to the month of endDate", () => {
    const entries = [
      buildEntry({ amount: 100, startDate: "2026-11-30", endDate: "2027-01-01" }),
      buildEntry({ amount: 5, frequency: "once", startDate: "2026-12-24" }),
    ];
    const months = ["2026-10", "2026-11", "2026-12", "2027-01", "2027-02"];
    expect(months.map((month) => sumEntries(entries, month).incomeAmount)).toEqual([
      0, 100, 105, 100, 0,
    ]);
  });

  it("raises left after dues with a payment and keeps free to spend", () => {
    const debt = buildObligation(USER_ID, { startBalance: 700_000, dueDate: "2027-01-20" });
    const budgetEntries = [buildEntry({}), buildEntry({ kind: "expense", amount: 800_000 })];
    const computeBudget = (payments) =>
      buildBudgetOverview(buildAccountView({ obligations: [debt], payments, budgetEntries }))
        .budget;
    expect(computeBudget([])).toMatchObject({
      leftAfterDuesAmount: 500_000,
      freeToSpendAmount: 500_000,
    });
    expect(computeBudget([buildPayment(debt, { amount: 300_000 })])).toMatchObject({
      leftAfterDuesAmount: 800_000,
      freeToSpendAmount: 500_000,
    });
  });

  it("lists current entries before later ones, and ended ones apart", () => {
    const { openEntries, pastEntries } = buildBudgetOverview(
      buildAccountView({
        budgetEntries: [
          buildEntry({ name: "later", amount: 900, startDate: "2027-02-01" }),
          buildEntry({ name: "small", amount: 100, endDate: "2027-01-01" }),
          buildEntry({ name: "large", amount: 60, frequency: "semi_monthly" }),
          buildEntry({ name: "ended", endDate: "2026-10-31" }),
          buildEntry({ name: "bonus", frequency: "once", startDate: "2026-12-15" }),
        ],
      }),
    );
    expect(openEntries.income.map(({ name }) => name)).toEqual(["large", "small", "later"]);
    expect(pastEntries.map(({ name }) => name)).toEqual(["bonus", "ended"]);
  });
});
