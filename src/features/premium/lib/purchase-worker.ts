import type { Account, AccountWorker } from "@/data/session/account";

export function startPurchaseWorker(_account: Account): AccountWorker {
  return { stop: () => undefined };
}
