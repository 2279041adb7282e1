import { type ReactElement, memo } from "react";

import { useTranslation } from "react-i18next";

import { ListRow } from "@/components/ui/list-row";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Column, Row } from "@/components/ui/stack";
import type { CalendarDate } from "@/domain/calendar-date";
import type { ObligationItem } from "@/domain/ledger/summary";
import { formatAmount } from "@/domain/money";
import { describeObligation, getDisplayStatus } from "@/lib/describe-obligation";
import { formatDate } from "@/lib/format-date";
import { openObligation } from "@/lib/navigation";

import { STATUS_APPEARANCE, getObligationIcon } from "./obligation-appearance";
import { StatusChip } from "./status-chip";

interface ObligationRowProps {
  item: ObligationItem;
  today: CalendarDate;
  userId: string;
  onLongPress?: (item: ObligationItem) => void;
}

/** A debt or bill with its remaining amount, next due, progress and status. It opens the detail. */
export const ObligationRow = memo(function ObligationRow({
  item,
  today,
  userId,
  onLongPress,
}: ObligationRowProps): ReactElement {
  const { t } = useTranslation();
  const { obligation, summary } = item;
  const status = getDisplayStatus(summary, today);
  const undatedText = summary.remainingAmount > 0 ? t("dates.noDueDate") : undefined;
  return (
    <ListRow
      testID="obligation-row"
      icon={getObligationIcon(obligation)}
      tone={STATUS_APPEARANCE[status].tone}
      title={obligation.name}
      subtitle={describeObligation(item, userId)}
      value={formatAmount(summary.remainingAmount)}
      detail={summary.nextDue ? formatDate(summary.nextDue.date, today) : undatedText}
      onPress={() => openObligation(obligation.id)}
      onLongPress={onLongPress && (() => onLongPress(item))}
      footer={
        <Row>
          <Column isFlexible>
            <ProgressBar progress={summary.progress} />
          </Column>
          <StatusChip status={status} />
        </Row>
      }
    />
  );
});
