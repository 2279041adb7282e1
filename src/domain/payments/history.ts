import type { CalendarDate } from "@/domain/calendar-date";
import { computeLedger } from "@/domain/ledger/compute-ledger";
import { collectVoidedIds, compareRows, sortRows } from "@/domain/ledger/rows";
import { getRegularInstallment } from "@/domain/ledger/terms";
import type { InterestRow, LedgerTerms } from "@/domain/ledger/types";
import type { Centavos } from "@/domain/money";
import type { Payment } from "@/domain/schemas/payment";
import type { Receipt } from "@/domain/schemas/receipt";

import { createReceiptLookup } from "./receipt-lookup";
import { getCorrectionId } from "./row-ids";

export interface StoredEntry {
  type: "stored";
  row: Payment;
  state: "effective" | "undone" | "corrected";
  receipt: Receipt | undefined;
}

interface InterestEntry {
  type: "interest";
  row: InterestRow & { id: string };
}

/** The installments that were paid before the debt was entered. */
interface PriorEntry {
  type: "prior";
  row: { id: string; amount: Centavos; installmentCount: number };
}

export type HistoryEntry = StoredEntry | InterestEntry | PriorEntry;

/** Returns one entry per row of `sortedRows` that the history shows, in the same order. */
function listStoredEntries(
  sortedRows: readonly Payment[],
  receipts: readonly Receipt[],
): StoredEntry[] {
  const findReceipt = createReceiptLookup(receipts);
  const voidedIds = collectVoidedIds(sortedRows);
  let storedIds: ReadonlySet<string> | undefined;
  const entries: StoredEntry[] = [];
  sortedRows.forEach((row) => {
    if (row.kind === "void") return;
    let state: StoredEntry["state"] = "effective";
    if (voidedIds?.has(row.id)) {
      if (row.reason === "statement") return;
      storedIds ??= new Set(sortedRows.map(({ id }) => id));
      state = storedIds.has(getCorrectionId(row.id)) ? "corrected" : "undone";
    }
    const receipt = state === "corrected" ? undefined : findReceipt(row.id);
    entries.push({ type: "stored", row, state, receipt });
  });
  return entries;
}

/** Merges two lists that are in ledger order into one in the reverse order. */
function mergeNewestFirst(
  storedEntries: readonly StoredEntry[],
  interestEntries: readonly InterestEntry[],
): HistoryEntry[] {
  const entries: HistoryEntry[] = [];
  let interestIndex = 0;
  storedEntries.forEach((entry) => {
    for (
      let next;
      (next = interestEntries[interestIndex]) && compareRows(next.row, entry.row) < 0;
      interestIndex++
    )
      entries.push(next);
    entries.push(entry);
  });
  return entries.concat(interestEntries.slice(interestIndex)).reverse();
}

/** Lists stored and computed rows, newest first, without voids and replaced statement adjustments. */
export function listHistoryEntries(
  terms: LedgerTerms,
  { payments, receipts }: { payments: readonly Payment[]; receipts: readonly Receipt[] },
  today: CalendarDate,
): HistoryEntry[] {
  const sortedRows = sortRows(payments);
  const interestEntries = computeLedger(terms, sortedRows, today).interestRows.map(
    (row): InterestEntry => ({ type: "interest", row: { ...row, id: `interest/${row.dueIndex}` } }),
  );
  const entries = mergeNewestFirst(listStoredEntries(sortedRows, receipts), interestEntries);
  const installmentCount = terms.type === "installment" ? terms.priorInstallmentCount : 0;
  if (installmentCount) {
    const amount = installmentCount * getRegularInstallment(terms);
    entries.push({ type: "prior", row: { id: "prior/0", amount, installmentCount } });
  }
  return entries;
}
