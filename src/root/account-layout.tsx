import { type ReactElement, type ReactNode, useState } from "react";

import { Stack } from "expo-router";

import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { useStore } from "zustand";

import { BirdOutfitContext } from "@/components/bird/bird";
import { OverlayHost } from "@/components/feedback/overlay-host";
import { AccountContext, useAccountState, useSession } from "@/data/hooks/use-account";
import { LockGate } from "@/features/pin-lock/components/lock-gate";
import { InterruptedPickNavigator } from "@/features/receipts/components/interrupted-pick-navigator";
import { NotificationNavigator } from "@/features/reminders/components/notification-navigator";

import { renderScreenScope } from "./screen-scope";

function AccountStack(): ReactElement {
  const birdOutfit = useAccountState((state) => state.profile.birdOutfit);
  // Screens show their own offline state, so a query fails instead of pausing or retrying.
  const [queryClient] = useState(
    () =>
      new QueryClient({
        defaultOptions: {
          queries: { networkMode: "always", retry: false },
          mutations: { networkMode: "always" },
        },
      }),
  );
  return (
    <QueryClientProvider client={queryClient}>
      <BirdOutfitContext value={birdOutfit}>
        <LockGate>
          <OverlayHost>
            <Stack
              screenLayout={renderScreenScope}
              screenOptions={({ route }) => ({
                headerShown: false,
                animation: route.name.startsWith("(forms)/") ? "slide_from_bottom" : "default",
              })}
            />
            <NotificationNavigator />
            <InterruptedPickNavigator />
          </OverlayHost>
        </LockGate>
      </BirdOutfitContext>
    </QueryClientProvider>
  );
}

/** The routes of a signed-in user. All their state is discarded when the account closes. */
export function AccountLayout(): ReactNode {
  const account = useStore(useSession().state, (state) => state.account);
  if (!account) return null;
  return (
    <AccountContext key={account.userId} value={account}>
      <AccountStack />
    </AccountContext>
  );
}
