import { type ReactElement, useState } from "react";

import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { showToast } from "@/components/feedback/overlays";
import { ChoiceField } from "@/components/form/choice-fields";
import { DateTimeField } from "@/components/form/date-time-field";
import { FormScreen } from "@/components/form/form-screen";
import { AmountField, TextField } from "@/components/form/text-fields";
import { useAppForm } from "@/components/form/use-app-form";
import { Disclosure } from "@/components/ui/disclosure";
import { PillGroup } from "@/components/ui/pills";
import { createBudgetEntry, updateBudgetEntry } from "@/data/commands/budget-entries";
import { useAccount, useAccountState, useToday } from "@/data/hooks/use-account";
import { isAmountChange } from "@/domain/budget/revise-entry";
import { BUDGET_FREQUENCIES, type BudgetEntry } from "@/domain/schemas/budget-entry";
import { FromMonthField } from "@/features/budget/components/from-month-field";
import { PaydayChoices } from "@/features/budget/components/payday-choices";
import {
  buildDefaultValues,
  describeEffect,
  entryFormSchema,
} from "@/features/budget/lib/entry-form";
import { MissingRecordScreen } from "@/features/missing-record/screens/missing-record-screen";
import { closeScreen } from "@/lib/navigation";

const KINDS = ["income", "expense"] as const;

interface EntryEditorProps {
  entry: BudgetEntry | undefined;
  initialKind: BudgetEntry["kind"];
}

function EntryEditor({ entry, initialKind }: EntryEditorProps): ReactElement {
  const { t } = useTranslation(["budget", "common"]);
  const { store } = useAccount();
  const today = useToday();
  const [newEntryId] = useState(() => store.services.createId());
  const form = useAppForm({
    schema: entryFormSchema,
    defaultValues: buildDefaultValues(entry, initialKind, today),
    async save({ fromMonth, ...terms }) {
      if (entry) await updateBudgetEntry(store, entry.id, terms, fromMonth);
      else await createBudgetEntry(store, newEntryId, terms);
      showToast(t("form.saved"));
      return closeScreen;
    },
  });
  const { control } = form;
  const values = useWatch({ control });
  const { kind = initialKind, name, frequency, endDate } = values;
  const terms = entryFormSchema.safeParse(values).data;
  const isRepeating = frequency !== "once";

  return (
    <FormScreen
      title={t(`${kind}.${entry ? "edit" : "add"}`)}
      form={form}
      preview={terms && describeEffect(terms, today)}
    >
      {!entry && (
        <ChoiceField
          control={control}
          name="kind"
          label={t("form.kind")}
          options={KINDS.map((value) => ({ value, label: t(`${value}.label`) }))}
        />
      )}
      <TextField control={control} name="name" label={t("form.name")}>
        {!entry && (
          <PillGroup
            label={t("form.commonNames")}
            options={t(`${kind}.commonNames`)
              .split(",")
              .map((label) => ({ value: label, label }))}
            value={name}
            onChange={(text) => form.setValue("name", text, { shouldValidate: true })}
          />
        )}
      </TextField>
      <AmountField
        control={control}
        name="amount"
        label={t("form.amount")}
        hint={isRepeating ? t(`${kind}.amountHint`) : undefined}
        isLarge
      />
      <ChoiceField
        control={control}
        name="frequency"
        label={t("form.frequency")}
        options={BUDGET_FREQUENCIES.map((value) => ({
          value,
          label: t(`common:frequencies.${value}`),
        }))}
      />
      {entry && terms && isAmountChange(entry, terms) && (
        <FromMonthField form={form} entry={entry} editedTerms={terms} />
      )}
      <DateTimeField
        control={control}
        name="startDate"
        mode="date"
        label={t(isRepeating ? "form.startDate" : "form.date")}
        hint={isRepeating && kind === "income" ? t("form.paydayHint") : undefined}
      >
        {!entry && kind === "income" && <PaydayChoices form={form} />}
      </DateTimeField>
      {isRepeating && (
        <Disclosure isExpansionRequired={endDate !== ""}>
          <DateTimeField
            control={control}
            name="endDate"
            mode="date"
            label={t("form.endDate")}
            hint={t("form.endDateHint")}
            isClearable
          />
        </Disclosure>
      )}
    </FormScreen>
  );
}

/** Edits `entryId` or, without it, adds an entry whose `kind` defaults to income. */
export function BudgetEntryScreen({
  entryId,
  kind,
}: {
  entryId?: string;
  kind?: string;
}): ReactElement {
  const entry = useAccountState((state) => state.budgetEntries.find(({ id }) => id === entryId));
  if (entryId && !entry) return <MissingRecordScreen />;
  return (
    <EntryEditor key={entryId} entry={entry} initialKind={kind === "expense" ? kind : "income"} />
  );
}
