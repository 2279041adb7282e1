import { useEffect } from "react";

import { router } from "expo-router";

import { useAccount } from "@/data/hooks/use-account";
import { getInterruptedPick } from "@/features/receipts/lib/active-pick";

/** At launch, reopens the screen whose camera or gallery was open when the app was destroyed. */
export function InterruptedPickNavigator(): null {
  const { store } = useAccount();
  useEffect(() => {
    const href = getInterruptedPick(store)?.href;
    if (href) router.navigate(href);
  }, [store]);
  return null;
}
