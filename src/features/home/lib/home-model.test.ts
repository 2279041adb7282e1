import { describe, expect, it } from "vitest";

import { summarizeObligation } from "@/domain/ledger/summary";

import { buildBudgetEntry, buildObligation, buildPayment } from "../../../../tests/support/records";
import { buildHomeModel } from "./home-model";

const userId = "maria";
const today = "2027-01-07";

function buildItem(fields, ...rows) {
  const obligation = buildObligation(userId, fields);
  return {
    obligation,
    summary: summarizeObligation(
      obligation,
      rows.map((row) => buildPayment(obligation, row)),
      today,
      userId,
    ),
  };
}

const buildModel = (items, budgetEntries = []) =>
  buildHomeModel({ items, budgetEntries, userId, today });

describe("buildHomeModel", () => {
  it("keeps money lent, shared and archived debts out of total owed", () => {
    const { totals, nextDues } = buildModel([
      buildItem({ name: "Own", dueDate: "2027-01-20" }, {}, { paidOn: "2026-12-31" }),
      buildItem({ name: "Lent", dueDate: "2027-01-10", balanceType: "receivable" }, {}),
      buildItem(
        { name: "Shared", dueDate: "2027-01-15", ownerId: "jose" },
        { recordedBy: userId, amount: 5 },
        {},
      ),
      buildItem({ name: "Archived", dueDate: "2027-01-08", archived: true }),
    ]);
    expect(totals).toMatchObject({
      owedAmount: 800_000,
      paidThisMonthAmount: 100_005,
      receivableAmount: 900_000,
      sharedOwedAmount: 899_995,
    });
    expect(nextDues.map((due) => due.item.obligation.name)).toEqual(["Shared", "Own"]);
  });

  it("lists the five earliest dues", () => {
    const items = [19, 12, 28, 11, 25, 14, 10].map((day) =>
      buildItem({ dueDate: `2027-01-${day}` }),
    );
    expect(buildModel(items).nextDues.map((due) => due.date.slice(8))).toEqual([
      "10",
      "11",
      "12",
      "14",
      "19",
    ]);
  });

  it.each([
    [[{ dueDate: "2027-01-05" }], { kind: "overdue", count: 2, amount: 1_000_000 }],
    [
      [{ dueDate: "2027-01-05" }, { name: "Oldest", dueDate: "2027-01-01" }],
      { kind: "severalOverdue", count: 2, amount: 2_000_000, name: "Oldest" },
    ],
    [[{ dueDate: today }], { kind: "dueToday" }],
    [[{ dueDate: "2027-01-10" }], { kind: "dueSoon" }],
    [[{ dueDate: "2027-01-11" }], { kind: "onTrack" }],
    [[{}], { kind: "undated", amount: 1_000_000 }],
    [[{ archived: true }], { kind: "settled" }],
  ])("states the most urgent fact for %j", (fieldSets, expectedLine) => {
    expect(buildModel(fieldSets.map((fields) => buildItem(fields))).birdLine).toMatchObject(
      expectedLine,
    );
  });

  it("warns of a pay period that its income does not cover", () => {
    const model = buildModel(
      [buildItem({ dueDate: "2027-01-20", startBalance: 2_500_000 })],
      [buildBudgetEntry(userId)],
    );
    expect(model.birdLine).toEqual({ kind: "shortfall", amount: 500_000, date: "2027-01-15" });
  });
});
