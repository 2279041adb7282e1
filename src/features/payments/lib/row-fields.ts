import type { z } from "zod";

import type { CalendarDate } from "@/domain/calendar-date";
import { type Centavos, formatAmountDigits } from "@/domain/money";
import { dateField } from "@/lib/form-fields";
import { i18n } from "@/lib/i18n";

export function createPastDateField(today: CalendarDate): z.ZodString {
  return dateField.refine((date) => date <= today, {
    error: () => i18n.t("payments:errors.futureDate"),
  });
}

/** Returns the text that an amount field starts with: empty for none or zero. */
export function toAmountText(amount: Centavos | undefined): string {
  return amount ? formatAmountDigits(amount) : "";
}
