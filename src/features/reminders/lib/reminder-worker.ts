import type { Account, AccountWorker } from "@/data/session/account";

export function startReminderWorker(_account: Account): AccountWorker {
  return { stop: () => undefined };
}
