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

function toSearchText(text: string): string {
  return normalizeText(text.replace(AMOUNT_PUNCTUATION, ""));
}

/** Payments repeat most of their values, so each distinct value is formatted and normalised once. */
function listSearchTexts(entries: readonly PaymentEntry[]): string[] {
  const getText = memoize(toSearchText);
  const getObligationText = memoize(({ name, payee = "" }: Obligation) =>
    toSearchText(`${name} ${payee}`),
  );
  const getMethodText = memoize((method: string) => toSearchText(describeMethod(method)));
  const getMonthText = memoize((month: CalendarMonth) => toSearchText(formatMonth(month)));
  const getDateText = memoize((date: CalendarDate) => getMonthText(getMonth(date)));
  const getAmountText = memoize((amount: Centavos) => (amount / 100).toFixed(2));
  return entries.map(({ payment: { amount, method, note, recordedBy }, obligation, paidOn }) => {
    const memberName = obligation.memberNames?.[recordedBy];
    return [
      getObligationText(obligation),
      memberName && getText(memberName),
      note && getText(note),
      method && getMethodText(method),
      getDateText(paidOn),
      getAmountText(amount),
    ].join(" ");
  });
}

/** Returns a filter of `entries` by query. The search texts are built by the first query. */
export function createPaymentSearch(
  entries: readonly PaymentEntry[],
): (query: string) => readonly PaymentEntry[] {
  let searchTexts: string[] | undefined;
  return (query) => {
    if (query === "") return entries;
    const texts = (searchTexts ??= listSearchTexts(entries));
    const isMatch = createTextMatcher(query.replace(AMOUNT_PUNCTUATION, ""));
    return entries.filter((_, index) => isMatch(texts[index]!));
  };
}
