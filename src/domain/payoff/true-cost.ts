import { computeLedger } from "@/domain/ledger/compute-ledger";
import { findFinalDueDate, listDues } from "@/domain/ledger/list-dues";
import { countPeriodsPerYear, getRegularInstallment } from "@/domain/ledger/terms";
import type { LedgerTerms } from "@/domain/ledger/types";
import type { Centavos } from "@/domain/money";

const BISECTION_STEP_COUNT = 80;

export interface TrueCost {
  totalAmount: Centavos;
  /** `totalAmount` less the cash received. */
  extraAmount: Centavos;
  /** The effective rate per month as a fraction; null for a one-time debt, which has no period. */
  monthlyRate: number | null;
}

function sumAmounts(amounts: readonly Centavos[]): Centavos {
  return amounts.reduce((sum, amount) => sum + amount, 0);
}

/**
 * Returns the rate per period at which `installmentAmounts`, the first due one period after the
 * loan, discount to `principal`; null when they total less than `principal`.
 */
export function computeEffectiveRate(
  principal: Centavos,
  installmentAmounts: readonly Centavos[],
): number | null {
  const totalAmount = sumAmounts(installmentAmounts);
  if (totalAmount < principal) return null;
  let lowerRate = 0;
  // The rate if everything were due after one period, which no later schedule exceeds.
  let upperRate = totalAmount / principal - 1;
  for (let step = 0; step < BISECTION_STEP_COUNT; step++) {
    const rate = (lowerRate + upperRate) / 2;
    const presentValue = installmentAmounts.reduceRight(
      (value, amount) => (value + amount) / (1 + rate),
      0,
    );
    if (presentValue > principal) lowerRate = rate;
    else upperRate = rate;
  }
  return upperRate;
}

/** Returns every agreed payment from the start of the loan, or null when they never end. */
function listAgreedPayments(terms: LedgerTerms): Centavos[] | null {
  if (terms.type === "one_time") return [terms.startBalance];
  if (terms.type === "recurring" || !terms.dueDate) return null;
  const { dueRuns } = computeLedger(terms, [], terms.dueDate);
  if (!findFinalDueDate(terms, dueRuns)) return null;
  const priorCount = terms.type === "installment" ? (terms.priorInstallmentCount ?? 0) : 0;
  const priorAmounts = new Array<Centavos>(priorCount).fill(getRegularInstallment(terms));
  return priorAmounts.concat(listDues(terms, dueRuns, {}).map((due) => due.amount));
}

/** Returns null without `principal`, without an end, or when the payments total less than it. */
export function computeTrueCost(terms: LedgerTerms & { principal?: Centavos }): TrueCost | null {
  const { principal } = terms;
  if (!principal) return null;
  const amounts = listAgreedPayments(terms) ?? [];
  const periodRate = computeEffectiveRate(principal, amounts);
  if (periodRate === null) return null;
  const totalAmount = sumAmounts(amounts);
  const monthlyRate =
    terms.type === "one_time" ? null : (1 + periodRate) ** (countPeriodsPerYear(terms) / 12) - 1;
  return { totalAmount, extraAmount: totalAmount - principal, monthlyRate };
}
