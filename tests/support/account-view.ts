import { summarizeObligation } from "@/domain/ledger/summary";

export const USER_ID = "user";

/** Returns the inputs of the screen models for plain records. */
export function buildAccountView({
  obligations = [],
  payments = [],
  receipts = [],
  budgetEntries = [],
  today = "2027-01-07",
}) {
  const getHistory = (id) => ({
    payments: payments.filter((row) => row.obligationId === id),
    receipts: receipts.filter((receipt) => receipt.obligationId === id),
  });
  const items = obligations.map((obligation) => ({
    obligation,
    summary: summarizeObligation(obligation, getHistory(obligation.id).payments, today, USER_ID),
  }));
  return { userId: USER_ID, today, items, budgetEntries, getHistory };
}
