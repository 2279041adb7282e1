import type { z } from "zod";

import type { Account } from "@/data/session/account";
import { getRecordPath } from "@/data/store/tables";
import { CallableError } from "@/domain/callable-contract";
import { inviteMemberContract } from "@/domain/sharing/contracts";
import type { CoreServices } from "@/services/core-services";

/**
 * Sends an invite once the server has the obligations and the profile, whose names it copies.
 * Rejects with `CallableError`.
 */
export async function inviteMember(
  { userId, store, sync, services }: Account<CoreServices>,
  request: z.input<typeof inviteMemberContract.request>,
): Promise<void> {
  const paths = request.obligationIds.map((id) => getRecordPath("obligations", id));
  paths.push(getRecordPath("users", userId));
  const hasUnsyncedRecord = (): boolean =>
    paths.some((path) => store.database.getTable("outbox").has(path));
  if (hasUnsyncedRecord()) await sync.syncNow();
  if (hasUnsyncedRecord())
    throw new CallableError(
      sync.state.getState().status === "unauthenticated" ? "unauthenticated" : "offline",
    );
  await services.callFunction(inviteMemberContract, request);
}
