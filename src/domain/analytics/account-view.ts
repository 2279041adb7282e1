import type { CalendarDate } from "@/domain/calendar-date";
import type { ObligationItem } from "@/domain/ledger/summary";
import type { BudgetEntry } from "@/domain/schemas/budget-entry";
import type { Payment } from "@/domain/schemas/payment";
import type { Receipt } from "@/domain/schemas/receipt";

/** The part of the account's state that the screen models read. */
export interface AccountView {
  userId: string;
  today: CalendarDate;
  items: readonly ObligationItem[];
  budgetEntries: readonly BudgetEntry[];
}

export type HistoryLookup = (obligationId: string) => {
  payments: readonly Payment[];
  receipts: readonly Receipt[];
};
