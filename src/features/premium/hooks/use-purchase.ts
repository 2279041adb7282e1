import { useRef, useState } from "react";

import { triggerHaptic } from "@/components/feedback/haptics";
import { useAccount, useAccountState } from "@/data/hooks/use-account";
import { useLocalValue } from "@/data/hooks/use-local-value";
import {
  PURCHASE_STAGE,
  type PurchaseOutcome,
  purchasePremium,
  restorePurchases,
} from "@/features/premium/lib/purchases";
import { logError } from "@/lib/log-error";

type Operation = "subscribe" | "restore";
export type PurchaseNotice = PurchaseOutcome | "restore_failed";

export interface PurchaseFlow {
  isPremium: boolean;
  runningOperation: Operation | undefined;
  notice: PurchaseNotice | undefined;
  /** Does nothing while another operation runs. */
  startOperation: (operation: Operation) => Promise<void>;
}

export function usePurchase(): PurchaseFlow {
  const account = useAccount();
  const hasPremiumProfile = useAccountState((state) => state.profile.isPremium === true);
  const isUnverified = useLocalValue(PURCHASE_STAGE) === "unverified";
  const [state, setState] = useState<{ operation?: Operation; notice?: PurchaseNotice }>({});
  const isLocked = useRef(false);
  // The server's answer stands in for the profile only until sync delivers it.
  if (hasPremiumProfile && state.notice) setState({});

  const startOperation = async (operation: Operation): Promise<void> => {
    if (isLocked.current) return;
    isLocked.current = true;
    setState({ operation });
    const isRestore = operation === "restore";
    const notice = await (isRestore ? restorePurchases : purchasePremium)(account).catch(
      (error): PurchaseNotice => {
        logError(`Running the ${operation} operation`, error);
        return isRestore ? "restore_failed" : "failed";
      },
    );
    if (notice !== "cancelled") triggerHaptic(notice === "subscribed" ? "success" : "error");
    setState(notice === "unverified" ? {} : { notice });
    isLocked.current = false;
  };

  return {
    isPremium: hasPremiumProfile || state.notice === "subscribed",
    runningOperation: state.operation,
    notice: isUnverified ? "unverified" : state.notice,
    startOperation,
  };
}
