import { randomUUID } from "node:crypto";

import { describe, expect, it, vi } from "vitest";

import { FakePushGateway } from "../../dev/functions/fake-push-gateway";
import { createFirestorePushGateway } from "../../functions/src/push/firestore-push-gateway";
import { handleObligationUpdated, handleRowCreated } from "../../functions/src/push/push-triggers";
import { adminFirestore as firestore, listDocuments, seedRecords } from "../support/emulator-admin";
import { buildObligation, buildPayment } from "../support/records";

vi.mock("firebase-functions/logger", () => ({ warn: vi.fn() }));

/** Seeds a ₱10,000 debt shared with a payer and a viewer; its handlers send to a fake gateway. */
async function seedSharedDebt() {
  const userIds = { owner: randomUUID(), payer: randomUUID(), viewer: randomUUID() };
  const debt = buildObligation(userIds.owner, {
    memberIds: [userIds.payer, userIds.viewer],
    memberNames: { [userIds.payer]: "Jun" },
  });
  await seedRecords({ obligations: [debt] });
  const pushGateway = new FakePushGateway();
  const debtRef = firestore.doc(`obligations/${debt.id}`);
  return {
    debt,
    userIds,
    pushGateway,
    /** Commits the rows together and returns their snapshots. */
    async commitRows(...rowFields) {
      const payments = rowFields.map((fields) => buildPayment(debt, fields));
      await seedRecords({ payments });
      return firestore.getAll(...payments.map(({ id }) => firestore.doc(`payments/${id}`)));
    },
    async triggerRows(snapshots) {
      for (const snapshot of snapshots)
        await handleRowCreated({ firestore, pushGateway }, snapshot);
    },
    async triggerUpdate(fields) {
      const before = await debtRef.get();
      await debtRef.update({ revisionId: randomUUID(), ...fields });
      await handleObligationUpdated(
        { firestore, pushGateway },
        { before, after: await debtRef.get() },
      );
    },
    listRecipients: (kind) =>
      pushGateway.sentMessages
        .filter(({ payload }) => payload.kind === kind)
        .map(({ userId }) => Object.keys(userIds).find((role) => userIds[role] === userId)),
  };
}

const ALL_ROLES = ["owner", "payer", "viewer"];

describe("the trigger on a new row", () => {
  it("announces a payment to the others once, and requests no sync while the due is unchanged", async () => {
    const { userIds, pushGateway, commitRows, triggerRows, listRecipients } =
      await seedSharedDebt();
    const snapshots = await commitRows({ recordedBy: userIds.payer }, { kind: "charge" });
    await triggerRows([...snapshots, ...snapshots]);
    expect(listRecipients("payment_recorded")).toEqual(["owner", "viewer"]);
    expect(pushGateway.sentMessages[0].payload).toMatchObject({
      name: "Utang kay Ate",
      actorName: "Jun",
      amount: 100_000,
    });
    expect(listRecipients("sync")).toEqual([]);
  });

  it("requests one sync of everyone for a commit that changes nextDue, despite an invalid row", async () => {
    const { commitRows, triggerRows, triggerUpdate, listRecipients } = await seedSharedDebt();
    await triggerUpdate({ dueDate: "2027-01-15" });
    await commitRows({ method: "x".repeat(61) });
    await triggerRows(await commitRows({}, { kind: "waiver" }));
    expect(listRecipients("sync")).toEqual(ALL_ROLES);
  });

  it("requests a sync when two payments each settle the debt before either trigger runs", async () => {
    const { commitRows, triggerRows, listRecipients } = await seedSharedDebt();
    await triggerRows([
      ...(await commitRows({ amount: 1_000_000 })),
      ...(await commitRows({ amount: 1_000_000 })),
    ]);
    expect(listRecipients("sync")).toEqual(ALL_ROLES);
  });

  it("sends nothing for restored or imported rows", async () => {
    const { pushGateway, commitRows, triggerRows } = await seedSharedDebt();
    await triggerRows(
      await commitRows({ origin: "restore", amount: 1_000_000 }, { origin: "import" }),
    );
    expect(pushGateway.sentMessages).toEqual([]);
  });
});

describe("the trigger on an updated obligation", () => {
  it.each([
    [{ archived: true }, ALL_ROLES],
    [{ deleted: true }, ALL_ROLES],
    [{ name: "Renamed", archived: false }, []],
    [{ archived: true, updatedAt: 5, restoredAt: 5 }, []],
    [{ archived: true, updatedAt: 6, restoredAt: 5 }, ALL_ROLES],
  ])("for %j requests a sync of %j", async (fields, expectedRoles) => {
    const { triggerUpdate, listRecipients } = await seedSharedDebt();
    await triggerUpdate(fields);
    expect(listRecipients("sync")).toEqual(expectedRoles);
  });

  it.each([
    ["retries a failed send", 3, ALL_ROLES],
    ["drops a send that fails twice", 6, []],
  ])("%s", async (_title, pendingFailureCount, expectedRoles) => {
    const { pushGateway, triggerUpdate, listRecipients } = await seedSharedDebt();
    pushGateway.pendingFailureCount = pendingFailureCount;
    await triggerUpdate({ archived: true });
    expect(listRecipients("sync")).toEqual(expectedRoles);
    expect(pushGateway.pendingFailureCount).toBe(0);
  });
});

describe("the Firestore push gateway", () => {
  const payload = { id: "event", kind: "sync" };
  const gateway = createFirestorePushGateway(firestore);
  const listQueuedDevices = async (userId) =>
    (await listDocuments("pushMessages", "userId", userId)).map(({ deviceId }) => deviceId);

  it("queues a push once per device, also after a device has consumed it", async () => {
    const userId = randomUUID();
    const tokens = [`${userId}-a`, `${userId}-b`];
    await Promise.all(tokens.map((token) => gateway.registerDevice(userId, token)));
    await gateway.send(userId, payload);
    expect(await listQueuedDevices(userId)).toEqual(tokens);
    await firestore.doc(`pushMessages/${tokens[0]}_event`).delete();
    await gateway.send(userId, payload);
    expect(await listQueuedDevices(userId)).toEqual([tokens[1]]);
  });

  it("removes a registration that was not renewed for 90 days", async () => {
    const userId = randomUUID();
    await gateway.registerDevice(userId, userId);
    await createFirestorePushGateway(firestore, () => Date.now() + 91 * 86_400_000).send(
      userId,
      payload,
    );
    expect(await listDocuments("devices", "userId", userId)).toEqual([]);
    expect(await listQueuedDevices(userId)).toEqual([]);
  });

  it("is called by both deployed triggers", async () => {
    const { userIds, commitRows, triggerUpdate } = await seedSharedDebt();
    await gateway.registerDevice(userIds.owner, userIds.owner);
    const pollQueue = () =>
      expect.poll(() => listQueuedDevices(userIds.owner), { timeout: 60_000 });
    await commitRows({ amount: 1_000_000 });
    await pollQueue().toHaveLength(1);
    await triggerUpdate({ archived: true });
    await pollQueue().toHaveLength(2);
  });
});
