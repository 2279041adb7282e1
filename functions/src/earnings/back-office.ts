import { FieldPath } from "firebase-admin/firestore";

import { CallableError } from "@/domain/callable-contract";
import type {
  AdminListRequest,
  applyAdminActionContract,
  listAdminRecordsContract,
} from "@/domain/earnings/admin-callables";

import type { CallableHandler, Caller } from "../create-callable";
import type { FunctionDependencies } from "../dependencies";
import { notifyUser } from "../push/push-gateway";
import { ACTION_HANDLERS } from "./admin-actions";
import { deriveEventId, recordAuditEvent } from "./audit";

const PAGE_SIZE = 500;

const OWNER_FIELDS: Record<AdminListRequest["collection"], string> = {
  referrals: "referrerId",
  commissions: "referrerId",
  payouts: "userId",
  auditEvents: "userId",
};

/** A token keeps a revoked claim for up to an hour, so the account's current claims count too. */
async function assertAdministrator({ auth }: FunctionDependencies, caller: Caller): Promise<void> {
  const account = caller.admin === true ? await auth.getUser(caller.uid) : undefined;
  if (account?.customClaims?.admin !== true || account.disabled)
    throw new CallableError("forbidden");
}

/** Pages by document id, so that no combination of filters needs a composite index. */
export const listAdminRecords: CallableHandler<typeof listAdminRecordsContract> = async (
  dependencies,
  caller,
  request,
) => {
  await assertAdministrator(dependencies, caller);
  const { collection, userId, cursor } = request;
  const status = "status" in request ? request.status : undefined;
  let query = dependencies.firestore.collection(collection).limit(PAGE_SIZE);
  if (userId) query = query.where(OWNER_FIELDS[collection], "==", userId);
  if (status === "held") query = query.where("isHeld", "==", true);
  else if (status) query = query.where("status", "==", status);
  if (cursor) query = query.orderBy(FieldPath.documentId()).startAfter(cursor);
  const { docs: snapshots } = await query.get();
  return {
    records: snapshots.map((snapshot) => snapshot.data()),
    nextCursor: snapshots[PAGE_SIZE - 1]?.id ?? null,
  };
};

/** Commits an action with its audit record, and then tells the user. A repeat does neither. */
export const applyAdminAction: CallableHandler<typeof applyAdminActionContract> = async (
  dependencies,
  caller,
  request,
) => {
  await assertAdministrator(dependencies, caller);
  const { firestore, pushGateway, getCurrentTime } = dependencies;
  const event = await firestore.runTransaction(async (transaction) => {
    const currentTime = getCurrentTime();
    const context = { ...request, firestore, transaction, currentTime };
    const result = await ACTION_HANDLERS[request.action](context);
    if (!result) return null;
    const actor = { actorId: caller.uid, actorEmail: caller.email };
    const auditEvent = {
      reason: undefined,
      ...request,
      ...result,
      ...actor,
      createdAt: currentTime,
    };
    recordAuditEvent(firestore, transaction, auditEvent);
    return auditEvent;
  });
  if (event?.userId) {
    const { userId, action, amount, reason } = event;
    await notifyUser(pushGateway, userId, {
      id: deriveEventId(event),
      kind: action,
      amount,
      reason,
    });
  }
  return { isChanged: event !== null };
};
