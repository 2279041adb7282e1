import { randomUUID } from "node:crypto";

import { describe, expect, it } from "vitest";

import { downloadCloudBackup, uploadCloudBackup } from "@/data/backup/cloud-backups";
import { createBackup } from "@/data/backup/create-backup";
import { completeBackupContract } from "@/domain/backup/cloud-backup";
import { LIMITS } from "@/domain/limits";

import {
  createAutomaticBackup,
  createAutomaticBackups,
} from "../../functions/src/backup/automatic-backups";
import { computeChecksum } from "../../functions/src/backup/compute-checksum";
import { deleteIncompleteBackups } from "../../functions/src/backup/retention";
import { buildReceipt, buildVoid } from "../support/backup";
import {
  adminFirestore,
  createUser,
  listDocuments,
  seedRecords,
  serverDependencies,
} from "../support/emulator-admin";
import { connectClient } from "../support/emulator-client";
import { buildBudgetEntry, buildObligation, buildPayment, buildReminder } from "../support/records";
import { openTestStore } from "../support/test-store";

const advanceDays = (dayCount) => {
  const currentTime = Date.now() + dayCount * 86_400_000;
  return { ...serverDependencies, getCurrentTime: () => currentTime };
};
const countChunks = async (backupId) =>
  (await adminFirestore.collection(`backups/${backupId}/chunks`).listDocuments()).length;

async function openAccount(profile?) {
  const user = await createUser(profile);
  const services = { ...(await connectClient(user)), computeChecksum };
  const { store, clock, userId } = await openTestStore({ userId: user.userId });
  const listBackups = async (status = "complete") =>
    (await listDocuments("backups", "userId", userId)).filter((backup) => backup.status === status);
  return {
    userId,
    services,
    store,
    clock,
    listBackups,
    listIds: async (status?) => new Set((await listBackups(status)).map(({ id }) => id)),
    async uploadBackup(serviceOverrides?) {
      const id = randomUUID();
      await uploadCloudBackup(
        { ...services, createId: () => id, ...serviceOverrides },
        await createBackup(store, computeChecksum),
      );
      return id;
    },
  };
}

describe("manual backups", () => {
  it("round-trips a backup of several chunks", async () => {
    const { userId, services, store, uploadBackup, listBackups } = await openAccount();
    const notes = "₱".repeat(LIMITS.notesLength);
    await store.commitChanges({
      obligations: Array.from({ length: 130 }, () => buildObligation(userId, { notes })),
    });
    await uploadBackup();

    const [backup] = await listBackups();
    expect(backup).toMatchObject({ kind: "manual", chunkCount: 2, obligationCount: 130 });
    const { records } = await downloadCloudBackup(services, userId, backup);
    expect(records).toEqual((await createBackup(store, computeChecksum)).records);
  });

  it("keeps the 3 latest by the server's clock, and deletes the chunks of older ones", async () => {
    const { userId, services, clock, uploadBackup, listBackups, listIds } = await openAccount();
    await uploadBackup();
    const [oldestBackup] = await listBackups();
    const ids = new Set();
    while (ids.size < 3) {
      clock.currentTime -= 60_000;
      ids.add(await uploadBackup());
    }

    expect(await listIds()).toEqual(ids);
    expect(await listIds("deleting")).toEqual(new Set());
    expect(await countChunks(oldestBackup.id)).toBe(0);
    await expect(downloadCloudBackup(services, userId, oldestBackup)).rejects.toMatchObject({
      code: "expired",
    });
    await services.callFunction(completeBackupContract, { backupId: [...ids][2] });
    expect(await listIds()).toEqual(ids);
    await Promise.all([uploadBackup(), uploadBackup()]);
    expect(await listBackups()).toHaveLength(3);
  });

  it("never completes or counts an interrupted upload, and deletes it after a day", async () => {
    const { services, uploadBackup, listIds } = await openAccount();
    const ids = new Set([await uploadBackup(), await uploadBackup(), await uploadBackup()]);
    const faultyUploads = [
      () => Promise.reject(new Error("Injected disconnection")),
      () => Promise.resolve(),
      (key, bytes) => services.chunkStore.uploadChunks(key, bytes.with(0, 0)),
    ];
    for (const uploadChunks of faultyUploads)
      await expect(uploadBackup({ chunkStore: { uploadChunks } })).rejects.toMatchObject({
        code: "offline",
      });

    await deleteIncompleteBackups(advanceDays(0.9));
    const interruptedIds = [...(await listIds("uploading"))];
    await deleteIncompleteBackups(advanceDays(1.1));
    expect(await Promise.all(interruptedIds.map(countChunks))).toEqual([0, 0, 0]);
    expect(await listIds("uploading")).toEqual(new Set());
    expect(await listIds()).toEqual(ids);
  });

  it("refuses to complete another user's backup", async () => {
    const backupId = await (await openAccount()).uploadBackup({ callFunction: async () => null });
    const { services } = await openAccount();
    await expect(services.callFunction(completeBackupContract, { backupId })).rejects.toMatchObject(
      { reason: "forbidden" },
    );
  });
});

describe("automatic backups", () => {
  it("backs up each Premium account once a day, in the format that the app reads", async () => {
    const { userId, services, listBackups } = await openAccount({ isPremium: true });
    const freeAccount = await openAccount();
    const obligation = buildObligation(userId);
    const shared = buildObligation(freeAccount.userId, { memberIds: [userId] });
    const [payment, voidedPayment] = [buildPayment(obligation), buildPayment(obligation)];
    const expectedRecords = {
      receipts: [buildReceipt(payment, [1])],
      reminders: [buildReminder(shared, { userId })],
      budgetEntries: [buildBudgetEntry(userId)],
    };
    await seedRecords({
      ...expectedRecords,
      obligations: [
        { ...obligation, memberIds: [] },
        shared,
        buildObligation(userId, { deleted: true }),
      ],
      payments: [
        payment,
        voidedPayment,
        buildVoid(voidedPayment),
        buildPayment(shared, { recordedBy: userId }),
      ],
    });

    const dependencies = advanceDays(0);
    await createAutomaticBackups(dependencies);
    const backups = await listBackups();
    await createAutomaticBackups(dependencies);
    expect(await listBackups()).toEqual(backups);
    expect(backups).toMatchObject([{ kind: "automatic" }]);
    expect(await freeAccount.listBackups()).toEqual([]);
    expect((await downloadCloudBackup(services, userId, backups[0])).records).toEqual({
      ...expectedRecords,
      preferences: expect.objectContaining({ displayName: "Maria" }),
      obligations: [obligation],
      payments: [payment],
      sharedObligationIds: [shared.id],
    });
  });

  it("keeps 30 beside the manual ones, and deletes none after a lapse", async () => {
    const { userId, uploadBackup, listIds } = await openAccount({ isPremium: true });
    await createAutomaticBackup(advanceDays(0), userId);
    const [oldestId] = await listIds();
    const manualId = await uploadBackup();
    for (let dayCount = 1; dayCount <= 30; dayCount++)
      await createAutomaticBackup(advanceDays(dayCount), userId);
    const ids = await listIds();
    expect([ids.size, ids.has(manualId), ids.has(oldestId)]).toEqual([31, true, false]);

    await seedRecords({ users: [{ id: userId, isPremium: false }] });
    await createAutomaticBackups(advanceDays(90));
    await deleteIncompleteBackups(advanceDays(90));
    ids.add(await uploadBackup());
    expect(await listIds()).toEqual(ids);
  });

  it("leaves no backup of an account that is being deleted", async () => {
    const { userId } = await createUser({ isPremium: true });
    await adminFirestore.doc(`deletedAccounts/${userId}`).set({});
    await createAutomaticBackup(serverDependencies, userId);
    expect(await listDocuments("backups", "userId", userId)).toEqual([]);
  });
});
