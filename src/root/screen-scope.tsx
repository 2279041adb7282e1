import { type ReactElement, type ReactNode, useLayoutEffect, useState } from "react";

import { useIsFocused } from "expo-router";

import { ScreenUpdates, ScreenUpdatesContext } from "@/data/hooks/screen-updates";
import { useAccount } from "@/data/hooks/use-account";

function ScreenScope({ children }: { children: ReactNode }): ReactElement {
  const { store, sync } = useAccount();
  const isFocused = useIsFocused();
  const [updates] = useState(() => new ScreenUpdates());
  useLayoutEffect(() => store.state.subscribe(updates.handleChange), [store, updates]);
  useLayoutEffect(() => sync.state.subscribe(updates.handleChange), [sync, updates]);
  // A layout effect, so that a screen that gains focus is current in its first frame.
  useLayoutEffect(() => updates.setFocused(isFocused), [updates, isFocused]);
  return <ScreenUpdatesContext value={updates}>{children}</ScreenUpdatesContext>;
}

/** A navigator's `screenLayout`, with which a commit does not wait for hidden screens to render. */
export function renderScreenScope({ children }: { children: ReactNode }): ReactElement {
  return <ScreenScope>{children}</ScreenScope>;
}
