import { parsePhoneNumberFromString } from "libphonenumber-js/mobile";

import { emailSchema } from "@/domain/schemas/fields";

import type { PayoutMethod } from "./records";

type AccountNumberParser = (text: string) => string | undefined;

/** Yields the national form that wallets ask for, such as `09171234567`. */
const parseMobileNumber: AccountNumberParser = (text) => {
  // The strict parser requires the plus sign to come first, which "(+63) 917…" violates.
  const number = parsePhoneNumberFromString(text.replace(/[()]/g, ""), {
    defaultCountry: "PH",
    extract: false,
  });
  const isValid = number?.country === "PH" && number.isValid() && !number.ext;
  return isValid ? `0${number.nationalNumber}` : undefined;
};

const parseDigits: AccountNumberParser = (text) =>
  /^\d{6,20}$/.exec(text.replace(/[\s-]/g, ""))?.[0];

const PARSERS: Record<PayoutMethod, AccountNumberParser> = {
  mobile_wallet: parseMobileNumber,
  bank: parseDigits,
  // Digits come first, so that an account number that resembles a mobile number is not rewritten.
  e_wallet: (text) =>
    parseDigits(text) ?? parseMobileNumber(text) ?? emailSchema.safeParse(text).data,
};

/** Returns the text to store, or undefined when `text` is not an account of `method`. Idempotent. */
export function normalizeAccountNumber(method: PayoutMethod, text: string): string | undefined {
  // A number copied from a contact carries invisible direction marks.
  return PARSERS[method](text.replace(/\p{Cf}/gu, "").trim());
}

/** `•••• 4567` or `m•••@example.com` */
export function maskAccountNumber(accountNumber: string): string {
  return accountNumber.includes("@")
    ? accountNumber.replace(/^(.).*@/, "$1•••@")
    : `•••• ${accountNumber.slice(-4)}`;
}
