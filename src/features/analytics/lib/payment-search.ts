import type { PaymentEntry } from "@/domain/analytics/payment-history";
import { getMonth } from "@/domain/calendar-date";
import { createTextMatcher, normalizeText } from "@/domain/search-text";
import { describeMethod } from "@/lib/describe-obligation";
import { formatMonth } from "@/lib/format-date";

/** Removed from the query and the text alike, so that "₱1,599" finds 1599.00. */
const AMOUNT_PUNCTUATION = /[₱,]/g;

/** Returns a function that normalises what `describe` makes of a value, once per distinct value. */
function createTextCache(describe: (value: string) => string): (value?: string) => string {
  const texts = new Map<string, string>();
  return (value = "") => {
    let text = texts.get(value);
    if (text === undefined)
      texts.set(value, (text = normalizeText(describe(value).replace(AMOUNT_PUNCTUATION, ""))));
    return text;
  };
}

function listSearchTexts(entries: readonly PaymentEntry[]): string[] {
  const getText = createTextCache(String);
  const getMethodText = createTextCache(describeMethod);
  const getMonthText = createTextCache(formatMonth);
  return entries.map(({ payment, obligation }) =>
    [
      getText(obligation.name),
      getText(obligation.payee),
      getText(obligation.memberNames?.[payment.recordedBy]),
      getText(payment.note),
      getMethodText(payment.method),
      getMonthText(getMonth(payment.paidOn)),
      (payment.amount / 100).toFixed(2),
    ].join(" "),
  );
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
