import { requestChoice } from "@/components/feedback/overlays";
import { type Centavos, formatAmount } from "@/domain/money";
import type { PaymentDifference } from "@/domain/payments/payment-rows";
import { canRecordRow } from "@/domain/payments/permissions";
import type { RowContext } from "@/domain/payments/row-context";
import { i18n } from "@/lib/i18n";

/** Resolves to whether `difference` is to be recorded with the payment, or to undefined on cancel. */
export function askAboutDifference(
  { obligation, userId }: RowContext,
  paidAmount: Centavos,
  difference: PaymentDifference,
): Promise<boolean | undefined> {
  const values = {
    paid: formatAmount(paidAmount),
    expected: formatAmount(paidAmount - difference.amount),
    difference: formatAmount(Math.abs(difference.amount)),
  };
  if (difference.reason === "bill_difference") {
    const alternative = difference.amount > 0 ? "advance" : "partial";
    return requestChoice({
      title: i18n.t("payments:billDifference.title"),
      message: i18n.t("payments:billDifference.message", values),
      choices: [
        { label: i18n.t("payments:billDifference.accept", values), value: true },
        {
          label: i18n.t(`payments:billDifference.${alternative}`, values),
          value: false,
          variant: "secondary",
        },
      ],
    });
  }
  const feeChoice = {
    label: i18n.t("payments:overpayment.fee"),
    value: true,
    variant: "secondary",
  } as const;
  return requestChoice<boolean>({
    title: i18n.t("payments:overpayment.title", values),
    message: i18n.t("payments:overpayment.message", values),
    choices: [
      { label: i18n.t("payments:overpayment.confirm"), value: false },
      ...(canRecordRow(obligation, userId, "charge") ? [feeChoice] : []),
    ],
  });
}
