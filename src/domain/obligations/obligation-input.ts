import { type Centavos, scaleAmount } from "@/domain/money";
import type { Obligation } from "@/domain/schemas/obligation";

export const INPUT_FIELDS = [
  "name",
  "category",
  "type",
  "templateId",
  "balanceType",
  "payee",
  "notes",
  "principal",
  "startBalance",
  "frequency",
  "endDate",
  "installmentCount",
  "priorInstallmentCount",
  "interestRatePct",
  "interestBasis",
  "scheduledPaymentAmount",
] as const satisfies (keyof Obligation)[];

export type InputField = (typeof INPUT_FIELDS)[number];

/** A day of the month, or else the date of the next unpaid due. An undated debt has neither. */
export type DueInput = Pick<Obligation, "dueDay" | "dueDate">;

/** What the user states about an obligation. A field that `type` does not use is undefined. */
export type ObligationInput = Pick<Obligation, InputField> & DueInput;

/** Returns `fields` of `input`. An absent field becomes undefined, so spreading the result clears it. */
export function pickInputFields(
  input: ObligationInput,
  fields: readonly InputField[],
): Partial<ObligationInput> {
  return Object.fromEntries(fields.map((field) => [field, input[field]]));
}

/** Returns a twelfth of `yearlyRatePct`, rounded half-up to the 6 decimals that a rate can have. */
export function toMonthlyRatePct(yearlyRatePct: number): number {
  return scaleAmount(Math.round(yearlyRatePct * 1e6), 1, 12) / 1e6;
}

/** Returns the yearly rate of at most 3 decimals that converts to `monthlyRatePct`, if one does. */
export function findYearlyRatePct(monthlyRatePct: number): number | undefined {
  const yearlyRatePct = Number((monthlyRatePct * 12).toFixed(3));
  return toMonthlyRatePct(yearlyRatePct) === monthlyRatePct ? yearlyRatePct : undefined;
}

/** Returns the total repayment of a 5-6 loan: 6 for every 5 of `principal`. */
export function computeFiveSixTotal(principal: Centavos): Centavos {
  return scaleAmount(principal, 6, 5);
}
