import type { Obligation } from "./schemas/obligation";
import type { ShareRole } from "./schemas/share";

export type AccessRole = "owner" | ShareRole;

/** Returns the role of `userId` on `obligation`, or null when the user has no access. */
export function getAccessRole(
  obligation: Pick<Obligation, "ownerId" | "memberIds" | "payerIds">,
  userId: string,
): AccessRole | null {
  if (obligation.ownerId === userId) return "owner";
  if (obligation.payerIds?.includes(userId)) return "payer";
  return obligation.memberIds?.includes(userId) ? "viewer" : null;
}
