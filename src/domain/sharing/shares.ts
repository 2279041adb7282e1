import { compareStrings } from "@/domain/compare-strings";
import { groupBy } from "@/domain/group-by";
import type { ObligationItem } from "@/domain/ledger/summary";
import type { Obligation } from "@/domain/schemas/obligation";
import type { Share } from "@/domain/schemas/share";

/** Returns whether `share` is a membership, or an invite that can still become one. */
export function isActiveShare({ status }: Share): boolean {
  return status === "pending" || status === "accepted";
}

function compareNewestFirst(left: Share, right: Share): number {
  return (
    right.createdAt - left.createdAt || compareStrings(left.obligationName, right.obligationName)
  );
}

/** Returns the invites that await an answer from `userId`, newest first. */
export function listPendingInvites(shares: readonly Share[], userId: string): Share[] {
  return shares
    .filter((share) => share.memberId === userId && share.status === "pending")
    .sort(compareNewestFirst);
}

/** Returns each address's current share of the obligation, oldest first, without the revoked ones. */
export function listObligationShares(shares: readonly Share[], obligationId: string): Share[] {
  const obligationShares = shares.filter((share) => share.obligationId === obligationId);
  return Array.from(
    groupBy(obligationShares.sort(compareNewestFirst), (share) => share.memberEmail).values(),
    (addressShares) => addressShares.find(isActiveShare) ?? addressShares[0]!,
  )
    .filter((share) => share.status !== "revoked")
    .reverse();
}

/** Returns the addresses that `ownerId` has invited, newest first, that lack `obligationId`. */
export function listSuggestedEmails(
  shares: readonly Share[],
  ownerId: string,
  obligationId: string,
): string[] {
  // Deleting an account blanks its address.
  const ownedShares = shares.filter((share) => share.ownerId === ownerId && share.memberEmail);
  const emails = new Set(ownedShares.sort(compareNewestFirst).map((share) => share.memberEmail));
  ownedShares.forEach((share) => {
    if (share.obligationId === obligationId && isActiveShare(share))
      emails.delete(share.memberEmail);
  });
  return [...emails];
}

/** Returns the owner's other open obligations, by name, which an invite to `obligation` can include. */
export function listOtherShareableObligations(
  items: readonly ObligationItem[],
  { id, ownerId }: Obligation,
): Obligation[] {
  return items
    .filter(({ summary }) => summary.status === "active" || summary.status === "overdue")
    .map((item) => item.obligation)
    .filter((other) => other.ownerId === ownerId && other.id !== id)
    .sort((left, right) => compareStrings(left.name.toLowerCase(), right.name.toLowerCase()));
}
