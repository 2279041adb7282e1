import type { CalendarDate } from "@/domain/calendar-date";
import type { LedgerTerms } from "@/domain/ledger/types";
import { LIMITS } from "@/domain/limits";
import { type Centavos, scaleAmount } from "@/domain/money";

import { type HistoryEntry, parseHistory } from "./list-cells";
import { readUnpaidAmount } from "./read-paid-state";
import type { RowReader } from "./row-reader";
import type { AmountKind } from "./table-context";

export type ScheduleTerms = Omit<LedgerTerms, "startBalance">;
type BalanceTerms = Pick<
  LedgerTerms,
  "startBalance" | "installmentCount" | "priorInstallmentCount"
>;

/** The fraction of an installment that a lender's rounding may add to a balance. */
const ROUNDING_TOLERANCE = 0.01;

/** A row of Siloy's export has the original terms and their history; any other, today's state. */
export function hasOriginalTerms(row: RowReader): boolean {
  return row.hasColumn("history") && row.getCell("amount") !== "";
}

function readOpenAmount(row: RowReader, amount: Centavos): Centavos {
  const unpaidAmount = readUnpaidAmount(row, amount);
  if (unpaidAmount > 0) return unpaidAmount;
  // Beside a reduced balance, "Paid" may refer to the latest payment and not to the whole debt.
  const remainingAmount = row.findAmount("remaining");
  if (remainingAmount && remainingAmount < amount)
    row.rejectCell(row.getCell("status") ? "status" : "paid", "ambiguous_payment");
  return row.rejectCell(row.getCell("name") ? "name" : "payee", "already_paid");
}

/** `amount` is the whole plan, so the amount paid and the count paid each imply the other. */
function readPlanFromTotal(
  row: RowReader,
  amount: Centavos,
  installmentCount: number,
  priorCount: number | undefined,
): BalanceTerms {
  const unpaidAmount = readOpenAmount(row, amount);
  const paidAmount = Math.max(0, amount - unpaidAmount);
  const paidCount = priorCount ?? Math.floor((paidAmount * installmentCount) / amount);
  const isBalanceStated = paidAmount > 0 || row.getCell("remaining") !== "";
  const startBalance = isBalanceStated
    ? unpaidAmount
    : scaleAmount(amount, installmentCount - paidCount, installmentCount);
  return { startBalance, priorInstallmentCount: paidCount };
}

/** The installments include any interest, so their sum takes precedence over `amount`. */
function readPlanFromPayment(
  row: RowReader,
  amount: Centavos,
  paymentAmount: Centavos,
  { installmentCount: statedCount, priorInstallmentCount }: ScheduleTerms,
): BalanceTerms {
  const { startBalance } = statedCount
    ? readPlanFromTotal(row, paymentAmount * statedCount, statedCount, priorInstallmentCount)
    : { startBalance: readOpenAmount(row, amount) };
  const openCount = Math.max(1, Math.ceil(startBalance / paymentAmount - ROUNDING_TOLERANCE));
  const installmentCount = Math.max(openCount, statedCount ?? 0);
  if (installmentCount > LIMITS.installmentCount)
    row.rejectCell("scheduledPayment", "too_many_installments", {
      maximum: LIMITS.installmentCount,
    });
  return { startBalance, installmentCount, priorInstallmentCount: installmentCount - openCount };
}

/** A bill keeps its amount for later periods, so a difference applies to its first due. */
function readBillHistory(row: RowReader, amount: Centavos, dueDate: CalendarDate): HistoryEntry[] {
  const { today } = row.format;
  const difference = readUnpaidAmount(row, amount) - amount;
  if (difference >= amount) row.rejectCell("remaining", "balance_exceeds_amount");
  if (difference > 0) return [{ kind: "charge", amount: difference, paidOn: dueDate }];
  const paidOn = dueDate < today ? dueDate : today;
  return difference < 0 ? [{ kind: "payment", amount: -difference, paidOn }] : [];
}

export function readBalance(
  row: RowReader,
  schedule: ScheduleTerms,
  amountKind: AmountKind | undefined,
): BalanceTerms & { history: HistoryEntry[] } {
  const { type, dueDate, installmentCount, priorInstallmentCount } = schedule;
  const paymentAmount = row.readAmount("scheduledPayment");
  const amount =
    (type === "recurring" && !row.getCell("amount") ? paymentAmount : row.readAmount("amount")) ??
    row.readAmount("remaining") ??
    (type === "monthly_interest" ? undefined : paymentAmount) ??
    row.rejectCell("amount", "missing_value");
  if (amount === 0 && (row.getCell("amount") || type === "recurring"))
    row.rejectCell("amount", "amount_not_positive");
  if (hasOriginalTerms(row)) {
    const history = row
      .listCells("history")
      .flatMap((cell) => parseHistory(cell) ?? row.rejectCell("history", "invalid_value"));
    return { startBalance: amount, history };
  }

  if (type === "recurring" && dueDate)
    return { startBalance: amount, history: readBillHistory(row, amount, dueDate) };
  if (type === "installment" && paymentAmount)
    return { ...readPlanFromPayment(row, amount, paymentAmount, schedule), history: [] };
  if (installmentCount && row.getCell("amount")) {
    const plan = readPlanFromTotal(row, amount, installmentCount, priorInstallmentCount);
    return { ...plan, history: [] };
  }
  const startBalance = readOpenAmount(row, amount);
  // Interest can raise a loan above its principal. Any other amount is then not the whole debt.
  if (startBalance > amount && type === "one_time" && !schedule.statement && amountKind !== "total")
    row.rejectCell("remaining", "balance_exceeds_amount");
  return { startBalance, history: [] };
}
