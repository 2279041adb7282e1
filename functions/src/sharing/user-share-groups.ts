import type { Firestore, Transaction } from "firebase-admin/firestore";

import { MAXIMUM_REQUEST_SIZE } from "@/domain/sharing/contracts";

import { type ShareGroup, updateShareGroups } from "./share-group";

/**
 * Runs `mutate`, in as many transactions as needed, on every obligation with a share that `userId`
 * sent or received, or that is addressed to `email`.
 */
export async function updateShareGroupsOfUser(
  firestore: Firestore,
  { userId, email }: { userId: string; email?: string },
  mutate: (groups: ShareGroup[], transaction: Transaction) => void | Promise<void>,
): Promise<void> {
  const shares = firestore.collection("shares").select("obligationId");
  const queries = [shares.where("ownerId", "==", userId), shares.where("memberId", "==", userId)];
  if (email) queries.push(shares.where("memberEmail", "==", email));
  const snapshots = (await Promise.all(queries.map((query) => query.get()))).flatMap(
    ({ docs }) => docs,
  );
  const obligationIds = [
    ...new Set(snapshots.map((snapshot): string => snapshot.get("obligationId"))),
  ];
  for (let start = 0; start < obligationIds.length; start += MAXIMUM_REQUEST_SIZE)
    await updateShareGroups(
      firestore,
      obligationIds.slice(start, start + MAXIMUM_REQUEST_SIZE),
      mutate,
    );
}
