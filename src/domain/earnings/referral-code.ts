import { z } from "zod";

/** Without 0, O, 1, I and L, which are mistaken for one another. */
const CODE_ALPHABET = "ABCDEFGHJKMNPQRSTUVWXYZ23456789";
const CODE_LENGTH = 8;

/** Takes a code in any letter case, with any spaces or hyphens, and yields its stored form. */
export const referralCodeSchema = z
  .string()
  .transform((text) => text.replace(/[\s-]/g, "").toUpperCase())
  .pipe(z.string().regex(new RegExp(`^[${CODE_ALPHABET}]{${CODE_LENGTH}}$`)));

/** `getRandomIndex(length)` returns a uniform integer from 0 to `length` − 1. */
export function generateReferralCode(getRandomIndex: (length: number) => number): string {
  return Array.from(
    { length: CODE_LENGTH },
    () => CODE_ALPHABET[getRandomIndex(CODE_ALPHABET.length)],
  ).join("");
}
