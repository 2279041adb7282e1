import type { ReactElement, ReactNode } from "react";

import { useTranslation } from "react-i18next";

import { AppText } from "@/components/ui/app-text";
import { Card, Divider } from "@/components/ui/card";
import { Column, Row } from "@/components/ui/stack";
import { useToday } from "@/data/hooks/use-account";
import { listDues } from "@/domain/ledger/list-dues";
import type { ObligationItem } from "@/domain/ledger/summary";
import { type Centavos, formatAmount } from "@/domain/money";
import { formatDate, formatRelativeDue } from "@/lib/format-date";

const DATE_COLUMN_STYLE = { flexShrink: 1 };

interface DueLineProps {
  label: string;
  dateText: string;
  amount: Centavos;
  isOverdue?: boolean;
}

function DueLine({ label, dateText, amount, isOverdue }: DueLineProps): ReactElement {
  return (
    <Row justify="space-between" isWrapping testID={isOverdue ? "overdue-since" : "next-due"}>
      <Column gap="xs" style={DATE_COLUMN_STYLE}>
        <AppText variant="label" color={isOverdue ? "danger" : "muted"}>
          {label}
        </AppText>
        <AppText variant="bodyStrong">{dateText}</AppText>
      </Column>
      <AppText variant="heading" color={isOverdue ? "danger" : "text"}>
        {formatAmount(amount)}
      </AppText>
    </Row>
  );
}

/** Shows since when something is overdue, and the next due that is not. */
export function DueCard({ item: { obligation, summary } }: { item: ObligationItem }): ReactNode {
  const { t } = useTranslation("obligationDetail");
  const today = useToday();
  const { nextDue, overdueAmount, dueRuns } = summary;
  if (!nextDue || obligation.archived) return null;
  const [futureDue] = listDues(obligation, dueRuns, {
    fromDate: today,
    isUnpaidOnly: true,
    limit: 1,
  });
  const isOverdue = overdueAmount > 0;
  return (
    <Card>
      {isOverdue && (
        <DueLine
          isOverdue
          label={t("overdueSince")}
          dateText={`${formatDate(nextDue.date, today)} · ${formatRelativeDue(nextDue.date, today)}`}
          amount={overdueAmount}
        />
      )}
      {isOverdue && futureDue && <Divider />}
      {futureDue && (
        <DueLine
          label={t("nextDue")}
          dateText={formatRelativeDue(futureDue.date, today)}
          amount={futureDue.unpaidAmount}
        />
      )}
    </Card>
  );
}
