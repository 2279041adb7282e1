import type { ReactElement } from "react";

import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Field } from "@/components/form/field";
import { PillGroup } from "@/components/ui/pills";
import { useToday } from "@/data/hooks/use-account";
import { type EntryTerms, findChangeMonth } from "@/domain/budget/revise-entry";
import { getMonth } from "@/domain/calendar-date";
import { formatAmount } from "@/domain/money";
import type { BudgetEntry } from "@/domain/schemas/budget-entry";
import { MonthSelector } from "@/features/analytics/components/month-selector";
import type { EntryForm } from "@/features/budget/lib/entry-form";

interface FromMonthFieldProps {
  form: EntryForm;
  entry: BudgetEntry;
  editedTerms: EntryTerms;
}

/** Asks from which month a changed amount applies. */
export function FromMonthField({ form, entry, editedTerms }: FromMonthFieldProps): ReactElement {
  const { t } = useTranslation("budget");
  const today = useToday();
  const { value, onChange } = useController({ control: form.control, name: "fromMonth" }).field;
  const changeMonth = findChangeMonth(entry, editedTerms, value);
  const firstMonth = getMonth(editedTerms.startDate);
  const label = t("form.fromMonth");
  return (
    <Field
      label={label}
      hint={
        changeMonth
          ? t("form.keepsHistory", { amount: formatAmount(entry.amount) })
          : t("form.replacesHistory")
      }
    >
      <PillGroup
        label={label}
        options={[
          { value: "month", label: t("form.fromChosenMonth") },
          { value: "start", label: t("form.fromStart") },
        ]}
        value={value ? "month" : "start"}
        onChange={(choice) => onChange(choice === "month" ? getMonth(today) : "")}
      />
      {value !== "" && (
        <MonthSelector
          month={changeMonth ?? firstMonth}
          firstMonth={firstMonth}
          lastMonth={editedTerms.endDate && getMonth(editedTerms.endDate)}
          onChange={onChange}
        />
      )}
    </Field>
  );
}
