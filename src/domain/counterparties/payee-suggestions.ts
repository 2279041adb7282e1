import type { Obligation } from "@/domain/schemas/obligation";

import { toPayeeKey } from "./payee-key";

const SUGGESTION_LIMIT = 4;

/** One spelling per payee key, most recently added first. */
export type PayeeIndex = ReadonlyMap<string, string>;

export function indexPayees(
  obligations: readonly Pick<Obligation, "payee" | "createdAt">[],
): PayeeIndex {
  const payeeIndex = new Map<string, string>();
  obligations
    .slice()
    .sort((left, right) => right.createdAt - left.createdAt)
    .forEach(({ payee }) => {
      if (!payee) return;
      const key = toPayeeKey(payee);
      if (!payeeIndex.has(key)) payeeIndex.set(key, payee);
    });
  return payeeIndex;
}

/** Returns the payees that contain `text`, prefix matches first, excluding `text` itself. */
export function suggestPayees(payeeIndex: PayeeIndex, text: string): string[] {
  const query = toPayeeKey(text);
  const prefixMatches: string[] = [];
  const substringMatches: string[] = [];
  payeeIndex.forEach((payee, key) => {
    if (payee === text || !key.includes(query)) return;
    (key.startsWith(query) ? prefixMatches : substringMatches).push(payee);
  });
  return prefixMatches.concat(substringMatches).slice(0, SUGGESTION_LIMIT);
}

/** Returns the indexed spelling of `payee`, unless `payee` respells `previousPayee`. */
export function resolvePayee(payeeIndex: PayeeIndex, payee: string, previousPayee = ""): string {
  const key = toPayeeKey(payee);
  return key === toPayeeKey(previousPayee) ? payee : (payeeIndex.get(key) ?? payee);
}
