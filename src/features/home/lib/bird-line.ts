import type { BirdPose } from "@/components/bird/poses";
import { type CalendarDate, countDaysBetween } from "@/domain/calendar-date";
import type { ObligationItem } from "@/domain/ledger/summary";
import type { Centavos } from "@/domain/money";
import { getDisplayStatus } from "@/lib/describe-obligation";

export const BIRD_LINE_POSES = {
  overdue: "overdue",
  severalOverdue: "overdue",
  dueToday: "due_soon",
  shortfall: "overdue",
  overBudget: "overdue",
  dueSoon: "due_soon",
  onTrack: "calm",
  undated: "calm",
  settled: "payment",
} as const satisfies Record<string, BirdPose>;

/** The one fact that the bird states, with the values for its sentence. */
export interface BirdLine {
  kind: keyof typeof BIRD_LINE_POSES;
  name?: string;
  amount?: Centavos;
  date?: CalendarDate;
  count?: number;
}

interface BirdFacts {
  today: CalendarDate;
  /** The obligation with the earliest unpaid due. */
  firstItem: ObligationItem | undefined;
  overdueItems: readonly ObligationItem[];
  /** Called only when nothing is more urgent, since it examines the dues of every obligation. */
  findShortfall: () => { payday: CalendarDate; amount: Centavos } | null;
  /** Null when no income is recorded. */
  freeToSpendAmount: Centavos | null;
  owedAmount: Centavos;
}

/** Selects the most urgent fact. */
export function selectBirdLine({
  today,
  firstItem,
  overdueItems,
  findShortfall,
  freeToSpendAmount,
  owedAmount,
}: BirdFacts): BirdLine {
  const due = firstItem?.summary.nextDue && {
    name: firstItem.obligation.name,
    ...firstItem.summary.nextDue,
  };
  if (due && overdueItems.length > 0) {
    const amount = overdueItems.reduce((sum, item) => sum + item.summary.overdueAmount, 0);
    return overdueItems.length === 1
      ? { kind: "overdue", name: due.name, amount, count: countDaysBetween(due.date, today) }
      : { kind: "severalOverdue", name: due.name, amount, count: overdueItems.length };
  }
  if (due?.date === today) return { kind: "dueToday", ...due };
  const shortfall = findShortfall();
  if (shortfall) return { kind: "shortfall", amount: shortfall.amount, date: shortfall.payday };
  if (freeToSpendAmount !== null && freeToSpendAmount < 0)
    return { kind: "overBudget", amount: -freeToSpendAmount };
  if (due)
    return {
      kind: getDisplayStatus(firstItem.summary, today) === "due_soon" ? "dueSoon" : "onTrack",
      ...due,
    };
  return owedAmount > 0 ? { kind: "undated", amount: owedAmount } : { kind: "settled" };
}
