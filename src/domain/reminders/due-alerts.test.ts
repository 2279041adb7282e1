import { describe, expect, it } from "vitest";

import { toLocalDateTime } from "@/domain/calendar-date";
import { summarizeObligation } from "@/domain/ledger/summary";

import { buildObligation, buildPayment, buildReminder } from "../../../tests/support/records";
import { advanceRule } from "./anchor-rule";
import { proposeFirstAlert } from "./default-reminder";
import { createAlertLister } from "./due-alerts";

const ANCHOR = { firstAt: "2027-01-13T09:00", anchorDueDate: "2027-01-15" };
const FEBRUARY_ANCHOR = { firstAt: "2027-02-13T09:00", anchorDueDate: "2027-02-15" };
const PAWN_LOAN = { type: "monthly_interest", interestRatePct: 3, endDate: "2027-02-01" };
const UNDATED = { type: "one_time", dueDate: undefined };
const ONCE = { repeat: "none", untilPaid: false };

/** A monthly bill of ₱1,000, first due on 15 January, and its default reminder. */
function buildCase({ terms = {}, rule = {}, paidAmount = 0, now = "2027-01-07T10:00" }) {
  const bill = { type: "recurring", startBalance: 100_000, dueDate: "2027-01-15", ...terms };
  const obligation = buildObligation("user", bill);
  const rows = paidAmount ? [buildPayment(obligation, { amount: paidAmount })] : [];
  return {
    item: { obligation, summary: summarizeObligation(obligation, rows, now.slice(0, 10), "user") },
    reminder: buildReminder(obligation, { ...ANCHOR, ...rule }),
    currentTime: new Date(now).getTime(),
  };
}

function listAlertTimes({ item, reminder, currentTime }, quietHours?) {
  return createAlertLister(currentTime, quietHours)(reminder, item, 4)
    .map(({ fireAt }) => toLocalDateTime(fireAt).slice(5))
    .join(" ");
}

// prettier-ignore
const SERIES_CASES = [
  ["repeats past the due date until paid", {},
    "01-13T09:00 01-14T09:00 01-15T09:00 01-16T09:00"],
  ["treats repeat none as daily until paid", { rule: { repeat: "none" } },
    "01-13T09:00 01-14T09:00 01-15T09:00 01-16T09:00"],
  ["continues after a partial payment", { paidAmount: 99_999 },
    "01-13T09:00 01-14T09:00 01-15T09:00 01-16T09:00"],
  ["moves to the next due once covered", { paidAmount: 100_000 },
    "02-13T09:00 02-14T09:00 02-15T09:00 02-16T09:00"],
  ["ends with the due date without untilPaid", { rule: { untilPaid: false } },
    "01-13T09:00 01-14T09:00 01-15T09:00 02-13T09:00"],
  ["adds a lead alert after an earlier firstAt", { rule: { ...ONCE, firstAt: "2027-01-08T18:30" } },
    "01-08T18:30 01-13T18:30 02-13T18:30 03-13T18:30"],
  ["merges the lead alert into weekly repeats", { rule: { repeat: "weekly", firstAt: "2027-01-08T09:00" } },
    "01-08T09:00 01-13T09:00 01-15T09:00 01-22T09:00"],
  ["fires a firstAt after the due date", { rule: { untilPaid: false, firstAt: "2027-01-20T09:00" }, now: "2027-01-19T10:00" },
    "01-20T09:00 02-13T09:00 02-14T09:00 02-15T09:00"],
  ["has no alert before firstAt", { rule: { firstAt: "2027-02-15T09:00" }, paidAmount: 100_000 },
    "02-15T09:00 02-16T09:00 02-17T09:00 02-18T09:00"],
  ["precedes firstAt once an edit moves the due", { terms: { dueDate: "2027-01-10" } },
    "01-08T09:00 01-09T09:00 01-10T09:00 01-11T09:00"],
  ["resumes for a due whose payment was undone after saving", { rule: FEBRUARY_ANCHOR },
    "01-13T09:00 01-14T09:00 01-15T09:00 01-16T09:00"],
  ["resumes for a reopened due without untilPaid", { rule: { ...FEBRUARY_ANCHOR, ...ONCE } },
    "01-13T09:00 02-13T09:00 03-13T09:00 04-13T09:00"],
  ["follows a date added to an undated debt", { terms: { type: "one_time", dueDate: "2027-01-10" }, rule: { anchorDueDate: undefined } },
    "01-08T09:00 01-09T09:00 01-10T09:00 01-11T09:00"],
  ["starts before a maturity between two dues", { terms: PAWN_LOAN, paidAmount: 3_000 },
    "01-30T09:00 01-31T09:00 02-01T09:00 02-02T09:00"],
  ["alerts once for the interest and once for that maturity", { terms: PAWN_LOAN, rule: ONCE },
    "01-13T09:00 01-30T09:00"],
  ["runs only the oldest unpaid due's series", { rule: { repeat: "weekly" }, now: "2027-02-09T10:00" },
    "02-10T09:00 02-17T09:00 02-24T09:00 03-03T09:00"],
  ["alerts once for each due of a daily bill", { terms: { frequency: "daily" }, rule: ONCE },
    "01-13T09:00 01-14T09:00 01-15T09:00 01-16T09:00"],
  ["repeats every N hours across midnight", { rule: { repeat: "hourly_n", everyHours: 5 }, now: "2027-01-13T14:00" },
    "01-13T19:00 01-14T00:00 01-14T05:00 01-14T10:00"],
  ["clamps a monthly repeat of day 31", { terms: UNDATED, rule: { repeat: "monthly", untilPaid: false, firstAt: "2027-01-31T09:00" } },
    "01-31T09:00 02-28T09:00 03-31T09:00 04-30T09:00"],
  ["alerts once on an undated debt", { terms: UNDATED, rule: ONCE }, "01-13T09:00"],
  ["has no alert when paid off", { terms: { type: "one_time" }, paidAmount: 100_000 }, ""],
  ["has no alert when archived", { terms: { archived: true } }, ""],
  ["has no alert when inactive", { rule: { active: false } }, ""],
];

describe("a reminder's series", () => {
  it.each(SERIES_CASES)("%s", (_title, input, expectedTimes) => {
    expect(listAlertTimes(buildCase(input))).toBe(expectedTimes);
  });

  it.each(SERIES_CASES)(
    "is unchanged by saving the editor as opened: %s",
    (_title, input, expectedTimes) => {
      const { item, reminder, currentTime } = buildCase(input);
      expect(listAlertTimes({ item, reminder: advanceRule(reminder, item), currentTime })).toBe(
        expectedTimes,
      );
    },
  );

  it.each([
    ["2027-01-13T20:30", "22:00", "07:00", "01-13T21:00 01-14T07:00 01-14T08:00 01-14T09:00"],
    ["2027-01-13T10:30", "12:00", "14:30", "01-13T11:00 01-13T14:30 01-13T15:00 01-13T16:00"],
    ["2027-01-13T10:30", "12:00", "12:00", "01-13T11:00 01-13T12:00 01-13T13:00 01-13T14:00"],
  ])(
    "at %s moves the alerts of quiet hours %s–%s to their end",
    (now, start, end, expectedTimes) => {
      const hourlyCase = buildCase({ rule: { repeat: "hourly_n", everyHours: 1 }, now });
      expect(listAlertTimes(hourlyCase, { start, end })).toBe(expectedTimes);
    },
  );

  it("keeps a deferred alert when replanned during quiet hours after the due date", () => {
    const rule = { ...ONCE, firstAt: "2027-01-15T23:00" };
    const deferredCase = buildCase({ terms: { type: "one_time" }, rule, now: "2027-01-16T06:00" });
    expect(listAlertTimes(deferredCase, { start: "22:00", end: "07:00" })).toBe("01-16T07:00");
  });
});

describe("proposeFirstAlert", () => {
  const preferences = { reminderTime: "09:00", reminderLeadDays: 2 };

  it.each([
    ["2027-01-15", "2027-01-07T10:00", "2027-01-13T09:00"],
    ["2027-01-08", "2027-01-07T10:00", "2027-01-08T09:00"],
    ["2027-01-08", "2027-01-07T08:00", "2027-01-07T09:00"],
    ["2027-01-07", "2027-01-07T10:20", "2027-01-07T11:20"],
    ["2027-01-01", "2027-01-07T09:00", "2027-01-08T09:00"],
    [undefined, "2027-01-07T10:00", "2027-01-14T09:00"],
  ])("for a due on %s at %s returns %s", (nextDueDate, now, expectedTime) => {
    const currentTime = new Date(now).getTime();
    expect(proposeFirstAlert({ nextDueDate, terms: {}, preferences, currentTime })).toBe(
      expectedTime,
    );
  });

  it("counts the lead from a maturity that precedes the next due", () => {
    const { item, currentTime } = buildCase({ terms: PAWN_LOAN });
    const input = { nextDueDate: "2027-02-15", terms: item.obligation, preferences, currentTime };
    expect(proposeFirstAlert(input)).toBe("2027-01-30T09:00");
  });
});
