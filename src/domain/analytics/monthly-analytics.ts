import { type EntryTotals, sumEntries } from "@/domain/budget/monthly-budget";
import { type CalendarMonth, getMonth, getMonthEnd } from "@/domain/calendar-date";
import { listEffectiveRows } from "@/domain/ledger/rows";
import type { Centavos } from "@/domain/money";
import type { Category } from "@/domain/schemas/obligation";

import type { AccountView, HistoryLookup } from "./account-view";
import { type DebtPoint, buildDebtSeries } from "./debt-series";
import { type DueEntry, groupUnpaidDues, listOwnPayables, sumDueEntries } from "./due-entries";
import { listMonthsThrough } from "./months";
import { isOutgoingPayment } from "./outgoing-payment";

const CASH_FLOW_MONTH_COUNT = 6;
const DEBT_MONTH_COUNT = 12;

export interface CashFlow extends EntryTotals {
  month: CalendarMonth;
  paidAmount: Centavos;
}

export interface Outflow {
  category: Category | "living_expenses";
  amount: Centavos;
}

export interface MonthlyAnalytics extends CashFlow {
  /** The month's unpaid dues. Arrears belong to the current month, so a past month has none. */
  dues: DueEntry[];
  dueAmount: Centavos;
  /** `incomeAmount` − `expenseAmount` − `paidAmount` − `dueAmount`. May be negative. */
  leftAmount: Centavos;
  /** Sums to `expenseAmount` + `paidAmount`; largest first. */
  outflows: Outflow[];
  /** The months up to and including `month`, oldest first. */
  cashFlows: CashFlow[];
  debtSeries: DebtPoint[];
}

function listMonthDues({ items, userId, today }: AccountView, month: CalendarMonth): DueEntry[] {
  if (month < getMonth(today)) return [];
  return groupUnpaidDues(listOwnPayables(items, userId), {
    fromDate: month === getMonth(today) ? undefined : `${month}-01`,
    throughDate: getMonthEnd(month),
  });
}

export function buildMonthlyAnalytics(
  account: AccountView,
  getHistory: HistoryLookup,
  month: CalendarMonth,
): MonthlyAnalytics {
  const { items, budgetEntries, userId, today } = account;
  const cashFlows = listMonthsThrough(month, CASH_FLOW_MONTH_COUNT).map((flowMonth) => ({
    month: flowMonth,
    ...sumEntries(budgetEntries, flowMonth),
    paidAmount: 0,
  }));
  const flowsByMonth = new Map(cashFlows.map((flow) => [flow.month, flow]));
  const selectedFlow = flowsByMonth.get(month)!;
  const outflowAmounts = new Map<Outflow["category"], Centavos>();
  if (selectedFlow.expenseAmount > 0)
    outflowAmounts.set("living_expenses", selectedFlow.expenseAmount);

  items.forEach(({ obligation }) => {
    const { id, category } = obligation;
    listEffectiveRows(getHistory(id).payments).forEach((row) => {
      const flow = flowsByMonth.get(getMonth(row.paidOn));
      if (!flow || !isOutgoingPayment(row, obligation, userId)) return;
      flow.paidAmount += row.amount;
      if (flow === selectedFlow)
        outflowAmounts.set(category, (outflowAmounts.get(category) ?? 0) + row.amount);
    });
  });

  const { incomeAmount, expenseAmount, paidAmount } = selectedFlow;
  const dues = listMonthDues(account, month);
  const dueAmount = sumDueEntries(dues);
  const lastDebtMonth = month < getMonth(today) ? month : getMonth(today);
  const debtMonths = listMonthsThrough(lastDebtMonth, DEBT_MONTH_COUNT);
  return {
    ...selectedFlow,
    dues,
    dueAmount,
    leftAmount: incomeAmount - expenseAmount - paidAmount - dueAmount,
    outflows: Array.from(outflowAmounts, ([category, amount]) => ({ category, amount })).sort(
      (left, right) => right.amount - left.amount,
    ),
    cashFlows,
    debtSeries: buildDebtSeries(account, getHistory, debtMonths),
  };
}
