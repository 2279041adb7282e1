import { type ReactElement, useMemo } from "react";

import { useTranslation } from "react-i18next";

import { ListScreen } from "@/components/layout/list-screen";
import { EmptyState } from "@/components/layout/screen-states";
import { Banner } from "@/components/ui/banner";
import { useToday } from "@/data/hooks/use-account";
import { addMonths } from "@/domain/calendar-date";
import { findFinalDueDate, listDues } from "@/domain/ledger/list-dues";
import type { ObligationItem } from "@/domain/ledger/summary";
import { ItemLoader } from "@/features/obligation-detail/components/item-loader";
import { ScheduleRow } from "@/features/obligation-detail/components/schedule-row";

/** How far ahead the dues are listed when they never end. */
const OPEN_ENDED_MONTH_COUNT = 60;

function ScheduleList({ item: { obligation, summary } }: { item: ObligationItem }): ReactElement {
  const { t } = useTranslation("obligationDetail");
  const today = useToday();
  const dues = useMemo(() => {
    const throughDate =
      findFinalDueDate(obligation, summary.dueRuns) ?? addMonths(today, OPEN_ENDED_MONTH_COUNT);
    return listDues(obligation, summary.dueRuns, { isUnpaidOnly: true, throughDate });
  }, [obligation, summary, today]);
  const assumption =
    obligation.type === "monthly_interest"
      ? t("schedule.interestAssumption")
      : obligation.statement && t("schedule.cardAssumption");
  return (
    <ListScreen
      eyebrow={t("schedule.title")}
      title={obligation.name}
      header={!!assumption && <Banner message={assumption} />}
      items={dues}
      getKey={(due) => String(due.index)}
      renderRow={(due) => <ScheduleRow due={due} obligation={obligation} today={today} />}
      emptyState={<EmptyState title={t("schedule.empty")} />}
    />
  );
}

export function ObligationScheduleScreen({
  obligationId,
}: {
  obligationId?: string;
}): ReactElement {
  return (
    <ItemLoader obligationId={obligationId}>{(item) => <ScheduleList item={item} />}</ItemLoader>
  );
}
