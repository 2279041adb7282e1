import { describe, expect, it } from "vitest";

import { listRestoreRemovals } from "@/domain/backup/plan-restore";
import { getCorrectionId, getDifferenceId } from "@/domain/payments/row-ids";
import { paymentSchema } from "@/domain/schemas/payment";

import { buildVoid, openDeviceWithDebt } from "../../../tests/support/backup";
import {
  buildBudgetEntry,
  buildObligation,
  buildPayment,
  buildReminder,
} from "../../../tests/support/records";
import { TEST_USER_ID } from "../../../tests/support/test-store";
import { createBackup } from "./create-backup";
import { deleteSafetyCopies } from "./safety-copy";

describe("restoreBackup", () => {
  it("revives a deleted obligation with a newer revision, and writes nothing else", async () => {
    const account = await openDeviceWithDebt();
    const { store, obligation } = account;
    await store.commitChanges({
      reminders: [buildReminder(obligation)],
      budgetEntries: [buildBudgetEntry(TEST_USER_ID)],
    });
    const zip = await account.exportZip();
    await store.commitChanges({ obligations: [{ ...obligation, deleted: true }] });
    const previousEntries = new Set(store.database.getTable("outbox").values());
    const deletedAt = store.database.getTable("obligations").get(obligation.id).updatedAt;

    await account.restoreZip(zip);
    const newEntries = new Set(store.database.getTable("outbox").values()).difference(
      previousEntries,
    );
    expect([...newEntries].map(({ record }) => record)).toMatchObject([
      { id: obligation.id, deleted: false, updatedAt: deletedAt + 1, restoredAt: deletedAt + 1 },
    ]);
    expect(account.getRemainingAmount()).toBe(900_000);
  });

  it("derives valid ids from the longest ids, however often it runs", async () => {
    const account = await openDeviceWithDebt({}, { id: "a".repeat(200) });
    await account.appendRows({ ...account.payment, id: `${"a".repeat(199)}b` });
    for (let restoreCount = 0; restoreCount < 30; restoreCount++) {
      const zip = await account.exportZip();
      await account.appendRows(...account.listRows().map((row) => buildVoid(row)));
      await account.restoreZip(zip);
      await account.undoRestore();
      await account.restoreZip(zip);
      expect(account.getRemainingAmount()).toBe(800_000);
    }
    expect(
      account.getHistory().payments.filter((row) => !paymentSchema.safeParse(row).success),
    ).toEqual([]);
  });

  it("keeps a restored payment correctable and linked to its fee", async () => {
    const account = await openDeviceWithDebt();
    const { obligation, payment } = account;
    const fee = buildPayment(obligation, {
      id: getDifferenceId(payment.id),
      kind: "charge",
      reason: "fee",
    });
    const correction = { ...payment, id: getCorrectionId(payment.id), amount: 7 };
    await account.appendRows(fee);
    const originalZip = await account.exportZip();
    await account.appendRows(buildVoid(payment), buildVoid(fee), correction);
    const correctedZip = await account.exportZip();
    await account.appendRows(buildVoid(correction));

    await account.restoreZip(correctedZip);
    await account.restoreZip(originalZip);
    const [restoredPayment, restoredFee] = account.listRows();
    expect(restoredFee.id).toBe(getDifferenceId(restoredPayment.id));
    expect(account.getHistory().payments.map(({ id }) => id)).not.toContain(
      getCorrectionId(restoredPayment.id),
    );
  });

  it("leaves what members recorded and voided, and reverts the owner's void of their row", async () => {
    const account = await openDeviceWithDebt();
    const [selfVoidedRow, ownerVoidedRow, laterRow] = [1, 20, 300].map((amount) =>
      buildPayment(account.obligation, { amount, recordedBy: "member" }),
    );
    await account.appendRows(selfVoidedRow, ownerVoidedRow);
    const zip = await account.exportZip();
    await account.appendRows(
      buildVoid(selfVoidedRow),
      buildVoid(ownerVoidedRow, TEST_USER_ID),
      laterRow,
    );

    await account.restoreZip(zip);
    expect(account.getRemainingAmount()).toBe(900_000 - 320);
    expect(account.getHistory().payments.filter((row) => row.origin)).toMatchObject([
      { amount: 20, recordedBy: TEST_USER_ID },
    ]);
  });

  it("neither doubles nor voids a row that sync replaced with a member's", async () => {
    const account = await openDeviceWithDebt();
    const zip = await account.exportZip();
    const memberRow = { ...account.payment, recordedBy: "member", createdAt: 1 };
    await account.store.commitBatch(async (batch) => batch.putRecord("payments", memberRow));

    expect((await account.restoreZip(zip)).hasChanges).toBe(false);
  });

  it("keeps a statement's balance when a member has since added an earlier payment", async () => {
    const statement = { issuedOn: "2027-01-06", dueDate: "2027-01-25", minimumDue: 50_000 };
    const account = await openDeviceWithDebt({ statement });
    const { obligation } = account;
    await account.appendRows(
      buildPayment(obligation, {
        kind: "charge",
        reason: "statement",
        amount: 40_000,
        paidOn: "2027-01-06",
      }),
    );
    const zip = await account.exportZip();
    await account.appendRows(
      buildPayment(obligation, { recordedBy: "member", paidOn: "2027-01-02" }),
    );

    await account.restoreZip(zip);
    expect(account.getRemainingAmount()).toBe(940_000);
    account.clock.currentTime += 1_000;
    expect((await account.restoreZip(zip)).hasChanges).toBe(false);
  });

  it("does not touch another owner's obligation, or the user's rows and reminder on it", async () => {
    const account = await openDeviceWithDebt();
    const zip = await account.exportZip();
    const shared = buildObligation("partner");
    await account.store.commitChanges({
      obligations: [shared],
      payments: [buildPayment(shared, { recordedBy: TEST_USER_ID })],
      reminders: [buildReminder(shared, { userId: TEST_USER_ID })],
    });

    expect((await account.restoreZip(zip)).hasChanges).toBe(false);
    const { records } = await createBackup(account.store, account.services.computeChecksum);
    expect(records).toMatchObject({
      obligations: [{ id: account.obligation.id }],
      payments: [account.payment],
    });
  });

  it("restores preferences, but neither Premium nor access", async () => {
    const account = await openDeviceWithDebt();
    const { store, obligation } = account;
    const pullRecords = (profileFields, memberIds) =>
      store.commitBatch(async (batch) => {
        batch.putRecord("users", { ...store.getState().profile, ...profileFields });
        batch.putRecord("obligations", {
          ...obligation,
          name: `Shared with ${memberIds.length}`,
          memberIds,
        });
      });
    await pullRecords({ isPremium: true, theme: "dark", accent: "rose", birdOutfit: "salakot" }, [
      "member",
    ]);
    const zip = await account.exportZip();
    await pullRecords({ isPremium: false, theme: "light", accent: "teal", birdOutfit: "none" }, []);

    await account.restoreZip(zip);
    expect(store.getState().profile).toMatchObject({
      isPremium: false,
      theme: "dark",
      accent: "teal",
      birdOutfit: "none",
    });
    expect(store.getState().items[0].obligation).toMatchObject({
      name: "Shared with 1",
      memberIds: [],
    });
  });

  it("lists the open shares of the obligations that it removes", async () => {
    const { store, services, obligation } = await openDeviceWithDebt();
    const { records } = await createBackup(store, services.computeChecksum);
    const newObligation = buildObligation(TEST_USER_ID);
    await store.commitChanges({ obligations: [newObligation, buildObligation("partner")] });
    const shares = [newObligation, obligation].flatMap(({ id }) =>
      ["accepted", "pending", "revoked"].map((status) => ({ obligationId: id, status })),
    );

    expect(listRestoreRemovals(records, { ...store.getState(), shares })).toMatchObject({
      obligations: [{ id: newObligation.id }],
      shares: shares.slice(0, 2),
    });
  });

  it("keeps one safety copy, which sign-out deletes", async () => {
    const account = await openDeviceWithDebt();
    const zip = await account.exportZip();
    await account.appendRows(buildVoid(account.payment));
    await account.restoreZip(zip);
    await account.undoRestore();
    expect(account.fileContents.size).toBe(1);
    await deleteSafetyCopies(account.store, account.services.files, "all");
    expect(account.fileContents.size).toBe(0);
  });
});
