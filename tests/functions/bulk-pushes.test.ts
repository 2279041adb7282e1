import { expect, it } from "vitest";

import { importObligations } from "@/data/commands/import-obligations";

import { createPushFunctions } from "../../functions/src/push/create-push-functions";
import { createSharingFunctions } from "../../functions/src/sharing/create-sharing-functions";
import { buildVoid, openBackupDevice } from "../support/backup";
import { parseCsv } from "../support/csv";
import {
  adminFirestore,
  listDocuments,
  seedRecords,
  serverDependencies,
} from "../support/emulator-admin";
import { buildPayment } from "../support/records";
import { buildBill } from "../support/shared-obligations";
import { createHousehold } from "./sharing-fixture";

const ROW_COUNT = 8;

function listRecords({ database }) {
  return {
    obligations: [...database.getTable("obligations").values()],
    payments: [...database.histories.values()].flatMap(({ payments }) => payments),
  };
}

function readSnapshots(collection, records) {
  return adminFirestore.getAll(
    ...records.map(({ id }) => adminFirestore.doc(`${collection}/${id}`)),
  );
}

/** Uploads the records that `runCommands` changes, runs every trigger on them, and returns them. */
async function uploadChanges(store, dependencies, runCommands) {
  const previousRecords = new Set(Object.values(listRecords(store)).flat());
  await runCommands();
  await store.loadHistories();
  const [obligations, payments] = Object.values(listRecords(store)).map((records) =>
    JSON.parse(JSON.stringify(records.filter((record) => !previousRecords.has(record)))),
  );
  const previousSnapshots = await readSnapshots("obligations", obligations);
  await seedRecords({ obligations, payments });

  const triggers = {
    ...createPushFunctions(dependencies),
    ...createSharingFunctions(dependencies),
  };
  for (const before of previousSnapshots.filter(({ exists }) => exists)) {
    const data = { before, after: await before.ref.get() };
    await triggers.pushObligationUpdated.run({ data });
    await triggers.updateSharesOfObligation.run({ data });
  }
  for (const data of await readSnapshots("payments", payments))
    await triggers.pushPaymentCreated.run({ data });
  return { obligations, payments };
}

it("sends one push for a restore that ends several shares, and none for its rows or an import", async () => {
  const { owner, member, bill, callAs, deliverInvite, listShares } = await createHousehold();
  const { store, exportZip, restoreZip } = await openBackupDevice({ userId: owner.userId });
  const payments = Array.from({ length: ROW_COUNT }, () => buildPayment(bill));
  await store.commitChanges({ obligations: [bill], payments });
  const zipBytes = await exportZip();
  const laterBills = Array.from({ length: 3 }, () => buildBill(owner.userId));
  await store.commitChanges({
    obligations: laterBills,
    payments: payments.map((row) => buildVoid(row)),
  });
  await seedRecords({ obligations: laterBills });
  const obligationIds = [bill, ...laterBills].map(({ id }) => id);
  await callAs(member, "acceptInvites", {
    shareIds: await deliverInvite(member, { obligationIds }),
  });
  // The real gateway also receives the pushes of the emulator's own triggers, which race with these.
  for (const { userId } of [owner, member])
    await serverDependencies.pushGateway.registerDevice(userId, userId);

  const lines = Array.from({ length: ROW_COUNT }, (_, index) => `Bill ${index},500,15,Paid`);
  const { rows } = parseCsv(["Bill,Amount,Due,Status", ...lines].join("\n"));
  const changes = await uploadChanges(store, serverDependencies, async () => {
    await restoreZip(zipBytes);
    await importObligations(store, rows);
  });

  expect(changes.payments).toHaveLength(2 * ROW_COUNT);
  expect((await listShares()).filter(({ status }) => status === "revoked")).toHaveLength(3);
  const listPushes = ({ userId }) => listDocuments("pushMessages", "userId", userId);
  await expect
    .poll(() => listPushes(member), { timeout: 60_000 })
    .toMatchObject([{ payload: { kind: "share_ended", reason: "restored" } }]);
  expect(await listPushes(owner)).toEqual([]);
});
