import { type ReactElement, useMemo } from "react";

import { useTranslation } from "react-i18next";

import { showSaveError } from "@/components/feedback/overlays";
import { DateTimeBox } from "@/components/form/date-time-field";
import { Field } from "@/components/form/field";
import { ListScreen } from "@/components/layout/list-screen";
import { LoadingState } from "@/components/layout/screen-states";
import { AppText } from "@/components/ui/app-text";
import { ListRow } from "@/components/ui/list-row";
import { PillGroup } from "@/components/ui/pills";
import { Section } from "@/components/ui/section";
import { SwitchRow } from "@/components/ui/switch-row";
import { updatePreferences } from "@/data/commands/update-preferences";
import { useAccount, useAccountState, useToday } from "@/data/hooks/use-account";
import { toLocalDateTime } from "@/domain/calendar-date";
import { compareFireTimes } from "@/domain/reminders/due-alerts";
import type { Preferences } from "@/domain/schemas/user-profile";
import { PermissionStatus } from "@/features/reminders/components/permission-status";
import { QuietHoursSetting } from "@/features/reminders/components/quiet-hours-setting";
import { useReconcilerState } from "@/features/reminders/hooks/use-reconciler-state";
import { listLeadOptions } from "@/features/reminders/lib/reminder-form";
import { formatDateTime } from "@/lib/format-date";
import { openObligation } from "@/lib/navigation";
import type { NotificationRequest } from "@/services/notifications/notification-scheduler";

function ReminderPreferences(): ReactElement {
  const { t } = useTranslation("reminders", { keyPrefix: "settings" });
  const { store } = useAccount();
  const profile = useAccountState((state) => state.profile);
  const savePreferences = (preferences: Partial<Preferences>): void =>
    void updatePreferences(store, preferences).catch(showSaveError);

  return (
    <>
      <Field label={t("time")}>
        <DateTimeBox
          mode="time"
          label={t("time")}
          value={profile.reminderTime}
          onChange={(reminderTime) => reminderTime && savePreferences({ reminderTime })}
        />
      </Field>
      <Field label={t("leadDays")} hint={t("defaultsHint")}>
        <PillGroup
          label={t("leadDays")}
          options={listLeadOptions()}
          value={profile.reminderLeadDays}
          onChange={(reminderLeadDays) => savePreferences({ reminderLeadDays })}
        />
      </Field>
      <Section title={t("alerts")}>
        <SwitchRow
          icon="eye-off-outline"
          title={t("hideAmounts")}
          subtitle={t("hideAmountsHint")}
          value={profile.hideAlertAmounts}
          onChange={(hideAlertAmounts) => savePreferences({ hideAlertAmounts })}
        />
        <QuietHoursSetting
          value={profile.quietHours}
          onChange={(quietHours) => savePreferences({ quietHours })}
        />
      </Section>
    </>
  );
}

function UpcomingAlertRow({ request }: { request: NotificationRequest }): ReactElement {
  const today = useToday();
  const { obligationId, kind } = request.subject;
  return (
    <ListRow
      testID="upcoming-alert"
      icon={kind === "summary" ? "albums-outline" : "alarm-outline"}
      title={request.title}
      subtitle={request.body}
      footer={
        <AppText variant="captionStrong" color="accent">
          {formatDateTime(toLocalDateTime(request.fireAt), today)}
        </AppText>
      }
      onPress={obligationId ? () => openObligation(obligationId) : undefined}
    />
  );
}

export function ReminderSettingsScreen(): ReactElement {
  const { t } = useTranslation("reminders");
  const plannedRequests = useReconcilerState((state) => state.plannedRequests);
  const requests = useMemo(
    () => plannedRequests?.slice().sort(compareFireTimes),
    [plannedRequests],
  );
  const emptyRow = (
    <ListRow
      icon="alarm-outline"
      title={t("settings.noUpcomingTitle")}
      subtitle={t("settings.noUpcomingMessage")}
    />
  );
  return (
    <ListScreen
      title={t("title")}
      header={
        <>
          <PermissionStatus />
          <ReminderPreferences />
          <Section title={t("settings.upcoming")} />
        </>
      }
      items={requests ?? []}
      getKey={(request) => request.id}
      renderRow={(request) => <UpcomingAlertRow request={request} />}
      emptyState={requests ? emptyRow : <LoadingState />}
    />
  );
}
