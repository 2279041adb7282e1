import type { CalendarDate } from "@/domain/calendar-date";
import type { Payment } from "@/domain/schemas/payment";

// Two offline devices that perform the same action derive the same id, and sync keeps one row.

const CORRECTION_SUFFIX = /_c(\d+)$/;

/** Returns the id of the first row in the chain of corrections that `rowId` belongs to. */
export function getOriginalRowId(rowId: string): string {
  return rowId.includes("_c") ? rowId.replace(CORRECTION_SUFFIX, "") : rowId;
}

/** Returns the id of the row that corrects `rowId`. */
export function getCorrectionId(rowId: string): string {
  const correctionCount = Number(CORRECTION_SUFFIX.exec(rowId)?.[1] ?? 0);
  return `${getOriginalRowId(rowId)}_c${correctionCount + 1}`;
}

/** Returns the id of the fee or bill difference that is recorded with payment `paymentId`. */
export function getDifferenceId(paymentId: string): string {
  return `${paymentId}_x`;
}

/** Returns the id of a row that moves a balance between an ended bill and its successor. */
export function getTransferId(successorId: string, kind: Payment["kind"]): string {
  return `${successorId}-transfer-${kind}`;
}

export function getVoidId(rowId: string): string {
  return `${rowId}_v`;
}

/** Returns the first id for `reason` and its due or statement `date` that `storedRows` does not use. */
export function getPeriodRowId(
  reason: "skip" | "statement" | "close",
  obligationId: string,
  date: CalendarDate | undefined,
  storedRows: readonly Payment[],
): string {
  const prefix = `${reason}_${obligationId}_${date ?? "undated"}_`;
  const storedIds = new Set(storedRows.map((row) => row.id));
  let sequenceNumber = 0;
  while (storedIds.has(prefix + sequenceNumber)) sequenceNumber++;
  return prefix + sequenceNumber;
}

/** Returns the last correction of row `rowId`, or that row itself when it has none. */
export function findLatestCorrection(
  storedRows: readonly Payment[],
  rowId: string,
): Payment | undefined {
  const row = storedRows.find(({ id }) => id === rowId);
  return row && (findLatestCorrection(storedRows, getCorrectionId(rowId)) ?? row);
}
