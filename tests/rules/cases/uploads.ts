import { MUTABLE_COLLECTIONS } from "@/data/store/tables";
import { deriveRestoreVoidId } from "@/domain/backup/restore-ids";
import { LIMITS } from "@/domain/limits";
import { getDifferenceId, getVoidId } from "@/domain/payments/row-ids";

import { buildUnicodeText } from "../support/field-values";
import {
  BASE_DOCUMENTS,
  FULL_RECORDS,
  SERVER_VALUES,
  SHARED_BILL,
  UPDATED_AT,
  buildReceipt,
  buildRow,
  deriveCopyId,
} from "../support/fixtures";
import { buildUploadRequest } from "../support/requests";
import { type RulesCase, indexRecords } from "../support/rules-case";

// A request may evaluate 1,000 expressions per write and read 20 documents in all.

const BATCH_SIZE = 15;
const name = buildUnicodeText(LIMITS.nameLength);
const notes = buildUnicodeText(LIMITS.notesLength);
const termChanges = Array(LIMITS.termChangeCount).fill(FULL_RECORDS.obligations.termChanges[0]);
const LARGEST_FIELDS = {
  users: { displayName: name },
  obligations: { name, payee: name, notes, termChanges },
  payments: { method: name, note: notes },
  budgetEntries: { name },
};

/** Returns a full batch of the largest form of `record`, with the fields that `getFields(id)` adds. */
function buildBatch(collection, record, getFields = (_id) => ({})) {
  const records = Array.from({ length: BATCH_SIZE }, (_, index) => {
    // The import prefix takes the longest path through the id checks.
    const id = collection === "users" ? "owner" : `import-owner-${index}`;
    return { ...record, ...LARGEST_FIELDS[collection], id, ...getFields(id) };
  });
  return indexRecords(collection, ...records);
}

function allowUpload(actor, action, writes, documents = {}): RulesCase {
  const [collection] = Object.keys(writes).at(-1).split("/");
  const request = buildUploadRequest(writes);
  return { collection, actor, action: `upload ${action}`, documents, request, isAllowed: true };
}

const mutableRecordCases = MUTABLE_COLLECTIONS.flatMap((collection) => {
  const record = FULL_RECORDS[collection];
  const isDeletable = "deleted" in record;
  const updatedAt = UPDATED_AT + 1;
  return [
    allowUpload("owner", "a full batch of new records", buildBatch(collection, record)),
    allowUpload(
      "owner",
      "a full batch of restored records",
      buildBatch(collection, {
        ...record,
        updatedAt,
        ...(isDeletable && { restoredAt: updatedAt }),
      }),
      buildBatch(collection, {
        ...record,
        ...SERVER_VALUES[collection],
        ...(isDeletable && { deleted: true }),
      }),
    ),
  ];
});

const SHARED_BILLS = buildBatch("obligations", SHARED_BILL, () => ({ termChanges: [] }));
const NEW_OBLIGATION = indexRecords("obligations", FULL_RECORDS.obligations);
const assignObligation = (id) => ({ id: `row-${id}`, obligationId: id });
const PAYER_VOID = { id: getVoidId("row"), kind: "void", voidedPaymentId: "row" };

export const UPLOAD_CASES: RulesCase[] = [
  ...mutableRecordCases,
  ...[
    ["owner", "payments", { ...FULL_RECORDS.payments, kind: "void", voidedPaymentId: "row" }],
    ["owner", "receipts", FULL_RECORDS.receipts],
    ["payer", "payments", { ...FULL_RECORDS.payments, recordedBy: "payer", origin: undefined }],
  ].map(([actor, collection, record]) =>
    allowUpload(
      actor,
      "a full batch with one record per obligation",
      buildBatch(collection, record, assignObligation),
      SHARED_BILLS,
    ),
  ),
  allowUpload(
    "owner",
    "a full batch of a restore's voids",
    buildBatch("payments", FULL_RECORDS.payments, (id) => ({
      id: deriveRestoreVoidId(id),
      kind: "void",
      voidedPaymentId: id,
    })),
    buildBatch("payments", buildRow("owner")),
  ),
  allowUpload(
    "owner",
    "a full batch of a restore's receipts",
    buildBatch("receipts", FULL_RECORDS.receipts, (id) => ({ id: deriveCopyId(id) })),
    buildBatch("receipts", FULL_RECORDS.receipts),
  ),
  allowUpload(
    "payer",
    "a full batch of receipts",
    buildBatch("receipts", buildReceipt("payer"), (id) => ({ id: `receipt-${id}`, paymentId: id })),
    buildBatch("payments", buildRow("payer")),
  ),
  allowUpload(
    "payer",
    "a full batch of default reminders",
    buildBatch("reminders", FULL_RECORDS.reminders, (id) => ({
      id: `share-${id}`,
      userId: "payer",
    })),
    buildBatch("shares", BASE_DOCUMENTS["shares/payer"]),
  ),
  allowUpload("owner", "an obligation with its first row and receipt", {
    ...NEW_OBLIGATION,
    ...indexRecords("payments", buildRow("owner", { id: "row", obligationId: "plan" })),
    ...indexRecords("receipts", buildReceipt("owner", { paymentId: "row", obligationId: "plan" })),
  }),
  allowUpload("payer", "a row with its difference, void and receipt", {
    ...indexRecords(
      "payments",
      buildRow("payer", { id: getDifferenceId("row"), kind: "charge", reason: "bill_difference" }),
      buildRow("payer", { id: "row" }),
      buildRow("payer", PAYER_VOID),
    ),
    ...indexRecords("receipts", buildReceipt("payer", { paymentId: "row" })),
  }),
  allowUpload(
    "owner",
    "a profile that the server created first",
    indexRecords("users", FULL_RECORDS.users),
    { "users/owner": { referralCode: SERVER_VALUES.users.referralCode } },
  ),
];
