import * as fc from "fast-check";
import { describe, expect, it } from "vitest";

import { expectConsistentEarnings } from "../../../tests/support/earnings-arbitraries";
import { buildCommission, buildPayout } from "../../../tests/support/earnings-records";
import { computeBalances } from "./balances";
import { releaseCommission, settleCommissions, voidCommission } from "./commissions";
import { findPayoutRefusal, isPayoutOpen } from "./payouts";

const arbitraryEvent = fc.record({
  kind: fc.constantFrom("convert", "release", "void", "request", "processing", "sent", "rejected"),
  index: fc.nat(20),
  amount: fc.integer({ min: 1, max: 150 }).map((value) => value * 997),
});

function applyEvent(earnings, { kind, index, amount }) {
  const { commissions, payouts } = earnings;
  const commission = commissions[index % commissions.length];
  if (kind === "convert") commissions.push(buildCommission({ amount, status: "pending" }));
  else if (kind === "release")
    earnings.commissions = commissions.map((other) => releaseCommission(other, Infinity));
  else if (kind === "void") {
    if (commission) Object.assign(commission, voidCommission(commission, earnings));
  } else if (kind === "request") {
    if (!findPayoutRefusal(amount, computeBalances(earnings)))
      payouts.push(buildPayout({ amount }));
  } else if (payouts.some(isPayoutOpen)) {
    payouts.find(isPayoutOpen).status = kind;
    for (const paidCommission of settleCommissions(earnings))
      commissions[commissions.findIndex(({ id }) => id === paidCommission.id)] = paidCommission;
  }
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
          const earnings = { commissions: [], payouts: [] };
          for (const event of events) {
            applyEvent(earnings, event);
            expectConsistentEarnings(earnings);
          }
          if (computeBalances(earnings).paidAmount > 0) paidRunCount++;
        },
      ),
    );
    expect(paidRunCount).toBeGreaterThan(10);
  });
});
