import { showToast } from "@/components/feedback/overlays";
import type { Account } from "@/data/session/account";
import { RecoveryPendingError } from "@/domain/account-errors";
import { exportObligations, exportPayments } from "@/domain/csv/export-csv";
import { describeMethod } from "@/lib/describe-obligation";
import { i18n } from "@/lib/i18n";
import { logError } from "@/lib/log-error";

const EXPORTERS = { debts: exportObligations, payments: exportPayments };

export type ExportKind = keyof typeof EXPORTERS;

/** Opens the share sheet with a CSV file, and reports a failure in a toast. */
export async function shareExport({ store, services }: Account, kind: ExportKind): Promise<void> {
  try {
    const getHistory = await store.loadHistories();
    const { userId, items, profile, today } = store.getState();
    const source = { userId, userName: profile.displayName, items, getHistory, describeMethod };
    await services.shareFile({
      name: `siloy-${kind}-${today}.csv`,
      mimeType: "text/csv",
      bytes: EXPORTERS[kind](source),
    });
  } catch (error) {
    logError(`Exporting ${kind}`, error);
    const messageKey =
      error instanceof RecoveryPendingError ? "errors.recovering" : "importExport:export.failed";
    showToast(i18n.t(messageKey), { isError: true });
  }
}
