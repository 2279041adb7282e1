import type { CalendarDate } from "@/domain/calendar-date";
import type { Centavos } from "@/domain/money";
import { type Schedule, countDatesThrough, findIndexOnOrAfter } from "@/domain/schedule";

import { appendDues, findFirstUnpaidRun, sumUnpaidDues } from "./due-runs";
import type { RowTotals } from "./rows";
import { allocateStatementDues } from "./statement-dues";
import {
  countOpenInstallments,
  countSupportedDues,
  getBillAmount,
  getRegularInstallment,
} from "./terms";
import type { Balance, DueRun, LedgerRow, LedgerTerms } from "./types";

interface DuePlan {
  schedule: Schedule;
  dueCount: number;
  getAmount: (dueIndex: number) => Centavos;
  /** The indexes at which `getAmount` may differ from the previous due's. */
  changeIndexes: number[];
}

/** Adds each charge to its due, then covers the dues oldest first with `creditAmount`. */
function allocateDues(
  plan: DuePlan,
  rows: readonly LedgerRow[],
  creditAmount: Centavos,
): { dueRuns: DueRun[]; excessAmount: Centavos } {
  const chargesByIndex = new Map<number, Centavos>();
  const boundaries = plan.changeIndexes.concat(plan.dueCount);
  rows.forEach((row) => {
    if (row.kind !== "charge") return;
    const index = Math.min(findIndexOnOrAfter(plan.schedule, row.paidOn), plan.dueCount - 1);
    chargesByIndex.set(index, (chargesByIndex.get(index) ?? 0) + row.amount);
    boundaries.push(index, index + 1);
  });

  const dueRuns: DueRun[] = [];
  let excessAmount = creditAmount;
  let startIndex = 0;
  for (const endIndex of boundaries.sort((left, right) => left - right)) {
    if (endIndex <= startIndex || endIndex > plan.dueCount) continue;
    const count = endIndex - startIndex;
    const amount = plan.getAmount(startIndex) + (chargesByIndex.get(startIndex) ?? 0);
    const coveredCount = amount === 0 ? count : Math.min(count, Math.floor(excessAmount / amount));
    excessAmount -= coveredCount * amount;
    appendDues(dueRuns, coveredCount, amount, 0);
    if (coveredCount < count) {
      appendDues(dueRuns, 1, amount, amount - excessAmount);
      appendDues(dueRuns, count - coveredCount - 1, amount, amount);
      excessAmount = 0;
    }
    startIndex = endIndex;
  }
  return { dueRuns, excessAmount };
}

/** Computes a `one_time` or `installment` debt. A one-time debt is a plan of one installment. */
export function computeDebtBalance(
  terms: LedgerTerms,
  schedule: Schedule | null,
  rows: readonly LedgerRow[],
  totals: RowTotals,
): Balance {
  const isInstallment = terms.type === "installment";
  const dueCount = isInstallment ? countOpenInstallments(terms) : 1;
  const regularAmount = isInstallment ? getRegularInstallment(terms) : 0;
  const lastAmount = terms.startBalance - regularAmount * (dueCount - 1);
  const debitAmount = terms.startBalance + totals.chargeAmount;
  const remainingAmount = Math.max(0, debitAmount - totals.creditAmount);

  let dueRuns: DueRun[] = [];
  if (schedule && !isInstallment && terms.statement) {
    dueRuns = allocateStatementDues(terms.statement, schedule, rows, remainingAmount);
  } else if (schedule) {
    const getAmount = (dueIndex: number): Centavos =>
      dueIndex === dueCount - 1 ? lastAmount : regularAmount;
    const plan = { schedule, dueCount, getAmount, changeIndexes: [dueCount - 1] };
    dueRuns = allocateDues(plan, rows, totals.creditAmount).dueRuns;
  }
  return {
    remainingAmount,
    overpaidAmount: Math.max(0, totals.creditAmount - debitAmount),
    totalAmount: debitAmount + regularAmount * (terms.priorInstallmentCount ?? 0),
    dueRuns,
  };
}

/** Computes a `recurring` bill, whose balance is what is due so far or else its next unpaid due. */
export function computeBillBalance(
  terms: LedgerTerms,
  schedule: Schedule,
  rows: readonly LedgerRow[],
  totals: RowTotals,
  today: CalendarDate,
): Balance {
  const plan: DuePlan = {
    schedule,
    dueCount: terms.endDate
      ? countDatesThrough(schedule, terms.endDate)
      : countSupportedDues(schedule),
    getAmount: (dueIndex) => getBillAmount(terms, dueIndex),
    changeIndexes: terms.termChanges?.map((change) => change.fromIndex) ?? [],
  };
  const { dueRuns, excessAmount } = allocateDues(plan, rows, totals.creditAmount);
  const nextDueIndex = findFirstUnpaidRun(dueRuns)?.firstIndex ?? 0;
  const endIndex = Math.max(countDatesThrough(schedule, today), nextDueIndex + 1);
  return {
    remainingAmount: sumUnpaidDues(dueRuns, endIndex),
    overpaidAmount: excessAmount,
    totalAmount: sumUnpaidDues(dueRuns, endIndex, "amount"),
    dueRuns,
  };
}
