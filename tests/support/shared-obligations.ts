import { randomUUID } from "node:crypto";

import { seedRecords } from "./emulator-admin";
import { buildObligation } from "./records";

/** Defaults to a monthly bill of ₱3,000 that is first due on 12 January 2027. */
export function buildBill(ownerId, fields = {}) {
  return buildObligation(ownerId, {
    name: "Meralco",
    category: "utility",
    type: "recurring",
    startBalance: 300_000,
    dueDate: "2027-01-12",
    ...fields,
  });
}

/** Seeds Maria's `obligation` as it is once `member`, named Jose, has accepted it. Returns the share. */
export async function seedMembership(obligation, member, role = "payer") {
  const { id: obligationId, ownerId, name: obligationName } = obligation;
  const share = {
    id: randomUUID(),
    obligationId,
    obligationName,
    ownerId,
    ownerName: "Maria",
    memberEmail: member.email,
    memberId: member.userId,
    role,
    status: "accepted",
    createdAt: obligation.createdAt,
  };
  const accessFields = {
    memberIds: [member.userId],
    payerIds: role === "payer" ? [member.userId] : [],
    memberNames: { [ownerId]: "Maria", [member.userId]: "Jose" },
  };
  await seedRecords({ obligations: [{ ...obligation, ...accessFields }], shares: [share] });
  return share;
}
