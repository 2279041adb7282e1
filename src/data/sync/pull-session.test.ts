import { describe, expect, it, onTestFinished, vi } from "vitest";

import { indexes } from "../../../firestore.indexes.json";
import { buildObligation, buildPayment } from "../../../tests/support/records";
import { TEST_USER_ID, openTestStore } from "../../../tests/support/test-store";
import { PullSession } from "./pull-session";

// The emulator serves any query, so only production would report a missing index.
it("has a composite index for every query that resumes from a cursor", async () => {
  const { store } = await openTestStore();
  const subscribe = vi.fn(() => vi.fn());
  const session = new PullSession(store, { subscribe }, 0, {
    onWaiting: vi.fn(),
    needsReceipts: () => true,
  });
  const [, sharedObserver] = subscribe.mock.calls.find(([{ field }]) => field === "memberIds");
  sharedObserver.onSnapshot({ changedDocuments: [], listIds: () => ["shared-obligation"] });
  session.stop();

  const queries = subscribe.mock.calls.flatMap(([query]) => ("syncedAfter" in query ? query : []));
  expect(queries.map(({ field }) => field)).toContain("obligationId");
  for (const { collection, field } of queries) {
    expect(indexes).toContainEqual({
      collectionGroup: collection,
      queryScope: "COLLECTION",
      fields: [field, "syncedAt"].map((fieldPath) => ({ fieldPath, order: "ASCENDING" })),
    });
  }
});

describe("a document that fails validation", () => {
  const HOUR_MS = 3_600_000;

  /** Pulls `documents`, as `[collection, fields]`, and resolves to a function that delivers more. */
  async function pullDocuments(store, serverTime, documents) {
    const listeners = new Map();
    const onCurrent = vi.fn();
    const emitSnapshot = ({ collection, field, value, syncedAfter = -Infinity }, observer) => {
      const changedDocuments = documents
        .filter(([name, fields]) => name === collection && [fields[field]].flat().includes(value))
        .flatMap(([, fields]) => (fields.syncedAt > syncedAfter ? fields : []));
      observer.onSnapshot({
        changedDocuments,
        listIds: () => changedDocuments.map(({ id }) => id),
      });
    };
    const subscribe = (query, observer) => {
      listeners.set(query, observer);
      queueMicrotask(() => emitSnapshot(query, observer));
      return () => listeners.delete(query);
    };
    new PullSession(store, { subscribe }, serverTime, {
      onCurrent,
      onWaiting: vi.fn(),
      needsReceipts: () => false,
    });
    await vi.waitUntil(() => onCurrent.mock.calls.length === 1, { timeout: 60_000 });
    return async (document) => {
      documents.push(document);
      listeners.forEach((observer, query) => emitSnapshot(query, observer));
      await vi.waitUntil(() => onCurrent.mock.calls.length === 2, { timeout: 60_000 });
    };
  }

  it.each(
    [TEST_USER_ID, "other-owner"].flatMap((ownerId) => [
      ["payments", ownerId],
      ["obligations", ownerId],
    ]),
  )("in %s of %s is pulled by the first launch that can read it", async (collection, ownerId) => {
    const logSpy = vi.spyOn(console, "warn").mockReturnValue();
    onTestFinished(() => logSpy.mockRestore());
    const { store } = await openTestStore();
    const memberIds = ownerId === TEST_USER_ID ? [] : [TEST_USER_ID];
    const obligation = { ...buildObligation(ownerId, { memberIds }), syncedAt: HOUR_MS };
    const payment = { ...buildPayment(obligation), syncedAt: HOUR_MS };
    const getRemainingAmount = () =>
      store.getState().itemsById.get(obligation.id)?.summary.remainingAmount;
    const invalidDocument = collection === "payments" ? payment : obligation;
    const { createdAt } = invalidDocument;
    invalidDocument.createdAt = "a later format";

    // The payment arrives after the first session has committed its cursors.
    const documents = [["obligations", obligation]];
    const deliverDocument = await pullDocuments(store, HOUR_MS, documents);
    await deliverDocument(["payments", payment]);
    await pullDocuments(store, 2 * HOUR_MS, documents);
    expect(getRemainingAmount()).toBe(collection === "payments" ? 1_000_000 : undefined);

    // Its `syncedAt` is unchanged, as when the app is updated rather than the document.
    invalidDocument.createdAt = createdAt;
    await pullDocuments(store, 3 * HOUR_MS, documents);
    expect(getRemainingAmount()).toBe(900_000);
  });
});
