import type { Obligation } from "@/domain/schemas/obligation";
import type { Payment } from "@/domain/schemas/payment";

/** Returns whether the effective `row` counts towards what `userId` paid in its month. */
export function isOutgoingPayment(row: Payment, obligation: Obligation, userId: string): boolean {
  return (
    row.kind === "payment" &&
    row.recordedBy === userId &&
    obligation.balanceType !== "receivable" &&
    !obligation.archived
  );
}
