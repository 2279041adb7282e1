import { countOpenInstallments } from "@/domain/ledger/terms";
import { type Centavos, formatAmountDigits } from "@/domain/money";
import type { ChangeScope, EditBaseline } from "@/domain/obligations/edit-baseline";
import { type ObligationInput, findYearlyRatePct } from "@/domain/obligations/obligation-input";
import type { Category, Frequency, ObligationType, TemplateId } from "@/domain/schemas/obligation";

export type DueMode = "day" | "date" | "none";

export const TEXT_VALUE_NAMES = [
  "name",
  "payee",
  "amount",
  "principal",
  "installmentCount",
  "priorInstallmentCount",
  "interestRate",
  "scheduledPayment",
  "dueDay",
  "dueDate",
  "endDate",
  "notes",
] as const;

export type TextValueName = (typeof TEXT_VALUE_NAMES)[number];

export interface FormValues extends Record<TextValueName, string> {
  templateId: TemplateId | null;
  type: ObligationType;
  category: Category;
  balanceType: "payable" | "receivable";
  /** Whether `amount` is one installment or the sum of the open ones. */
  amountMode: "each" | "total";
  ratePeriod: "month" | "year";
  interestBasis: "flat" | "diminishing";
  frequency: Frequency;
  /** The user's choice; `getDueMode` returns the mode in effect. */
  dueMode: DueMode;
  scope: ChangeScope;
  /** Null until the user sets the switch. */
  shouldRemind: boolean | null;
}

export const BLANK_VALUES: FormValues = {
  ...(Object.fromEntries(TEXT_VALUE_NAMES.map((name) => [name, ""])) as Record<
    TextValueName,
    string
  >),
  templateId: null,
  type: "recurring",
  category: "other",
  balanceType: "payable",
  amountMode: "each",
  ratePeriod: "month",
  interestBasis: "flat",
  frequency: "monthly",
  dueMode: "day",
  scope: "all",
  shouldRemind: null,
};

export function listDueModes({ type, frequency }: FormValues): readonly DueMode[] {
  if (type === "one_time") return ["day", "date", "none"];
  const isDueEveryMonth =
    type === "monthly_interest" || frequency === "monthly" || frequency === "semi_monthly";
  return isDueEveryMonth ? ["day", "date"] : ["date"];
}

export function getDueMode(values: FormValues): DueMode {
  return listDueModes(values).includes(values.dueMode) ? values.dueMode : "date";
}

function formatAmountText(amount: Centavos | undefined): string {
  return amount === undefined ? "" : formatAmountDigits(amount);
}

/** Shows a rate as yearly when its template does, or when a twelfth of it does not terminate. */
function toRateValues({
  interestRatePct,
  templateId,
}: ObligationInput): Pick<FormValues, "interestRate" | "ratePeriod"> | undefined {
  if (interestRatePct === undefined) return undefined;
  const yearlyRatePct = findYearlyRatePct(interestRatePct);
  const isYearly =
    templateId === "government_loan" || Number(interestRatePct.toFixed(4)) !== interestRatePct;
  return isYearly && yearlyRatePct
    ? { interestRate: String(yearlyRatePct), ratePeriod: "year" }
    : { interestRate: String(interestRatePct), ratePeriod: "month" };
}

export function createEditValues({ input, defaultScope }: EditBaseline): FormValues {
  const openCount = input.type === "installment" ? countOpenInstallments(input) : 1;
  const isEvenlyDivided = input.startBalance % openCount === 0;
  const isAmountPerDue =
    input.type === "recurring" || (input.type === "installment" && isEvenlyDivided);
  const oneTimeDueMode = input.dueDate ? "date" : "none";
  const values: FormValues = {
    ...BLANK_VALUES,
    ...toRateValues(input),
    templateId: input.templateId ?? null,
    name: input.name,
    payee: input.payee ?? "",
    type: input.type,
    category: input.category,
    balanceType: input.balanceType ?? "payable",
    amount: formatAmountText(input.startBalance / (isEvenlyDivided ? openCount : 1)),
    amountMode: isAmountPerDue ? "each" : "total",
    principal: formatAmountText(input.principal),
    installmentCount: String(input.installmentCount ?? ""),
    priorInstallmentCount: String(input.priorInstallmentCount ?? ""),
    interestBasis: input.interestBasis ?? "flat",
    scheduledPayment: formatAmountText(input.scheduledPaymentAmount),
    frequency: input.frequency ?? "monthly",
    dueMode: input.type === "one_time" ? oneTimeDueMode : "day",
    dueDay: String(input.dueDay ?? ""),
    dueDate: input.dueDate ?? "",
    endDate: input.endDate ?? "",
    notes: input.notes ?? "",
    scope: defaultScope,
  };
  return { ...values, dueMode: getDueMode(values) };
}
