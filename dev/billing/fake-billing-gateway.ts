import type { BillingGateway } from "@/services/earnings/billing-gateway";
import type { KeyValueStorage } from "@/services/key-value-storage";

import { FAKE_RECEIPT_PREFIX } from "./fake-store";

/** Store `cancelled`, `failed` or `unavailable` under this key to get that outcome. */
export const FAKE_BILLING_OUTCOME_KEY = "fake-billing:outcome";

interface FakeBillingOptions {
  storage: KeyValueStorage;
  createId(): string;
  /** Names the store account, whose receipts outlive the app's process as a real store's do. */
  getStoreAccountId(): Promise<string>;
}

/** Sells Premium at ₱99 a month without charging anything. */
export function createFakeBillingGateway({
  storage,
  createId,
  getStoreAccountId,
}: FakeBillingOptions): BillingGateway {
  const getReceiptsKey = async (): Promise<string> =>
    `fake-billing:receipts:${await getStoreAccountId()}`;
  const readReceipts = async (): Promise<string[]> =>
    JSON.parse((await storage.getItem(await getReceiptsKey())) ?? "[]");

  return {
    async getOffer() {
      const outcome = await storage.getItem(FAKE_BILLING_OUTCOME_KEY);
      return outcome === "unavailable" ? null : { formattedPrice: "₱99", period: "month" };
    },
    async purchase() {
      const outcome = await storage.getItem(FAKE_BILLING_OUTCOME_KEY);
      if (outcome === "cancelled") return { status: "cancelled" };
      if (outcome === "failed") throw new Error("Simulated payment failure");
      const receipt = FAKE_RECEIPT_PREFIX + createId();
      const receipts = [...(await readReceipts()), receipt];
      await storage.setItem(await getReceiptsKey(), JSON.stringify(receipts));
      return { status: "purchased", receipt };
    },
    restore: readReceipts,
  };
}
