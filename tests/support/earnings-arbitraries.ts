import * as fc from "fast-check";
import { expect } from "vitest";

import { DAY_MS } from "@/domain/calendar-date";
import { computeBalances } from "@/domain/earnings/balances";

/** Returns the store's events for a subscription whose 30-day periods begin at `startTime`. */
export function buildStoreEvents(startTime) {
  const getTime = (dayCount) => startTime + dayCount * DAY_MS;
  return {
    purchase: { kind: "purchase", periodId: "1", occurredAt: startTime, periodEndsAt: getTime(30) },
    renewal: { kind: "renewal", periodId: "2", occurredAt: getTime(30), periodEndsAt: getTime(60) },
    expiry: { kind: "expiry", periodId: "1", occurredAt: getTime(30) },
    earlyRefund: { kind: "refund", periodId: "1", occurredAt: getTime(29) },
    lateRefund: { kind: "refund", periodId: "2", occurredAt: getTime(35) },
  };
}

/** Every value of `values`, some of them twice, in any order. */
export function createDeliveriesArbitrary(values) {
  return fc.subarray(values).chain((repeatedValues) => {
    const deliveries = [...values, ...repeatedValues];
    return fc.shuffledSubarray(deliveries, { minLength: deliveries.length });
  });
}

const sumAmounts = (records) => records.reduce((total, { amount }) => total + amount, 0);

export function expectConsistentEarnings({ commissions, payouts }) {
  const balances = computeBalances({ commissions, payouts });
  const { pendingAmount, availableAmount, openAmount, paidAmount } = balances;
  expect(pendingAmount + availableAmount + openAmount + paidAmount).toBe(
    sumAmounts(commissions.filter(({ status }) => status !== "void")),
  );
  expect(Math.min(...Object.values(balances))).toBeGreaterThanOrEqual(0);
  expect(
    commissions.filter(
      ({ isRefundUnrecovered, amount }) => isRefundUnrecovered && amount <= availableAmount,
    ),
  ).toEqual([]);
  expect(sumAmounts(commissions.filter(({ status }) => status === "paid"))).toBeLessThanOrEqual(
    paidAmount,
  );
  expect(
    payouts.filter(({ status }) => status === "requested" || status === "processing").length,
  ).toBeLessThanOrEqual(1);
}
