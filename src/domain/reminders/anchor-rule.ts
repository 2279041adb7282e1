import { addDays } from "@/domain/calendar-date";
import type { ObligationItem } from "@/domain/ledger/summary";
import { getDeadline } from "@/domain/ledger/terms";

import { type ReminderRule, isAnchorScheduled } from "./series";
import { getAlertFigures } from "./unpaid-dues";

/** Returns `rule` with its `firstAt` taken as the start of the series of the present `nextDue`. */
export function anchorRule(rule: ReminderRule, item: ObligationItem): ReminderRule {
  return { ...rule, anchorDueDate: getAlertFigures(item).nextDue?.date };
}

/**
 * Moves the `firstAt` of a saved rule to the start of the present `nextDue`'s series. Anchoring its
 * old `firstAt` instead would begin that series at once, weeks before the due.
 */
export function advanceRule(rule: ReminderRule, item: ObligationItem): ReminderRule {
  const dueDate = getAlertFigures(item).nextDue?.date;
  if (!dueDate || dueDate === rule.anchorDueDate) return rule;
  const deadline = getDeadline(item.obligation, dueDate);
  const startTime = addDays(deadline, -rule.leadDays) + rule.firstAt.slice(10);
  const keepsFirstAlert =
    rule.firstAt > startTime && isAnchorScheduled(rule, item) && dueDate > rule.anchorDueDate!;
  return { ...rule, anchorDueDate: dueDate, firstAt: keepsFirstAlert ? rule.firstAt : startTime };
}
