import type { Share } from "@/domain/schemas/share";

/*
 * A share's document must not tell its owner that the invited address has an account, so it gains
 * `memberId` only with the invitee's answer. Until then the invitee reads a copy in the same
 * collection, whose `id` and `ownerId` have this prefix. No uid has it, so the owner cannot read it.
 */
const INVITEE_COPY_PREFIX = "invite-";

export function getInviteeCopyId(shareId: string): string {
  return INVITEE_COPY_PREFIX + shareId;
}

/** Returns the invitee's copy of the claimed `share`. It is revoked once the invite is not pending. */
export function buildInviteeCopy(share: Share): Share {
  return {
    ...share,
    id: getInviteeCopyId(share.id),
    ownerId: INVITEE_COPY_PREFIX + share.ownerId,
    memberEmail: "",
    ...(share.status !== "pending" && { status: "revoked", ownerName: "", obligationName: "" }),
  };
}

/** Returns the shares that `documentsById` stores, each with the `memberId` that has claimed it. */
export function mergeShareDocuments(documentsById: ReadonlyMap<string, Share>): Share[] {
  return [...documentsById.values()]
    .filter(({ id }) => !id.startsWith(INVITEE_COPY_PREFIX))
    .map((document) => {
      const copy = documentsById.get(getInviteeCopyId(document.id));
      return { ...document, ...(copy && { memberId: copy.memberId }) };
    });
}

/** Returns the documents that store `share`, given the present ones in `documentsById`. */
export function splitShareDocuments(
  share: Share,
  documentsById: ReadonlyMap<string, Share>,
): Share[] {
  const { memberId, ...unclaimedShare } = share;
  if (!memberId || documentsById.get(share.id)?.memberId) return [share];
  if (share.status === "pending" || share.status === "revoked")
    return [unclaimedShare, buildInviteeCopy(share)];
  return documentsById.has(getInviteeCopyId(share.id)) ? [share, buildInviteeCopy(share)] : [share];
}
