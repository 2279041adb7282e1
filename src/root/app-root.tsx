import { type ReactNode, useEffect } from "react";

import { ExpoRoot } from "expo-router";
import { hide as hideSplashScreen } from "expo-splash-screen";

import { useStore } from "zustand";

import { useSession } from "@/data/hooks/use-account";

import { FailureScreen } from "./failure-screen";
import { routeContext } from "./route-context";

/** Opens the saved account behind the splash screen, then mounts the router. */
export function AppRoot(): ReactNode {
  const session = useSession();
  const status = useStore(session.state, (state) => state.status);
  useEffect(() => {
    if (status === "loading") void session.resume();
    else hideSplashScreen();
  }, [session, status]);

  if (status === "loading") return null;
  if (status === "failed")
    return <FailureScreen reason="storageUnreadable" retry={() => session.resume()} />;
  return <ExpoRoot context={routeContext} />;
}
