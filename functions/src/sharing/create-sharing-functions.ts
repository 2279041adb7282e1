import { onDocumentUpdated } from "firebase-functions/firestore";

import {
  acceptInvitesContract,
  changeShareRoleContract,
  claimInvitesContract,
  declineInvitesContract,
  inviteMemberContract,
  keepPaymentsContract,
  leaveShareContract,
  revokeShareContract,
} from "@/domain/sharing/contracts";

import { createCallable } from "../create-callable";
import type { FunctionDependencies } from "../dependencies";
import { acceptInvites, claimInvites, declineInvites } from "./answer-invites";
import { changeShareRole } from "./change-share-role";
import { copyObligationName, copyUserName } from "./copied-names";
import { copySharesToSuccessor } from "./copy-shares";
import { endSharesOfObligation, leaveShare, revokeShare } from "./end-shares";
import { inviteMember } from "./invite-member";
import { keepPayments } from "./keep-payments";

export function createSharingFunctions(dependencies: FunctionDependencies): object {
  return {
    ...createCallable(dependencies, inviteMemberContract, inviteMember),
    ...createCallable(dependencies, claimInvitesContract, claimInvites),
    ...createCallable(dependencies, acceptInvitesContract, acceptInvites),
    ...createCallable(dependencies, declineInvitesContract, declineInvites),
    ...createCallable(dependencies, changeShareRoleContract, changeShareRole),
    ...createCallable(dependencies, revokeShareContract, revokeShare),
    ...createCallable(dependencies, leaveShareContract, leaveShare),
    ...createCallable(dependencies, keepPaymentsContract, keepPayments),
    updateSharesOfObligation: onDocumentUpdated(
      { document: "obligations/{obligationId}", retry: true },
      async ({ data }) => {
        if (!data) return;
        const { before, after } = data;
        const isRestore = after.get("restoredAt") === after.get("updatedAt");
        if (after.get("deleted") && !before.get("deleted"))
          await endSharesOfObligation(
            dependencies,
            after.id,
            after.updateTime.toMillis(),
            isRestore ? after.get("revisionId") : undefined,
          );
        else if (after.get("name") !== before.get("name"))
          await copyObligationName(dependencies, after.id);

        const successorId: string | undefined = after.get("successorId");
        if (successorId && successorId !== before.get("successorId") && !isRestore)
          await copySharesToSuccessor(dependencies, after.id, successorId);
      },
    ),
    updateSharesOfUser: onDocumentUpdated(
      { document: "users/{userId}", retry: true },
      async ({ data }) => {
        if (data && data.after.get("displayName") !== data.before.get("displayName"))
          await copyUserName(dependencies, data.after.id);
      },
    ),
  };
}
