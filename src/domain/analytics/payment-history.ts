import { type CalendarMonth, getMonth } from "@/domain/calendar-date";
import { groupBy } from "@/domain/group-by";
import { listEffectiveRows } from "@/domain/ledger/rows";
import type { ObligationItem } from "@/domain/ledger/summary";
import type { Centavos } from "@/domain/money";
import { createReceiptLookup } from "@/domain/payments/receipt-lookup";
import type { Obligation } from "@/domain/schemas/obligation";
import type { Payment } from "@/domain/schemas/payment";
import type { Receipt } from "@/domain/schemas/receipt";

import type { HistoryLookup } from "./account-view";
import { isOutgoingPayment } from "./outgoing-payment";

export interface PaymentEntry {
  payment: Payment;
  obligation: Obligation;
  receipt: Receipt | undefined;
}

export interface MonthHeading {
  month: CalendarMonth;
  /** What the user paid, among the entries under this heading. */
  paidAmount: Centavos;
}

/** Lists the payments in effect on all of `items`, by anyone, newest first. */
export function listPaymentEntries(
  items: readonly ObligationItem[],
  getHistory: HistoryLookup,
): PaymentEntry[] {
  const entries: PaymentEntry[] = [];
  items.forEach(({ obligation }) => {
    const { payments, receipts } = getHistory(obligation.id);
    const findReceipt = receipts.length > 0 ? createReceiptLookup(receipts) : undefined;
    listEffectiveRows(payments).forEach((payment) => {
      if (payment.kind === "payment")
        entries.push({ payment, obligation, receipt: findReceipt?.(payment.id) });
    });
  });
  // Sorting each day separately takes far fewer comparisons than sorting all entries.
  const entriesByDate = groupBy(entries, ({ payment }) => payment.paidOn);
  const dates = [...entriesByDate.keys()].sort().reverse();
  return dates.flatMap((date) =>
    entriesByDate
      .get(date)!
      .sort((left, right) => right.payment.createdAt - left.payment.createdAt),
  );
}

/** Inserts a heading before each month of the sorted `entries`. */
export function insertMonthHeadings(
  entries: readonly PaymentEntry[],
  userId: string,
): (MonthHeading | PaymentEntry)[] {
  const rows: (MonthHeading | PaymentEntry)[] = [];
  let heading: MonthHeading | undefined;
  entries.forEach((entry) => {
    const { payment, obligation } = entry;
    const month = getMonth(payment.paidOn);
    if (heading?.month !== month) rows.push((heading = { month, paidAmount: 0 }));
    if (isOutgoingPayment(payment, obligation, userId)) heading.paidAmount += payment.amount;
    rows.push(entry);
  });
  return rows;
}
