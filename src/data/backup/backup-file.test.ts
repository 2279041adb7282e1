import { readFileSync } from "node:fs";

import * as fc from "fast-check";
import { strFromU8, strToU8, unzipSync, zipSync } from "fflate";
import { describe, expect, it, vi } from "vitest";

import { COLLECTION_SCHEMAS } from "@/data/store/tables";
import { readArchive, writeArchive } from "@/domain/backup/backup-archive";
import { BackupError } from "@/domain/backup/backup-error";
import { MAXIMUM_RECORDS_BYTES } from "@/domain/backup/records-size";
import { LIMITS } from "@/domain/limits";

import { openMemoryArchive } from "../../../dev/browser/memory-archive";
import { computeChecksum } from "../../../functions/src/backup/compute-checksum";
import { openBackupDevice } from "../../../tests/support/backup";
import { TEST_USER_ID } from "../../../tests/support/test-store";

const FIXTURE = new Uint8Array(readFileSync("tests/fixtures/backup-v1.zip"));
const ENTRIES = unzipSync(FIXTURE);
const MANIFEST = JSON.parse(strFromU8(ENTRIES["manifest.json"]));
const RECORDS = JSON.parse(strFromU8(ENTRIES["records.json"]));
const RECEIPT_PATH = "receipts/receipt-1.jpg";
const EXPECTED_BALANCES = {
  "Utang kay Niño 🙏": 700_000,
  "Phone hulugan": 1_100_000,
  Sangla: 525_000,
  Water: 48_000,
};

const encodeJson = (value) => strToU8(JSON.stringify(value));
const replaceEntries = (entries) =>
  zipSync(
    Object.fromEntries(Object.entries({ ...ENTRIES, ...entries }).filter(([, bytes]) => bytes)),
    { level: 0 },
  );
const replaceManifest = (fields) =>
  replaceEntries({ "manifest.json": encodeJson({ ...MANIFEST, ...fields }) });

/** Returns the fixture with other records and a checksum that matches them. */
async function replaceRecords(records) {
  const bytes = encodeJson({ ...RECORDS, ...records });
  const manifest = { ...MANIFEST, sizeBytes: bytes.length, checksum: await computeChecksum(bytes) };
  return replaceEntries({ "manifest.json": encodeJson(manifest), "records.json": bytes });
}

function replaceField(list, index, field, value) {
  return replaceRecords({
    [list]: RECORDS[list].with(index, { ...RECORDS[list][index], [field]: value }),
  });
}

/** Restores into an empty account. Returns the device, or the code of a refusal that wrote nothing. */
async function attemptRestore(zipBytes) {
  const device = await openBackupDevice();
  try {
    await device.restoreZip(zipBytes);
    return { device };
  } catch (error) {
    expect(error).toBeInstanceOf(BackupError);
    expect(device.storage.values.size + device.fileContents.size).toBe(0);
    return { code: error.code };
  }
}

function getBalances({ store }) {
  return Object.fromEntries(
    store
      .getState()
      .items.map(({ obligation, summary }) => [obligation.name, summary.remainingAmount]),
  );
}

describe("a version 1 backup file", () => {
  const appleDouble = strToU8("Mac OS X attributes");
  it.each([
    ["as exported", FIXTURE],
    [
      "zipped again inside a directory",
      zipSync({
        __MACOSX: {
          "Mga backup": {
            "._manifest.json": appleDouble,
            receipts: { "._receipt-1.jpg": appleDouble },
          },
        },
        "Mga backup": { ".DS_Store": appleDouble, ...ENTRIES },
      }),
    ],
  ])("restores %s", async (_name, zipBytes) => {
    const { device } = await attemptRestore(zipBytes);
    expect(getBalances(device)).toEqual(EXPECTED_BALANCES);
    expect(await device.readReceipt({ id: "receipt-1" })).toEqual(ENTRIES[RECEIPT_PATH]);
    expect(device.store.getState()).toMatchObject({
      profile: { displayName: "Maria" },
      reminders: [{ id: "reminder-1" }],
      budgetEntries: [{ name: "Sweldo" }],
      receiptUploads: [{ id: "receipt-1" }],
    });
  });
});

describe("refusals", () => {
  it.each([
    ["a truncated zip", "unreadable_archive", () => FIXTURE.subarray(0, -30)],
    ["an empty file", "unreadable_archive", () => new Uint8Array()],
    ["an unrelated zip", "not_a_backup", () => zipSync({ "photo.jpg": ENTRIES[RECEIPT_PATH] })],
    ["another app's manifest", "not_a_backup", () => replaceManifest({ format: "other" })],
    ["another user's backup", "other_user", () => replaceManifest({ userId: "other-user" })],
    ["a newer version", "newer_format", () => replaceManifest({ version: 2, checksum: undefined })],
    ["a wrong checksum", "corrupt", () => replaceManifest({ checksum: "0".repeat(64) })],
    ["missing records", "corrupt", () => replaceEntries({ "records.json": null })],
    ["a missing receipt", "corrupt", () => replaceEntries({ [RECEIPT_PATH]: null })],
    [
      "an altered receipt",
      "corrupt",
      () => replaceEntries({ [RECEIPT_PATH]: ENTRIES[RECEIPT_PATH].with(3, 0) }),
    ],
    [
      "another owner's record",
      "corrupt",
      () => replaceField("obligations", 0, "ownerId", "other-user"),
    ],
    ["an orphaned row", "corrupt", () => replaceField("payments", 0, "obligationId", "unknown")],
    ["a negative amount", "corrupt", () => replaceField("payments", 0, "amount", -1)],
    [
      "a duplicate id",
      "corrupt",
      () => replaceRecords({ payments: RECORDS.payments.concat(RECORDS.payments) }),
    ],
    // The invalid elements show that a count is refused before any record is validated.
    [
      "too many obligations",
      "obligationCount",
      () => replaceRecords({ obligations: Array(LIMITS.obligationCount + 1) }),
    ],
    [
      "too many rows",
      "ledgerRowCount",
      () => replaceRecords({ payments: Array(LIMITS.ledgerRowCount + 1) }),
    ],
  ])("refuses %s as %s", async (_name, expectedCode, buildZip) => {
    expect(await attemptRestore(await buildZip())).toEqual({ code: expectedCode });
  });

  it.each([
    ["manifest.json", "backupJsonBytes", []],
    ["records.json", "backupJsonBytes", ["manifest.json"]],
    [RECEIPT_PATH, "backupUnpackedBytes", []],
  ])("refuses an oversized %s as %s without extracting it", async (path, code, expectedPaths) => {
    const archive = openMemoryArchive(FIXTURE);
    const entries = await archive.listEntries();
    const maximumBytes = code === "backupJsonBytes" ? MAXIMUM_RECORDS_BYTES : LIMITS[code];
    entries.find((entry) => entry.path === path).sizeBytes = maximumBytes + 1;
    vi.spyOn(archive, "listEntries").mockResolvedValue(entries);
    const extractPath = vi.spyOn(archive, "extractPath");

    await expect(readArchive(archive, TEST_USER_ID, { computeChecksum })).rejects.toMatchObject({
      code,
    });
    expect(extractPath.mock.calls.flat()).toEqual(expectedPaths);
  });

  it("refuses to export a file that it would refuse to restore", async () => {
    const readReceipt = vi.fn();
    const receipts = Array(263).fill({ sizeBytes: LIMITS.receiptBytes });
    const backup = { records: { receipts }, recordBytes: ENTRIES["records.json"], readReceipt };
    await expect(writeArchive({}, backup, { computeChecksum })).rejects.toMatchObject({
      code: "backupUnpackedBytes",
    });
    expect(readReceipt).not.toHaveBeenCalled();
  });
});

describe("fuzzing", () => {
  it("refuses a zip with altered bytes, or restores the right balances", async () => {
    const mutationArbitrary = fc.tuple(fc.noBias(fc.nat()), fc.nat(255));
    await fc.assert(
      fc.asyncProperty(
        fc.constantFrom(FIXTURE, replaceEntries({})),
        fc.array(mutationArbitrary, { minLength: 1, maxLength: 3 }),
        async (originalBytes, mutations) => {
          const zipBytes = originalBytes.slice();
          for (const [offset, byte] of mutations) zipBytes[offset % zipBytes.length] = byte;
          const { device } = await attemptRestore(zipBytes);
          if (device) expect(getBalances(device)).toEqual(EXPECTED_BALANCES);
        },
      ),
      { numRuns: 1_500 },
    );
  });

  it("refuses records with an arbitrary value, or stores only valid records", async () => {
    const locations = ["obligations", "payments", "receipts", "reminders", "budgetEntries"].flatMap(
      (list) =>
        RECORDS[list].flatMap((_, index) =>
          Object.keys(COLLECTION_SCHEMAS[list].shape).map((field) => [list, index, field]),
        ),
    );
    const knownValues = locations.map(([list, index, field]) => RECORDS[list][index][field]);
    const valueArbitrary = fc.oneof(
      fc.jsonValue(),
      fc.constantFrom(...knownValues, "__proto__", "void", 2 ** 53),
    );
    await fc.assert(
      fc.asyncProperty(fc.constantFrom(...locations), valueArbitrary, async (location, value) => {
        const { device } = await attemptRestore(await replaceField(...location, value));
        for (const { collection, record } of device?.store.database.getTable("outbox").values() ??
          [])
          expect(COLLECTION_SCHEMAS[collection].parse(record)).toEqual(record);
      }),
      { numRuns: 1_000 },
    );
  });
});
