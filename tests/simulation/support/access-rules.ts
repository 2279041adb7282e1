// The access conditions of firestore.rules for the synced collections, not its field and id checks.
import { SERVER_FIELDS, isHistoryCollection } from "@/data/store/tables";

/** The field that names the only user who may write a document. */
const WRITER_FIELDS = {
  users: "id",
  obligations: "ownerId",
  payments: "recordedBy",
  receipts: "uploadedBy",
  reminders: "userId",
  budgetEntries: "ownerId",
};

export interface RuleContext {
  /** Undefined without a valid token. */
  userId: string | undefined;
  /** For a write, returns the document as it is after the transaction. */
  getDocument(collection: string, id: string): any;
}

/** `document` may hold only the fields that a query constrains. */
export function canList({ userId, getDocument }: RuleContext, collection, document) {
  if (!userId) return false;
  const isMember = (obligation) => obligation?.memberIds?.includes(userId) === true;
  if (collection === "shares") return document.ownerId === userId || document.memberId === userId;
  if (!isHistoryCollection(collection))
    return document[WRITER_FIELDS[collection]] === userId || isMember(document);
  return (
    document.obligationOwnerId === userId ||
    isMember(getDocument("obligations", document.obligationId))
  );
}

export function canGet(context: RuleContext, collection, document) {
  if (!context.userId) return false;
  return (
    !document ||
    document[WRITER_FIELDS[collection]] === context.userId ||
    canList(context, collection, document)
  );
}

function canAppend({ userId, getDocument }: RuleContext, collection, row) {
  const obligation = getDocument("obligations", row.obligationId);
  if (obligation?.ownerId !== row.obligationOwnerId) return false;
  const isOwner = obligation.ownerId === userId;
  const canManageRow = (rowId) => {
    const source = getDocument("payments", rowId);
    return source?.obligationId === row.obligationId && (isOwner || source.recordedBy === userId);
  };
  if (row.id.endsWith("_v") && !canManageRow(row.voidedPaymentId)) return false;
  if (isOwner) return true;
  if (obligation.deleted || !obligation.payerIds?.includes(userId) || row.origin) return false;
  if (collection === "receipts") return canManageRow(row.paymentId);
  if (row.kind === "void") return canManageRow(row.voidedPaymentId);
  return row.kind === "payment" || obligation.type === "recurring";
}

export function canWrite(context: RuleContext, collection, previous, next) {
  const isWriter = (document) => document[WRITER_FIELDS[collection]] === context.userId;
  if (!context.userId || !isWriter(next)) return false;
  if (isHistoryCollection(collection)) return !previous && canAppend(context, collection, next);
  if (SERVER_FIELDS[collection]?.some((field) => next[field] !== previous?.[field])) return false;
  if (!previous) return true;
  const isRevival = previous.deleted && !next.deleted;
  return (
    isWriter(previous) &&
    next.updatedAt >= previous.updatedAt &&
    (!isRevival || next.restoredAt > previous.updatedAt)
  );
}
