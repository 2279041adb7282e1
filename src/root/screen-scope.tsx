import { type ReactElement, type ReactNode, useLayoutEffect, useState } from "react";

import { useIsFocused } from "expo-router";

import { ScreenUpdates, ScreenUpdatesContext } from "@/lib/screen-updates";

function ScreenScope({ children }: { children: ReactNode }): ReactElement {
  const isFocused = useIsFocused();
  const [updates] = useState(() => new ScreenUpdates());
  // A layout effect, so that a screen that gains focus is current in its first frame.
  useLayoutEffect(() => updates.setDelayReason("isHidden", !isFocused), [updates, isFocused]);
  return <ScreenUpdatesContext value={updates}>{children}</ScreenUpdatesContext>;
}

/** A navigator's `screenLayout`, with which a commit does not wait for hidden screens to render. */
export function renderScreenScope({ children }: { children: ReactNode }): ReactElement {
  return <ScreenScope>{children}</ScreenScope>;
}
