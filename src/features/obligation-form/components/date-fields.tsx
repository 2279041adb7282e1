import type { ReactElement } from "react";

import { useTranslation } from "react-i18next";

import { DateTimeField } from "@/components/form/date-time-field";
import { TextField } from "@/components/form/text-fields";
import { AppText } from "@/components/ui/app-text";
import { Banner } from "@/components/ui/banner";
import { PillGroup } from "@/components/ui/pills";
import { Column } from "@/components/ui/stack";
import { useToday } from "@/data/hooks/use-account";
import { findMaturityDueDate, getDueSchedule } from "@/domain/ledger/terms";
import { findIndexOnOrAfter } from "@/domain/schedule";
import { getDueMode, listDueModes } from "@/features/obligation-form/lib/form-values";
import { formatDate } from "@/lib/format-date";

import { type FieldProps, bindInput, getWording } from "./field-props";

const MATURITY_CHOICE_COUNT = 4;

export function DueField(props: FieldProps): ReactElement {
  const { t } = useTranslation("obligationForm");
  const { form, values, target } = props.model;
  const isOneTime = values.type === "one_time";
  if (isOneTime && target?.obligation.statement) return <Banner message={t("edit.statement")} />;

  const dueModes = listDueModes(values);
  const dueMode = getDueMode(values);
  const isPaid = target?.summary.remainingAmount === 0;
  const dateLabel = t(`labels.${isOneTime ? "dueDate" : isPaid ? "firstDueDate" : "nextDueDate"}`);
  return (
    <Column gap="xs">
      {dueMode === "day" && (
        <TextField
          {...bindInput(props, "dueDay")}
          label={t("labels.dueDay")}
          placeholder={t("hints.dueDay")}
          inputMode="numeric"
          selectTextOnFocus
        />
      )}
      {dueMode === "date" && (
        <DateTimeField control={form.control} name="dueDate" mode="date" label={dateLabel} />
      )}
      {dueMode === "none" && (
        <AppText variant="label" color="muted">
          {dateLabel}
        </AppText>
      )}
      {dueModes.length > 1 && (
        <PillGroup
          label={t("labels.dueMode")}
          options={dueModes.map((value) => ({ value, label: t(`dueModes.${value}`) }))}
          value={dueMode}
          onChange={(mode) => form.setValue("dueMode", mode, { shouldDirty: true })}
        />
      )}
    </Column>
  );
}

/** A bill's last day, or a loan's maturity with its next due dates as quick choices. */
export function EndDateField({ model: { form, values, preview } }: FieldProps): ReactElement {
  const { t } = useTranslation("obligationForm");
  const today = useToday();
  const meaning = values.type === "monthly_interest" ? "maturityDate" : "endDate";
  const schedule = meaning === "maturityDate" && preview ? getDueSchedule(preview.terms) : null;
  const finalDueDate = preview && findMaturityDueDate(preview.terms);
  return (
    <DateTimeField
      control={form.control}
      name="endDate"
      mode="date"
      label={t(`labels.${meaning}`)}
      hint={
        finalDueDate && finalDueDate !== values.endDate
          ? t("hints.maturityMismatch", { date: formatDate(finalDueDate, today) })
          : t(`hints.${meaning}`, getWording(values))
      }
      isClearable
    >
      {schedule && (
        <PillGroup
          label={t("labels.maturityChoices")}
          options={Array.from({ length: MATURITY_CHOICE_COUNT }, (_, offset) => {
            const date = schedule.getDate(findIndexOnOrAfter(schedule, today) + offset);
            return { value: date, label: formatDate(date, today) };
          })}
          value={values.endDate}
          onChange={(date) => form.setValue("endDate", date, { shouldDirty: true })}
        />
      )}
    </DateTimeField>
  );
}
