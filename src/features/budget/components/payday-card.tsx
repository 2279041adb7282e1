import type { ReactElement } from "react";

import { useTranslation } from "react-i18next";

import { Card } from "@/components/ui/card";
import { Column } from "@/components/ui/stack";
import { useToday } from "@/data/hooks/use-account";
import type { PaydayBalance } from "@/domain/budget/paydays";
import { countDaysBetween } from "@/domain/calendar-date";
import { ResultLine, TermLine } from "@/features/analytics/components/amount-lines";
import { GroupHeading } from "@/features/analytics/components/group-heading";
import { formatDate, formatWeekdayDate } from "@/lib/format-date";

/** The arithmetic of one pay period. */
export function PaydayCard({ period }: { period: PaydayBalance }): ReactElement {
  const { t } = useTranslation("budget");
  const today = useToday();
  const { payday, endDate, paidAmount, leftAmount } = period;
  return (
    <Column gap="xs" testID="pay-period">
      <GroupHeading
        title={
          payday <= today
            ? t("paydays.current", { date: formatDate(payday, today) })
            : formatWeekdayDate(payday, today, "weekdays")
        }
        detail={t("timing.until", { date: formatDate(endDate, today) })}
      />
      <Card>
        {period.incomes.map(({ entry, date }) => (
          <TermLine
            key={entry.id}
            label={date === payday ? entry.name : `${entry.name} (${formatDate(date, today)})`}
            amount={entry.amount}
          />
        ))}
        <TermLine
          label={t("paydays.expenses", { count: countDaysBetween(payday, endDate) + 1 })}
          amount={-period.expenseAmount}
        />
        {paidAmount > 0 && <TermLine label={t("paydays.paid")} amount={-paidAmount} />}
        <TermLine label={t("summary.dues")} amount={-period.dueAmount} />
        <ResultLine
          label={t(leftAmount < 0 ? "paydays.short" : "paydays.left")}
          amount={leftAmount}
          testID="payday-left-amount"
        />
      </Card>
    </Column>
  );
}
