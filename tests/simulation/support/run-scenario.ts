import { runTask } from "./convergence";
import { createContext, runSimulation } from "./run-simulation";
import type { SimulatedDevice } from "./simulated-device";
import { type ActionContext, submitPayment } from "./user-actions";
import type { World } from "./world";

/** Long enough for every retry and checkpoint, and longer than the overlap of a pull. */
const IDLE_MS = 600_000;

function createScenario(world: World) {
  const [owner, member, secondOwner] = world.devices;
  const share = world.server.listDocuments("shares").find(({ ownerId }) => ownerId === "maria");
  const { obligationId } = share;

  async function runAction(device: SimulatedDevice, action: (context: ActionContext) => unknown) {
    let result;
    await runTask(world, device, async () => {
      await device.session.resume();
      result = await action(createContext(world, device));
    });
    return result;
  }

  return {
    world,
    owner,
    member,
    secondOwner,
    obligationId,
    shareId: share.id,
    runAction,
    recordPayment: (device, correctedRow?) =>
      runAction(device, (context) => submitPayment(context, obligationId, correctedRow)),
    waitForIdle: () => world.scheduler.advanceTime(IDLE_MS),
    listNoticeKinds: ({ account }) => account.store.getState().inbox.map(({ kind }) => kind),
    setMemberIds(memberIds: string[]) {
      world.restrictedObligationIds.add(obligationId);
      world.server.writeDocument("obligations", {
        id: obligationId,
        memberIds,
        payerIds: memberIds,
      });
    },
  };
}

/**
 * Runs fixed steps and then checks the simulation's invariants. Maria has the devices `owner` and
 * `secondOwner`, and has shared `obligationId` with Jose on `member`, as a payer.
 */
export async function runScenario(
  runSteps: (scenario: ReturnType<typeof createScenario>) => Promise<void>,
) {
  await runSimulation(1, {
    async runSteps(world) {
      await world.scheduler.advanceTime(IDLE_MS);
      await runSteps(createScenario(world));
    },
  });
}
