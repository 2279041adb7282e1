import { CallableError } from "@/domain/callable-contract";
import type { Share } from "@/domain/schemas/share";
import type { leaveShareContract, revokeShareContract } from "@/domain/sharing/contracts";

import type { CallableHandler } from "../create-callable";
import type { FunctionDependencies } from "../dependencies";
import { notifyUser } from "../push/push-gateway";
import { findAccount } from "./find-account";
import { getInviteQuotaReference } from "./invite-member";
import { updateShareGroup, updateShares } from "./share-group";
import { notifyRemovedMembers } from "./share-notices";
import { updateShareGroupsOfUser } from "./user-share-groups";

/** Returns `share` as it was. The document stays, since devices learn of its end by pulling it. */
function markRevoked(share: Share): Share {
  const previousShare = { ...share };
  share.status = "revoked";
  return previousShare;
}

export const revokeShare: CallableHandler<typeof revokeShareContract> = async (
  { firestore, pushGateway },
  { uid: userId },
  { shareId },
) => {
  const previousShares = await updateShares(
    firestore,
    [shareId],
    { party: "ownerId", userId },
    markRevoked,
  );
  await notifyRemovedMembers(pushGateway, previousShares, "revoked");
  return {};
};

export const leaveShare: CallableHandler<typeof leaveShareContract> = async (
  { firestore, pushGateway },
  { uid: userId },
  { obligationId },
) => {
  const { share, actorName } = await updateShareGroup(firestore, obligationId, (group) => {
    const ownShares = group.shares.filter(({ memberId }) => memberId === userId);
    if (ownShares.length === 0) throw new CallableError("forbidden");
    const [share] = ownShares.filter(({ status }) => status === "accepted").map(markRevoked);
    return { share, actorName: group.memberNames[userId] };
  });
  if (!share) return {};

  const id = `share-ended-${share.id}`;
  await Promise.all([
    notifyUser(pushGateway, share.ownerId, {
      id,
      kind: "share_ended",
      obligationId,
      name: share.obligationName,
      actorName,
      reason: "left",
    }),
    // The member's other devices cancel their alerts.
    notifyUser(pushGateway, userId, { id, kind: "sync" }),
  ]);
  return {};
};

/**
 * Revokes the shares that existed at `deletionTime`, the commit time of the deletion in ms. The
 * obligation's present state is ignored, so a restore that precedes this call keeps no member.
 * `restoreId` is the `revisionId` of the restore that deleted the obligation, if one did.
 */
export async function endSharesOfObligation(
  { firestore, pushGateway }: FunctionDependencies,
  obligationId: string,
  deletionTime: number,
  restoreId?: string,
): Promise<void> {
  const previousShares = await updateShareGroup(
    firestore,
    obligationId,
    ({ shares, creationTimes }) =>
      shares.filter(({ id }) => creationTimes.get(id)! <= deletionTime).map(markRevoked),
  );
  await notifyRemovedMembers(
    pushGateway,
    previousShares,
    restoreId ? "restored" : "deleted",
    restoreId,
  );
}

/**
 * Ends the shares that the user sent or received, and removes the user's name and address from the
 * documents that stay. Idempotent. Call it before the Auth user is deleted.
 */
export async function endSharesOfUser(
  { firestore, auth, pushGateway }: FunctionDependencies,
  userId: string,
): Promise<void> {
  const account = await findAccount(auth, { uid: userId });
  // The invites to an unverified address may be meant for someone else.
  const email = account?.emailVerified ? account.email?.toLowerCase() : undefined;
  const ownedShares = new Map<string, Share>();

  await updateShareGroupsOfUser(firestore, { userId, email }, (groups) => {
    for (const { shares, memberNames } of groups) {
      delete memberNames[userId];
      for (const share of shares) {
        if (share.ownerId === userId) {
          ownedShares.set(share.id, { ...markRevoked(share), ownerName: "" });
          Object.assign(share, { ownerName: "", obligationName: "", memberEmail: "" });
        } else if (share.memberId === userId || share.memberEmail === email) {
          markRevoked(share);
          share.memberEmail = "";
        }
      }
    }
  });
  await getInviteQuotaReference(firestore, userId).delete();
  await notifyRemovedMembers(pushGateway, [...ownedShares.values()], "deleted");
}
