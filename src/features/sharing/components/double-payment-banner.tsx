import type { ReactNode } from "react";

import { useTranslation } from "react-i18next";

import { requestChoice } from "@/components/feedback/overlays";
import { Banner } from "@/components/ui/banner";
import { useAccount, useToday } from "@/data/hooks/use-account";
import { useHistory } from "@/data/hooks/use-history";
import { getAccessRole } from "@/domain/access";
import type { ObligationItem } from "@/domain/ledger/summary";
import { formatAmount } from "@/domain/money";
import { canUndoRow } from "@/domain/payments/permissions";
import type { Obligation } from "@/domain/schemas/obligation";
import type { Payment } from "@/domain/schemas/payment";
import { keepPaymentsContract } from "@/domain/sharing/contracts";
import type { PossibleDouble } from "@/domain/sharing/double-payments";
import { undoWithFeedback } from "@/features/payments/lib/celebrate-payment";
import { useSharingRequest } from "@/features/sharing/hooks/use-sharing-request";
import { describePerson } from "@/features/sharing/lib/describe-person";
import { formatDate } from "@/lib/format-date";

function PossibleDoubleBanner({
  obligation,
  dueDate,
  paymentIds,
}: PossibleDouble & { obligation: Obligation }): ReactNode {
  const { t } = useTranslation("sharing");
  const { userId, store } = useAccount();
  const today = useToday();
  const rows = useHistory(obligation.id).value?.payments ?? [];
  const { sendRequest, isPending } = useSharingRequest();
  const payments = paymentIds.flatMap((id) => rows.find((row) => row.id === id) ?? []);
  const undoablePayments = payments.filter((row) => canUndoRow({ obligation, userId, today }, row));

  const describePayment = ({ recordedBy, amount, paidOn }: Payment): string =>
    t("double.payment", {
      person: describePerson(obligation, recordedBy, userId),
      amount: formatAmount(amount),
      date: formatDate(paidOn, today),
    });
  const keepPayments = (): void =>
    sendRequest(async ({ callFunction }) => {
      await callFunction(keepPaymentsContract, { obligationId: obligation.id, paymentIds });
      return t("double.kept");
    });
  const undoChosenPayment = async (): Promise<void> => {
    // One person's two devices can record payments that read the same; the later one is offered.
    const paymentsByLabel = new Map(undoablePayments.map((row) => [describePayment(row), row]));
    const payment = await requestChoice({
      title: t("double.undoTitle"),
      message: t("double.undoMessage"),
      choices: Array.from(paymentsByLabel, ([label, value]) => ({
        label,
        value,
        variant: "danger" as const,
      })),
    });
    if (payment) await undoWithFeedback(store, payment);
  };

  const actions = [
    ...(undoablePayments.length > 0
      ? [{ label: t("double.undo"), onPress: undoChosenPayment }]
      : []),
    { label: t("double.keep"), onPress: keepPayments, isBusy: isPending },
  ];
  return (
    <Banner
      testID="double-payment-banner"
      tone="warning"
      title={t("double.title")}
      message={[
        t("double.message", { date: formatDate(dueDate, today) }),
        ...payments.map((row) => `• ${describePayment(row)}`),
      ].join("\n")}
      actions={getAccessRole(obligation, userId) === "viewer" ? undefined : actions}
    />
  );
}

/** Flags each possible double of the obligation, and lets the owner or a payer keep or undo it. */
export function DoublePaymentBanner({ item }: { item: ObligationItem }): ReactNode {
  return item.summary.possibleDoubles?.map((double) => (
    <PossibleDoubleBanner key={double.dueDate} obligation={item.obligation} {...double} />
  ));
}
