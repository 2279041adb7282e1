import type { Account, AccountWorker } from "@/data/session/account";

export function startAccountDeletionWorker(_account: Account): AccountWorker {
  return { stop: () => undefined };
}
