import { getAccessRole } from "@/domain/access";
import type { CalendarDate } from "@/domain/calendar-date";
import type { ObligationItem } from "@/domain/ledger/summary";
import type { Obligation } from "@/domain/schemas/obligation";
import type { Payment } from "@/domain/schemas/payment";

import type { RowContext } from "./row-context";

// These mirror firestore.rules, so that the app offers no write that the server would refuse.

type AccessContext = Pick<RowContext, "obligation" | "userId" | "today">;

export type ObligationAction =
  | "recordPayment"
  | "markPaid"
  | "edit"
  | "share"
  | "enterStatement"
  | "addCharge"
  | "waive"
  | "skip"
  | "close"
  | "archive"
  | "unarchive"
  | "delete";

export function canRecordRow(
  obligation: Obligation,
  userId: string,
  kind: Exclude<Payment["kind"], "void">,
): boolean {
  const role = getAccessRole(obligation, userId);
  const isPayerKind = kind === "payment" || obligation.type === "recurring";
  return !obligation.archived && (role === "owner" || (role === "payer" && isPayerKind));
}

export function canEnterStatement(obligation: Obligation, userId: string): boolean {
  const isCard = obligation.category === "credit_card" || obligation.statement !== undefined;
  return isCard && obligation.type === "one_time" && canRecordRow(obligation, userId, "charge");
}

/** A row dated before a card's statement replaces its adjustment, which only the owner may write. */
export function canUseRowDate(
  { obligation, userId, today }: AccessContext,
  paidOn: CalendarDate,
): boolean {
  const { statement, ownerId } = obligation;
  return ownerId === userId || !statement || paidOn >= statement.issuedOn || paidOn >= today;
}

/** Returns whether the user may attach a receipt to `row`. */
export function canAttachReceipt(context: AccessContext, row: Payment): boolean {
  return row.kind === "payment" && canManageRow(context, row);
}

export function canUndoRow(context: AccessContext, row: Payment): boolean {
  return canManageRow(context, row) && canUseRowDate(context, row.paidOn);
}

/** A correction is recorded as the user's, so correcting another member's row would change who paid. */
export function canCorrectRow(context: AccessContext, row: Payment): boolean {
  return row.recordedBy === context.userId && !row.reason && canUndoRow(context, row);
}

function canManageRow({ obligation, userId }: AccessContext, row: Payment): boolean {
  const isResponsible = obligation.ownerId === userId || row.recordedBy === userId;
  return isResponsible && canRecordRow(obligation, userId, "payment");
}

/** Returns the actions that `userId` can take on the item now, in menu order. */
export function listObligationActions(
  { obligation, summary }: ObligationItem,
  userId: string,
): ObligationAction[] {
  const isOwner = obligation.ownerId === userId;
  const isPayable = summary.remainingAmount > 0 && canRecordRow(obligation, userId, "payment");
  const isWaivable = isPayable && canRecordRow(obligation, userId, "waiver");
  const availability: Record<ObligationAction, boolean> = {
    recordPayment: isPayable,
    markPaid: isPayable,
    edit: isOwner,
    share: isOwner,
    enterStatement: canEnterStatement(obligation, userId),
    addCharge: canRecordRow(obligation, userId, "charge"),
    waive: isWaivable,
    skip: isWaivable && obligation.type === "recurring",
    close: isWaivable && isOwner,
    archive: isOwner && !obligation.archived,
    unarchive: isOwner && obligation.archived === true,
    delete: isOwner,
  };
  return (Object.keys(availability) as ObligationAction[]).filter((action) => availability[action]);
}
