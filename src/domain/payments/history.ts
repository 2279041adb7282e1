import type { CalendarDate } from "@/domain/calendar-date";
import { listInterestRows } from "@/domain/ledger/interest-rows";
import { collectVoidedIds, compareSameDayRows } from "@/domain/ledger/rows";
import { getRegularInstallment } from "@/domain/ledger/terms";
import type { InterestRow, LedgerTerms } from "@/domain/ledger/types";
import type { Centavos } from "@/domain/money";
import type { Payment } from "@/domain/schemas/payment";
import type { Receipt } from "@/domain/schemas/receipt";
import { createLazyDateSort } from "@/domain/sort-by-date";

import { createReceiptLookup } from "./receipt-lookup";
import { getCorrectionId } from "./row-ids";

export const HISTORY_PAGE_SIZE = 500;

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

type DatedEntry = StoredEntry | InterestEntry;
export type HistoryEntry = DatedEntry | PriorEntry;

export interface HistoryModel {
  entryCount: number;
  /** Lists the newest `count` entries, newest first. */
  listEntries: (count: number) => HistoryEntry[];
}

function listStoredEntries(
  payments: readonly Payment[],
  receipts: readonly Receipt[],
): DatedEntry[] {
  const findReceipt = createReceiptLookup(receipts);
  const voidedIds = collectVoidedIds(payments);
  let storedIds: ReadonlySet<string> | undefined;
  const entries: StoredEntry[] = [];
  payments.forEach((row) => {
    if (row.kind === "void") return;
    let state: StoredEntry["state"] = "effective";
    if (voidedIds?.has(row.id)) {
      if (row.reason === "statement") return;
      storedIds ??= new Set(payments.map(({ id }) => id));
      state = storedIds.has(getCorrectionId(row.id)) ? "corrected" : "undone";
    }
    const receipt = state === "corrected" ? undefined : findReceipt(row.id);
    entries.push({ type: "stored", row, state, receipt });
  });
  return entries;
}

function listPriorEntries(terms: LedgerTerms): PriorEntry[] {
  const installmentCount = terms.type === "installment" ? terms.priorInstallmentCount : 0;
  if (!installmentCount) return [];
  const amount = installmentCount * getRegularInstallment(terms);
  return [{ type: "prior", row: { id: "prior/0", amount, installmentCount } }];
}

/** Collects stored and computed rows, without voids and replaced statement adjustments. */
export function buildHistoryModel(
  terms: LedgerTerms,
  { payments, receipts }: { payments: readonly Payment[]; receipts: readonly Receipt[] },
  today: CalendarDate,
): HistoryModel {
  const interestEntries = listInterestRows(terms, payments, today).map((row): InterestEntry => ({
    type: "interest",
    row: { ...row, id: `interest/${row.dueIndex}` },
  }));
  const datedEntries = listStoredEntries(payments, receipts).concat(interestEntries);
  const priorEntries = listPriorEntries(terms);
  const listDatedEntries: HistoryModel["listEntries"] = createLazyDateSort(
    datedEntries,
    ({ row }) => row.paidOn,
    (left, right) => compareSameDayRows(right.row, left.row),
    "descending",
  );
  return {
    entryCount: datedEntries.length + priorEntries.length,
    listEntries: (count) =>
      listDatedEntries(count).concat(count > datedEntries.length ? priorEntries : []),
  };
}
