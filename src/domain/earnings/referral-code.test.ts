import * as fc from "fast-check";
import { describe, expect, it } from "vitest";

import { generateReferralCode, referralCodeSchema } from "./referral-code";

describe("a referral code", () => {
  it("has 8 characters without look-alikes, and is read in any case and spacing", async () => {
    await fc.assert(
      fc.asyncProperty(fc.array(fc.nat(), { minLength: 8, maxLength: 8 }), async (numbers) => {
        const remainingNumbers = [...numbers];
        const code = generateReferralCode((length) => remainingNumbers.pop() % length);
        expect(code).toMatch(/^[A-Z0-9]{8}$/);
        expect(code).not.toMatch(/[0O1IL]/);
        expect(
          referralCodeSchema.parse(` ${code.slice(0, 4).toLowerCase()}-${code.slice(4)} `),
        ).toBe(code);
      }),
    );
  });

  it.each(["", "ABCD234", "ABCD23456", "ABCD234O", "ABCD/234"])("is never %j", (text) => {
    expect(referralCodeSchema.safeParse(text).success).toBe(false);
  });
});
