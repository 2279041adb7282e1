import { type ReactElement, useMemo } from "react";

import { useTranslation } from "react-i18next";

import { showSheet } from "@/components/feedback/overlays";
import { Screen } from "@/components/layout/screen";
import { CATEGORY_ICONS } from "@/components/obligations/obligation-appearance";
import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import { ListRow } from "@/components/ui/list-row";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Section } from "@/components/ui/section";
import { Column } from "@/components/ui/stack";
import { type CategoryProgress, buildProgress } from "@/domain/analytics/progress";
import { formatAmount } from "@/domain/money";
import { AccountEmptyState } from "@/features/analytics/components/account-empty-state";
import { HeroFigure } from "@/features/analytics/components/hero-figure";
import { ProgressBreakdown } from "@/features/analytics/components/progress-breakdown";
import { useAccountView } from "@/features/analytics/hooks/use-account-view";
import { toPercent } from "@/lib/describe-obligation";
import { openAddForm } from "@/lib/navigation";

function CategoryRow({ figures }: { figures: CategoryProgress }): ReactElement {
  const { t } = useTranslation(["analytics", "common"]);
  const title = t(`common:categories.${figures.category}`);
  return (
    <ListRow
      icon={CATEGORY_ICONS[figures.category]}
      tone={figures.remainingAmount === 0 ? "success" : "accent"}
      title={title}
      subtitle={t("progress.paidAmount", { amount: formatAmount(figures.paidAmount) })}
      value={formatAmount(figures.remainingAmount)}
      detail={t("progress.percentDone", { percent: toPercent(figures.progress) })}
      footer={<ProgressBar progress={figures.progress} />}
      onPress={() => showSheet({ title, content: <ProgressBreakdown figures={figures} /> })}
    />
  );
}

export function ProgressScreen(): ReactElement {
  const { t } = useTranslation(["analytics", "common"]);
  const account = useAccountView();
  const { overall, categories } = useMemo(() => buildProgress(account), [account]);

  if (categories.length === 0)
    return (
      <Screen title={t("titles.progress")}>
        <AccountEmptyState
          title={t("progress.emptyTitle")}
          message={t("progress.emptyMessage")}
          action={{ label: t("common:addDebt"), onPress: openAddForm }}
        />
      </Screen>
    );

  return (
    <Screen title={t("titles.progress")}>
      <Column gap="md">
        <Card variant="hero">
          <HeroFigure
            label={t("progress.remaining")}
            amount={overall.remainingAmount}
            testID="progress-remaining"
          />
          <ProgressBar progress={overall.progress} isOnHero />
          <AppText variant="footnote" color="onHeroMuted">
            {t("progress.summary", {
              percent: toPercent(overall.progress),
              amount: formatAmount(overall.totalAmount),
            })}
          </AppText>
        </Card>
        <ProgressBreakdown figures={overall} />
      </Column>
      <Section title={t("progress.byCategory")} testID="progress-categories">
        {categories.map((figures) => (
          <CategoryRow key={figures.category} figures={figures} />
        ))}
      </Section>
      <AppText variant="caption" color="muted">
        {t("progress.note")}
      </AppText>
    </Screen>
  );
}
