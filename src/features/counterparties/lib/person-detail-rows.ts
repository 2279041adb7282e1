import type { HistoryLookup } from "@/domain/analytics/account-view";
import {
  type PaymentEntry,
  buildPaymentHistory,
  listPaymentRows,
} from "@/domain/analytics/payment-history";
import type { CalendarMonth } from "@/domain/calendar-date";
import { type Person, sortPersonItems } from "@/domain/counterparties/people";
import type { ObligationItem } from "@/domain/ledger/summary";

/** `key` is unique among the rows of one `type`. */
export type PersonDetailRow = { key: string } & (
  | { type: "obligationsHeading" | "historyPlaceholder" }
  | { type: "obligation"; item: ObligationItem }
  | { type: "monthHeading"; month: CalendarMonth }
  | { type: "payment"; entry: PaymentEntry }
);

/** Lists the person's obligations, then their payments. `getHistory` is undefined while loading. */
export function listPersonDetailRows(
  person: Person,
  getHistory: HistoryLookup | undefined,
  userId: string,
): PersonDetailRow[] {
  const rows: PersonDetailRow[] = [{ type: "obligationsHeading", key: "" }];
  sortPersonItems(person).forEach((item) =>
    rows.push({ type: "obligation", key: item.obligation.id, item }),
  );
  const paymentRows = getHistory
    ? listPaymentRows(buildPaymentHistory(person.items, getHistory, userId))
    : [];
  if (paymentRows.length === 0) rows.push({ type: "historyPlaceholder", key: "" });
  paymentRows.forEach((entry) =>
    rows.push(
      "month" in entry
        ? { type: "monthHeading", key: entry.month, month: entry.month }
        : { type: "payment", key: entry.payment.id, entry },
    ),
  );
  return rows;
}
