import type { Account, AccountWorker } from "@/data/session/account";

export function startPushWorker(_account: Account): AccountWorker {
  return { stop: () => undefined };
}
