import { z } from "zod";

import { DAY_MS } from "@/domain/calendar-date";
import { subscriptionEventSchema } from "@/domain/earnings/subscription-events";

import type { ReceiptVerifier } from "../../functions/src/earnings/receipt-verifier";
import { FAKE_RECEIPT_PREFIX, FAKE_SIGNATURE_HEADER } from "../billing/fake-store";

const PERIOD_MS = 30 * DAY_MS;

const updateSchema = z.object({
  subscriptionId: z.string(),
  events: z.array(subscriptionEventSchema),
});

/** A receipt's first period, with the id `1`, starts when the server first sees the receipt. */
export function createFakeReceiptVerifier(getCurrentTime: () => number): ReceiptVerifier {
  return {
    async verifyReceipt(receipt) {
      if (!receipt.startsWith(FAKE_RECEIPT_PREFIX)) return null;
      const occurredAt = getCurrentTime();
      return {
        subscriptionId: receipt.slice(FAKE_RECEIPT_PREFIX.length),
        events: [
          { kind: "purchase", periodId: "1", occurredAt, periodEndsAt: occurredAt + PERIOD_MS },
        ],
      };
    },
    async verifyNotification({ headers, rawBody }) {
      if (!headers[FAKE_SIGNATURE_HEADER]) return null;
      return updateSchema.safeParse(JSON.parse(rawBody.toString())).data ?? null;
    },
  };
}

export const fakeReceiptVerifier = createFakeReceiptVerifier(Date.now);
