import { CallableError } from "@/domain/callable-contract";
import type { changeShareRoleContract } from "@/domain/sharing/contracts";
import { isActiveShare } from "@/domain/sharing/shares";

import type { CallableHandler } from "../create-callable";
import { updateShares } from "./share-group";

export const changeShareRole: CallableHandler<typeof changeShareRoleContract> = async (
  { firestore },
  { uid: userId },
  { shareId, role },
) => {
  await updateShares(firestore, [shareId], { party: "ownerId", userId }, (share) => {
    if (!isActiveShare(share)) throw new CallableError("share_ended");
    share.role = role;
  });
  return {};
};
