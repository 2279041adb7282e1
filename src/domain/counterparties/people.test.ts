import { describe, expect, it } from "vitest";

import { USER_ID, buildAccountView } from "../../../tests/support/account-view";
import { buildObligation, buildPayment } from "../../../tests/support/records";
import { buildPeopleModel, findPerson, getNetDirection, sortPersonItems } from "./people";

const buildDebt = (payee, startBalance, fields = {}) =>
  buildObligation(USER_ID, { payee, startBalance, ...fields });
const buildLoan = (payee, startBalance, fields = {}) =>
  buildDebt(payee, startBalance, { balanceType: "receivable", ...fields });

describe("buildPeopleModel", () => {
  it("nets every spelling of a name under the newest one", () => {
    const debt = buildDebt("tita  NINA", 500_000);
    const { items } = buildAccountView({
      obligations: [debt, buildLoan("Tita Niña", 120_050, { createdAt: debt.createdAt + 1 })],
      payments: [buildPayment(debt, { amount: 100_000 })],
    });
    expect(buildPeopleModel(items, USER_ID).people).toMatchObject([
      { name: "Tita Niña", owedAmount: 400_000, receivableAmount: 120_050, netAmount: -279_950 },
    ]);
  });

  it("counts unnamed money lent, but not unnamed debts, archived items or another owner's", () => {
    const unnamedLoan = buildLoan(undefined, 30_000);
    const { items } = buildAccountView({
      obligations: [
        unnamedLoan,
        buildLoan(undefined, 1, { archived: true }),
        buildDebt(undefined, 2),
        buildLoan("Ben", 200_000),
        buildDebt("Ben", 4, { archived: true }),
        buildDebt("Ben", 8, { ownerId: "partner" }),
      ],
    });
    expect(buildPeopleModel(items, USER_ID)).toMatchObject({
      owedAmount: 0,
      receivableAmount: 230_000,
      people: [{ netAmount: 200_000, items: { length: 2 } }],
      unnamedItems: [{ obligation: unnamedLoan }],
    });
  });

  it("orders overdue people first, then by net amount", () => {
    const { items } = buildAccountView({
      obligations: [
        buildDebt("Ana", 500),
        buildLoan("Ana", 500),
        buildLoan("Ben", 900),
        buildDebt("Cora", 100, { dueDate: "2027-01-06" }),
        buildDebt("Dan", 1_000),
      ],
    });
    expect(
      buildPeopleModel(items, USER_ID).people.map((person) => [
        person.name,
        getNetDirection(person),
      ]),
    ).toEqual([
      ["Cora", "payable"],
      ["Dan", "payable"],
      ["Ben", "receivable"],
      ["Ana", "even"],
    ]);
  });
});

describe("findPerson", () => {
  const { items } = buildAccountView({
    obligations: [
      buildDebt("Ben", 100, { name: "Archived", dueDate: "2026-01-01", archived: true }),
      buildDebt("Ben", 100, { name: "Undated" }),
      buildLoan("Ben", 100, { name: "Dated", dueDate: "2027-03-01" }),
      buildLoan(undefined, 100),
    ],
  });

  it("matches any spelling, with open obligations first", () => {
    const sortedItems = sortPersonItems(findPerson(items, USER_ID, " BEN"));
    expect(sortedItems.map(({ obligation }) => obligation.name)).toEqual([
      "Dated",
      "Undated",
      "Archived",
    ]);
  });

  it.each(["", " ", "Be"])("finds nobody for %j", (payee) => {
    expect(findPerson(items, USER_ID, payee)).toBeUndefined();
  });
});
