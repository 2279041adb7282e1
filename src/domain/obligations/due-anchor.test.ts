import * as fc from "fast-check";
import { describe, expect, it } from "vitest";

import { addDays } from "@/domain/calendar-date";
import { createSchedule } from "@/domain/schedule";
import { FREQUENCIES } from "@/domain/schemas/obligation";

import { findNextOccurrence, shiftAnchor } from "./due-anchor";

describe("findNextOccurrence", () => {
  it.each([
    [15, "2027-01-07", "2027-01-15"],
    [7, "2027-01-07", "2027-01-07"],
    [6, "2027-01-07", "2027-02-06"],
    [30, "2027-01-31", "2027-02-28"],
    [31, "2028-02-01", "2028-02-29"],
    [1, "2027-12-02", "2028-01-01"],
  ])("day %i from %s is %s", (dueDay, fromDate, expectedDate) => {
    expect(findNextOccurrence(dueDay, fromDate)).toBe(expectedDate);
  });
});

describe("shiftAnchor", () => {
  it("puts the due on the target date, for every frequency and index", async () => {
    await fc.assert(
      fc.asyncProperty(
        fc.record({
          frequency: fc.constantFrom(...FREQUENCIES),
          dueDay: fc.integer({ min: 1, max: 31 }),
        }),
        fc.nat(30),
        fc.nat(800).map((dayCount) => addDays("2027-01-01", dayCount)),
        (terms, dueIndex, targetDate) => {
          const { dueDate, dueDay } = shiftAnchor(terms, dueIndex, targetDate);
          const schedule = createSchedule(dueDate, terms.frequency, dueDay);
          expect([schedule.getDate(0), schedule.getDate(dueIndex)]).toEqual([dueDate, targetDate]);
        },
      ),
      { numRuns: 2_000 },
    );
  });

  it("keeps day 31 when the target is the end of February", () => {
    expect(shiftAnchor({ dueDay: 31 }, 2, "2027-02-28")).toEqual({
      dueDate: "2026-12-31",
      dueDay: 31,
    });
  });
});
