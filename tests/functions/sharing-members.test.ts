import { describe, expect, it } from "vitest";

import { endSharesOfObligation, endSharesOfUser } from "../../functions/src/sharing/end-shares";
import { adminFirestore, createUser, seedRecords } from "../support/emulator-admin";
import { buildBill } from "../support/shared-obligations";
import { createHousehold, expectRefusal } from "./sharing-fixture";

const TRIGGER_POLLING = { timeout: 60_000 };

describe("memberships", () => {
  it("refuse every wrong caller and change nothing", async () => {
    const {
      owner,
      member: payer,
      stranger,
      bill,
      addMember,
      callAs,
      readBill,
      listShares,
    } = await createHousehold();
    const viewer = await createUser();
    await addMember(payer);
    const shareId = await addMember(viewer, "viewer");
    const request = {
      requestId: "request",
      email: "ana@example.com",
      role: "payer",
      shareId,
      shareIds: [shareId],
      obligationId: bill.id,
      obligationIds: [bill.id],
      paymentIds: ["payment"],
    };
    const wrongCallers = {
      inviteMember: [payer, viewer, stranger],
      claimInvites: [],
      acceptInvites: [owner, payer, stranger],
      declineInvites: [owner, payer, stranger],
      changeShareRole: [payer, viewer, stranger],
      revokeShare: [payer, viewer, stranger],
      leaveShare: [owner, stranger],
      keepPayments: [viewer, stranger],
    };
    const expectedDocuments = [await readBill(), await listShares()];
    for (const [name, callers] of Object.entries(wrongCallers)) {
      await expectRefusal(callAs(undefined, name, request), "unauthenticated");
      for (const caller of callers) await expectRefusal(callAs(caller, name, request), "forbidden");
    }
    expect([await readBill(), await listShares()]).toEqual(expectedDocuments);
  });

  it("change role, and end with one push when revoked", async () => {
    const { owner, member, addMember, callAs, readBill, listPushes } = await createHousehold();
    const shareId = await addMember();
    await callAs(owner, "changeShareRole", { shareId, role: "viewer" });
    expect(await readBill()).toMatchObject({ memberIds: [member.userId], payerIds: [] });
    await callAs(owner, "changeShareRole", { shareId, role: "payer" });
    expect(await readBill()).toMatchObject({ payerIds: [member.userId] });

    await callAs(owner, "revokeShare", { shareId });
    await callAs(owner, "revokeShare", { shareId });
    await expectRefusal(
      callAs(owner, "changeShareRole", { shareId, role: "payer" }),
      "share_ended",
    );
    expect(await readBill()).toMatchObject({
      memberIds: [],
      payerIds: [],
      memberNames: { [member.userId]: "Jose" },
    });
    expect(listPushes("share_ended")).toMatchObject([
      {
        userId: member.userId,
        payload: { name: "Meralco", actorName: "Maria", reason: "revoked" },
      },
    ]);
  });

  it("end for the member who leaves, and for no other", async () => {
    const { owner, member, stranger, bill, addMember, callAs, readBill, listPushes } =
      await createHousehold();
    await addMember();
    await addMember(stranger, "viewer");
    await callAs(member, "leaveShare", { obligationId: bill.id });
    await callAs(member, "leaveShare", { obligationId: bill.id });
    expect(await readBill()).toMatchObject({ memberIds: [stranger.userId], payerIds: [] });
    expect(listPushes("share_ended")).toMatchObject([
      { userId: owner.userId, payload: { actorName: "Jose", reason: "left" } },
    ]);
    expect(listPushes("sync")).toMatchObject([{ userId: member.userId }]);
  });

  it("let the owner and a payer keep payments", async () => {
    const { owner, member, bill, addMember, callAs, readBill } = await createHousehold();
    await addMember();
    await callAs(member, "keepPayments", { obligationId: bill.id, paymentIds: ["a", "b"] });
    await callAs(owner, "keepPayments", { obligationId: bill.id, paymentIds: ["b", "c"] });
    expect(await readBill()).toMatchObject({ ...bill, keptPaymentIds: ["a", "b", "c"] });
  });
});

describe("triggers", () => {
  it("revoke the shares of an obligation that is deleted and at once restored", async () => {
    const { stranger, billReference, addMember, deliverInvite, readBill, listShares } =
      await createHousehold();
    await addMember();
    await deliverInvite(stranger);
    await billReference.update({ deleted: true });
    await billReference.update({ deleted: false });
    await expect
      .poll(readBill, TRIGGER_POLLING)
      .toMatchObject({ deleted: false, memberIds: [], payerIds: [] });
    expect(await listShares()).toMatchObject([{ status: "revoked" }, { status: "revoked" }]);
  });

  it("spare a share that is newer than a late deletion event", async () => {
    const { member, stranger, bill, billReference, dependencies, addMember, readBill, listPushes } =
      await createHousehold();
    await addMember();
    const deletionTime = (await billReference.get()).updateTime!.toMillis();
    await addMember(stranger);
    await endSharesOfObligation(dependencies, bill.id, deletionTime);
    await endSharesOfObligation(dependencies, bill.id, deletionTime);
    expect(await readBill()).toMatchObject({ memberIds: [stranger.userId] });
    expect(listPushes("share_ended")).toMatchObject([
      { userId: member.userId, payload: { reason: "deleted" } },
    ]);
  });

  it("copy new names, except to ended shares", async () => {
    const { owner, member, stranger, billReference, addMember, callAs, readBill, readShare } =
      await createHousehold();
    const shareId = await addMember();
    const revokedId = await addMember(stranger);
    await callAs(owner, "revokeShare", { shareId: revokedId });

    await billReference.update({ name: "Kuryente" });
    await expect
      .poll(() => readShare(shareId), TRIGGER_POLLING)
      .toMatchObject({ obligationName: "Kuryente" });
    for (const [userId, displayName] of [
      [owner.userId, "Nanay"],
      [member.userId, "Tatay"],
    ]) {
      await adminFirestore.doc(`users/${userId}`).update({ displayName });
      await expect
        .poll(readBill, TRIGGER_POLLING)
        .toHaveProperty(["memberNames", userId!], displayName);
    }
    expect(await readShare(shareId)).toMatchObject({ ownerName: "Nanay" });
    expect(await readShare(revokedId)).toMatchObject({
      ownerName: "Maria",
      obligationName: "Meralco",
    });
  });
});

describe("endSharesOfUser", () => {
  it("removes a member's access, name and address, also from an unclaimed invite", async () => {
    const { owner, member, stranger, dependencies, addMember, sendInvite, readBill, listShares } =
      await createHousehold();
    const otherBill = buildBill(owner.userId);
    await seedRecords({ obligations: [otherBill] });
    await addMember();
    await addMember(stranger, "viewer");
    await sendInvite({ obligationIds: [otherBill.id] });

    await endSharesOfUser(dependencies, member.userId);
    expect(await readBill()).toMatchObject({ memberIds: [stranger.userId], payerIds: [] });
    const storedText = JSON.stringify([await readBill(), await listShares()]);
    expect(storedText).not.toContain(member.email);
    expect(storedText).not.toContain('"Jose"');
  });

  it("ends an owner's shares and leaves no name in them", async () => {
    const { owner, member, dependencies, addMember, readBill, listShares, listPushes } =
      await createHousehold();
    await addMember();
    await endSharesOfUser(dependencies, owner.userId);
    await endSharesOfUser(dependencies, owner.userId);
    expect(await readBill()).toMatchObject({ memberIds: [] });
    expect(await listShares()).toMatchObject([
      { status: "revoked", ownerName: "", obligationName: "", memberId: member.userId },
    ]);
    expect(listPushes("share_ended")).toMatchObject([
      { userId: member.userId, payload: { actorName: undefined } },
    ]);
    expect((await adminFirestore.doc(`inviteQuotas/${owner.userId}`).get()).exists).toBe(false);
  });
});
