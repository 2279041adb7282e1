import type { CalendarDate } from "@/domain/calendar-date";
import { computeLedger } from "@/domain/ledger/compute-ledger";
import { type ScheduledDue, listDues } from "@/domain/ledger/list-dues";
import { getBillAmount, getInterestRatePct, getScheduledPayment } from "@/domain/ledger/terms";
import type { LedgerRow, LedgerTerms } from "@/domain/ledger/types";
import type { ObligationType, TermChange } from "@/domain/schemas/obligation";

/** A field whose value `termChanges` can replace from a due on. */
export interface VariableTerm {
  field: "startBalance" | "scheduledPaymentAmount" | "interestRatePct";
  changeKey: "amount" | "interestRatePct";
  getValue: (terms: LedgerTerms, dueIndex: number) => number | undefined;
}

export const VARIABLE_TERMS: Record<ObligationType, readonly VariableTerm[]> = {
  one_time: [],
  installment: [],
  recurring: [{ field: "startBalance", changeKey: "amount", getValue: getBillAmount }],
  monthly_interest: [
    { field: "scheduledPaymentAmount", changeKey: "amount", getValue: getScheduledPayment },
    { field: "interestRatePct", changeKey: "interestRatePct", getValue: getInterestRatePct },
  ],
};

/** Returns the first unpaid due on or after `today`, from which new terms apply. */
export function findUpcomingDue(
  terms: LedgerTerms,
  rows: readonly LedgerRow[],
  today: CalendarDate,
): ScheduledDue | undefined {
  const { dueRuns } = computeLedger(terms, rows, today);
  return listDues(terms, dueRuns, { fromDate: today, isUnpaidOnly: true, limit: 1 })[0];
}

/**
 * Returns `terms` with `value` in effect from due `fromIndex` on. An entry of `termChanges` cannot
 * unset a field, so an undefined `value` applies to every due.
 */
export function setVariableTerm<Terms extends LedgerTerms>(
  terms: Terms,
  { field, changeKey, getValue }: VariableTerm,
  value: number | undefined,
  fromIndex: number,
): Terms {
  const startIndex = value === undefined ? 0 : fromIndex;
  const changesByIndex = new Map<number, TermChange>();
  terms.termChanges?.forEach((change) => {
    const retainedChange = { ...change };
    if (change.fromIndex >= startIndex) delete retainedChange[changeKey];
    if (retainedChange.amount ?? retainedChange.interestRatePct)
      changesByIndex.set(change.fromIndex, retainedChange);
  });
  if (startIndex > 0 && getValue(terms, startIndex - 1) !== value)
    changesByIndex.set(startIndex, {
      ...changesByIndex.get(startIndex),
      fromIndex: startIndex,
      [changeKey]: value,
    });

  const termChanges = [...changesByIndex.values()].sort(
    (left, right) => left.fromIndex - right.fromIndex,
  );
  return {
    ...terms,
    ...(startIndex === 0 && { [field]: value }),
    termChanges: termChanges.length > 0 ? termChanges : undefined,
  };
}
