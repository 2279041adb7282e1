import { Session } from "@/data/session/session";
import { startTodayWorker } from "@/data/session/today-worker";
import type { InboxEntry } from "@/domain/schemas/notice";
import { startStatementWorker } from "@/features/payments/lib/statement-worker";
import { startSharingWorker } from "@/features/sharing/lib/sharing-worker";
import type { AuthUser } from "@/services/auth-gateway";

import { computeChecksum } from "../../../functions/src/backup/compute-checksum";
import { createMemoryFiles } from "../../support/memory-files";
import type { AppProcess } from "./scheduler";
import { type Credentials, createSimulatedBackend } from "./simulated-backend";
import { SimulatedDisk } from "./simulated-disk";
import { SimulatedNetwork } from "./simulated-network";
import type { World } from "./world";

/** The values of which the cloud has no copy. */
const DEVICE_ONLY_KEY_PATTERN = /\/(manifest$|journal\/|shard\/(outbox|inbox)\/)/;

/** A phone that runs the real session. Its disk, files and credentials outlive each process. */
export class SimulatedDevice {
  readonly disk: SimulatedDisk;
  readonly network: SimulatedNetwork;
  readonly credentials: Credentials = { user: null, issueTime: 0, isExpired: false };
  /** Every user who has signed in here, and may therefore have left an outbox. */
  readonly users = new Set<AuthUser>();
  /** The inbox entries that a user has seen on this device. */
  readonly readNotices: (InboxEntry & { userId: string })[] = [];
  clockOffsetMs = 0;
  hasUnrecoverableDamage = false;
  session: Session;
  /** True during a sign-in or a sign-out, when the screens accept no other input. */
  isChangingUser = false;
  private appProcess: AppProcess = { isAlive: false };
  private readonly files = createMemoryFiles().files;

  constructor(
    private readonly world: World,
    readonly name: string,
  ) {
    const { scheduler, random } = world;
    const recordEvent = (eventName) => world.recordEvent(this, eventName);
    this.network = new SimulatedNetwork(scheduler, random, recordEvent);
    this.disk = new SimulatedDisk(scheduler, random, random.drawElement([5, 50, 1_000]), () => {
      recordEvent("kill_at_write");
      this.restartApp(random.drawInteger(5_000));
    });
    this.restartApp();
  }

  get account() {
    return this.session.state.getState().account;
  }

  getCurrentTime = () => this.world.scheduler.currentTime + this.clockOffsetMs;

  /** Kills the running process, and launches another after `delayMs`. */
  restartApp(delayMs = 0) {
    const { world, credentials, network } = this;
    this.appProcess.isAlive = false;
    this.appProcess = { isAlive: true };
    this.isChangingUser = false;
    const transport = network.openTransport(this.appProcess, () =>
      credentials.isExpired ? undefined : credentials.user?.userId,
    );
    const services = {
      ...createSimulatedBackend(world, transport, credentials),
      storage: this.disk.openStorage(this.appProcess),
      files: this.files,
      computeChecksum,
      deviceEvents: {
        subscribeToActivity: () => () => {},
        subscribeToConnectivity: (listener) =>
          transport.subscribeToConnectivity(() => listener(network.isOnline)),
      },
      createId: () => world.random.drawId(),
      getCurrentTime: this.getCurrentTime,
    };
    this.session = new Session(services, [
      startTodayWorker,
      startStatementWorker,
      startSharingWorker,
    ]);
    this.startTask(() => this.session.resume(), delayMs);
  }

  /** Runs `task` in the current process, concurrently with its other work. */
  startTask(task: () => unknown, delayMs = 0) {
    const runTask = () => Promise.try(task).catch((error) => this.world.reportError(error));
    this.world.scheduler.scheduleEvent(runTask, delayMs, this.appProcess);
  }

  /** Signs out, if an account is open, and then signs in as `user`. */
  async switchUser(user: AuthUser) {
    this.isChangingUser = true;
    try {
      await this.account?.signOut().catch((cause) => {
        throw new Error(`Sign-out failed on ${this.name}`, { cause });
      });
      this.users.add(user);
      await this.session.signIn(user.email, "password");
    } finally {
      this.isChangingUser = false;
    }
  }

  /** Truncates values of the open account while the app is not running. */
  damageValues(keys: readonly string[]) {
    const { payments, server } = this.world;
    const { values } = this.disk;
    const { userId } = this.account;
    keys.forEach((key) => values.set(key, values.get(key).trimEnd().slice(0, -1)));
    this.restartApp();
    if (!keys.some((key) => DEVICE_ONLY_KEY_PATTERN.test(key))) return;
    this.hasUnrecoverableDamage = true;
    for (const payment of payments) {
      const isUploaded = server.getDocument("payments", payment.id)?.amount === payment.amount;
      if (payment.device === this && payment.userId === userId && !isUploaded)
        payment.isExposedToDamage = true;
    }
  }

  readInbox() {
    const { userId, inbox } = this.account.store.getState();
    this.readNotices.push(...inbox.map((entry) => ({ ...entry, userId })));
    return inbox;
  }
}
