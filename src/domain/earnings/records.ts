import { z } from "zod";

import {
  amountSchema,
  calendarDateSchema,
  idSchema,
  timestampSchema,
} from "@/domain/schemas/fields";

export const PAYOUT_METHODS = ["mobile_wallet", "bank", "e_wallet"] as const;

/** Absent once the account is deleted. */
const ownerIdSchema = idSchema.optional();

/** The referrer reads it, so neither its fields nor its random id identify the referred user. */
export const referralSchema = z.object({
  id: idSchema,
  referrerId: ownerIdSchema,
  signedUpAt: timestampSchema,
  convertedAt: timestampSchema.optional(),
  status: z.enum(["signed_up", "converted", "ineligible"]),
});

/** Its id is its referral's, which allows one commission per referred user. */
export const commissionSchema = z.object({
  id: idSchema,
  referralId: idSchema,
  referrerId: ownerIdSchema,
  amount: amountSchema,
  status: z.enum(["pending", "available", "paid", "void"]),
  /** A held commission stays pending until an administrator approves it. */
  isHeld: z.boolean(),
  /** Refunded after a payout had drawn on it, and so void once the available balance covers it. */
  isRefundUnrecovered: z.literal(true).optional(),
  createdAt: timestampSchema,
  availableAt: timestampSchema,
  /** The Philippine date of `availableAt`. */
  availableOn: calendarDateSchema,
});

export const payoutSchema = z.object({
  id: idSchema,
  userId: ownerIdSchema,
  method: z.enum(PAYOUT_METHODS),
  /** The name of the bank or wallet. It and the account's details are blank after a deletion. */
  providerName: z.string(),
  accountName: z.string(),
  accountNumber: z.string(),
  amount: amountSchema,
  status: z.enum(["requested", "processing", "sent", "rejected"]),
  reason: z.string().optional(),
  requestedAt: timestampSchema,
});

export type Referral = z.infer<typeof referralSchema>;
export type Commission = z.infer<typeof commissionSchema>;
export type Payout = z.infer<typeof payoutSchema>;
export type PayoutMethod = Payout["method"];

/** All the commissions and payouts of one referrer. */
export interface Earnings {
  commissions: readonly Commission[];
  payouts: readonly Payout[];
}
