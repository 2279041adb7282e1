import { useEffect, useState } from "react";

import { router } from "expo-router";

import { type UseFormReturn, useWatch } from "react-hook-form";
import { z } from "zod";

import { type FormSubmission, useAppForm } from "@/components/form/use-app-form";
import { LAST_PAYMENT_METHOD } from "@/data/commands/record-payment";
import { useAccount } from "@/data/hooks/use-account";
import { useLocalValue } from "@/data/hooks/use-local-value";
import type { CalendarDate } from "@/domain/calendar-date";
import type { Ledger } from "@/domain/ledger/types";
import { findPaymentDifference, getInitialAmount } from "@/domain/payments/payment-amounts";
import { type PaymentInput, buildPayment } from "@/domain/payments/payment-rows";
import { canUseRowDate } from "@/domain/payments/permissions";
import { type RowContext, projectLedgerWithout } from "@/domain/payments/row-context";
import type { RowFormProps } from "@/features/payments/components/row-form-loader";
import { askAboutDifference } from "@/features/payments/lib/ask-about-difference";
import { recordAndCelebrate } from "@/features/payments/lib/celebrate-payment";
import { describeOutcome } from "@/features/payments/lib/describe-balance";
import { createPastDateField, toAmountText } from "@/features/payments/lib/row-fields";
import {
  type ReceiptPickerState,
  useReceiptPicker,
} from "@/features/receipts/hooks/use-receipt-picker";
import { amountField, createOptionalField, nameField, notesField } from "@/lib/form-fields";
import { i18n } from "@/lib/i18n";
import { closeScreen } from "@/lib/navigation";
import type { ReceiptImage } from "@/services/receipts/receipt-picker";

export type PaymentValues = Pick<PaymentInput, "amount" | "paidOn" | "method" | "note">;
/** `hasNewReceipt` marks the form as edited, so that leaving asks before a photo is discarded. */
export type PaymentFields = Record<keyof PaymentValues, string> & { hasNewReceipt?: boolean };

interface PaymentFormModel {
  form: UseFormReturn<PaymentFields, unknown, PaymentValues> & FormSubmission;
  /** The ledger that the payment applies to. */
  ledger: Ledger;
  preview: string | undefined;
  /** The due that the form was opened for, when another payment has covered it. */
  coveredDueDate: CalendarDate | undefined;
  picker: ReceiptPickerState;
  receiptImage: ReceiptImage | undefined;
  removeReceipt: () => void;
}

function createSchema(context: RowContext): z.ZodType<PaymentValues, PaymentFields> {
  return z.object({
    amount: amountField,
    paidOn: createPastDateField(context.today).refine((date) => canUseRowDate(context, date), {
      error: () => i18n.t("payments:errors.beforeStatement"),
    }),
    method: createOptionalField(nameField),
    note: notesField,
  });
}

export function usePaymentForm(
  { context, rowId, correctedRow }: RowFormProps,
  dueDate: CalendarDate | undefined,
): PaymentFormModel {
  const account = useAccount();
  const lastMethod = useLocalValue(LAST_PAYMENT_METHOD);
  const { obligation, today } = context;
  const ledger = projectLedgerWithout(context, correctedRow);
  const [targetDueDate] = useState(
    correctedRow ? correctedRow.targetDueDate : ledger.nextDue?.date,
  );
  const toInput = (values: PaymentValues): PaymentInput => ({
    ...values,
    id: rowId,
    targetDueDate,
    correctedRow,
  });

  const [receiptImage, setReceiptImage] = useState<ReceiptImage>();
  const query = new URLSearchParams({
    obligationId: obligation.id,
    ...(dueDate && { dueDate }),
    ...(correctedRow && { correctedId: correctedRow.id }),
  });
  const picker = useReceiptPicker(`/record-payment?${query}`, setReceiptImage);

  const form = useAppForm({
    schema: createSchema(context),
    defaultValues: {
      amount: toAmountText(correctedRow?.amount ?? getInitialAmount(obligation, ledger, dueDate)),
      paidOn: correctedRow?.paidOn ?? today,
      method: correctedRow ? (correctedRow.method ?? "") : lastMethod,
      note: correctedRow?.note ?? "",
      hasNewReceipt: false,
      ...picker.resumedFormValues,
    },
    async save(values) {
      const input = toInput(values);
      const difference = findPaymentDifference(context, input, dueDate);
      const isDifferenceAccepted = difference
        ? await askAboutDifference(context, input.amount, difference)
        : false;
      if (isDifferenceAccepted === undefined) return;
      if (isDifferenceAccepted) input.difference = difference;
      const celebrationHref = await recordAndCelebrate(account, obligation.id, input, receiptImage);
      return celebrationHref ? () => router.replace(celebrationHref) : closeScreen;
    },
  });
  const { setValue, control } = form;
  useEffect(
    () => setValue("hasNewReceipt", receiptImage !== undefined, { shouldDirty: true }),
    [setValue, receiptImage],
  );

  const { hasNewReceipt, ...textValues } = useWatch({ control });
  const values = createSchema(context).safeParse(textValues).data;
  const openedDueDate = correctedRow ? undefined : (dueDate ?? targetDueDate);
  const isDueCovered = openedDueDate && (!ledger.nextDue || ledger.nextDue.date > openedDueDate);
  return {
    // Saving while a photo is being converted would lose that photo.
    form: { ...form, isPreparing: picker.isBusy },
    ledger,
    preview: values && describeOutcome(context, buildPayment(context, toInput(values))),
    coveredDueDate: isDueCovered ? openedDueDate : undefined,
    picker: { ...picker, pickImage: (source) => picker.pickImage(source, textValues) },
    receiptImage,
    removeReceipt: () => setReceiptImage(undefined),
  };
}
