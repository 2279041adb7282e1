import { compareByNextDue } from "@/domain/ledger/compare-items";
import type { ObligationItem, ObligationSummary } from "@/domain/ledger/summary";
import type { Due } from "@/domain/ledger/types";
import type { Centavos } from "@/domain/money";

export interface FollowUp {
  /** What would settle everything today, today's interest included. */
  balanceAmount: Centavos;
  /** The arrears with their oldest date, or else the earliest due. */
  due?: Due & {
    isOverdue: boolean;
    /** Whether all of `balanceAmount` is due on `date`. */
    isFullBalance: boolean;
  };
}

/** Returns whether `item` is money lent that is owed now. */
export function isCollectable({ obligation, summary }: ObligationItem): boolean {
  return obligation.balanceType === "receivable" && summary.owedAmount > 0;
}

/** Returns the figures of one message about the collectable obligations among `items`. */
export function buildFollowUp(items: readonly ObligationItem[]): FollowUp {
  const loans = items.filter(isCollectable).sort(compareByNextDue);
  const sumLoans = (getAmount: (summary: ObligationSummary) => Centavos): Centavos =>
    loans.reduce((sum, { summary }) => sum + getAmount(summary), 0);
  const balanceAmount = sumLoans((summary) => summary.payoffAmount);
  const date = loans[0]?.summary.nextDue?.date;
  if (!date) return { balanceAmount };

  const overdueAmount = sumLoans((summary) => summary.overdueAmount);
  const earliestAmount = sumLoans(({ nextDue }) => (nextDue?.date === date ? nextDue.amount : 0));
  return {
    balanceAmount,
    due: {
      date,
      amount: overdueAmount || earliestAmount,
      isOverdue: overdueAmount > 0,
      isFullBalance: earliestAmount === balanceAmount,
    },
  };
}
