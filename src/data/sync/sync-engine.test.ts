import { afterEach, beforeEach, expect, it, vi } from "vitest";

import { openTestStore } from "../../../tests/support/test-store";
import { SyncEngine } from "./sync-engine";

let engine, resetConnection, emitConnectivity;

/** Starts an engine whose listeners never deliver. */
beforeEach(async () => {
  vi.useFakeTimers();
  const { store, userId } = await openTestStore();
  const [subscribeToUser, subscribeToConnectivity] = [vi.fn(() => vi.fn()), vi.fn(() => vi.fn())];
  resetConnection = vi.fn();
  engine = new SyncEngine(store, {
    auth: { subscribeToUser, refreshToken: async () => 0 },
    database: { subscribe: () => vi.fn(), resetConnection },
    deviceEvents: { subscribeToConnectivity, subscribeToActivity: () => vi.fn() },
  });
  subscribeToUser.mock.lastCall[0]({ userId });
  [emitConnectivity] = subscribeToConnectivity.mock.lastCall;
  await vi.advanceTimersByTimeAsync(0);
});

afterEach(() => {
  engine.stop();
  vi.useRealTimers();
});

it("reconnects once after a disconnection, however often a sync is requested meanwhile", async () => {
  emitConnectivity(false);
  emitConnectivity(true);
  for (let requestCount = 0; requestCount < 10; requestCount++) {
    await vi.advanceTimersByTimeAsync(100);
    void engine.syncNow();
  }
  expect(resetConnection).toHaveBeenCalledOnce();
});

it("restarts a stalled pull on request, without waiting for its timeout", async () => {
  await vi.advanceTimersByTimeAsync(9_000);
  expect(engine.state.getState().status).toBe("offline");
  void engine.syncNow();
  await vi.advanceTimersByTimeAsync(0);
  expect(resetConnection).toHaveBeenCalledOnce();
});
