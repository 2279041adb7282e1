import { HISTORY_COLLECTIONS } from "@/data/store/tables";
import { LIMITS } from "@/domain/limits";
import { canRecordRow } from "@/domain/payments/permissions";
import { getVoidId } from "@/domain/payments/row-ids";
import { OBLIGATION_TYPES } from "@/domain/schemas/obligation";

import { FULL_RECORDS, buildReceipt, buildRow, changeSharedBill } from "../support/fixtures";
import { type RulesCase, defineWrites, indexRecords } from "../support/rules-case";

const rowWrites = Object.fromEntries(
  ["owner", "payer", "viewer"].map((actor) => [
    actor,
    defineWrites("payments", buildRow(actor, { id: "row" })),
  ]),
);
const ownerReceipt = defineWrites("receipts", buildReceipt("owner"));
const payerReceipt = defineWrites("receipts", buildReceipt("payer"));

const DELETED_BILL = changeSharedBill({ deleted: true });
const OTHER_BILL_ROW = indexRecords("payments", buildRow("payer", { obligationId: "other-bill" }));
const LONGEST_VOIDABLE_ID = "a".repeat(LIMITS.idLength - getVoidId("").length);

const buildVoid = (rowId) => ({ id: getVoidId(rowId), kind: "void", voidedPaymentId: rowId });

/** The app offers exactly the row kinds that the rules allow. */
const rowKindCases = OBLIGATION_TYPES.flatMap((type) => {
  const documents = changeSharedBill({ type });
  const [obligation] = Object.values(documents);
  const action = `record on an obligation of type ${type}`;
  return [
    ...Object.entries(rowWrites).flatMap(([actor, { allowWrite, denyWrite }]) =>
      ["payment", "charge", "waiver"].map((kind) => {
        const buildCase = canRecordRow(obligation, actor, kind) ? allowWrite : denyWrite;
        return buildCase(actor, action, { kind }, documents);
      }),
    ),
    rowWrites.payer.allowWrite("payer", action, buildVoid("payer-row"), documents),
    rowWrites.owner.allowWrite("owner", action, buildVoid("payer-row"), documents),
  ];
});

const { allowWrite, denyWrite } = rowWrites.payer;
const payerRowCases = [
  ...["owner-row", "absent"].map((voidedPaymentId) =>
    denyWrite("payer", "void a row not recordedBy itself", { kind: "void", voidedPaymentId }),
  ),
  denyWrite(
    "payer",
    "void a row with another obligationId",
    { kind: "void", voidedPaymentId: "payer-row" },
    OTHER_BILL_ROW,
  ),
  denyWrite("payer", "forge", { recordedBy: "owner" }),
  denyWrite("payer", "hide a row from the owner's query", { obligationOwnerId: "payer" }),
  ...["restore", "import"].map((origin) => denyWrite("payer", "suppress a push", { origin })),
  ...["statement", "close"].map((reason) => denyWrite("payer", "record", { reason })),
  ...["skip", "bill_difference", "fee"].map((reason) =>
    allowWrite("payer", "record", { kind: "waiver", reason }),
  ),
  denyWrite("payer", "record a row whose void id is too long", { id: `${LONGEST_VOIDABLE_ID}a` }),
  allowWrite("payer", "record", { id: LONGEST_VOIDABLE_ID }),
  allowWrite("payer", "pay an obligation archived since", {}, changeSharedBill({ archived: true })),
  denyWrite("payer", "pay a deleted obligation", {}, DELETED_BILL),
];

const receiptCases = [
  ownerReceipt.allowWrite("owner", "attach a receipt", { paymentId: "payer-row" }),
  payerReceipt.denyWrite("payer", "replace another member's receipt", { paymentId: "owner-row" }),
  payerReceipt.denyWrite("payer", "attach a receipt", { paymentId: "absent" }),
  payerReceipt.denyWrite("payer", "attach to a row with another obligationId", {}, OTHER_BILL_ROW),
  payerReceipt.denyWrite("payer", "forge", { uploadedBy: "owner" }),
  payerReceipt.denyWrite("payer", "forge", { obligationOwnerId: "payer" }),
  payerReceipt.denyWrite("payer", "attach on a deleted obligation", {}, DELETED_BILL),
];

export const HISTORY_CASES: RulesCase[] = [
  ...rowKindCases,
  ...payerRowCases,
  ...receiptCases,
  // The outbox uploads an obligation's deletion before the rows that preceded it.
  rowWrites.owner.allowWrite("owner", "pay a deleted obligation", {}, DELETED_BILL),
  ownerReceipt.allowWrite("owner", "attach on a deleted obligation", {}, DELETED_BILL),
  // A path segment converts an integer to a string.
  ...HISTORY_COLLECTIONS.map((collection) =>
    defineWrites(collection, FULL_RECORDS[collection]).denyWrite(
      "owner",
      "write",
      { obligationId: 1 },
      changeSharedBill({ id: "1" }),
    ),
  ),
];
