import { z } from "zod";

import type { CalendarDate } from "@/domain/calendar-date";
import { parseAmount } from "@/domain/parse-amount";
import type { StatementInput } from "@/domain/payments/statements";
import { amountField, dateField } from "@/lib/form-fields";
import { i18n } from "@/lib/i18n";

import { createPastDateField } from "./row-fields";

function isZeroAmount(text: string): boolean {
  const result = parseAmount(text);
  return !result.ok && result.code === "not_positive" && !/[1-9]/.test(text);
}

const amountOrZeroField = z
  .string()
  .transform((text) => (isZeroAmount(text) ? undefined : text))
  .pipe(amountField.default(0));

export function createStatementSchema(
  today: CalendarDate,
): z.ZodType<StatementInput, Record<keyof StatementInput, string>> {
  return z
    .object({
      balance: amountOrZeroField,
      minimumDue: amountOrZeroField,
      issuedOn: createPastDateField(today),
      dueDate: dateField,
    })
    .refine(({ minimumDue, balance }) => minimumDue <= balance, {
      path: ["minimumDue"],
      error: () => i18n.t("payments:errors.minimumTooLarge"),
    })
    .refine(({ issuedOn, dueDate }) => issuedOn <= dueDate, {
      path: ["dueDate"],
      error: () => i18n.t("payments:errors.dueBeforeStatement"),
    });
}
