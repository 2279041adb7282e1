import { type ReactElement, useMemo, useState } from "react";

import { useTranslation } from "react-i18next";

import { ListScreen } from "@/components/layout/list-screen";
import { EmptyState, LoadingState } from "@/components/layout/screen-states";
import { useToday } from "@/data/hooks/use-account";
import { HISTORY_PAGE_SIZE } from "@/domain/payments/history";
import type { Obligation } from "@/domain/schemas/obligation";
import { HistoryRow } from "@/features/obligation-detail/components/history-row";
import { ItemLoader } from "@/features/obligation-detail/components/item-loader";
import { useHistoryModel } from "@/features/obligation-detail/hooks/use-history-model";

function HistoryList({ obligation }: { obligation: Obligation }): ReactElement {
  const { t } = useTranslation("obligationDetail");
  const today = useToday();
  const { value: model, error } = useHistoryModel(obligation);
  const [listedCount, setListedCount] = useState(HISTORY_PAGE_SIZE);
  const entries = useMemo(() => model?.listEntries(listedCount), [model, listedCount]);
  return (
    <ListScreen
      eyebrow={t("history.title")}
      title={obligation.name}
      items={entries ?? []}
      onEndReached={() => setListedCount((entries?.length ?? 0) + HISTORY_PAGE_SIZE)}
      getKey={(entry) => entry.row.id}
      getItemType={(entry) => entry.type}
      renderRow={(entry) => <HistoryRow entry={entry} obligation={obligation} today={today} />}
      emptyState={
        entries ? (
          <EmptyState title={t("history.emptyTitle")} message={t("history.emptyMessage")} />
        ) : (
          <LoadingState error={error} />
        )
      }
    />
  );
}

export function ObligationHistoryScreen({ obligationId }: { obligationId?: string }): ReactElement {
  return (
    <ItemLoader obligationId={obligationId}>
      {({ obligation }) => <HistoryList obligation={obligation} />}
    </ItemLoader>
  );
}
