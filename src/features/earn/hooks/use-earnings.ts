import { type UseQueryResult, useQuery } from "@tanstack/react-query";

import { useAccount } from "@/data/hooks/use-account";
import type { Earnings } from "@/domain/earnings/records";

export function useEarnings(): UseQueryResult<Earnings> {
  const { userId, services } = useAccount();
  return useQuery({
    queryKey: ["earnings"],
    queryFn: () => services.earnings.loadEarnings(userId),
  });
}
