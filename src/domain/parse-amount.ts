import { LIMITS } from "./limits";
import type { Centavos } from "./money";

export type AmountErrorCode =
  "empty" | "malformed" | "not_positive" | "too_many_decimals" | "too_large";
export type AmountResult = { ok: true; centavos: Centavos } | { ok: false; code: AmountErrorCode };

const CURRENCY_PATTERN = /^(-?) ?(?:₱|php(?:\. )?|p) ?| ?(?:₱|php|p)$/i;

/** Each pattern captures the whole part and the fraction. The first match wins. */
const NUMBER_PATTERNS = [
  // A single dot is always the decimal point, so "10.005" has three decimals.
  /^(?<whole>\d*)(?:\.(?<fraction>\d*))?$/,
  /^(?<whole>[1-9]\d{0,2}(?:(?:, ?|[ '’])\d{3})+)(?:\.(?<fraction>\d*))?$/,
  /^(?<whole>[1-9]\d{0,2}(?:[. '’]\d{3})+)(?:,(?<fraction>\d+))?$/,
  /^(?<whole>\d*),(?<fraction>\d{1,2})$/,
];

/** Parses a peso amount as people type it, such as `₱1,659.84`, `PHP 2 500.5` or `1.659,84`. */
export function parseAmount(text: string): AmountResult {
  const normalizedText = text
    .replace(/\p{Cf}/gu, "")
    .replace(/\s+/g, " ")
    .replace("−", "-")
    .trim();
  if (normalizedText === "") return { ok: false, code: "empty" };

  const signedNumber = normalizedText.replace(CURRENCY_PATTERN, "$1");
  const isNegative = signedNumber.startsWith("-");
  const number = isNegative ? signedNumber.slice(1) : signedNumber;
  const pattern = NUMBER_PATTERNS.find((candidate) => candidate.test(number));
  const { whole = "", fraction = "" } = pattern?.exec(number)?.groups ?? {};
  if (whole === "" && fraction === "") return { ok: false, code: "malformed" };
  if (fraction.length > 2) return { ok: false, code: "too_many_decimals" };

  const centavos = Number(whole.replace(/\D/g, "") + fraction.padEnd(2, "0"));
  if (isNegative || centavos === 0) return { ok: false, code: "not_positive" };
  if (centavos > LIMITS.amountCentavos) return { ok: false, code: "too_large" };
  return { ok: true, centavos };
}
