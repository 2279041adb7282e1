import { hash } from "node:crypto";

import type { DocumentReference, Firestore, Transaction } from "firebase-admin/firestore";

import { CallableError } from "@/domain/callable-contract";
import { LIMITS } from "@/domain/limits";
import type { Share } from "@/domain/schemas/share";
import type { inviteMemberContract } from "@/domain/sharing/contracts";
import { isActiveShare } from "@/domain/sharing/shares";

import type { CallableHandler } from "../create-callable";
import { notifyUser } from "../push/push-gateway";
import { getPublicName } from "./copied-names";
import { findAccount } from "./find-account";
import { updateShareGroups } from "./share-group";
import { formatShareNames } from "./share-notices";

const QUOTA_WINDOW_MS = 24 * 60 * 60_000;

/** Returns the server-only document that holds the times of the user's recent invites. */
export function getInviteQuotaReference(firestore: Firestore, userId: string): DocumentReference {
  return firestore.doc(`inviteQuotas/${userId}`);
}

async function consumeInviteQuota(
  transaction: Transaction,
  reference: DocumentReference,
  currentTime: number,
): Promise<void> {
  const storedTimes: number[] = (await transaction.get(reference)).get("inviteTimes") ?? [];
  const inviteTimes = storedTimes.filter((time) => time > currentTime - QUOTA_WINDOW_MS);
  if (inviteTimes.length >= LIMITS.dailyInviteCount) throw new CallableError("daily_limit");
  transaction.set(reference, { inviteTimes: [...inviteTimes, currentTime] });
}

/** Creates unbound shares. Neither they nor the response depend on whether `email` has an account. */
export const inviteMember: CallableHandler<typeof inviteMemberContract> = async (
  { firestore, auth, pushGateway, getCurrentTime },
  caller,
  { requestId, obligationIds, email, role },
) => {
  if (email === caller.email?.toLowerCase()) throw new CallableError("self_invite");
  const invitee = await findAccount(auth, { email });
  const createdAt = getCurrentTime();

  const { newShares, invitedCount } = await updateShareGroups(
    firestore,
    obligationIds,
    async (groups, transaction) => {
      const profile = await transaction.get(firestore.doc(`users/${caller.uid}`));
      const newShares: Share[] = [];
      let retriedCount = 0;
      for (const { obligation, shares } of groups) {
        if (obligation?.ownerId !== caller.uid || obligation.deleted)
          throw new CallableError("forbidden");
        const id = hash("sha256", `${requestId}/${obligation.id}/${email}/${role}`).slice(0, 32);
        const activeShares = shares.filter(isActiveShare);
        const retriedShare = shares.find((share) => share.id === id);
        if (retriedShare && isActiveShare(retriedShare)) retriedCount++;
        if (retriedShare || activeShares.some((share) => share.memberEmail === email)) continue;
        if (activeShares.length >= LIMITS.memberCount) throw new CallableError("member_limit");
        const share: Share = {
          id,
          obligationId: obligation.id,
          obligationName: obligation.name,
          ownerId: caller.uid,
          ownerName: getPublicName(profile, caller.email),
          memberEmail: email,
          role,
          status: "pending",
          createdAt,
        };
        shares.push(share);
        newShares.push(share);
      }
      const invitedCount = newShares.length + retriedCount;
      if (invitedCount === 0) throw new CallableError("duplicate_invite");
      if (newShares.length > 0)
        await consumeInviteQuota(
          transaction,
          getInviteQuotaReference(firestore, caller.uid),
          createdAt,
        );
      return { newShares, invitedCount };
    },
  );

  if (newShares[0] && invitee?.emailVerified)
    await notifyUser(pushGateway, invitee.uid, {
      id: `invite-received-${newShares[0].id}`,
      kind: "invite_received",
      name: formatShareNames(newShares),
      actorName: newShares[0].ownerName,
    });
  return { invitedCount };
};
