import type { ReactElement } from "react";

import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { PillGroup } from "@/components/ui/pills";
import { useToday } from "@/data/hooks/use-account";
import { findLatestPayday } from "@/domain/budget/entry-dates";
import { describeDays } from "@/features/budget/lib/describe-entry";
import type { EntryForm } from "@/features/budget/lib/entry-form";

const COMMON_DUE_DAYS = { semi_monthly: [30, 31, 25, 20], monthly: [15, 30, 31] };

/** Usual payroll days. A choice starts the income on its latest payday, so that it covers today. */
export function PaydayChoices({ form }: { form: EntryForm }): ReactElement | null {
  const { t } = useTranslation("budget");
  const today = useToday();
  const [frequency, startDate, dueDay] = useWatch({
    control: form.control,
    name: ["frequency", "startDate", "dueDay"],
  });
  if (frequency === "once" || frequency === "weekly") return null;

  const selectDueDay = (selectedDay: number): void => {
    form.setValue("dueDay", selectedDay);
    form.setValue("startDate", findLatestPayday(frequency, selectedDay, today), {
      shouldDirty: true,
      shouldValidate: true,
    });
  };

  return (
    <PillGroup
      label={t("form.commonPaydays")}
      options={COMMON_DUE_DAYS[frequency].map((day) => ({
        value: day,
        label:
          frequency === "monthly" && day === 31
            ? t("form.monthEnd")
            : describeDays({ startDate: today, frequency, dueDay: day }),
      }))}
      value={
        dueDay && findLatestPayday(frequency, dueDay, today) === startDate ? dueDay : undefined
      }
      onChange={selectDueDay}
    />
  );
}
