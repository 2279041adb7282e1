import { z } from "zod";

import { LIMITS } from "@/domain/limits";
import { parseAmount } from "@/domain/parse-amount";
import { calendarDateSchema, emailSchema } from "@/domain/schemas/fields";

import { i18n } from "./i18n";

// Each schema takes a field's text and yields its domain value, or a translated error message.

export const amountField = z.string().transform((text, context) => {
  const result = parseAmount(text);
  if (result.ok) return result.centavos;
  context.addIssue(i18n.t(`fields.amount.${result.code}`));
  return z.NEVER;
});

function createTextField(limit: number): z.ZodString {
  return z
    .string()
    .trim()
    .min(1, { error: () => i18n.t("fields.required") })
    .max(limit, { error: () => i18n.t("fields.tooLong", { limit }) });
}

export const nameField = createTextField(LIMITS.nameLength);

export const dateField = z
  .string()
  .min(1, { error: () => i18n.t("fields.dateRequired") })
  .refine((date) => calendarDateSchema.safeParse(date).success, {
    error: () => i18n.t("fields.dateRange"),
  });

export function createIntegerField(minimum: number, maximum: number): z.ZodType<number, string> {
  return z
    .string()
    .trim()
    .refine((text) => /^\d+$/.test(text) && Number(text) >= minimum && Number(text) <= maximum, {
      error: () => i18n.t("fields.wholeNumber", { minimum, maximum }),
    })
    .transform(Number);
}

/** Returns a field that yields undefined for blank text and otherwise applies `field`. */
export function createOptionalField<Value>(
  field: z.ZodType<Value, string>,
): z.ZodType<Value | undefined, string> {
  return z
    .string()
    .transform((text) => text.trim() || undefined)
    .pipe(field.optional());
}

export const notesField = createOptionalField(createTextField(LIMITS.notesLength));

export const emailField = z
  .string()
  .refine((text) => emailSchema.safeParse(text).success, {
    error: () => i18n.t("auth:errors.invalid_email"),
  })
  .pipe(emailSchema);
