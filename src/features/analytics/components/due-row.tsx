import { type ReactElement, memo } from "react";

import { useTranslation } from "react-i18next";

import { closeSheet } from "@/components/feedback/overlays";
import { getObligationIcon } from "@/components/obligations/obligation-appearance";
import { ListRow } from "@/components/ui/list-row";
import { useAccount, useToday } from "@/data/hooks/use-account";
import { getAccessRole } from "@/domain/access";
import type { DueEntry } from "@/domain/analytics/due-entries";
import type { CalendarDate } from "@/domain/calendar-date";
import { formatAmount } from "@/domain/money";
import { showObligationActions } from "@/features/payments/lib/obligation-actions";
import { describeObligation, isDueSoon } from "@/lib/describe-obligation";
import { formatDate, formatRelativeDue } from "@/lib/format-date";
import { openObligation, openPaymentForm } from "@/lib/navigation";
import type { Tone } from "@/styles/themes";

function getDueTone({ date, status }: DueEntry, today: CalendarDate): Tone | undefined {
  if (status !== "unpaid") return status === "paid" ? "success" : undefined;
  if (date < today) return "danger";
  return isDueSoon(date, today) ? "warning" : undefined;
}

/** Opens Record payment on the due, or the detail when it is covered or the user is a viewer. */
export const DueRow = memo(function DueRow({
  due,
  testID = "scheduled-due",
}: {
  due: DueEntry;
  testID?: string;
}): ReactElement {
  const { t } = useTranslation(["analytics", "common"]);
  const account = useAccount();
  const { userId } = account;
  const today = useToday();
  const { item, date, lastDate, dueCount, status } = due;
  const { obligation } = item;
  const tone = getDueTone(due, today);
  const waivedLabelKey =
    obligation.type === "recurring" ? "calendar.markers.waived" : "calendar.forgiven";

  const openDue = (): void => {
    closeSheet();
    if (status !== "unpaid" || getAccessRole(obligation, userId) === "viewer")
      openObligation(obligation.id);
    else openPaymentForm(obligation.id, lastDate);
  };

  return (
    <ListRow
      testID={testID}
      icon={getObligationIcon(obligation)}
      tone={tone}
      title={obligation.name}
      subtitle={
        dueCount > 1
          ? t("dueGroup", { dueCount, date: formatDate(lastDate, today) })
          : describeObligation(item, userId)
      }
      value={formatAmount(due.amount)}
      detail={
        status === "unpaid"
          ? formatRelativeDue(date, today)
          : t(status === "paid" ? "common:statuses.paid" : waivedLabelKey)
      }
      detailColor={tone}
      onPress={openDue}
      onLongPress={() => showObligationActions(account, item)}
    />
  );
});
