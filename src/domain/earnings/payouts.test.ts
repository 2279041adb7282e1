import { describe, expect, it } from "vitest";

import { buildPayoutRequest } from "../../../tests/support/earnings-records";
import { findPayoutRefusal, requestPayoutContract } from "./payouts";

describe("findPayoutRefusal", () => {
  it.each([
    [50_000, 50_000, 0, undefined],
    [51_234, 60_000, 0, undefined],
    [49_999, 60_000, 0, "below_minimum"],
    [30_000, 30_000, 0, "below_minimum"],
    [50_000, 30_000, 0, "below_minimum"],
    [60_001, 60_000, 0, "insufficient_balance"],
    [50_000, 0, 50_000, "payout_open"],
  ])(
    "for %i of %i available with %i open is %s",
    (amount, availableAmount, openAmount, expected) => {
      expect(findPayoutRefusal(amount, { availableAmount, openAmount })).toBe(expected);
    },
  );
});

describe("a payout request", () => {
  it.each([
    { amount: 50_000.5 },
    { amount: -50_000 },
    { accountName: "  " },
    { providerName: "x".repeat(61) },
    { accountNumber: 9171234567 },
    { accountNumber: "001234567890" },
    { method: "cash" },
    { id: "../users/a" },
  ])("is invalid with %j", (fields) => {
    expect(requestPayoutContract.request.safeParse(buildPayoutRequest(fields)).success).toBe(false);
  });

  it("carries none of the server's fields", () => {
    const request = buildPayoutRequest();
    expect(
      requestPayoutContract.request.parse({ ...request, status: "sent", userId: "other" }),
    ).toEqual(request);
  });
});
