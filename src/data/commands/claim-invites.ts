import { CallableError } from "@/domain/callable-contract";
import { claimInvitesContract } from "@/domain/sharing/contracts";
import type { BackendServices } from "@/services/core-services";

export interface ClaimResult {
  isEmailVerified: boolean;
  pendingShareIds: string[];
}

/** Binds the invites of the user's address, if it is verified, so that the next pull delivers them. */
export async function claimInvites({ auth, callFunction }: BackendServices): Promise<ClaimResult> {
  if (!auth.getCurrentUser()?.isEmailVerified && !(await auth.reloadUser()).isEmailVerified)
    return { isEmailVerified: false, pendingShareIds: [] };
  const response = await callFunction(claimInvitesContract, {}).catch(async (error: unknown) => {
    if (!(error instanceof CallableError) || error.reason !== "unverified_email") throw error;
    // The cached ID token predates the verification.
    await auth.refreshToken();
    return callFunction(claimInvitesContract, {});
  });
  return { isEmailVerified: true, ...response };
}
