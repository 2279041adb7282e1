import * as fc from "fast-check";
import { afterEach, describe, expect, it, vi } from "vitest";

import { AlertReconciler } from "@/data/reminders/alert-reconciler";
import { addDays, toCalendarDate, toInstant } from "@/domain/calendar-date";

import { buildObligation, buildPayment, buildReminder } from "../support/records";
import { openReminderDevice } from "../support/reminder-device";
import { TEST_USER_ID } from "../support/test-store";

const HOUR_MS = 3_600_000;
const START_DATE = "2027-01-07";
const START_TIME = `${START_DATE}T10:00`;
const END_TIME = "2027-01-21T23:59";

const scenarioArbitrary = fc.record({
  dueOffset: fc.integer({ min: -10, max: 14 }),
  leadDays: fc.integer({ min: 0, max: 7 }),
  time: fc.constantFrom("06:15", "09:00", "20:30"),
  stepHours: fc.constantFrom(1, 1, 3, 24, 24, 168),
});

/** Builds a debt with an until-paid reminder, and computes its alert times without the planner. */
function buildScenario({ dueOffset, leadDays, time, stepHours }) {
  const obligation = buildObligation(TEST_USER_ID, { dueDate: addDays(START_DATE, dueOffset) });
  const firstDate = addDays(obligation.dueDate, -leadDays);
  const repeat = { 24: "daily", 168: "weekly" }[stepHours];
  const reminder = buildReminder(obligation, {
    firstAt: `${firstDate}T${time}`,
    anchorDueDate: obligation.dueDate,
    leadDays,
    ...(repeat ? { repeat } : { repeat: "hourly_n", everyHours: stepHours }),
  });
  const owedTimes = [];
  for (
    let fireAt = +toInstant(firstDate, time);
    fireAt <= +new Date(END_TIME);
    fireAt += stepHours * HOUR_MS
  )
    if (fireAt > +new Date(START_TIME)) owedTimes.push(fireAt);
  return { obligation, reminder, owedTimes };
}

function openScenarios(scenarios, payments = [], now = START_TIME) {
  const obligations = scenarios.map(({ obligation }) => obligation);
  const reminders = scenarios.map(({ reminder }) => reminder);
  return openReminderDevice({ obligations, reminders, payments }, now);
}

const buildScenariosArbitrary = (minLength, maxLength) =>
  fc.array(scenarioArbitrary.map(buildScenario), { minLength, maxLength, size: "max" });
const listDates = (times) => [...new Set(times.map((time) => toCalendarDate(time)))].sort();

/** Leaves the phone unopened, checks the cap and the days with alerts, and returns the deliveries. */
async function simulateUnopenedPhone(scenarios) {
  const { scheduler, advanceClock } = await openScenarios(scenarios);
  advanceClock(END_TIME);
  expect(scheduler.peakPendingCount).toBeLessThanOrEqual(60);
  expect(listDates(scheduler.delivered.map(({ fireAt }) => fireAt))).toEqual(
    listDates(scenarios.flatMap(({ owedTimes }) => owedTimes)),
  );
  return scheduler.delivered;
}

afterEach(() => vi.unstubAllEnvs());

describe("an iPhone left unopened and offline for 14 days", () => {
  it("fires the first alert of each of 20 obligations, and is silent on no owed day", async () => {
    const property = fc.asyncProperty(buildScenariosArbitrary(20, 20), async (scenarios) => {
      const delivered = await simulateUnopenedPhone(scenarios);
      for (const { obligation, owedTimes } of scenarios) {
        const fireTimes = delivered
          .filter(({ subject }) => subject.kind === "due" && subject.obligationId === obligation.id)
          .map(({ fireAt }) => fireAt);
        expect(fireTimes).toEqual(owedTimes.slice(0, Math.max(1, fireTimes.length)));
      }
    });
    await fc.assert(property, { numRuns: 25 });
  });

  it.each([
    [1, 3],
    [45, 90],
  ])("is silent on no owed day with %i to %i obligations", async (minimumCount, maximumCount) => {
    const property = fc.asyncProperty(
      buildScenariosArbitrary(minimumCount, maximumCount),
      async (scenarios) => {
        await simulateUnopenedPhone(scenarios);
      },
    );
    await fc.assert(property, { numRuns: 15 });
  });
});

describe("a phone in use", () => {
  it("holds the same alerts after any payments and delays as a phone that plans afresh", async () => {
    const stepArbitrary = fc.record({
      index: fc.nat(7),
      amount: fc.constantFrom(100, 1_000_000),
      delayHours: fc.constantFrom(0, 1, 30),
    });
    const property = fc.asyncProperty(
      buildScenariosArbitrary(8, 8),
      fc.array(stepArbitrary),
      async (scenarios, steps) => {
        const device = await openScenarios(scenarios);
        const payments = [];
        for (const { index, amount, delayHours } of steps) {
          device.advanceClock(device.clock.currentTime + delayHours * HOUR_MS);
          payments.push(buildPayment(scenarios[index].obligation, { amount }));
          await device.commitAndReconcile({ payments });
        }
        const freshDevice = await openScenarios(scenarios, payments, device.clock.currentTime);
        expect(device.scheduler.pending).toEqual(freshDevice.scheduler.pending);
        expect(device.scheduler.peakPendingCount).toBeLessThanOrEqual(60);
      },
    );
    await fc.assert(property, { numRuns: 25 });
  });

  it.each([
    ["2027-03-14", "02:30", "2027-03-14T03:30-07:00"],
    ["2027-11-07", "02:30", "2027-11-07T02:30-08:00"],
    ["2027-11-07", "01:30", "2027-11-07T01:30-07:00"],
  ])("on %s in Los Angeles fires a daily %s alert once", async (date, time, expectedTime) => {
    vi.stubEnv("TZ", "America/Los_Angeles");
    const scenario = buildScenario({ dueOffset: 0, leadDays: 0, time, stepHours: 24 });
    const device = await openScenarios([scenario], [], `${date}T00:00`);
    while (toCalendarDate(device.clock.currentTime) === date) {
      device.advanceClock(device.clock.currentTime + HOUR_MS / 6);
      await new AlertReconciler(device.store, device.scheduler).reconcileAlerts();
    }
    expect(device.scheduler.delivered.map(({ fireAt }) => fireAt)).toEqual([
      Date.parse(expectedTime),
    ]);
  });
});
