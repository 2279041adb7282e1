import type { ReactNode } from "react";

import { useTranslation } from "react-i18next";

import { Banner } from "@/components/ui/banner";
import { computeBalances } from "@/domain/earnings/balances";
import { formatAmount } from "@/domain/money";
import { useEarnings } from "@/features/earn/hooks/use-earnings-queries";

/** Says what deleting the account gives up. It names no amount until the earnings have loaded. */
export function ForfeitedEarningsBanner(): ReactNode {
  const { t } = useTranslation("earn");
  const { data: earnings } = useEarnings();
  if (!earnings) return <Banner tone="warning" message={t("deletion.unknownAmount")} />;

  const { pendingAmount, availableAmount, openAmount } = computeBalances(earnings);
  const forfeitedAmount = pendingAmount + availableAmount;
  const sentences = [
    openAmount > 0 && t("deletion.payoutOpen", { amount: formatAmount(openAmount) }),
    forfeitedAmount > 0 && t("deletion.forfeited", { amount: formatAmount(forfeitedAmount) }),
  ].filter(Boolean);
  return sentences.length > 0 && <Banner tone="warning" message={sentences.join(" ")} />;
}
