import { afterEach, describe, expect, it, vi } from "vitest";

import { saveReminder } from "@/data/commands/save-reminder";
import { setObligationFlags } from "@/data/commands/set-obligation-flags";
import { undoPayment } from "@/data/commands/undo-payment";
import { updatePreferences } from "@/data/commands/update-preferences";
import { paymentSchema } from "@/domain/schemas/payment";
import { PermissionDeniedError } from "@/services/remote-database";

import { buildObligation, buildPayment, buildReminder } from "../support/records";
import { runScenario } from "./support/run-scenario";
import { USERS } from "./support/simulated-backend";
import { submitPayment } from "./support/user-actions";

/** Runs `laterAction` after `earlierAction`, and uploads it first. Returns the loser's notices. */
async function runConflict(scenario, earlierAction, laterAction = earlierAction) {
  const { owner, secondOwner, runAction, waitForIdle, listNoticeKinds } = scenario;
  await waitForIdle();
  secondOwner.network.setOnline(false);
  await runAction(secondOwner, earlierAction);
  await runAction(owner, laterAction);
  await waitForIdle();
  secondOwner.network.setOnline(true);
  await waitForIdle();
  return listNoticeKinds(secondOwner);
}

afterEach(() => vi.restoreAllMocks());

describe("a write that loses a conflict", () => {
  it("leaves a notice when two devices correct a payment differently", () =>
    runScenario(async (scenario) => {
      const row = await scenario.recordPayment(scenario.owner);
      const correctPayment = (context) => submitPayment(context, row.obligationId, row);
      expect(await runConflict(scenario, correctPayment)).toEqual(["edit_superseded"]);
    }));

  it("leaves none when both create the same records, void the same row or delete", () =>
    runScenario(async (scenario) => {
      const debt = buildObligation("maria");
      const row = await scenario.recordPayment(scenario.owner);
      const writeRecords = async ({ store, services }) => {
        const createdAt = services.getCurrentTime();
        await store.commitChanges({
          obligations: [{ ...debt, createdAt }],
          payments: [buildPayment(debt, { id: "imported", createdAt })],
        });
        await undoPayment(store, row);
        await setObligationFlags(store, row.obligationId, { deleted: true });
      };
      expect(await runConflict(scenario, writeRecords)).toEqual([]);
    }));

  it.each([-86_400_000, 86_400_000])(
    "keeps an edited record over a new one of the same derived id, with a clock off by %i ms",
    (clockOffsetMs) =>
      runScenario(async (scenario) => {
        const reminder = buildReminder({ id: scenario.obligationId, ownerId: "maria" });
        scenario.secondOwner.clockOffsetMs = clockOffsetMs;
        const notices = await runConflict(
          scenario,
          ({ store }) => store.commitChanges({ reminders: [reminder], hasDerivedIds: true }),
          ({ store }) => saveReminder(store, { ...reminder, leadDays: 7 }),
        );
        expect(notices).toEqual([]);
        expect(scenario.world.server.getDocument("reminders", reminder.id).leadDays).toBe(7);
      }),
  );

  it("leaves a notice when another device has deleted the obligation of a derived id", () =>
    runScenario(async (scenario) => {
      const debt = buildObligation("maria");
      const notices = await runConflict(
        scenario,
        ({ store }) => store.commitChanges({ obligations: [debt], hasDerivedIds: true }),
        ({ store }) => store.commitChanges({ obligations: [{ ...debt, deleted: true }] }),
      );
      expect(notices).toEqual(["edit_superseded"]);
    }));
});

describe("an upload", () => {
  it("changes only the preference that was set before the first pull", () =>
    runScenario(async ({ world, owner, runAction, waitForIdle }) => {
      await runAction(owner, async () => {
        await owner.switchUser(USERS[0]);
        expect(owner.account.store.getState().profile.displayName).toBe("");
        await updatePreferences(owner.account.store, { theme: "dark" });
      });
      await waitForIdle();
      expect(world.server.getDocument("users", "maria")).toMatchObject({
        displayName: "maria",
        theme: "dark",
      });
    }));

  it("is not refused after an expired token and a stale read in a row", () =>
    runScenario(async ({ world, owner, recordPayment, waitForIdle, listNoticeKinds }) => {
      const { server } = world;
      const commitWrites = server.commitWrites.bind(server);
      // An earlier request commits between the read and the write of this one.
      vi.spyOn(server, "commitWrites").mockImplementationOnce((...request) => {
        commitWrites(...request);
        commitWrites(...request);
      });
      owner.credentials.isExpired = true;
      await recordPayment(owner);
      await waitForIdle();
      expect(server.commitWrites.mock.results[0].value).toBeInstanceOf(PermissionDeniedError);
      expect(listNoticeKinds(owner)).toEqual([]);
    }));
});

describe("a pull", () => {
  it("delivers a document that an earlier version of the app could not validate", () =>
    runScenario(async ({ world, owner, obligationId, waitForIdle }) => {
      const getRowCount = () =>
        owner.account.store.getState().itemsById.get(obligationId).summary.rowCount;
      const error = new Error("Unknown kind");
      vi.spyOn(paymentSchema, "safeParse").mockReturnValue({ success: false, error });
      world.server.writeDocument("payments", buildPayment({ id: obligationId, ownerId: "maria" }));
      await waitForIdle();
      owner.restartApp();
      await waitForIdle();
      expect(getRowCount()).toBe(0);
      expect(new Set(world.unexpectedErrors.splice(0))).toEqual(new Set([error]));

      vi.restoreAllMocks();
      world.devices.forEach((device) => device.restartApp());
      await waitForIdle();
      expect(getRowCount()).toBe(1);
    }));

  it("delivers every row of an obligation that is shared again while its removal is queued", () =>
    runScenario(async (scenario) => {
      const { world, member, obligationId, runAction, waitForIdle, setMemberIds } = scenario;
      await scenario.recordPayment(scenario.owner);
      await waitForIdle();
      member.restartApp();
      await waitForIdle();

      const runQuery = world.server.runQuery.bind(world.server);
      // A slow commit occupies the write queue from the first query of the next launch on.
      vi.spyOn(world.server, "runQuery").mockImplementation((userId, query) => {
        if (userId === "jose" && query.collection === "users")
          member.account.store.commitBatch(
            () => new Promise((resolve) => setTimeout(resolve, 5_000)),
          );
        return runQuery(userId, query);
      });
      member.restartApp();
      setMemberIds([]);
      await runAction(member, () => setTimeout(() => setMemberIds(["jose"]), 3_000));
      await waitForIdle();
      expect(member.account.store.getState().itemsById.get(obligationId).summary.rowCount).toBe(1);
    }));
});
