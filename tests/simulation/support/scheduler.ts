import { setImmediate as drainMicrotasks } from "node:timers/promises";

/** One run of the app on a device. No event of a killed process fires. */
export interface AppProcess {
  isAlive: boolean;
}

interface ScheduledEvent {
  time: number;
  owner: AppProcess | null;
  callback: (() => void) | null;
}

/** A discrete-event loop on virtual time. Events with the same time fire in scheduling order. */
export class Scheduler {
  /** Sorted by descending time. */
  private readonly events: ScheduledEvent[] = [];
  private currentOwner: AppProcess | null = null;

  constructor(public currentTime: number) {}

  /** `owner` defaults to that of the running event. The server's events have the owner null. */
  scheduleEvent(callback: () => void, delayMs = 0, owner = this.currentOwner) {
    const event = { time: this.currentTime + Math.ceil(delayMs), owner, callback };
    const index = this.events.findLastIndex(({ time }) => time > event.time);
    this.events.splice(index + 1, 0, event);
    return event;
  }

  cancelEvent(event?: ScheduledEvent) {
    if (event) event.callback = null;
  }

  /** Fires the events of the next `durationMs`, each followed by all of its microtasks. */
  async advanceTime(durationMs: number) {
    const endTime = this.currentTime + durationMs;
    while (this.events.length > 0 && this.events.at(-1).time <= endTime) {
      const { time, owner, callback } = this.events.pop();
      if (!callback || owner?.isAlive === false) continue;
      this.currentTime = time;
      this.currentOwner = owner;
      callback();
      await drainMicrotasks();
    }
    this.currentTime = endTime;
    this.currentOwner = null;
  }
}
