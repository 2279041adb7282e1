import { type ReactElement, type ReactNode, createContext, useEffect, useState } from "react";

import { useReducedMotion } from "react-native-reanimated";

const BLINK_INTERVAL_MS = 4_200;
const BLINK_DURATION_MS = 130;

/** Whether the bird's eyes are closed. A context, so that a blink renders only the eyes. */
export const BlinkContext = createContext(false);

export function BlinkProvider({ children }: { children: ReactNode }): ReactElement {
  const isMotionReduced = useReducedMotion();
  const [isBlinking, setIsBlinking] = useState(false);
  useEffect(() => {
    if (isMotionReduced) return;
    const timer = setTimeout(
      () => setIsBlinking(!isBlinking),
      isBlinking ? BLINK_DURATION_MS : BLINK_INTERVAL_MS,
    );
    return () => clearTimeout(timer);
  }, [isBlinking, isMotionReduced]);
  return <BlinkContext value={isBlinking}>{children}</BlinkContext>;
}
