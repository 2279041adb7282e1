import * as fc from "fast-check";
import { describe, expect, it } from "vitest";

import { expectConsistentEarnings } from "../../../tests/support/earnings-arbitraries";
import { buildCommission, buildPayout } from "../../../tests/support/earnings-records";
import { computeBalances } from "./balances";
import { applyEarningsChanges, releaseCommission, voidCommission } from "./commissions";
import { findPayoutRefusal, isPayoutOpen } from "./payouts";

const arbitraryEvent = fc.record({
  kind: fc.constantFrom(
    "convert",
    "release",
    "void",
    "refund",
    "request",
    "processing",
    "sent",
    "rejected",
  ),
  index: fc.nat(20),
  amount: fc.integer({ min: 1, max: 150 }).map((value) => value * 997),
});

function planChanges(earnings, { kind, index, amount }) {
  const { commissions, payouts } = earnings;
  if (kind === "convert") return { commissions: [buildCommission({ amount, status: "pending" })] };
  if (kind === "release")
    return { commissions: commissions.map((other) => releaseCommission(other, Infinity)) };
  if (kind === "request")
    return findPayoutRefusal(amount, computeBalances(earnings))
      ? {}
      : { payouts: [buildPayout({ amount })] };
  if (kind !== "void" && kind !== "refund")
    return { payouts: payouts.filter(isPayoutOpen).map((payout) => ({ ...payout, status: kind })) };

  const commission = commissions[index % commissions.length];
  if (!commission) return {};
  const keptCommission =
    kind === "void" ? commission : { ...commission, isRefundUnrecovered: true };
  return { commissions: [voidCommission(commission, earnings) ?? keptCommission] };
}

describe("computeBalances", () => {
  it("subtracts every payout that was not rejected from the released commissions", () => {
    const commissions = Object.entries({
      pending: 5_000,
      available: 90_000,
      paid: 50_000,
      void: 7_000,
    });
    const payouts = Object.entries({ sent: 52_025, processing: 60_000, rejected: 80_000 });
    expect(
      computeBalances({
        commissions: commissions.map(([status, amount]) => buildCommission({ status, amount })),
        payouts: payouts.map(([status, amount]) => buildPayout({ status, amount })),
      }),
    ).toEqual({
      pendingAmount: 5_000,
      availableAmount: 27_975,
      openAmount: 60_000,
      paidAmount: 52_025,
    });
  });

  it("partitions the commissions that are not void, with none negative, in any event order", async () => {
    let paidRunCount = 0;
    await fc.assert(
      fc.asyncProperty(
        fc.array(arbitraryEvent, { minLength: 30, maxLength: 60 }),
        async (events) => {
          let earnings = { commissions: [], payouts: [] };
          for (const event of events) {
            earnings = applyEarningsChanges(earnings, planChanges(earnings, event));
            expectConsistentEarnings(earnings);
          }
          if (computeBalances(earnings).paidAmount > 0) paidRunCount++;
        },
      ),
    );
    expect(paidRunCount).toBeGreaterThan(10);
  });
});
