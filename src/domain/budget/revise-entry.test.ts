import * as fc from "fast-check";
import { describe, expect, it } from "vitest";

import { listMonthsThrough, shiftMonth } from "@/domain/analytics/months";
import { addDays } from "@/domain/calendar-date";
import { budgetEntrySchema } from "@/domain/schemas/budget-entry";

import { buildBudgetEntry } from "../../../tests/support/records";
import { findLatestPayday, listOccurrences } from "./entry-dates";
import { sumEntries } from "./monthly-budget";
import { normalizeTiming, reviseEntry } from "./revise-entry";

const applyRevision = (entry, changes, fromMonth?) =>
  reviseEntry(entry, { ...entry, ...changes }, fromMonth).map((draft) =>
    budgetEntrySchema.parse(draft),
  );
const listDates = (entries, fromDate = "2026-01-01", throughDate = "2028-12-31") =>
  listOccurrences(entries, fromDate, throughDate).map(({ date }) => date);

describe("reviseEntry", () => {
  const entry = buildBudgetEntry("user");

  it("keeps earlier months and every payday when an amount changes", async () => {
    const entryArbitrary = fc
      .record({
        frequency: fc.constantFrom("weekly", "semi_monthly", "monthly"),
        startDate: fc.oneof(
          fc.nat(400).map((dayCount) => addDays("2026-01-01", dayCount)),
          fc.constantFrom("2026-01-29", "2026-01-30", "2026-01-31"),
        ),
      })
      .map((fields) => buildBudgetEntry("user", fields));
    await fc.assert(
      fc.property(entryArbitrary, fc.nat(20), (original, monthOffset) => {
        const fromMonth = shiftMonth("2026-01", monthOffset);
        const records = applyRevision(original, { amount: 123 }, fromMonth);
        expect(listDates(records)).toEqual(listDates([original]));
        for (const month of listMonthsThrough("2027-12", 25)) {
          const expected = month < fromMonth ? original : { ...original, amount: 123 };
          expect(sumEntries(records, month)).toEqual(sumEntries([expected], month));
        }
      }),
    );
  });

  it.each([
    ["a correction from the start", { amount: 1 }, undefined],
    ["a change from the first month", { amount: 1 }, "2026-01"],
    ["a new name", { name: "Sahod" }, "2027-01"],
  ])("writes one record for %s", (_, changes, fromMonth) => {
    expect(applyRevision(entry, changes, fromMonth)).toEqual([{ ...entry, ...changes }]);
  });

  it("keeps earlier months when the frequency changes", () => {
    expect(applyRevision(entry, { frequency: "semi_monthly" }, "2027-01")).toMatchObject([
      { id: entry.id, frequency: "monthly", endDate: "2026-12-31" },
      { frequency: "semi_monthly", startDate: "2027-01-15" },
    ]);
  });

  it("leaves no gap when the new amount has a later start date", () => {
    expect(applyRevision(entry, { amount: 1, startDate: "2027-03-10" }, "2027-01")).toMatchObject([
      { startDate: "2026-01-15", endDate: "2027-02-28" },
      { startDate: "2027-03-10", amount: 1 },
    ]);
  });

  it("never ends a successor before it starts", () => {
    const [, successor] = applyRevision(entry, { amount: 1, endDate: "2027-01-05" }, "2027-06");
    expect(successor).toMatchObject({ startDate: "2027-01-15", endDate: "2027-01-15" });
  });

  it("gives concurrent changes of one revision the same successor, and later changes another", () => {
    const getSuccessorId = (source, amount) => applyRevision(source, { amount }, "2027-01")[1].id;
    expect(getSuccessorId(entry, 1)).toBe(getSuccessorId(entry, 2));
    expect(getSuccessorId({ ...entry, revisionId: "later" }, 1)).not.toBe(getSuccessorId(entry, 1));
  });
});

describe("payroll days", () => {
  it.each([
    [30, "2027-03-02", ["2027-02-28", "2027-03-15", "2027-03-30"]],
    [31, "2027-02-20", ["2027-02-15", "2027-02-28", "2027-03-15", "2027-03-31"]],
    [25, "2027-03-10", ["2027-03-10", "2027-03-25"]],
  ])("starts dueDay %i on the latest payday up to %s", (dueDay, today, expected) => {
    const frequency = "semi_monthly";
    const startDate = findLatestPayday(frequency, dueDay, today);
    const entry = buildBudgetEntry("user", normalizeTiming({ frequency, startDate, dueDay }));
    expect(listDates([entry], "2027-01-01", "2027-03-31")).toEqual(expected);
  });

  it("drops a dueDay that the start date no longer falls on", () => {
    const timing = { frequency: "monthly", startDate: "2027-02-10", dueDay: 31 } as const;
    expect(normalizeTiming(timing).dueDay).toBeUndefined();
  });
});
