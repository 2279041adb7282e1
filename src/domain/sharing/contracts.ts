import { z } from "zod";

import { emailSchema, idSchema } from "@/domain/schemas/fields";
import { SHARE_ROLES } from "@/domain/schemas/share";

/** The most obligations, invites or payments that one request, and so one transaction, names. */
export const MAXIMUM_REQUEST_SIZE = 100;

/** The values of `CallableError.reason` that the sharing callables add to the transport's. */
export const SHARING_REFUSALS = [
  "self_invite",
  "duplicate_invite",
  "member_limit",
  "daily_limit",
  "unverified_email",
  "share_ended",
] as const;

const idListSchema = z
  .array(idSchema)
  .min(1)
  .max(MAXIMUM_REQUEST_SIZE)
  .transform((ids) => [...new Set(ids)]);
const emptySchema = z.object({});

export const inviteMemberContract = {
  name: "inviteMember",
  request: z.object({
    /** Identifies the invite, so that a retry after a lost response is not a duplicate. */
    requestId: idSchema,
    obligationIds: idListSchema,
    email: emailSchema,
    role: z.enum(SHARE_ROLES),
  }),
  /** Excludes the obligations that were already shared with `email`. */
  response: z.object({ invitedCount: z.int() }),
};

export const claimInvitesContract = {
  name: "claimInvites",
  request: emptySchema,
  response: z.object({ pendingShareIds: z.array(idSchema) }),
};

export const acceptInvitesContract = {
  name: "acceptInvites",
  request: z.object({ shareIds: idListSchema }),
  /** Excludes the invites that have ended meanwhile. */
  response: z.object({ acceptedCount: z.int() }),
};

export const declineInvitesContract = {
  name: "declineInvites",
  request: z.object({ shareIds: idListSchema }),
  response: emptySchema,
};

export const changeShareRoleContract = {
  name: "changeShareRole",
  request: z.object({ shareId: idSchema, role: z.enum(SHARE_ROLES) }),
  response: emptySchema,
};

export const revokeShareContract = {
  name: "revokeShare",
  request: z.object({ shareId: idSchema }),
  response: emptySchema,
};

export const leaveShareContract = {
  name: "leaveShare",
  request: z.object({ obligationId: idSchema }),
  response: emptySchema,
};

export const keepPaymentsContract = {
  name: "keepPayments",
  request: z.object({ obligationId: idSchema, paymentIds: idListSchema }),
  response: emptySchema,
};
