import { describe, expect, it } from "vitest";

import { createStatementSchema } from "./statement-schema";

const FIELDS = {
  balance: "12,500",
  minimumDue: "850",
  issuedOn: "2027-01-05",
  dueDate: "2027-01-25",
};
const parseFields = (fields) =>
  createStatementSchema("2027-01-07").safeParse({ ...FIELDS, ...fields });

describe("createStatementSchema", () => {
  it("accepts a balance and a minimum of zero", () => {
    expect(parseFields({ balance: "₱0.00", minimumDue: "0" }).data).toMatchObject({
      balance: 0,
      minimumDue: 0,
    });
  });

  it.each([
    ["balance", ""],
    ["balance", "-5"],
    ["minimumDue", "12,500.01"],
    ["issuedOn", "2027-01-08"],
    ["dueDate", "2027-01-04"],
  ])("refuses %s = %j on that field", (name, text) => {
    expect(parseFields({ [name]: text }).error.issues.map(({ path }) => path)).toEqual([[name]]);
  });
});
