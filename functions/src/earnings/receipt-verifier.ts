export type ReceiptVerifier = object;

export const refusingReceiptVerifier: ReceiptVerifier = {};
