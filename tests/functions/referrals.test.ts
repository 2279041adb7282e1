import { describe, expect, it } from "vitest";

import { applyReferralContract, getReferralProgramContract } from "@/domain/earnings/callables";

import { FAKE_RECEIPT_PREFIX } from "../../dev/billing/fake-store";
import { applyReferral, ensureReferralCode } from "../../functions/src/earnings/referrals";
import { verifyPurchase } from "../../functions/src/earnings/subscriptions";
import { createReferralScenario, readDocumentData } from "../support/earnings-server";
import { createUser, generateCredentials, listDocuments } from "../support/emulator-admin";
import { connectClient } from "../support/emulator-client";

describe("referral codes", () => {
  it("are created once on first need, also before the profile has synced", async () => {
    const { auth, callFunction } = await connectClient();
    const { email, password } = generateCredentials();
    const { userId } = await auth.signUp(email, password);
    const [program, repeatedProgram] = await Promise.all([
      callFunction(getReferralProgramContract, {}),
      callFunction(getReferralProgramContract, {}),
    ]);

    expect(program).toEqual({
      referralCode: expect.stringMatching(/^[A-Z2-9]{8}$/),
      commissionAmount: 5_000,
    });
    expect(repeatedProgram).toEqual(program);
    expect(await listDocuments("referralCodes", "userId", userId)).toHaveLength(1);
    expect(await readDocumentData(`users/${userId}`)).toMatchObject({
      referralCode: program.referralCode,
      syncedAt: expect.anything(),
    });
  });

  it("are drawn again after a collision", async () => {
    const { dependencies, code, referrer } = await createReferralScenario();
    const unusedCode = [...code].reverse().join("");
    const candidates = [code, unusedCode];
    const { userId } = await createUser();
    expect(await ensureReferralCode(dependencies, userId, () => candidates.shift())).toBe(
      unusedCode,
    );
    expect(await readDocumentData(`referralCodes/${code}`)).toEqual({ userId: referrer.userId });
  });
});

describe("applyReferral", () => {
  it("takes any letter case, and a retry adds no second referral", async () => {
    const { code, listReferrals } = await createReferralScenario();
    const user = await createUser();
    const { callFunction } = await connectClient(user);
    await callFunction(applyReferralContract, { code: code.toLowerCase() });
    await callFunction(applyReferralContract, { code });

    expect(await listReferrals()).toMatchObject([{ status: "signed_up" }]);
    expect(await readDocumentData(`users/${user.userId}`)).toMatchObject({
      referredByCode: code,
      displayName: "Maria",
      updatedAt: 1,
    });
  });

  it("names the reason of each refusal and records nothing", async () => {
    const { dependencies, code, referrer, listReferrals, advanceDays } =
      await createReferralScenario();
    const expectRefusal = ({ userId }, reason, enteredCode = code) =>
      expect(
        applyReferral(dependencies, { uid: userId }, { code: enteredCode }),
      ).rejects.toMatchObject({ reason });
    const [user, subscriber] = await Promise.all([createUser(), createUser()]);
    await verifyPurchase(dependencies, subscriber.userId, FAKE_RECEIPT_PREFIX + subscriber.userId);

    await expectRefusal(user, "unknown_code", "ZZZZZZZZ");
    await expectRefusal(referrer, "own_code");
    await expectRefusal(subscriber, "already_purchased");
    await expectRefusal(await (await createReferralScenario()).referUser(), "already_referred");
    advanceDays(25 / 24);
    await expectRefusal(user, "window_closed");
    expect(await listReferrals()).toEqual([]);

    advanceDays(-2 / 24);
    await applyReferral(dependencies, { uid: user.userId }, { code });
    expect(await listReferrals()).toHaveLength(1);
  });

  it("keeps the referred user's identity out of everything that the referrer can read", async () => {
    const { convertUser, listReferrals, listCommissions, referrer } =
      await createReferralScenario();
    const { userId, email, subscriptionId } = await convertUser();
    const records = [...(await listReferrals()), ...(await listCommissions())];
    expect(records).toHaveLength(2);
    const readableText = JSON.stringify([
      records,
      await readDocumentData(`users/${referrer.userId}`),
    ]);
    for (const identifier of [userId, email, subscriptionId])
      expect(readableText).not.toContain(identifier);
  });
});
