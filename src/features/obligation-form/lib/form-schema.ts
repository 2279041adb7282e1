import { z } from "zod";

import { LIMITS } from "@/domain/limits";
import { formatCount } from "@/domain/money";
import { type ObligationInput, toMonthlyRatePct } from "@/domain/obligations/obligation-input";
import type { TermsErrorCode } from "@/domain/obligations/validate-terms";
import {
  amountField,
  createIntegerField,
  createOptionalField,
  dateField,
  nameField,
  notesField,
} from "@/lib/form-fields";
import { i18n } from "@/lib/i18n";

import { type FieldId, isFieldUsed } from "./field-layout";
import { type FormValues, type TextValueName, getDueMode } from "./form-values";

const RATE_PATTERN = /^(\d{1,6}[.,]?|\d{0,6}[.,]\d{1,6}) ?%?$/;

const optionalAmountField = createOptionalField(amountField);
const optionalDateField = createOptionalField(dateField);
const payeeField = createOptionalField(nameField);
const installmentCountField = createIntegerField(1, LIMITS.installmentCount);
const dueDayField = createIntegerField(1, 31);

/** Yields the monthly rate in percent. */
function createRateField(period: FormValues["ratePeriod"]): z.ZodType<number, string> {
  const isYearly = period === "year";
  const maximum = formatCount(LIMITS.interestRatePct * (isYearly ? 12 : 1));
  return z
    .string()
    .trim()
    .regex(RATE_PATTERN, { error: () => i18n.t("obligationForm:errors.rateMalformed") })
    .transform((text) => parseFloat(text.replace(",", ".")))
    .transform((ratePct) => (isYearly ? toMonthlyRatePct(ratePct) : ratePct))
    .refine((ratePct) => ratePct > 0 && ratePct <= LIMITS.interestRatePct, {
      error: () => i18n.t("obligationForm:errors.rateRange", { maximum }),
    });
}

/** Validates only the fields that the chosen type uses, so a hidden field never blocks a save. */
function parseInput(values: FormValues, context: z.RefinementCtx): ObligationInput {
  const { type } = values;
  const parseField = <Value>(name: TextValueName, field: z.ZodType<Value, string>): Value => {
    const { data, error } = field.safeParse(values[name]);
    if (error)
      context.addIssue({ code: "custom", path: [name], message: error.issues[0]?.message });
    return data as Value;
  };
  const parseUsedField = <Value>(
    name: TextValueName & FieldId,
    field: z.ZodType<Value, string>,
  ): Value | undefined => (isFieldUsed(name, type) ? parseField(name, field) : undefined);

  const installmentCount = parseUsedField("installmentCount", installmentCountField);
  const priorCount = parseUsedField(
    "priorInstallmentCount",
    createOptionalField(createIntegerField(0, (installmentCount ?? LIMITS.installmentCount) - 1)),
  );
  const amountMultiplier =
    installmentCount && values.amountMode === "each" ? installmentCount - (priorCount ?? 0) : 1;
  const dueMode = getDueMode(values);
  return {
    type,
    category: values.category,
    templateId: values.templateId ?? undefined,
    balanceType: values.balanceType,
    payee: parseField("payee", payeeField),
    name: parseField("name", nameField),
    principal: parseUsedField("principal", optionalAmountField),
    startBalance: parseField("amount", amountField) * amountMultiplier,
    installmentCount,
    priorInstallmentCount: priorCount || undefined,
    interestRatePct: parseUsedField("interestRate", createRateField(values.ratePeriod)),
    interestBasis: isFieldUsed("interestBasis", type) ? values.interestBasis : undefined,
    scheduledPaymentAmount: parseUsedField("scheduledPayment", optionalAmountField),
    frequency: isFieldUsed("frequency", type) ? values.frequency : undefined,
    dueDay: dueMode === "day" ? parseField("dueDay", dueDayField) : undefined,
    dueDate: dueMode === "date" ? parseField("dueDate", dateField) : undefined,
    endDate: parseUsedField("endDate", optionalDateField),
    notes: parseField("notes", notesField),
  };
}

export interface Submission extends Pick<FormValues, "scope" | "shouldRemind"> {
  input: ObligationInput;
}

export const submissionSchema = z.custom<FormValues>().transform((values, context): Submission => ({
  input: parseInput(values, context),
  scope: values.scope,
  shouldRemind: values.shouldRemind,
}));

function getErrorField(code: TermsErrorCode, input: ObligationInput): TextValueName {
  if (code === "end_before_first_due") return "endDate";
  if (code === "schedule_out_of_range") return input.dueDay ? "dueDay" : "dueDate";
  return "amount";
}

/** Extends `submissionSchema` with the errors of the terms that saving would store. */
export function createFormSchema(
  findError: (submission: Submission) => TermsErrorCode | undefined,
): z.ZodType<Submission, FormValues> {
  return submissionSchema.transform((submission, context) => {
    const code = findError(submission);
    if (code)
      context.addIssue({
        code: "custom",
        path: [getErrorField(code, submission.input)],
        message: i18n.t(`obligationForm:errors.${code}`, { limit: LIMITS.termChangeCount }),
      });
    return submission;
  });
}
