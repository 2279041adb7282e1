import { compareStrings } from "@/domain/compare-strings";
import type { Centavos } from "@/domain/money";
import { sortByDate } from "@/domain/sort-by-date";

import type { LedgerRow } from "./types";

export interface RowTotals {
  chargeAmount: Centavos;
  /** Payments and waivers. */
  creditAmount: Centavos;
  paidAmount: Centavos;
}

/** Returns the ids that the voids among `rows` cancel, or undefined when there is no void. */
export function collectVoidedIds(
  rows: readonly LedgerRow[],
): ReadonlySet<string | undefined> | undefined {
  const voids = rows.filter((row) => row.kind === "void");
  return voids.length > 0 ? new Set(voids.map((row) => row.voidedPaymentId)) : undefined;
}

/** Returns the rows that are neither voids nor voided, in their input order. */
export function listEffectiveRows<Row extends LedgerRow>(rows: readonly Row[]): readonly Row[] {
  const voidedIds = collectVoidedIds(rows);
  return voidedIds ? rows.filter((row) => row.kind !== "void" && !voidedIds.has(row.id)) : rows;
}

/** Ledger order: by `paidOn`, charges before credits, then by creation. */
export function compareRows(left: LedgerRow, right: LedgerRow): number {
  if (left.paidOn !== right.paidOn) return left.paidOn < right.paidOn ? -1 : 1;
  return compareSameDayRows(left, right);
}

/** Ledger order of two rows with equal `paidOn`. */
export function compareSameDayRows(left: LedgerRow, right: LedgerRow): number {
  const isCharge = left.kind === "charge";
  if (isCharge !== (right.kind === "charge")) return isCharge ? -1 : 1;
  return (left.createdAt ?? 0) - (right.createdAt ?? 0) || compareStrings(left.id, right.id);
}

/** Returns `rows` in ledger order. They are usually recorded in that order, and then not copied. */
export function sortRows<Row extends LedgerRow>(rows: readonly Row[]): readonly Row[] {
  for (let index = 1; index < rows.length; index++) {
    if (compareRows(rows[index - 1]!, rows[index]!) > 0)
      return sortByDate(rows, (row) => row.paidOn, compareSameDayRows);
  }
  return rows;
}

export function sumRows(effectiveRows: readonly LedgerRow[]): RowTotals {
  let chargeAmount = 0;
  let waivedAmount = 0;
  let paidAmount = 0;
  effectiveRows.forEach(({ kind, amount }) => {
    if (kind === "charge") chargeAmount += amount;
    else if (kind === "waiver") waivedAmount += amount;
    else paidAmount += amount;
  });
  return { chargeAmount, creditAmount: paidAmount + waivedAmount, paidAmount };
}
