import { describe, expect, it } from "vitest";

import rateCases from "../../../tests/fixtures/effective-rates.json";
import { computeEffectiveRate, computeTrueCost } from "./true-cost";

describe("computeEffectiveRate", () => {
  it.each(rateCases.cases)("$name", ({ args, expected }) => {
    const rate = computeEffectiveRate(...args);
    expect(rate === null).toBe(expected === null);
    expect(Math.abs(rate - expected)).toBeLessThanOrEqual(rateCases.tolerance);
  });
});

describe("computeTrueCost", () => {
  // ₱10,000 at 3.99% add-on for 9 months, less a 3% fee.
  const terms = {
    type: "installment",
    dueDate: "2027-02-01",
    principal: 970_000,
    startBalance: 1_359_100,
    installmentCount: 9,
  };

  it("reads 3.99% add-on less a 3% fee as 7.34% a month", () => {
    expect(computeTrueCost(terms)).toEqual({
      totalAmount: 1_359_100,
      extraAmount: 389_100,
      monthlyRate: expect.closeTo(0.0734, 4),
    });
  });

  it("counts the installments paid before entry", () => {
    expect(
      computeTrueCost({ ...terms, startBalance: 151_011 * 5, priorInstallmentCount: 4 })
        .monthlyRate,
    ).toBeCloseTo(0.0734, 4);
  });

  it("converts another period to a month", () => {
    const quarterlyTerms = {
      ...terms,
      frequency: "quarterly",
      principal: 1_000_000,
      startBalance: 1_331_000,
      installmentCount: 1,
    };
    expect(computeTrueCost(quarterlyTerms).monthlyRate).toBeCloseTo(0.1, 9);
  });

  it("has no result for a loan that never ends", () => {
    expect(computeTrueCost({ ...terms, type: "monthly_interest", interestRatePct: 5 })).toBeNull();
  });
});
