/** An integer number of centavos. */
export type Centavos = number;

/** Returns `amount` × `numerator` ÷ `denominator`, exactly rounded half-up. All are integers ≥ 0. */
export function scaleAmount(amount: Centavos, numerator: number, denominator: number): Centavos {
  const divisor = BigInt(denominator);
  return Number((2n * BigInt(amount) * BigInt(numerator) + divisor) / (2n * divisor));
}

/** Formats an integer with thousands separators. */
export function formatCount(count: number): string {
  return String(count).replace(/\B(?=(\d{3})+$)/g, ",");
}

/** Formats the magnitude of `amount` without a currency sign: `10,000` or `1,659.84`. */
export function formatAmountDigits(amount: Centavos): string {
  const magnitude = Math.abs(amount);
  const fraction = magnitude % 100;
  const pesos = formatCount((magnitude - fraction) / 100);
  return fraction === 0 ? pesos : `${pesos}.${String(fraction).padStart(2, "0")}`;
}

/** Formats `amount` for display: `₱10,000`, `₱1,659.84` or `−₱250`. */
export function formatAmount(amount: Centavos): string {
  return `${amount < 0 ? "−" : ""}₱${formatAmountDigits(amount)}`;
}
