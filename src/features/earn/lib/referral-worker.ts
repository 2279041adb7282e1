import type { Account, AccountWorker } from "@/data/session/account";

export function startReferralWorker(_account: Account): AccountWorker {
  return { stop: () => undefined };
}
