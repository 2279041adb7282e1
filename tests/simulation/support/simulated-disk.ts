import type { KeyValueStorage } from "@/services/key-value-storage";

import type { Random } from "./random";
import type { AppProcess, Scheduler } from "./scheduler";

export class DiskFullError extends Error {}

/** A device's key-value storage, with latency, a capacity and a kill at a chosen write. */
export class SimulatedDisk {
  readonly values = new Map<string, string>();
  /** In characters. A removal always succeeds. */
  capacity = Infinity;
  /** The number of writes that complete before the one at which the process is killed. */
  writeCountUntilKill = Infinity;

  constructor(
    private readonly scheduler: Scheduler,
    private readonly random: Random,
    private readonly maximumLatencyMs: number,
    private readonly killProcess: () => void,
  ) {}

  getUsedSize() {
    return this.values.values().reduce((size, value) => size + value.length, 0);
  }

  /** Returns the storage of `owner`. Like AsyncStorage, it runs operations in call order. */
  openStorage(owner: AppProcess): KeyValueStorage {
    const { scheduler, random, values } = this;
    let idleTime = 0;
    const runOperation = async (operation) => {
      const latencyMs = random.drawInteger(this.maximumLatencyMs);
      idleTime = Math.max(idleTime, scheduler.currentTime + latencyMs);
      await new Promise<void>((resolve) =>
        scheduler.scheduleEvent(resolve, idleTime - scheduler.currentTime, owner),
      );
      const result = operation();
      return owner.isAlive ? result : new Promise(() => {});
    };
    return {
      getItem: (key) => runOperation(() => values.get(key) ?? null),
      getAllKeys: () => runOperation(() => [...values.keys()]),
      setItem: (key, value) =>
        runOperation(() => {
          if (this.capacity < Infinity && this.getUsedSize() + value.length > this.capacity)
            throw new DiskFullError(`${key} exceeds capacity = ${this.capacity}`);
          this.applyWrite(() => values.set(key, value));
        }),
      multiRemove: (keys) =>
        runOperation(() => {
          for (const key of keys) if (owner.isAlive) this.applyWrite(() => values.delete(key));
        }),
    };
  }

  /** The write at which the process is killed may or may not reach the disk. */
  private applyWrite(write: () => void) {
    const isKilled = this.writeCountUntilKill-- === 0;
    if (!isKilled || this.random.drawBoolean()) write();
    if (isKilled) this.killProcess();
  }
}
