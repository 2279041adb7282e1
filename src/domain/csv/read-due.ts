import { type CalendarDate, addDays, getWeekday } from "@/domain/calendar-date";
import { type DueAnchor, createAnchor } from "@/domain/obligations/due-anchor";
import { createSchedule, getSemiMonthlyDays } from "@/domain/schedule";
import type { Frequency } from "@/domain/schemas/obligation";

import type { ImportField } from "./columns";
import { parseDate } from "./parse-date";
import { hasOriginalTerms } from "./read-balance";
import type { RowReader } from "./row-reader";
import { FREQUENCY_VOCABULARY } from "./vocabulary";

export interface Due extends DueAnchor {
  /** Set when the cell itself says that the due repeats. */
  frequency?: Frequency;
  /** True when the cell names no month, so that `dueDate` is its next occurrence. */
  isRelative?: boolean;
  /** Identifies the row's date regardless of the day on which it is imported. */
  dateKey?: string;
}

const MAXIMUM_PHRASE_LENGTH = 60;
const OPEN_ENDED_PATTERN =
  /^(?:asap|any ?time|kahit kailan|(?:ka)?pag may (?:pera|extra)(?: na)?)$/;
const REPETITION_PATTERN = /\b(?:every|each|tuwing|kada|bawat|monthly|buwanan)\b/;
const FILLER_PATTERN =
  /\b(?:every|each|tuwing|kada|bawat|monthly|buwanan|month|buwan|the|of|on|ng|sa|day|ika|a|and|at)\b|ika(?=\d)|(\d)(?:st|nd|rd|th)\b/g;
const DAYS_BY_NAME = new Map([
  ...["end", "eom", "last", "katapusan"].map((name) => [name, 31] as const),
  ...["kinse", "kinsenas"].map((name) => [name, 15] as const),
  ["trenta", 30],
]);
/** From Sunday, as `getWeekday` counts. "Linggo" is left out, since it also means "week". */
const WEEKDAY_PATTERNS = [
  /^sun(?:days?)?$/,
  /^(?:mon(?:days?)?|lunes)$/,
  /^(?:tue(?:s|sdays?)?|martes)$/,
  /^(?:wed(?:nesdays?)?|miyerk[ou]les)$/,
  /^(?:thu(?:rs?|rsdays?)?|huwebes)$/,
  /^(?:fri(?:days?)?|biyernes)$/,
  /^(?:sat(?:urdays?)?|sabado)$/,
];

function parseDay(token: string): number | undefined {
  const day = /^\d\d?$/.test(token) ? Number(token) : DAYS_BY_NAME.get(token);
  return day && day <= 31 ? day : undefined;
}

function buildRelativeDue(anchor: DueAnchor, dateKey: string, frequency?: Frequency): Due {
  return { ...anchor, frequency, dateKey, isRelative: true };
}

function buildSemiMonthlyDue(earlyDay: number, lateDay: number, today: CalendarDate): Due {
  const earlyAnchor = createAnchor({ dueDay: earlyDay }, today);
  const lateAnchor = createAnchor({ dueDay: lateDay }, today);
  const anchor = earlyAnchor.dueDate! < lateAnchor.dueDate! ? earlyAnchor : lateAnchor;
  // Day 15 alone pairs with day 30.
  if (lateDay === 31) anchor.dueDay = lateDay;
  return buildRelativeDue(anchor, `${earlyDay}/${lateDay}`, "semi_monthly");
}

/** Parses a due that names no month: `15`, `tuwing katapusan`, `15th & 30th`, `every Monday`. */
export function parseDuePhrase(cell: string, today: CalendarDate): Due | undefined {
  if (!cell || cell.length > MAXIMUM_PHRASE_LENGTH || /\d{3}/.test(cell)) return undefined;
  const text = cell.toLowerCase();
  if (OPEN_ENDED_PATTERN.test(text)) return {};
  if (FREQUENCY_VOCABULARY.findValue(text) === "daily")
    return buildRelativeDue(buildAnchor(today), "daily", "daily");

  const isRepeating = REPETITION_PATTERN.test(text);
  const tokens = text.replace(FILLER_PATTERN, "$1 ").match(/[a-z]+|\d+/g) ?? [];
  const weekday = WEEKDAY_PATTERNS.findIndex((pattern) => pattern.test(tokens.join(" ")));
  if (weekday >= 0 && isRepeating) {
    const dueDate = addDays(today, (weekday - getWeekday(today) + 7) % 7);
    return buildRelativeDue(buildAnchor(dueDate), `weekday ${weekday}`, "weekly");
  }

  // "1 month" is a duration and "last month" is in the past; neither is a day of the month.
  if (/(?:\d ?|last )(?:month|buwan)\b|\d ?day\b/.test(text)) return undefined;
  const [day, lateDay] = tokens.map(parseDay);
  if (day && tokens.length === 1) {
    const frequency = isRepeating ? "monthly" : undefined;
    return buildRelativeDue(createAnchor({ dueDay: day }, today), String(day), frequency);
  }
  // `5/20` is a date, whereas `15/30` and `5 & 20` can only be two days.
  const isPair = lateDay && tokens.length === 2 && day === getSemiMonthlyDays(lateDay).earlyDay;
  return isPair && day !== lateDay && !parseDate(text, { today }).ok
    ? buildSemiMonthlyDue(day, lateDay, today)
    : undefined;
}

/** Returns the anchor on `dueDate`, without a `dueDay` that contradicts it after an edit. */
export function buildAnchor(
  dueDate: CalendarDate,
  dueDay?: number,
  frequency?: Frequency | "once",
): DueAnchor {
  const schedule = createSchedule(
    dueDate,
    frequency === "semi_monthly" ? frequency : "monthly",
    dueDay,
  );
  return dueDay && schedule.getDate(0) === dueDate
    ? { dueDate, dueDay }
    : createAnchor({ dueDate }, dueDate);
}

function getDateKey(row: RowReader, field: ImportField): string | undefined {
  const cell = row.getCell(field);
  const result = parseDate(cell, { today: row.format.today });
  // The text identifies an ambiguous date, whichever order the user chooses for it.
  if (!result.ok) return cell || undefined;
  return result.isYearInferred ? result.date.slice("YYYY-".length) : result.date;
}

export function readDue(row: RowReader): Due {
  const { today } = row.format;
  const prefersFirstDate = hasOriginalTerms(row)
    ? row.getCell("firstDueDate") || row.getCell("statementDate")
    : !row.getCell("dueDate");
  const dateField = prefersFirstDate ? "firstDueDate" : "dueDate";
  const phrase = parseDuePhrase(row.getCell(dateField), today);
  if (phrase) return phrase;

  const dueDate = row.readDate(dateField);
  const day = row.readValue("dueDay", (cell) => parseDuePhrase(cell, today), "invalid_date");
  if (!dueDate) return day ?? { dateKey: getDateKey(row, "borrowedOn") };
  const frequency = FREQUENCY_VOCABULARY.findValue(row.getCell("frequency"));
  const anchor = buildAnchor(dueDate, day?.dueDay, frequency);
  return { ...anchor, frequency: day?.frequency, dateKey: getDateKey(row, dateField) };
}
