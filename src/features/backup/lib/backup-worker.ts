import type { Account, AccountWorker } from "@/data/session/account";

export function startBackupWorker(_account: Account): AccountWorker {
  return { stop: () => undefined };
}
