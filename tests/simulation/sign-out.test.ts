import { describe, expect, it } from "vitest";

import { markInboxRead } from "@/data/commands/update-inbox";

import { runScenario } from "./support/run-scenario";
import { USERS } from "./support/simulated-backend";
import { DiskFullError } from "./support/simulated-disk";
import { addObligation } from "./support/user-actions";

const [MARIA, JOSE] = USERS;

const readDisk = ({ disk }) => [...disk.values].join();

describe("signing out", () => {
  it("keeps the notice of a refused payment until it is read", () =>
    runScenario(async ({ member, runAction, recordPayment, waitForIdle, setMemberIds }) => {
      member.network.setOnline(false);
      const { amount } = await recordPayment(member);
      setMemberIds([]);
      member.network.setOnline(true);
      await waitForIdle();
      await runAction(member, () => member.switchUser(JOSE));
      expect(member.readInbox()).toContainEqual(
        expect.objectContaining({ kind: "change_refused", name: "Utang", amount }),
      );

      await runAction(member, ({ store }) => markInboxRead(store, () => true));
      await runAction(member, ({ signOut }) => signOut());
      expect(readDisk(member)).toBe("");
    }));

  it.each([
    { description: "has no free space", getCapacity: (disk) => disk.getUsedSize() },
    { description: "accepts no write at all", getCapacity: () => 0 },
  ])("keeps only the outbox when the disk $description", ({ getCapacity }) =>
    runScenario(async ({ owner, runAction, recordPayment, waitForIdle }) => {
      const syncedRow = await recordPayment(owner);
      await waitForIdle();
      owner.network.setOnline(false);
      const unsyncedRow = await recordPayment(owner);
      await runAction(owner, async ({ store, signOut }) => {
        await store.commitChanges({ localValues: [{ id: "pushRegistration", value: 1 }] });
        owner.disk.capacity = getCapacity(owner.disk);
        await signOut();
      });
      owner.restartApp();
      await waitForIdle();
      expect(owner.session.state.getState()).toEqual({ status: "ready", account: null });
      expect(readDisk(owner)).not.toContain(syncedRow.id);
      expect(readDisk(owner)).toContain(unsyncedRow.id);

      owner.disk.capacity = Infinity;
      owner.network.setOnline(true);
      await runAction(owner, () => owner.switchUser(MARIA));
      expect(owner.account.store.getState()).toMatchObject({ localValues: new Map(), inbox: [] });
    }),
  );
});

describe("a sign-in that fails on a full disk", () => {
  it("leaves no open store that writes later", () =>
    runScenario(async ({ owner, runAction, waitForIdle }) => {
      owner.network.setOnline(false);
      await runAction(owner, addObligation);
      await runAction(owner, ({ signOut }) => signOut());
      let diskContent;
      owner.network.setOnline(true);
      await runAction(owner, async () => {
        owner.disk.capacity = 0;
        await expect(owner.switchUser(MARIA)).rejects.toThrow(DiskFullError);
        owner.disk.capacity = Infinity;
        diskContent = readDisk(owner);
      });
      await waitForIdle();
      expect(readDisk(owner)).toBe(diskContent);
    }));
});
