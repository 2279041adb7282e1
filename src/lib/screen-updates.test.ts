import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { createStore } from "zustand";

import { ScreenUpdates } from "./screen-updates";

const idleCallbacks = [];

beforeEach(() => {
  vi.useFakeTimers();
  idleCallbacks.length = 0;
  vi.stubGlobal("requestIdleCallback", (callback) => idleCallbacks.push(callback));
});
afterEach(() => {
  vi.unstubAllGlobals();
  vi.useRealTimers();
});

function createScreen(...delayReasons) {
  const store = createStore(() => 0);
  const updates = new ScreenUpdates();
  const listener = vi.fn();
  const unsubscribe = updates.subscribe(store, listener);
  delayReasons.forEach((reason) => updates.setDelayReason(reason, true));
  return {
    updates,
    listener,
    unsubscribe,
    changeStore: () => store.setState((count) => count + 1),
  };
}

function runDelayedCallbacks() {
  vi.runAllTimers();
  idleCallbacks.splice(0).forEach((callback) => callback());
}

test("notifies a focused screen at once", () => {
  const { listener, changeStore } = createScreen();
  changeStore();
  expect(listener).toHaveBeenCalledOnce();
});

test.each(["isHidden", "isSaving"])(
  "with %s, notifies of several changes once, when idle after the delay",
  (reason) => {
    const { listener, changeStore } = createScreen(reason);
    changeStore();
    changeStore();
    vi.runAllTimers();
    expect(listener).not.toHaveBeenCalled();
    runDelayedCallbacks();
    expect(listener).toHaveBeenCalledOnce();

    changeStore();
    runDelayedCallbacks();
    expect(listener).toHaveBeenCalledTimes(2);
  },
);

test("delivers a delayed change once, as soon as the last delay reason ends", () => {
  const { updates, listener, changeStore } = createScreen("isHidden", "isSaving");
  changeStore();
  updates.setDelayReason("isSaving", false);
  expect(listener).not.toHaveBeenCalled();
  updates.setDelayReason("isHidden", false);
  expect(listener).toHaveBeenCalledOnce();
  runDelayedCallbacks();
  expect(listener).toHaveBeenCalledOnce();
});

test("drops the delayed change of a listener that has unsubscribed", () => {
  const { listener, unsubscribe, changeStore } = createScreen("isHidden");
  changeStore();
  unsubscribe();
  runDelayedCallbacks();
  expect(listener).not.toHaveBeenCalled();
});
