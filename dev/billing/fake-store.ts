/** A fake receipt is this prefix and then the subscription's id. */
export const FAKE_RECEIPT_PREFIX = "fake-receipt:";

/** The header that stands for the store's signature on a notification. */
export const FAKE_SIGNATURE_HEADER = "x-fake-store-signature";
