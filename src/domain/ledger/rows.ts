import { compareStrings } from "@/domain/compare-strings";
import type { Centavos } from "@/domain/money";

import type { LedgerRow } from "./types";

export interface RowTotals {
  chargeAmount: Centavos;
  /** Payments and waivers. */
  creditAmount: Centavos;
  paidAmount: Centavos;
}

/** Returns the rows that are neither voids nor voided, in their input order. */
export function listEffectiveRows<Row extends LedgerRow>(rows: readonly Row[]): readonly Row[] {
  const voids = rows.filter((row) => row.kind === "void");
  if (voids.length === 0) return rows;
  const voidedIds = new Set(voids.map((row) => row.voidedPaymentId));
  return rows.filter((row) => row.kind !== "void" && !voidedIds.has(row.id));
}

/** Ledger order: by `paidOn`, charges before credits, then by creation. */
export function compareRows(left: LedgerRow, right: LedgerRow): number {
  if (left.paidOn !== right.paidOn) return left.paidOn < right.paidOn ? -1 : 1;
  return (
    Number(right.kind === "charge") - Number(left.kind === "charge") ||
    (left.createdAt ?? 0) - (right.createdAt ?? 0) ||
    compareStrings(left.id, right.id)
  );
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
