import { describe, expect, it } from "vitest";

import { requestPayoutContract } from "@/domain/earnings/payouts";

import { requestPayout } from "../../functions/src/earnings/request-payout";
import { buildCommission, buildPayout, buildPayoutRequest } from "../support/earnings-records";
import {
  createUser,
  listDocuments,
  seedRecords,
  serverDependencies,
} from "../support/emulator-admin";
import { connectClient } from "../support/emulator-client";

async function createReferrer(availableAmount) {
  const user = await createUser();
  const referrerId = user.userId;
  await seedRecords({
    commissions: [
      buildCommission({ referrerId, amount: availableAmount }),
      buildCommission({ referrerId, amount: 900_000, status: "pending", isHeld: true }),
    ],
  });
  const { callFunction } = await connectClient(user);
  return {
    ...user,
    submitRequest: (request) => callFunction(requestPayoutContract, request),
    listPayouts: () => listDocuments("payouts", "userId", referrerId),
  };
}

describe("requestPayout", () => {
  // The emulator runs two calls at a time, so only the in-process handler makes all 20 contend.
  it.each(["callable", "handler"])(
    "lets exactly one of 20 concurrent requests to the %s succeed",
    async (entryPoint) => {
      const { userId, submitRequest, listPayouts } = await createReferrer(20 * 50_000);
      const results = await Promise.allSettled(
        Array.from({ length: 20 }, () =>
          entryPoint === "callable"
            ? submitRequest(buildPayoutRequest())
            : requestPayout(serverDependencies, { uid: userId }, buildPayoutRequest()),
        ),
      );
      const failures = results.filter(({ status }) => status === "rejected");
      expect(failures.map(({ reason }) => reason.reason ?? reason)).toEqual(
        Array(19).fill("payout_open"),
      );
      expect(await listPayouts()).toHaveLength(1);
    },
  );

  it("enforces the minimum, the balance, a valid account and one open payout", async () => {
    const { submitRequest, listPayouts } = await createReferrer(120_000);
    const expectRefusal = (fields, reason) =>
      expect(submitRequest(buildPayoutRequest(fields))).rejects.toMatchObject({ reason });
    await expectRefusal({ amount: 49_999 }, "below_minimum");
    await expectRefusal({ amount: 120_001 }, "insufficient_balance");
    await expectRefusal({ accountNumber: "12345" }, "invalid_request");
    expect(await listPayouts()).toEqual([]);

    await submitRequest(buildPayoutRequest({ amount: 51_234, accountNumber: "+63 917 123 4567" }));
    await expectRefusal({}, "payout_open");
    expect(await listPayouts()).toMatchObject([
      { status: "requested", amount: 51_234, accountNumber: "09171234567" },
    ]);
  });

  it("answers a retry with the same payout, and never overwrites one", async () => {
    const { userId, submitRequest, listPayouts } = await createReferrer(200_000);
    const otherUserPayout = buildPayout();
    const sentPayout = buildPayout({ userId, status: "sent" });
    await seedRecords({ payouts: [otherUserPayout, sentPayout] });

    expect(await submitRequest(buildPayoutRequest({ id: sentPayout.id }))).toEqual(sentPayout);
    for (const { id } of [otherUserPayout, sentPayout]) {
      await expect(submitRequest(buildPayoutRequest({ id, amount: 60_000 }))).rejects.toMatchObject(
        {
          reason: "invalid_request",
        },
      );
    }
    const request = buildPayoutRequest();
    expect(await submitRequest(request)).toEqual(await submitRequest(request));
    expect(await listPayouts()).toHaveLength(2);
  });
});
