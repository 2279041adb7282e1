import { expect, it } from "vitest";
import { createStore } from "zustand/vanilla";

import { commitRows } from "@/data/commands/commit-rows";
import { buildStatement } from "@/domain/payments/statements";

import { buildObligation, buildPayment } from "../../../../tests/support/records";
import { openTestStore } from "../../../../tests/support/test-store";
import { startStatementWorker } from "./statement-worker";

it("keeps the bank's balance when a payment dated before the statement is pulled later", async () => {
  const { store, userId } = await openTestStore();
  const card = buildObligation(userId, { category: "credit_card" });
  await store.commitChanges({ obligations: [card] });
  const statement = {
    issuedOn: "2027-01-05",
    dueDate: "2027-01-25",
    minimumDue: 85_000,
    balance: 1_250_000,
  };
  await commitRows(store, card.id, (context) => buildStatement(context, statement));
  const worker = startStatementWorker({
    store,
    userId,
    sync: { state: createStore(() => ({ status: "synced" })) },
  });

  await store.commitBatch(async (batch) => {
    batch.putRecord("payments", buildPayment(card, { paidOn: "2027-01-02", amount: 300_000 }));
    batch.putRecord("payments", buildPayment(card, { paidOn: "2027-01-06", amount: 50_000 }));
  });
  await worker.runInBackground();
  await worker.runInBackground();
  worker.stop();
  // The adjustment, two payments, the adjustment's void and its one replacement.
  expect(store.getState().items[0].summary).toMatchObject({
    remainingAmount: 1_200_000,
    totalPaidAmount: 350_000,
    rowCount: 5,
  });
});
