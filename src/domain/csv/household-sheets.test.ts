import { describe, expect, it } from "vitest";

import { parseCsv } from "../../../tests/support/csv";

/** Returns each row as `name balance`, negative for money lent, and each error as `line code`. */
function summarizeSheet(lines, options?) {
  const { rows, errors } = parseCsv(lines.join("\n"), options);
  return [
    ...rows.map(
      ({ fields, remainingAmount }) =>
        `${fields.name} ${remainingAmount / (fields.balanceType === "payable" ? 100 : -100)}`,
    ),
    ...errors.map(({ line = 0, code }) => `${line} ${code}`),
  ];
}

describe("household sheets", () => {
  it.each([
    [
      "headings, subtotals and notes",
      [
        ",,BUDGET NI NANAY,",
        "No.,Particulars,Monthly,Due",
        ",UTILITIES,,",
        "1,Meralco,3000,20th",
        "2,Tubig,500,12",
        ",Utilities total,3500,",
        ",LOANS,,",
        "3,SSS,923,30",
        "4,Tita,,",
        ",Subtotal,923,",
        ",LAHAT,4423,as of Jan 7",
        ",,4423,",
        ",bayaran agad ang Meralco,,",
      ],
      ["Meralco 3000", "Tubig 500", "SSS 923", "9 missing_value"],
    ],
    [
      "names that contain Total",
      ["Name,Amount", "Rent,8000", "Total Gas,1500", "Sum Ting,300", "Total January,9999"],
      ["Rent 8000", "Total Gas 1500", "Sum Ting 300", "5 possible_total"],
    ],
    [
      "tables side by side",
      [
        "UTANG KO,,,MGA PAUTANG,",
        "Kanino,Halaga,,Sino,Halaga",
        "Ate,300,,Jun,800",
        "Total,300,,Tess,150",
      ],
      ["Ate 300", "Jun -800", "Tess -150"],
    ],
    [
      "stacked tables with different columns",
      [
        "Name,Amount,",
        "Meralco,3000,",
        "Loans ni Papa,,",
        "Lender,Paid,Amount",
        "Tala,500,1200",
        "Name,Amount (USD),",
        "Ticket,90,",
      ],
      ["Meralco 3000", "Tala 700", "7 foreign_currency"],
    ],
    [
      "income above the expenses",
      [
        "INCOME",
        "Name,Amount",
        "Papa,25000",
        "FAMILY",
        "Name,Amount",
        "Sweldo ni Yaya,3000",
        "Natira,22000",
      ],
      ["Sweldo ni Yaya 3000", "3 not_a_debt", "7 not_a_debt"],
    ],
    [
      "a running balance of the salary",
      ["Bill,Amount,Balance", "Rent,8000,7000", "Meralco,3000,4000", "Tuition,3500,500"],
      ["Rent 8000", "Meralco 3000", "Tuition 3500"],
    ],
    [
      "a section per month",
      ["Month,Bill,Amount,Due", "January,Meralco,3000,15", "February,Meralco,3100,15"],
      ["Meralco 3000", "3 repeated_bill"],
    ],
    ["a column per month", ["Bill,Jan,Feb,Total", "Meralco,3000,3100,6100"], ["0 missing_columns"]],
  ])("reads %s", (_title, lines, expected) => {
    expect(summarizeSheet(lines)).toEqual(expected);
  });

  it("applies a reassigned column to every table that has its header", () => {
    const lines = ["Name,Amount,Pila", "A,1,2", "Pila,Name,Amount", "3,B,4"];
    expect(summarizeSheet(lines, { mapping: ["name", undefined, "amount"] })).toEqual([
      "A 2",
      "B 3",
    ]);
  });

  it.each([
    [
      "Lender,Loan Amount,Monthly Amortization,Terms,Months Paid,Due\nA,18000,1850,12 mos,4,every 8th",
      185_000,
    ],
    ["Pangalan,Utang,Hulog,Due\nA,14800,1850,tuwing Biyernes", 185_000],
    ["Name,Monthly,Balance,Due\nA,1850,14800,8", 185_000],
    ["Card,Total Amount Due,Minimum Amount Due,Payment Due Date\nA,14800,850,Jan 8", 85_000],
  ])("separates the balance from the next payment in %j", (text, amount) => {
    expect(parseCsv(text).rows).toMatchObject([
      { remainingAmount: 1_480_000, nextDue: { date: "2027-01-08", amount } },
    ]);
  });

  it.each([
    ["Petsa,Pangalan,Halaga\n12/14/26,A,5", undefined],
    ["Petsa,Pangalan,Halaga\n1/14/27,A,5", "2027-01-14"],
    ["Due,Pangalan,Halaga\n12/14/26,A,5", "2026-12-14"],
  ])("distinguishes the date borrowed from a due date in %j", (text, dueDate) => {
    expect(parseCsv(text).rows.map(({ fields }) => fields.dueDate)).toEqual([dueDate]);
  });
});
