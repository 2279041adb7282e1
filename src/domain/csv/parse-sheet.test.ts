import { describe, expect, it } from "vitest";

import { parseCsv } from "../../../tests/support/csv";

describe("parseSheet", () => {
  it.each([
    ["Name,Amount\nA,$9.99", { code: "foreign_currency", currency: "$" }],
    ["Name,Amount\nA,500 AED", { code: "foreign_currency", currency: "AED" }],
    ["Name,Amount (USD)\nA,9", { code: "foreign_currency", currency: "USD" }],
    ["Name,Amount\n,€\nA,9", { code: "foreign_currency", currency: "€" }],
    ["Name,Amount,Currency\nA,9,KES", { code: "foreign_currency", currency: "KES" }],
    ["Name,Amount\nNiÃ±a,9", { code: "garbled_text", field: "name" }],
    ["Name,Amount,Notes\nA,9,Ni\uFFFDa", { code: "garbled_text", field: "notes" }],
    ["Name,Amount\nA,â‚±9", { code: "garbled_text", field: "amount" }],
    ["Name;Amount\nA;3.000", { code: "amount_too_many_decimals", value: "3.000" }],
    ["Name,Amount\nA,1.23E+06", { code: "amount_malformed" }],
    ["Name,Amount\nA,-5", { code: "amount_not_positive" }],
    ["Name,Amount\nA,1,500", { code: "extra_cells" }],
    ["Name,Amount,Notes\nA,1,500.00,", { code: "extra_cells" }],
    ["Name,Amount\n,5", { code: "missing_value", field: "name" }],
    ["Name,Amount\nA,n/a", { code: "missing_value", field: "amount" }],
    [`Name,Amount\n${"A".repeat(61)},5`, { code: "text_too_long", maximum: 60 }],
    ["Name,Amount,Frequency\nA,5,Monthly", { code: "missing_value", field: "dueDate" }],
    ["Name,Price,Payment Cycle\nA,5,Every 2 Weeks", { code: "unsupported_frequency" }],
    ["Name,Amount,Direction\nA,5,out", { code: "invalid_direction" }],
    ["Name,Amount,Due,Monthly rate\nA,5,15,250%", { code: "invalid_rate" }],
    ["Name,Amount,Due,Instalments\nA,5,15,2.5", { code: "invalid_integer" }],
    ["Name,Amount,Due,Instalments\nA,500,15,1000", { code: "schedule_out_of_range" }],
    [
      "Name,Amount,Due,Monthly rate,Siloy history\nA,500,2100-12-31,1,2027-01-01 payment 9",
      { code: "schedule_out_of_range" },
    ],
    ["Name,Balance,Status\nA,5,Bayad na", { code: "already_paid" }],
    ["Name,Amount,Balance\nA,5,0.00", { code: "already_paid" }],
    ["Name,Amount\nTotal January,5", { code: "possible_total" }],
    ["Name,Price\nA,RM17", { code: "foreign_currency", currency: "RM" }],
    ["Name,Price\nA,Mex$99", { code: "foreign_currency", currency: "Mex$" }],
    ["Name,Amount,Notes\nRent,8,000", { code: "extra_cells" }],
    ["Name,Amount Due,Balance\nA,1850,14800", { code: "balance_exceeds_amount" }],
    ["Bill,Amount,Balance,Due\nA,1850,14800,8th", { code: "balance_exceeds_amount" }],
    ["Name,Monthly,Due\nA,3000,15/30", { code: "frequency_mismatch" }],
    ["Name,Balance,Monthly,Due\nA,5000,1,15", { code: "too_many_installments" }],
    ["Name,Amount,Due\nA,5,5th & 25th", { code: "invalid_date" }],
    ["Name,Amount,Due\nA,5,1 month", { code: "invalid_date" }],
    ["Name,Amount,Paid?\nA,5,x", { code: "ambiguous_payment" }],
    ["Name,Amount,Status\nA,900,Paid (500)", { code: "ambiguous_payment" }],
    ["Name,Amount,Status\nA,900,Partial", { code: "ambiguous_payment" }],
    ["Name,Amount,Balance,Status\nA,900,600,Paid", { code: "ambiguous_payment" }],
    ["Name,Amount,Bayad,Balance\nA,1000,1200,(200)", { code: "already_paid" }],
    ["Name,Amount,Remarks\nA,5,bayad na po", { code: "already_paid" }],
    ["Name,Amount,Date Paid\nA,5,1/5/2027", { code: "already_paid" }],
    ["Name,Amount,Paid?\nA,5,1", { code: "already_paid" }],
    ["Name,Amount,Status\nA,5,✅", { code: "already_paid" }],
    ["Name,Amount,Payment status\nA,5,paid via GCash", { code: "already_paid" }],
  ])("refuses the row of %j", (text, expected) => {
    expect(parseCsv(text)).toMatchObject({ rows: [], errors: [expected] });
  });

  it.each([
    ["Utang,Halaga,Nabayaran\nA,1000,250", { name: "A", startBalance: 75_000 }],
    ["Pangalan,Utang,Bayad na?\nA,1000,Hindi", { name: "A", startBalance: 100_000 }],
    ["Name,Amount,Due\nTotal gas card,5,2027-02-01", { name: "Total gas card" }],
    ["Name,Amount,Type\nA,5,Pautang", { balanceType: "receivable", category: "personal_loan" }],
    ["Name,Amount,Type\nA,5,Hulugan", { type: "one_time", category: "installment" }],
    ["Name,Amount,Due\nA,5,5th", { type: "one_time", dueDate: "2027-02-05" }],
    ["Name,Amount,Due\nA,5,tuwing katapusan", { type: "recurring", dueDate: "2027-01-31" }],
    ["Name,Amount,Due,Due day\nA,5,2027-02-10,31", { dueDate: "2027-02-10", dueDay: 10 }],
    ["Name,Amount,Due,Bilang ng hulog\nA,600,15,6", { type: "installment", installmentCount: 6 }],
    [
      "Name,Amount,Due,Monthly rate\nA,5,15,2.5%",
      { type: "monthly_interest", interestRatePct: 2.5 },
    ],
    ["Name,Amount,Due,Instalments,Instalments paid\nA,600,15,6,2", { startBalance: 40_000 }],
    ["Name,Amount,Due,Instalments,Balance\nA,600,15,6,400", { priorInstallmentCount: 2 }],
    ["Name,Price,State\nA,5,Disabled", { archived: true }],
    ["Name,Amount\n'=SUM(A1),5", { name: "=SUM(A1)" }],
    ["Name,Amount\nA,P1.5k", { startBalance: 150_000 }],
    ["Name,Balance\nA,66.80000000000001", { startBalance: 6_680 }],
    ["Name,Amount,Interest,Total\nA,1000,200,1200", { startBalance: 120_000 }],
    ["Name,Amount,Remarks\nA,5,paid by Kuya", { startBalance: 500 }],
    ["Name,Utang,Hulog\nA,900,200", { startBalance: 70_000 }],
    ["Name,Amount,Monthly?\nA,5,No", { type: "one_time" }],
    ["Loan,Amount,Due,Frequency\nA,5,20,Monthly", { type: "recurring" }],
    ["Borrower,Amount\nJun,5", { balanceType: "receivable" }],
    ["Lender,Amount,Due\nA,5,every 15th", { type: "one_time", dueDate: "2027-01-15" }],
    ["Name,Amount,Balance,Due\nA,9,6,every 15th", { type: "one_time", startBalance: 600 }],
    ["Bayarin,Halaga,Kailan babayaran\nA,5,5", { type: "recurring", dueDate: "2027-02-05" }],
    ["Name,Amount,Due\nUpa,5,EOM", { type: "recurring", dueDay: 31 }],
    ["Name,Amount,Due\nA,5/mo,Jan 20", { type: "recurring", startBalance: 500 }],
    ["Name,Amount,Due\nA,5,5th & 20th", { frequency: "semi_monthly", dueDate: "2027-01-20" }],
    ["Name,Amount,Due\nA,5,kinsenas katapusan", { dueDate: "2027-01-15", dueDay: 31 }],
    ["Name,Amount,Due\nA,5,5/20", { type: "one_time", dueDate: "2027-05-20" }],
    ["Name,Amount,Due\nA,5,tuwing Lunes", { frequency: "weekly", dueDate: "2027-01-11" }],
    ["Name,Next Payment,Paid By,Price\nTom &amp; Jo&#039;s,,,5", { name: "Tom & Jo's" }],
    [
      "Name,Price,Payment Cycle,Next Payment,State\nA,5,Monthly,2025-03-08,Disabled",
      { archived: true, dueDate: "2027-01-08" },
    ],
  ])("reads %j", (text, fields) => {
    expect(parseCsv(text)).toMatchObject({ rows: [{ fields }], errors: [] });
  });

  it.each([
    ["Paid,", { date: "2027-02-15", amount: 100_000 }],
    [",400", { date: "2027-01-15", amount: 40_000 }],
    [",1200", { date: "2027-01-15", amount: 120_000 }],
  ])("applies the status and balance %j only to a bill's first due", (cells, nextDue) => {
    const text = `Bill,Amount,Frequency,Due,Status,Balance\nRent,1000,Monthly,2027-01-15,${cells}`;
    expect(parseCsv(text).rows).toMatchObject([{ fields: { startBalance: 100_000 }, nextDue }]);
  });

  it("needs the date order only when no other row proves it", () => {
    const text = "Name,Amount,Due date\nA,1,03/04/2027";
    expect(parseCsv(text)).toMatchObject({
      rows: [],
      errors: [{ line: 2, code: "ambiguous_date" }],
      ambiguousDate: "03/04/2027",
    });
    expect(parseCsv(text, { dateOrder: "month-first" }).rows[0].fields.dueDate).toBe("2027-03-04");
    const { rows, ambiguousDate } = parseCsv(`${text}\nB,1,18/02/2027`);
    expect([rows[0].fields.dueDate, ambiguousDate]).toEqual(["2027-04-03", undefined]);
  });
});
