import type { ReactElement, ReactNode } from "react";

import { router } from "expo-router";

import { useTranslation } from "react-i18next";

import { ListRow } from "@/components/ui/list-row";
import { Section } from "@/components/ui/section";
import { useAccountState, useToday } from "@/data/hooks/use-account";
import { toLocalDateTime } from "@/domain/calendar-date";
import type { ObligationItem } from "@/domain/ledger/summary";
import { getEffectiveRepeat } from "@/domain/reminders/series";
import { getAlertFigures, hasUnpaidDue } from "@/domain/reminders/unpaid-dues";
import type { Reminder } from "@/domain/schemas/reminder";
import { useNextAlerts } from "@/features/reminders/hooks/use-next-alerts";
import { formatDate, formatDateTime } from "@/lib/format-date";

function openReminderForm(params: { obligationId: string } | { reminderId: string }): void {
  router.navigate({ pathname: "/reminder-form", params });
}

function ReminderRow({
  reminder,
  item,
}: {
  reminder: Reminder;
  item: ObligationItem;
}): ReactElement {
  const { t } = useTranslation("reminders");
  const today = useToday();
  const [nextAlert] = useNextAlerts(reminder, item, 1);
  const { everyHours: hourCount = 1, leadDays, untilPaid, active, firstAt } = reminder;
  const effectiveRepeat = getEffectiveRepeat(reminder);
  const repeat =
    effectiveRepeat === "hourly_n" && hourCount === 1
      ? t("description.hourly")
      : t(`description.${effectiveRepeat}`, { hourCount });
  const describeStart = (): string => {
    if (!getAlertFigures(item).nextDue)
      return t("description.fromDate", { date: formatDate(firstAt, today) });
    return leadDays === 0 ? t("description.onDueDate") : t("description.lead", { count: leadDays });
  };

  return (
    <ListRow
      testID="reminder-row"
      icon={active ? "alarm-outline" : "notifications-off-outline"}
      title={untilPaid ? t("description.untilPaid", { repeat }) : repeat}
      subtitle={describeStart()}
      detail={
        nextAlert
          ? formatDateTime(toLocalDateTime(nextAlert.fireAt), today)
          : t(active ? "section.noAlerts" : "section.paused")
      }
      onPress={() => openReminderForm({ reminderId: reminder.id })}
    />
  );
}

/** The user's own reminders on `item`. */
export function RemindersSection({ item }: { item: ObligationItem }): ReactNode {
  const { t } = useTranslation(["reminders", "common"]);
  const obligationId = item.obligation.id;
  const reminders = useAccountState((state) => state.reminders)
    .filter((reminder) => reminder.obligationId === obligationId)
    .sort((left, right) => left.createdAt - right.createdAt);
  const canAdd = hasUnpaidDue(item);
  if (!canAdd && reminders.length === 0) return null;

  const addAction = {
    label: t("common:actions.add"),
    "aria-label": t("section.add"),
    onPress: () => openReminderForm({ obligationId }),
  };
  return (
    <Section title={t("title")} action={canAdd ? addAction : undefined} testID="reminders-section">
      {reminders.map((reminder) => (
        <ReminderRow key={reminder.id} reminder={reminder} item={item} />
      ))}
      {reminders.length === 0 && (
        <ListRow
          icon="alarm-outline"
          title={t("section.emptyTitle")}
          subtitle={t("section.emptyMessage")}
          onPress={addAction.onPress}
        />
      )}
    </Section>
  );
}
