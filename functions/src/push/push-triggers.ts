import { createHash } from "node:crypto";
import { isDeepStrictEqual } from "node:util";

import type { DocumentSnapshot, Firestore, QueryDocumentSnapshot } from "firebase-admin/firestore";

import { computeLedger } from "@/domain/ledger/compute-ledger";
import { MILLISECONDS_PER_MINUTE, getWallDate } from "@/domain/reminders/wall-clock";
import type { PushPayload } from "@/domain/schemas/notice";
import { type Obligation, obligationSchema } from "@/domain/schemas/obligation";
import { paymentSchema } from "@/domain/schemas/payment";

import type { FunctionDependencies } from "../dependencies";
import { type PushGateway, notifyUser } from "./push-gateway";

/** The server does not know a device's date, so it evaluates the ledger on Manila's. */
const MANILA_OFFSET_MINUTES = 480;

type PushDependencies = Pick<FunctionDependencies, "firestore" | "pushGateway">;

/** Sends a push whose id derives from `eventKey`, so that the gateway ignores a repeated event. */
async function notifyUsers(
  pushGateway: PushGateway,
  userIds: readonly string[],
  eventKey: string,
  notice: Omit<PushPayload, "id">,
): Promise<void> {
  const payload = { ...notice, id: createHash("sha256").update(eventKey).digest("base64url") };
  await Promise.all(userIds.map((userId) => notifyUser(pushGateway, userId, payload)));
}

function listParticipants({ ownerId, memberIds = [] }: Obligation): string[] {
  return [ownerId, ...memberIds];
}

/**
 * Returns whether the commit that created `rowSnapshot` changed `nextDue` or `status`. Later rows
 * are excluded: of two payments that each settle a debt, neither would otherwise make a difference.
 */
async function didCommitChangeDue(
  firestore: Firestore,
  obligation: Obligation,
  rowSnapshot: QueryDocumentSnapshot,
): Promise<boolean> {
  const query = firestore.collection("payments").where("obligationId", "==", obligation.id);
  const { docs } = await query.get();
  const commitTime = rowSnapshot.createTime;
  const today = getWallDate(
    commitTime.toMillis() / MILLISECONDS_PER_MINUTE + MANILA_OFFSET_MINUTES,
  );
  const computeDueState = (snapshots: QueryDocumentSnapshot[]): object => {
    // Devices skip an invalid row too.
    const rows = snapshots.flatMap(
      (snapshot) => paymentSchema.safeParse(snapshot.data()).data ?? [],
    );
    const { status, nextDue } = computeLedger(obligation, rows, today);
    return { status, nextDue };
  };
  return !isDeepStrictEqual(
    computeDueState(docs.filter(({ createTime }) => createTime < commitTime)),
    computeDueState(docs.filter(({ createTime }) => createTime <= commitTime)),
  );
}

/** Announces a payment to the other participants, and has everyone sync if the row moved a due. */
export async function handleRowCreated(
  { firestore, pushGateway }: PushDependencies,
  rowSnapshot: QueryDocumentSnapshot,
): Promise<void> {
  const row = paymentSchema.parse(rowSnapshot.data());
  if (row.origin) return;
  const { obligationId, recordedBy } = row;
  const obligationSnapshot = await firestore.doc(`obligations/${obligationId}`).get();
  if (!obligationSnapshot.exists || obligationSnapshot.get("deleted")) return;
  const obligation = obligationSchema.parse(obligationSnapshot.data());
  const userIds = listParticipants(obligation);

  if (row.kind === "payment") {
    const otherUserIds = userIds.filter((userId) => userId !== recordedBy);
    await notifyUsers(pushGateway, otherUserIds, `payment/${row.id}`, {
      kind: "payment_recorded",
      obligationId,
      name: obligation.name,
      amount: row.amount,
      date: row.paidOn,
      actorName: obligation.memberNames?.[recordedBy],
    });
  }
  if (await didCommitChangeDue(firestore, obligation, rowSnapshot)) {
    // The rows of one commit share a key, and therefore one push.
    const eventKey = `commit/${obligationId}/${rowSnapshot.createTime.valueOf()}`;
    await notifyUsers(pushGateway, userIds, eventKey, { kind: "sync", obligationId });
  }
}

/** Has every participant sync when `archived` or `deleted` changes, except through a restore. */
export async function handleObligationUpdated(
  { pushGateway }: PushDependencies,
  change: Record<"before" | "after", DocumentSnapshot>,
): Promise<void> {
  const hasChanged = (flag: string): boolean =>
    !change.before.get(flag) !== !change.after.get(flag);
  if (!hasChanged("archived") && !hasChanged("deleted")) return;
  const { id, revisionId, restoredAt, updatedAt } = obligationSchema.parse(change.after.data());
  if (restoredAt === updatedAt) return;
  const userIds = listParticipants(obligationSchema.parse(change.before.data()));
  const eventKey = `revision/${id}/${updatedAt}/${revisionId}`;
  await notifyUsers(pushGateway, userIds, eventKey, { kind: "sync", obligationId: id });
}
