import { randomUUID } from "node:crypto";

import { describe, expect, it, onTestFinished, vi } from "vitest";

import { verifyPurchaseContract } from "@/domain/earnings/callables";
import { FUNCTIONS_REGION } from "@/domain/functions-region";

import { FAKE_SIGNATURE_HEADER } from "../../dev/billing/fake-store";
import {
  expireLapsedSubscriptions,
  releaseDueCommissions,
} from "../../functions/src/earnings/scheduled-jobs";
import { TEST_ENDPOINTS } from "../../scripts/lib/endpoints";
import { buildStoreEvents } from "../support/earnings-arbitraries";
import { buildCommission, buildPayout } from "../support/earnings-records";
import { createReferralScenario, readDocumentData } from "../support/earnings-server";
import {
  adminFirestore,
  listDocuments,
  seedRecords,
  serverDependencies,
} from "../support/emulator-admin";
import { connectClient } from "../support/emulator-client";

vi.mock("firebase-functions/logger");

const { host, ports, projectId } = TEST_ENDPOINTS;
const NOTIFICATION_URL = `http://${host}:${ports.functions}/${projectId}/${FUNCTIONS_REGION}/receiveStoreNotification`;

describe("a subscription", () => {
  it("is bought through the callable and refunded through the HTTP function", async () => {
    const { referUser, listCommissions, listReferrals, startTime } = await createReferralScenario();
    const user = await referUser();
    const { callFunction } = await connectClient(user);
    await expect(
      callFunction(verifyPurchaseContract, { receipt: "unknown" }),
    ).rejects.toMatchObject({
      reason: "invalid_receipt",
    });
    expect(await callFunction(verifyPurchaseContract, { receipt: user.receipt })).toEqual({
      isPremium: true,
    });
    expect(await listReferrals()).toMatchObject([{ status: "converted" }]);

    const postRefund = async (headers) => {
      const events = [buildStoreEvents(startTime).earlyRefund];
      const response = await fetch(NOTIFICATION_URL, {
        method: "POST",
        headers: { "content-type": "application/json", ...headers },
        body: JSON.stringify({ subscriptionId: user.subscriptionId, events }),
      });
      return response.status;
    };
    expect((await fetch(NOTIFICATION_URL)).status).toBe(405);
    expect(await postRefund({})).toBe(403);
    expect(await listCommissions()).toMatchObject([{ status: "pending", amount: 5_000 }]);
    expect(await postRefund({ [FAKE_SIGNATURE_HEADER]: "valid" })).toBe(200);
    expect(await listCommissions()).toMatchObject([{ status: "void" }]);
    expect((await user.readProfile()).isPremium).toBe(false);
  });

  it("belongs to one account, even when two claim it at once", async () => {
    const { referUser, listCommissions } = await createReferralScenario();
    const users = [await referUser(), await referUser()];
    const results = await Promise.allSettled(
      users.map((user) => user.claimReceipt(users[0].receipt)),
    );

    expect(results.flatMap(({ reason }) => reason?.reason ?? [])).toEqual(["receipt_claimed"]);
    const profiles = await Promise.all(users.map((user) => user.readProfile()));
    expect(profiles.filter(({ isPremium }) => isPremium)).toHaveLength(1);
    expect(await listCommissions()).toHaveLength(1);
  });

  it("earns one commission across repeats, renewals and a second subscription", async () => {
    const { convertUser, listCommissions, startTime, advanceDays } = await createReferralScenario();
    const events = buildStoreEvents(startTime);
    const user = await convertUser();
    const [expectedCommissions, expectedProfile] = [
      await listCommissions(),
      await user.readProfile(),
    ];

    advanceDays(31);
    await user.claimReceipt();
    await user.deliverEvent(events.renewal);
    await user.deliverEvent(events.expiry);
    await user.claimReceipt(`${user.receipt}-second`);
    await user.deliverEvent(events.lateRefund);
    expect(await listCommissions()).toEqual(expectedCommissions);
    expect(await user.readProfile()).toEqual(expectedProfile);
  });

  it("lapses on expiry, or by schedule when the store never reports it", async () => {
    const { dependencies, convertUser, startTime, advanceDays } = await createReferralScenario();
    const [reportedUser, unreportedUser] = [await convertUser(), await convertUser()];
    advanceDays(30);
    await reportedUser.deliverEvent(buildStoreEvents(startTime).expiry);
    await expireLapsedSubscriptions(dependencies);
    expect(await reportedUser.claimReceipt()).toEqual({ isPremium: false });
    expect(await reportedUser.readProfile()).not.toHaveProperty("premiumSince");
    expect((await unreportedUser.readProfile()).isPremium).toBe(true);

    advanceDays(3);
    await expireLapsedSubscriptions(dependencies);
    expect((await unreportedUser.readProfile()).isPremium).toBe(false);
  });

  it("voids a released commission on a delayed refund, as soon as the balance covers it", async () => {
    const scenario = await createReferralScenario({ commissionAmount: 50_000 });
    const { dependencies, convertUser, applyAction, advanceDays, loadBalances } = scenario;
    const { userId } = scenario.referrer;
    const { earlyRefund } = buildStoreEvents(scenario.startTime);
    const users = [await convertUser(), await convertUser(), await convertUser()];
    const payouts = [buildPayout({ userId, amount: 100_000 }), buildPayout({ userId })];
    const releaseTime = advanceDays(30);
    await releaseDueCommissions(dependencies);
    await seedRecords({ payouts: [payouts[0]] });

    await users[0].deliverEvent(earlyRefund);
    await users[1].deliverEvent(earlyRefund);
    advanceDays(1);
    await users[1].deliverEvent(earlyRefund);
    expect(await loadBalances()).toMatchObject({ availableAmount: 0, openAmount: 100_000 });
    expect(await listDocuments("auditEvents", "userId", userId)).toMatchObject([
      { action: "refund_unrecovered", targetId: users[1].referralId, createdAt: releaseTime },
    ]);
    await expect(applyAction("payout_processing", payouts[0].id)).rejects.toMatchObject({
      reason: "payout_unfunded",
    });
    await applyAction("payout_rejected", payouts[0].id, "A referral was refunded");
    expect(await loadBalances()).toMatchObject({ availableAmount: 50_000, openAmount: 0 });

    await seedRecords({ payouts: [payouts[1]] });
    await applyAction("payout_sent", payouts[1].id);
    await users[2].deliverEvent(earlyRefund);
    const { referralId } = await convertUser();
    advanceDays(30);
    await releaseDueCommissions(dependencies);
    expect(await loadBalances()).toMatchObject({ availableAmount: 0, paidAmount: 50_000 });
    expect(
      (await scenario.listCommissions()).filter(({ status }) => status !== "void"),
    ).toMatchObject([{ id: referralId, status: "paid" }]);
  });
});

describe("releaseDueCommissions", () => {
  it("releases the commissions behind a page of invalid ones, and fails the run", async () => {
    const dueFields = { status: "pending", isHeld: false, availableAt: 1 };
    const invalidIds = Array.from({ length: 50 }, (_, index) => `invalid-${index}`);
    const commission = buildCommission({ ...dueFields, referrerId: randomUUID(), availableAt: 2 });
    await seedRecords({
      commissions: [commission, ...invalidIds.map((id) => ({ ...dueFields, id }))],
    });
    onTestFinished(async () => {
      await Promise.all(invalidIds.map((id) => adminFirestore.doc(`commissions/${id}`).delete()));
    });

    await expect(
      releaseDueCommissions({ ...serverDependencies, getCurrentTime: () => 2 }),
    ).rejects.toThrow("failureCount = 50");
    expect(await readDocumentData(`commissions/${commission.id}`)).toMatchObject({
      status: "available",
    });
  });
});

describe("the production functions", () => {
  it("refuse the fake store's receipt and notification", async () => {
    // The Admin SDK is initialised once per process, so only the entry's choice of verifier is kept.
    vi.doMock("../../functions/src/dependencies", () => ({
      createDependencies: (receiptVerifier) => ({ ...serverDependencies, receiptVerifier }),
    }));
    const { verifyPurchase, receiveStoreNotification } = await import("../../functions/src/index");
    const { referUser, listCommissions, startTime } = await createReferralScenario();
    const { userId, receipt, subscriptionId, readProfile } = await referUser();

    await expect(
      verifyPurchase.run({ auth: { uid: userId, token: {} }, data: { receipt } }),
    ).rejects.toMatchObject({ details: { reason: "invalid_receipt" } });
    const response = { sendStatus: vi.fn() };
    const update = { subscriptionId, events: [buildStoreEvents(startTime).purchase] };
    await receiveStoreNotification(
      {
        method: "POST",
        headers: { [FAKE_SIGNATURE_HEADER]: "valid" },
        rawBody: Buffer.from(JSON.stringify(update)),
      },
      response,
    );
    expect(response.sendStatus).toHaveBeenCalledWith(403);
    expect(await readProfile()).not.toHaveProperty("isPremium");
    expect(await listCommissions()).toEqual([]);
  });
});
