import { randomUUID } from "node:crypto";

import { createCommission } from "@/domain/earnings/commissions";

export const PAID_AT = Date.parse("2027-01-07T10:00:00+08:00");

/** A released commission of ₱50. */
export function buildCommission({ id = randomUUID(), referrerId = "referrer", ...fields } = {}) {
  const conversion = { amount: 5_000, paidAt: PAID_AT, currentTime: 0, recentConversionCount: 0 };
  return { ...createCommission({ id, referrerId }, conversion), status: "available", ...fields };
}

export function buildPayoutRequest(fields = {}) {
  return {
    id: randomUUID(),
    method: "mobile_wallet",
    providerName: "GCash",
    accountName: "Maria Santos",
    accountNumber: "09171234567",
    amount: 50_000,
    ...fields,
  };
}

export function buildPayout(fields = {}) {
  return {
    ...buildPayoutRequest(),
    userId: "referrer",
    status: "requested",
    requestedAt: PAID_AT,
    ...fields,
  };
}
