import { useEffect } from "react";

import { type UseQueryResult, useQuery } from "@tanstack/react-query";

import { type ClaimResult, claimInvites } from "@/data/commands/claim-invites";
import { useAccount } from "@/data/hooks/use-account";

/** Claims invites on mount, on reconnection, and when the user returns, as from the verification link. */
export function useInviteClaim(): UseQueryResult<ClaimResult> {
  const { services } = useAccount();
  const query = useQuery({
    queryKey: ["inviteClaim"],
    queryFn: () => claimInvites(services),
    gcTime: 0,
  });
  const { refetch } = query;
  const { deviceEvents } = services;
  useEffect(
    () => deviceEvents.subscribeToActivity((activity) => activity === "active" && refetch()),
    [deviceEvents, refetch],
  );
  useEffect(
    () => deviceEvents.subscribeToConnectivity((isConnected) => isConnected && refetch()),
    [deviceEvents, refetch],
  );
  return query;
}
