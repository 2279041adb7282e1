import type { Centavos } from "@/domain/money";

import { parseDate } from "./parse-date";
import type { RowReader } from "./row-reader";
import { STATUS_VOCABULARY, createVocabulary } from "./vocabulary";

type PaidState = "paid" | "unpaid" | "partial";

const ANSWER_VOCABULARY = createVocabulary({
  paid: "Yes, y, true, oo, opo, ok, okay, ok na",
  unpaid: "No, n, false, pending, due, overdue, to pay",
});
const PARTIAL_PATTERN = /partial|half|kalahati|kulang|\bbal(?:ance)?\b/i;
const UNPAID_PATTERN = /^(?:[✗✘❌☐]|(?:not|unpaid|hindi|di|wala)\b)/i;
const CHECK_MARK_PATTERN = /^(?:[✓✔✅☑√]|\/$)/;
/** Captures what follows the word, as in "Paid via GCash", "Paid on 1/5" or "Paid 500". */
const PAID_PATTERN =
  /^(?:fully )?(?:paid|settled|bayad na|nabayaran na)\b\W*(?:on |last |noong )?(.*)/i;

function isDate(row: RowReader, text: string): boolean {
  // A plain number would be read as a serial number.
  const format = { ...row.format, dateOrder: "month-first", yearRule: "nearest" } as const;
  return /[-/a-z]/i.test(text) && parseDate(text, format).ok;
}

function parsePaidState(row: RowReader, cell: string): PaidState | undefined {
  if (PARTIAL_PATTERN.test(cell)) return "partial";
  if (UNPAID_PATTERN.test(cell)) return "unpaid";
  const remark = PAID_PATTERN.exec(cell)?.[1]?.replace(")", "");
  if (remark !== undefined) return /\d/.test(remark) && !isDate(row, remark) ? "partial" : "paid";
  const isPaid = CHECK_MARK_PATTERN.test(cell) || STATUS_VOCABULARY.findValue(cell) === "paid";
  return isPaid ? "paid" : undefined;
}

/** A sheet without a column for it says "Paid" in the remarks. */
function isPaidInNotes(row: RowReader): boolean {
  if (row.hasColumn("status") || row.hasColumn("paid") || row.hasColumn("remaining")) return false;
  const notes = row.getCell("notes");
  // "Paid by Kuya" and "Paid via GCash" may describe how a bill is always paid.
  const remark = PAID_PATTERN.exec(notes)?.[1]
    ?.replace(/\b(?:na|po)\b/gi, "")
    .trim();
  return parsePaidState(row, notes) === "paid" && (!remark || isDate(row, remark));
}

/** Returns what is still to pay of `amount`, from the status, the balance or the amount paid. */
export function readUnpaidAmount(row: RowReader, amount: Centavos): Centavos {
  const paidCell = row.getCell("paid");
  const paidState = parsePaidState(row, paidCell) ?? ANSWER_VOCABULARY.findValue(paidCell);
  const status = parsePaidState(row, row.getCell("status"));
  const isOverpaid =
    /^\D*[-−(]/.test(row.getCell("remaining")) && (row.findAmount("paid") ?? 0) > amount;
  if (paidState === "paid" || status === "paid" || isOverpaid || isPaidInNotes(row)) return 0;

  const remainingAmount = row.readAmount("remaining");
  if (remainingAmount !== undefined) return remainingAmount;
  // A checkbox is exported as 1.
  if (paidCell === "1" || isDate(row, paidCell))
    return status === "partial" ? row.rejectCell("status", "ambiguous_payment") : 0;
  if (/\d/.test(paidCell) && !paidState) return Math.max(0, amount - row.readAmount("paid")!);
  if (paidCell && paidState !== "unpaid") row.rejectCell("paid", "ambiguous_payment");
  if (status === "partial" && !row.getCell("priorInstallmentCount"))
    row.rejectCell("status", "ambiguous_payment");
  return amount;
}
