import { type ComponentType, Fragment, type ReactElement, type ReactNode } from "react";

import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";

import { setHapticPlayer } from "@/components/feedback/haptics";
import { SessionContext } from "@/data/hooks/use-account";
import { Session } from "@/data/session/session";
import type { Services } from "@/services/services";
import { ServicesContext } from "@/services/services-context";

import { ACCOUNT_WORKERS } from "./account-workers";
import { AppRoot } from "./app-root";
import { applyDeviceLanguage } from "./preferences-worker";

/** Defines the background task and registers the UI, both on one session. `Shell` wraps the UI. */
export function registerApp(
  services: Services,
  Shell: ComponentType<{ children: ReactNode }> = Fragment,
): void {
  const session = new Session(services, ACCOUNT_WORKERS);
  services.defineBackgroundTask(() => session.runBackgroundTask());
  applyDeviceLanguage();
  setHapticPlayer(services.playHaptic);
  void preventAutoHideAsync();

  registerRootComponent(function App(): ReactElement {
    return (
      <ServicesContext value={services}>
        <SessionContext value={session}>
          <Shell>
            <AppRoot />
          </Shell>
        </SessionContext>
      </ServicesContext>
    );
  });
}
