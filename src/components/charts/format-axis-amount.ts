import { type Centavos, formatAmount } from "@/domain/money";

const UNITS = [
  { centavos: 1e14, suffix: "T" },
  { centavos: 1e11, suffix: "B" },
  { centavos: 1e8, suffix: "M" },
  { centavos: 1e5, suffix: "K" },
];

/** Abbreviates a round, non-negative tick value: `₱500`, `₱1.5K` or `₱20M`. */
export function formatAxisAmount(amount: Centavos): string {
  const unit = UNITS.find(({ centavos }) => amount >= centavos);
  return unit ? `₱${amount / unit.centavos}${unit.suffix}` : formatAmount(amount);
}
