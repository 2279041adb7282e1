import { MAXIMUM_RECORDS_BYTES } from "@/domain/backup/records-size";
import { countChunks } from "@/domain/byte-chunks";
import { LIMITS } from "@/domain/limits";

import { FULL_RECORDS, buildChunk, buildReceipt, changeSharedBill } from "../support/fixtures";
import { buildWriteRequest } from "../support/requests";
import { type RulesCase, defineWrites, formatValue, indexRecords } from "../support/rules-case";

function buildWriteCase(action, path, fields, isAllowed, documents?, actor = "owner"): RulesCase {
  const request = buildWriteRequest({ [path]: fields });
  return { collection: path.split("/")[0], actor, action, documents, request, isAllowed };
}

const buildSizeFields = (sizeBytes) => ({ sizeBytes, chunkCount: countChunks(sizeBytes) });
// Premium allows a client nothing more: only Cloud Functions make automatic backups.
const { allowWrite, denyWrite } = defineWrites("backups", FULL_RECORDS.backups, {
  "users/owner": { isPremium: true },
});

export const BACKUP_CASES: RulesCase[] = [
  ...[
    ...[1, LIMITS.chunkBytes, MAXIMUM_RECORDS_BYTES].map(buildSizeFields),
    { obligationCount: 0 },
    // Two offline devices can together take an account past the limit.
    { obligationCount: LIMITS.obligationCount + 1 },
  ].map((changes) => allowWrite("owner", "start a backup with", changes)),
  ...[
    { kind: "automatic" },
    { status: "complete" },
    { id: "automatic-owner-2027-01-07" },
    { format: "other" },
    { version: 0 },
    { version: "1" },
    ...[0, MAXIMUM_RECORDS_BYTES + 1].map(buildSizeFields),
    { chunkCount: 1 },
    { chunkCount: 1.5 },
    { sizeBytes: LIMITS.chunkBytes, chunkCount: 2 },
    { checksum: "abc" },
    { createdAt: "today" },
    { obligationCount: -1 },
    { unknownField: true },
  ].map((changes) => denyWrite("owner", "start a backup with", changes)),
];

const LARGEST_CHUNK = buildChunk(LIMITS.chunkBytes);

const commonChunkCases = ["receipts", "backups"].flatMap((collection) => {
  const parent = FULL_RECORDS[collection];
  const path = `${collection}/${parent.id}/chunks`;
  const documents = { ...indexRecords(collection, parent), [`${path}/0`]: buildChunk() };
  const buildCase = (description, index, fields, isAllowed) =>
    buildWriteCase(
      `write a chunk ${description}`,
      `${path}/${index}`,
      fields,
      isAllowed,
      documents,
    );
  return [
    ...[parent.chunkCount, "-1", "01", "first"].map((index) =>
      buildCase(`at index ${index}`, index, buildChunk(), false),
    ),
    buildCase("past the size limit", 1, { data: `${LARGEST_CHUNK.data}A` }, false),
    buildCase("whose data is not a string", 1, { data: ["AA=="] }, false),
    buildCase("without data", 1, {}, false),
    buildCase("with unknownField", 1, { ...buildChunk(), unknownField: true }, false),
    buildCase("again with other data", 0, buildChunk(2), false),
    buildCase("at the size limit", 1, LARGEST_CHUNK, true),
    buildWriteCase("write an orphan chunk", `${collection}/absent/chunks/0`, buildChunk(), false),
  ];
});

export const CHUNK_CASES: RulesCase[] = [
  ...commonChunkCases,
  ...[{ kind: "automatic" }, { status: "deleting" }].map((changes) =>
    buildWriteCase(
      `write a chunk of a backup with ${formatValue(changes)}`,
      "backups/backup/chunks/0",
      buildChunk(),
      false,
      { "backups/backup": { ...FULL_RECORDS.backups, ...changes } },
    ),
  ),
  ...[{ payerIds: [] }, { deleted: true }].map((changes) =>
    buildWriteCase(
      `write a chunk of its receipt once the obligation has ${formatValue(changes)}`,
      "receipts/receipt/chunks/0",
      buildChunk(),
      false,
      { ...changeSharedBill(changes), ...indexRecords("receipts", buildReceipt("payer")) },
      "payer",
    ),
  ),
];

const DEVICE = { userId: "owner", updatedAt: 1 };
const STORED_DEVICE = { "devices/token": DEVICE };

export const DEVICE_CASES: RulesCase[] = [
  ...Object.entries({ create: {}, update: STORED_DEVICE }).flatMap(([operation, documents]) =>
    [{ userId: "payer" }, { updatedAt: -1 }, { updatedAt: undefined }, { unknownField: true }].map(
      (changes) =>
        buildWriteCase(
          `${operation} a device with ${formatValue(changes)}`,
          "devices/token",
          { ...DEVICE, ...changes },
          false,
          documents,
        ),
    ),
  ),
  buildWriteCase("take over a device with another userId", "devices/token", DEVICE, false, {
    "devices/token": { ...DEVICE, userId: "payer" },
  }),
  buildWriteCase("register a malformed deviceId", "devices/a b", DEVICE, false),
  buildWriteCase("unregister a device that the server expired", "devices/token", null, true),
];
