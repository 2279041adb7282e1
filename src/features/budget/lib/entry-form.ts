import type { UseFormReturn } from "react-hook-form";
import { z } from "zod";

import { getMonthlyAmount } from "@/domain/budget/monthly-budget";
import { type EntryTerms, normalizeTiming } from "@/domain/budget/revise-entry";
import { type CalendarDate, getMonth } from "@/domain/calendar-date";
import { formatAmount, formatAmountDigits } from "@/domain/money";
import { type BudgetEntry, budgetEntrySchema } from "@/domain/schemas/budget-entry";
import { amountField, createOptionalField, dateField, nameField } from "@/lib/form-fields";
import { formatMonth } from "@/lib/format-date";
import { i18n } from "@/lib/i18n";

import { describeTiming } from "./describe-entry";

export const entryFormSchema = budgetEntrySchema
  .pick({ kind: true, frequency: true, dueDay: true })
  .extend({
    name: nameField,
    amount: amountField,
    startDate: dateField,
    endDate: createOptionalField(dateField),
    /** The month from which a new amount applies; blank means from the start. */
    fromMonth: createOptionalField(z.string()),
  })
  .refine(
    ({ frequency, startDate, endDate }) => frequency === "once" || !endDate || endDate >= startDate,
    {
      path: ["endDate"],
      error: () => i18n.t("budget:form.endBeforeStart"),
    },
  )
  .transform((values) =>
    values.frequency === "once" ? { ...values, endDate: undefined } : values,
  );

type EntryFormValues = z.input<typeof entryFormSchema>;
export type EntryForm = UseFormReturn<EntryFormValues, unknown, z.output<typeof entryFormSchema>>;

export function buildDefaultValues(
  entry: BudgetEntry | undefined,
  kind: BudgetEntry["kind"],
  today: CalendarDate,
): EntryFormValues {
  return {
    kind: entry?.kind ?? kind,
    name: entry?.name ?? "",
    amount: entry ? formatAmountDigits(entry.amount) : "",
    frequency: entry?.frequency ?? "monthly",
    startDate: entry?.startDate ?? today,
    dueDay: entry?.dueDay,
    endDate: entry?.endDate ?? "",
    fromMonth: getMonth(today),
  };
}

/** Returns the form's live sentence: when the entry occurs and what it adds to a month. */
export function describeEffect(terms: EntryTerms, today: CalendarDate): string {
  const values = {
    timing: describeTiming(normalizeTiming(terms), today),
    amount: formatAmount(getMonthlyAmount(terms)),
    month: formatMonth(terms.startDate, today),
  };
  if (terms.frequency === "once") return i18n.t("budget:form.previewOnce", values);
  return getMonth(terms.startDate) > getMonth(today)
    ? i18n.t("budget:form.previewLater", values)
    : i18n.t("budget:form.previewRepeating", values);
}
