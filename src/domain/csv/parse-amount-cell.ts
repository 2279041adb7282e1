import { type AmountResult, parseAmount } from "@/domain/parse-amount";

const MAXIMUM_CELL_LENGTH = 80;
const SUFFIX_PATTERN = /(?: ?p[ei]sos?|\.-+)?(?: ?(?:\/ ?|per |a |kada )(?:mo\.?|month|buwan))?$/i;
const THOUSANDS_PATTERN = /^(\D*\d{1,5})(?:\.(\d{1,3}))? ?k$/i;
/** The error that binary floating point leaves in a difference, such as `66.80000000000001`. */
const ROUNDING_ERROR_PATTERN = /^\d+\.\d\d(?:0{6}|9{6})\d+$/;
const CURRENCY_NAME_PATTERN =
  /[a-z]{0,3}\$|(?!₱)\p{Sc}|(?<![a-z])(?:usd|eur|gbp|jpy|cny|krw|sgd|hkd|twd|myr|thb|idr|vnd|inr|aud|nzd|cad|chf|aed|sar|qar|kwd|bhd|omr|dollars?|dolyar|euros?|yen|riyals?|dirhams?)(?![a-z])/iu;
/** Symbols made of letters, which name a currency only directly before a number. */
const CURRENCY_PREFIX_PATTERN = /^(?:kr|zł|kč|ft|lei|лв|kn|fr|r[mps]?|[sq]r|kd|dhs?)(?=\.? ?\d)/iu;

/** Parses an amount that is zero or more, with the shorthands of sheets: `1.5k`, `500/mo`. */
export function parseAmountCell(cell: string): AmountResult {
  if (cell.length > MAXIMUM_CELL_LENGTH) return { ok: false, code: "malformed" };
  const result = parseAmount(
    cell
      .replace(SUFFIX_PATTERN, "")
      .replace(THOUSANDS_PATTERN, (_, whole, fraction = "") => whole + fraction.padEnd(3, "0"))
      .replace(ROUNDING_ERROR_PATTERN, (number) => Number(number).toFixed(2)),
  );
  const isZero = !result.ok && result.code === "not_positive" && !/[1-9]/.test(cell);
  return isZero ? { ok: true, centavos: 0 } : result;
}

export function isMonthlyAmount(cell: string): boolean {
  return /(?:mo\.?|month|buwan)$/i.test(cell);
}

/** Returns the currency other than the peso that `text`, a cell or a header, names. */
export function findForeignCurrency(text: string): string | undefined {
  const start = text.slice(0, MAXIMUM_CELL_LENGTH);
  return (CURRENCY_NAME_PATTERN.exec(start) ?? CURRENCY_PREFIX_PATTERN.exec(start))?.[0];
}
