import type { ReactNode } from "react";

import { router } from "expo-router";

import { useTranslation } from "react-i18next";

import { Section } from "@/components/ui/section";
import { useToday } from "@/data/hooks/use-account";
import { listDues } from "@/domain/ledger/list-dues";
import type { ObligationItem } from "@/domain/ledger/summary";

import { ScheduleRow } from "./schedule-row";

const PREVIEW_ROW_COUNT = 3;

/** The next unpaid dues. A single one is already on the due card. */
export function ScheduleSection({
  item: { obligation, summary },
}: {
  item: ObligationItem;
}): ReactNode {
  const { t } = useTranslation("obligationDetail");
  const today = useToday();
  const dues = listDues(obligation, summary.dueRuns, {
    isUnpaidOnly: true,
    limit: PREVIEW_ROW_COUNT + 1,
  });
  if (dues.length < 2 || obligation.archived) return null;
  const showAllAction = {
    label: t("schedule.showAll"),
    onPress: () =>
      router.navigate({ pathname: "/debt-schedule", params: { obligationId: obligation.id } }),
  };
  return (
    <Section
      title={t("schedule.title")}
      action={dues.length > PREVIEW_ROW_COUNT ? showAllAction : undefined}
    >
      {dues.slice(0, PREVIEW_ROW_COUNT).map((due) => (
        <ScheduleRow key={due.index} due={due} obligation={obligation} today={today} />
      ))}
    </Section>
  );
}
