import { describe, expect, it } from "vitest";

import { toInstant } from "@/domain/calendar-date";

import { USER_ID, buildAccountView } from "../../../tests/support/account-view";
import { buildBudgetEntry, buildObligation, buildPayment } from "../../../tests/support/records";
import { buildCalendarMonth, listDayMarkers } from "./calendar-month";
import { buildMonthlyAnalytics } from "./monthly-analytics";
import { buildProgress } from "./progress";

const bill = buildObligation(USER_ID, {
  name: "Water",
  category: "utility",
  type: "recurring",
  startBalance: 50_000,
  dueDate: "2026-11-05",
});
const plan = buildObligation(USER_ID, {
  name: "Phone",
  category: "installment",
  type: "installment",
  startBalance: 300_000,
  installmentCount: 5,
  priorInstallmentCount: 2,
  dueDate: "2027-01-05",
});
const household = buildAccountView({
  obligations: [bill, plan, buildObligation("partner", { name: "Rent", dueDate: "2027-01-15" })],
  payments: [buildPayment(bill, { amount: 50_000, paidOn: "2026-11-04" }), buildPayment(plan)],
  budgetEntries: [buildBudgetEntry(USER_ID)],
});
const buildAnalytics = (account, month = "2027-01") =>
  buildMonthlyAnalytics(account, account.getHistory, month);

describe("buildCalendarMonth", () => {
  it("marks days and carries arrears into the current month", () => {
    const { days, arrears, dueAmount } = buildCalendarMonth(
      household,
      household.getHistory,
      "2027-01",
    );
    const markedDays = days
      .map((day) => [day.date, listDayMarkers(day, household.today)])
      .filter(([, markers]) => markers.length > 0);
    expect(Object.fromEntries(markedDays)).toEqual({
      "2027-01-05": ["overdue", "paid"],
      "2027-01-15": ["due", "payday"],
    });
    expect(arrears).toMatchObject([{ date: "2026-12-05", amount: 50_000 }]);
    expect(dueAmount).toBe(100_000);
  });

  const rent = { ...bill, dueDate: "2026-12-05" };
  const loan = { ...rent, type: "monthly_interest", interestRatePct: 10 };
  const buildWaiver = (amount, fields = {}) => ({ kind: "waiver", amount, ...fields });
  const december = { amount: 50_000, paidOn: "2026-12-05" };

  // prettier-ignore
  it.each([
    ["a skipped due", rent, [december, buildWaiver(50_000)], "waived", 50_000],
    ["the due after a skipped one", rent, [buildWaiver(50_000, december), { amount: 50_000 }], "paid", 50_000],
    ["a bill lower than usual", rent, [december, { amount: 42_000 }, buildWaiver(8_000)], "paid", 42_000],
    ["an advance from an ended bill", rent, [buildWaiver(100_000, { id: `${rent.id}-transfer-waiver` })], "paid", 50_000],
    ["a forgiven installment", plan, [buildWaiver(300_000)], "waived", 100_000],
    ["forgiven interest", loan, [{ ...december, amount: 20_000 }, buildWaiver(5_000)], "waived", 5_000],
  ])("tells payments from waivers for %s", (_title, obligation, rows, status, amount) => {
    const payments = rows.map((row) => buildPayment(obligation, row));
    const account = buildAccountView({ obligations: [obligation], payments });
    const { days } = buildCalendarMonth(account, account.getHistory, "2027-01");
    expect(days.flatMap((day) => day.dues)).toMatchObject([{ date: "2027-01-05", status, amount }]);
  });

  it("shows only its own dues in another month", () => {
    const { days, arrears, dueAmount } = buildCalendarMonth(
      household,
      household.getHistory,
      "2027-02",
    );
    expect([days.length, arrears.length, dueAmount]).toEqual([28, 0, 150_000]);
  });
});

describe("buildProgress", () => {
  it("counts prior installments as paid, and a bill for this month only", () => {
    expect(buildProgress(household).categories).toMatchObject([
      { category: "installment", totalAmount: 500_000, paidAmount: 300_000, progress: 0.6 },
      { category: "utility", totalAmount: 100_000, paidAmount: 0, debtCount: 0 },
    ]);
  });

  it("separates interest and waivers from payments, and ignores an overpayment", () => {
    const loan = buildObligation(USER_ID, {
      type: "monthly_interest",
      startBalance: 500_000,
      interestRatePct: 5,
      dueDate: "2027-01-02",
    });
    const [forgivenDebt, overpaidDebt] = [1, 2].map(() =>
      buildObligation(USER_ID, { startBalance: 40_000 }),
    );
    const { overall } = buildProgress(
      buildAccountView({
        obligations: [loan, forgivenDebt, overpaidDebt],
        payments: [
          buildPayment(forgivenDebt, { kind: "waiver", amount: 40_000 }),
          buildPayment(overpaidDebt),
        ],
      }),
    );
    expect(overall).toMatchObject({
      totalAmount: 580_000,
      interestAmount: 25_000,
      paidAmount: 40_000,
      waivedAmount: 40_000,
      remainingAmount: 525_000,
      debtCount: 3,
      clearedCount: 2,
      deadlines: [{ date: "2027-01-02", amount: 25_000 }],
    });
  });
});

describe("buildMonthlyAnalytics", () => {
  it.each([
    ["2026-11", { paidAmount: 50_000, dueAmount: 0, outflows: [{ category: "utility" }] }],
    ["2026-12", { paidAmount: 0, dueAmount: 0, outflows: [] }],
    ["2027-01", { paidAmount: 100_000, dues: [{ dueCount: 2, amount: 100_000 }] }],
    ["2027-02", { paidAmount: 0, dueAmount: 150_000, leftAmount: 1_850_000 }],
  ])("assigns payments and dues to %s", (month, expected) => {
    expect(buildAnalytics(household, month)).toMatchObject(expected);
  });

  it("starts a debt's line when it was added or first had a row", () => {
    const [earlyDebt, backdatedDebt, newDebt] = ["2026-11-30", "2027-01-06", "2027-01-06"].map(
      (date) =>
        buildObligation(USER_ID, {
          createdAt: toInstant(date, "23:30").getTime(),
          dueDate: "2026-03-01",
        }),
    );
    const account = buildAccountView({
      obligations: [earlyDebt, backdatedDebt, newDebt],
      payments: [buildPayment(backdatedDebt, { paidOn: "2026-12-31" })],
    });
    expect(buildAnalytics(account).debtSeries).toEqual([
      { month: "2026-11", amount: 1_000_000 },
      { month: "2026-12", amount: 1_900_000 },
      { month: "2027-01", amount: 2_900_000 },
    ]);
    expect(buildAnalytics(account, "2026-10").debtSeries).toEqual([]);
  });
});
