import type { ReactElement } from "react";

import { router } from "expo-router";

import { useTranslation } from "react-i18next";

import { Screen } from "@/components/layout/screen";
import { ListRow } from "@/components/ui/list-row";
import { Section } from "@/components/ui/section";
import { computeBalances } from "@/domain/earnings/balances";
import { BalanceCard } from "@/features/earn/components/balance-card";
import { EarningsFallback } from "@/features/earn/components/earnings-fallback";
import { ProgramTerms } from "@/features/earn/components/program-terms";
import { ReferralCodeCard } from "@/features/earn/components/referral-code-card";
import { ReferralCountsSection } from "@/features/earn/components/referral-counts-section";
import { ReleasesSection } from "@/features/earn/components/releases-section";
import {
  useEarnings,
  useReferralCounts,
  useReferralProgram,
} from "@/features/earn/hooks/use-earnings-queries";

export function EarnScreen(): ReactElement {
  const { t } = useTranslation(["earn", "common", "premium"]);
  const program = useReferralProgram();
  const earnings = useEarnings();
  const counts = useReferralCounts();
  const queries = [program, earnings, counts];
  return (
    <Screen
      kind="tab"
      title={t("common:tabs.earn")}
      onRefresh={() => Promise.all(queries.map((query) => query.refetch()))}
    >
      {program.isSuccess && earnings.isSuccess && counts.isSuccess ? (
        <>
          <ReferralCodeCard program={program.data} />
          <BalanceCard balances={computeBalances(earnings.data)} />
          <ReferralCountsSection counts={counts.data} />
          <ReleasesSection commissions={earnings.data.commissions} />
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
          <ProgramTerms commissionAmount={program.data.commissionAmount} />
        </>
      ) : (
        <EarningsFallback queries={queries} />
      )}
    </Screen>
  );
}
