import { onRequest } from "firebase-functions/https";
import { defineInt } from "firebase-functions/params";
import { onSchedule } from "firebase-functions/scheduler";

import {
  applyAdminActionContract,
  listAdminRecordsContract,
} from "@/domain/earnings/admin-callables";
import {
  applyReferralContract,
  getReferralProgramContract,
  verifyPurchaseContract,
} from "@/domain/earnings/callables";
import { requestPayoutContract } from "@/domain/earnings/payouts";
import { amountSchema } from "@/domain/schemas/fields";

import { createCallable } from "../create-callable";
import type { FunctionDependencies } from "../dependencies";
import { applyAdminAction, listAdminRecords } from "./back-office";
import { applyReferral, ensureReferralCode } from "./referrals";
import { requestPayout } from "./request-payout";
import { expireLapsedSubscriptions, releaseDueCommissions } from "./scheduled-jobs";
import { applyStoreNotification, verifyPurchase } from "./subscriptions";

const HOURLY_SCHEDULE = { schedule: "every 1 hours", timeoutSeconds: 540 };

const commissionParameter = defineInt("COMMISSION_CENTAVOS", {
  default: 5_000,
  description: "The commission per converted referral, in centavos (5000 is ₱50)",
});

function getCommissionAmount(): number {
  const amount = commissionParameter.value();
  if (!amountSchema.safeParse(amount).success)
    throw new Error(`COMMISSION_CENTAVOS must be a positive amount, but is ${amount}`);
  return amount;
}

export function createEarningsFunctions(baseDependencies: FunctionDependencies): object {
  const dependencies = { ...baseDependencies, getCommissionAmount };
  return {
    ...createCallable(dependencies, getReferralProgramContract, async (_, { uid }) => ({
      referralCode: await ensureReferralCode(dependencies, uid),
      commissionAmount: getCommissionAmount(),
    })),
    ...createCallable(dependencies, applyReferralContract, applyReferral),
    ...createCallable(dependencies, verifyPurchaseContract, (_, { uid }, { receipt }) =>
      verifyPurchase(dependencies, uid, receipt),
    ),
    ...createCallable(dependencies, requestPayoutContract, requestPayout),
    ...createCallable(dependencies, listAdminRecordsContract, listAdminRecords),
    ...createCallable(dependencies, applyAdminActionContract, applyAdminAction),
    // An exception answers 500, after which a store sends the notification again.
    receiveStoreNotification: onRequest(async (request, response) => {
      if (request.method !== "POST") response.set("Allow", "POST").sendStatus(405);
      else response.sendStatus((await applyStoreNotification(dependencies, request)) ? 200 : 403);
    }),
    releaseDueCommissions: onSchedule(HOURLY_SCHEDULE, () => releaseDueCommissions(dependencies)),
    expireLapsedSubscriptions: onSchedule(HOURLY_SCHEDULE, () =>
      expireLapsedSubscriptions(dependencies),
    ),
  };
}
