import { afterEach, beforeEach, expect, test, vi } from "vitest";

import { ScreenUpdates } from "./screen-updates";

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function createScreen(isFocused) {
  const updates = new ScreenUpdates();
  const listener = vi.fn();
  updates.subscribe(listener);
  updates.setFocused(isFocused);
  return { updates, listener };
}

test("notifies a focused screen at once", () => {
  const { updates, listener } = createScreen(true);
  updates.handleChange();
  expect(listener).toHaveBeenCalledOnce();
});

test("notifies a hidden screen of several changes once, after a delay", () => {
  const { updates, listener } = createScreen(false);
  updates.handleChange();
  updates.handleChange();
  expect(listener).not.toHaveBeenCalled();
  vi.runAllTimers();
  expect(listener).toHaveBeenCalledOnce();
});

test("delivers a delayed change as soon as the screen gains focus", () => {
  const { updates, listener } = createScreen(false);
  updates.handleChange();
  updates.setFocused(true);
  expect(listener).toHaveBeenCalledOnce();
  expect(vi.getTimerCount()).toBe(0);
});
