import { afterAll, beforeAll, describe, expect, it, vi } from "vitest";

import amountCases from "../../tests/fixtures/amounts.json";
import ledgerCases from "../../tests/fixtures/ledger.json";
import { computeLedger, parseAmount } from "./index";

describe.each([
  ["Asia/Manila", -480],
  ["America/Los_Angeles", 480],
])("reference cases in %s", (timeZone, januaryOffset) => {
  beforeAll(() => {
    vi.stubEnv("TZ", timeZone);
  });
  afterAll(() => {
    vi.unstubAllEnvs();
  });

  it("runs in that time zone", () => {
    expect(new Date(2027, 0, 7).getTimezoneOffset()).toBe(januaryOffset);
  });

  it.each(ledgerCases.cases)("computeLedger: $name", ({ args, expected }) => {
    expect(computeLedger(...args)).toMatchObject(expected);
  });

  it.each(amountCases.cases)("parseAmount: $name", ({ args, expected }) => {
    expect(parseAmount(...args)).toMatchObject(expected);
  });
});
