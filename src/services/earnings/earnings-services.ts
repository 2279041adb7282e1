import { createURL } from "expo-linking";

import type { FirebaseClient } from "@/services/firebase/firebase-client";

import { type BillingGateway, unavailableBillingGateway } from "./billing-gateway";
import type { EarningsGateway } from "./earnings-gateway";
import { createFirestoreEarningsGateway } from "./firestore-earnings-gateway";

export interface EarningsServices {
  billing: BillingGateway;
  earnings: EarningsGateway;
  /** Returns the link that opens sign-up with `code` filled in. */
  createReferralLink(code: string): string;
}

export function createEarningsServices({ firestore }: FirebaseClient): EarningsServices {
  return {
    billing: unavailableBillingGateway,
    earnings: createFirestoreEarningsGateway(firestore),
    createReferralLink: (code) => createURL("sign-up", { queryParams: { code } }),
  };
}
