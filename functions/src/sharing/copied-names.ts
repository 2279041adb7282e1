import type { DocumentSnapshot } from "firebase-admin/firestore";

import { isActiveShare } from "@/domain/sharing/shares";

import type { FunctionDependencies } from "../dependencies";
import { findAccount } from "./find-account";
import { updateShareGroup } from "./share-group";
import { updateShareGroupsOfUser } from "./user-share-groups";

/** Returns the name that other members see: the display name, or else the local part of `email`. */
export function getPublicName(profile: DocumentSnapshot, email = ""): string {
  return (profile.get("displayName") as string | undefined)?.trim() || email.split("@")[0]!;
}

/** Copies the obligation's stored name to its active shares. Former members keep the name they knew. */
export function copyObligationName(
  { firestore }: FunctionDependencies,
  obligationId: string,
): Promise<void> {
  return updateShareGroup(firestore, obligationId, ({ obligation, shares }) => {
    if (!obligation) return;
    for (const share of shares.filter(isActiveShare)) share.obligationName = obligation.name;
  });
}

/** Copies the user's stored name to the shares and obligations that show it. */
export async function copyUserName(
  { firestore, auth }: FunctionDependencies,
  userId: string,
): Promise<void> {
  const account = await findAccount(auth, { uid: userId });
  await updateShareGroupsOfUser(firestore, { userId }, async (groups, transaction) => {
    const profile = await transaction.get(firestore.doc(`users/${userId}`));
    const name = getPublicName(profile, account?.email);
    for (const { shares, memberNames } of groups) {
      for (const share of shares.filter(isActiveShare)) {
        if (share.ownerId === userId) share.ownerName = name;
        if (share.status === "accepted" && [share.ownerId, share.memberId].includes(userId))
          memberNames[userId] = name;
      }
    }
  });
}
