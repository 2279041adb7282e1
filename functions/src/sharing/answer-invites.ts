import { CallableError } from "@/domain/callable-contract";
import { groupBy } from "@/domain/group-by";
import { shareSchema } from "@/domain/schemas/share";
import type {
  acceptInvitesContract,
  claimInvitesContract,
  declineInvitesContract,
} from "@/domain/sharing/contracts";

import type { CallableHandler } from "../create-callable";
import { notifyUser } from "../push/push-gateway";
import { stampSyncedAt } from "../stamp-synced-at";
import { getPublicName } from "./copied-names";
import { buildInviteeCopy, getInviteeCopyId } from "./share-documents";
import { updateShares } from "./share-group";
import { formatShareNames } from "./share-notices";

/** Gives the caller a copy of each pending invite to their verified address, and returns their ids. */
export const claimInvites: CallableHandler<typeof claimInvitesContract> = async (
  { firestore },
  caller,
) => {
  if (!caller.email || !caller.email_verified) throw new CallableError("unverified_email");
  const query = firestore
    .collection("shares")
    .where("memberEmail", "==", caller.email.toLowerCase())
    .where("status", "==", "pending");
  return firestore.runTransaction(async (transaction) => {
    const { docs } = await transaction.get(query);
    if (docs.length === 0) return { pendingShareIds: [] };
    const copies = await transaction.getAll(
      ...docs.map(({ id }) => firestore.doc(`shares/${getInviteeCopyId(id)}`)),
    );
    const pendingShareIds = docs.flatMap((invite, index) => {
      // A stored invite may hold `memberId` itself, in which case it needs no copy.
      const claim = invite.get("memberId") ? invite : copies[index]!;
      if (claim.exists) return claim.get("memberId") === caller.uid ? claim.id : [];
      const copy = buildInviteeCopy({ ...shareSchema.parse(invite.data()), memberId: caller.uid });
      transaction.create(claim.ref, stampSyncedAt(copy));
      return claim.id;
    });
    return { pendingShareIds };
  });
};

export const acceptInvites: CallableHandler<typeof acceptInvitesContract> = async (
  { firestore, pushGateway },
  { uid: userId, email },
  { shareIds },
) => {
  const memberName = getPublicName(await firestore.doc(`users/${userId}`).get(), email);
  const results = await updateShares(
    firestore,
    shareIds,
    { party: "memberId", userId },
    (share, { obligation, memberNames }) => {
      const isNewMember = share.status === "pending" && obligation?.deleted === false;
      if (isNewMember) {
        share.status = "accepted";
        memberNames[share.ownerId] = share.ownerName;
        memberNames[userId] = memberName;
      }
      return { share, isNewMember };
    },
  );
  const acceptedCount = results.filter(({ share }) => share.status === "accepted").length;
  if (acceptedCount === 0) throw new CallableError("share_ended");

  const newShares = results.filter(({ isNewMember }) => isNewMember).map(({ share }) => share);
  for (const [ownerId, shares] of groupBy(newShares, (share) => share.ownerId))
    await notifyUser(pushGateway, ownerId, {
      id: `invite-accepted-${shares[0]!.id}`,
      kind: "invite_accepted",
      obligationId: shares[0]!.obligationId,
      name: formatShareNames(shares),
      actorName: memberName,
    });
  return { acceptedCount };
};

export const declineInvites: CallableHandler<typeof declineInvitesContract> = async (
  { firestore },
  { uid: userId },
  { shareIds },
) => {
  await updateShares(firestore, shareIds, { party: "memberId", userId }, (share) => {
    if (share.status === "pending") share.status = "declined";
  });
  return {};
};
