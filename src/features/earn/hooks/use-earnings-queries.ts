import { useEffect } from "react";

import { useIsFocused } from "expo-router";

import { type UseQueryOptions, type UseQueryResult, useQuery } from "@tanstack/react-query";

import { useAccount, useAccountState, useSyncStatus } from "@/data/hooks/use-account";
import { type ReferralProgram, getReferralProgramContract } from "@/domain/earnings/callables";
import type { Earnings } from "@/domain/earnings/records";
import { useTransitionValue } from "@/lib/use-transition-value";
import type { ReferralCounts } from "@/services/earnings/earnings-gateway";

export const EARN_QUERY_PREFIX = ["earn"];
export const EARNINGS_QUERY_KEY = [...EARN_QUERY_PREFIX, "earnings"];

/**
 * A query that runs again when its screen gains focus and, while it has focus, when the app comes
 * to the foreground, a notice arrives, or the connection drops or returns.
 */
function useServerQuery<Data>(options: UseQueryOptions<Data>): UseQueryResult<Data> {
  // Deferred, so that the screen paints before its requests start.
  const isFocused = useTransitionValue(useIsFocused());
  // A preloaded tab reads nothing until it is opened. It then stays enabled, since each enabling fetches.
  const query = useQuery({
    ...options,
    enabled: ({ state }) => isFocused || state.data !== undefined,
  });
  const isOffline = useSyncStatus() === "offline";
  const inbox = useAccountState((state) => state.inbox);
  const { deviceEvents } = useAccount().services;
  const { refetch, isStale } = query;
  useEffect(() => {
    if (!isFocused || !isStale) return;
    void refetch();
    return deviceEvents.subscribeToActivity((activity) => activity === "active" && refetch());
  }, [deviceEvents, inbox, isFocused, isOffline, isStale, refetch]);
  return query;
}

export function useEarnings(): UseQueryResult<Earnings> {
  const { userId, services } = useAccount();
  return useServerQuery({
    queryKey: EARNINGS_QUERY_KEY,
    queryFn: () => services.earnings.loadEarnings(userId),
  });
}

export function useReferralCounts(): UseQueryResult<ReferralCounts> {
  const { userId, services } = useAccount();
  return useServerQuery({
    queryKey: [...EARN_QUERY_PREFIX, "referralCounts"],
    queryFn: () => services.earnings.countReferrals(userId),
  });
}

export function useReferralProgram(): UseQueryResult<ReferralProgram> {
  const { services } = useAccount();
  return useServerQuery({
    queryKey: [...EARN_QUERY_PREFIX, "referralProgram"],
    queryFn: () => services.callFunction(getReferralProgramContract, {}),
    staleTime: Infinity,
  });
}
