import { afterEach, beforeEach, expect, it, vi } from "vitest";

import { CHECK_DELAY_MS, recoverMissedChanges } from "./recover-missed-changes";

const [OLD_DOCUMENT, NEW_DOCUMENT] = [1, 2].map((syncedAt) => ({ id: "first", syncedAt }));
const OTHER_DOCUMENT = { id: "second", syncedAt: 1 };

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

const advanceChecks = (checkCount) => vi.advanceTimersByTimeAsync(checkCount * CHECK_DELAY_MS);

/** Subscribes by `field`, and emits `initialDocuments` as the listener's first snapshot. */
function startListener(field, initialDocuments) {
  const subscribe = vi.fn(() => vi.fn());
  const readDocuments = vi.fn().mockResolvedValue(initialDocuments);
  const deliveries = [];
  const unsubscribe = recoverMissedChanges({ subscribe }, readDocuments).subscribe(
    { field },
    {
      onSnapshot: ({ changedDocuments, listIds }) => deliveries.push([changedDocuments, listIds()]),
    },
  );
  const emitSnapshot = (changedDocuments) =>
    subscribe.mock.lastCall[1].onSnapshot({
      changedDocuments,
      listIds: () => changedDocuments.map(({ id }) => id),
    });
  emitSnapshot(initialDocuments);
  deliveries.length = 0;
  return { readDocuments, deliveries, emitSnapshot, unsubscribe };
}

it.each([
  ["an edit", [NEW_DOCUMENT, OTHER_DOCUMENT], [[[NEW_DOCUMENT], ["first", "second"]]]],
  ["a removal", [OTHER_DOCUMENT], [[[], ["second"]]]],
  ["nothing", [OLD_DOCUMENT, OTHER_DOCUMENT], []],
])("checks once after attaching, when %s was missed", async (_, documents, expectedDeliveries) => {
  const { readDocuments, deliveries } = startListener("ownerId", [OLD_DOCUMENT, OTHER_DOCUMENT]);
  readDocuments.mockResolvedValue(documents);
  await advanceChecks(3);
  expect(deliveries).toEqual(expectedDeliveries);
  expect(readDocuments).toHaveBeenCalledOnce();
});

it("checks an absent document until it unsubscribes, and delivers its creation once", async () => {
  const { readDocuments, deliveries, unsubscribe } = startListener("id", []);
  await advanceChecks(2);
  readDocuments.mockRejectedValueOnce(new Error("Unavailable")).mockResolvedValue([{ id: "user" }]);
  await advanceChecks(3);
  expect(deliveries).toEqual([[[{ id: "user" }], ["user"]]]);
  unsubscribe();
  await advanceChecks(2);
  expect(readDocuments).toHaveBeenCalledTimes(5);
});

it("discards a read that resolves after a later snapshot", async () => {
  const { readDocuments, deliveries, emitSnapshot } = startListener("id", [OLD_DOCUMENT]);
  readDocuments.mockImplementation(async () => {
    emitSnapshot([NEW_DOCUMENT]);
    return [OLD_DOCUMENT];
  });
  await advanceChecks(2);
  expect(deliveries).toEqual([[[NEW_DOCUMENT], ["first"]]]);
});
