import { z } from "zod";

import { idSchema, timestampSchema } from "./fields";

export const SHARE_ROLES = ["viewer", "payer"] as const;

/** An invite or membership. Only Cloud Functions write it. */
export const shareSchema = z.object({
  id: idSchema,
  obligationId: idSchema,
  obligationName: z.string(),
  ownerId: idSchema,
  ownerName: z.string(),
  memberEmail: z.string(),
  memberId: idSchema.optional(),
  role: z.enum(SHARE_ROLES),
  status: z.enum(["pending", "accepted", "declined", "revoked"]),
  createdAt: timestampSchema,
});

export type Share = z.infer<typeof shareSchema>;
export type ShareRole = (typeof SHARE_ROLES)[number];
