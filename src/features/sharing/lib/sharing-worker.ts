import type { Account, AccountWorker } from "@/data/session/account";

export function startSharingWorker(_account: Account): AccountWorker {
  return { stop: () => undefined };
}
