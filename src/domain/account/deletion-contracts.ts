import { z } from "zod";

import type { CallableContract } from "@/domain/callable-contract";
import { idSchema } from "@/domain/schemas/fields";

/** Refuses with `recent_sign_in_required` or `payout_open`. Idempotent. */
export const deleteAccountContract = {
  name: "deleteAccount",
  request: z.object({}),
  response: z.object({}),
} satisfies CallableContract;

/** Requires no credentials, since a deleted account's devices can no longer obtain any. */
export const getDeletionStatusContract = {
  name: "getDeletionStatus",
  request: z.object({ userId: idSchema }),
  response: z.object({ isDeleted: z.boolean() }),
} satisfies CallableContract;
