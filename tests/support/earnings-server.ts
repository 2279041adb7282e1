import { randomUUID } from "node:crypto";

import { DAY_MS } from "@/domain/calendar-date";
import { computeBalances } from "@/domain/earnings/balances";

import { FAKE_RECEIPT_PREFIX, FAKE_SIGNATURE_HEADER } from "../../dev/billing/fake-store";
import { FakePushGateway } from "../../dev/functions/fake-push-gateway";
import { createFakeReceiptVerifier } from "../../dev/functions/fake-receipt-verifier";
import { applyAdminAction } from "../../functions/src/earnings/back-office";
import { applyReferral, ensureReferralCode } from "../../functions/src/earnings/referrals";
import { applyStoreNotification, verifyPurchase } from "../../functions/src/earnings/subscriptions";
import {
  adminAuth,
  adminFirestore,
  createUser,
  listDocuments,
  serverDependencies,
} from "./emulator-admin";

export const readDocumentData = async (path) => (await adminFirestore.doc(path).get()).data();

export async function createAdministrator() {
  const user = await createUser();
  await adminAuth.setCustomUserClaims(user.userId, { admin: true });
  return user;
}

/** A new referrer, and the real handlers in-process, on a clock that only `advanceDays` moves. */
export async function createReferralScenario({ commissionAmount = 5_000 } = {}) {
  const startTime = Date.now();
  let currentTime = startTime;
  const getCurrentTime = () => currentTime;
  const dependencies = {
    ...serverDependencies,
    getCurrentTime,
    getCommissionAmount: () => commissionAmount,
    pushGateway: new FakePushGateway(),
    receiptVerifier: createFakeReceiptVerifier(getCurrentTime),
  };
  const [referrer, administrator] = await Promise.all([createUser(), createAdministrator()]);
  const code = await ensureReferralCode(dependencies, referrer.userId);
  const listCommissions = () => listDocuments("commissions", "referrerId", referrer.userId);
  const loadEarnings = async () => ({
    commissions: await listCommissions(),
    payouts: await listDocuments("payouts", "userId", referrer.userId),
  });

  /** Signs a new user up with the code. They have a receipt, which they have not yet claimed. */
  async function referUser(existingUser?) {
    const user = existingUser ?? (await createUser());
    await applyReferral(
      { ...dependencies, getCurrentTime: Date.now },
      { uid: user.userId },
      { code },
    );
    const subscriptionId = randomUUID();
    const receipt = FAKE_RECEIPT_PREFIX + subscriptionId;
    return {
      ...user,
      receipt,
      subscriptionId,
      referralId: (await readDocumentData(`referredUsers/${user.userId}`)).referralId,
      readProfile: () => readDocumentData(`users/${user.userId}`),
      claimReceipt: (claimedReceipt = receipt) =>
        verifyPurchase(dependencies, user.userId, claimedReceipt),
      deliverEvent: (event) =>
        applyStoreNotification(dependencies, {
          headers: { [FAKE_SIGNATURE_HEADER]: "valid" },
          rawBody: Buffer.from(JSON.stringify({ subscriptionId, events: [event] })),
        }),
    };
  }

  return {
    dependencies,
    referrer,
    administrator,
    code,
    startTime,
    referUser,
    listCommissions,
    loadEarnings,
    listReferrals: () => listDocuments("referrals", "referrerId", referrer.userId),
    loadBalances: async () => computeBalances(await loadEarnings()),
    advanceDays: (dayCount) => (currentTime += dayCount * DAY_MS),
    applyAction: (action, targetId, reason?) =>
      applyAdminAction(
        dependencies,
        { uid: administrator.userId, admin: true },
        { action, targetId, reason },
      ),
    async convertUser() {
      const user = await referUser();
      await user.claimReceipt();
      return user;
    },
  };
}
