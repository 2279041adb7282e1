import type { CalendarDate } from "@/domain/calendar-date";
import { countDues, sumUnpaidDues } from "@/domain/ledger/due-runs";
import type { ObligationItem } from "@/domain/ledger/summary";
import { findMaturityDueDate, getDueSchedule } from "@/domain/ledger/terms";
import type { LedgerFigures } from "@/domain/ledger/types";
import type { Centavos } from "@/domain/money";
import { countDatesThrough } from "@/domain/schedule";

/** Returns the figures that alerts follow: an unresolved double payment does not silence a due. */
export function getAlertFigures({ summary }: ObligationItem): LedgerFigures {
  return summary.alertFigures ?? summary;
}

/** Returns whether anything is unpaid or, given `dueDate`, anything that is due up to that date. */
export function hasUnpaidDue(item: ObligationItem, dueDate?: CalendarDate): boolean {
  const { status, nextDue } = getAlertFigures(item);
  if (status === "paid" || status === "archived") return false;
  return !dueDate || !nextDue || nextDue.date <= dueDate;
}

/** Returns what an alert on `alertDate` about `dueDate` asks for: all that is due by the later one. */
export function getAlertAmount(
  item: ObligationItem,
  dueDate: CalendarDate | undefined,
  alertDate: CalendarDate,
): { amount: Centavos; lastDueDate?: CalendarDate } {
  const { remainingAmount, dueRuns } = getAlertFigures(item);
  const schedule = getDueSchedule(item.obligation);
  if (!schedule || !dueDate) return { amount: remainingAmount };
  let throughDate = alertDate > dueDate ? alertDate : dueDate;
  const { endDate } = item.obligation;
  const maturityDueDate = endDate && endDate <= throughDate && findMaturityDueDate(item.obligation);
  if (maturityDueDate && maturityDueDate > throughDate) throughDate = maturityDueDate;
  const dueCount = Math.min(countDatesThrough(schedule, throughDate), countDues(dueRuns));
  return { amount: sumUnpaidDues(dueRuns, dueCount), lastDueDate: schedule.getDate(dueCount - 1) };
}
