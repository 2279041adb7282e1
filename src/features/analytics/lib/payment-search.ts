import {
  type PaymentHistory,
  type PaymentRow,
  listPaymentRows,
} from "@/domain/analytics/payment-history";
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
function listSearchTexts({ entries, dates }: PaymentHistory): string[] {
  const getMemberText = memoize(toSearchText);
  const getObligationText = memoize(({ name, payee = "" }: Obligation) =>
    toSearchText(`${name} ${payee}`),
  );
  const getMethodText = memoize((method: string) => toSearchText(describeMethod(method)));
  const getMonthText = memoize((month: CalendarMonth) => toSearchText(formatMonth(month)));
  const getDateText = memoize((date: CalendarDate) => getMonthText(getMonth(date)));
  const getAmountText = memoize((amount: Centavos) => `${(amount / 100).toFixed(2)} `);
  return entries.map(({ payment: { amount, method, note, recordedBy }, obligation }, index) => {
    const memberName = obligation.memberNames?.[recordedBy];
    let text = getObligationText(obligation) + getDateText(dates[index]!) + getAmountText(amount);
    if (method) text += getMethodText(method);
    if (memberName) text += getMemberText(memberName);
    return note ? text + toSearchText(note) : text;
  });
}

/** Returns a function that lists the rows that match a query. The first query builds the search texts. */
export function createPaymentSearch(history: PaymentHistory): (query: string) => PaymentRow[] {
  let searchTexts: string[] | undefined;
  return (query) => {
    if (query === "") return listPaymentRows(history);
    searchTexts ??= listSearchTexts(history);
    const isMatch = createTextMatcher(query.replace(AMOUNT_PUNCTUATION, ""));
    return listPaymentRows(history, searchTexts.map(isMatch));
  };
}
