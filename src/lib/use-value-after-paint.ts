import { useEffect, useState } from "react";

import { waitForPaint } from "@/lib/async/wait-for-paint";

/**
 * Returns `value` one frame late. Whatever feeds a list uses this, not `useTransitionValue`: FlashList
 * mutates its state while it renders, and reads past the end of its data if that render is interrupted.
 */
export function useValueAfterPaint<Value extends string | number>(value: Value): Value {
  const [paintedValue, setPaintedValue] = useState(value);
  useEffect(() => void waitForPaint().then(() => setPaintedValue(value)), [value]);
  return paintedValue;
}
