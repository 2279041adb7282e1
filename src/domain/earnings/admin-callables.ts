import { z } from "zod";

import type { CallableContract } from "@/domain/callable-contract";
import { idSchema, timestampSchema } from "@/domain/schemas/fields";

import { commissionSchema, payoutSchema, referralSchema } from "./records";

const MAXIMUM_REASON_LENGTH = 200;

const adminActionSchema = z.discriminatedUnion("action", [
  z.strictObject({
    action: z.enum(["commission_approved", "payout_processing", "payout_sent"]),
    targetId: idSchema,
  }),
  z.strictObject({
    action: z.enum(["commission_voided", "referral_ineligible", "payout_rejected"]),
    targetId: idSchema,
    /** Shown to the user. */
    reason: z.string().trim().min(1).max(MAXIMUM_REASON_LENGTH),
  }),
]);

/** `action` is also the kind of the notice that the user receives. */
export type AdminAction = z.infer<typeof adminActionSchema>;

export const auditEventSchema = z.object({
  id: z.string(),
  action: z.string(),
  targetId: idSchema,
  /** The owner of the target. */
  userId: idSchema.optional(),
  /** Absent when the server itself records the event. */
  actorId: idSchema.optional(),
  actorEmail: z.string().optional(),
  amount: z.int().optional(),
  reason: z.string().optional(),
  createdAt: timestampSchema,
});

export type AuditEvent = z.infer<typeof auditEventSchema>;

const pageShape = { userId: idSchema.optional(), cursor: idSchema.optional() };

export const listAdminRecordsContract = {
  name: "listAdminRecords",
  request: z.discriminatedUnion("collection", [
    z.strictObject({
      ...pageShape,
      collection: z.literal("referrals"),
      status: referralSchema.shape.status.optional(),
    }),
    z.strictObject({
      ...pageShape,
      collection: z.literal("commissions"),
      status: z.enum([...commissionSchema.shape.status.options, "held"]).optional(),
    }),
    z.strictObject({
      ...pageShape,
      collection: z.literal("payouts"),
      status: payoutSchema.shape.status.optional(),
    }),
    z.strictObject({ ...pageShape, collection: z.literal("auditEvents") }),
  ]),
  response: z.object({ records: z.array(z.unknown()), nextCursor: idSchema.nullable() }),
} satisfies CallableContract;

export type AdminListRequest = z.infer<typeof listAdminRecordsContract.request>;

export const applyAdminActionContract = {
  name: "applyAdminAction",
  request: adminActionSchema,
  /** `isChanged` is false when the action had been applied already. */
  response: z.object({ isChanged: z.boolean() }),
} satisfies CallableContract;
