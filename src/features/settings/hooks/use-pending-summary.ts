import { useTranslation } from "react-i18next";

import { useAccountState } from "@/data/hooks/use-account";

/** Returns a line each for the unsynced changes and the unsent receipts, or "" without either. */
export function usePendingSummary(): string {
  const { t } = useTranslation("settings");
  const changeCount = useAccountState((state) => state.pendingChangeCount);
  const receiptCount = useAccountState((state) => state.receiptUploads.length);
  return [
    changeCount > 0 && t("sync.pendingChanges", { count: changeCount }),
    receiptCount > 0 && t("sync.pendingReceipts", { count: receiptCount }),
  ]
    .filter(Boolean)
    .join("\n");
}
