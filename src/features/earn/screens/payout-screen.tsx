import type { ReactElement } from "react";

import { useTranslation } from "react-i18next";

import { FormScreen } from "@/components/form/form-screen";
import { Screen } from "@/components/layout/screen";
import { EmptyState } from "@/components/layout/screen-states";
import { Banner } from "@/components/ui/banner";
import { computeBalances } from "@/domain/earnings/balances";
import { findPayoutRefusal, sortPayouts } from "@/domain/earnings/payouts";
import type { Earnings } from "@/domain/earnings/records";
import { formatAmount } from "@/domain/money";
import { EarningsFallback } from "@/features/earn/components/earnings-fallback";
import { PayoutFields } from "@/features/earn/components/payout-fields";
import { PayoutHistory } from "@/features/earn/components/payout-history";
import { useEarnings } from "@/features/earn/hooks/use-earnings-queries";
import { usePayoutForm } from "@/features/earn/hooks/use-payout-form";
import { describePayoutRefusal } from "@/features/earn/lib/payout-form";

interface PayoutRequestProps {
  earnings: Earnings;
  /** Shown in place of the form, which keeps its typed values meanwhile. */
  fallback?: ReactElement;
}

function PayoutRequest({ earnings, fallback }: PayoutRequestProps): ReactElement {
  const { t } = useTranslation("earn");
  const form = usePayoutForm(earnings);
  if (fallback) return fallback;

  const balances = computeBalances(earnings);
  const refusal = findPayoutRefusal(balances.availableAmount, balances);
  const reason = sortPayouts(earnings.payouts)[0]?.reason;
  return (
    <FormScreen title={t("payout.title")} form={form} submitLabel={t("payout.submit")}>
      {refusal && <Banner tone="warning" message={describePayoutRefusal(refusal, balances)} />}
      {!!reason && <Banner title={t("payout.lastRejected")} message={reason} />}
      <PayoutFields form={form} availableAmount={balances.availableAmount} />
      <PayoutHistory payouts={earnings.payouts} />
    </FormScreen>
  );
}

export function PayoutScreen(): ReactElement {
  const { t } = useTranslation("earn");
  const query = useEarnings();
  const { data: earnings, isError } = query;
  const fallback = (
    <Screen kind="modal" title={t("payout.title")}>
      <EarningsFallback queries={[query]} />
    </Screen>
  );
  if (!earnings) return fallback;

  const { openAmount } = computeBalances(earnings);
  if (openAmount === 0) {
    // Each new payout gets a fresh form, and so a fresh request id.
    const formKey = earnings.payouts.length;
    return (
      <PayoutRequest key={formKey} earnings={earnings} fallback={isError ? fallback : undefined} />
    );
  }
  if (isError) return fallback;
  return (
    <Screen kind="modal" title={t("payout.openTitle")} onRefresh={query.refetch}>
      <EmptyState
        pose="payment"
        title={t("balances.open", { amount: formatAmount(openAmount) })}
        message={t("payout.openMessage")}
      />
      <PayoutHistory payouts={earnings.payouts} />
    </Screen>
  );
}
