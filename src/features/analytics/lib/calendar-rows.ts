import type { CalendarMonthModel } from "@/domain/analytics/calendar-month";
import type { DueEntry } from "@/domain/analytics/due-entries";
import type { CalendarDate } from "@/domain/calendar-date";
import type { BudgetEntry } from "@/domain/schemas/budget-entry";

export type CalendarRow = { key: string } & (
  | { type: "arrears_heading" | "empty_day" }
  | { type: "day_heading"; date: CalendarDate }
  | { type: "income"; entry: BudgetEntry }
  | { type: "due"; due: DueEntry }
);

/** Flattens the month, or only `selectedDate`, into the rows of a virtualised list. */
export function listCalendarRows(
  { days, arrears }: CalendarMonthModel,
  selectedDate?: CalendarDate,
): CalendarRow[] {
  const rows: CalendarRow[] = [];
  const appendDue = (due: DueEntry): void => {
    rows.push({ type: "due", key: `${due.date}/${due.item.obligation.id}`, due });
  };
  if (!selectedDate && arrears.length > 0) {
    rows.push({ type: "arrears_heading", key: "arrears" });
    arrears.forEach(appendDue);
  }
  days.forEach(({ date, incomes, dues }) => {
    const isEmpty = incomes.length + dues.length === 0;
    if (selectedDate ? date !== selectedDate : isEmpty) return;
    rows.push({ type: "day_heading", key: date, date });
    if (isEmpty) rows.push({ type: "empty_day", key: "empty" });
    incomes.forEach(({ entry }) =>
      rows.push({ type: "income", key: `${date}+${entry.id}`, entry }),
    );
    dues.forEach(appendDue);
  });
  return rows;
}
