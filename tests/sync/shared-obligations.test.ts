import { randomUUID } from "node:crypto";

import { describe, expect, it, onTestFinished, vi } from "vitest";

import { claimInvites } from "@/data/commands/claim-invites";
import { inviteMember } from "@/data/commands/invite-member";
import { Session } from "@/data/session/session";
import { acceptInvitesContract } from "@/domain/sharing/contracts";
import { startSharingWorker } from "@/features/sharing/lib/sharing-worker";
import { PermissionDeniedError } from "@/services/remote-database";

import { createUser, listDocuments } from "../support/emulator-admin";
import { connectClient } from "../support/emulator-client";
import { MemoryStorage } from "../support/memory-storage";
import { buildPayment } from "../support/records";
import { buildBill } from "../support/shared-obligations";

/** Opens the real session of `user`. Its uploads fail while `network.isOffline` is set. */
async function openDevice(user) {
  const backend = await connectClient();
  const network = { isOffline: false, denialCount: 0 };
  const runTransaction = async (keys, planWrites) => {
    if (network.isOffline) throw new Error("Simulated network failure");
    await backend.database.runTransaction(keys, planWrites).catch((error) => {
      if (error instanceof PermissionDeniedError) network.denialCount++;
      throw error;
    });
  };
  const session = new Session(
    {
      ...backend,
      database: { ...backend.database, runTransaction },
      storage: new MemoryStorage(),
      deviceEvents: {
        subscribeToActivity: () => () => {},
        subscribeToConnectivity: () => () => {},
      },
      createId: randomUUID,
      getCurrentTime: Date.now,
    },
    [startSharingWorker],
  );
  await session.signIn(user.email, user.password);
  const account = session.state.getState().account!;
  onTestFinished(() => account.signOut());
  const waitForState = (assertState) =>
    vi.waitFor(() => assertState(account.store.getState()), { timeout: 100_000 });
  return { ...account, network, waitForState };
}

describe("shared obligations", () => {
  it(
    "sync sixty at once, and flush an offline payment on each without a denial",
    { timeout: 240_000 },
    async () => {
      const owner = await openDevice(await createUser());
      const payer = await openDevice(await createUser({ displayName: "Jose" }));
      const bills = Array.from({ length: 60 }, () => buildBill(owner.userId));
      await owner.store.commitChanges({ obligations: bills });
      await inviteMember(owner, {
        requestId: randomUUID(),
        obligationIds: bills.map(({ id }) => id),
        email: payer.email,
        role: "payer",
      });
      const { pendingShareIds: shareIds } = await claimInvites(payer.services);
      await payer.services.callFunction(acceptInvitesContract, { shareIds });
      await payer.waitForState(({ items, reminders, pendingChangeCount }) =>
        expect([items.length, reminders.length, pendingChangeCount]).toEqual([60, 60, 0]),
      );

      payer.network.isOffline = true;
      for (const bill of bills)
        await payer.store.commitChanges({
          payments: [buildPayment(bill, { recordedBy: payer.userId })],
        });
      expect(payer.store.getState().pendingChangeCount).toBe(60);
      payer.network.isOffline = false;
      expect(await payer.sync.syncNow(100_000)).toBe(true);

      expect(await listDocuments("payments", "recordedBy", payer.userId)).toHaveLength(60);
      expect(payer.network.denialCount).toBe(0);
      await owner.waitForState(({ items }) =>
        expect(items.map(({ summary }) => summary.totalPaidAmount)).toEqual(
          Array(60).fill(100_000),
        ),
      );
    },
  );
});
