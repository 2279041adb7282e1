import { describe, expect, it } from "vitest";

import { copySharesToSuccessor } from "../../functions/src/sharing/copy-shares";
import { adminFirestore, createUser, seedRecords } from "../support/emulator-admin";
import { buildBill } from "../support/shared-obligations";
import { createHousehold } from "./sharing-fixture";

async function seedSuccessor({ userId }) {
  const successor = buildBill(userId, { frequency: "weekly" });
  await seedRecords({ obligations: [successor] });
  const reference = adminFirestore.doc(`obligations/${successor.id}`);
  return { successorId: successor.id, readSuccessor: async () => (await reference.get()).data()! };
}

describe("the successor of a shared bill", () => {
  it("receives its members, their roles and its open invites", async () => {
    const { owner, member, billReference, addMember, sendInvite, listShares } =
      await createHousehold();
    const viewer = await createUser();
    await addMember(member);
    await addMember(viewer, "viewer");
    await sendInvite({ email: "ana@example.com" });
    const { successorId, readSuccessor } = await seedSuccessor(owner);

    await billReference.update({ successorId });
    await expect.poll(readSuccessor, { timeout: 60_000 }).toMatchObject({
      memberIds: [member.userId, viewer.userId].sort(),
      payerIds: [member.userId],
      memberNames: { [owner.userId]: "Maria", [member.userId]: "Jose" },
    });
    expect((await listShares()).filter(({ status }) => status === "pending")).toMatchObject([
      { obligationId: successorId, memberEmail: "ana@example.com" },
    ]);
  });

  it("receives a claimed invite, whose claim the owner still cannot see", async () => {
    const { owner, member, bill, dependencies, deliverInvite, listShares, listReceivedShares } =
      await createHousehold();
    await deliverInvite();
    const { successorId } = await seedSuccessor(owner);
    await copySharesToSuccessor(dependencies, bill.id, successorId);
    expect((await listReceivedShares()).filter(({ status }) => status === "pending")).toMatchObject(
      [{ obligationId: successorId }],
    );
    expect(JSON.stringify(await listShares())).not.toContain(member.userId);
  });

  it("does not readmit a member who left, when the trigger repeats", async () => {
    const { owner, member, bill, dependencies, addMember, callAs } = await createHousehold();
    await addMember();
    const { successorId, readSuccessor } = await seedSuccessor(owner);
    await copySharesToSuccessor(dependencies, bill.id, successorId);
    await callAs(member, "leaveShare", { obligationId: successorId });
    await copySharesToSuccessor(dependencies, bill.id, successorId);
    expect((await readSuccessor()).memberIds).toEqual([]);
  });

  it("must exist and have the same owner", async () => {
    const { stranger, bill, dependencies, addMember, listShares } = await createHousehold();
    await addMember();
    const { successorId, readSuccessor } = await seedSuccessor(stranger);
    await expect(copySharesToSuccessor(dependencies, bill.id, "absent")).rejects.toThrow(
      "does not exist",
    );
    await copySharesToSuccessor(dependencies, bill.id, successorId);
    await copySharesToSuccessor(dependencies, bill.id, bill.id);
    expect((await readSuccessor()).memberIds).toBeUndefined();
    expect(await listShares()).toHaveLength(1);
  });
});
