import { type CalendarDate, addDays } from "@/domain/calendar-date";
import { LIMITS } from "@/domain/limits";
import { formatAmountDigits } from "@/domain/money";
import { computeFiveSixTotal } from "@/domain/obligations/obligation-input";
import { parseAmount } from "@/domain/parse-amount";
import type { TemplateId } from "@/domain/schemas/obligation";
import { i18n } from "@/lib/i18n";

import type { FieldId } from "./field-layout";
import { BLANK_VALUES, type FormValues } from "./form-values";

export interface Template {
  values: Partial<FormValues>;
  /** Optional fields that are shown outside "More options". */
  promotedFields?: readonly FieldId[];
  /** The field that has the focus on opening. Defaults to `amount`. */
  focusedField?: FieldId;
  /** Days from today to the proposed due date. */
  dueOffsetDays?: number;
}

const BLANK_TEMPLATE: Template = {
  values: {},
  promotedFields: ["type", "frequency", "priorInstallmentCount", "scheduledPayment"],
  focusedField: "name",
};
const UTILITY_TEMPLATE: Template = { values: { category: "utility" } };
const PERSONAL_LOAN_TEMPLATE: Template = {
  values: { type: "one_time", category: "personal_loan", dueMode: "none" },
  promotedFields: ["payee"],
  focusedField: "payee",
};

const TEMPLATES: Record<TemplateId, Template> = {
  electricity: UTILITY_TEMPLATE,
  water: UTILITY_TEMPLATE,
  internet: UTILITY_TEMPLATE,
  rent: { values: {} },
  tuition: {
    values: { type: "installment", category: "installment" },
    promotedFields: ["frequency"],
  },
  insurance: { values: {}, promotedFields: ["frequency"] },
  subscription: { values: { category: "subscription" }, promotedFields: ["frequency"] },
  credit_card: { values: { type: "one_time", category: "credit_card" } },
  hulugan: {
    values: { type: "installment", category: "installment" },
    promotedFields: ["priorInstallmentCount"],
  },
  government_loan: {
    values: {
      type: "monthly_interest",
      category: "loan",
      ratePeriod: "year",
      interestBasis: "diminishing",
    },
    promotedFields: ["scheduledPayment"],
  },
  five_six: {
    values: {
      type: "installment",
      category: "personal_loan",
      amountMode: "total",
      frequency: "daily",
    },
    promotedFields: ["principal"],
    focusedField: "principal",
    dueOffsetDays: 1,
  },
  sangla: { values: { type: "monthly_interest", category: "loan" }, promotedFields: ["endDate"] },
  paluwagan: {
    values: { type: "installment", frequency: "weekly" },
    promotedFields: ["priorInstallmentCount", "frequency"],
  },
  utang: PERSONAL_LOAN_TEMPLATE,
  pautang: {
    ...PERSONAL_LOAN_TEMPLATE,
    values: { ...PERSONAL_LOAN_TEMPLATE.values, balanceType: "receivable" },
  },
};

export function getTemplate(templateId: TemplateId | null): Template {
  return templateId ? TEMPLATES[templateId] : BLANK_TEMPLATE;
}

function deriveName({ templateId, payee }: FormValues): string {
  if (!templateId) return "";
  const defaultName = i18n.t(`obligationForm:templates.${templateId}.name`);
  if ((templateId !== "utang" && templateId !== "pautang") || !payee.trim()) return defaultName;
  const name = i18n.t(`obligationForm:payeeNames.${templateId}`, { payee: payee.trim() });
  return name.length > LIMITS.nameLength ? defaultName : name;
}

export const DERIVED_VALUE_NAMES = ["name", "amount", "type"] as const;

/** Returns the values that follow other fields for as long as the user has not replaced them. */
export function deriveValues(
  values: FormValues,
): Pick<FormValues, (typeof DERIVED_VALUE_NAMES)[number]> {
  const { templateId, category } = values;
  const principal = parseAmount(values.principal);
  return {
    name: deriveName(values),
    amount:
      templateId === "five_six" && principal.ok
        ? formatAmountDigits(computeFiveSixTotal(principal.centavos))
        : "",
    type:
      category === "credit_card"
        ? "one_time"
        : (getTemplate(templateId).values.type ?? BLANK_VALUES.type),
  };
}

export function createTemplateValues(
  templateId: TemplateId | null,
  payee: string,
  today: CalendarDate,
): FormValues {
  const { values: templateValues, dueOffsetDays = 0 } = getTemplate(templateId);
  const dueDate = addDays(today, dueOffsetDays);
  const values = { ...BLANK_VALUES, ...templateValues, templateId, payee, dueDate };
  return { ...values, ...deriveValues(values) };
}
