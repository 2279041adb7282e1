import type { CalendarDate } from "@/domain/calendar-date";
import { compareStrings } from "@/domain/compare-strings";
import { listDues } from "@/domain/ledger/list-dues";
import { compareRows, listEffectiveRows } from "@/domain/ledger/rows";
import type { Ledger, LedgerRow, LedgerTerms } from "@/domain/ledger/types";
import type { Centavos } from "@/domain/money";

/** Keeps the text short enough for a chat message. */
const MAXIMUM_DATED_LINE_COUNT = 100;

export interface StatementLine {
  kind: "opening" | "broughtForward" | "bill" | "interest" | "charge" | "payment" | "waiver";
  date?: CalendarDate;
  /** Negative for a credit. */
  amount: Centavos;
}

type DatedLine = Required<StatementLine>;

function toRowLine({ kind, paidOn: date, amount }: LedgerRow): DatedLine {
  if (kind === "charge") return { kind, date, amount };
  return { kind: kind === "waiver" ? kind : "payment", date, amount: -amount };
}

/** Lists a bill's dues, charges included, up to the last one that its balance counts. */
function listBillLines(
  terms: LedgerTerms,
  { dueRuns, nextDue }: Ledger,
  today: CalendarDate,
): DatedLine[] {
  const filter = nextDue ? { throughDate: nextDue.date > today ? nextDue.date : today } : {};
  return listDues(terms, dueRuns, filter).map(({ date, amount }) => ({
    kind: "bill",
    date,
    amount,
  }));
}

/** Lists debits and credits, oldest first. They add up to `remainingAmount` − `overpaidAmount`. */
export function listStatementLines(
  terms: LedgerTerms,
  rows: readonly LedgerRow[],
  ledger: Ledger,
  today: CalendarDate,
): StatementLine[] {
  const isBill = terms.type === "recurring";
  const computedLines: DatedLine[] = isBill
    ? listBillLines(terms, ledger, today)
    : ledger.interestRows.map(({ paidOn, amount }) => ({ kind: "interest", date: paidOn, amount }));
  const storedLines = listEffectiveRows(rows)
    .filter((row) => !isBill || row.kind !== "charge")
    .sort(compareRows)
    .map(toRowLine);
  const datedLines = computedLines
    .concat(storedLines)
    .sort((left, right) => compareStrings(left.date, right.date));

  const foldedLines = datedLines.splice(0, datedLines.length - MAXIMUM_DATED_LINE_COUNT);
  if (isBill && foldedLines.length === 0) return datedLines;
  const amount = foldedLines.reduce(
    (sum, line) => sum + line.amount,
    isBill ? 0 : terms.startBalance,
  );
  return [{ kind: foldedLines.length > 0 ? "broughtForward" : "opening", amount }, ...datedLines];
}
