import { useAccountState } from "@/data/hooks/use-account";
import type { ObligationItem } from "@/domain/ledger/summary";
import { type DueAlert, createAlertLister } from "@/domain/reminders/due-alerts";
import type { ReminderRule } from "@/domain/reminders/series";

import { useReconcilerState } from "./use-reconciler-state";

/** Returns up to `alertCount` upcoming alerts of `rule`, and updates as their times pass. */
export function useNextAlerts(
  rule: ReminderRule | undefined,
  item: ObligationItem,
  alertCount: number,
): DueAlert[] {
  const plannedAt = useReconcilerState((state) => state.plannedAt);
  const quietHours = useAccountState((state) => state.profile.quietHours);
  return rule ? createAlertLister(plannedAt, quietHours)(rule, item, alertCount) : [];
}
