import { type ReactElement, memo } from "react";

import { useTranslation } from "react-i18next";

import { ListRow } from "@/components/ui/list-row";
import { useAccount } from "@/data/hooks/use-account";
import type { CalendarDate } from "@/domain/calendar-date";
import type { HistoryEntry } from "@/domain/payments/history";
import type { Obligation } from "@/domain/schemas/obligation";
import { describeEntry } from "@/features/obligation-detail/lib/describe-entry";
import { showEntrySheet } from "@/features/obligation-detail/lib/show-entry-sheet";
import { ReceiptThumbnail } from "@/features/receipts/components/receipt-thumbnail";

interface HistoryRowProps {
  entry: HistoryEntry;
  obligation: Obligation;
  today: CalendarDate;
}

export const HistoryRow = memo(function HistoryRow({
  entry,
  obligation,
  today,
}: HistoryRowProps): ReactElement {
  // Subscribes the memoised row to a change of language.
  useTranslation();
  const { store, userId } = useAccount();
  const context = { obligation, userId, today };
  const rowProps = { ...describeEntry(entry, context), testID: "history-row" };
  if (entry.type !== "stored") return <ListRow {...rowProps} />;
  return (
    <ListRow
      {...rowProps}
      onPress={() => showEntrySheet(store, entry, context)}
      accessory={entry.receipt && <ReceiptThumbnail receipt={entry.receipt} />}
      note={entry.row.note}
    />
  );
});
