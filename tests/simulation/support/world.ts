import { RecordUnavailableError, RecoveryPendingError } from "@/domain/account-errors";
import { CallableError } from "@/domain/callable-contract";
import { userProfileSchema } from "@/domain/schemas/user-profile";
import { AuthError } from "@/services/auth-gateway";

import { MemoryServer } from "./memory-server";
import { Random } from "./random";
import { Scheduler } from "./scheduler";
import { createDeletionTrigger } from "./sharing-functions";
import { USERS } from "./simulated-backend";
import { SimulatedDevice } from "./simulated-device";
import { DiskFullError } from "./simulated-disk";

/** Local time, shortly before midnight, so that most runs cross into the next day. */
const START_TIME = new Date(2027, 0, 7, 23, 45).getTime();
/** A commit becomes visible up to this long after its `syncedAt`. */
const MAXIMUM_COMMIT_LAG_MS = 30_000;
/** The failures that the injected faults may cause. Any other fails the run. */
const EXPECTED_ERRORS = [
  AuthError,
  CallableError,
  DiskFullError,
  RecordUnavailableError,
  RecoveryPendingError,
];

/** A payment that a user submitted. No two have the same `amount`, so it identifies their copies. */
export interface SubmittedPayment {
  id: string;
  amount: number;
  obligationId: string;
  userId: string;
  device: SimulatedDevice;
  /** The command resolved, so the app showed the payment as saved. */
  isConfirmed: boolean;
  /** The device's only record of it may have been in a value that was damaged. */
  isExposedToDamage?: boolean;
}

/** The state of one run. Every random choice comes from `random`, so the seed determines the run. */
export class World {
  readonly scheduler = new Scheduler(START_TIME);
  readonly random: Random;
  readonly server: MemoryServer;
  readonly devices: SimulatedDevice[];
  readonly payments: SubmittedPayment[] = [];
  readonly backups = [];
  /** The obligations on which the server has at some time taken the payer role from a member. */
  readonly restrictedObligationIds = new Set<string>();
  readonly events: { elapsedMs: number; deviceName: string; name: string }[] = [];
  readonly unexpectedErrors: unknown[] = [];

  constructor(seed: number) {
    const { scheduler } = this;
    const random = (this.random = new Random(seed));
    const server = (this.server = new MemoryServer(
      () => scheduler.currentTime - random.drawInteger(MAXIMUM_COMMIT_LAG_MS),
    ));
    server.onClientWrite = (collection, previous, next) => {
      if (collection !== "obligations" || !next.deleted || previous?.deleted) return;
      this.restrictedObligationIds.add(next.id);
      scheduler.scheduleEvent(createDeletionTrigger(server, next.id), random.drawInteger(10_000));
    };
    for (const { userId: id } of USERS)
      server.writeDocument("users", userProfileSchema.parse({ id, displayName: id, updatedAt: 1 }));
    this.devices = [0, 1, 2].map((index) => new SimulatedDevice(this, `device ${index}`));
  }

  recordEvent(device: SimulatedDevice, name: string) {
    const elapsedMs = this.scheduler.currentTime - START_TIME;
    this.events.push({ elapsedMs, deviceName: device.name, name });
  }

  reportError(error) {
    // A command that was started before a sign-out finds the store closed.
    const isExpected =
      EXPECTED_ERRORS.some((type) => error instanceof type) || /is closed$/.test(error?.message);
    if (!isExpected) this.unexpectedErrors.push(error);
  }
}
