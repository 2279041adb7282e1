import { useEffect } from "react";

import { useStore } from "zustand";

import { linkedCodeStore } from "@/features/earn/lib/pending-referral";

/** Returns `routeCode`, or else the code of the latest referral link opened while signed out. */
export function useLinkedReferralCode(routeCode: string | undefined): string {
  const rememberedCode = useStore(linkedCodeStore);
  useEffect(() => {
    if (routeCode) linkedCodeStore.setState(routeCode);
  }, [routeCode]);
  return routeCode || rememberedCode;
}
