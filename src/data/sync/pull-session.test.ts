import { expect, it, vi } from "vitest";

import { indexes } from "../../../firestore.indexes.json";
import { openTestStore } from "../../../tests/support/test-store";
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
