import { addMonths } from "@/domain/calendar-date";
import type { Centavos } from "@/domain/money";
import type { Schedule } from "@/domain/schedule";
import type { Statement } from "@/domain/schemas/obligation";

import { appendDues, countDues } from "./due-runs";
import { sortRows } from "./rows";
import { countSupportedDues } from "./terms";
import type { DueRun, LedgerRow } from "./types";

/** Returns a card's monthly minimums, whose unpaid parts total at most `remainingAmount`. */
export function allocateStatementDues(
  { issuedOn, minimumDue }: Statement,
  schedule: Schedule,
  rows: readonly LedgerRow[],
  remainingAmount: Centavos,
): DueRun[] {
  if (minimumDue === 0) return [];
  const payments = rows.filter(
    (row) => (row.kind ?? "payment") === "payment" && row.paidOn >= issuedOn,
  );

  let coveredCount = 0;
  let partialAmount = 0;
  for (const payment of sortRows(payments)) {
    let availableAmount = payment.amount;
    while (availableAmount > 0 && payment.paidOn >= addMonths(issuedOn, coveredCount)) {
      const appliedAmount = Math.min(availableAmount, minimumDue - partialAmount);
      availableAmount -= appliedAmount;
      partialAmount = (partialAmount + appliedAmount) % minimumDue;
      if (partialAmount === 0) coveredCount++;
    }
  }

  const dueRuns: DueRun[] = [];
  const maximumCount = countSupportedDues(schedule);
  const appendBoundedDues = (count: number, amount: Centavos, unpaidAmount: Centavos): void => {
    if (amount > 0)
      appendDues(dueRuns, Math.min(count, maximumCount - countDues(dueRuns)), amount, unpaidAmount);
  };
  const nextAmount = Math.min(minimumDue - partialAmount, remainingAmount);
  const laterAmount = remainingAmount - nextAmount;
  appendBoundedDues(coveredCount, minimumDue, 0);
  appendBoundedDues(1, partialAmount + nextAmount, nextAmount);
  appendBoundedDues(Math.floor(laterAmount / minimumDue), minimumDue, minimumDue);
  appendBoundedDues(1, laterAmount % minimumDue, laterAmount % minimumDue);
  return dueRuns;
}
