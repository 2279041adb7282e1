import { type ReactElement, useMemo, useState } from "react";

import { router } from "expo-router";

import { useTranslation } from "react-i18next";

import { ListScreen } from "@/components/layout/list-screen";
import { Screen } from "@/components/layout/screen";
import { LoadingState } from "@/components/layout/screen-states";
import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import { ListRow } from "@/components/ui/list-row";
import { Column } from "@/components/ui/stack";
import { useToday } from "@/data/hooks/use-account";
import { useAllHistories } from "@/data/hooks/use-history";
import { buildCalendarMonth } from "@/domain/analytics/calendar-month";
import { type CalendarDate, type CalendarMonth, getMonth } from "@/domain/calendar-date";
import { formatAmount } from "@/domain/money";
import { AccountEmptyState } from "@/features/analytics/components/account-empty-state";
import { TermLine } from "@/features/analytics/components/amount-lines";
import { DueRow } from "@/features/analytics/components/due-row";
import { GroupHeading } from "@/features/analytics/components/group-heading";
import { MonthGrid } from "@/features/analytics/components/month-grid";
import { CurrentMonthButton, MonthSelector } from "@/features/analytics/components/month-selector";
import { useAccountView } from "@/features/analytics/hooks/use-account-view";
import { type CalendarRow, listCalendarRows } from "@/features/analytics/lib/calendar-rows";
import { formatMonth, formatWeekdayDate } from "@/lib/format-date";
import { openAddForm } from "@/lib/navigation";

function AgendaRow({ row }: { row: CalendarRow }): ReactElement {
  const { t } = useTranslation("analytics");
  const today = useToday();
  switch (row.type) {
    case "arrears_heading":
      return <GroupHeading title={t("calendar.arrears")} />;
    case "day_heading":
      return <GroupHeading title={formatWeekdayDate(row.date, today, "weekdays")} />;
    case "empty_day":
      return <AppText color="muted">{t("calendar.emptyDay")}</AppText>;
    case "due":
      return <DueRow due={row.due} />;
    case "income":
      return (
        <ListRow
          icon="wallet-outline"
          tone="warning"
          title={row.entry.name}
          subtitle={t(
            row.entry.frequency === "once" ? "calendar.oneOffIncome" : "calendar.markers.payday",
          )}
          value={`+${formatAmount(row.entry.amount)}`}
          valueColor="success"
          onPress={() => router.navigate("/paydays")}
        />
      );
  }
}

export function CalendarScreen(): ReactElement {
  const { t } = useTranslation(["analytics", "common"]);
  const account = useAccountView();
  const [month, setMonth] = useState(getMonth(account.today));
  const [selectedDate, setSelectedDate] = useState<CalendarDate>();
  const { value: getHistory, error } = useAllHistories();
  const model = useMemo(
    () => getHistory && buildCalendarMonth(account, getHistory, month),
    [account, getHistory, month],
  );
  const rows = useMemo(
    () => (model ? listCalendarRows(model, selectedDate) : []),
    [model, selectedDate],
  );
  const monthName = formatMonth(month, account.today);

  const selectMonth = (selectedMonth: CalendarMonth): void => {
    setMonth(selectedMonth);
    setSelectedDate(undefined);
  };

  if (!model)
    return (
      <Screen title={t("titles.calendar")}>
        <LoadingState error={error} />
      </Screen>
    );

  return (
    <ListScreen
      title={t("titles.calendar")}
      headerActions={<CurrentMonthButton month={month} onChange={selectMonth} />}
      toolbar={<MonthSelector month={month} onChange={selectMonth} />}
      header={
        <Column gap="md">
          <MonthGrid days={model.days} selectedDate={selectedDate} onSelect={setSelectedDate} />
          {model.dueAmount > 0 && !selectedDate && (
            <Card>
              <TermLine
                label={t("calendar.stillToPay", { month: monthName })}
                amount={model.dueAmount}
                testID="calendar-due-amount"
              />
            </Card>
          )}
        </Column>
      }
      items={rows}
      getKey={(row) => row.key}
      getItemType={(row) => row.type}
      renderRow={(row) => <AgendaRow row={row} />}
      emptyState={
        <AccountEmptyState
          title={t("calendar.emptyTitle", { month: monthName })}
          message={t("calendar.emptyMessage")}
          action={{ label: t("common:addDebt"), onPress: openAddForm }}
        />
      }
    />
  );
}
