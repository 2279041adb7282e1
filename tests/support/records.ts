import { randomUUID } from "node:crypto";

const CREATED_AT = Date.UTC(2026, 0, 1);

function buildRecord(fields) {
  return {
    id: randomUUID(),
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    revisionId: randomUUID(),
    deleted: false,
    ...fields,
  };
}

/** Defaults to an undated one-time debt of ₱10,000. */
export function buildObligation(ownerId, fields = {}) {
  return buildRecord({
    ownerId,
    name: "Utang kay Ate",
    category: "personal_loan",
    type: "one_time",
    startBalance: 1_000_000,
    ...fields,
  });
}

/** Defaults to a payment of ₱1,000 by the owner. */
export function buildPayment(obligation, fields = {}) {
  const { id: obligationId, ownerId } = obligation;
  return {
    id: randomUUID(),
    obligationId,
    obligationOwnerId: ownerId,
    recordedBy: ownerId,
    kind: "payment",
    amount: 100_000,
    paidOn: "2027-01-05",
    createdAt: CREATED_AT,
    ...fields,
  };
}

/** Defaults to the owner's reminder: from 2 days before, at 09:00, daily until paid. */
export function buildReminder(obligation, fields = {}) {
  return buildRecord({
    obligationId: obligation.id,
    userId: obligation.ownerId,
    firstAt: "2026-01-01T09:00",
    repeat: "daily",
    leadDays: 2,
    untilPaid: true,
    active: true,
    ...fields,
  });
}

/** Defaults to a monthly income of ₱20,000. */
export function buildBudgetEntry(ownerId, fields = {}) {
  return buildRecord({
    ownerId,
    kind: "income",
    name: "Sweldo",
    amount: 2_000_000,
    frequency: "monthly",
    startDate: "2026-01-15",
    ...fields,
  });
}
