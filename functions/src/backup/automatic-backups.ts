import { error as logError } from "firebase-functions/logger";

import { buildBackup } from "@/domain/backup/build-backup";
import { BACKUP_COLLECTION, buildPendingBackup } from "@/domain/backup/cloud-backup";
import { splitIntoChunks } from "@/domain/byte-chunks";

import { isAccountDeleted } from "../account/tombstones";
import type { FunctionDependencies } from "../dependencies";
import { stampSyncedAt } from "../stamp-synced-at";
import { computeChecksum } from "./compute-checksum";
import { readAccount } from "./read-account";
import { deleteBackup, publishBackup } from "./retention";

/** Bounds the number of accounts held in memory. */
const WORKER_COUNT = 4;

export async function createAutomaticBackup(
  dependencies: FunctionDependencies,
  userId: string,
): Promise<void> {
  const { firestore } = dependencies;
  const createdAt = dependencies.getCurrentTime();
  // One id per user and UTC day, so a retried run skips the users that are done.
  const id = `automatic-${userId}-${new Date(createdAt).toISOString().slice(0, 10)}`;
  const reference = firestore.collection(BACKUP_COLLECTION).doc(id);
  if ((await reference.get()).get("status") === "complete") return;

  const account = await readAccount(firestore, userId);
  if (!account.profile.isPremium) return;
  const { manifest, recordBytes } = await buildBackup(account, createdAt, computeChecksum);
  const backup = buildPendingBackup(id, "automatic", manifest);
  await reference.set(stampSyncedAt(backup));
  for (const [index, chunk] of splitIntoChunks(recordBytes).entries())
    await reference
      .collection("chunks")
      .doc(String(index))
      .set({ data: Buffer.from(chunk).toString("base64") });

  const isDeleted = await isAccountDeleted(firestore, userId);
  await (isDeleted ? deleteBackup(reference) : publishBackup(dependencies, backup));
}

/** Backs up every Premium account. One failure does not stop the others, but fails the run. */
export async function createAutomaticBackups(dependencies: FunctionDependencies): Promise<void> {
  const users = dependencies.firestore.collection("users");
  const pendingUsers = (await users.where("isPremium", "==", true).select().get()).docs.values();
  let failureCount = 0;
  const runWorker = async (): Promise<void> => {
    for (const { id: userId } of pendingUsers) {
      await createAutomaticBackup(dependencies, userId).catch((error) => {
        failureCount++;
        logError(`The automatic backup of userId ${userId} failed`, error);
      });
    }
  };
  await Promise.all(Array.from({ length: WORKER_COUNT }, runWorker));
  if (failureCount > 0)
    throw new Error(`Automatic backups ended with failureCount = ${failureCount}`);
}
