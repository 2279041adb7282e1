import * as fc from "fast-check";
import { describe, expect, it } from "vitest";

import { DAY_MS } from "@/domain/calendar-date";

import {
  buildStoreEvents,
  createDeliveriesArbitrary,
} from "../../../tests/support/earnings-arbitraries";
import { computeActiveUntil, mergeEvents } from "./subscription-events";

const EVENTS = buildStoreEvents(0);

describe("subscription events", () => {
  it.each([
    [["purchase"], 1, 33],
    [["purchase"], 33, undefined],
    [["purchase", "expiry"], 30, undefined],
    [["purchase", "earlyRefund"], 29, undefined],
    [["earlyRefund"], 29, undefined],
    [["renewal"], 31, 63],
    [["purchase", "expiry", "renewal"], 31, 63],
    [["purchase", "earlyRefund", "renewal"], 31, 63],
    [["purchase", "renewal", "lateRefund"], 31, undefined],
  ])(
    "%j on day %i are active until day %s, in any order and with repeats",
    async (names, day, expectedDay) => {
      await fc.assert(
        fc.asyncProperty(createDeliveriesArbitrary(names), async (deliveries) => {
          const events = deliveries.reduce(
            (stored, name) => mergeEvents(stored, [EVENTS[name]]),
            [],
          );
          expect(events).toHaveLength(names.length);
          expect(computeActiveUntil(events, day * DAY_MS)).toBe(
            expectedDay && expectedDay * DAY_MS,
          );
        }),
      );
    },
  );

  it("keep the first version of a repeated event", () => {
    const { purchase } = EVENTS;
    expect(mergeEvents([purchase], [{ ...purchase, occurredAt: 5 }])).toEqual([purchase]);
  });
});
