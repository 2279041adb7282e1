import * as fc from "fast-check";
import { describe, expect, it } from "vitest";

import {
  debtTermsArbitrary,
  rowArbitrary,
  rowsArbitrary,
  termsArbitrary,
  todayArbitrary,
} from "../../../tests/support/ledger-arbitraries";
import { computeLedger } from "./compute-ledger";
import { findFinalDueDate, listDues } from "./list-dues";

const assertProperty = (...args) => fc.assert(fc.property(...args), { numRuns: 500 });
const sumValues = (values) => values.reduce((sum, value) => sum + value, 0);

describe("ledger invariants", () => {
  it("ignores the order of rows", async () => {
    const shuffledPair = rowsArbitrary.chain((rows) =>
      fc.tuple(fc.constant(rows), fc.shuffledSubarray(rows, { minLength: rows.length })),
    );
    await assertProperty(
      termsArbitrary,
      shuffledPair,
      todayArbitrary,
      (terms, [rows, shuffledRows], today) => {
        expect(computeLedger(terms, shuffledRows, today)).toEqual(
          computeLedger(terms, rows, today),
        );
      },
    );
  });

  it("restores the earlier result after a void, which cannot itself be voided", async () => {
    await assertProperty(
      termsArbitrary,
      rowsArbitrary,
      rowArbitrary,
      todayArbitrary,
      (terms, rows, row, today) => {
        const extraRows = [
          { ...row, id: "extra" },
          { ...row, id: "void-1", kind: "void", voidedPaymentId: "extra" },
          { ...row, id: "void-2", kind: "void", voidedPaymentId: "void-1" },
        ];
        expect(computeLedger(terms, [...rows, ...extraRows], today)).toEqual(
          computeLedger(terms, rows, today),
        );
      },
    );
  });

  it("closes a debt permanently when payoffAmount is paid", async () => {
    await assertProperty(
      debtTermsArbitrary,
      rowsArbitrary,
      todayArbitrary,
      (terms, rows, today) => {
        const { payoffAmount } = computeLedger(terms, rows, today);
        fc.pre(payoffAmount > 0);
        const closedRows = [...rows, { id: "payoff", amount: payoffAmount, paidOn: today }];
        for (const date of [today, "2031-05-05"]) {
          expect(computeLedger(terms, closedRows, date)).toMatchObject({
            status: "paid",
            overpaidAmount: 0,
            overdueAmount: 0,
            nextDue: null,
            progress: 1,
          });
        }
      },
    );
  });

  it("conserves money and never has more overdue than remaining", async () => {
    await assertProperty(
      debtTermsArbitrary,
      rowsArbitrary,
      todayArbitrary,
      (terms, rows, today) => {
        const ledger = computeLedger(terms, rows, today);
        const netDebit = sumValues(
          rows.map((row) => (row.kind === "charge" ? row.amount : -row.amount)),
        );
        expect(ledger.remainingAmount - ledger.overpaidAmount).toBe(
          terms.startBalance + ledger.totalInterestAmount + netDebit,
        );
        expect(ledger.overdueAmount).toBeLessThanOrEqual(ledger.remainingAmount);
      },
    );
  });

  it("splits a plan into installments that sum exactly", async () => {
    await assertProperty(
      fc.integer({ min: 1000, max: 99_999_999_999 }),
      fc.integer({ min: 1, max: 1000 }),
      (startBalance, installmentCount) => {
        const terms = {
          type: "installment",
          frequency: "weekly",
          startBalance,
          installmentCount,
          dueDate: "2027-01-31",
        };
        const dues = listDues(terms, computeLedger(terms, [], "2027-01-01").dueRuns, {});
        expect(dues).toHaveLength(installmentCount);
        expect(sumValues(dues.map((due) => due.amount))).toBe(startBalance);
      },
    );
  });

  it("closes a debt exactly when its schedule ahead is paid on time", async () => {
    await assertProperty(debtTermsArbitrary, (terms) => {
      const { dueRuns } = computeLedger(terms, [], "2026-01-01");
      const finalDate = findFinalDueDate(terms, dueRuns);
      fc.pre(finalDate !== null);
      const rows = listDues(terms, dueRuns, {}).map((due) => ({
        id: due.date,
        amount: due.amount,
        paidOn: due.date,
      }));
      expect(computeLedger(terms, rows, finalDate)).toMatchObject({
        status: "paid",
        overpaidAmount: 0,
      });
    });
  });
});

describe("due dates", () => {
  it.each([
    ["monthly", "2027-01-31", ["2027-01-31", "2027-02-28", "2027-03-31", "2027-04-30"]],
    ["semi_monthly", "2027-01-31", ["2027-01-31", "2027-02-15", "2027-02-28", "2027-03-15"]],
    ["semi_monthly", "2028-02-15", ["2028-02-15", "2028-02-29", "2028-03-15", "2028-03-30"]],
    ["quarterly", "2026-11-30", ["2026-11-30", "2027-02-28", "2027-05-30", "2027-08-30"]],
    ["yearly", "2096-02-29", ["2096-02-29", "2097-02-28", "2098-02-28", "2099-02-28"]],
    ["weekly", "2026-12-24", ["2026-12-24", "2026-12-31", "2027-01-07", "2027-01-14"]],
  ])("repeats %s from %s", (frequency, dueDate, expectedDates) => {
    const terms = { type: "recurring", startBalance: 100, frequency, dueDate };
    const { dueRuns } = computeLedger(terms, [], dueDate);
    expect(listDues(terms, dueRuns, { limit: 4 }).map((due) => due.date)).toEqual(expectedDates);
    expect(findFinalDueDate(terms, dueRuns)).toBeNull();
  });
});
