import { describe, expect, it } from "vitest";

import { buildObligation, buildReminder } from "../../../tests/support/records";
import { openReminderDevice } from "../../../tests/support/reminder-device";
import { TEST_USER_ID, openTestStore } from "../../../tests/support/test-store";
import {
  addInboxEntries,
  evictInboxOverflow,
  markInboxRead,
  recordElapsedReminders,
} from "./update-inbox";

const buildEntry = (id, fields = {}) => ({
  id,
  kind: "payment_recorded",
  createdAt: 0,
  isRead: false,
  ...fields,
});

describe("the inbox", () => {
  it("holds one entry per unpaid due, which each further alert marks unread", async () => {
    const debt = buildObligation(TEST_USER_ID, { dueDate: "2027-01-05" });
    const records = { obligations: [debt], reminders: [buildReminder(debt)] };
    const { store, advanceClock } = await openReminderDevice(records, "2027-01-07T10:00");
    const readInboxAt = async (time) => {
      advanceClock(time);
      await recordElapsedReminders(store);
      return store.getState().inbox;
    };
    expect(await readInboxAt("2027-01-07T10:00")).toEqual([]);
    const createdAt = new Date("2027-01-10T09:00").getTime();
    expect(await readInboxAt("2027-01-10T12:00")).toMatchObject([
      { kind: "reminder", name: debt.name, amount: 1_000_000, date: "2027-01-05", createdAt },
    ]);
    await markInboxRead(store, () => true);
    expect(await readInboxAt("2027-01-11T08:59")).toMatchObject([{ isRead: true }]);
    expect(await readInboxAt("2027-01-11T09:00")).toMatchObject([{ isRead: false }]);
  });

  it("ignores a repeated delivery", async () => {
    const { store } = await openTestStore();
    expect(await addInboxEntries(store, [buildEntry("push")])).toHaveLength(1);
    await markInboxRead(store, () => true);
    expect(await addInboxEntries(store, [buildEntry("push")])).toEqual([]);
    expect(store.getState().inbox).toMatchObject([{ isRead: true }]);
  });

  it("evicts the oldest entries past 200, but no unread refusal", async () => {
    const { store } = await openTestStore();
    const newEntries = Array.from({ length: 200 }, (_, index) =>
      buildEntry(`new-${index}`, { createdAt: 1 }),
    );
    const refusal = buildEntry("unread-refusal", { kind: "change_refused" });
    await addInboxEntries(store, [
      buildEntry("old"),
      { ...refusal, id: "read-refusal", isRead: true },
      refusal,
      ...newEntries,
    ]);
    await evictInboxOverflow(store);
    expect(store.getState().inbox).toEqual([refusal, ...newEntries]);
  });
});
