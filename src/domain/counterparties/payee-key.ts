import { normalizeText } from "@/domain/search-text";

/** Returns a key that is equal for names that differ only in case, whitespace or diacritics. */
export function toPayeeKey(payee: string): string {
  return normalizeText(payee).replace(/ /g, "");
}
