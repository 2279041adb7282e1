import { assertDeviceEqualsServer, assertStatementsBalanced } from "./invariants";
import type { SimulatedDevice } from "./simulated-device";
import { MAXIMUM_DELAY_MS } from "./simulated-network";
import type { World } from "./world";

/** Above the longest stall timeout of the sync engine. */
const SETTLE_TIMEOUT_MS = 15 * 60_000;

async function waitUntil(world: World, description: string, isSatisfied: () => boolean) {
  for (let elapsedMs = 0; !isSatisfied(); elapsedMs += 500) {
    if (world.unexpectedErrors.length > 0) throw world.unexpectedErrors[0];
    if (elapsedMs > SETTLE_TIMEOUT_MS) throw new Error(`Timeout while waiting for ${description}`);
    await world.scheduler.advanceTime(500);
  }
}

export async function runTask(world: World, device: SimulatedDevice, task: () => Promise<unknown>) {
  let isFinished = false;
  device.startTask(() => task().then(() => (isFinished = true)));
  await waitUntil(world, `a task on ${device.name}`, () => isFinished);
}

function waitForSync(world: World) {
  const isSynced = ({ account }) =>
    !account ||
    (account.sync.state.getState().status === "synced" && !account.store.getState().isRecovering);
  return waitUntil(world, "all devices to sync", () => world.devices.every(isSynced));
}

/** Loads every history, which reveals any damage, and waits until nothing is in flight. */
async function settleDevices(world: World) {
  for (const device of world.devices)
    await runTask(world, device, async () => device.account?.store.database.loadHistories());
  await waitForSync(world);
  for (const device of world.devices)
    await runTask(world, device, async () => device.account?.sync.followReceipts());
  await world.scheduler.advanceTime(MAXIMUM_DELAY_MS);
  await waitForSync(world);
}

async function checkDevice(world: World, device: SimulatedDevice) {
  await runTask(world, device, async () => {
    await device.session.resume();
    if (!device.account) return;
    await device.account.store.database.loadHistories();
    assertDeviceEqualsServer(world, device);
    assertStatementsBalanced(device);
    device.readInbox();
  });
}

/** Ends the faults, and checks the running processes, then every account that has used a device. */
export async function checkConvergence(world: World) {
  const { devices, scheduler } = world;
  const checkDevices = async () => {
    await settleDevices(world);
    for (const device of devices) await checkDevice(world, device);
  };
  for (const { network, disk, credentials } of devices) {
    network.faultRate = 0;
    network.setOnline(true);
    disk.capacity = disk.writeCountUntilKill = Infinity;
    credentials.isExpired = false;
  }
  await scheduler.advanceTime(MAXIMUM_DELAY_MS);
  await checkDevices();

  const signedOutUsers = devices.map(({ users, account }) =>
    [...users].filter(({ userId }) => userId !== account?.userId),
  );
  while (signedOutUsers.some((users) => users.length > 0)) {
    for (const [index, device] of devices.entries()) {
      const user = signedOutUsers[index].pop();
      if (user) await runTask(world, device, () => device.switchUser(user));
    }
    await checkDevices();
  }

  // An offline launch shows that the disk holds what the process held.
  for (const device of devices) {
    device.network.setOnline(false);
    device.restartApp();
    await checkDevice(world, device);
  }
}
