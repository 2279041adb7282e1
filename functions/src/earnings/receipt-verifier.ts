import type { IncomingHttpHeaders } from "node:http";

import type { SubscriptionEvent } from "@/domain/earnings/subscription-events";

/** What the store confirms about one subscription. */
export interface SubscriptionUpdate {
  /** The same for every period and every receipt of the subscription, and unique across stores. */
  subscriptionId: string;
  events: SubscriptionEvent[];
}

export interface StoreNotification {
  headers: IncomingHttpHeaders;
  rawBody: Buffer;
}

/**
 * Authenticates what claims to come from an app store. A method resolves to null for input that is
 * not authentic, and rejects when the store cannot be reached, so that the sender retries.
 */
export interface ReceiptVerifier {
  verifyReceipt(receipt: string): Promise<SubscriptionUpdate | null>;
  /** An authentic notification of no interest yields an update without events. */
  verifyNotification(notification: StoreNotification): Promise<SubscriptionUpdate | null>;
}

/** The verifier of a deployment without a store adapter. */
export const refusingReceiptVerifier: ReceiptVerifier = {
  verifyReceipt: async () => null,
  verifyNotification: async () => null,
};
