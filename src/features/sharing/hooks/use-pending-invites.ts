import { useMemo } from "react";

import { useAccount, useAccountState } from "@/data/hooks/use-account";
import type { Share } from "@/domain/schemas/share";
import { listPendingInvites } from "@/domain/sharing/shares";

export function usePendingInvites(): readonly Share[] {
  const { userId } = useAccount();
  const shares = useAccountState((state) => state.shares);
  return useMemo(() => listPendingInvites(shares, userId), [shares, userId]);
}
