import { router } from "expo-router";

import type { CalendarDate } from "@/domain/calendar-date";

/** Returns to the previous screen, or to Home when a link opened this one directly. */
export function closeScreen(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}

export function openObligation(obligationId: string): void {
  router.navigate(`/debt/${obligationId}`);
}

/** Opens Record payment on the payoff amount or, given `dueDate`, on what is unpaid up to that due. */
export function openPaymentForm(obligationId: string, dueDate?: CalendarDate): void {
  router.navigate({
    pathname: "/record-payment",
    params: { obligationId, ...(dueDate && { dueDate }) },
  });
}

export function openAddForm(): void {
  router.navigate("/debt-form");
}
