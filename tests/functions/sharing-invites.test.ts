import { describe, expect, it } from "vitest";

import { LIMITS } from "@/domain/limits";

import {
  adminFirestore,
  createUser,
  generateCredentials,
  seedRecords,
} from "../support/emulator-admin";
import { buildBill } from "../support/shared-obligations";
import { createHousehold, expectRefusal } from "./sharing-fixture";

describe("inviteMember", () => {
  it("has the same response and share whether or not the address has an account", async () => {
    const { member, sendInvite, listShares, listPushes } = await createHousehold();
    const unverifiedUser = await createUser({ emailVerified: false });
    for (const { email } of [member, unverifiedUser, generateCredentials()])
      expect(await sendInvite({ email })).toEqual({ invitedCount: 1 });

    const shares = (await listShares()).map(
      ({ id, memberEmail, createdAt, syncedAt, ...fields }) => fields,
    );
    expect(shares).toEqual([shares[0], shares[0], shares[0]]);
    expect(shares[0]).toMatchObject({
      status: "pending",
      ownerName: "Maria",
      obligationName: "Meralco",
    });
    expect(listPushes("invite_received")).toMatchObject([
      { userId: member.userId, payload: { name: "Meralco", actorName: "Maria" } },
    ]);
  });

  it("refuses oneself, a duplicate in any case, and a malformed address", async () => {
    const { owner, member, sendInvite, listShares } = await createHousehold();
    await sendInvite({ email: `  ${member.email.toUpperCase()} ` });
    await expectRefusal(sendInvite(), "duplicate_invite");
    await expectRefusal(sendInvite({ email: owner.email.toUpperCase() }), "self_invite");
    await expectRefusal(sendInvite({ email: "jose" }), "invalid_request");
    expect(await listShares()).toMatchObject([{ memberEmail: member.email }]);
  });

  it("treats concurrent retries of one request as one invite", async () => {
    const { sendInvite, listShares, listPushes } = await createHousehold();
    const responses = await Promise.all([1, 2].map(() => sendInvite({ requestId: "retried" })));
    expect(responses).toEqual([{ invitedCount: 1 }, { invitedCount: 1 }]);
    expect(await listShares()).toHaveLength(1);
    expect(listPushes("invite_received")).toHaveLength(1);
  });

  it("shares several obligations atomically, skipping those already shared", async () => {
    const { owner, stranger, bill, sendInvite, listShares, listPushes } = await createHousehold();
    const ownBills = ["Water", "Rent"].map((name) => buildBill(owner.userId, { name }));
    const invalidBills = [buildBill(stranger.userId), buildBill(owner.userId, { deleted: true })];
    await seedRecords({ obligations: [...ownBills, ...invalidBills] });
    const obligationIds = [bill, ...ownBills].map(({ id }) => id);
    for (const { id } of [...invalidBills, { id: "absent" }])
      await expectRefusal(sendInvite({ obligationIds: [...obligationIds, id] }), "forbidden");
    expect(await listShares()).toEqual([]);

    await sendInvite();
    expect(await sendInvite({ obligationIds })).toEqual({ invitedCount: 2 });
    expect(listPushes("invite_received").map(({ payload }) => payload.name)).toEqual([
      "Meralco",
      "Water +1",
    ]);
  });

  it("limits members and pending invites together, until one is revoked", async () => {
    const { owner, sendInvite, addMember, callAs } = await createHousehold();
    const shareId = await addMember();
    const inviteNewAddress = () => sendInvite({ email: generateCredentials().email });
    for (let count = 1; count < LIMITS.memberCount; count++) await inviteNewAddress();
    await expectRefusal(inviteNewAddress(), "member_limit");
    await callAs(owner, "revokeShare", { shareId });
    expect(await inviteNewAddress()).toEqual({ invitedCount: 1 });
  });

  it("limits the invites of any 24 hours", async () => {
    const { owner, stranger, dependencies, sendInvite } = await createHousehold();
    const startTime = Date.now();
    const inviteTimes = Array(LIMITS.dailyInviteCount - 1).fill(startTime);
    await adminFirestore.doc(`inviteQuotas/${owner.userId}`).set({ inviteTimes });
    await sendInvite();
    await expectRefusal(sendInvite({ email: stranger.email }), "daily_limit");
    dependencies.getCurrentTime = () => startTime + 24 * 3_600_000;
    expect(await sendInvite({ email: stranger.email })).toEqual({ invitedCount: 1 });
  });
});

describe("answering an invite", () => {
  it("requires a claim with the verified address", async () => {
    const { member, stranger, sendInvite, callAs, listShares, listReceivedShares } =
      await createHousehold();
    await sendInvite();
    const shareIds = (await listShares()).map(({ id }) => id);
    const unverifiedMember = { ...member, isUnverified: true };
    await expectRefusal(callAs(unverifiedMember, "claimInvites"), "unverified_email");
    await expectRefusal(callAs(unverifiedMember, "acceptInvites", { shareIds }), "forbidden");
    expect(await callAs(stranger, "claimInvites")).toEqual({ pendingShareIds: [] });
    expect(await listReceivedShares()).toEqual([]);

    const { pendingShareIds } = await callAs(member, "claimInvites");
    expect(await callAs(member, "claimInvites")).toEqual({ pendingShareIds });
    expect(await listReceivedShares()).toMatchObject([
      { id: pendingShareIds[0], status: "pending", ownerName: "Maria", obligationName: "Meralco" },
    ]);
  });

  it("shows the owner nothing of a claim, and the invitee every change to the invite", async () => {
    const { owner, member, sendInvite, callAs, listShares, listReceivedShares } =
      await createHousehold();
    await sendInvite();
    const unclaimedShares = await listShares();
    await callAs(member, "claimInvites");
    expect(await listShares()).toEqual(unclaimedShares);

    const shareId = unclaimedShares[0].id;
    await callAs(owner, "changeShareRole", { shareId, role: "viewer" });
    const [copy] = await listReceivedShares();
    expect(copy).toMatchObject({ status: "pending", role: "viewer" });
    await expectRefusal(callAs(owner, "revokeShare", { shareId: copy.id }), "forbidden");
    await callAs(owner, "revokeShare", { shareId });
    expect(await listReceivedShares()).toMatchObject([{ status: "revoked" }]);
    await expectRefusal(callAs(member, "acceptInvites", { shareIds: [copy.id] }), "share_ended");
    expect(JSON.stringify(await listShares())).not.toContain(member.userId);
  });

  it("accepts a stored invite that holds `memberId` itself, without making a copy", async () => {
    const { member, sendInvite, callAs, findShare, listReceivedShares } = await createHousehold();
    await sendInvite();
    const { id } = await findShare("pending");
    await adminFirestore.doc(`shares/${id}`).update({ memberId: member.userId });
    expect(await callAs(member, "claimInvites")).toEqual({ pendingShareIds: [id] });
    await callAs(member, "acceptInvites", { shareIds: [id] });
    expect(await listReceivedShares()).toMatchObject([{ id, status: "accepted" }]);
  });

  it.each([
    ["acceptInvites", "accepted"],
    ["declineInvites", "declined"],
  ])("ends the invitee's copy with %s", async (functionName, expectedStatus) => {
    const { member, deliverInvite, callAs, listReceivedShares } = await createHousehold();
    const shareIds = await deliverInvite();
    const response = await callAs(member, functionName, { shareIds });
    expect(await callAs(member, functionName, { shareIds })).toEqual(response);
    const statuses = (await listReceivedShares()).map(({ status }) => status);
    expect(statuses.sort()).toEqual([expectedStatus, "revoked"]);
  });

  it("grants the role once, without changing the obligation's revision", async () => {
    const { owner, member, stranger, bill, addMember, callAs, readBill, listPushes } =
      await createHousehold();
    const seededTime = (await readBill()).syncedAt.toMillis();
    const shareIds = [await addMember()];
    expect(await callAs(member, "acceptInvites", { shareIds })).toEqual({ acceptedCount: 1 });
    await callAs(member, "declineInvites", { shareIds });
    expect(listPushes("invite_accepted")).toMatchObject([
      { userId: owner.userId, payload: { obligationId: bill.id, actorName: "Jose" } },
    ]);

    await addMember(stranger, "viewer");
    const sharedBill = await readBill();
    expect(sharedBill).toMatchObject({
      ...bill,
      memberIds: [member.userId, stranger.userId].sort(),
      payerIds: [member.userId],
      memberNames: {
        [owner.userId]: "Maria",
        [member.userId]: "Jose",
        [stranger.userId]: stranger.email.split("@")[0],
      },
    });
    expect(sharedBill.syncedAt.toMillis()).toBeGreaterThan(seededTime);
  });

  it("grants nothing after a decline or a revocation, but allows a new invite", async () => {
    const { owner, member, deliverInvite, addMember, callAs, readBill, findShare } =
      await createHousehold();
    const [declinedId] = await deliverInvite();
    await callAs(member, "declineInvites", { shareIds: [declinedId] });
    expect(await findShare("declined")).toMatchObject({ memberId: member.userId });
    const [revokedId] = await deliverInvite();
    await callAs(owner, "revokeShare", { shareId: (await findShare("pending")).id });
    await expectRefusal(
      callAs(member, "acceptInvites", { shareIds: [declinedId, revokedId] }),
      "share_ended",
    );
    expect(await readBill()).not.toHaveProperty("memberIds");

    await addMember();
    expect(await readBill()).toMatchObject({ memberIds: [member.userId] });
  });

  it("leaves no access when it races a revocation", async () => {
    const { owner, member, deliverInvite, callAs, readBill, findShare } = await createHousehold();
    const shareIds = await deliverInvite();
    const { id: shareId } = await findShare("pending");
    await Promise.allSettled([
      callAs(member, "acceptInvites", { shareIds }),
      callAs(owner, "revokeShare", { shareId }),
    ]);
    expect((await readBill()).memberIds ?? []).toEqual([]);
  });
});
