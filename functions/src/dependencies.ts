import { initializeApp } from "firebase-admin/app";
import { type Auth, getAuth } from "firebase-admin/auth";
import { type Firestore, getFirestore } from "firebase-admin/firestore";

import type { ReceiptVerifier } from "./earnings/receipt-verifier";
import { createFirestorePushGateway } from "./push/firestore-push-gateway";
import type { PushGateway } from "./push/push-gateway";

export interface FunctionDependencies {
  firestore: Firestore;
  auth: Auth;
  pushGateway: PushGateway;
  receiptVerifier: ReceiptVerifier;
  /** Returns the server's clock in ms since the Unix epoch. */
  getCurrentTime(): number;
}

/** Builds the Admin SDK's clients, which connect only on first use. Call it once per process. */
export function createDependencies(receiptVerifier: ReceiptVerifier): FunctionDependencies {
  const app = initializeApp();
  const firestore = getFirestore(app);
  firestore.settings({ ignoreUndefinedProperties: true });
  return {
    firestore,
    auth: getAuth(app),
    pushGateway: createFirestorePushGateway(firestore),
    receiptVerifier,
    getCurrentTime: Date.now,
  };
}
