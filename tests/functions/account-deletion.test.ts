import { randomUUID } from "node:crypto";

import { describe, expect, it } from "vitest";

import {
  deleteAccountContract,
  getDeletionStatusContract,
} from "@/domain/account/deletion-contracts";
import {
  acceptInvitesContract,
  claimInvitesContract,
  inviteMemberContract,
} from "@/domain/sharing/contracts";
import { PermissionDeniedError } from "@/services/remote-database";

import { deleteAccount } from "../../functions/src/account/delete-account";
import { sweepDeletedAccounts } from "../../functions/src/account/sweep-deleted-accounts";
import {
  adminAuth,
  adminFirestore,
  createUser,
  listDocuments,
  seedRecords,
  serverDependencies,
} from "../support/emulator-admin";
import { connectClient } from "../support/emulator-client";
import { buildBudgetEntry, buildObligation, buildPayment, buildReminder } from "../support/records";

const buildCaller = ({ userId }, signInAgeSeconds = 0) => ({
  uid: userId,
  auth_time: Date.now() / 1000 - signInAgeSeconds,
});
const getTombstone = async ({ userId }) =>
  (await adminFirestore.doc(`deletedAccounts/${userId}`).get()).data();
const hasAuthUser = async ({ userId }) =>
  (await adminAuth.getUsers([{ uid: userId }])).users.length === 1;

async function listExistingPaths(paths) {
  const snapshots = await adminFirestore.getAll(...paths.map((path) => adminFirestore.doc(path)));
  return snapshots.filter(({ exists }) => exists).map(({ ref }) => ref.path);
}

async function seedAndListPaths(recordsByCollection) {
  await seedRecords(recordsByCollection);
  return Object.entries(recordsByCollection).flatMap(([collection, records]) =>
    records.map(({ id }) => `${collection}/${id}`),
  );
}

function buildPaymentWithReceipt(obligation, userId) {
  const payment = buildPayment(obligation, { recordedBy: userId });
  const { id: paymentId, obligationId, obligationOwnerId } = payment;
  const receipt = {
    id: randomUUID(),
    paymentId,
    obligationId,
    obligationOwnerId,
    uploadedBy: userId,
  };
  return {
    payments: [payment],
    receipts: [receipt],
    [`receipts/${receipt.id}/chunks`]: [{ id: "0" }],
  };
}

/** Creates a user with a document in every collection, and lists the documents' paths. */
async function seedAccount() {
  const user = await createUser();
  const { userId } = user;
  const obligation = buildObligation(userId);
  const backupId = randomUUID();
  const paths = await seedAndListPaths({
    users: [{ id: userId }],
    obligations: [obligation, buildObligation(userId, { deleted: true })],
    ...buildPaymentWithReceipt(obligation, userId),
    reminders: [buildReminder(obligation)],
    budgetEntries: [buildBudgetEntry(userId)],
    backups: [{ id: backupId, userId, kind: "manual", createdAt: Date.now() }],
    [`backups/${backupId}/chunks`]: [{ id: "0" }, { id: "1" }],
    devices: [{ id: randomUUID(), userId }],
    pushMessages: [{ id: randomUUID(), userId }],
    pushDeliveries: [{ id: randomUUID(), userId }],
    referralCodes: [{ id: randomUUID(), userId }],
  });
  return { ...user, obligation, paths };
}

async function expectErased(account) {
  expect(await listExistingPaths(account.paths)).toEqual([]);
  expect(await hasAuthUser(account)).toBe(false);
}

async function expectIntact(account) {
  expect(await listExistingPaths(account.paths)).toEqual(account.paths);
  expect(await hasAuthUser(account)).toBe(true);
  expect(await getTombstone(account)).toBeUndefined();
}

/** Runs a deletion that fails at the first chunks, after the obligations and payments are gone. */
async function interruptDeletion(account) {
  const firestore = Object.create(adminFirestore, {
    recursiveDelete: { value: () => Promise.reject(new Error("Simulated outage")) },
  });
  await expect(
    deleteAccount({ ...serverDependencies, firestore }, buildCaller(account)),
  ).rejects.toThrow("Simulated outage");
  expect(await hasAuthUser(account)).toBe(true);
}

async function shareAsPayer(owner, member) {
  await owner.client.callFunction(inviteMemberContract, {
    requestId: randomUUID(),
    obligationIds: [owner.obligation.id],
    email: member.email,
    role: "payer",
  });
  const { pendingShareIds } = await member.client.callFunction(claimInvitesContract, {});
  await member.client.callFunction(acceptInvitesContract, { shareIds: pendingShareIds });
}

describe("deleteAccount", () => {
  it("erases the user's data and shares, and keeps their payments on another owner's obligation", async () => {
    const [account, partner] = await Promise.all([seedAccount(), seedAccount()]);
    for (const user of [account, partner]) user.client = await connectClient(user);
    await shareAsPayer(account, partner);
    await shareAsPayer(partner, account);
    account.paths.push(
      ...(await seedAndListPaths(buildPaymentWithReceipt(account.obligation, partner.userId))),
    );
    partner.paths.push(
      ...(await seedAndListPaths(buildPaymentWithReceipt(partner.obligation, account.userId))),
    );

    await account.client.callFunction(deleteAccountContract, {});

    await expectErased(account);
    await expectIntact(partner);
    const [obligation] = await listDocuments("obligations", "id", partner.obligation.id);
    expect(JSON.stringify(obligation)).not.toContain(account.userId);
    for (const { userId } of [account, partner])
      expect(await listDocuments("shares", "ownerId", userId)).toMatchObject([
        { status: "revoked", memberEmail: "" },
      ]);
  });

  it("erases more documents than fit one batch", async () => {
    const account = await seedAccount();
    const budgetEntries = Array.from({ length: 450 }, () => buildBudgetEntry(account.userId));
    account.paths.push(...(await seedAndListPaths({ budgetEntries })));
    await deleteAccount(serverDependencies, buildCaller(account));
    await expectErased(account);
  });

  it("changes nothing when signed out, without a recent sign-in, or with an open payout", async () => {
    const account = await seedAccount();
    const signedOutClient = await connectClient();
    await expect(signedOutClient.callFunction(deleteAccountContract, {})).rejects.toMatchObject({
      reason: "unauthenticated",
    });
    await expect(
      deleteAccount(serverDependencies, buildCaller(account, 301)),
    ).rejects.toMatchObject({ reason: "recent_sign_in_required" });
    await adminFirestore
      .doc(`payouts/${account.userId}`)
      .set({ userId: account.userId, status: "requested" });
    await expect(deleteAccount(serverDependencies, buildCaller(account))).rejects.toMatchObject({
      reason: "payout_open",
    });
    await adminFirestore.doc(`payouts/${account.userId}`).delete();
    await expectIntact(account);
  });

  it("refuses the user's writes after a partial failure, and finishes on a retry", async () => {
    const account = await seedAccount();
    const client = await connectClient(account);
    const uploadObligation = () => {
      const fields = buildObligation(account.userId);
      return client.database.runTransaction([], () => [
        { collection: "obligations", id: fields.id, fields },
      ]);
    };
    await uploadObligation();
    await interruptDeletion(account);

    await expect(uploadObligation()).rejects.toBeInstanceOf(PermissionDeniedError);
    await expect(client.callFunction(claimInvitesContract, {})).rejects.toMatchObject({
      reason: "unauthenticated",
    });
    await client.callFunction(deleteAccountContract, {});
    await expectErased(account);
    // A retry after a lost response.
    expect(await client.callFunction(deleteAccountContract, {})).toEqual({});
    await expect(uploadObligation()).rejects.toBeInstanceOf(PermissionDeniedError);
  });
});

describe("sweepDeletedAccounts", () => {
  it("finishes an interrupted erasure, and removes late writes until the account has settled", async () => {
    const account = await seedAccount();
    await interruptDeletion(account);
    await sweepDeletedAccounts(serverDependencies);
    await expectErased(account);

    await seedRecords({ users: [{ id: account.userId, isPremium: false }] });
    await sweepDeletedAccounts({
      ...serverDependencies,
      getCurrentTime: () => Date.now() + 61 * 60_000,
    });
    await expectErased(account);
    expect(await getTombstone(account)).toEqual({
      deletedAt: expect.any(Number),
      isSweepPending: false,
    });
  });
});

describe("getDeletionStatus", () => {
  it("distinguishes a deleted account from revoked credentials, without a sign-in", async () => {
    const user = await createUser();
    const { callFunction } = await connectClient();
    const getStatus = (userId) => callFunction(getDeletionStatusContract, { userId });
    await adminAuth.updateUser(user.userId, { password: "another-password", disabled: true });
    expect(await getStatus(user.userId)).toEqual({ isDeleted: false });
    await deleteAccount(serverDependencies, buildCaller(user));
    expect(await getStatus(user.userId)).toEqual({ isDeleted: true });
    await expect(getStatus("a/b")).rejects.toMatchObject({ reason: "invalid_request" });
  });
});
