import type { ObligationItem } from "./ledger/summary";
import type { Centavos } from "./money";
import type { Obligation } from "./schemas/obligation";

export interface AccountTotals {
  /** The user's own payable obligations. */
  owedAmount: Centavos;
  /** Unpaid dues of those obligations up to the end of this month, arrears included. */
  dueThisMonthAmount: Centavos;
  /** Payments that the user recorded this month on payable obligations, shared ones included. */
  paidThisMonthAmount: Centavos;
  /** Money that the user lent. */
  receivableAmount: Centavos;
  /** Payable obligations that other users share with the user. */
  sharedOwedAmount: Centavos;
}

/** Returns whether `obligation` counts towards the totals, budget and analytics of `userId`. */
export function isOwnPayable(obligation: Obligation, userId: string): boolean {
  return (
    obligation.ownerId === userId && obligation.balanceType !== "receivable" && !obligation.archived
  );
}

export function computeTotals(items: readonly ObligationItem[], userId: string): AccountTotals {
  const totals = {
    owedAmount: 0,
    dueThisMonthAmount: 0,
    paidThisMonthAmount: 0,
    receivableAmount: 0,
    sharedOwedAmount: 0,
  };
  items.forEach(({ obligation, summary }) => {
    const isOwn = obligation.ownerId === userId;
    if (obligation.balanceType === "receivable") {
      if (isOwn) totals.receivableAmount += summary.owedAmount;
      return;
    }
    totals.paidThisMonthAmount += summary.paidThisMonthAmount;
    if (isOwn) {
      totals.owedAmount += summary.owedAmount;
      totals.dueThisMonthAmount += summary.dueThisMonthAmount;
    } else {
      totals.sharedOwedAmount += summary.owedAmount;
    }
  });
  return totals;
}
