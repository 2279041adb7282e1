import { z } from "zod";

import { calendarDateSchema, idSchema, timestampSchema } from "./fields";

/** Kinds that Cloud Functions push and the inbox lists. */
const SERVER_NOTICE_KINDS = [
  "payment_recorded",
  "invite_received",
  "invite_accepted",
  "share_ended",
  "commission_approved",
  "commission_voided",
  "referral_ineligible",
  "payout_processing",
  "payout_sent",
  "payout_rejected",
] as const;

/** Kinds that the device itself adds to the inbox. */
const DEVICE_NOTICE_KINDS = [
  "reminder",
  "change_refused",
  "edit_superseded",
  "storage_damaged",
] as const;

/** A notice carries values rather than text, so each device renders it in its own language. */
const noticeShape = {
  /** Derived from the event, so a repeated delivery has the same id. */
  id: idSchema,
  obligationId: idSchema.optional(),
  /** The name of the obligation or budget entry concerned. */
  name: z.string().optional(),
  amount: z.int().optional(),
  date: calendarDateSchema.optional(),
  actorName: z.string().optional(),
  reason: z.string().optional(),
};

/** A push of kind `sync` shows nothing: it only makes the device pull and replan its alerts. */
export const pushPayloadSchema = z.object({
  ...noticeShape,
  kind: z.enum(["sync", ...SERVER_NOTICE_KINDS]),
});

export const inboxEntrySchema = z.object({
  ...noticeShape,
  kind: z.enum([...SERVER_NOTICE_KINDS, ...DEVICE_NOTICE_KINDS]),
  /** For `change_refused` and `edit_superseded`: the collection of the dropped change. */
  collection: z
    .enum(["users", "obligations", "payments", "receipts", "reminders", "budgetEntries"])
    .optional(),
  createdAt: timestampSchema,
  isRead: z.boolean(),
});

export type PushPayload = z.infer<typeof pushPayloadSchema>;
export type InboxEntry = z.infer<typeof inboxEntrySchema>;
