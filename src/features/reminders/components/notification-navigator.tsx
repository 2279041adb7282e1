import { useEffect } from "react";

import { router } from "expo-router";

import { showToast } from "@/components/feedback/overlays";
import { useAccount } from "@/data/hooks/use-account";
import type { AccountState } from "@/data/store/account-state";
import { hasUnpaidDue } from "@/domain/reminders/unpaid-dues";
import { usePendingResponse } from "@/features/reminders/lib/notification-responses";
import { i18n } from "@/lib/i18n";
import { openObligation, openPaymentForm } from "@/lib/navigation";
import type { NotificationResponse } from "@/services/notifications/notification-scheduler";

function openResponse({ action, subject }: NotificationResponse, state: AccountState): void {
  const { kind, obligationId, dueDate } = subject;
  if (kind === "test") return;
  if (!obligationId) return router.navigate(kind === "summary" ? "/" : "/inbox");
  const item = state.itemsById.get(obligationId);
  if (item && action !== "open") {
    if (hasUnpaidDue(item, dueDate)) return openPaymentForm(obligationId, dueDate);
    // The notification stayed in the tray after the payment; its form would record a second one.
    showToast(i18n.t("reminders:alert.alreadySettled"));
  }
  openObligation(obligationId);
}

/** Opens the screen of a pressed notification, including the one that launched the app. */
export function NotificationNavigator(): null {
  const { store } = useAccount();
  const response = usePendingResponse((state) => state.response);
  useEffect(() => {
    if (!response) return;
    usePendingResponse.setState({ response: null });
    openResponse(response, store.getState());
  }, [response, store]);
  return null;
}
