import { type ReactElement, useEffect, useMemo, useState } from "react";

import { useTranslation } from "react-i18next";

import { ListScreen } from "@/components/layout/list-screen";
import { EmptyState, LoadingState } from "@/components/layout/screen-states";
import { useToday } from "@/data/hooks/use-account";
import { FIRST_PAGE_ENTRY_COUNT } from "@/domain/payments/history";
import type { Obligation } from "@/domain/schemas/obligation";
import { HistoryRow } from "@/features/obligation-detail/components/history-row";
import { ItemLoader } from "@/features/obligation-detail/components/item-loader";
import { useHistoryEntries } from "@/features/obligation-detail/hooks/use-history-entries";

interface PageSentinelProps {
  visibleCount: number;
  onExtend: (visibleCount: number) => void;
}

/** Doubles `visibleCount` once the virtualised list renders the last visible row. */
function PageSentinel({ visibleCount, onExtend }: PageSentinelProps): null {
  useEffect(() => onExtend(visibleCount * 2), [visibleCount, onExtend]);
  return null;
}

function HistoryList({ obligation }: { obligation: Obligation }): ReactElement {
  const { t } = useTranslation("obligationDetail");
  const today = useToday();
  const [visibleCount, setVisibleCount] = useState(FIRST_PAGE_ENTRY_COUNT);
  const { value: entries, error } = useHistoryEntries(obligation, visibleCount);
  const visibleEntries = useMemo(
    () => entries?.slice(0, visibleCount) ?? [],
    [entries, visibleCount],
  );
  return (
    <ListScreen
      eyebrow={t("history.title")}
      title={obligation.name}
      items={visibleEntries}
      getKey={(entry) => entry.row.id}
      getItemType={(entry) => entry.type}
      renderRow={(entry) => (
        <>
          <HistoryRow entry={entry} obligation={obligation} today={today} />
          {entry === visibleEntries[visibleCount - 1] && (
            <PageSentinel visibleCount={visibleCount} onExtend={setVisibleCount} />
          )}
        </>
      )}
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
