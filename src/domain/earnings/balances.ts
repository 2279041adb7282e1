import type { Centavos } from "@/domain/money";

import type { Earnings, Payout } from "./records";

export const OPEN_PAYOUT_STATUSES: readonly Payout["status"][] = ["requested", "processing"];

/** A partition of the commissions that are not void. */
export interface Balances {
  pendingAmount: Centavos;
  availableAmount: Centavos;
  /** Requested, and neither sent nor rejected yet. */
  openAmount: Centavos;
  paidAmount: Centavos;
}

export function sumByStatus<Status>(
  records: readonly { status: Status; amount: Centavos }[],
  statuses: readonly NoInfer<Status>[],
): Centavos {
  return records.reduce(
    (total, { status, amount }) => (statuses.includes(status) ? total + amount : total),
    0,
  );
}

export function computeBalances({ commissions, payouts }: Earnings): Balances {
  const openAmount = sumByStatus(payouts, OPEN_PAYOUT_STATUSES);
  const paidAmount = sumByStatus(payouts, ["sent"]);
  return {
    pendingAmount: sumByStatus(commissions, ["pending"]),
    availableAmount: sumByStatus(commissions, ["available", "paid"]) - openAmount - paidAmount,
    openAmount,
    paidAmount,
  };
}
