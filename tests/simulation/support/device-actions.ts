import { USERS } from "./simulated-backend";
import type { ActionContext, ActionTable } from "./user-actions";

const DAY_MS = 86_400_000;
/** Far below a real token's hour, so that expiry occurs within a run. */
const MINIMUM_TOKEN_LIFETIME_MS = 120_000;

function damageValue({ device, random, userId }: ActionContext) {
  const keys = [...device.disk.values.keys()].filter((key) => key.includes(`/${userId}/`));
  return keys.length > 0 && device.damageValues([random.drawElement(keys)]);
}

function scheduleFaultEnd({ world, random }: ActionContext, endFault: () => void) {
  const durationMs = random.drawInteger(random.drawElement([10_000, 120_000, 900_000]));
  world.scheduler.scheduleEvent(endFault, durationMs, null);
}

export const DEVICE_ACTIONS: ActionTable = {
  switch_user: [4, ({ device, random }) => device.switchUser(random.drawElement(USERS))],
  run_background_task: [2, ({ device }) => device.session.runBackgroundTask()],
  restart_app: [3, ({ device, random }) => device.restartApp(random.drawInteger(5_000))],
  schedule_kill: [
    5,
    ({ device, random }) => void (device.disk.writeCountUntilKill = random.drawInteger(25)),
  ],
  go_offline: [
    6,
    (context) => {
      const { network } = context.device;
      network.setOnline(false);
      scheduleFaultEnd(context, () => network.setOnline(true));
    },
  ],
  fill_disk: [
    3,
    (context) => {
      const { device, random } = context;
      const { disk } = device;
      // At capacity 0, other apps take whatever space a removal frees.
      disk.capacity = random.drawBoolean(0.3) ? 0 : disk.getUsedSize() + random.drawInteger(6_000);
      scheduleFaultEnd(context, () => (disk.capacity = Infinity));
    },
  ],
  shift_clock: [
    2,
    ({ device, random }) => void (device.clockOffsetMs = random.drawElement([-DAY_MS, 0, DAY_MS])),
  ],
  expire_token: [
    3,
    ({ world, device: { credentials } }) =>
      (credentials.isExpired =
        world.scheduler.currentTime - credentials.issueTime > MINIMUM_TOKEN_LIFETIME_MS),
  ],
  damage_value: [1, damageValue],
};
