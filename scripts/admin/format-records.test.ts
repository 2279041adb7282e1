import Papa from "papaparse";
import { describe, expect, it } from "vitest";

import { PAID_AT, buildPayout } from "../../tests/support/earnings-records";
import { formatRecords } from "./format-records";

describe("formatRecords", () => {
  it("keeps formulas and account numbers as text in CSV, oldest first", () => {
    const payouts = [
      buildPayout({
        accountName: '=SUM(1,"2")\nSantos',
        providerName: "@Maya",
        amount: 99_999_999_999,
      }),
      buildPayout({
        accountName: "Peña, Jose",
        accountNumber: "00123456789012345678",
        requestedAt: PAID_AT - 60_000,
      }),
    ];
    expect(
      Papa.parse(formatRecords("payouts", payouts, true), { header: true }).data,
    ).toMatchObject([
      {
        time: "2027-01-07 09:59",
        account_name: "Peña, Jose",
        account_number: "'00123456789012345678",
        amount: "500.00",
      },
      {
        account_name: '\'=SUM(1,"2")\nSantos',
        provider: "'@Maya",
        account_number: "'09171234567",
        amount: "999999999.99",
      },
    ]);
  });

  it("aligns a table and keeps control characters from the terminal", () => {
    const payout = buildPayout({ accountName: "Maria\n\u001b[2J" });
    const [header, ...rows] = formatRecords("payouts", [payout], false).split("\n");
    expect(rows).toEqual([expect.stringContaining("Maria\\u{a}\\u{1b}[2J")]);
    expect(rows[0].indexOf("09171234567")).toBe(header.indexOf("account_number"));
  });
});
