import type { Account, AccountWorker } from "@/data/session/account";

export function startPinLockWorker(_account: Account): AccountWorker {
  return { stop: () => undefined };
}
