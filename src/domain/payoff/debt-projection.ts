import { type CalendarDate, addDays } from "@/domain/calendar-date";
import { computeLedger } from "@/domain/ledger/compute-ledger";
import { BASE_LEAD_DAYS, priceDue } from "@/domain/ledger/interest-accrual";
import { listDues, sumUnpaidThrough } from "@/domain/ledger/list-dues";
import { getPayoffDate } from "@/domain/ledger/payoff-date";
import type { ObligationItem } from "@/domain/ledger/summary";
import { getDueSchedule } from "@/domain/ledger/terms";
import type { LedgerRow } from "@/domain/ledger/types";
import type { Centavos } from "@/domain/money";
import { countDatesThrough } from "@/domain/schedule";

export type PlannedPayment = Pick<LedgerRow, "paidOn" | "amount">;

/** One debt's future under a plan. The plan advances it month by month. */
export abstract class DebtProjection {
  /** At most one per date, ascending. */
  readonly payments: PlannedPayment[] = [];
  balance: Centavos;

  /** Starts by paying on `today` whatever is due up to it. */
  constructor(
    readonly item: ObligationItem,
    protected readonly today: CalendarDate,
  ) {
    this.balance = item.summary.payoffAmount;
    this.addPayment(today, sumUnpaidThrough(item.obligation, item.summary.dueRuns, today));
  }

  /** Pays, each on its date, the dues after `today` up to `date` that earlier calls left. */
  abstract payDuesThrough(date: CalendarDate): void;

  /** Pays up to `amount` beyond the dues so far, on or after `earliestDate`. Returns the amount used. */
  abstract payExtra(amount: Centavos, earliestDate: CalendarDate): Centavos;

  protected addPayment(paidOn: CalendarDate, requestedAmount: Centavos): Centavos {
    const amount = Math.min(requestedAmount, this.balance);
    const lastPayment = this.payments[this.payments.length - 1];
    if (lastPayment?.paidOn === paidOn) lastPayment.amount += amount;
    else if (amount > 0) this.payments.push({ paidOn, amount });
    this.balance -= amount;
    return amount;
  }
}

/** A one-time debt, card or installment plan: paying early shortens it and saves nothing. */
export class FixedDebtProjection extends DebtProjection {
  private readonly dues = listDues(this.item.obligation, this.item.summary.dueRuns, {
    fromDate: this.today,
    isUnpaidOnly: true,
  }).filter((due) => due.date > this.today);
  private dueIndex = 0;

  payDuesThrough(date: CalendarDate): void {
    for (
      let due = this.dues[this.dueIndex];
      due && due.date <= date;
      due = this.dues[++this.dueIndex]
    )
      this.addPayment(due.date, due.unpaidAmount);
  }

  payExtra(amount: Centavos, earliestDate: CalendarDate): Centavos {
    const lastDate = this.payments.at(-1)?.paidOn ?? earliestDate;
    return this.addPayment(lastDate > earliestDate ? lastDate : earliestDate, amount);
  }
}

/** A monthly-interest loan. */
export class InterestDebtProjection extends DebtProjection {
  private readonly schedule = getDueSchedule(this.item.obligation)!;
  private dueIndex = countDatesThrough(this.schedule, this.today);
  /** Undefined while a recorded row can still affect the next due. */
  private baseAmount: Centavos | undefined;

  constructor(
    item: ObligationItem,
    today: CalendarDate,
    private readonly rows: readonly LedgerRow[],
  ) {
    super(item, getPayoffDate(item.obligation, rows, today));
  }

  payDuesThrough(date: CalendarDate): void {
    for (
      let dueDate = this.schedule.getDate(this.dueIndex);
      dueDate <= date && this.balance > 0;
      dueDate = this.schedule.getDate(++this.dueIndex)
    ) {
      this.addPayment(dueDate, this.postInterest(dueDate));
    }
  }

  /** Pays only on a due date: a payment between two dues would cover the next instead of adding to it. */
  payExtra(amount: Centavos, earliestDate: CalendarDate): Centavos {
    const dueDate = this.dueIndex > 0 ? this.schedule.getDate(this.dueIndex - 1) : "";
    return dueDate >= earliestDate ? this.addPayment(dueDate, amount) : 0;
  }

  /** Adds the interest of the due on `dueDate` to the balance, and returns that due's unpaid amount. */
  private postInterest(dueDate: CalendarDate): Centavos {
    const { obligation } = this.item;
    if (this.baseAmount === undefined) {
      // Earlier rows can cover this due or lower its base, so the ledger itself prices it.
      const plannedRows = this.payments.map((payment) => ({
        ...payment,
        id: "",
        createdAt: Number.MAX_SAFE_INTEGER,
      }));
      const ledger = computeLedger(obligation, [...this.rows, ...plannedRows], dueDate);
      this.balance = ledger.payoffAmount;
      const baseDate = addDays(dueDate, -BASE_LEAD_DAYS);
      const hasPendingRow = this.rows.some(
        ({ kind, paidOn }) => paidOn > (kind === "charge" ? baseDate : dueDate),
      );
      if (!hasPendingRow) this.baseAmount = ledger.interestBaseAmount;
      return sumUnpaidThrough(obligation, ledger.dueRuns, dueDate);
    }
    this.baseAmount = Math.min(this.balance, this.baseAmount);
    const isMature = obligation.endDate !== undefined && dueDate >= obligation.endDate;
    const { interestAmount, dueAmount } = priceDue(
      obligation,
      this.dueIndex,
      isMature,
      this.baseAmount,
    );
    this.balance += interestAmount;
    return dueAmount;
  }
}
