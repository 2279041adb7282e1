import { CryptoDigestAlgorithm, digest } from "expo-crypto";

import { type Firestore, collection, getDocsFromServer, query, where } from "firebase/firestore";

import type { ComputeChecksum } from "@/domain/backup/backup-format";
import {
  BACKUP_COLLECTION,
  type CloudBackup,
  cloudBackupSchema,
} from "@/domain/backup/cloud-backup";
import { withTimeout } from "@/lib/async/with-timeout";
import type { FirebaseClient } from "@/services/firebase/firebase-client";

const LIST_TIMEOUT_MS = 15_000;

/** The backup services whose libraries run on every platform. */
export interface PortableBackupServices {
  computeChecksum: ComputeChecksum;
  /** Resolves to the user's complete cloud backups, newest first. Rejects offline. */
  listCloudBackups(userId: string): Promise<CloudBackup[]>;
}

async function computeChecksum(bytes: Uint8Array): Promise<string> {
  const hash = await digest(CryptoDigestAlgorithm.SHA256, bytes as Uint8Array<ArrayBuffer>);
  return Array.from(new Uint8Array(hash), (byte) => byte.toString(16).padStart(2, "0")).join("");
}

async function listCloudBackups(firestore: Firestore, userId: string): Promise<CloudBackup[]> {
  const completeBackups = query(
    collection(firestore, BACKUP_COLLECTION),
    where("userId", "==", userId),
    where("status", "==", "complete"),
  );
  const { docs } = await withTimeout(getDocsFromServer(completeBackups), LIST_TIMEOUT_MS);
  return docs
    .sort((left, right) => right.get("syncedAt").toMillis() - left.get("syncedAt").toMillis())
    .flatMap((snapshot) => cloudBackupSchema.safeParse(snapshot.data()).data ?? []);
}

export function createPortableBackupServices({
  firestore,
}: FirebaseClient): PortableBackupServices {
  return { computeChecksum, listCloudBackups: (userId) => listCloudBackups(firestore, userId) };
}
