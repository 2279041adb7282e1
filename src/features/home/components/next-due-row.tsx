import { type ReactElement, memo } from "react";

import { useTranslation } from "react-i18next";

import {
  STATUS_APPEARANCE,
  getObligationIcon,
} from "@/components/obligations/obligation-appearance";
import { ListRow } from "@/components/ui/list-row";
import { useAccount } from "@/data/hooks/use-account";
import { getAccessRole } from "@/domain/access";
import { type CalendarDate, addDays } from "@/domain/calendar-date";
import { listDues } from "@/domain/ledger/list-dues";
import type { ObligationItem } from "@/domain/ledger/summary";
import { formatAmount } from "@/domain/money";
import { describeObligation, getDisplayStatus } from "@/lib/describe-obligation";
import { formatRelativeDue } from "@/lib/format-date";
import { openObligation, openPaymentForm } from "@/lib/navigation";

/** An obligation's next due, or all its arrears. Pressing it opens Record payment on that amount. */
export const NextDueRow = memo(function NextDueRow({
  item,
  today,
}: {
  item: ObligationItem;
  today: CalendarDate;
}): ReactElement | null {
  // Subscribes the memoised row to language changes.
  useTranslation();
  const account = useAccount();
  const { obligation, summary } = item;
  const { nextDue, dueRuns, overdueAmount } = summary;
  if (!nextDue) return null;

  const status = getDisplayStatus(summary, today);
  const openDue = (): void => {
    if (getAccessRole(obligation, account.userId) === "viewer")
      return openObligation(obligation.id);
    const lastOverdue = listDues(obligation, dueRuns, {
      throughDate: addDays(today, -1),
      isUnpaidOnly: true,
    }).at(-1);
    openPaymentForm(obligation.id, (lastOverdue ?? nextDue).date);
  };
  return (
    <ListRow
      testID="next-due-row"
      icon={getObligationIcon(obligation)}
      tone={STATUS_APPEARANCE[status].tone}
      title={obligation.name}
      subtitle={describeObligation(item, account.userId)}
      value={formatAmount(overdueAmount || nextDue.amount)}
      detail={formatRelativeDue(nextDue.date, today)}
      detailColor={status === "active" ? undefined : STATUS_APPEARANCE[status].color}
      onPress={openDue}
    />
  );
});
