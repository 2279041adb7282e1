import { hash } from "node:crypto";

import { LIMITS } from "@/domain/limits";
import type { Share } from "@/domain/schemas/share";
import { isActiveShare } from "@/domain/sharing/shares";

import type { FunctionDependencies } from "../dependencies";
import { notifyUser } from "../push/push-gateway";
import { type ShareGroup, updateShareGroups } from "./share-group";

/** Appends to `target` the active shares of `source` that it lacks, and returns them. */
function copyActiveShares(source: ShareGroup, target: ShareGroup): Share[] {
  const { id: obligationId, name: obligationName, ownerId, deleted } = target.obligation!;
  if (deleted || ownerId !== source.obligation?.ownerId) return [];
  return source.shares.filter(isActiveShare).flatMap((share) => {
    const id = hash("sha256", `${share.id}/${obligationId}`).slice(0, 32);
    const activeShares = target.shares.filter(isActiveShare);
    if (
      target.shares.some((other) => other.id === id) ||
      activeShares.some((other) => other.memberEmail === share.memberEmail) ||
      activeShares.length >= LIMITS.memberCount
    )
      return [];

    const copy = { ...share, id, obligationId, obligationName };
    target.shares.push(copy);
    // An invite moves instead, so that invites cannot be multiplied past the daily limit.
    if (share.status === "pending") share.status = "revoked";
    else
      for (const userId of [ownerId, share.memberId!])
        target.memberNames[userId] = source.memberNames[userId] ?? "";
    return copy;
  });
}

/**
 * Gives the members of the ended bill `obligationId` their roles on its successor. Idempotent.
 * Rejects while the successor has not been uploaded, so that the trigger is retried.
 */
export async function copySharesToSuccessor(
  { firestore, pushGateway }: FunctionDependencies,
  obligationId: string,
  successorId: string,
): Promise<void> {
  const copies = await updateShareGroups(
    firestore,
    [obligationId, successorId],
    ([source, target = source]) => {
      if (!source?.shares.some(isActiveShare)) return [];
      if (!target?.obligation)
        throw new Error(`Successor ${successorId} of obligation ${obligationId} does not exist`);
      return copyActiveShares(source, target);
    },
  );
  for (const { id, memberId } of copies)
    if (memberId)
      await notifyUser(pushGateway, memberId, { id: `share-copied-${id}`, kind: "sync" });
}
