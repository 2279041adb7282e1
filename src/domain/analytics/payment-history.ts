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

/** It repeats the fields by which entries are sorted, since stored rows are scattered in memory. */
export interface PaymentEntry extends Pick<Payment, "paidOn" | "createdAt"> {
  payment: Payment;
  obligation: Obligation;
  receipt: Receipt | undefined;
  /** What the payment adds to its month's `paidAmount`. */
  outgoingAmount: Centavos;
  /** The entry's index before sorting. In that order, consecutive payments are adjacent in memory. */
  storageIndex: number;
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
  userId: string,
): PaymentEntry[] {
  const entries: PaymentEntry[] = [];
  // Each stored row has its own copy of its date; comparing one shared string stays in the CPU cache.
  const internDate = memoize((date: CalendarDate) => date);
  items.forEach(({ obligation }) => {
    const { payments, receipts } = getHistory(obligation.id);
    const findReceipt = createReceiptLookup(receipts);
    listEffectiveRows(payments).forEach((payment) => {
      if (payment.kind !== "payment") return;
      entries.push({
        payment,
        obligation,
        receipt: findReceipt(payment.id),
        paidOn: internDate(payment.paidOn),
        createdAt: payment.createdAt,
        outgoingAmount: isOutgoingPayment(payment, obligation, userId) ? payment.amount : 0,
        storageIndex: entries.length,
      });
    });
  });
  return sortByDate(
    entries,
    (entry) => entry.paidOn,
    (left, right) => right.createdAt - left.createdAt,
    { dateOrder: "descending" },
  );
}

/** Inserts a heading before each month of the sorted `entries`. */
export function insertMonthHeadings(
  entries: readonly PaymentEntry[],
): (MonthHeading | PaymentEntry)[] {
  const rows: (MonthHeading | PaymentEntry)[] = [];
  let heading: MonthHeading | undefined;
  entries.forEach((entry) => {
    // A date sorts after its own month, so only one of an earlier month sorts before the heading's.
    if (!heading || entry.paidOn < heading.month)
      rows.push((heading = { month: getMonth(entry.paidOn), paidAmount: 0 }));
    heading.paidAmount += entry.outgoingAmount;
    rows.push(entry);
  });
  return rows;
}
