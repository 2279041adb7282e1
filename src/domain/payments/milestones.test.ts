import { describe, expect, it } from "vitest";

import { summarizeObligation } from "@/domain/ledger/summary";

import {
  BILL_TERMS,
  TODAY,
  applyChanges,
  createRowContext,
} from "../../../tests/support/row-context";
import { countDebts, findMilestone } from "./milestones";
import { buildPayment } from "./payment-rows";

const toItem = ({ obligation, payments }) => ({
  obligation,
  summary: summarizeObligation(obligation, payments, TODAY, "owner"),
});
const createEarlierBill = (rows) =>
  createRowContext({ ...BILL_TERMS, dueDate: "2027-01-03" }, rows);

function findMilestoneOfPayment(context, amount, otherContexts = []) {
  const paid = applyChanges(context, buildPayment(context, { id: "new", amount, paidOn: TODAY }));
  const contexts = [paid, ...otherContexts];
  return findMilestone(
    {
      obligationId: context.obligation.id,
      previousItems: [context, ...otherContexts].map(toItem),
      items: contexts.map(toItem),
      userId: "owner",
      today: TODAY,
    },
    async (id) => contexts.find(({ obligation }) => obligation.id === id).payments,
  );
}

describe("findMilestone", () => {
  it.each([
    [[], 100, "firstPayment"],
    [[{ amount: 100_000 }], 399_999, undefined],
    [[{ amount: 100_000 }], 400_000, "halfway"],
    [[{ amount: 500_000 }], 100_000, undefined],
  ])("after %j, finds for a payment of %i: %s", async (rows, amount, expected) => {
    expect(await findMilestoneOfPayment(createRowContext({}, rows), amount)).toBe(expected);
  });

  it.each([
    ["paid on its date", { amount: 48_000, paidOn: "2027-01-03" }, "monthOnTime"],
    ["paid a day late", { amount: 48_000, paidOn: "2027-01-04" }, undefined],
    ["partly unpaid", { amount: 47_999, paidOn: "2027-01-03" }, undefined],
  ])("judges the month by another bill that was %s", async (_, row, expected) => {
    expect(
      await findMilestoneOfPayment(createRowContext(BILL_TERMS), 48_000, [
        createEarlierBill([row]),
      ]),
    ).toBe(expected);
  });

  it("finds no on-time month when the payment itself is late", async () => {
    expect(
      await findMilestoneOfPayment(createEarlierBill([{ amount: 1 }]), 47_999),
    ).toBeUndefined();
  });
});

describe("countDebts", () => {
  it("leaves out bills, money lent, and archived and shared debts", () => {
    const excludedFields = [
      BILL_TERMS,
      { balanceType: "receivable" },
      { archived: true },
      { ownerId: "partner" },
    ];
    const contexts = [
      createRowContext({}, [{ amount: 1_000_000 }]),
      createRowContext(),
      ...excludedFields.map((fields) => createRowContext(fields)),
    ];
    expect(countDebts(contexts.map(toItem), "owner")).toEqual({ clearedCount: 1, totalCount: 2 });
  });
});
