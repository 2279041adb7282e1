import type { ReactElement } from "react";

import { useTranslation } from "react-i18next";

import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import { ValueLine } from "@/components/ui/value-line";
import { useAccountState, useToday } from "@/data/hooks/use-account";
import { toLocalDateTime } from "@/domain/calendar-date";
import type { ObligationItem } from "@/domain/ledger/summary";
import type { ReminderRule } from "@/domain/reminders/series";
import { hasUnpaidDue } from "@/domain/reminders/unpaid-dues";
import { useNextAlerts } from "@/features/reminders/hooks/use-next-alerts";
import { formatTime, formatWeekdayDate } from "@/lib/format-date";

const PREVIEW_ALERT_COUNT = 3;

interface AlertPreviewProps {
  rule: ReminderRule | undefined;
  item: ObligationItem;
}

export function AlertPreview({ rule, item }: AlertPreviewProps): ReactElement {
  const { t } = useTranslation("reminders");
  const today = useToday();
  const quietHours = useAccountState((state) => state.profile.quietHours);
  const alertTimes = useNextAlerts(rule, item, PREVIEW_ALERT_COUNT).map(({ fireAt }) =>
    toLocalDateTime(fireAt),
  );
  const getNote = (): string | undefined => {
    if (rule?.active === false) return t("form.previewPaused");
    if (!hasUnpaidDue(item)) return t("form.previewSettled");
    if (alertTimes.length === 0) return t("form.previewEmpty");
    return quietHours && t("form.quietHoursNote", { time: formatTime(quietHours.end) });
  };
  const note = getNote();

  return (
    <Card testID="alert-preview">
      <AppText variant="label" color="muted" role="heading" aria-level={2}>
        {t("form.preview")}
      </AppText>
      {alertTimes.map((alertTime) => (
        <ValueLine
          key={alertTime}
          label={formatWeekdayDate(alertTime.slice(0, 10), today, "weekdays")}
          value={formatTime(alertTime.slice(11))}
        />
      ))}
      {!!note && (
        <AppText variant="footnote" color="muted">
          {note}
        </AppText>
      )}
    </Card>
  );
}
