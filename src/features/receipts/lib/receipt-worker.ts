import type { Account, AccountWorker } from "@/data/session/account";

export function startReceiptWorker(_account: Account): AccountWorker {
  return { stop: () => undefined };
}
