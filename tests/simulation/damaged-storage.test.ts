import { describe, expect, it } from "vitest";

import { attachReceipt } from "@/data/commands/attach-receipt";
import { EAGER_TABLES, HISTORY_COLLECTIONS } from "@/data/store/tables";

import { buildBudgetEntry, buildReminder } from "../support/records";
import { runScenario } from "./support/run-scenario";
import { RECEIPT_IMAGE } from "./support/user-actions";

const KEY_PARTS = [
  ...EAGER_TABLES.map((table) => `shard/${table}/`),
  ...HISTORY_COLLECTIONS.map((collection) => `shard/${collection}-`),
  "manifest",
];
const REPORTED_KEY_PARTS = ["shard/outbox/", "shard/inbox/", "manifest"];

/** Gives the offline `owner` a shard of every kind, with one payment in the outbox. Returns it. */
async function fillShards({ owner, obligationId, runAction, recordPayment, waitForIdle }) {
  const { id: paymentId } = await recordPayment(owner);
  await runAction(owner, async (account) => {
    await attachReceipt(account, { obligationId, paymentId }, RECEIPT_IMAGE);
    await account.store.commitChanges({
      reminders: [buildReminder({ id: obligationId, ownerId: "maria" })],
      budgetEntries: [buildBudgetEntry("maria")],
      inbox: [{ id: "entry", kind: "reminder", createdAt: 1, isRead: false }],
      localValues: [{ id: "value", value: 1 }],
    });
  });
  // The second launch moves the cursors past these records, so an ordinary pull would miss them.
  await waitForIdle();
  owner.restartApp();
  await waitForIdle();
  owner.network.setOnline(false);
  const unsyncedRow = await recordPayment(owner);
  await waitForIdle();
  return unsyncedRow;
}

function damageValues(device, keyPart: string) {
  const keys = [...device.disk.values.keys()].filter((key) => key.includes(keyPart));
  expect(keys).not.toEqual([]);
  device.damageValues(keys);
}

describe("a device with a damaged value", () => {
  it.each(KEY_PARTS)("recovers %s and uploads its outbox", (keyPart) =>
    runScenario(async (scenario) => {
      const { world, owner, runAction, waitForIdle, listNoticeKinds } = scenario;
      const unsyncedRow = await fillShards(scenario);
      const { receiptUploads } = owner.account.store.getState();
      damageValues(owner, keyPart);
      await runAction(owner, ({ store }) => store.database.loadHistories());
      await waitForIdle();
      owner.restartApp();
      owner.network.setOnline(true);
      await waitForIdle();

      expect(world.server.getDocument("payments", unsyncedRow.id)).toMatchObject(unsyncedRow);
      expect(owner.account.store.getState()).toMatchObject({ isRecovering: false, receiptUploads });
      expect(listNoticeKinds(owner).includes("storage_damaged")).toBe(
        REPORTED_KEY_PARTS.includes(keyPart),
      );
    }),
  );

  it.each(["a pull", "a sign-out"])(
    "rebuilds the outbox during %s when the disk was full at launch",
    (event) =>
      runScenario(async (scenario) => {
        const { world, owner, runAction, waitForIdle } = scenario;
        const unsyncedRow = await fillShards(scenario);
        const { user } = owner.credentials;
        owner.disk.capacity = 0;
        damageValues(owner, "shard/outbox/");
        await runAction(owner, ({ signOut }) => event === "a sign-out" && signOut());
        owner.disk.capacity = Infinity;
        owner.network.setOnline(true);
        await runAction(owner, () => owner.account ?? owner.switchUser(user));
        await waitForIdle();
        expect(world.server.getDocument("payments", unsyncedRow.id)).toMatchObject(unsyncedRow);
      }),
  );
});
