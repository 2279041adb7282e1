import { type ReactElement, memo } from "react";

import { router } from "expo-router";

import { useQueryClient } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { Screen } from "@/components/layout/screen";
import { ListRow } from "@/components/ui/list-row";
import { Section } from "@/components/ui/section";
import { computeBalances } from "@/domain/earnings/balances";
import type { ReferralProgram } from "@/domain/earnings/callables";
import type { Earnings } from "@/domain/earnings/records";
import { BalanceCard } from "@/features/earn/components/balance-card";
import { EarningsFallback } from "@/features/earn/components/earnings-fallback";
import { ProgramTerms } from "@/features/earn/components/program-terms";
import { ReferralCodeCard } from "@/features/earn/components/referral-code-card";
import { ReferralCountsSection } from "@/features/earn/components/referral-counts-section";
import { ReleasesSection } from "@/features/earn/components/releases-section";
import {
  EARN_QUERY_PREFIX,
  useEarnings,
  useReferralCounts,
  useReferralProgram,
} from "@/features/earn/hooks/use-earnings-queries";
import { useTransitionValue } from "@/lib/use-transition-value";
import type { ReferralCounts } from "@/services/earnings/earnings-gateway";

interface EarnContentProps {
  program: ReferralProgram;
  earnings: Earnings;
  counts: ReferralCounts;
}

/** Memoised, because the queries re-render its parent whenever the screen's focus changes. */
const EarnContent = memo(function EarnContent({
  program,
  earnings,
  counts,
}: EarnContentProps): ReactElement {
  const { t } = useTranslation(["earn", "premium"]);
  return (
    <>
      <ReferralCodeCard program={program} />
      <BalanceCard balances={computeBalances(earnings)} />
      <ReferralCountsSection counts={counts} />
      <ReleasesSection commissions={earnings.commissions} />
      <Section title={t("premium.title")}>
        <ListRow
          icon="sparkles-outline"
          tone="warning"
          title={t("premium:title")}
          subtitle={t("premium.summary")}
          hasChevron
          onPress={() => router.navigate("/premium")}
        />
      </Section>
      <ProgramTerms commissionAmount={program.commissionAmount} />
    </>
  );
});

function EarnLoader(): ReactElement {
  const program = useReferralProgram();
  const earnings = useEarnings();
  const counts = useReferralCounts();
  const isLoaded = program.isSuccess && earnings.isSuccess && counts.isSuccess;
  // The responses can arrive during a tap, which then interrupts this render instead of waiting.
  const shouldRender = useTransitionValue(isLoaded);
  return isLoaded && shouldRender ? (
    <EarnContent program={program.data} earnings={earnings.data} counts={counts.data} />
  ) : (
    <EarningsFallback queries={[program, earnings, counts]} />
  );
}

export const EarnScreen = memo(function EarnScreen(): ReactElement {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  return (
    <Screen
      kind="tab"
      title={t("tabs.earn")}
      onRefresh={() => queryClient.refetchQueries({ queryKey: EARN_QUERY_PREFIX })}
    >
      <EarnLoader />
    </Screen>
  );
});
