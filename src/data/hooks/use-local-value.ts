import { useMemo } from "react";

import { type LocalValueDefinition, parseLocalValue } from "@/data/local-values";

import { useAccountState } from "./use-account";

/** Subscribes to a device-local value. `definition` must be a module-level constant. */
export function useLocalValue<Value>(definition: LocalValueDefinition<Value>): Value {
  const storedValue = useAccountState((state) => state.localValues.get(definition.id)?.value);
  return useMemo(() => parseLocalValue(storedValue, definition), [storedValue, definition]);
}
