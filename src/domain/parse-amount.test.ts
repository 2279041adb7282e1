import * as fc from "fast-check";
import { describe, expect, it } from "vitest";

import { LIMITS } from "./limits";
import { formatAmount, scaleAmount } from "./money";
import { parseAmount } from "./parse-amount";

describe("parseAmount", () => {
  it.each([
    ["1500 PHP", 150000],
    ["350₱", 35000],
    ["Php. 500", 50000],
    ["\u00a01\u202f500,5 ", 150050],
    [".5", 50],
    ["5.", 500],
    ["1.234.567", 123456700],
    ["1'500.25", 150025],
    ["1, 500", 150000],
    ["999,999,999.99", LIMITS.amountCentavos],
  ])("reads %j", (text, centavos) => {
    expect(parseAmount(text)).toEqual({ ok: true, centavos });
  });

  it.each([
    ["  ", "empty"],
    ["₱", "malformed"],
    ["100 50", "malformed"],
    ["1,50,000", "malformed"],
    ["0,500", "malformed"],
    ["$5", "malformed"],
    ["P5P", "malformed"],
    ["-₱5", "not_positive"],
    ["₱-5", "not_positive"],
    ["0.00", "not_positive"],
    ["1.500", "too_many_decimals"],
    ["9".repeat(400), "too_large"],
  ])("refuses %j as %s", (text, code) => {
    expect(parseAmount(text)).toEqual({ ok: false, code });
  });

  it("inverts formatAmount", async () => {
    await fc.assert(
      fc.property(fc.integer({ min: 1, max: LIMITS.amountCentavos }), (centavos) => {
        expect(parseAmount(formatAmount(centavos))).toEqual({ ok: true, centavos });
      }),
    );
  });

  it("returns an error or an in-range amount with the input's digits for fuzzed text", async () => {
    const numericText = fc.string({ unit: fc.constantFrom(..."0123456789012345.,, -₱Pe'") });
    await fc.assert(
      fc.property(fc.oneof(numericText, fc.string({ unit: "binary" })), (text) => {
        const result = parseAmount(text);
        if (!result.ok) return;
        const getSignificantDigits = (value) => value.replace(/\D/g, "").replace(/^0+|0+$/g, "");
        expect(result.centavos).toBeLessThanOrEqual(LIMITS.amountCentavos);
        expect(getSignificantDigits(String(result.centavos))).toBe(getSignificantDigits(text));
      }),
      { numRuns: 20_000 },
    );
  });
});

describe("scaleAmount", () => {
  it("rounds half up, also past 2^53", () => {
    expect(scaleAmount(5, 1, 2)).toBe(3);
    expect(scaleAmount(100_001, 52, 12)).toBe(433_338);
    expect(scaleAmount(99_950_000_000, 99_999_999, 100_000_000)).toBe(99_949_999_001);
  });
});
