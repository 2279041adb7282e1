import { LIMITS } from "./limits";

type AccountLimitName = "obligationCount" | "ledgerRowCount";

/** Thrown by a commit that would take the account past `LIMITS[limitName]`. */
export class AccountLimitError extends Error {
  constructor(readonly limitName: AccountLimitName) {
    super(`The commit exceeds ${limitName} = ${LIMITS[limitName]}`);
  }
}

/** The rows needed are in a damaged shard that has not been downloaded again. */
export class RecoveryPendingError extends Error {
  constructor(shard: string) {
    super(`Shard "${shard}" is damaged and awaits a complete pull`);
  }
}

/** The commit refers to a record that was deleted, or whose share has ended. */
export class RecordUnavailableError extends Error {
  constructor(collection: string, id: string) {
    super(`${collection}/${id} is deleted or inaccessible`);
  }
}
