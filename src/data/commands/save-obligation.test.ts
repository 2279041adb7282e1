import { describe, expect, it } from "vitest";

import { RecordUnavailableError } from "@/domain/account-errors";
import { createEditBaseline } from "@/domain/obligations/edit-baseline";

import { buildObligation, buildPayment, buildReminder } from "../../../tests/support/records";
import { TEST_USER_ID, openTestStore } from "../../../tests/support/test-store";
import { createObligation, editObligation } from "./save-obligation";

const INPUT = {
  name: "Rent",
  category: "other",
  type: "recurring",
  startBalance: 500_000,
  dueDay: 15,
};
const BILL = buildObligation(TEST_USER_ID, {
  ...INPUT,
  dueDate: "2026-12-15",
  payee: "Aling Nena",
});
const OPTIONS = { newId: "new", shouldRemind: false };

function editBill(store, rows, changes) {
  const baseline = createEditBaseline(BILL, rows, store.getState().today);
  const input = { ...baseline.input, dueDay: undefined, ...changes };
  return editObligation(store, BILL.id, { baseline, input, scope: "upcoming" }, OPTIONS);
}

describe("createObligation", () => {
  it("stores the obligation and its reminder together or not at all, and once on a retry", async () => {
    const { store, storage } = await openTestStore();
    const saveBill = () => createObligation(store, INPUT, { ...OPTIONS, shouldRemind: true });
    storage.beforeWrite = () => {
      throw new Error("Storage is full");
    };
    await expect(saveBill()).rejects.toThrow("Storage is full");
    expect(store.getState()).toMatchObject({ items: [], reminders: [] });

    storage.beforeWrite = () => {};
    await Promise.all([saveBill(), saveBill()]);
    expect((await openTestStore({ storage })).store.getState()).toMatchObject({
      items: [{ obligation: { id: "new", dueDate: "2027-01-15" } }],
      reminders: [{ obligationId: "new", firstAt: "2027-01-13T09:00" }],
    });
  });

  it("reuses the known spelling of a payee", async () => {
    const { store } = await openTestStore();
    await store.commitChanges({ obligations: [BILL] });
    await createObligation(store, { ...INPUT, payee: "aling  nena" }, OPTIONS);
    expect(store.getState().itemsById.get("new").obligation.payee).toBe("Aling Nena");
  });
});

describe("editObligation", () => {
  it("applies the edit after a write that is still queued", async () => {
    const { store } = await openTestStore();
    void store.commitChanges({ obligations: [{ ...BILL, archived: true, notes: "Unit 2" }] });
    expect(await editBill(store, [], { name: "Upa" })).toBe(BILL.id);
    expect(store.getState().items).toMatchObject([
      { obligation: { name: "Upa", archived: true, notes: "Unit 2" } },
    ]);
  });

  it.each([{ deleted: true }, { ownerId: "other-user" }])(
    "refuses a record with %j",
    async (fields) => {
      const { store } = await openTestStore();
      await store.commitChanges({ obligations: [{ ...BILL, ...fields }] });
      await expect(editBill(store, [], { name: "Upa" })).rejects.toThrow(RecordUnavailableError);
    },
  );

  it("gives a bill's successor its reminders and its advance payment", async () => {
    const { store } = await openTestStore();
    const payments = [buildPayment(BILL, { amount: 520_000 })];
    const repetition = { repeat: "hourly_n", everyHours: 6, leadDays: 1, untilPaid: false };
    await store.commitChanges({
      obligations: [BILL],
      payments,
      reminders: [buildReminder(BILL, repetition)],
    });

    expect(await editBill(store, payments, { frequency: "weekly", startBalance: 125_000 })).toBe(
      "new",
    );
    const { itemsById, reminders } = store.getState();
    expect(itemsById.get(BILL.id).obligation.successorId).toBe("new");
    expect(itemsById.get(BILL.id).summary).toMatchObject({
      status: "paid",
      overpaidAmount: 0,
      paidThisMonthAmount: 520_000,
    });
    expect(itemsById.get("new").summary).toMatchObject({
      nextDue: { date: "2027-01-15", amount: 105_000 },
      paidThisMonthAmount: 0,
    });
    expect(reminders).toMatchObject([
      { obligationId: BILL.id },
      { obligationId: "new", firstAt: "2027-01-14T09:00", ...repetition },
    ]);
  });
});
