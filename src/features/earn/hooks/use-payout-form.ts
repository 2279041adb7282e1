import { useState } from "react";

import { useQueryClient } from "@tanstack/react-query";
import type { UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { requestConfirmation, showToast } from "@/components/feedback/overlays";
import { type FormSubmission, useAppForm } from "@/components/form/use-app-form";
import { computeBalances } from "@/domain/earnings/balances";
import { matchRefusal } from "@/domain/earnings/callables";
import { PAYOUT_REFUSALS, requestPayoutContract } from "@/domain/earnings/payouts";
import type { Earnings } from "@/domain/earnings/records";
import { formatAmount } from "@/domain/money";
import {
  type PayoutFormOutput,
  type PayoutFormValues,
  createDefaultValues,
  createPayoutFormSchema,
  describePayoutError,
} from "@/features/earn/lib/payout-form";
import { useServices } from "@/services/services-context";

import { EARNINGS_QUERY_KEY } from "./use-earnings-queries";

export type PayoutForm = UseFormReturn<PayoutFormValues, unknown, PayoutFormOutput> &
  FormSubmission;

/** The form of one request. It starts on the whole balance and on the latest payout's account. */
export function usePayoutForm(earnings: Earnings): PayoutForm {
  const { t } = useTranslation("earn");
  const { callFunction, createId } = useServices();
  const queryClient = useQueryClient();
  const [id] = useState(createId);
  const balances = computeBalances(earnings);
  const getLatestEarnings = (): Earnings =>
    queryClient.getQueryData(EARNINGS_QUERY_KEY) ?? earnings;

  return useAppForm({
    schema: createPayoutFormSchema(balances),
    defaultValues: createDefaultValues(earnings),
    async save(values) {
      const request = requestPayoutContract.request.parse({ ...values, id });
      const isConfirmed = await requestConfirmation({
        title: t("payout.confirm.title", { amount: formatAmount(request.amount) }),
        message: t("payout.confirm.message", request),
        confirmLabel: t("payout.confirm.submit"),
      });
      if (!isConfirmed) return;
      const payout = await callFunction(requestPayoutContract, request).catch(async (error) => {
        // The server saw other balances than the form did.
        if (matchRefusal(error, PAYOUT_REFUSALS))
          await queryClient.refetchQueries({ queryKey: EARNINGS_QUERY_KEY });
        throw error;
      });
      return () => {
        const { commissions, payouts } = getLatestEarnings();
        const otherPayouts = payouts.filter((other) => other.id !== id);
        queryClient.setQueryData(EARNINGS_QUERY_KEY, {
          commissions,
          payouts: [...otherPayouts, payout],
        });
        showToast(t("payout.requested"));
      };
    },
    describeError: (error) => describePayoutError(error, computeBalances(getLatestEarnings())),
  });
}
