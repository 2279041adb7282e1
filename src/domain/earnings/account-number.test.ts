import { describe, expect, it } from "vitest";

import { maskAccountNumber, normalizeAccountNumber } from "./account-number";

describe("normalizeAccountNumber", () => {
  it.each([
    "09171234567",
    " 0917 123 4567 ",
    "0917-123-4567",
    "0917.123.4567",
    "(0917) 123 4567",
    "9171234567",
    "639171234567",
    "+63 917 123 4567",
    "(+63) 917 123 4567",
    "+63 (0) 917 123 4567",
    "00639171234567",
    "\u202A+63 917 123 4567\u202C",
  ])("reads the mobile number %j", (text) => {
    expect(normalizeAccountNumber("mobile_wallet", text)).toBe("09171234567");
  });

  it.each([
    ["mobile_wallet", "0991 123 4567", "09911234567"],
    ["mobile_wallet", "0895 123 4567", "08951234567"],
    ["mobile_wallet", "0917 123 456", undefined],
    ["mobile_wallet", "(02) 8123 4567", undefined],
    ["mobile_wallet", "+65 8123 4567", undefined],
    ["mobile_wallet", "09171234567 ext. 2", undefined],
    ["mobile_wallet", "call 09171234567", undefined],
    ["mobile_wallet", "", undefined],
    ["bank", "0012-3456 7890 1234 5678", "00123456789012345678"],
    ["bank", "12345", undefined],
    ["bank", "1.2e10", undefined],
    ["e_wallet", "9171234567", "9171234567"],
    ["e_wallet", "+63 917 123 4567", "09171234567"],
    ["e_wallet", " Maria@Example.com", "maria@example.com"],
    ["e_wallet", "maria", undefined],
  ])("for %s turns %j into %j", (method, text, expected) => {
    expect(normalizeAccountNumber(method, text)).toBe(expected);
    if (expected) expect(normalizeAccountNumber(method, expected)).toBe(expected);
  });
});

describe("maskAccountNumber", () => {
  it("leaves four digits, or an email's initial and domain", () => {
    expect(maskAccountNumber("09171234567")).toBe("•••• 4567");
    expect(maskAccountNumber("maria@example.com")).toBe("m•••@example.com");
  });
});
