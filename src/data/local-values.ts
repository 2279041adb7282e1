import type { z } from "zod";

import type { AccountState } from "@/data/store/account-state";
import type { AccountStore } from "@/data/store/account-store";

/** A per-account value that stays on the device and is cleared at sign-out. */
export interface LocalValueDefinition<Value> {
  id: string;
  schema: z.ZodType<Value>;
  defaultValue: Value;
}

export function parseLocalValue<Value>(
  storedValue: unknown,
  { schema, defaultValue }: LocalValueDefinition<Value>,
): Value {
  return storedValue === undefined
    ? defaultValue
    : (schema.safeParse(storedValue).data ?? defaultValue);
}

export function readLocalValue<Value>(
  state: AccountState,
  definition: LocalValueDefinition<Value>,
): Value {
  return parseLocalValue(state.localValues.get(definition.id)?.value, definition);
}

export function writeLocalValue<Value>(
  store: AccountStore,
  { id }: LocalValueDefinition<Value>,
  value: Value,
): Promise<void> {
  return store.commitChanges({ localValues: [{ id, value }] });
}
