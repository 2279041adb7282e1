import type { ReceiptVerifier } from "../../functions/src/earnings/receipt-verifier";

export const fakeReceiptVerifier: ReceiptVerifier = {};
