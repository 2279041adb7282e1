import { isDeepStrictEqual } from "node:util";

import type { Firestore, Transaction } from "firebase-admin/firestore";

import { CallableError } from "@/domain/callable-contract";
import type { Obligation } from "@/domain/schemas/obligation";
import { type Share, shareSchema } from "@/domain/schemas/share";

import { stampSyncedAt } from "../stamp-synced-at";
import { getInviteeCopyId, mergeShareDocuments, splitShareDocuments } from "./share-documents";

/** A transaction's working copy of one obligation's shares. `shares` and `memberNames` are mutable. */
export interface ShareGroup {
  /** Undefined when the document does not exist. */
  readonly obligation: Obligation | undefined;
  readonly shares: Share[];
  readonly memberNames: Record<string, string>;
  /** The commit time in ms that created each stored share, by share id. */
  readonly creationTimes: ReadonlyMap<string, number>;
}

function listMemberIds(shares: readonly Share[]): string[] {
  const acceptedShares = shares.filter((share) => share.status === "accepted");
  return [...new Set(acceptedShares.flatMap((share) => share.memberId ?? []))].sort();
}

async function loadShareGroup(
  firestore: Firestore,
  transaction: Transaction,
  obligationId: string,
): Promise<{ group: ShareGroup; writeChanges: () => void }> {
  const obligationSnapshot = await transaction.get(firestore.doc(`obligations/${obligationId}`));
  const { docs } = await transaction.get(
    firestore.collection("shares").where("obligationId", "==", obligationId),
  );
  const obligation = obligationSnapshot.data() as Obligation | undefined;
  const documentsById = new Map(
    docs.map((snapshot) => [snapshot.id, shareSchema.parse(snapshot.data())]),
  );
  const group: ShareGroup = {
    obligation,
    shares: mergeShareDocuments(documentsById),
    memberNames: { ...obligation?.memberNames },
    creationTimes: new Map(docs.map(({ id, createTime }) => [id, createTime.toMillis()])),
  };

  const writeChanges = (): void => {
    for (const document of group.shares.flatMap((share) =>
      splitShareDocuments(share, documentsById),
    ))
      if (!isDeepStrictEqual(document, documentsById.get(document.id)))
        transaction.set(firestore.doc(`shares/${document.id}`), stampSyncedAt(document));
    if (!obligation) return;
    const { memberIds = [], payerIds = [], memberNames = {} } = obligation;
    const accessFields = {
      memberIds: listMemberIds(group.shares),
      payerIds: listMemberIds(group.shares.filter((share) => share.role === "payer")),
      memberNames: group.memberNames,
    };
    if (!isDeepStrictEqual(accessFields, { memberIds, payerIds, memberNames }))
      transaction.update(obligationSnapshot.ref, stampSyncedAt(accessFields));
  };
  return { group, writeChanges };
}

/**
 * Runs `mutate` on the obligations' shares in one transaction, then writes the changed shares and
 * derives each obligation's `memberIds` and `payerIds` from them. `mutate` may run more than once.
 */
export function updateShareGroups<Result>(
  firestore: Firestore,
  obligationIds: readonly string[],
  mutate: (groups: ShareGroup[], transaction: Transaction) => Result | Promise<Result>,
): Promise<Result> {
  return firestore.runTransaction(async (transaction) => {
    const loadedGroups = await Promise.all(
      Array.from(new Set(obligationIds), (id) => loadShareGroup(firestore, transaction, id)),
    );
    const result = await mutate(
      loadedGroups.map(({ group }) => group),
      transaction,
    );
    loadedGroups.forEach(({ writeChanges }) => writeChanges());
    return result;
  });
}

export function updateShareGroup<Result>(
  firestore: Firestore,
  obligationId: string,
  mutate: (group: ShareGroup) => Result,
): Promise<Result> {
  return updateShareGroups(firestore, [obligationId], ([group]) => mutate(group!));
}

/**
 * Runs `mutate`, in one transaction, on each share that `shareIds` names directly or by its invitee's
 * copy. Refuses unless `userId` is `party` of all.
 */
export async function updateShares<Result>(
  firestore: Firestore,
  shareIds: readonly string[],
  { party, userId }: { party: "ownerId" | "memberId"; userId: string },
  mutate: (share: Share, group: ShareGroup) => Result,
): Promise<Result[]> {
  // `obligationId`, `ownerId` and a set `memberId` never change, so this read needs no transaction.
  const snapshots = await firestore.getAll(...shareIds.map((id) => firestore.doc(`shares/${id}`)));
  if (snapshots.some((snapshot) => snapshot.get(party) !== userId))
    throw new CallableError("forbidden");
  const obligationIds = snapshots.map((snapshot): string => snapshot.get("obligationId"));
  return updateShareGroups(firestore, obligationIds, (groups) =>
    groups.flatMap((group) =>
      group.shares
        .filter(({ id }) => shareIds.includes(id) || shareIds.includes(getInviteeCopyId(id)))
        .map((share) => mutate(share, group)),
    ),
  );
}
