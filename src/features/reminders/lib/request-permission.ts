import { requestConfirmation } from "@/components/feedback/overlays";
import type { Account } from "@/data/session/account";
import { i18n } from "@/lib/i18n";
import { logError } from "@/lib/log-error";

import { getAlertReconciler } from "./account-reconciler";

/** Shows one of the system's prompts and then schedules what it permits. Never rejects. */
export async function showSystemPrompt(
  account: Account,
  prompt: "requestPermission" | "requestExactAlarms",
): Promise<void> {
  await account.services.notificationScheduler[prompt]().catch((error) =>
    logError(`Calling ${prompt}`, error),
  );
  await getAlertReconciler(account).refreshAlerts();
}

/** If permission is undetermined, explains the reason and then asks the system. Never rejects. */
export async function requestReminderPermission(account: Account): Promise<void> {
  const scheduler = account.services.notificationScheduler;
  try {
    if ((await scheduler.getPermissions()).status !== "undetermined") return;
    const isConfirmed = await requestConfirmation({
      title: i18n.t("reminders:permission.promptTitle"),
      message: i18n.t("reminders:permission.promptMessage"),
      confirmLabel: i18n.t("reminders:permission.allow"),
      cancelLabel: i18n.t("reminders:permission.notNow"),
    });
    if (isConfirmed) await showSystemPrompt(account, "requestPermission");
  } catch (error) {
    logError("Requesting notification permission", error);
  }
}
