import { expect, it } from "vitest";

import { formatAxisAmount } from "./format-axis-amount";

it.each([
  [0, "₱0"],
  [50_000, "₱500"],
  [150_000, "₱1.5K"],
  [2_000_000_000, "₱20M"],
  [100_000_000_000, "₱1B"],
])("abbreviates %i centavos as %s", (amount, expected) => {
  expect(formatAxisAmount(amount)).toBe(expected);
});
