import { type CalendarDate, countDaysBetween } from "@/domain/calendar-date";
import { findFirstUnpaidRun } from "@/domain/ledger/due-runs";
import type { ObligationItem, ObligationSummary } from "@/domain/ledger/summary";
import { getInterestRatePct } from "@/domain/ledger/terms";
import type { ObligationStatus } from "@/domain/ledger/types";
import { formatAmount } from "@/domain/money";
import type { Obligation } from "@/domain/schemas/obligation";
import { PAYMENT_METHODS } from "@/domain/schemas/payment";

import { i18n } from "./i18n";

const DUE_SOON_DAYS = 3;

export type DisplayStatus = ObligationStatus | "due_soon";

export function isDueSoon(dueDate: CalendarDate, today: CalendarDate): boolean {
  return countDaysBetween(today, dueDate) <= DUE_SOON_DAYS;
}

export function getDisplayStatus(
  { status, nextDue }: ObligationSummary,
  today: CalendarDate,
): DisplayStatus {
  return status === "active" && nextDue && isDueSoon(nextDue.date, today) ? "due_soon" : status;
}

/** Rounds `progress` to a percentage that reads 100 only when nothing remains. */
export function toPercent(progress: number): number {
  return progress >= 1 ? 100 : Math.min(99, Math.round(progress * 100));
}

/** Returns a short description of the terms, such as "Monthly bill" or "4 of 12 paid". */
export function describeTerms({ obligation, summary }: ObligationItem): string {
  switch (obligation.type) {
    case "recurring":
      return i18n.t(`descriptions.bill.${obligation.frequency ?? "monthly"}`);
    case "installment":
      return i18n.t("descriptions.installments", {
        paidCount: summary.installmentsPaid,
        totalCount: obligation.installmentCount ?? 1,
      });
    case "monthly_interest": {
      const ratePct = getInterestRatePct(
        obligation,
        findFirstUnpaidRun(summary.dueRuns)?.firstIndex ?? Infinity,
      );
      return i18n.t("descriptions.interestRate", { rate: Number(ratePct.toPrecision(4)) });
    }
    case "one_time":
      return obligation.statement?.minimumDue && summary.nextDue
        ? i18n.t("descriptions.minimumDue", {
            amount: formatAmount(obligation.statement.minimumDue),
          })
        : i18n.t(`categories.${obligation.category}`);
  }
}

function describeSharing(
  { ownerId, memberIds, memberNames }: Obligation,
  userId: string,
): string | undefined {
  if (ownerId === userId)
    return memberIds?.length
      ? i18n.t("descriptions.sharedWith", { memberCount: memberIds.length })
      : undefined;
  const name = memberNames?.[ownerId];
  return name ? i18n.t("descriptions.sharedBy", { name }) : i18n.t("descriptions.shared");
}

/** Returns a row's second line: who it is shared with or owed to, and the terms. */
export function describeObligation(item: ObligationItem, userId: string): string {
  const { balanceType, ownerId } = item.obligation;
  const direction =
    balanceType === "receivable" &&
    i18n.t(ownerId === userId ? "descriptions.receivable" : "descriptions.lent");
  const warning = item.summary.possibleDoubles?.length && i18n.t("descriptions.possibleDouble");
  return [warning, describeSharing(item.obligation, userId), direction, describeTerms(item)]
    .filter(Boolean)
    .join(" · ");
}

/** Returns the label of a known payment method, or the user's own text. */
export function describeMethod(method: string): string {
  const knownMethod = PAYMENT_METHODS.find((candidate) => candidate === method);
  return knownMethod ? i18n.t(`methods.${knownMethod}`) : method;
}
