import {
  type CalendarDate,
  addDays,
  countDaysBetween,
  getDateInMonth,
  getDayOfMonth,
} from "@/domain/calendar-date";
import { toPhilippineDateTime } from "@/domain/earnings/program";
import { LIMITS } from "@/domain/limits";
import { normalizeText } from "@/domain/search-text";

import type { DateErrorCode } from "./import-error";

export const DATE_ORDERS = ["month-first", "day-first"] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];
export const YEAR_RULES = ["nearest", "next", "previous"] as const;
/** Which occurrence, relative to today, a date without a year means. */
export type YearRule = (typeof YEAR_RULES)[number];

export interface DateFormat {
  today: CalendarDate;
  /** Applies only where both orders are valid. */
  dateOrder?: DateOrder;
  /** Defaults to `nearest`. */
  yearRule?: YearRule;
}

type DateResult =
  { ok: true; date: CalendarDate; isYearInferred?: true } | { ok: false; code: DateErrorCode };

const MAXIMUM_DATE_LENGTH = 60;
/** Day 0 of the serial numbers that a spreadsheet writes for an unformatted date. */
const SERIAL_EPOCH = "1899-12-30";
const MONTH_NAMES = [
  "january february march april may june july august september october november december",
  "enero pebrero marso abril mayo hunyo hulyo agosto setyembre oktubre nobyembre disyembre",
].flatMap((names) => names.split(" "));

const ISO_DATE_PATTERN = /^(\d{4})-?(\d\d)-?(\d\d)$/;
const UTC_INSTANT_PATTERN = /^\d{4}-\d\d-\d\dT([01]\d|2[0-3])(:[0-5]\d){2}(\.\d+)?Z$/;
const TIME_PATTERN =
  /(?:t|,? (?:at )?)\d{1,2}:\d\d(?::\d\d(?:\.\d+)?)? ?(?:[ap]\.?m\.?)? ?(?:z|utc|gmt)?(?:[+-]\d\d(?::?\d\d)?)?$/;
const FILLER_PATTERN =
  /\b(?:(?:mon|tues?|wed(?:nes)?|thu(?:rs?)?|fri|sat(?:ur)?|sun)(?:day)?|lunes|martes|miyerkules|huwebes|biyernes|sabado|linggo|ika|ng|of|the)\b|(\d)(?:st|nd|rd|th)\b/g;
const NUMERIC_MONTH_DAY_PATTERN = /^\d\d?[-/.]\d\d?$/;
/** Two days of one month, such as `Jan 15-20`, whose second would be read as a year. */
const DAY_RANGE_PATTERN = /&|[a-z]\.? \d\d? ?[-–/] ?\d\d?$|^\d\d? ?[-–/] ?\d\d? [a-z]/i;
const INVALID_DATE: DateResult = { ok: false, code: "invalid_date" };

function buildDate(yearText: string, month: number, dayText: string): DateResult {
  if (!/^(\d\d){1,2}$/.test(yearText) || !/^\d\d?$/.test(dayText)) return INVALID_DATE;
  const day = Number(dayText);
  if (!(month >= 1 && month <= 12 && day >= 1)) return INVALID_DATE;
  const year = yearText.length === 4 ? yearText : (yearText >= "90" ? "19" : "20") + yearText;
  if (year < LIMITS.firstDate.slice(0, 4) || year > LIMITS.lastDate)
    return { ok: false, code: "date_out_of_range" };
  const date = getDateInMonth(Number(year) * 12 + month - 1, day);
  return getDayOfMonth(date) === day ? { ok: true, date } : INVALID_DATE;
}

/** Returns the month, from 1, that `token` names or abbreviates; 0 if there is none. */
export function findMonth(token: string): number {
  return token.length < 3 ? 0 : (MONTH_NAMES.findIndex((name) => name.startsWith(token)) % 12) + 1;
}

function inferYear(month: number, dayText: string, { today, yearRule }: DateFormat): DateResult {
  const measureDistance = (date: CalendarDate): number => Math.abs(countDaysBetween(today, date));
  const [date] = [1, 0, -1]
    .flatMap((offset) => {
      const result = buildDate(String(parseInt(today, 10) + offset), month, dayText);
      return result.ok ? result.date : [];
    })
    .filter((candidate) => yearRule !== "next" || candidate >= today)
    .filter((candidate) => yearRule !== "previous" || candidate <= today)
    .sort((left, right) => measureDistance(left) - measureDistance(right));
  return date ? { ok: true, date, isYearInferred: true } : INVALID_DATE;
}

function parseTokens(tokens: string[], format: DateFormat): DateResult {
  const { dateOrder } = format;
  const monthToken = tokens.find(findMonth);
  const numbers = tokens.filter((token) => /^\d+$/.test(token));
  if (numbers.length + (monthToken ? 1 : 0) !== tokens.length) return INVALID_DATE;
  if (tokens.length < 2 || tokens.length > 3) return INVALID_DATE;

  const resolveDate = (yearText: string, month: number, dayText: string): DateResult =>
    yearText ? buildDate(yearText, month, dayText) : inferYear(month, dayText, format);
  const [first = "", second = "", third = ""] = numbers;
  if (monthToken) {
    const month = findMonth(monthToken);
    return first.length === 4 ? buildDate(first, month, second) : resolveDate(second, month, first);
  }
  if (first.length === 4) return buildDate(first, Number(second), third);

  const requiredOrder = Number(first) > 12 ? "day-first" : "month-first";
  const isAmbiguous =
    Number(first) <= 12 && Number(second) <= 12 && Number(first) !== Number(second);
  const result =
    (isAmbiguous ? dateOrder : requiredOrder) === "day-first"
      ? resolveDate(third, Number(second), first)
      : resolveDate(third, Number(first), second);
  return result.ok && isAmbiguous && !dateOrder ? { ok: false, code: "ambiguous_date" } : result;
}

/** Parses a date in English or Filipino. */
export function parseDate(text: string, format: DateFormat): DateResult {
  if (text.length > MAXIMUM_DATE_LENGTH) return INVALID_DATE;
  const isoMatch = ISO_DATE_PATTERN.exec(text);
  if (isoMatch) return buildDate(isoMatch[1]!, Number(isoMatch[2]), isoMatch[3]!);
  if (/^\d{5}([.,]\d+)?$/.test(text))
    return parseDate(addDays(SERIAL_EPOCH, parseInt(text, 10)), format);
  if (UTC_INSTANT_PATTERN.test(text) && parseDate(text.slice(0, 10), format).ok)
    return parseDate(toPhilippineDateTime(Date.parse(text)), format);

  const tokens = normalizeText(text)
    .replace(TIME_PATTERN, "")
    .replace(FILLER_PATTERN, "$1 ")
    .match(/[a-z]+|\d+/g);
  if (!tokens || DAY_RANGE_PATTERN.test(text)) return INVALID_DATE;
  if (tokens.length === 2 && !tokens.some(findMonth) && !NUMERIC_MONTH_DAY_PATTERN.test(text))
    return INVALID_DATE;
  return parseTokens(tokens, format);
}

/** Returns the order that the numeric dates among `texts` prove, unless they disagree. */
export function inferDateOrder(
  texts: readonly string[],
  today: CalendarDate,
): DateOrder | undefined {
  const provenOrders = new Set<DateOrder>();
  texts.forEach((text) => {
    const match = /^\D*(\d\d?)\W+(\d\d?)\W+\d\d(?!:)|^(\d\d?)\W(\d\d?)$/.exec(
      text.slice(0, MAXIMUM_DATE_LENGTH),
    );
    if (!match || !parseDate(text, { today }).ok) return;
    if (Number(match[1] ?? match[3]) > 12) provenOrders.add("day-first");
    else if (Number(match[2] ?? match[4]) > 12) provenOrders.add("month-first");
  });
  return provenOrders.size === 1 ? [...provenOrders][0] : undefined;
}
