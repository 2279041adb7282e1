import { useAccount, useScreenStore } from "@/data/hooks/use-account";
import type { ReconcilerState } from "@/data/reminders/alert-reconciler";
import { getAlertReconciler } from "@/features/reminders/lib/account-reconciler";

export function useReconcilerState<Selection>(
  selector: (state: ReconcilerState) => Selection,
): Selection {
  return useScreenStore(getAlertReconciler(useAccount()).state, selector);
}
