import * as fc from "fast-check";
import { describe, expect, it } from "vitest";

import { buildBudgetOverview } from "@/domain/budget/budget-overview";
import { buildPaydayPlans } from "@/domain/budget/payday-plans";
import { addDays, getMonth, getMonthEnd } from "@/domain/calendar-date";
import { computeLedger } from "@/domain/ledger/compute-ledger";
import { BUDGET_FREQUENCIES } from "@/domain/schemas/budget-entry";
import { CATEGORIES } from "@/domain/schemas/obligation";
import { computeTotals } from "@/domain/totals";

import { USER_ID, buildAccountView } from "../../../tests/support/account-view";
import {
  LAST_ROW_DATE,
  rowsArbitrary,
  termsArbitrary,
  todayArbitrary,
} from "../../../tests/support/ledger-arbitraries";
import { buildBudgetEntry, buildObligation, buildPayment } from "../../../tests/support/records";
import { buildCalendarMonth } from "./calendar-month";
import { sumDueEntries } from "./due-entries";
import { buildMonthlyAnalytics } from "./monthly-analytics";
import { listMonthsThrough } from "./months";
import { buildPaymentHistory, listPaymentRows } from "./payment-history";
import { buildProgress } from "./progress";

const userArbitrary = fc.constantFrom(USER_ID, USER_ID, USER_ID, "partner");
const amountArbitrary = fc.integer({ min: 1, max: 400_000 });
const sumField = (records, field) => records.reduce((sum, record) => sum + record[field], 0);

const obligationArbitrary = fc.record({
  terms: termsArbitrary,
  fields: fc.record({
    ownerId: userArbitrary,
    category: fc.constantFrom(...CATEGORIES),
    balanceType: fc.constantFrom(undefined, "payable", "payable", "receivable"),
    archived: fc.constantFrom(false, false, false, true),
  }),
  rows: rowsArbitrary,
  rowsOfToday: fc.array(fc.record({ amount: amountArbitrary, recordedBy: userArbitrary }), {
    maxLength: 2,
  }),
  isLastRowVoided: fc.boolean(),
});

const accountArbitrary = fc
  .record({
    today: todayArbitrary,
    cases: fc.array(obligationArbitrary, { maxLength: 8 }),
    entries: fc.array(
      fc.record({
        kind: fc.constantFrom("income", "expense"),
        amount: amountArbitrary,
        frequency: fc.constantFrom(...BUDGET_FREQUENCIES),
        startDate: fc
          .integer({ min: -90, max: 90 })
          .map((offset) => addDays(LAST_ROW_DATE, offset)),
      }),
      { maxLength: 5 },
    ),
  })
  .map(({ today, cases, entries }) => {
    const payments = [];
    const obligations = cases.map(({ terms, fields, rows, rowsOfToday, isLastRowVoided }) => {
      const obligation = buildObligation(USER_ID, { ...terms, ...fields });
      const history = [...rows, ...rowsOfToday].map((row) =>
        buildPayment(obligation, { paidOn: today, ...row }),
      );
      if (isLastRowVoided && history.length > 0)
        history.push(
          buildPayment(obligation, { kind: "void", voidedPaymentId: history.at(-1).id }),
        );
      payments.push(...history);
      return obligation;
    });
    const budgetEntries = entries.map((fields) => buildBudgetEntry(USER_ID, fields));
    return buildAccountView({ obligations, payments, budgetEntries, today });
  });

describe("screen models", () => {
  it("agree on the current month: Home, Budget, Calendar, Progress, Analytics and history", async () => {
    await fc.assert(
      fc.property(accountArbitrary, (account) => {
        const month = getMonth(account.today);
        const home = computeTotals(account.items, USER_ID);
        const { budget } = buildBudgetOverview(account);
        const analytics = buildMonthlyAnalytics(account, account.getHistory, month);
        const progress = buildProgress(account);
        const history = listPaymentRows(
          buildPaymentHistory(account.items, account.getHistory, USER_ID),
        );

        expect(budget.dueAmount).toBe(home.dueThisMonthAmount);
        expect(buildCalendarMonth(account, account.getHistory, month).dueAmount).toBe(
          home.dueThisMonthAmount,
        );
        expect(analytics).toMatchObject({
          incomeAmount: budget.incomeAmount,
          expenseAmount: budget.expenseAmount,
          dueAmount: home.dueThisMonthAmount,
          paidAmount: home.paidThisMonthAmount,
          leftAmount: budget.freeToSpendAmount,
        });
        expect(sumField(analytics.outflows, "amount")).toBe(
          budget.expenseAmount + budget.paidAmount,
        );
        expect(analytics.debtSeries.at(-1)?.amount ?? 0).toBe(home.owedAmount);
        expect(progress.overall.remainingAmount).toBe(home.owedAmount);
        expect(progress.overall.waivedAmount).toBeGreaterThanOrEqual(0);
        for (const field of ["totalAmount", "paidAmount", "remainingAmount", "clearedCount"])
          expect(sumField(progress.categories, field)).toBe(progress.overall[field]);
        const headings = history.filter((row) => "month" in row && row.month === month);
        expect(sumField(headings, "paidAmount")).toBe(home.paidThisMonthAmount);
      }),
    );
  });

  it("list under each payday exactly the dues that it sums", async () => {
    await fc.assert(
      fc.property(accountArbitrary, (account) => {
        const plans = buildPaydayPlans(account);
        expect(plans.map((plan) => sumDueEntries(plan.dues))).toEqual(
          plans.map((plan) => plan.dueAmount),
        );
      }),
    );
  });

  it("plot for each past month what the ledger gave at its end", async () => {
    await fc.assert(
      fc.property(termsArbitrary, rowsArbitrary, todayArbitrary, (terms, rows, today) => {
        const obligation = buildObligation(USER_ID, terms);
        const payments = rows.map((row) => buildPayment(obligation, row));
        const account = buildAccountView({ obligations: [obligation], payments, today });
        const { debtSeries } = buildMonthlyAnalytics(account, account.getHistory, getMonth(today));
        for (const month of listMonthsThrough(getMonth(today), 12).slice(0, -1)) {
          const amount = debtSeries.find((point) => point.month === month)?.amount ?? 0;
          const monthEnd = getMonthEnd(month);
          // Interest of the last day is posted once that day has ended.
          const date = terms.type === "monthly_interest" ? addDays(monthEnd, 1) : monthEnd;
          const earlierRows = payments.filter((row) => row.paidOn <= monthEnd);
          expect(amount).toBe(computeLedger(obligation, earlierRows, date).owedAmount);
        }
      }),
    );
  });
});
