import { expect, it } from "vitest";

import { createFirestoreEarningsGateway } from "@/services/earnings/firestore-earnings-gateway";

import { createReferralScenario } from "../support/earnings-server";
import { connectClient } from "../support/emulator-client";

it("lets only the referrer count the referrals that the functions wrote", async () => {
  const { referrer, convertUser } = await createReferralScenario();
  const referredUser = await convertUser();
  const countReferrals = async (caller) => {
    const { firestore } = (await connectClient(caller)).firebase;
    return createFirestoreEarningsGateway(firestore).countReferrals(referrer.userId);
  };
  expect(await countReferrals(referrer)).toEqual({
    signedUpCount: 1,
    convertedCount: 1,
    pendingCount: 0,
  });
  await expect(countReferrals(referredUser)).rejects.toMatchObject({ code: "permission-denied" });
});
