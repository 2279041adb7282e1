import type { MonthlyBudget } from "@/domain/budget/monthly-budget";
import type { Shortfall } from "@/domain/budget/paydays";
import type { CalendarDate } from "@/domain/calendar-date";
import { formatAmount } from "@/domain/money";
import { formatDate } from "@/lib/format-date";
import { i18n } from "@/lib/i18n";

/** Returns the line that always accompanies left after dues. */
export function describeFreeToSpend({ freeToSpendAmount, paidAmount }: MonthlyBudget): string {
  const outcome = freeToSpendAmount < 0 ? "short" : "free";
  return i18n.t(`budget:summary.${outcome}${paidAmount > 0 ? "AfterPayments" : ""}`, {
    amount: formatAmount(Math.abs(freeToSpendAmount)),
  });
}

export function describeShortfall({ payday, amount }: Shortfall, today: CalendarDate): string {
  return i18n.t("budget:paydays.shortfall", {
    date: formatDate(payday, today),
    amount: formatAmount(amount),
  });
}
