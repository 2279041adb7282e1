import type { ReactElement } from "react";

import { router } from "expo-router";

import { useTranslation } from "react-i18next";

import { LoadingState } from "@/components/layout/screen-states";
import { ListRow } from "@/components/ui/list-row";
import { Section } from "@/components/ui/section";
import { useToday } from "@/data/hooks/use-account";
import { formatCount } from "@/domain/money";
import type { Obligation } from "@/domain/schemas/obligation";
import { useHistoryModel } from "@/features/obligation-detail/hooks/use-history-model";
import { useTransitionValue } from "@/lib/use-transition-value";

import { HistoryRow } from "./history-row";

const PREVIEW_ROW_COUNT = 8;

/** The latest rows. The whole history is a virtualised list on its own screen. */
export function HistorySection({ obligation }: { obligation: Obligation }): ReactElement {
  const { t } = useTranslation("obligationDetail");
  const today = useToday();
  const { value, error } = useHistoryModel(obligation);
  const model = useTransitionValue(value);
  const entryCount = model?.entryCount ?? 0;
  const showAllAction = {
    label: t("history.showAll", { total: formatCount(entryCount) }),
    onPress: () =>
      router.navigate({ pathname: "/debt-history", params: { obligationId: obligation.id } }),
  };
  return (
    <Section
      title={t("history.title")}
      action={entryCount > PREVIEW_ROW_COUNT ? showAllAction : undefined}
      testID="history"
    >
      {!model && <LoadingState error={error} />}
      {model?.entryCount === 0 && (
        <ListRow
          icon="time-outline"
          title={t("history.emptyTitle")}
          subtitle={t("history.emptyMessage")}
        />
      )}
      {model?.listEntries(PREVIEW_ROW_COUNT).map((entry) => (
        <HistoryRow key={entry.row.id} entry={entry} obligation={obligation} today={today} />
      ))}
    </Section>
  );
}
