import { type Functions, type FunctionsError, httpsCallable } from "firebase/functions";

import { CallableError } from "@/domain/callable-contract";
import { withTimeout } from "@/lib/async/with-timeout";
import type { CallFunction } from "@/services/callable-client";

const DEFAULT_TIMEOUT_MS = 30_000;

export function createFirebaseCallableClient(functions: Functions): CallFunction {
  return async (contract, request, { timeoutMs = DEFAULT_TIMEOUT_MS } = {}) => {
    const callable = httpsCallable(functions, contract.name, { timeout: timeoutMs });
    // The SDK encodes an undefined property as null, which an optional field rejects; JSON omits it.
    const payload: unknown = JSON.parse(JSON.stringify(request));
    // The SDK's own timeout does not cover its wait for an ID token.
    const result = await withTimeout(callable(payload), timeoutMs).catch(
      (cause: FunctionsError) => {
        // The server attaches a reason to every error, so one without it is a transport failure.
        throw new CallableError(
          (cause.details as { reason?: string } | undefined)?.reason ?? "offline",
          { cause },
        );
      },
    );
    return contract.response.parse(result.data);
  };
}
