import {
  AccountLimitError,
  RecordUnavailableError,
  RecoveryPendingError,
} from "@/domain/account-errors";
import { LIMITS } from "@/domain/limits";
import { formatCount } from "@/domain/money";

import { i18n } from "./i18n";

/** Returns the user's message for a rejection by the account store. */
export function describeStorageError(error: unknown, operation: "save" | "read" = "save"): string {
  if (error instanceof AccountLimitError)
    return i18n.t(`errors.${error.limitName}`, { limit: formatCount(LIMITS[error.limitName]) });
  if (error instanceof RecoveryPendingError) return i18n.t("errors.recovering");
  if (error instanceof RecordUnavailableError) return i18n.t("errors.unavailable");
  return i18n.t(operation === "save" ? "errors.saveFailed" : "errors.storageUnreadable");
}
