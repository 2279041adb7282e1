import { deriveRestoreVoidId } from "@/domain/backup/restore-ids";
import {
  getCorrectionId,
  getDifferenceId,
  getPeriodRowId,
  getVoidId,
} from "@/domain/payments/row-ids";

import {
  FULL_RECORDS,
  buildReceipt,
  buildRow,
  changeSharedBill,
  deriveCopyId,
} from "../support/fixtures";
import { type RulesCase, defineWrites, indexRecords } from "../support/rules-case";

// Derived ids are predictable, and rows are create-only: a document that another user stored under
// such an id would block the action that derives it.

const buildVoid = (id, voidedPaymentId) => ({ id, kind: "void", voidedPaymentId });

/** Returns the id and kind of the rows that the app derives from `rowId`, in one or more steps. */
function listDerivedRows(rowId) {
  const correctionId = getCorrectionId(rowId);
  const differenceId = getDifferenceId(correctionId);
  return [
    { id: correctionId },
    { id: getDifferenceId(rowId) },
    buildVoid(getVoidId(rowId), rowId),
    buildVoid(getVoidId(differenceId), differenceId),
  ];
}

function listRestoreRows(rowId) {
  const copyId = deriveCopyId(rowId);
  return [
    { id: copyId },
    ...listDerivedRows(copyId),
    buildVoid(deriveRestoreVoidId(rowId), rowId),
    buildVoid(deriveRestoreVoidId(copyId), copyId),
  ];
}

const SKIP_ID = getPeriodRowId("skip", "bill", "2027-01-31", []);
const IMPORT_ID = "import-owner-0123456789abcdef-0-0";
const OWNER_ROWS = [
  ...["owner-row", SKIP_ID].flatMap((id) => [...listDerivedRows(id), ...listRestoreRows(id)]),
  { id: SKIP_ID },
  { id: getPeriodRowId("statement", "bill", "2027-01-05", []) },
  { id: getPeriodRowId("close", "bill", undefined, []) },
  { id: `${IMPORT_ID}-0` },
];

/** Returns builders of cases that write `record` on an obligation that the revoked member owns. */
function defineForeignWrites(collection, record, obligationId = "foreign") {
  return defineWrites(
    collection,
    { ...record, obligationId, obligationOwnerId: "revoked" },
    changeSharedBill({ id: obligationId, ownerId: "revoked" }),
  );
}

/** Returns the documents that store the row that a void cancels; none for another kind. */
function buildVoidedRow({ voidedPaymentId: id }, userId = "owner") {
  return id ? indexRecords("payments", buildRow(userId, { id })) : {};
}

const ownerRow = defineWrites("payments", buildRow("owner"));
const payerRow = defineWrites("payments", buildRow("payer"));
const foreignRow = defineForeignWrites("payments", buildRow("revoked"));

const rowCases = [
  foreignRow.allowWrite("revoked", "record on its own obligation", { id: "row" }),
  ...OWNER_ROWS.map((row) => foreignRow.denyWrite("revoked", "occupy", row, buildVoidedRow(row))),
  foreignRow.denyWrite("revoked", "occupy in advance", buildVoid(getVoidId("absent"), "absent")),
  ...OWNER_ROWS.map((row) => ownerRow.allowWrite("owner", "derive", row, buildVoidedRow(row))),
  defineForeignWrites("payments", buildRow("revoked"), "bill_2027-01-31").denyWrite(
    "revoked",
    "occupy through an obligationId with the same prefix",
    { id: SKIP_ID },
  ),

  ...[
    ...listDerivedRows("payer-row"),
    // A batch can end between a difference and its payment.
    { id: getDifferenceId("absent") },
    { id: SKIP_ID },
    buildVoid(getVoidId(SKIP_ID), SKIP_ID),
  ].map((row) => payerRow.allowWrite("payer", "derive", row, buildVoidedRow(row, "payer"))),
  ...[
    ...listDerivedRows("owner-row").map(({ id }) => ({ id })),
    { id: getVoidId("payer-row") },
    buildVoid(getVoidId("payer-row_c1_x"), "payer-row"),
    { id: deriveCopyId("payer-row") },
    { id: deriveRestoreVoidId("payer-row") },
  ].map((row) => payerRow.denyWrite("payer", "occupy", row, buildVoidedRow(row, "payer"))),
];

const RECEIPT_COPY = { id: deriveCopyId(FULL_RECORDS.receipts.id) };
const STORED_RECEIPT = indexRecords("receipts", FULL_RECORDS.receipts);
const defineReceiptWrites = (actor) =>
  defineWrites("receipts", buildReceipt(actor), STORED_RECEIPT);
const foreignReceipt = defineForeignWrites("receipts", buildReceipt("revoked"));
const reminder = defineWrites("reminders", FULL_RECORDS.reminders);
const obligation = defineWrites("obligations", FULL_RECORDS.obligations);

export const DERIVED_ID_CASES: RulesCase[] = [
  ...rowCases,
  defineReceiptWrites("owner").allowWrite("owner", "derive", RECEIPT_COPY),
  defineReceiptWrites("owner").allowWrite("owner", "derive", { id: deriveCopyId("absent") }),
  defineReceiptWrites("payer").denyWrite("payer", "occupy", { id: deriveCopyId("absent") }),
  foreignReceipt.allowWrite("revoked", "attach on its own obligation"),
  foreignReceipt.denyWrite("revoked", "occupy", RECEIPT_COPY, STORED_RECEIPT),

  reminder.allowWrite("viewer", "derive", { id: "share-viewer", userId: "viewer" }),
  reminder.allowWrite("revoked", "derive", { id: "share-revoked", userId: "revoked" }),
  reminder.denyWrite("owner", "occupy", { id: "share-viewer" }),
  reminder.denyWrite("owner", "occupy", { id: "share-absent" }),
  reminder.allowWrite("owner", "derive", { id: `${IMPORT_ID}-reminder` }),
  reminder.denyWrite("viewer", "occupy", { id: `${IMPORT_ID}-reminder`, userId: "viewer" }),
  obligation.allowWrite("owner", "derive", { id: IMPORT_ID }),
  obligation.denyWrite("viewer", "occupy", { id: IMPORT_ID, ownerId: "viewer" }),
];
