import type { CalendarDate } from "@/domain/calendar-date";

import { computeLedger } from "./compute-ledger";
import type { LedgerRow, LedgerTerms } from "./types";

/**
 * Returns the date on which a credit of `payoffAmount` leaves exactly zero. It is after `today` only
 * when a row from a device in a later time zone has posted interest, which an earlier credit would cancel.
 */
export function getPayoffDate(
  terms: LedgerTerms,
  rows: readonly LedgerRow[],
  today: CalendarDate,
): CalendarDate {
  if (!rows.some((row) => row.paidOn > today)) return today;
  const interestDate = computeLedger(terms, rows, today).interestRows.at(-1)?.paidOn ?? today;
  return interestDate > today ? interestDate : today;
}
