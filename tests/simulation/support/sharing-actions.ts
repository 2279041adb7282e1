import { claimInvites } from "@/data/commands/claim-invites";
import { inviteMember } from "@/data/commands/invite-member";
import {
  acceptInvitesContract,
  changeShareRoleContract,
  revokeShareContract,
} from "@/domain/sharing/contracts";
import { isActiveShare } from "@/domain/sharing/shares";

import { USERS } from "./simulated-backend";
import { type ActionContext, type ActionTable, drawItem } from "./user-actions";

/** Invites the other user, who accepts on a device that has their account open. */
export async function shareObligation(
  context: ActionContext,
  obligationId: string,
  role = context.random.drawBoolean(0.85) ? "payer" : "viewer",
) {
  const { world, random, userId } = context;
  const invitee = USERS.find((user) => user.userId !== userId);
  const requestId = random.drawId();
  const { email } = invitee;
  await inviteMember(context, { requestId, obligationIds: [obligationId], email, role });
  const device = world.devices.find(({ account }) => account?.userId === invitee.userId);
  const services = device?.account.services;
  device?.startTask(async () => {
    await claimInvites(services);
    await services.callFunction(acceptInvitesContract, { shareIds: [requestId] });
  });
}

/** Returns an action that calls `run` with an active share of the user's own obligations. */
function createShareAction(run) {
  return (context: ActionContext) => {
    const { world, store, random, userId } = context;
    const shares = store.getState().shares.filter(isActiveShare);
    const share = random.drawElement(shares.filter(({ ownerId }) => ownerId === userId));
    if (!share) return false;
    world.restrictedObligationIds.add(share.obligationId);
    return run(context, share);
  };
}

const revokeShare = ({ services }: ActionContext, { id: shareId }) =>
  services.callFunction(revokeShareContract, { shareId });

export const SHARING_ACTIONS: ActionTable = {
  share_obligation: [
    5,
    (context) => {
      const item = drawItem(context, "share");
      return item !== undefined && shareObligation(context, item.obligation.id);
    },
  ],
  change_role: [
    2,
    createShareAction(({ services }, { id: shareId, role }) =>
      services.callFunction(changeShareRoleContract, {
        shareId,
        role: role === "payer" ? "viewer" : "payer",
      }),
    ),
  ],
  revoke_share: [3, createShareAction(revokeShare)],
  revoke_and_share_again: [
    2,
    createShareAction(async (context, share) => {
      await revokeShare(context, share);
      await shareObligation(context, share.obligationId);
    }),
  ],
};
