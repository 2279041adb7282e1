import { randomUUID } from "node:crypto";

import { describe, expect, it, onTestFinished, vi } from "vitest";

import { PermissionDeniedError } from "@/services/remote-database";

import { createMemoryDatabase } from "../simulation/support/memory-database";
import { MemoryServer } from "../simulation/support/memory-server";
import { buildReceipt, buildVoid } from "../support/backup";
import { adminFirestore, createUser, seedRecords } from "../support/emulator-admin";
import { connectClient } from "../support/emulator-client";
import { buildObligation, buildPayment, buildReminder } from "../support/records";

const firestoreBackend = {
  seedRecords,
  getSyncedAt: async (collection, id) =>
    (await adminFirestore.doc(`${collection}/${id}`).get()).get("syncedAt").toMillis(),
  async connectUser() {
    const user = await createUser();
    return { userId: user.userId, database: (await connectClient(user)).database };
  },
};

const server = new MemoryServer(Date.now);
const memoryBackend = {
  seedRecords: async (recordsByCollection) =>
    Object.entries(recordsByCollection).forEach(([collection, records]) =>
      records.forEach((record) => server.writeDocument(collection, record)),
    ),
  getSyncedAt: async (collection, id) => server.getDocument(collection, id).syncedAt,
  async connectUser() {
    const userId = randomUUID();
    const database = createMemoryDatabase(server, {
      getUserId: () => userId,
      isOnline: () => true,
      subscribeToConnectivity: () => () => {},
      sendRequest: async (handleRequest) => handleRequest(),
      delayMessage: setImmediate,
    });
    return { userId, database };
  },
};

/** Writes `{ collection: records }` in one transaction, and resolves to whether it was allowed. */
function writeRecords({ database }, recordsByCollection) {
  const writes = Object.entries(recordsByCollection).flatMap(([collection, records]) =>
    records.map((fields) => ({ collection, id: fields.id, fields })),
  );
  return database.runTransaction(writes, () => writes).then(() => "allowed", describeDenial);
}

function readRecord({ database }, collection, { id }) {
  let document;
  const planWrites = (documents) => {
    [document] = documents;
    return [];
  };
  return database
    .runTransaction([{ collection, id }], planWrites)
    .then(() => document, describeDenial);
}

function describeDenial(error) {
  if (error instanceof PermissionDeniedError) return "denied";
  throw error;
}

/** Subscribes, and returns a function that resolves to the listener's next event. */
function observeQuery({ database }, collection, field, value, syncedAfter?) {
  const events = [];
  const operator = field === "memberIds" ? "array-contains" : "==";
  const unsubscribe = database.subscribe(
    { collection, field, operator, value, syncedAfter },
    {
      onSnapshot: ({ changedDocuments, listIds }) =>
        events.push({ changedIds: changedDocuments.map(({ id }) => id), count: listIds().length }),
      onDisconnect: () => {},
      onError: (error) => events.push(describeDenial(error)),
    },
  );
  onTestFinished(unsubscribe);
  return () => vi.waitUntil(() => events.shift(), { timeout: 30_000, interval: 10 });
}

describe.each([
  ["createFirestoreDatabase", firestoreBackend],
  ["the simulation's server", memoryBackend],
])("%s", (_name, backend) => {
  async function setUpSharedDebt() {
    const [owner, member] = [await backend.connectUser(), await backend.connectUser()];
    const debt = buildObligation(owner.userId);
    const updateDebt = (fields) =>
      backend.seedRecords({ obligations: [{ id: debt.id, ...fields }] });
    await updateDebt({ ...debt, memberIds: [member.userId], payerIds: [member.userId] });
    const buildMemberRow = (fields?) =>
      buildPayment(debt, { recordedBy: member.userId, ...fields });
    const editDebt = (fields, writer = owner) =>
      writeRecords(writer, { obligations: [{ ...debt, ...fields }] });
    const appendRow = (row) => writeRecords(member, { payments: [row] });
    return { owner, member, debt, updateDebt, editDebt, buildMemberRow, appendRow };
  }

  it("replaces the written fields, maps included, deletes undefined ones and keeps the rest", async () => {
    const { owner, member, debt, editDebt } = await setUpSharedDebt();
    const statement = { issuedOn: "2027-01-01", dueDate: "2027-01-21", minimumDue: 0 };
    expect(await editDebt({ notes: "A", statement: { ...statement, netAmount: 5 } })).toBe(
      "allowed",
    );
    expect(await editDebt({ notes: undefined, statement })).toBe("allowed");
    expect(await readRecord(owner, "obligations", debt)).toStrictEqual({
      ...debt,
      statement,
      memberIds: [member.userId],
      payerIds: [member.userId],
      syncedAt: expect.anything(),
    });
  });

  it("commits a parent with its row, or nothing when one write is denied", async () => {
    const { owner, buildMemberRow } = await setUpSharedDebt();
    const debt = buildObligation(owner.userId, { notes: undefined });
    const payments = [buildPayment(debt)];
    expect(await writeRecords(owner, { payments })).toBe("denied");
    expect(await writeRecords(owner, { obligations: [debt], payments: [buildMemberRow()] })).toBe(
      "denied",
    );
    expect(await readRecord(owner, "obligations", debt)).toBeNull();
    expect(await writeRecords(owner, { obligations: [debt], payments })).toBe("allowed");
    expect(await writeRecords(owner, { payments })).toBe("denied");
  });

  it("applies only one of two concurrent transactions that read the same absent document", async () => {
    const { owner, debt } = await setUpSharedDebt();
    const reminder = buildReminder(debt);
    const createIfAbsent = async (leadDays) => {
      const write = { collection: "reminders", id: reminder.id, fields: { ...reminder, leadDays } };
      let writes;
      await owner.database.runTransaction([write], ([stored]) => (writes = stored ? [] : [write]));
      return writes.map(() => leadDays);
    };
    const results = await Promise.allSettled([createIfAbsent(1), createIfAbsent(2)]);
    const { leadDays } = await readRecord(owner, "reminders", reminder);
    expect(results.flatMap(({ value }) => value ?? [])).toEqual([leadDays]);
  });

  it("denies an edit by a member, of a server field, with an older time or of a deleted record", async () => {
    const { member, debt, updateDebt, editDebt } = await setUpSharedDebt();
    const laterTime = debt.updatedAt + 1;
    expect(await editDebt({ ownerId: member.userId }, member)).toBe("denied");
    expect(await editDebt({ memberIds: [] })).toBe("denied");
    expect(await editDebt({ updatedAt: debt.updatedAt - 1 })).toBe("denied");
    // With members, the deletion's trigger would write the document during a later transaction.
    await updateDebt({ memberIds: [], payerIds: [] });
    expect(await editDebt({ deleted: true })).toBe("allowed");
    expect(await editDebt({ updatedAt: laterTime })).toBe("denied");
    expect(await editDebt({ updatedAt: laterTime, restoredAt: debt.updatedAt })).toBe("denied");
    expect(await editDebt({ updatedAt: laterTime, restoredAt: laterTime })).toBe("allowed");
  });

  it("limits a member's rows by role, kind and the state of the obligation", async () => {
    const { debt, updateDebt, buildMemberRow, appendRow } = await setUpSharedDebt();
    const [ownerRow, memberRow] = [buildPayment(debt), buildMemberRow()];
    await backend.seedRecords({ payments: [ownerRow] });
    expect(await appendRow(memberRow)).toBe("allowed");
    expect(await appendRow(buildVoid(memberRow))).toBe("allowed");
    expect(await appendRow(buildVoid(ownerRow, memberRow.recordedBy))).toBe("denied");
    expect(await appendRow(buildMemberRow({ kind: "waiver" }))).toBe("denied");
    await updateDebt({ type: "recurring", dueDate: "2027-01-12" });
    expect(await appendRow(buildMemberRow({ kind: "waiver" }))).toBe("allowed");
    await updateDebt({ payerIds: [] });
    expect(await appendRow(buildMemberRow())).toBe("denied");
    await updateDebt({ payerIds: [memberRow.recordedBy], deleted: true });
    expect(await appendRow(buildMemberRow())).toBe("denied");
  });

  it("requires the row that a void or a payer's receipt refers to", async () => {
    const { owner, member, debt, buildMemberRow, appendRow } = await setUpSharedDebt();
    const [ownerRow, memberRow] = [buildPayment(debt), buildMemberRow()];
    const voidRow = { ...buildVoid(ownerRow), id: `${ownerRow.id}_v` };
    const attachReceipt = (row) =>
      writeRecords(member, { receipts: [buildReceipt(row, [1], { uploadedBy: member.userId })] });
    expect(await writeRecords(owner, { payments: [voidRow] })).toBe("denied");
    expect(await writeRecords(owner, { payments: [ownerRow, voidRow] })).toBe("allowed");
    expect(await attachReceipt(ownerRow)).toBe("denied");
    expect(await attachReceipt(memberRow)).toBe("denied");
    expect(await appendRow({ ...memberRow, origin: "import" })).toBe("denied");
    expect(await appendRow(memberRow)).toBe("allowed");
    expect(await attachReceipt(memberRow)).toBe("allowed");
  });

  it("delivers the documents after syncedAfter, and then only the changed ones", async () => {
    const { owner, debt } = await setUpSharedDebt();
    const syncedAt = await backend.getSyncedAt("obligations", debt.id);
    const observeFrom = (time) => observeQuery(owner, "obligations", "ownerId", owner.userId, time);
    expect(await observeFrom(syncedAt + 1)()).toEqual({ changedIds: [], count: 0 });
    const waitForEvent = observeFrom(syncedAt - 1);
    expect(await waitForEvent()).toEqual({ changedIds: [debt.id], count: 1 });
    const newDebt = buildObligation(owner.userId);
    await writeRecords(owner, { obligations: [newDebt] });
    expect(await waitForEvent()).toEqual({ changedIds: [newDebt.id], count: 2 });
  });

  it("delivers a user's own profile and denies the records of another user", async () => {
    const { owner, member } = await setUpSharedDebt();
    const { userId } = owner;
    await backend.seedRecords({ users: [{ id: userId }] });
    expect(await observeQuery(owner, "users", "id", userId)()).toEqual({
      changedIds: [userId],
      count: 1,
    });
    expect(await observeQuery(member, "users", "id", userId)()).toBe("denied");
    expect(await observeQuery(member, "payments", "obligationOwnerId", userId)()).toBe("denied");
  });

  it("leaves a former member only their own rows", async () => {
    const { member, debt, updateDebt, buildMemberRow } = await setUpSharedDebt();
    const [ownerRow, memberRow] = [
      buildPayment(debt, { origin: "import" }),
      buildMemberRow({ origin: "import" }),
    ];
    await backend.seedRecords({ payments: [ownerRow, memberRow] });
    const waitForList = observeQuery(member, "obligations", "memberIds", member.userId);
    expect(await waitForList()).toEqual({ changedIds: [debt.id], count: 1 });
    expect(await observeQuery(member, "payments", "obligationId", debt.id)()).toMatchObject({
      count: 2,
    });

    await updateDebt({ memberIds: [], payerIds: [] });
    expect(await waitForList()).toEqual({ changedIds: [], count: 0 });
    expect(await observeQuery(member, "receipts", "obligationId", debt.id)()).toBe("denied");
    expect(await readRecord(member, "payments", ownerRow)).toBe("denied");
    expect(await readRecord(member, "payments", memberRow)).toMatchObject(memberRow);
  });
});
