import { type ReactElement, memo } from "react";

import { useTranslation } from "react-i18next";

import { ListRow } from "@/components/ui/list-row";
import { useAccount } from "@/data/hooks/use-account";
import type { CalendarDate } from "@/domain/calendar-date";
import type { ScheduledDue } from "@/domain/ledger/list-dues";
import { formatAmount } from "@/domain/money";
import { canRecordRow } from "@/domain/payments/permissions";
import type { Obligation } from "@/domain/schemas/obligation";
import { formatRelativeDue, formatWeekdayDate } from "@/lib/format-date";
import { openPaymentForm } from "@/lib/navigation";

interface ScheduleRowProps {
  due: ScheduledDue;
  obligation: Obligation;
  today: CalendarDate;
}

/** An unpaid due. For someone who may pay, it opens Record payment on everything up to that due. */
export const ScheduleRow = memo(function ScheduleRow({
  due: { index, date, amount, unpaidAmount },
  obligation,
  today,
}: ScheduleRowProps): ReactElement {
  const { t } = useTranslation("obligationDetail");
  const { userId } = useAccount();
  const { id, type, installmentCount = 1, priorInstallmentCount = 0 } = obligation;
  const isLate = date < today;
  const subtitleParts = [
    type === "installment" &&
      t("schedule.installment", {
        number: priorInstallmentCount + index + 1,
        total: installmentCount,
      }),
    unpaidAmount < amount && t("schedule.partlyPaid", { amount: formatAmount(amount) }),
  ];
  return (
    <ListRow
      testID="schedule-row"
      icon="calendar-outline"
      tone={isLate ? "danger" : "accent"}
      title={formatWeekdayDate(date, today)}
      subtitle={subtitleParts.filter(Boolean).join(" · ")}
      value={formatAmount(unpaidAmount)}
      detail={isLate ? formatRelativeDue(date, today) : undefined}
      detailColor="danger"
      onPress={
        canRecordRow(obligation, userId, "payment") ? () => openPaymentForm(id, date) : undefined
      }
    />
  );
});
