import { expect, it, vi } from "vitest";

import { setObligationFlags } from "@/data/commands/set-obligation-flags";

import { runScenario } from "./support/run-scenario";

vi.mock("./support/sharing-functions", async (importOriginal) => ({
  ...(await importOriginal()),
  createDeletionTrigger: () => () => {},
}));

it("drops, with a notice, a payer's payment that arrives between a deletion and its trigger", () =>
  runScenario(async (scenario) => {
    const { world, owner, member, obligationId, runAction, waitForIdle } = scenario;
    const expectedPayments = world.server.listDocuments("payments");
    member.network.setOnline(false);
    await scenario.recordPayment(member);
    await runAction(owner, ({ store }) =>
      setObligationFlags(store, obligationId, { deleted: true }),
    );
    await waitForIdle();
    member.network.setOnline(true);
    await waitForIdle();

    const { name, payerIds } = world.server.getDocument("obligations", obligationId);
    const { inbox, itemsById, userId } = member.account.store.getState();
    expect(payerIds).toEqual([userId]);
    expect(world.server.listDocuments("payments")).toEqual(expectedPayments);
    expect(inbox).toMatchObject([{ kind: "change_refused", name, amount: expect.any(Number) }]);
    expect(itemsById.has(obligationId)).toBe(false);
    scenario.setMemberIds([]);
  }));
