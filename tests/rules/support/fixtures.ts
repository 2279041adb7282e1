import { serverTimestamp } from "firebase/firestore";

import { BACKUP_FORMAT, BACKUP_VERSION } from "@/domain/backup/backup-format";
import { buildPendingBackup } from "@/domain/backup/cloud-backup";
import { createIdAllocator } from "@/domain/backup/restore-ids";
import { LIMITS } from "@/domain/limits";
import { userProfileSchema } from "@/domain/schemas/user-profile";

import {
  buildBudgetEntry,
  buildObligation,
  buildPayment,
  buildReminder,
} from "../../support/records";
import { INVITED_EMAIL } from "./actors";
import { indexRecords } from "./rules-case";

export const UPDATED_AT = 1_000;
const syncedAt = serverTimestamp();
const REVISION = { updatedAt: UPDATED_AT, revisionId: "revision", restoredAt: 1, syncedAt };

const OBLIGATION = buildObligation("owner", {
  ...REVISION,
  id: "plan",
  type: "installment",
  templateId: "hulugan",
  balanceType: "payable",
  payee: "Home Credit",
  principal: 900_000,
  dueDate: "2027-01-31",
  dueDay: 31,
  frequency: "monthly",
  endDate: "2027-12-31",
  termChanges: [{ fromIndex: 1, amount: 100, interestRatePct: 2.5 }],
  successorId: "successor",
  installmentCount: 12,
  priorInstallmentCount: 0,
  interestRatePct: 1.5,
  interestBasis: "diminishing",
  scheduledPaymentAmount: 100_000,
  statement: { issuedOn: "2027-01-05", dueDate: "2027-01-25", minimumDue: 500, netAmount: -1 },
  notes: "Ref 1234",
  archived: false,
});

/** A value of each field that only Cloud Functions write. */
export const SERVER_VALUES = {
  users: {
    email: "owner@example.com",
    createdAt: 1,
    isPremium: true,
    premiumSince: 1,
    referralCode: "ABCD2345",
    referredByCode: "WXYZ6789",
  },
  obligations: {
    memberIds: ["payer", "viewer"],
    payerIds: ["payer"],
    memberNames: { owner: "Maria", payer: "Jose", viewer: "Ana", revoked: "Ben" },
    keptPaymentIds: ["owner-row"],
  },
};

/** The recurring bill that every actor but the stranger and the administrator was invited to. */
export const SHARED_BILL = {
  ...OBLIGATION,
  ...SERVER_VALUES.obligations,
  id: "bill",
  type: "recurring",
};

/** For each writable collection, a valid new record of the owner's with every optional field. */
export const FULL_RECORDS = {
  users: {
    ...userProfileSchema.parse({
      ...REVISION,
      id: "owner",
      quietHours: { start: "22:00", end: "07:00" },
    }),
    syncedAt,
  },
  obligations: OBLIGATION,
  payments: buildPayment(SHARED_BILL, {
    id: "row",
    method: "gcash",
    note: "Ref 1234",
    reason: "fee",
    targetDueDate: "2027-01-31",
    origin: "import",
    syncedAt,
  }),
  receipts: {
    id: "receipt",
    paymentId: "owner-row",
    obligationId: SHARED_BILL.id,
    obligationOwnerId: "owner",
    uploadedBy: "owner",
    sizeBytes: LIMITS.chunkBytes + 1,
    chunkCount: 2,
    width: 1_200,
    height: 900,
    createdAt: 1,
    syncedAt,
  },
  reminders: buildReminder(SHARED_BILL, {
    ...REVISION,
    id: "reminder",
    anchorDueDate: "2027-01-31",
    repeat: "hourly_n",
    everyHours: 3,
  }),
  budgetEntries: buildBudgetEntry("owner", {
    ...REVISION,
    id: "entry",
    dueDay: 15,
    endDate: "2027-12-31",
  }),
  backups: {
    ...buildPendingBackup("6f1d2c3b-4a5e-4f60-8a7b-9c0d1e2f3a4b", "manual", {
      format: BACKUP_FORMAT,
      version: BACKUP_VERSION,
      userId: "owner",
      createdAt: 1,
      sizeBytes: LIMITS.chunkBytes + 1,
      checksum: "a".repeat(64),
      obligationCount: 1,
    }),
    syncedAt,
  },
};

/** Returns a payment on `SHARED_BILL` with the id `${userId}-row`. */
export function buildRow(userId, fields = {}) {
  return buildPayment(SHARED_BILL, {
    id: `${userId}-row`,
    recordedBy: userId,
    syncedAt,
    ...fields,
  });
}

/** Returns a receipt of the row that `buildRow(userId)` returns. */
export function buildReceipt(userId, fields = {}) {
  return { ...FULL_RECORDS.receipts, paymentId: `${userId}-row`, uploadedBy: userId, ...fields };
}

/** Returns the id of the copy that a restore makes of record `id`. */
export function deriveCopyId(id) {
  return createIdAllocator([{ id }])(id);
}

export function buildChunk(byteCount = 1) {
  return { data: Buffer.alloc(byteCount).toString("base64") };
}

function buildShare(actor, status, fields = {}) {
  return {
    id: actor,
    obligationId: SHARED_BILL.id,
    ownerId: "owner",
    memberId: actor,
    role: "payer",
    status,
    ...fields,
  };
}

/** The documents that are stored before every case. A share's id is its actor's name. */
export const BASE_DOCUMENTS = {
  ...indexRecords("obligations", SHARED_BILL),
  ...indexRecords("payments", buildRow("owner"), buildRow("payer")),
  ...indexRecords(
    "shares",
    buildShare("payer", "accepted"),
    buildShare("viewer", "accepted", { role: "viewer" }),
    buildShare("pending", "pending"),
    buildShare("declined", "declined"),
    buildShare("revoked", "revoked"),
    buildShare("unverified", "pending", { memberId: undefined, memberEmail: INVITED_EMAIL }),
  ),
};

/** Returns the documents that replace `SHARED_BILL` with a changed copy. */
export function changeSharedBill(changes) {
  return indexRecords("obligations", { ...SHARED_BILL, ...changes });
}
