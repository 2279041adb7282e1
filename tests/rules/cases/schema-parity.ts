import { isDeepStrictEqual } from "node:util";

import { z } from "zod";

import { COLLECTION_SCHEMAS, SERVER_FIELDS, WRITABLE_COLLECTIONS } from "@/data/store/tables";
import { OBLIGATION_TYPES } from "@/domain/schemas/obligation";

import { listFieldChanges } from "../support/field-values";
import { FULL_RECORDS } from "../support/fixtures";
import { type RulesCase, defineWrites } from "../support/rules-case";

// The Zod schemas are the oracle: a stricter rule drops a user's change, and a looser one stores a
// document that no device can read.

/** Fields that the rules compare with the caller, the path or the obligation. See forged-fields.ts. */
export const IDENTITY_FIELDS = {
  users: ["id"],
  obligations: ["id", "ownerId"],
  payments: ["id", "obligationId", "obligationOwnerId", "recordedBy"],
  receipts: ["id", "obligationId", "obligationOwnerId", "uploadedBy"],
  reminders: ["id", "userId"],
  budgetEntries: ["id", "ownerId"],
  backups: ["id", "userId"],
};

const MONTH_ENDS = Array.from({ length: 14 }, (_, month) =>
  ["30", "31"].map((day) => `2027-${String(month).padStart(2, "0")}-${day}`),
).flat();
const LEAP_DAYS = [1990, 1992, 1996, 2000, 2026, 2027, 2028, 2032, 2096, 2100].map(
  (year) => `${year}-02-29`,
);
const OTHER_DATES = ["2027-02-28", "2027-01-00", "2027-01-32", "2027-1-7", "2027-01-07\n"];

/** Combinations of fields, and values that one field covers for all fields of its type. */
const ADDITIONAL_CHANGES = {
  obligations: OBLIGATION_TYPES.flatMap((type) => [
    { type, dueDate: undefined },
    { type, interestRatePct: undefined },
    { type, installmentCount: undefined, priorInstallmentCount: undefined },
    { type, installmentCount: 12, priorInstallmentCount: 11 },
    { type, installmentCount: 12, priorInstallmentCount: 12 },
  ]),
  payments: ["owner-row", "a b", 1].map((voidedPaymentId) => ({ kind: "void", voidedPaymentId })),
  reminders: [{ repeat: "daily", everyHours: undefined }],
  budgetEntries: [...MONTH_ENDS, ...LEAP_DAYS, ...OTHER_DATES].map((endDate) => ({ endDate })),
};

/** Returns whether the schema of `collection` accepts `record` without stripping or defaulting a field. */
function matchesSchema(collection, record) {
  const fields = JSON.parse(JSON.stringify({ ...record, syncedAt: undefined }));
  return isDeepStrictEqual(COLLECTION_SCHEMAS[collection].safeParse(fields).data, fields);
}

export const SCHEMA_PARITY_CASES: RulesCase[] = WRITABLE_COLLECTIONS.flatMap((collection) => {
  const jsonSchema = z.toJSONSchema(COLLECTION_SCHEMAS[collection]);
  for (const field of IDENTITY_FIELDS[collection].concat(SERVER_FIELDS[collection] ?? []))
    delete jsonSchema.properties[field];

  // With Premium, every accent and outfit is valid.
  const premiumFields = collection === "users" ? { isPremium: true } : null;
  const record = { ...FULL_RECORDS[collection], ...premiumFields };
  const { allowWrite, denyWrite } = defineWrites(collection, record, {
    "users/owner": premiumFields,
  });
  return listFieldChanges(jsonSchema, record)
    .concat(ADDITIONAL_CHANGES[collection] ?? [])
    .map((changes) => {
      const isValid = matchesSchema(collection, { ...record, ...changes });
      return (isValid ? allowWrite : denyWrite)("owner", "write", changes);
    });
});
