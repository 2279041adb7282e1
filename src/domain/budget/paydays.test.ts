import { describe, expect, it } from "vitest";

import { USER_ID, buildAccountView } from "../../../tests/support/account-view";
import { buildBudgetEntry, buildObligation, buildPayment } from "../../../tests/support/records";
import { listPayPeriods } from "./pay-periods";
import { buildPaydayPlans } from "./payday-plans";
import { findShortfall } from "./paydays";

const TODAY = "2027-01-07";
const buildEntry = (fields) => buildBudgetEntry(USER_ID, fields);
const buildDebt = (dueDate, startBalance, fields = {}) =>
  buildObligation(USER_ID, { dueDate, startBalance, ...fields });
const salary = buildEntry({ amount: 1_000_000, frequency: "semi_monthly" });
const buildPlans = (records) =>
  buildPaydayPlans(buildAccountView({ budgetEntries: [salary], ...records }));
const listRanges = (entries, today = TODAY) =>
  listPayPeriods(entries, today, 3).map(({ payday, endDate }) => `${payday}/${endDate}`);

describe("pay periods", () => {
  it("run from each payday to the day before the next", () => {
    expect(listRanges([salary], "2027-02-15")).toEqual([
      "2027-02-15/2027-02-27",
      "2027-02-28/2027-03-14",
      "2027-03-15/2027-03-29",
    ]);
  });

  it("merge the paydays of several incomes", () => {
    const entries = [
      salary,
      buildEntry({ amount: 7 }),
      buildEntry({ amount: 3, startDate: "2026-06-05" }),
    ];
    expect(listPayPeriods(entries, TODAY, 2)).toMatchObject([
      { payday: "2027-01-05", incomeAmount: 3 },
      { payday: "2027-01-15", incomeAmount: 1_000_007 },
    ]);
  });

  it("stop with an ended income, and continue into its successor", () => {
    const ended = { ...salary, endDate: "2026-12-31" };
    expect(listRanges([ended])).toEqual(["2026-12-30/2027-01-14"]);
    expect(listRanges([ended], "2027-01-15")).toEqual([]);
    expect(listRanges([ended, buildEntry({ startDate: "2027-01-20" })])[0]).toBe(
      "2026-12-30/2027-01-19",
    );
  });

  it("start at the last payday of an ended income unless that is long past", () => {
    const ended = buildEntry({
      frequency: "weekly",
      startDate: "2026-12-07",
      endDate: "2026-12-31",
    });
    expect(listRanges([ended, buildEntry({})])[0]).toBe("2026-12-28/2027-01-14");
    const successor = buildEntry({ startDate: "2027-03-15" });
    expect(listRanges([ended, successor], "2027-03-01")[0]).toBe("2027-03-15/2027-04-14");
  });

  it("need a repeating income", () => {
    expect(listRanges([buildEntry({ frequency: "once", startDate: TODAY })])).toEqual([]);
  });

  it("share a month's living expenses by day, to the centavo", () => {
    const entries = [
      { ...salary, startDate: "2026-01-01" },
      buildEntry({ kind: "expense", amount: 800_000 }),
      buildEntry({ kind: "expense", amount: 5, frequency: "once", startDate: "2027-01-16" }),
    ];
    expect(listPayPeriods(entries, TODAY, 2).map((period) => period.expenseAmount)).toEqual([
      387_097,
      412_903 + 5,
    ]);
  });
});

describe("payday plans", () => {
  it("assign dues and one-off income to the last payday on or before them", () => {
    const plans = buildPlans({
      budgetEntries: [
        salary,
        buildEntry({ amount: 9, frequency: "once", startDate: "2027-01-29" }),
      ],
      obligations: [
        buildDebt("2026-10-01", 1),
        buildDebt("2027-01-14", 20),
        buildDebt("2027-01-15", 300),
        buildDebt("2027-01-15", 4_000, { balanceType: "receivable" }),
        buildDebt("2027-01-15", 4_000, { archived: true }),
        buildDebt("2027-01-15", 4_000, { ownerId: "partner" }),
      ],
    });
    expect(plans.slice(0, 3)).toMatchObject([
      { dueAmount: 21, dues: [{ amount: 1 }, { amount: 20 }], leftAmount: 999_979 },
      { dueAmount: 300, dues: [{ amount: 300 }], incomeAmount: 1_000_009 },
      { dueAmount: 0, dues: [] },
    ]);
  });

  it("put what precedes the first payday in the current period", () => {
    const [plan] = buildPlans({
      budgetEntries: [
        { ...salary, startDate: "2027-01-15" },
        buildEntry({ amount: 9, frequency: "once", startDate: "2027-01-02" }),
        buildEntry({ amount: 80, frequency: "once", startDate: "2026-06-02" }),
      ],
      obligations: [buildDebt("2027-01-10", 500)],
    });
    expect(plan).toMatchObject({ payday: "2027-01-15", incomeAmount: 1_000_009, dueAmount: 500 });
  });

  it("keep what is left when a due of the period is paid", () => {
    const debt = buildDebt("2027-01-10", 700_000);
    const loan = buildDebt("2027-01-10", 700_000, { balanceType: "receivable" });
    const earlierRow = buildPayment(debt, { paidOn: "2026-12-29" });
    const [planBefore] = buildPlans({ obligations: [debt], payments: [earlierRow] });
    const [planAfter] = buildPlans({
      obligations: [debt, loan],
      payments: [earlierRow, buildPayment(debt, { paidOn: "2026-12-30" }), buildPayment(loan)],
    });
    expect(planBefore).toMatchObject({ paidAmount: 0, leftAmount: 400_000 });
    expect(planAfter).toMatchObject({ paidAmount: 100_000, leftAmount: 400_000 });
  });
});

describe("findShortfall", () => {
  it.each([
    ["2027-01-10", 1_000_000, null],
    ["2027-01-10", 1_000_001, { payday: "2026-12-30", amount: 1, isCoverable: false }],
    ["2027-01-29", 2_000_000, { payday: "2027-01-15", amount: 1_000_000, isCoverable: true }],
    ["2027-01-30", 9_000_000, null],
  ])("evaluates a due on %s of %i centavos", (dueDate, amount, expected) => {
    const { items } = buildAccountView({ obligations: [buildDebt(dueDate, amount)] });
    expect(findShortfall(items, [salary], USER_ID, TODAY)).toEqual(expected);
  });
});
