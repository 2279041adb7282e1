import type { DocumentReference, DocumentSnapshot } from "firebase-admin/firestore";

import {
  BACKUP_COLLECTION,
  type CloudBackup,
  RETAINED_BACKUP_COUNTS,
} from "@/domain/backup/cloud-backup";

import type { FunctionDependencies } from "../dependencies";
import { processMatches } from "../process-matches";

/** An upload that is not complete after this long has been abandoned. */
const UPLOAD_TIMEOUT_MS = 24 * 60 * 60_000;

/** Returns the server's time of creation; `createdAt` comes from the device's clock. */
function getCreationTime(snapshot: DocumentSnapshot): number {
  return snapshot.get("syncedAt").toMillis();
}

/** Deletes the chunks first, so that an interrupted deletion leaves a document to resume from. */
export async function deleteBackup(reference: DocumentReference): Promise<void> {
  await reference.firestore.recursiveDelete(reference.collection("chunks"));
  await reference.delete();
}

/** Atomically marks a verified backup complete and unlists the oldest of its kind past the limit. */
export async function publishBackup(
  { firestore }: FunctionDependencies,
  { id, userId, kind }: CloudBackup,
): Promise<void> {
  const backups = firestore.collection(BACKUP_COLLECTION);
  const evictedBackups = await firestore.runTransaction(async (transaction) => {
    const { docs } = await transaction.get(
      backups.where("userId", "==", userId).where("status", "==", "complete"),
    );
    if (docs.some((snapshot) => snapshot.id === id)) return [];
    const excessBackups = docs
      .filter((snapshot) => snapshot.get("kind") === kind)
      .sort((left, right) => getCreationTime(right) - getCreationTime(left))
      .slice(RETAINED_BACKUP_COUNTS[kind] - 1);
    transaction.update(backups.doc(id), { status: "complete" });
    for (const { ref } of excessBackups) transaction.update(ref, { status: "deleting" });
    return excessBackups;
  });
  for (const { ref } of evictedBackups) await deleteBackup(ref);
}

/** Deletes abandoned uploads and finishes interrupted deletions. It never deletes a complete backup. */
export function deleteIncompleteBackups({
  firestore,
  getCurrentTime,
}: FunctionDependencies): Promise<void> {
  const incompleteBackups = firestore
    .collection(BACKUP_COLLECTION)
    .where("status", "in", ["uploading", "deleting"]);
  return processMatches(incompleteBackups, async (snapshot) => {
    if (getCurrentTime() - getCreationTime(snapshot) > UPLOAD_TIMEOUT_MS)
      await deleteBackup(snapshot.ref);
  });
}
