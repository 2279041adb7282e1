import * as fc from "fast-check";
import Papa from "papaparse";
import { describe, expect, it } from "vitest";

import { addDays } from "@/domain/calendar-date";
import { computeLedger } from "@/domain/ledger/compute-ledger";
import { summarizeObligation } from "@/domain/ledger/summary";
import { CATEGORIES, TEMPLATE_IDS } from "@/domain/schemas/obligation";

import { parseCsv } from "../../../tests/support/csv";
import {
  LAST_ROW_DATE,
  rowsArbitrary,
  termsArbitrary,
  todayArbitrary,
} from "../../../tests/support/ledger-arbitraries";
import { buildObligation, buildPayment } from "../../../tests/support/records";
import { exportObligations, exportPayments } from "./export-csv";

const USER_ID = "maria";

function buildSource(obligations, allPayments = []) {
  const getHistory = (id) => ({
    payments: allPayments.filter(({ obligationId }) => obligationId === id),
  });
  const items = obligations.map((obligation) => ({
    obligation,
    summary: summarizeObligation(
      obligation,
      getHistory(obligation.id).payments,
      LAST_ROW_DATE,
      USER_ID,
    ),
  }));
  return { userId: USER_ID, userName: "Maria", items, getHistory, describeMethod: String };
}

const parseTable = (bytes, options) =>
  Papa.parse(Buffer.from(bytes).toString(), { skipEmptyLines: true, ...options }).data;

describe("exportObligations", () => {
  it("re-imports any obligation with the same terms, remaining amount and next due", async () => {
    const description = fc.record({
      category: fc.constantFrom(...CATEGORIES),
      templateId: fc.constantFrom(undefined, ...TEMPLATE_IDS),
      balanceType: fc.constantFrom("payable", "receivable"),
      archived: fc.constantFrom(undefined, true),
    });
    await fc.assert(
      fc.asyncProperty(
        termsArbitrary,
        description,
        rowsArbitrary,
        todayArbitrary,
        (terms, fields, rows, today) => {
          const obligation = buildObligation(USER_ID, { ...terms, ...fields });
          const payments = rows.map((row) => buildPayment(obligation, row));
          const result = parseCsv(exportObligations(buildSource([obligation], payments)), {
            today,
          });
          const { remainingAmount, nextDue } = computeLedger(obligation, payments, today);
          const termChanges = terms.termChanges?.length ? terms.termChanges : undefined;
          expect(result).toMatchObject({ rows: [{ remainingAmount, nextDue }], errors: [] });
          const importedFields = result.rows[0].fields;
          expect(importedFields).toEqual({ ...importedFields, ...terms, ...fields, termChanges });
        },
      ),
    );
  });

  it("re-imports a bill on the 15th and the 31st that starts on a 15th", () => {
    const terms = {
      type: "recurring",
      frequency: "semi_monthly",
      dueDate: "2027-01-15",
      dueDay: 31,
    };
    const bytes = exportObligations(buildSource([buildObligation(USER_ID, terms)]));
    expect(parseCsv(bytes).rows).toMatchObject([{ fields: terms }]);
  });

  it.each([
    ["=SUM(A1)", "'=SUM(A1)"],
    ["+63 917", "'+63 917"],
    ["-", "'-"],
    ["@Niña", "'@Niña"],
    ["'=1", "''=1"],
    ["09171234567", "'09171234567"],
    ["5-6", "'5-6"],
    ["'Nay", "'Nay"],
    ["Total", "Total"],
    ['₱500, "Peña"; 32" TV', '₱500, "Peña"; 32" TV'],
  ])("writes the text %s as %s and reads it back", (text, cell) => {
    const fields = { name: text, payee: text, notes: `${text}\n${text}` };
    const bytes = exportObligations(buildSource([buildObligation(USER_ID, fields)]));
    expect([...bytes.slice(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
    expect(parseTable(bytes, { header: true })).toMatchObject([
      { Name: cell, Remaining: "10000.00" },
    ]);
    expect(parseCsv(bytes).rows).toMatchObject([{ fields }]);
  });

  it("keeps a month-end due day, and splits a long history into cells that Excel can hold", () => {
    const terms = { type: "recurring", dueDate: "2021-02-28", dueDay: 31 };
    const bill = buildObligation(USER_ID, terms);
    const payments = Array.from({ length: 2_000 }, (_, index) =>
      buildPayment(bill, { amount: 30_000, paidOn: addDays("2021-03-01", index) }),
    );
    const bytes = exportObligations(buildSource([bill], payments));
    expect(parseTable(bytes)[1].filter((cell) => cell.length > 32_767)).toEqual([]);
    expect(parseCsv(bytes).rows).toMatchObject([
      { fields: terms, nextDue: { date: "2026-02-28", amount: 1_000_000 } },
    ]);
  });

  it("leaves out obligations that others own", () => {
    expect(parseTable(exportObligations(buildSource([buildObligation("jose")])))).toHaveLength(1);
  });
});

describe("exportPayments", () => {
  const own = buildObligation(USER_ID, { name: "Own", memberNames: { jose: "José" } });
  const shared = buildObligation("jose", { name: "Shared" });
  const undone = buildPayment(own);
  const bytes = exportPayments(
    buildSource(
      [own, shared],
      [
        undone,
        buildPayment(own, { kind: "void", voidedPaymentId: undone.id }),
        buildPayment(own, { recordedBy: "jose", amount: 165_984, note: "=1+1" }),
        buildPayment(own, { kind: "charge", paidOn: "2027-01-06" }),
        buildPayment(shared),
        buildPayment(shared, { recordedBy: USER_ID, paidOn: "2027-01-01" }),
      ],
    ),
  );

  it("lists by date the rows in effect that concern the user", () => {
    expect(parseTable(bytes, { header: true })).toMatchObject([
      { Date: "2027-01-01", Name: "Shared", Kind: "Payment", "Recorded by": "Maria" },
      { Date: "2027-01-05", Name: "Own", Amount: "1659.84", Note: "'=1+1", "Recorded by": "José" },
      { Date: "2027-01-06", Name: "Own", Kind: "Charge" },
    ]);
  });

  it("is not imported as a list of debts", () => {
    expect(() => parseCsv(bytes)).toThrow("payments_file");
  });
});
