import { describe, expect, it } from "vitest";

import { buildObligation } from "../../../tests/support/records";
import { openTestStore } from "../../../tests/support/test-store";
import { addMemberReminders } from "./add-member-reminders";

const obligation = buildObligation("owner", { dueDate: "2027-01-12" });

/** Stores a share as a pull would, runs the command and returns the live reminders. */
async function receiveShare(store, id, status = "accepted") {
  await store.commitBatch(async (batch) => {
    batch.putRecord("obligations", obligation);
    batch.putRecord("shares", {
      id,
      status,
      obligationId: obligation.id,
      memberId: store.getState().userId,
    });
  });
  await addMemberReminders(store);
  return store.getState().reminders;
}

describe("addMemberReminders", () => {
  it("adds the same reminder on every device, once the invite is accepted", async () => {
    const [{ store }, otherDevice] = await Promise.all([openTestStore(), openTestStore()]);
    expect(await receiveShare(store, "first", "pending")).toEqual([]);
    const reminders = await receiveShare(store, "first");
    expect(reminders).toMatchObject([{ firstAt: "2027-01-10T09:00", untilPaid: true }]);
    expect(await receiveShare(otherDevice.store, "first")).toMatchObject([{ id: reminders[0].id }]);
  });

  it("neither doubles a returning member's reminder nor revives a deleted one", async () => {
    const { store } = await openTestStore();
    const [reminder] = await receiveShare(store, "first");
    expect(await receiveShare(store, "second")).toEqual([reminder]);
    await store.commitChanges({ reminders: [{ ...reminder, deleted: true }] });
    expect(await receiveShare(store, "second")).toEqual([]);
    expect(await receiveShare(store, "third")).toHaveLength(1);
  });
});
