import { onTestFinished } from "vitest";

import { AlertReconciler } from "@/data/reminders/alert-reconciler";
import { toLocalDateTime } from "@/domain/calendar-date";

import { MemoryScheduler } from "./memory-scheduler";
import { openTestStore } from "./test-store";

/** Opens a fully pulled account with `records` at the local time `now`, and reconciles it once. */
export async function openReminderDevice(records, now, scheduler = new MemoryScheduler()) {
  const { store, clock } = await openTestStore({ clock: { currentTime: new Date(now).getTime() } });
  onTestFinished(() => store.close());
  await store.commitBatch(async (batch) =>
    batch.putRecord("cursors", { id: "all", syncedAfter: 0 }),
  );
  const reconciler = new AlertReconciler(store, scheduler);
  const device = {
    store,
    clock,
    scheduler,
    reconciler,
    /** Returns the system calls that `changes` cause. */
    async commitAndReconcile(changes) {
      scheduler.calls = [];
      await store.commitChanges(changes);
      await reconciler.reconcileAlerts();
      return scheduler.calls;
    },
    /** Moves the clock and lets the system deliver, without running the app. */
    advanceClock(time) {
      clock.currentTime = new Date(time).getTime();
      scheduler.deliverUntil(clock.currentTime);
    },
    listPendingTimes: () => scheduler.listSorted().map(({ fireAt }) => toLocalDateTime(fireAt)),
  };
  await device.commitAndReconcile(records);
  return device;
}
