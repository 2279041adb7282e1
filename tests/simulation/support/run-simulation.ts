import { checkConvergence, runTask } from "./convergence";
import { DEVICE_ACTIONS } from "./device-actions";
import {
  assertNamesUnchanged,
  assertNoticesJustified,
  assertPaymentsAccounted,
} from "./invariants";
import { SHARING_ACTIONS, shareObligation } from "./sharing-actions";
import { USERS } from "./simulated-backend";
import type { SimulatedDevice } from "./simulated-device";
import { USER_ACTIONS, addObligation } from "./user-actions";
import { World } from "./world";

export const ACTIONS = { ...USER_ACTIONS, ...SHARING_ACTIONS, ...DEVICE_ACTIONS };

const STEP_COUNT = 80;
/** The upper bounds of the pause after a step. */
const PAUSES_MS = [10, 300, 300, 2_000, 2_000, 20_000];
/** Longer than the overlap of a pull, so that cursors move past earlier writes. */
const LONG_PAUSE_MS = 400_000;
export const createContext = (world: World, device: SimulatedDevice) => ({
  ...device.account,
  world,
  device,
  random: world.random,
});

/** Signs the devices in, and has each user share one obligation with the other. */
async function setUpAccounts(world: World) {
  for (const [index, device] of world.devices.entries())
    await runTask(world, device, () => device.switchUser(USERS[index % USERS.length]));
  for (const device of world.devices.slice(0, USERS.length)) {
    const context = createContext(world, device);
    device.startTask(async () => shareObligation(context, await addObligation(context), "payer"));
  }
  await world.scheduler.advanceTime(10_000);
}

/** Each run omits a random quarter of the actions, which makes the others interact more often. */
async function runRandomSteps(world: World) {
  const { random, devices, scheduler } = world;
  const actionNames = Object.entries(ACTIONS).flatMap(([name, [weight]]) =>
    name === "record_payment" || random.drawBoolean(0.75) ? Array(weight).fill(name) : [],
  );
  for (const { network } of devices) network.faultRate = random.drawElement([0, 0.1, 0.3]);
  for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex++) {
    const device = random.drawElement(devices);
    device.startTask(async () => {
      if (device.isChangingUser || device.session.state.getState().status !== "ready") return;
      const name = device.account ? random.drawElement(actionNames) : "switch_user";
      const [, runAction] = ACTIONS[name];
      if ((await runAction(createContext(world, device))) !== false)
        world.recordEvent(device, name);
    });
    await scheduler.advanceTime(
      random.drawBoolean(0.04) ? LONG_PAUSE_MS : random.drawInteger(random.drawElement(PAUSES_MS)),
    );
  }
}

/** Routes the timers, the randomness and the log of the app to `world`, until the result is called. */
function installGlobals(world: World) {
  const { scheduler, random } = world;
  const { setTimeout, clearTimeout } = globalThis;
  const { random: drawFraction } = Math;
  const { warn } = console;
  globalThis.setTimeout = (callback, delayMs) => scheduler.scheduleEvent(callback, delayMs);
  globalThis.clearTimeout = (event) => scheduler.cancelEvent(event);
  Math.random = () => random.drawFraction();
  console.warn = (_operation, error) => world.reportError(error);
  return () => {
    Object.assign(globalThis, { setTimeout, clearTimeout });
    Math.random = drawFraction;
    console.warn = warn;
  };
}

interface RunOptions {
  /** Runs before the first event. */
  prepareWorld?: (world: World) => void;
  /** Replaces the random steps with a fixed scenario. */
  runSteps?: (world: World) => Promise<void>;
}

/** Runs one seed, and rejects when an invariant fails. */
export async function runSimulation(
  seed: number,
  { prepareWorld, runSteps = runRandomSteps }: RunOptions = {},
) {
  const world = new World(seed);
  prepareWorld?.(world);
  const restoreGlobals = installGlobals(world);
  try {
    await setUpAccounts(world);
    await runSteps(world);
    await checkConvergence(world);
    if (world.unexpectedErrors.length > 0) throw world.unexpectedErrors[0];
    assertPaymentsAccounted(world);
    assertNoticesJustified(world);
    assertNamesUnchanged(world);
    return world;
  } catch (cause) {
    if (runSteps !== runRandomSteps) throw cause;
    const command = `npm run test:simulation -- --seed ${seed}`;
    throw new Error(`Seed ${seed} failed; rerun it with \`${command}\`.\n${cause.message}`, {
      cause,
    });
  } finally {
    restoreGlobals();
  }
}
