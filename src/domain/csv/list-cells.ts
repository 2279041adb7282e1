import { z } from "zod";

import { LIMITS } from "@/domain/limits";
import { parseAmount } from "@/domain/parse-amount";
import { type TermChange, obligationSchema } from "@/domain/schemas/obligation";
import { type Payment, paymentSchema } from "@/domain/schemas/payment";

import { formatPesos } from "./write-csv";

// Interest and card minimums depend on the date of each row, so an export carries the rows.

export type HistoryEntry = Pick<Payment, "paidOn" | "kind" | "amount" | "reason">;

const ENTRY_SEPARATOR = " / ";
/** Keeps a cell of the longest entries within Excel's limit of 32,767 characters. */
const ENTRIES_PER_CELL = 600;
const HISTORY_ENTRY_PATTERN = /^(\S+) (payment|waiver|charge) (\S+)(?: (\S+))?$/;
const TERM_CHANGE_PATTERN = /^due (\d+)(?: amount (\S+))?(?: rate (\S+))?$/;

const { shape: paymentShape } = paymentSchema;

function parseCentavos(text: string): number {
  const result = parseAmount(text);
  return result.ok ? result.centavos : NaN;
}

export function countHistoryCells(entryCount: number): number {
  return Math.ceil(entryCount / ENTRIES_PER_CELL);
}

/** Returns as many cells as `entries` need, such as `2027-01-05 payment 1000.00 / …`. */
export function formatHistory(entries: readonly HistoryEntry[]): string[] {
  const texts = entries.map(
    ({ paidOn, kind, amount, reason }) =>
      `${paidOn} ${kind} ${formatPesos(amount)}${reason ? ` ${reason}` : ""}`,
  );
  return Array.from({ length: countHistoryCells(texts.length) }, (_, index) =>
    texts.slice(index * ENTRIES_PER_CELL, (index + 1) * ENTRIES_PER_CELL).join(ENTRY_SEPARATOR),
  );
}

const historySchema = z.array(
  z.object({
    paidOn: paymentShape.paidOn,
    kind: paymentShape.kind,
    amount: paymentShape.amount,
    reason: paymentShape.reason,
  }),
);

/** Returns undefined when any entry of `cell` is invalid. */
export function parseHistory(cell: string): HistoryEntry[] | undefined {
  const entries = cell.split(ENTRY_SEPARATOR).map((text) => {
    const [, paidOn, kind, amount = "", reason] = HISTORY_ENTRY_PATTERN.exec(text) ?? [];
    return { paidOn, kind, amount: parseCentavos(amount), reason };
  });
  return entries.every(({ kind }) => kind) ? historySchema.safeParse(entries).data : undefined;
}

/** Returns a cell such as `due 4 amount 1500.00 / due 9 rate 2.5`, counting dues from 1. */
export function formatTermChanges(termChanges: readonly TermChange[]): string {
  return termChanges
    .map(({ fromIndex, amount, interestRatePct }) =>
      [
        `due ${fromIndex + 1}`,
        amount && `amount ${formatPesos(amount)}`,
        interestRatePct && `rate ${interestRatePct}`,
      ]
        .filter(Boolean)
        .join(" "),
    )
    .join(ENTRY_SEPARATOR);
}

/** Returns undefined when any entry of `cell` is invalid. */
export function parseTermChanges(cell: string): TermChange[] | undefined {
  const entries = cell.split(ENTRY_SEPARATOR, LIMITS.termChangeCount + 1).map((text) => {
    const [, dueNumber, amount, rate] = TERM_CHANGE_PATTERN.exec(text) ?? [];
    return {
      fromIndex: Number(dueNumber) - 1,
      ...(amount && { amount: parseCentavos(amount) }),
      ...(rate && { interestRatePct: Number(rate) }),
    };
  });
  return obligationSchema.shape.termChanges
    .safeParse(entries)
    .data?.sort((left, right) => left.fromIndex - right.fromIndex);
}
