import * as fc from "fast-check";
import { describe, expect, it } from "vitest";

import { AccountLimitError } from "@/domain/account-errors";
import { exportObligations } from "@/domain/csv/export-csv";
import { ImportError } from "@/domain/csv/import-error";
import { LIMITS } from "@/domain/limits";

import { parseCsv, readSample } from "../../../tests/support/csv";
import { buildObligation, buildPayment } from "../../../tests/support/records";
import { TEST_USER_ID, openTestStore } from "../../../tests/support/test-store";
import { importObligations } from "./import-obligations";

const TWIN_ROWS = "Name,Amount,Due date\nLoad,50,2027-02-01\nLoad,50,2027-02-01\nAte,100,";
const STACKED_TABLES = `Name,Amount,Monthly,Terms,Months paid,Paid,Balance,Due,Status
A,18000,1850,12,4,,14800,every 8th,
B,5000,1000,,,500,,15-Jan,
C,,300,,,,,katapusan,Cancelled
Card,Amount,Minimum,Statement date,Due,Type
D,9000,500,Dec 20,Jan 14,
E,500,,,15/30,Recurring`;

const importCsv = async (store, content, options) =>
  (await importObligations(store, parseCsv(content, options).rows)).addedCount;
const listIds = (store) => store.getState().items.map(({ obligation }) => obligation.id);
const mapBalances = (store) =>
  Object.fromEntries(
    store.getState().items.map(({ obligation, summary }) => [obligation.name, summary]),
  );
const exportAccount = async (store) =>
  exportObligations({ ...store.getState(), getHistory: await store.loadHistories() });
const deleteObligations = (store, ids) =>
  store.commitChanges(({ itemsById }) => ({
    obligations: ids.map((id) => ({ ...itemsById.get(id).obligation, deleted: true })),
  }));

/** Opens an account with one part-paid obligation of each type. */
async function openSeededStore() {
  const { store } = await openTestStore();
  const obligations = [
    {
      type: "one_time",
      statement: { issuedOn: "2026-12-20", dueDate: "2027-01-10", minimumDue: 150_000 },
    },
    { type: "recurring", termChanges: [{ fromIndex: 1, amount: 50_000 }] },
    { type: "installment", installmentCount: 12, priorInstallmentCount: 5 },
    { type: "monthly_interest", interestRatePct: 2.5, interestBasis: "diminishing" },
  ].map((terms) =>
    buildObligation(TEST_USER_ID, { name: terms.type, dueDate: "2026-10-31", ...terms }),
  );
  await store.commitChanges({
    obligations,
    payments: obligations.map((obligation) => buildPayment(obligation)),
  });
  return store;
}

describe("importObligations", () => {
  it("gives dated rows the default reminder and merges the spellings of a payee", async () => {
    const { store } = await openTestStore();
    await store.commitChanges({
      obligations: [buildObligation(TEST_USER_ID, { payee: "Tita Niña" })],
    });
    await importCsv(
      store,
      "Name,Amount,Due,Payee,Status\nA,1,2027-02-10,tita nina,\nB,1,,Kuya,\nC,1,2027-02-10,KUYA,Archived",
    );
    const { items, reminders, itemsById } = store.getState();
    expect(items.map(({ obligation }) => obligation.payee)).toEqual([
      "Tita Niña",
      "Tita Niña",
      "Kuya",
      "Kuya",
    ]);
    expect(reminders).toMatchObject([{ firstAt: "2027-02-08T09:00", untilPaid: true }]);
    expect(itemsById.get(reminders[0].obligationId).obligation.name).toBe("A");
  });

  it("imports identical rows once each, and again only what was deleted", async () => {
    const { store } = await openTestStore();
    expect(await Promise.all([importCsv(store, TWIN_ROWS), importCsv(store, TWIN_ROWS)])).toEqual([
      3, 0,
    ]);
    await store.commitChanges(({ items }) => ({
      obligations: [{ ...items[2].obligation, name: "Renamed", startBalance: 1 }],
    }));
    expect(await importCsv(store, "Halaga;Pangalan\n₱100.00;ATE\n200;Ate")).toBe(1);
    await deleteObligations(store, listIds(store).slice(0, 1));
    expect([await importCsv(store, TWIN_ROWS), await importCsv(store, TWIN_ROWS)]).toEqual([1, 0]);
  });

  it("recognises a row that was typed into the app, and dates without a month or year a year later", async () => {
    const { store } = await openTestStore();
    await store.commitChanges({ obligations: [buildObligation(TEST_USER_ID)] });
    const text =
      "Name,Amount,Due\nUtang kay Ate,10000,\nRent,5000,every 15th\nTuition,900,15-Jan\nDate,Name,Amount\n2027-01-20,Bigas,350";
    expect(await importCsv(store, text)).toBe(3);
    expect(await importCsv(store, text, { today: "2028-02-20" })).toBe(0);
  });

  it("derives the same ids on the user's devices, and others for another user", async () => {
    const [firstIds, secondIds, otherIds] = await Promise.all(
      [TEST_USER_ID, TEST_USER_ID, "other-user"].map(async (userId) => {
        const { store } = await openTestStore({ userId });
        await importCsv(store, TWIN_ROWS);
        return [...store.database.getTable("outbox").keys()];
      }),
    );
    expect(secondIds).toEqual(firstIds);
    expect(new Set([...firstIds, ...otherIds]).size).toBe(10);
  });

  it("adds nothing from the account's own export, and restores its balances after deletion", async () => {
    const store = await openSeededStore();
    const expectedBalances = mapBalances(store);
    const bytes = await exportAccount(store);
    expect(await importCsv(store, bytes)).toBe(0);

    await deleteObligations(store, listIds(store));
    expect([await importCsv(store, bytes), await importCsv(store, bytes)]).toEqual([4, 0]);
    expect(await importCsv(store, await exportAccount(store))).toBe(0);
    expect(mapBalances(store)).toEqual(expectedBalances);
    // The server sends no push for a row that has an origin.
    expect((await store.loadHistory(listIds(store)[0])).payments).toMatchObject([
      { origin: "import" },
    ]);
  });

  it("writes nothing when the account would exceed its limit or the storage fails", async () => {
    const { store, storage } = await openTestStore();
    await expect(
      importCsv(store, `Name,Amount\n${"A,1\n".repeat(LIMITS.obligationCount + 1)}`),
    ).rejects.toThrow(AccountLimitError);
    storage.beforeWrite = () => {
      throw new Error("Disk full");
    };
    await expect(importCsv(store, TWIN_ROWS)).rejects.toThrow("Disk full");
    expect(store.getState()).toMatchObject({ items: [], reminders: [], pendingChangeCount: 0 });
  });

  it("either refuses a mutated file or stores exactly what the preview showed", async () => {
    const samples = ["clean.csv", "home-made.csv", "owed.csv", "wallos.csv"]
      .map(readSample)
      .concat([await exportAccount(await openSeededStore()), STACKED_TABLES])
      .map((bytes) =>
        Buffer.from(bytes)
          .toString()
          .split(/([,;\n])/),
      );
    const replacement = fc.oneof(
      fc.constantFrom("", '"', ",", "\n", "0", "-1", "31", "1000", "100%", "0.01", "999999999.99"),
      fc.constantFrom(
        "1990-01-01",
        "2100-12-31",
        "2/3/27",
        "Daily",
        "Paid",
        "__proto__",
        "'",
        "\u200B",
      ),
      fc.constantFrom(...new Set(samples.flat())),
      fc.string({ unit: "binary" }),
      fc.uint8Array({ maxLength: 2 }),
    );
    const mutations = fc.array(fc.tuple(fc.nat(), replacement), { minLength: 1, maxLength: 6 });
    await fc.assert(
      fc.asyncProperty(fc.constantFrom(...samples), mutations, async (sample, edits) => {
        const tokens = sample.slice();
        edits.forEach(([index, token]) => (tokens[index % tokens.length] = token));
        let rows;
        try {
          ({ rows } = parseCsv(Buffer.concat(tokens.map((token) => Buffer.from(token)))));
        } catch (error) {
          expect(error).toBeInstanceOf(ImportError);
          return;
        }
        const { store } = await openTestStore();
        await importObligations(store, rows);
        expect(store.getState().items).toMatchObject(
          rows.map(({ remainingAmount, nextDue }) => ({ summary: { remainingAmount, nextDue } })),
        );
        expect(await importObligations(store, rows)).toMatchObject({ addedCount: 0 });
        await store.close();
      }),
      { numRuns: 500 },
    );
  });
});
