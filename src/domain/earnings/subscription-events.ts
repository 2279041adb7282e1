import { z } from "zod";

import { DAY_MS } from "@/domain/calendar-date";
import { timestampSchema } from "@/domain/schemas/fields";

/** Without an `expiry` event, Premium outlasts its period by this long, since a renewal may come late. */
const RENEWAL_GRACE_MS = 3 * DAY_MS;

const eventShape = {
  /** The store's id of the paid period that the event concerns. */
  periodId: z.string().min(1),
  /** When it happened at the store, not when it was delivered. */
  occurredAt: timestampSchema,
};

/** `purchase` is the first paid period. `kind` and `periodId` together identify an event. */
export const subscriptionEventSchema = z.discriminatedUnion("kind", [
  z.object({ ...eventShape, kind: z.enum(["purchase", "renewal"]), periodEndsAt: timestampSchema }),
  z.object({ ...eventShape, kind: z.enum(["expiry", "refund"]) }),
]);

export type SubscriptionEvent = z.infer<typeof subscriptionEventSchema>;

/** A set union. All state is derived from the set, so repetition and order have no effect. */
export function mergeEvents(
  storedEvents: readonly SubscriptionEvent[],
  receivedEvents: readonly SubscriptionEvent[],
): SubscriptionEvent[] {
  const eventsByKey = new Map<string, SubscriptionEvent>();
  for (const event of [...storedEvents, ...receivedEvents]) {
    const key = `${event.kind}:${event.periodId}`;
    if (!eventsByKey.has(key)) eventsByKey.set(key, event);
  }
  return [...eventsByKey.values()];
}

/** Returns when the subscription lapses without further events, or undefined if it has lapsed. */
export function computeActiveUntil(
  events: readonly SubscriptionEvent[],
  currentTime: number,
): number | undefined {
  const hasEvent = (kind: SubscriptionEvent["kind"], periodId: string): boolean =>
    events.some((event) => event.kind === kind && event.periodId === periodId);
  const periods = events.filter((event) => "periodEndsAt" in event);
  const latestEnd = Math.max(...periods.map(({ periodEndsAt }) => periodEndsAt));
  const activeUntil = Math.max(
    ...periods
      .filter(({ periodId }) => !hasEvent("expiry", periodId) && !hasEvent("refund", periodId))
      .map(
        ({ periodEndsAt }) => periodEndsAt + (periodEndsAt === latestEnd ? RENEWAL_GRACE_MS : 0),
      ),
  );
  return activeUntil > currentTime ? activeUntil : undefined;
}
