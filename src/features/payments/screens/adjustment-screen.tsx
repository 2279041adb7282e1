import type { ReactElement } from "react";

import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { showToast } from "@/components/feedback/overlays";
import { DateTimeField } from "@/components/form/date-time-field";
import { FormScreen } from "@/components/form/form-screen";
import { AmountField, TextField } from "@/components/form/text-fields";
import { useAppForm } from "@/components/form/use-app-form";
import { recordAdjustment } from "@/data/commands/adjust-balance";
import { useAccount } from "@/data/hooks/use-account";
import { addMonths } from "@/domain/calendar-date";
import { formatAmount } from "@/domain/money";
import {
  type AdjustmentKind,
  buildAdjustment,
  needsNewDueDate,
} from "@/domain/payments/adjustment-rows";
import { projectLedger, projectLedgerWithout } from "@/domain/payments/row-context";
import { ObligationSummaryRow } from "@/features/payments/components/obligation-summary-row";
import { RowFormLoader, type RowFormProps } from "@/features/payments/components/row-form-loader";
import { describeOutcome, getBalanceType } from "@/features/payments/lib/describe-balance";
import { createPastDateField, toAmountText } from "@/features/payments/lib/row-fields";
import { amountField, createOptionalField, dateField, notesField } from "@/lib/form-fields";
import { closeScreen } from "@/lib/navigation";

function AdjustmentForm({
  context,
  rowId,
  correctedRow,
  kind,
}: RowFormProps & { kind: AdjustmentKind }): ReactElement {
  const { t } = useTranslation("payments");
  const { store } = useAccount();
  const { obligation, today } = context;
  const balanceType = getBalanceType(obligation);
  const ledger = projectLedger(context);
  const waivableAmount = Math.max(
    projectLedgerWithout(context, correctedRow).payoffAmount,
    correctedRow?.amount ?? 0,
  );
  // A bill's charge is dated on the due that it raises, which may lie ahead.
  const isBillCharge = kind === "charge" && obligation.type === "recurring";
  const hasDueDateField = needsNewDueDate(obligation, ledger, kind);
  const isDated = obligation.dueDate !== undefined || obligation.statement !== undefined;

  const schema = z
    .object({
      amount: amountField.refine((amount) => kind === "charge" || amount <= waivableAmount, {
        error: t("errors.waiverTooLarge", { amount: formatAmount(waivableAmount) }),
      }),
      paidOn: isBillCharge ? dateField : createPastDateField(today),
      newDueDate: createOptionalField(dateField),
      note: notesField,
    })
    .transform((values) => ({ ...values, id: rowId, kind, correctedRow }));
  const form = useAppForm({
    schema,
    defaultValues: {
      amount: toAmountText(correctedRow?.amount),
      paidOn:
        correctedRow?.paidOn ?? (isBillCharge && ledger.nextDue ? ledger.nextDue.date : today),
      newDueDate: isDated ? addMonths(today, 1) : "",
      note: correctedRow?.note ?? "",
    },
    async save(input) {
      await recordAdjustment(store, obligation.id, input);
      showToast(
        correctedRow
          ? t("correction.done")
          : t(`adjustment.${kind}Saved`, { amount: formatAmount(input.amount) }),
      );
      return closeScreen;
    },
  });
  const { control } = form;
  const input = schema.safeParse(useWatch({ control })).data;

  return (
    <FormScreen
      title={t(
        correctedRow
          ? "correction.adjustment"
          : `${balanceType}.${kind === "charge" ? "addCharge" : "waive"}`,
      )}
      form={form}
      preview={input && describeOutcome(context, buildAdjustment(context, input))}
    >
      <ObligationSummaryRow context={context} />
      <AmountField
        control={control}
        name="amount"
        label={t("fields.amount")}
        hint={t(`${balanceType}.${kind}Hint`)}
        isLarge
        autoFocus
      />
      <DateTimeField
        control={control}
        name="paidOn"
        mode="date"
        label={t("fields.date")}
        hint={isBillCharge ? t("adjustment.billDateHint") : undefined}
        maximumDate={isBillCharge ? undefined : today}
      />
      {hasDueDateField && (
        <DateTimeField
          control={control}
          name="newDueDate"
          mode="date"
          label={t("adjustment.newDueDate")}
          hint={t("adjustment.newDueDateHint")}
          isClearable
        />
      )}
      <TextField
        control={control}
        name="note"
        label={t("fields.note")}
        placeholder={t("adjustment.notePlaceholder")}
      />
    </FormScreen>
  );
}

export type AdjustmentParams = Partial<Record<"obligationId" | "kind" | "correctedId", string>>;

/** Adds or corrects a charge or, with `kind` set to `waiver`, a waiver. */
export function AdjustmentScreen({
  obligationId = "",
  kind,
  correctedId,
}: AdjustmentParams): ReactElement {
  const adjustmentKind = kind === "waiver" ? "waiver" : "charge";
  return (
    <RowFormLoader obligationId={obligationId} kind={adjustmentKind} correctedId={correctedId}>
      {(formProps) => <AdjustmentForm {...formProps} kind={adjustmentKind} />}
    </RowFormLoader>
  );
}
