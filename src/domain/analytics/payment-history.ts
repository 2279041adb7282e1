import { type CalendarDate, type CalendarMonth, getMonth } from "@/domain/calendar-date";
import { listEffectiveRows } from "@/domain/ledger/rows";
import type { ObligationItem } from "@/domain/ledger/summary";
import { memoize } from "@/domain/memoize";
import type { Centavos } from "@/domain/money";
import { createReceiptLookup } from "@/domain/payments/receipt-lookup";
import type { Obligation } from "@/domain/schemas/obligation";
import type { Payment } from "@/domain/schemas/payment";
import type { Receipt } from "@/domain/schemas/receipt";
import { sortByDate } from "@/domain/sort-by-date";

import type { HistoryLookup } from "./account-view";
import { isOutgoingPayment } from "./outgoing-payment";

export interface PaymentEntry {
  payment: Payment;
  obligation: Obligation;
  receipt: Receipt | undefined;
}

/**
 * `entries` are in storage order. What is read in date order is kept in compact arrays parallel to
 * them, because visiting the stored rows in that order misses the CPU cache on each.
 */
export interface PaymentHistory {
  entries: PaymentEntry[];
  dates: CalendarDate[];
  /** What each entry adds to its month's `paidAmount`. */
  outgoingAmounts: Centavos[];
  /** The indexes of `entries`, newest first. */
  sortedIndexes: number[];
}

export interface MonthHeading {
  month: CalendarMonth;
  /** What the user paid, among the entries under this heading. */
  paidAmount: Centavos;
}

export type PaymentRow = MonthHeading | PaymentEntry;

/** Collects the payments in effect on all of `items`, by anyone. */
export function buildPaymentHistory(
  items: readonly ObligationItem[],
  getHistory: HistoryLookup,
  userId: string,
): PaymentHistory {
  const entries: PaymentEntry[] = [];
  const dates: CalendarDate[] = [];
  const outgoingAmounts: Centavos[] = [];
  const creationTimes: number[] = [];
  // Each stored row has its own copy of its date.
  const internDate = memoize((date: CalendarDate) => date);
  items.forEach(({ obligation }) => {
    const { payments, receipts } = getHistory(obligation.id);
    const findReceipt = createReceiptLookup(receipts);
    listEffectiveRows(payments).forEach((payment) => {
      if (payment.kind !== "payment") return;
      entries.push({ payment, obligation, receipt: findReceipt(payment.id) });
      dates.push(internDate(payment.paidOn));
      outgoingAmounts.push(isOutgoingPayment(payment, obligation, userId) ? payment.amount : 0);
      creationTimes.push(payment.createdAt);
    });
  });
  const sortedIndexes = sortByDate(
    entries.map((_, index) => index),
    (index) => dates[index]!,
    (left, right) => creationTimes[right]! - creationTimes[left]!,
    "descending",
  );
  return { entries, dates, outgoingAmounts, sortedIndexes };
}

/** Lists the entries newest first, each month after its heading. `matches` selects them by index. */
export function listPaymentRows(
  { entries, dates, outgoingAmounts, sortedIndexes }: PaymentHistory,
  matches?: readonly boolean[],
): PaymentRow[] {
  const rows: PaymentRow[] = [];
  let heading: MonthHeading | undefined;
  sortedIndexes.forEach((index) => {
    if (matches && !matches[index]) return;
    const date = dates[index]!;
    // A date sorts after its own month, so only one of an earlier month sorts before the heading's.
    if (!heading || date < heading.month)
      rows.push((heading = { month: getMonth(date), paidAmount: 0 }));
    heading.paidAmount += outgoingAmounts[index]!;
    rows.push(entries[index]!);
  });
  return rows;
}
