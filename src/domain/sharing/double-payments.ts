import type { CalendarDate } from "@/domain/calendar-date";
import { compareStrings } from "@/domain/compare-strings";
import { groupBy } from "@/domain/group-by";
import { computeLedger } from "@/domain/ledger/compute-ledger";
import { sumUnpaidThrough } from "@/domain/ledger/list-dues";
import { sumRows } from "@/domain/ledger/rows";
import type { LedgerFigures, LedgerTerms } from "@/domain/ledger/types";
import { getDifferenceId } from "@/domain/payments/row-ids";
import type { Obligation } from "@/domain/schemas/obligation";
import type { Payment } from "@/domain/schemas/payment";

/** Examining a due takes a ledger computation, so only the latest dues with several payments are. */
const EXAMINED_DUE_COUNTS = { shared: 12, neverShared: 2 };

export interface PossibleDouble {
  dueDate: CalendarDate;
  /** Two or more payments that each cover the due, in the order in which they were recorded. */
  paymentIds: string[];
}

export interface DoublePaymentSummary {
  /** The doubles that nobody has kept or undone, oldest first. */
  possibleDoubles: PossibleDouble[];
  /** The ledger with only the first payment of each double. Alerts are planned from it. */
  alertFigures: LedgerFigures;
}

export type DoublePaymentTerms = LedgerTerms & Pick<Obligation, "keptPaymentIds" | "memberNames">;

/** Returns the due dates that several payments target, oldest first. */
function listRepeatedDueDates(rows: readonly Payment[]): CalendarDate[] {
  const seenDates = new Set<CalendarDate>();
  const repeatedDates = new Set<CalendarDate>();
  rows.forEach(({ kind, targetDueDate }) => {
    if (kind === "payment" && targetDueDate)
      (seenDates.has(targetDueDate) ? repeatedDates : seenDates).add(targetDueDate);
  });
  return [...repeatedDates].sort();
}

/** Returns each payment for `dueDate`, followed by the charge or waiver that was saved with it. */
function listEntries(rows: readonly Payment[], dueDate: CalendarDate): Payment[][] {
  const differences = groupBy(
    rows.filter((row) => row.kind !== "payment"),
    (row) => row.id,
  );
  return rows
    .filter((row) => row.kind === "payment" && row.targetDueDate === dueDate)
    .sort((left, right) => left.createdAt - right.createdAt || compareStrings(left.id, right.id))
    .map((payment) => [payment, ...(differences.get(getDifferenceId(payment.id)) ?? [])]);
}

/** Returns the entries that each cover what partial payments left of the due. May omit a sole one. */
function listCoveringEntries(
  terms: LedgerTerms,
  rows: readonly Payment[],
  dueDate: CalendarDate,
  today: CalendarDate,
): Payment[][] {
  const entries = listEntries(rows, dueDate);
  const entryRows = new Set(entries.flat());
  const lastCreatedAt = entries.at(-1)![0]!.createdAt;
  // Credits cover the oldest due first, so those meant for later dues are left out.
  const baseRows = rows.filter(
    (row) =>
      !entryRows.has(row) &&
      (row.targetDueDate ? row.targetDueDate <= dueDate : row.createdAt <= lastCreatedAt),
  );
  const { nextDue, dueRuns } = computeLedger(terms, baseRows, today);
  if (!nextDue) return [];
  // An edit may have moved the due past `dueDate`.
  const throughDate = nextDue.date > dueDate ? nextDue.date : dueDate;
  let unpaidAmount = sumUnpaidThrough(terms, dueRuns, throughDate);

  const coveringEntries: Payment[][] = [];
  for (const entry of entries) {
    if (entry === entries.at(-1) && coveringEntries.length === 0) break;
    const { creditAmount, chargeAmount } = sumRows(entry);
    let shortfallAmount = unpaidAmount + chargeAmount - creditAmount;
    // The subtraction only spares a ledger per part payment: an early payment on a card or a loan
    // may not count towards the due, and a part payment may lower a loan's interest.
    if (
      shortfallAmount <= 0 ||
      (terms.type === "monthly_interest" && entries.includes(entry, -2))
    ) {
      const ledger = computeLedger(terms, baseRows.concat(entry), today);
      shortfallAmount = sumUnpaidThrough(terms, ledger.dueRuns, throughDate);
    }
    if (shortfallAmount === 0) {
      coveringEntries.push(entry);
    } else {
      unpaidAmount = shortfallAmount;
      baseRows.push(...entry);
    }
  }
  return coveringEntries;
}

/** Finds the unresolved possible doubles among `effectiveRows`. Returns undefined when there is none. */
export function summarizeDoublePayments(
  terms: DoublePaymentTerms,
  effectiveRows: readonly Payment[],
  today: CalendarDate,
): DoublePaymentSummary | undefined {
  const examinedCount = EXAMINED_DUE_COUNTS[terms.memberNames ? "shared" : "neverShared"];
  const dueDates = listRepeatedDueDates(effectiveRows).slice(-examinedCount);
  if (dueDates.length === 0) return undefined;
  const possibleDoubles: PossibleDouble[] = [];
  const surplusRows = new Set<Payment>();
  const isKept = ([payment]: Payment[]): boolean => !!terms.keptPaymentIds?.includes(payment!.id);

  for (const dueDate of dueDates) {
    const entries = listCoveringEntries(terms, effectiveRows, dueDate, today);
    const surplusEntries = entries.some(isKept)
      ? entries.filter((entry) => !isKept(entry))
      : entries.slice(1);
    if (surplusEntries.length === 0) continue;
    possibleDoubles.push({ dueDate, paymentIds: entries.map(([payment]) => payment!.id) });
    surplusEntries.flat().forEach((row) => surplusRows.add(row));
  }
  if (possibleDoubles.length === 0) return undefined;

  const confirmedRows = effectiveRows.filter((row) => !surplusRows.has(row));
  const { interestRows, ...alertFigures } = computeLedger(terms, confirmedRows, today);
  return { possibleDoubles, alertFigures };
}
