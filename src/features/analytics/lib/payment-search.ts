import type { PaymentEntry } from "@/domain/analytics/payment-history";
import { type CalendarDate, type CalendarMonth, getMonth } from "@/domain/calendar-date";
import { memoize } from "@/domain/memoize";
import type { Centavos } from "@/domain/money";
import type { Obligation } from "@/domain/schemas/obligation";
import { createTextMatcher, normalizeText } from "@/domain/search-text";
import { describeMethod } from "@/lib/describe-obligation";
import { formatMonth } from "@/lib/format-date";

/** Removed from the query and the text alike, so that "₱1,599" finds 1599.00. */
const AMOUNT_PUNCTUATION = /[₱,]/g;

/** The result ends with a space, so that no word matches across two concatenated texts. */
function toSearchText(text: string): string {
  return `${normalizeText(text.replace(AMOUNT_PUNCTUATION, ""))} `;
}

/** Payments repeat most of their values, so each distinct value is formatted and normalised once. */
function listSearchTexts(entries: readonly PaymentEntry[]): string[] {
  const getMemberText = memoize(toSearchText);
  const getObligationText = memoize(({ name, payee = "" }: Obligation) =>
    toSearchText(`${name} ${payee}`),
  );
  const getMethodText = memoize((method: string) => toSearchText(describeMethod(method)));
  const getMonthText = memoize((month: CalendarMonth) => toSearchText(formatMonth(month)));
  const getDateText = memoize((date: CalendarDate) => getMonthText(getMonth(date)));
  const getAmountText = memoize((amount: Centavos) => `${(amount / 100).toFixed(2)} `);
  return entries.map(({ payment: { amount, method, note, recordedBy }, obligation, paidOn }) => {
    const memberName = obligation.memberNames?.[recordedBy];
    let text = getObligationText(obligation) + getDateText(paidOn) + getAmountText(amount);
    if (method) text += getMethodText(method);
    if (memberName) text += getMemberText(memberName);
    return note ? text + toSearchText(note) : text;
  });
}

interface SearchIndex {
  /** In storage order, in which reading the payments stays in the CPU cache. */
  texts: string[];
  /** The index in `texts` of each entry. */
  textIndexes: number[];
}

function buildSearchIndex(entries: readonly PaymentEntry[]): SearchIndex {
  const unsortedEntries = entries.slice();
  const textIndexes = entries.map((entry) => {
    unsortedEntries[entry.storageIndex] = entry;
    return entry.storageIndex;
  });
  return { texts: listSearchTexts(unsortedEntries), textIndexes };
}

/** Returns a filter by query of a whole `listPaymentEntries` result. The first query builds the index. */
export function createPaymentSearch(
  entries: readonly PaymentEntry[],
): (query: string) => readonly PaymentEntry[] {
  let searchIndex: SearchIndex | undefined;
  return (query) => {
    if (query === "") return entries;
    const { texts, textIndexes } = (searchIndex ??= buildSearchIndex(entries));
    const matches = texts.map(createTextMatcher(query.replace(AMOUNT_PUNCTUATION, "")));
    return entries.filter((_, index) => matches[textIndexes[index]!]);
  };
}
