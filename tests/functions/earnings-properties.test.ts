import * as fc from "fast-check";
import { describe, expect, it } from "vitest";

import { CallableError } from "@/domain/callable-contract";
import { isPayoutOpen } from "@/domain/earnings/payouts";

import { requestPayout } from "../../functions/src/earnings/request-payout";
import { releaseDueCommissions } from "../../functions/src/earnings/scheduled-jobs";
import {
  buildStoreEvents,
  createDeliveriesArbitrary,
  expectConsistentEarnings,
} from "../support/earnings-arbitraries";
import { buildPayoutRequest } from "../support/earnings-records";
import { createReferralScenario } from "../support/earnings-server";

describe("the handlers, in any event order and with repeats", () => {
  it.each([
    [["claim", "purchase", "expiry", "renewal"], true, "pending"],
    [["claim", "purchase", "earlyRefund"], false, "void"],
  ])("turn %j into isPremium = %s and one %s commission", async (names, isPremium, status) => {
    const property = fc.asyncProperty(createDeliveriesArbitrary(names), async (deliveries) => {
      const { referUser, listCommissions, listReferrals, startTime } =
        await createReferralScenario();
      const user = await referUser();
      for (const name of deliveries)
        await (name === "claim"
          ? user.claimReceipt()
          : user.deliverEvent(buildStoreEvents(startTime)[name]));

      expect((await user.readProfile()).isPremium ?? false).toBe(isPremium);
      expect(await listReferrals()).toMatchObject([{ status: "converted" }]);
      expect(await listCommissions()).toMatchObject([{ status }]);
    });
    await fc.assert(property, { numRuns: 8 });
  });

  it("keep pending + available + open + paid equal to the commissions not void", async () => {
    const names =
      "convert release release refund void ineligible request request request processing sent sent rejected";
    const payoutStatuses = new Set();
    const property = fc.asyncProperty(
      createDeliveriesArbitrary(names.split(" ")),
      async (deliveries) => {
        const scenario = await createReferralScenario({ commissionAmount: 60_000 });
        const { dependencies, referrer, convertUser, applyAction, loadEarnings } = scenario;
        const users = [await convertUser(), await convertUser(), await convertUser()];
        scenario.advanceDays(30);
        await releaseDueCommissions(dependencies);
        const markPayout = async (action, reason?) =>
          applyAction(
            action,
            (await loadEarnings()).payouts.find(isPayoutOpen)?.id ?? "none",
            reason,
          );
        const operations = {
          convert: convertUser,
          release: () => scenario.advanceDays(30) && releaseDueCommissions(dependencies),
          refund: () => users[0].deliverEvent(buildStoreEvents(scenario.startTime).earlyRefund),
          void: () => applyAction("commission_voided", users[1].referralId, "Duplicate"),
          ineligible: () => applyAction("referral_ineligible", users[2].referralId, "Duplicate"),
          request: () =>
            requestPayout(
              dependencies,
              { uid: referrer.userId },
              buildPayoutRequest({ amount: 55_555 }),
            ),
          processing: () => markPayout("payout_processing"),
          sent: () => markPayout("payout_sent"),
          rejected: () => markPayout("payout_rejected", "Wrong name"),
        };
        for (const name of deliveries) {
          await operations[name]().catch((error) => expect(error).toBeInstanceOf(CallableError));
          const earnings = await loadEarnings();
          expectConsistentEarnings(earnings);
          earnings.payouts.forEach(({ status }) => payoutStatuses.add(status));
        }
      },
    );
    await fc.assert(property, { numRuns: 8 });
    expect(payoutStatuses).toContain("sent");
  });
});
