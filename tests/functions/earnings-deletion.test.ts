import { describe, expect, it } from "vitest";

import {
  anonymizeEarnings,
  assertNoOpenPayout,
} from "../../functions/src/earnings/account-deletion";
import { requestPayout } from "../../functions/src/earnings/request-payout";
import { buildStoreEvents } from "../support/earnings-arbitraries";
import { buildCommission, buildPayout, buildPayoutRequest } from "../support/earnings-records";
import { createReferralScenario, readDocumentData } from "../support/earnings-server";
import {
  adminAuth,
  adminFirestore,
  seedRecords,
  serverDependencies,
} from "../support/emulator-admin";

const COLLECTIONS = [
  "referralCodes",
  "referredUsers",
  "referrals",
  "commissions",
  "payouts",
  "subscriptions",
  "auditEvents",
];

async function deleteEarnings({ userId }) {
  await adminFirestore.runTransaction(async (transaction) => {
    await assertNoOpenPayout(serverDependencies, transaction, userId);
    transaction.set(adminFirestore.doc(`deletedAccounts/${userId}`), {});
  });
  await anonymizeEarnings(serverDependencies, userId);
}

async function expectNoTrace({ userId }) {
  for (const collection of COLLECTIONS) {
    const { docs } = await adminFirestore.collection(collection).get();
    expect(JSON.stringify(docs.map((snapshot) => [snapshot.id, snapshot.data()]))).not.toContain(
      userId,
    );
  }
}

describe("deleting an account", () => {
  it("waits for an open payout, then keeps the referrer's records without their identity", async () => {
    const { dependencies, referrer, referUser, convertUser, applyAction, startTime } =
      await createReferralScenario();
    const [convertedUser, pendingUser] = [await convertUser(), await referUser()];
    const payout = buildPayout({ userId: referrer.userId, status: "processing" });
    await seedRecords({
      commissions: [buildCommission({ referrerId: referrer.userId, amount: 50_000 })],
      payouts: [payout],
    });
    await expect(deleteEarnings(referrer)).rejects.toMatchObject({ reason: "payout_open" });

    await applyAction("payout_rejected", payout.id, "Maria Santos is not the account's name");
    await deleteEarnings(referrer);
    await deleteEarnings(referrer);
    await expectNoTrace(referrer);
    const keptRecords = [
      await readDocumentData(`payouts/${payout.id}`),
      await readDocumentData(`auditEvents/payout_rejected-${payout.id}`),
    ];
    expect(keptRecords).toMatchObject([{ amount: 50_000 }, { amount: 50_000 }]);
    expect(JSON.stringify(keptRecords)).not.toMatch(/Maria|09171234567/);
    await expect(
      requestPayout(dependencies, { uid: referrer.userId }, buildPayoutRequest()),
    ).rejects.toMatchObject({
      reason: "unauthenticated",
    });

    await expect(referUser()).rejects.toMatchObject({ reason: "unknown_code" });
    expect(await pendingUser.claimReceipt()).toEqual({ isPremium: true });
    expect(await readDocumentData(`commissions/${pendingUser.referralId}`)).toBeUndefined();
    await convertedUser.deliverEvent(buildStoreEvents(startTime).earlyRefund);
    expect(await readDocumentData(`commissions/${convertedUser.referralId}`)).toMatchObject({
      status: "void",
    });
  });

  it("lets a refund void the commission after the referred user has gone", async () => {
    const { convertUser, listCommissions, startTime } = await createReferralScenario();
    const user = await convertUser();
    await deleteEarnings(user);
    await adminFirestore.doc(`users/${user.userId}`).delete();
    await expectNoTrace(user);

    await user.deliverEvent(buildStoreEvents(startTime).earlyRefund);
    expect(await listCommissions()).toMatchObject([{ status: "void" }]);
    expect(await user.readProfile()).toBeUndefined();
  });

  it("gives a new account the same subscription, but its referrer no second commission", async () => {
    const { convertUser, referUser, listCommissions } = await createReferralScenario();
    const deletedUser = await convertUser();
    await deleteEarnings(deletedUser);

    const returningUser = await referUser();
    expect(await returningUser.claimReceipt(deletedUser.receipt)).toEqual({ isPremium: true });
    await returningUser.claimReceipt();
    expect(await listCommissions()).toMatchObject([
      { id: deletedUser.referralId, status: "pending" },
    ]);
    expect(await readDocumentData(`referrals/${returningUser.referralId}`)).toMatchObject({
      status: "ineligible",
    });
  });

  it("lets the same address be referred again only until it has earned a commission", async () => {
    const { referUser, listCommissions } = await createReferralScenario();
    const recreateAccount = async ({ userId, email }) => {
      await deleteEarnings({ userId });
      await adminAuth.deleteUser(userId);
      return { email, userId: (await adminAuth.createUser({ email: email.toUpperCase() })).uid };
    };
    const secondAccount = await referUser(await recreateAccount(await referUser()));
    await secondAccount.claimReceipt();

    await expect(referUser(await recreateAccount(secondAccount))).rejects.toMatchObject({
      reason: "previously_referred",
    });
    expect(await listCommissions()).toMatchObject([{ id: secondAccount.referralId }]);
  });
});
