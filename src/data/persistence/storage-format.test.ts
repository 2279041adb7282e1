import { describe, expect, it, vi } from "vitest";

import { Session } from "@/data/session/session";

import storedValues from "../../../tests/fixtures/device-storage-v1.json";
import { MemoryStorage } from "../../../tests/support/memory-storage";

describe("storage format version 1", () => {
  it.each([
    ["on the day it was written", new Date(2027, 0, 7, 12)],
    ["on a later day", new Date(2027, 0, 9)],
  ])("opens whole %s", async (_day, date) => {
    const storage = new MemoryStorage();
    storage.values = new Map(Object.entries(storedValues));
    const subscribe = () => vi.fn();
    const services = {
      storage,
      auth: { subscribeToUser: subscribe },
      deviceEvents: { subscribeToActivity: subscribe, subscribeToConnectivity: subscribe },
      getCurrentTime: () => date.getTime(),
    };
    const session = new Session(services, []);
    await session.resume();
    const { store, sync } = session.state.getState().account;
    sync.stop();

    expect((await store.loadHistories())("debt")).toMatchObject({
      payments: [
        { id: "synced-payment", note: "Bayad ₱ 🐦" },
        { id: "unsynced-payment" },
        { id: "journal-payment" },
      ],
      receipts: [{ paymentId: "unsynced-payment" }],
    });
    expect(store.getState()).toMatchObject({
      userId: "maria",
      profile: { displayName: "Maria", theme: "dark" },
      items: [
        { obligation: { name: "Utang kay Ate" }, summary: { remainingAmount: 599_950 } },
        { obligation: { name: "Meralco" }, summary: { remainingAmount: 200_000 } },
      ],
      reminders: [{ obligationId: "debt" }],
      budgetEntries: [{ name: "Sweldo" }],
      shares: [{ role: "payer" }],
      inbox: [{ kind: "change_refused" }],
      receiptUploads: [{ id: "receipt" }],
      localValues: new Map([["lastPaymentMethod", { id: "lastPaymentMethod", value: "gcash" }]]),
      hasCompletedPull: true,
      isRecovering: false,
    });
    expect([...store.database.getTable("outbox").values()]).toMatchObject([
      { id: "payments/unsynced-payment", record: { amount: 250_050 } },
      { id: "receipts/receipt" },
      { id: "payments/journal-payment", record: { amount: 50_000 } },
      { id: "users/maria", editedFields: ["theme"] },
    ]);
    await store.close();
  });
});
