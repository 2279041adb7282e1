import type { ReactElement } from "react";

import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { DateTimeField } from "@/components/form/date-time-field";
import { FormScreen } from "@/components/form/form-screen";
import { AmountField, TextField } from "@/components/form/text-fields";
import { Banner } from "@/components/ui/banner";
import { Pill, PillRow } from "@/components/ui/pills";
import type { CalendarDate } from "@/domain/calendar-date";
import { formatAmount, formatAmountDigits } from "@/domain/money";
import { listAmountSuggestions } from "@/domain/payments/payment-amounts";
import { calendarDateSchema } from "@/domain/schemas/fields";
import { MethodField } from "@/features/payments/components/method-field";
import { ObligationSummaryRow } from "@/features/payments/components/obligation-summary-row";
import { ReceiptField } from "@/features/payments/components/receipt-field";
import { RowFormLoader, type RowFormProps } from "@/features/payments/components/row-form-loader";
import { usePaymentForm } from "@/features/payments/hooks/use-payment-form";
import { amountField } from "@/lib/form-fields";
import { formatDate } from "@/lib/format-date";

function PaymentForm({
  dueDate,
  ...formProps
}: RowFormProps & { dueDate?: CalendarDate }): ReactElement {
  const { t } = useTranslation("payments");
  const { context, rowId, correctedRow } = formProps;
  const { obligation, today } = context;
  const { form, ledger, preview, coveredDueDate, picker, receiptImage, removeReceipt } =
    usePaymentForm(formProps, dueDate);
  const { control, setValue } = form;
  const typedAmount = amountField.safeParse(useWatch({ control, name: "amount" })).data;

  return (
    <FormScreen
      title={t(correctedRow ? "correction.payment" : "actions.recordPayment")}
      form={form}
      preview={preview}
    >
      <ObligationSummaryRow context={context} />
      {!!coveredDueDate && (
        <Banner
          tone="warning"
          message={t("dueCovered", { date: formatDate(coveredDueDate, today) })}
        />
      )}
      <AmountField control={control} name="amount" label={t("fields.amount")} isLarge>
        <PillRow>
          {listAmountSuggestions(obligation, ledger, today).map(({ kind, amount }) => (
            <Pill
              key={kind}
              label={t(`suggestions.${kind}`, { amount: formatAmount(amount) })}
              isSelected={amount === typedAmount}
              onPress={() =>
                setValue("amount", formatAmountDigits(amount), { shouldValidate: true })
              }
            />
          ))}
        </PillRow>
      </AmountField>
      <DateTimeField
        control={control}
        name="paidOn"
        mode="date"
        label={t("fields.date")}
        maximumDate={today}
      />
      <MethodField control={control} />
      <ReceiptField
        obligationId={obligation.id}
        paymentId={rowId}
        picker={picker}
        image={receiptImage}
        onRemove={removeReceipt}
      />
      <TextField
        control={control}
        name="note"
        label={t("fields.note")}
        placeholder={t("fields.notePlaceholder")}
      />
    </FormScreen>
  );
}

export type RecordPaymentParams = Partial<
  Record<"obligationId" | "dueDate" | "correctedId", string>
>;

export function RecordPaymentScreen({
  obligationId = "",
  dueDate,
  correctedId,
}: RecordPaymentParams): ReactElement {
  // A notification can change the parameters of an open form, which then starts afresh.
  return (
    <RowFormLoader
      key={[obligationId, dueDate, correctedId].join()}
      obligationId={obligationId}
      kind="payment"
      correctedId={correctedId}
    >
      {(formProps) => (
        <PaymentForm {...formProps} dueDate={calendarDateSchema.safeParse(dueDate).data} />
      )}
    </RowFormLoader>
  );
}
