// The document writes of the sharing Cloud Functions, whose own tests are in tests/functions.
import { CallableError } from "@/domain/callable-contract";
import { isActiveShare } from "@/domain/sharing/shares";

import type { MemoryServer } from "./memory-server";

/** Merges `fields` into the selected active shares, and derives the obligations' members again. */
function updateShares(server: MemoryServer, isSelected, fields) {
  const shares = server.listDocuments("shares").filter(isActiveShare).filter(isSelected);
  for (const { id, obligationId } of shares) {
    server.writeDocument("shares", { id, ...fields });
    const memberships = server
      .listDocuments("shares")
      .filter((share) => share.obligationId === obligationId && share.status === "accepted");
    server.writeDocument("obligations", {
      id: obligationId,
      memberIds: memberships.map(({ memberId }) => memberId),
      payerIds: memberships.filter(({ role }) => role === "payer").map(({ memberId }) => memberId),
    });
  }
}

/** Returns the trigger of an obligation's deletion, which revokes the shares that exist now. */
export function createDeletionTrigger(server: MemoryServer, obligationId: string) {
  const shareIds = server
    .listDocuments("shares")
    .flatMap((share) => (share.obligationId === obligationId ? share.id : []));
  return () => updateShares(server, ({ id }) => shareIds.includes(id), { status: "revoked" });
}

export const SHARING_FUNCTIONS = {
  inviteMember(server, caller, { requestId, obligationIds: [obligationId], email, role }) {
    const obligation = server.getDocument("obligations", obligationId);
    if (obligation?.ownerId !== caller.userId || obligation.deleted)
      throw new CallableError("forbidden");
    const activeShares = server.listDocuments("shares").filter(isActiveShare);
    if (activeShares.some((share) => share.obligationId === obligationId))
      throw new CallableError("duplicate_invite");
    server.writeDocument("shares", {
      id: requestId,
      obligationId,
      obligationName: obligation.name,
      ownerId: caller.userId,
      ownerName: caller.userId,
      memberEmail: email,
      role,
      status: "pending",
      createdAt: obligation.createdAt,
    });
  },
  claimInvites: (server, { email, userId }) =>
    updateShares(server, (share) => share.memberEmail === email && !share.memberId, {
      memberId: userId,
    }),
  acceptInvites: (server, { userId }, { shareIds }) =>
    updateShares(server, ({ id, memberId }) => memberId === userId && shareIds.includes(id), {
      status: "accepted",
    }),
  changeShareRole: (server, _caller, { shareId, role }) =>
    updateShares(server, ({ id }) => id === shareId, { role }),
  revokeShare: (server, _caller, { shareId }) =>
    updateShares(server, ({ id }) => id === shareId, { status: "revoked" }),
};
