import { describe, expect, it } from "vitest";

import { buildCommission, buildPayout } from "../../../tests/support/earnings-records";
import {
  createCommission,
  isRefundedBeforeRelease,
  listReleases,
  releaseCommission,
  settleCommissions,
  voidCommission,
} from "./commissions";

const convertReferral = (conversion) =>
  createCommission(
    { id: "referral", referrerId: "referrer" },
    { amount: 5_000, paidAt: 0, currentTime: 0, recentConversionCount: 0, ...conversion },
  );

describe("a commission", () => {
  it("is released 30 days after the first payment, on the Philippine calendar", () => {
    const commission = convertReferral({ paidAt: Date.parse("2027-01-07T17:00:00Z") });
    const releaseTime = Date.parse("2027-02-06T17:00:00Z");
    expect(commission.availableOn).toBe("2027-02-07");
    expect(releaseCommission(commission, releaseTime - 1).status).toBe("pending");
    expect(releaseCommission(commission, releaseTime).status).toBe("available");
  });

  it("is held from the eleventh conversion of a day, and is then not released", () => {
    expect(convertReferral({ recentConversionCount: 9 }).isHeld).toBe(false);
    const heldCommission = convertReferral({ recentConversionCount: 10 });
    expect(releaseCommission(heldCommission, Infinity)).toMatchObject({
      status: "pending",
      isHeld: true,
    });
  });

  it.each(["void", "paid"])("stays %s when its release time passes", (status) => {
    expect(releaseCommission(buildCommission({ status }), Infinity).status).toBe(status);
  });

  it("counts only a refund made before its release time", () => {
    const commission = convertReferral({});
    const { availableAt } = commission;
    expect(
      isRefundedBeforeRelease(commission, [{ kind: "refund", occurredAt: availableAt - 1 }]),
    ).toBe(true);
    expect(isRefundedBeforeRelease(commission, [{ kind: "refund", occurredAt: availableAt }])).toBe(
      false,
    );
    expect(isRefundedBeforeRelease(commission, [{ kind: "expiry", occurredAt: 1 }])).toBe(false);
  });

  it.each([
    [50_000, "void"],
    [50_001, undefined],
  ])(
    "of ₱50 out of ₱550, with a payout of %i centavos open, is voided to %s",
    (amount, expected) => {
      const commissions = [buildCommission(), buildCommission({ amount: 50_000 })];
      const earnings = { commissions, payouts: [buildPayout({ amount })] };
      expect(voidCommission(commissions[0], earnings)?.status).toBe(expected);
    },
  );
});

describe("settleCommissions", () => {
  it("pays the oldest first and carries a partial cover to the next payout", () => {
    const commissions = [
      buildCommission({ id: "newest", availableAt: 3, amount: 1_000 }),
      buildCommission({ id: "oldest", availableAt: 1, amount: 40_000 }),
      buildCommission({ id: "middle", availableAt: 2, amount: 60_000 }),
    ];
    const payouts = [buildPayout({ status: "sent" }), buildPayout({ status: "processing" })];
    expect(settleCommissions({ commissions, payouts })).toMatchObject([
      { id: "oldest", status: "paid" },
    ]);

    commissions[1].status = "paid";
    payouts[1].status = "sent";
    expect(settleCommissions({ commissions, payouts })).toMatchObject([
      { id: "middle", status: "paid" },
    ]);
  });
});

describe("listReleases", () => {
  it("groups pending commissions by date and lists held ones apart", () => {
    const commissions = [
      { availableOn: "2027-02-09" },
      { availableOn: "2027-02-06", isHeld: true },
      { availableOn: "2027-02-06" },
      { availableOn: "2027-02-06" },
      { availableOn: "2027-02-06", status: "void" },
    ].map((fields) => buildCommission({ status: "pending", ...fields }));
    expect(listReleases(commissions)).toEqual([
      { date: "2027-02-06", isHeld: false, amount: 10_000, commissionCount: 2 },
      { date: "2027-02-06", isHeld: true, amount: 5_000, commissionCount: 1 },
      { date: "2027-02-09", isHeld: false, amount: 5_000, commissionCount: 1 },
    ]);
  });
});
