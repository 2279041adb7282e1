import { randomUUID } from "node:crypto";
import { readFileSync } from "node:fs";

import {
  assertFails,
  assertSucceeds,
  initializeTestEnvironment,
} from "@firebase/rules-unit-testing";
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  serverTimestamp,
  setDoc,
  setLogLevel,
  updateDoc,
  where,
} from "firebase/firestore";
import { afterAll, beforeAll, describe, it } from "vitest";

import { BACKUP_FORMAT, BACKUP_VERSION } from "@/domain/backup/backup-format";
import { buildPendingBackup } from "@/domain/backup/cloud-backup";
import { countChunks } from "@/domain/byte-chunks";
import { LIMITS } from "@/domain/limits";

let environment;
let owner;
let otherUser;

beforeAll(async () => {
  setLogLevel("silent");
  environment = await initializeTestEnvironment({
    projectId: "demo-siloy-backup-rules",
    firestore: { rules: readFileSync("firestore.rules", "utf8") },
  });
  owner = environment.authenticatedContext("owner").firestore();
  otherUser = environment.authenticatedContext("other-user").firestore();
});
afterAll(() => environment.cleanup());

function buildBackup(fields = {}) {
  const manifest = {
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    userId: "owner",
    createdAt: 1,
    sizeBytes: LIMITS.chunkBytes + 1,
    checksum: "a".repeat(64),
    obligationCount: 1,
  };
  return {
    ...buildPendingBackup(randomUUID(), "manual", manifest),
    syncedAt: serverTimestamp(),
    ...fields,
  };
}

const buildSizeFields = (sizeBytes) => ({ sizeBytes, chunkCount: countChunks(sizeBytes) });
const buildChunk = (length = 1) => ({ data: Buffer.alloc(length).toString("base64") });
const writeBackup = (client, backup) => setDoc(doc(client, "backups", backup.id), backup);
const seedDocument = (path, fields) =>
  environment.withSecurityRulesDisabled((context) =>
    setDoc(doc(context.firestore(), path), fields),
  );

async function seedBackup(fields?) {
  const backup = buildBackup(fields);
  await seedDocument(`backups/${backup.id}`, backup);
  await seedDocument(`backups/${backup.id}/chunks/0`, buildChunk());
  return `backups/${backup.id}`;
}

describe("backups", () => {
  it.each([1, LIMITS.chunkBytes, LIMITS.backupJsonBytes])(
    "lets a user start a manual backup of %i bytes",
    async (sizeBytes) => {
      await assertSucceeds(writeBackup(owner, buildBackup(buildSizeFields(sizeBytes))));
    },
  );

  it.each([
    { userId: "other-user" },
    { kind: "automatic" },
    { status: "complete" },
    { id: "automatic-owner-2027-01-07" },
    { syncedAt: new Date(2100, 0) },
    buildSizeFields(LIMITS.backupJsonBytes + 1),
    { chunkCount: 1 },
    { chunkCount: 3 },
    { checksum: "abc" },
    { createdAt: "today" },
    { unknownField: true },
  ])("denies a new backup with %o, even with Premium", async (fields) => {
    await seedDocument("users/owner", { isPremium: true });
    await assertFails(writeBackup(owner, buildBackup(fields)));
  });

  it("denies a signed-out client and a deleted account", async () => {
    await assertFails(writeBackup(environment.unauthenticatedContext().firestore(), buildBackup()));
    await seedDocument("deletedAccounts/deleted-user", {});
    const deletedUser = environment.authenticatedContext("deleted-user").firestore();
    await assertFails(writeBackup(deletedUser, buildBackup({ userId: "deleted-user" })));
  });

  it("lets no client complete, take over or delete a backup", async () => {
    const path = await seedBackup();
    for (const client of [owner, otherUser]) {
      await assertFails(updateDoc(doc(client, path), { status: "complete" }));
      await assertFails(
        updateDoc(doc(client, path), { userId: "other-user", syncedAt: serverTimestamp() }),
      );
      await assertFails(deleteDoc(doc(client, path)));
      await assertFails(deleteDoc(doc(client, path, "chunks/0")));
    }
  });

  it("lets only the owner read a backup, and its chunks once it is complete", async () => {
    const path = await seedBackup({ kind: "automatic", status: "complete" });
    for (const [client, assertOutcome] of [
      [owner, assertSucceeds],
      [otherUser, assertFails],
    ]) {
      await assertOutcome(
        getDocs(query(collection(client, "backups"), where("userId", "==", "owner"))),
      );
      await assertOutcome(getDoc(doc(client, path)));
      await assertOutcome(getDoc(doc(client, path, "chunks/0")));
    }
    await assertFails(getDoc(doc(owner, await seedBackup(), "chunks/0")));
  });

  it("accepts each declared chunk once from the owner, or again unchanged", async () => {
    const path = await seedBackup();
    await assertFails(setDoc(doc(otherUser, path, "chunks/1"), buildChunk()));
    await assertFails(setDoc(doc(owner, path, "chunks/2"), buildChunk()));
    await assertFails(setDoc(doc(owner, path, "chunks/1"), buildChunk(LIMITS.chunkBytes + 3)));
    await assertSucceeds(setDoc(doc(owner, path, "chunks/1"), buildChunk()));
    await assertSucceeds(setDoc(doc(owner, path, "chunks/1"), buildChunk()));
    await assertFails(setDoc(doc(owner, path, "chunks/1"), buildChunk(2)));
  });

  it("denies a chunk of a complete, automatic or absent backup", async () => {
    const paths = [
      await seedBackup({ status: "complete" }),
      await seedBackup({ kind: "automatic" }),
      "backups/absent",
    ];
    for (const path of paths) await assertFails(setDoc(doc(owner, path, "chunks/1"), buildChunk()));
  });
});
