import { DAY_MS } from "@/domain/calendar-date";
import type { CalendarDate } from "@/domain/calendar-date";
import { compareStrings } from "@/domain/compare-strings";
import { groupBy } from "@/domain/group-by";
import type { Centavos } from "@/domain/money";

import { computeBalances, sumByStatus } from "./balances";
import { PROGRAM_TERMS, toPhilippineDateTime } from "./program";
import type { Commission, Earnings, Referral } from "./records";
import type { SubscriptionEvent } from "./subscription-events";

interface Conversion {
  amount: Centavos;
  /** The start of the first paid period. */
  paidAt: number;
  currentTime: number;
  /** The referrer's other conversions in the last 24 hours. */
  recentConversionCount: number;
}

export function createCommission(
  { id, referrerId }: Referral,
  { amount, paidAt, currentTime, recentConversionCount }: Conversion,
): Commission {
  const availableAt = paidAt + PROGRAM_TERMS.releaseDelayDays * DAY_MS;
  return {
    id,
    referralId: id,
    referrerId,
    amount,
    status: "pending",
    isHeld: recentConversionCount >= PROGRAM_TERMS.dailyConversionLimit,
    createdAt: currentTime,
    availableAt,
    availableOn: toPhilippineDateTime(availableAt).slice(0, 10),
  };
}

/** Returns `commission` itself unless it is pending, not held and due. */
export function releaseCommission(commission: Commission, currentTime: number): Commission {
  const { status, isHeld, availableAt } = commission;
  return status === "pending" && !isHeld && availableAt <= currentTime
    ? { ...commission, status: "available" }
    : commission;
}

export function isRefundedBeforeRelease(
  { availableAt }: Commission,
  events: readonly SubscriptionEvent[],
): boolean {
  return events.some(({ kind, occurredAt }) => kind === "refund" && occurredAt < availableAt);
}

function markVoid({ isRefundUnrecovered, ...commission }: Commission): Commission {
  return { ...commission, status: "void", isHeld: false };
}

/**
 * Returns the void commission, or undefined when a payout has drawn on it, so that voiding would
 * leave a negative balance. `earnings` is the referrer's; a deleted referrer has none.
 */
export function voidCommission(
  commission: Commission,
  earnings?: Earnings,
): Commission | undefined {
  const isCommitted =
    commission.status === "paid" ||
    (commission.status === "available" &&
      earnings !== undefined &&
      computeBalances(earnings).availableAmount < commission.amount);
  return isCommitted ? undefined : markVoid(commission);
}

/** Returns, as `paid`, the available commissions that sent payouts cover in full, oldest first. */
export function settleCommissions({ commissions, payouts }: Earnings): Commission[] {
  let unsettledAmount = sumByStatus(payouts, ["sent"]) - sumByStatus(commissions, ["paid"]);
  const candidates = commissions
    .filter(({ status }) => status === "available")
    .sort(
      (left, right) => left.availableAt - right.availableAt || compareStrings(left.id, right.id),
    );
  const paidCommissions: Commission[] = [];
  for (const commission of candidates) {
    unsettledAmount -= commission.amount;
    if (unsettledAmount < 0) break;
    paidCommissions.push({ ...commission, status: "paid" });
  }
  return paidCommissions;
}

function replaceById<Value extends { id: string }>(
  records: readonly Value[],
  replacements: readonly Value[] = [],
): Value[] {
  return [...new Map([...records, ...replacements].map((record) => [record.id, record])).values()];
}

/**
 * Applies `changes`, voids the refunded commissions that the available balance then covers, and
 * settles the others. A record that does not change keeps its identity.
 */
export function applyEarningsChanges(earnings: Earnings, changes: Partial<Earnings>): Earnings {
  const payouts = replaceById(earnings.payouts, changes.payouts);
  const changedCommissions = replaceById(earnings.commissions, changes.commissions);
  let { availableAmount } = computeBalances({ commissions: changedCommissions, payouts });
  const commissions = changedCommissions.map((commission) => {
    if (!commission.isRefundUnrecovered || commission.amount > availableAmount) return commission;
    availableAmount -= commission.amount;
    return markVoid(commission);
  });
  return {
    commissions: replaceById(commissions, settleCommissions({ commissions, payouts })),
    payouts,
  };
}

/** Returns whether rejecting the open payout would recover a refunded commission. */
export function isOpenPayoutUnfunded(earnings: Earnings): boolean {
  const { availableAmount, openAmount } = computeBalances(earnings);
  return earnings.commissions.some(
    ({ isRefundUnrecovered, amount }) =>
      isRefundUnrecovered && amount <= availableAmount + openAmount,
  );
}

export interface Release {
  date: CalendarDate;
  isHeld: boolean;
  amount: Centavos;
  commissionCount: number;
}

/** Groups the pending commissions by release date, soonest first, with the held ones apart. */
export function listReleases(commissions: readonly Commission[]): Release[] {
  const groups = groupBy(
    commissions.filter(({ status }) => status === "pending"),
    ({ availableOn, isHeld }) => `${availableOn}:${isHeld}`,
  );
  return [...groups]
    .sort(([leftKey], [rightKey]) => compareStrings(leftKey, rightKey))
    .map(([, group]) => ({
      date: group[0]!.availableOn,
      isHeld: group[0]!.isHeld,
      amount: sumByStatus(group, ["pending"]),
      commissionCount: group.length,
    }));
}
