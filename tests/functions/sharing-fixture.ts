import { randomUUID } from "node:crypto";

import { expect } from "vitest";

import { FakePushGateway } from "../../dev/functions/fake-push-gateway";
import { createSharingFunctions } from "../../functions/src/sharing/create-sharing-functions";
import {
  adminFirestore,
  createUser,
  listDocuments,
  seedRecords,
  serverDependencies,
} from "../support/emulator-admin";
import { buildBill } from "../support/shared-obligations";

/** Maria's bill, the users Jose and a stranger, and the sharing functions with a fake push gateway. */
export async function createHousehold() {
  const [owner, member, stranger] = await Promise.all(
    ["Maria", "Jose", ""].map((displayName) => createUser({ displayName })),
  );
  const bill = buildBill(owner.userId);
  await seedRecords({ obligations: [bill] });
  const pushGateway = new FakePushGateway();
  const dependencies = { ...serverDependencies, pushGateway };
  const functions = createSharingFunctions(dependencies);

  const callAs = (user, name, data = {}) =>
    functions[name].run({
      data,
      auth: user && {
        uid: user.userId,
        token: { email: user.email, email_verified: !user.isUnverified },
      },
    });
  const sendInvite = (fields = {}, caller = owner) =>
    callAs(caller, "inviteMember", {
      requestId: randomUUID(),
      obligationIds: [bill.id],
      email: member.email,
      role: "payer",
      ...fields,
    });
  /** Invites `user` and claims the invite. Resolves to the ids of the user's pending copies. */
  const deliverInvite = async (user = member, fields = {}) => {
    await sendInvite({ email: user.email, ...fields });
    return (await callAs(user, "claimInvites")).pendingShareIds;
  };
  const listShares = () => listDocuments("shares", "ownerId", owner.userId);
  /** Resolves to the owner's document of the share with `user` that has `status`. */
  const findShare = async (status, user = member) =>
    (await listShares()).find(
      (share) => share.status === status && share.memberEmail === user.email,
    )!;
  const addMember = async (user = member, role = "payer") => {
    const shareIds = await deliverInvite(user, { role });
    await callAs(user, "acceptInvites", { shareIds });
    return (await findShare("accepted", user)).id;
  };
  const billReference = adminFirestore.doc(`obligations/${bill.id}`);

  return {
    owner,
    member,
    stranger,
    bill,
    billReference,
    dependencies,
    callAs,
    sendInvite,
    deliverInvite,
    addMember,
    readBill: async () => (await billReference.get()).data()!,
    readShare: async (id) => (await adminFirestore.doc(`shares/${id}`).get()).data()!,
    listShares,
    findShare,
    listReceivedShares: () => listDocuments("shares", "memberId", member.userId),
    listPushes: (kind) => pushGateway.sentMessages.filter(({ payload }) => payload.kind === kind),
  };
}

export function expectRefusal(request, reason) {
  return expect(request).rejects.toMatchObject({ details: { reason } });
}
