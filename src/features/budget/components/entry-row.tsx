import { type ReactElement, memo } from "react";

import { useTranslation } from "react-i18next";

import { ListRow } from "@/components/ui/list-row";
import { useAccount, useToday } from "@/data/hooks/use-account";
import { getMonthlyAmount } from "@/domain/budget/monthly-budget";
import { getMonth } from "@/domain/calendar-date";
import { formatAmount } from "@/domain/money";
import type { BudgetEntry } from "@/domain/schemas/budget-entry";
import { describeTiming } from "@/features/budget/lib/describe-entry";
import { showEntryActions } from "@/features/budget/lib/entry-actions";
import { formatDate } from "@/lib/format-date";

export const EntryRow = memo(function EntryRow({ entry }: { entry: BudgetEntry }): ReactElement {
  const { t } = useTranslation("budget");
  const { store } = useAccount();
  const today = useToday();
  const { startDate, endDate } = entry;
  const isIncome = entry.kind === "income";
  const monthlyAmount = getMonthlyAmount(entry);
  const subtitleParts = [
    describeTiming(entry, today),
    entry.frequency !== "once" &&
      getMonth(startDate) > getMonth(today) &&
      t("timing.from", { date: formatDate(startDate, today) }),
    endDate && t("timing.until", { date: formatDate(endDate, today) }),
  ];
  return (
    <ListRow
      testID="budget-entry"
      icon={isIncome ? "cash-outline" : "basket-outline"}
      tone={isIncome ? "success" : "warning"}
      title={entry.name}
      subtitle={subtitleParts.filter(Boolean).join(" · ")}
      value={formatAmount(entry.amount)}
      detail={
        monthlyAmount === entry.amount
          ? undefined
          : t("perMonth", { amount: formatAmount(monthlyAmount) })
      }
      onPress={() => showEntryActions(store, entry)}
    />
  );
});
