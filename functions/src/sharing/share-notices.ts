import { groupBy } from "@/domain/group-by";
import type { Share } from "@/domain/schemas/share";

import { type PushGateway, notifyUser } from "../push/push-gateway";

/** Returns the name that one notice gives to `shares`: `Meralco` or `Meralco +2`. */
export function formatShareNames([firstShare, ...otherShares]: readonly Share[]): string {
  return firstShare!.obligationName + (otherShares.length > 0 ? ` +${otherShares.length}` : "");
}

/**
 * Notifies the members among `previousShares`, which are shares as they were before they ended.
 * Calls with the same `eventId` send each member one notice in all.
 */
export async function notifyRemovedMembers(
  pushGateway: PushGateway,
  previousShares: readonly Share[],
  reason: "revoked" | "deleted" | "restored",
  eventId?: string,
): Promise<void> {
  const memberships = previousShares.filter((share) => share.status === "accepted");
  await Promise.all(
    Array.from(
      groupBy(memberships, (share) => share.memberId!),
      ([memberId, shares]) =>
        notifyUser(pushGateway, memberId, {
          id: `share-ended-${eventId ?? shares[0]!.id}`,
          kind: "share_ended",
          name: formatShareNames(shares),
          actorName: shares[0]!.ownerName || undefined,
          reason,
        }),
    ),
  );
}
