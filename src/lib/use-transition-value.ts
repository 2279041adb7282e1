import { startTransition, useEffect, useState } from "react";

/**
 * Returns `value` once an interruptible render has caught up with it. It replaces `useDeferredValue`,
 * whose lane of 2^30 exceeds V8's small integers and so slows every later render in Chromium.
 */
export function useTransitionValue<Value>(value: Value, initialValue: Value = value): Value {
  const [renderedValue, setRenderedValue] = useState(() => initialValue);
  useEffect(() => startTransition(() => setRenderedValue(() => value)), [value]);
  return renderedValue;
}
