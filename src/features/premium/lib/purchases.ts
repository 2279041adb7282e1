import { z } from "zod";

import { type LocalValueDefinition, writeLocalValue } from "@/data/local-values";
import type { Account } from "@/data/session/account";
import {
  RECEIPT_REFUSALS,
  matchRefusal,
  verifyPurchaseContract,
} from "@/domain/earnings/callables";
import { logError } from "@/lib/log-error";

const purchaseStageSchema = z.enum(["idle", "purchasing", "unverified"]);

/** `purchasing` is stored before the store can charge, so a launch that finds it knows to check. */
export const PURCHASE_STAGE: LocalValueDefinition<z.infer<typeof purchaseStageSchema>> = {
  id: "purchaseStage",
  schema: purchaseStageSchema,
  defaultValue: "idle",
};

type VerificationOutcome = "subscribed" | "not_subscribed" | (typeof RECEIPT_REFUSALS)[number];
export type PurchaseOutcome = VerificationOutcome | "cancelled" | "failed" | "unverified";

/** Rejects unless the server has accepted or refused every receipt. */
async function verifyReceipts(
  { services }: Account,
  receipts: readonly string[],
): Promise<VerificationOutcome> {
  let outcome: VerificationOutcome = "not_subscribed";
  for (const receipt of receipts) {
    try {
      const { isPremium } = await services.callFunction(verifyPurchaseContract, { receipt });
      if (isPremium) outcome = "subscribed";
    } catch (error) {
      const refusal = matchRefusal(error, RECEIPT_REFUSALS);
      if (!refusal) throw error;
      if (outcome !== "subscribed") outcome = refusal;
    }
  }
  return outcome;
}

export async function restorePurchases(account: Account): Promise<VerificationOutcome> {
  return verifyReceipts(account, await account.services.billing.restore());
}

/** Buys Premium. With the outcome `unverified`, the purchase worker takes over. */
export async function purchasePremium(account: Account): Promise<PurchaseOutcome> {
  const { store, services } = account;
  await writeLocalValue(store, PURCHASE_STAGE, "purchasing");
  let outcome: PurchaseOutcome = "failed";
  try {
    const result = await services.billing.purchase();
    outcome = result.status === "cancelled" ? "cancelled" : "unverified";
    if (result.status === "purchased") outcome = await verifyReceipts(account, [result.receipt]);
  } catch (error) {
    logError("Purchasing Premium", error);
  }
  await writeLocalValue(store, PURCHASE_STAGE, outcome === "unverified" ? "unverified" : "idle");
  return outcome;
}
