import {
  deleteDoc,
  doc,
  getCountFromServer,
  runTransaction,
  setDoc,
  setLogLevel,
} from "firebase/firestore";
import { describe, expect, it } from "vitest";

import { createFirestoreEarningsGateway } from "@/services/earnings/firestore-earnings-gateway";
import { PermissionDeniedError } from "@/services/remote-database";

import { buildPayout } from "../support/earnings-records";
import { createReferralScenario } from "../support/earnings-server";
import { adminFirestore, createUser, seedRecords } from "../support/emulator-admin";
import { connectClient } from "../support/emulator-client";

// The SDK logs every denied write.
setLogLevel("silent");

const expectDenied = (request) =>
  expect(request).rejects.toMatchObject({ code: "permission-denied" });
/** Reads without a listener, which can stall under Node. Throwing skips the commit, which needs write access. */
const readDocument = (reference) =>
  runTransaction(reference.firestore, async (transaction) => {
    throw await transaction.get(reference);
  }).catch((result) => (result instanceof Error ? Promise.reject(result) : result.data()));

describe("the rules of earnings", () => {
  it("let only the referrer read their records, and no client write any", async () => {
    const { referrer, administrator, code, convertUser, applyAction } =
      await createReferralScenario();
    const referredUser = await convertUser();
    const payout = buildPayout({ userId: referrer.userId });
    await seedRecords({ payouts: [payout] });
    await applyAction("payout_processing", payout.id);
    const subscriptions = adminFirestore
      .collection("subscriptions")
      .where("userId", "==", referredUser.userId);
    const referrerPaths = [
      `referrals/${referredUser.referralId}`,
      `commissions/${referredUser.referralId}`,
      `payouts/${payout.id}`,
    ];
    const serverPaths = [
      `referralCodes/${code}`,
      `referredUsers/${referredUser.userId}`,
      `auditEvents/payout_processing-${payout.id}`,
      (await subscriptions.get()).docs[0].ref.path,
    ];

    for (const user of [referrer, referredUser, administrator, undefined]) {
      const { firestore } = (await connectClient(user)).firebase;
      const ownerFields = { userId: user?.userId, referrerId: user?.userId };
      for (const path of [...referrerPaths, ...serverPaths]) {
        const reference = doc(firestore, path);
        if (user === referrer && referrerPaths.includes(path))
          expect(await readDocument(reference)).toMatchObject({ id: reference.id });
        else await expectDenied(readDocument(reference));
        await expectDenied(getCountFromServer(reference.parent));
        await expectDenied(setDoc(doc(reference.parent), ownerFields));
        await expectDenied(setDoc(reference, { status: "available" }, { merge: true }));
        await expectDenied(deleteDoc(reference));
      }
      const counts = createFirestoreEarningsGateway(firestore).countReferrals(referrer.userId);
      if (user === referrer)
        expect(await counts).toEqual({ signedUpCount: 1, convertedCount: 1, pendingCount: 0 });
      else await expectDenied(counts);
    }
  });

  it("let a user write none of the server's fields of their profile", async () => {
    const user = await createUser();
    const { database } = await connectClient(user);
    const key = { collection: "users", id: user.userId };
    const writeProfile = (fields) => database.runTransaction([key], () => [{ ...key, fields }]);
    await writeProfile({ displayName: "Ana" });
    for (const fields of [
      { isPremium: true },
      { premiumSince: 1 },
      { referralCode: "ABCD2345" },
      { referredByCode: "ABCD2345" },
      { admin: true },
    ])
      await expect(writeProfile(fields)).rejects.toBeInstanceOf(PermissionDeniedError);
  });
});
