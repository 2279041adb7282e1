import type { Firestore, Transaction } from "firebase-admin/firestore";

import type { AuditEvent } from "@/domain/earnings/admin-callables";

/** An action applies to a target at most once, so the two identify its audit record and its notice. */
export function deriveEventId({
  action,
  targetId,
}: Pick<AuditEvent, "action" | "targetId">): string {
  return `${action}-${targetId}`;
}

export function recordAuditEvent(
  firestore: Firestore,
  transaction: Transaction,
  event: Omit<AuditEvent, "id">,
): void {
  const id = deriveEventId(event);
  transaction.set(firestore.doc(`auditEvents/${id}`), { ...event, id });
}
