/** An automatically renewing subscription, as the store sells it to this user. */
export interface SubscriptionOffer {
  /** The price per period, formatted by the store in the user's currency. */
  formattedPrice: string;
  period: "month" | "year";
}

export type PurchaseResult = { status: "purchased"; receipt: string } | { status: "cancelled" };

/** The app store's billing. A receipt is opaque to the app; only `ReceiptVerifier` reads it. */
export interface BillingGateway {
  /** Resolves to null when the subscription is not sold on this device. */
  getOffer(): Promise<SubscriptionOffer | null>;
  /** Opens the store's payment sheet, and rejects when the payment fails. */
  purchase(): Promise<PurchaseResult>;
  /** Resolves to the receipts of the store account's subscriptions, without showing any UI. */
  restore(): Promise<string[]>;
}

/** The gateway of a build without a store adapter. */
export const unavailableBillingGateway: BillingGateway = {
  getOffer: async () => null,
  purchase: () => Promise.reject(new Error("This build has no BillingGateway adapter")),
  restore: async () => [],
};
